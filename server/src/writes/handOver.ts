import { kinds } from '@cashflow/core/model/allKinds';
import { kindsReferringTo, referencesOf, type Place } from '@cashflow/core/model/derived';
import type { Field } from '@cashflow/core/model/description';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../platform/db/sql';
import type { Job } from '../platform/services';
import { ROWS_PER_STEP, writeInSteps } from './inSteps';
import { tables, type SyncedTable } from './kinds';
import { writeLedger, type LedgerWrite } from './ledgerWrite';
import { anyValueAt, convertedAt } from './placeSql';
import { loadForwarding } from './references';

type Target = 'category' | 'tag';
/** By the id of each deleted category or tag, the live one that replaces it, or null. */
type Heirs = Record<string, string | null>;

async function heirsOf(write: LedgerWrite, target: Target): Promise<Heirs> {
  const byId = await loadForwarding(write, target);
  const deleted = [...byId.values()].filter(({ deletedAt }) => deletedAt);
  return Object.fromEntries(deleted.map(({ id }) => [id, followForwarding(byId, id)?.id ?? null]));
}

function rewriting(
  kind: LedgerKind,
  place: Place,
  heirs: Heirs,
): { where: SQL; values: Record<string, SQL> } {
  const deleted = Object.keys(heirs);
  const replace = (id: SQL): SQL =>
    sql`case when ${isAnyOf(id, deleted)} then (${JSON.stringify(heirs)}::text::jsonb ->> ${id}::text)::uuid else ${id} end`;
  const isListOfIds =
    !place.item && Array.isArray((kinds[kind] as Record<string, Field>)[place.field]?.default);
  if (!isListOfIds) {
    const where = anyValueAt(place, 'uuid', (id) => isAnyOf(id, deleted));
    return { where, values: convertedAt(place, 'uuid', replace) };
  }
  const list = sql.identifier(place.field);
  const replaced = sql`array(select heir from (
    select ${replace(sql`named`)} as heir, place from unnest(${list}) with ordinality list(named, place)
  ) heirs where heir is not null group by heir order by min(place))`;
  return { where: sql`${list} && ${sql.param(deleted)}::uuid[]`, values: { [place.field]: replaced } };
}

/** By kind, the rows that still name a deleted category or tag. */
async function rowsLeftBehind(write: LedgerWrite, target: Target): Promise<[LedgerKind, string[]][]> {
  const heirs = await heirsOf(write, target);
  const found: [LedgerKind, string[]][] = [];
  for (const kind of kindsReferringTo(target)) {
    const namesOne = or(...referencesOf(kind, target).map((place) => rewriting(kind, place, heirs).where));
    const { rows } = await write.tx.execute<{ ids: string | null }>(sql`
      select string_agg(id::text, ' ') as ids from ${tables[kind]} where "ledgerId" = ${write.ledger.id} and ${namesOne}`);
    if (rows[0]?.ids) found.push([kind, rows[0].ids.split(' ')]);
  }
  return found;
}

async function pointAtHeirs(
  write: LedgerWrite,
  target: Target,
  kind: LedgerKind,
  ids: string[],
): Promise<void> {
  // Read at each step, since a deletion can be undone meanwhile.
  const heirs = await heirsOf(write, target);
  const table: SyncedTable = tables[kind];
  for (const place of referencesOf(kind, target)) {
    const { where, values } = rewriting(kind, place, heirs);
    await write.update(kind, values, and(isAnyOf(table.id, ids), where));
  }
}

export const handOverInSteps: Job<{ ledgerId: string; target: Target }> = {
  name: 'hand-over',
  async run(services, { ledgerId, target }) {
    const left = await writeLedger(services, { ledgerId }, (write) => rowsLeftBehind(write, target));
    for (const [kind, ids] of left)
      await writeInSteps(services, ledgerId, ids, (write, batch) => pointAtHeirs(write, target, kind, batch));
  },
};

/**
 * Points the rows that name a deleted category or tag at its replacement. Very many are left to a job, and
 * until it is done, those who read them follow the forwarding.
 */
export async function handOver(write: LedgerWrite, target: Target): Promise<void> {
  for (const [kind, ids] of await rowsLeftBehind(write, target)) {
    if (ids.length <= 2 * ROWS_PER_STEP) await pointAtHeirs(write, target, kind, ids);
    else
      await write.services.jobs.enqueue(
        handOverInSteps,
        { ledgerId: write.ledger.id, target },
        { tx: write.tx },
      );
  }
}
