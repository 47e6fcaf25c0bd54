import type { Restores } from '@cashflow/core/api/recovery';
import { sql, type SQL } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import { lastRestore } from '../../platform/access/recoveryTables';
import { readRestores } from '../../platform/access/restores';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { SetupError } from '../../platform/errors';
import { countRows, listForeignKeys, listTables } from './catalogue';
import { damaged, checkBackup, readLines, rowCountsOf, type Header, type RowCounts } from './file';

const identifiers = (names: string[]): SQL => sql.join(names.map(sql.identifier), sql`, `);

/** A backup from 0.2.0 has this table. What it held is counted afresh. */
const FORMER_TOTALS = 'totals';

export interface RestoreOptions {
  replace: boolean;
  /** Devices drop what was done since the backup, instead of sending it back. */
  undo?: boolean;
}

/** Replaces everything in one transaction, so a bad file leaves the database as it was. */
export async function restoreBackup(
  db: Db,
  path: string,
  { replace, undo = false }: RestoreOptions,
): Promise<RowCounts> {
  const header = await checkBackup(path);
  await db.transaction(async (tx) => {
    if (!replace && (await tx.$count(users)) > 0) {
      throw new SetupError(
        'The database already has accounts. Add --replace to overwrite them with the backup.',
      );
    }
    const before = await readRestores(tx);
    const tables = (await listTables(tx)).map(({ name }) => name);
    await tx.execute(sql`truncate ${identifiers(tables)}`);
    await withoutConstraints(tx, tables, () => loadRows(tx, path, header));
    if (!header.tables.month_totals) await tx.execute(sql`select count_totals()`);
    if (!header.tables.transactions?.columns.includes('parts'))
      await tx.execute(sql`select keep_figures_from_before_refunds()`);
    // Devices hold sequence numbers from the history that has just been replaced.
    await tx.update(ledgers).set({ epoch: sql`gen_random_uuid()` });
    await recordRestore(tx, before, undo);
    await tx.execute(sql`analyze ${identifiers(tables)}`);
  });
  return rowCountsOf(header);
}

/** Devices compare these times with the ones that they last saw. */
async function recordRestore(tx: Db, before: Restores, undo: boolean): Promise<void> {
  const restoredAt = new Date().toISOString();
  const undoneAt = undo ? restoredAt : (before.undoneAt ?? (await readRestores(tx)).undoneAt);
  await tx.delete(lastRestore);
  await tx.insert(lastRestore).values({ restoredAt, undoneAt });
}

/** Tables can then load in any order. Adding the keys back checks every row at once. */
async function withoutConstraints(tx: Db, tables: string[], load: () => Promise<void>): Promise<void> {
  const setTriggers = async (state: 'enable' | 'disable'): Promise<void> => {
    for (const name of tables)
      await tx.execute(sql`alter table ${sql.identifier(name)} ${sql.raw(state)} trigger user`);
  };
  // Enabling all of a table's triggers makes ordinary ones of those that must fire even in a large import.
  const { rows: alwaysOn } = await tx.execute<{ enable: string }>(sql`
    select format('alter table %s enable always trigger %I', tgrelid::regclass, tgname) as enable
    from pg_trigger where tgenabled = 'A' and tgrelid = any(${sql.param(tables)}::text[]::regclass[])`);
  const keys = await listForeignKeys(tx, tables);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await setTriggers('disable');
  await load();
  await setTriggers('enable');
  for (const { enable } of alwaysOn) await tx.execute(sql.raw(enable));
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function loadRows(tx: Db, path: string, header: Header): Promise<void> {
  let isHeader = true;
  for await (const line of readLines(path)) {
    if (isHeader) {
      isHeader = false;
      continue;
    }
    const name = line.slice(0, line.indexOf('\t'));
    const table = header.tables[name];
    if (!table || !line.endsWith(']')) throw damaged(path);
    if (name === FORMER_TOTALS) continue;
    // Only the backup's columns are named, so those added by later versions get their defaults.
    const columns = identifiers(table.columns);
    await tx.execute(sql`insert into ${sql.identifier(name)} (${columns}) select ${columns}
      from json_populate_recordset(null::${sql.identifier(name)}, ${line.slice(name.length + 1)}::text::json)`);
  }
  for (const [name, { rows }] of Object.entries(header.tables)) {
    if (name !== FORMER_TOTALS && (await countRows(tx, name)) !== rows) throw damaged(path);
  }
}
