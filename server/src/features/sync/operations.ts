import type { OperationReply } from '@cashflow/core/api/replies';
import type { LedgerKind, RowKind } from '@cashflow/core/model/rows';
import { changeAll, type Operation } from '@cashflow/core/sync/operations';
import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { sql, type SQL } from 'drizzle-orm';
import { forClient, ledgersOf } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { planned } from '../../platform/db/planned';
import { actAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import type { Services } from '../../platform/services';
import { applyChanges } from '../../writes/applyChanges';
import { formatCursor } from '../../writes/cursor';
import { liveRowForClient, tables, type Stored } from '../../writes/kinds';
import { readColumns } from '../../writes/readColumns';
import { readRowsText } from '../../writes/readRows';
import { logWrites, type LedgerLog } from '../../writes/writeLog';
import { readUser } from '../auth/users';
import { suitsColumns, type Layout, type RowsReply } from './layout';
import { outrankedMoves } from './moves';
import { appliedOperations } from './tables';

const claim = planned<{ userId: string; id: string; now: string }>(
  ({ userId, id, now }) => sql`insert into ${appliedOperations} ("userId", id, "appliedAt")
    values (${userId}, ${id}, ${now}) on conflict do nothing returning id`,
);

/** Applies an operation unless it has been already. Returns the rows that it names. */
export function applyOperation(
  services: Services,
  userId: string,
  operation: Operation,
  layout: Layout,
): Promise<RowsReply & Pick<OperationReply, 'cursors'>> {
  return services.db.transaction(async (tx) => {
    // A concurrent copy of the operation waits here until this one commits or fails.
    const [isFirst] = await claim(tx, { userId, id: operation.id, now: services.now().toISOString() });
    const written = logWrites(tx);
    if (isFirst) {
      await applyChanges(services, tx, { userId, at: operation.at }, operation.changes);
      await completeMoves(services, tx, userId, operation);
    }
    const named =
      justStored(operation, written, layout) ??
      (await readNamedRows(services, tx, userId, operation, layout));
    return { ...named, cursors: cursorsPassed(operation, written) };
  });
}

/** The usual operation saves a transaction or a few, and then the reply needs nothing from the database. */
function justStored(
  { changes }: Operation,
  written: ReadonlyMap<string, LedgerLog>,
  layout: Layout,
): RowsReply | null {
  if (changes.some(({ kind }) => kind !== 'transaction')) return null;
  const stored = changes.flatMap(({ ledgerId, rows }) =>
    rows.map(({ id }) => written.get(ledgerId ?? '')?.rows?.get(id) as Stored<'transaction'> | undefined),
  );
  const live = stored.flatMap((row) => (row && !row.deletedAt ? row : []));
  if (live.length < stored.length || suitsColumns(layout, live.length)) return null;
  const rows = [...new Set(live)].map((row) => liveRowForClient('transaction', row));
  return { records: { transaction: JSON.stringify(rows) } };
}

/** Where an operation changed only the rows that it names, its reply spares the device a pull. */
function cursorsPassed(
  { changes }: Operation,
  written: ReadonlyMap<string, LedgerLog>,
): OperationReply['cursors'] {
  // These can change the ledger itself, or what the user may read of it.
  if (changes.some(({ kind }) => kind === 'user' || kind === 'ledger')) return {};
  const named = new Set(changes.flatMap(({ rows }) => rows.map(({ id }) => id)));
  const covered = [...written].filter(
    ([, { rows }]) => rows && [...rows.keys()].every((id) => named.has(id)),
  );
  return Object.fromEntries(
    covered.map(([ledgerId, { epoch, fromSeq, toSeq }]) => [
      ledgerId,
      { from: formatCursor({ epoch, seq: fromSeq }), to: formatCursor({ epoch, seq: toSeq }) },
    ]),
  );
}

/** The copy of a moved transaction is stored, so its original must go, whatever was done to it since. */
async function completeMoves(
  services: Services,
  tx: Db,
  userId: string,
  { changes }: Operation,
): Promise<void> {
  const deletedAt = services.now().toISOString();
  for (const { ledgerId, rows } of await outrankedMoves(tx, changes)) {
    const departures = rows.map((row) => ({ ...row, deletedAt }));
    await applyChanges(services, tx, { userId }, [changeAll('transaction', ledgerId, departures)]);
  }
}

async function readNamedRows(
  services: Services,
  tx: Db,
  userId: string,
  { changes }: Operation,
  layout: Layout,
): Promise<RowsReply> {
  await actAsUser(tx, userId, services.now());
  const names = (kind: RowKind): boolean => changes.some((change) => change.kind === kind);
  const idsOf = (kind: RowKind): string[] =>
    changes.flatMap((change) => (change.kind === kind ? change.rows.map(({ id }) => id) : []));

  const isNamed = (kind: LedgerKind): SQL => isAnyOf(tables[kind].id, idsOf(kind));
  const inColumns = suitsColumns(layout, idsOf('transaction').length);
  const asRows = LEDGER_KINDS.filter((kind) => names(kind) && !(kind === 'transaction' && inColumns));
  const records = await readRowsText(
    tx,
    asRows.map((kind) => [kind, isNamed(kind)]),
  );
  if (names('user')) records.user = JSON.stringify([await readUser(services, tx, userId)]);
  if (names('ledger')) {
    const named = await ledgersOf(services, tx, userId, isAnyOf(ledgers.id, idsOf('ledger')));
    records.ledger = JSON.stringify(named.map(forClient));
  }
  if (!inColumns) return { records };
  return { records, transactions: await readColumns(tx, 'transaction', [{ where: isNamed('transaction') }]) };
}
