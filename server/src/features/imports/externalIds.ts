import { sql } from 'drizzle-orm';
import { insertInto, recordsOf } from '../../platform/db/sql';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { refKey } from './matchFeed';
import { externalIds } from './tables';
import type { ExternalRef, FeedOrigin, IncomingRow } from './types';

function refsOf({ accountId, externalId, replacesExternalId }: IncomingRow): ExternalRef[] {
  return [externalId, replacesExternalId].flatMap((id) =>
    accountId && id ? { accountId, externalId: id } : [],
  );
}

/** The transaction behind each id that a sync names, by `refKey`. */
export async function transactionIdsByRef(
  { tx, ledger }: LedgerWrite,
  rows: readonly IncomingRow[],
  origin: FeedOrigin,
): Promise<Map<string, string>> {
  const refs = [...rows.flatMap(refsOf), ...origin.removed];
  if (refs.length === 0) return new Map();
  const found = await tx.execute<typeof externalIds.$inferSelect>(sql`
    select known.* from ${recordsOf(externalIds, refs)} named
    join ${externalIds} known using ("accountId", "externalId") where known."ledgerId" = ${ledger.id}`);
  return new Map(found.rows.map((row) => [refKey(row.accountId, row.externalId), row.transactionId]));
}

export async function rememberIds(
  { tx, ledger }: LedgerWrite,
  owners: readonly { id: string; row: IncomingRow }[],
  known: ReadonlyMap<string, string>,
): Promise<void> {
  const fresh = new Map<string, typeof externalIds.$inferSelect>();
  for (const { id, row } of owners) {
    for (const ref of refsOf(row)) {
      const key = refKey(ref.accountId, ref.externalId);
      if (known.get(key) !== id) fresh.set(key, { ...ref, ledgerId: ledger.id, transactionId: id });
    }
  }
  if (fresh.size === 0) return;
  await tx.execute(sql`${insertInto(externalIds)} ${recordsOf(externalIds, [...fresh.values()])}
    on conflict ("ledgerId", "accountId", "externalId") do update set "transactionId" = excluded."transactionId"`);
}
