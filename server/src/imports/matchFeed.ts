import { isSamePayee } from './bankText';
import { Matcher, type History, type KnownEntry, type Matching, type MatchRule } from './matching';
import { daysAround } from './pairing';
import type { FeedOrigin, IncomingRow } from './types';

/** The longest that a hold is expected to stay open before it posts. */
export const HOLD_DAYS = 14;
const HOLD_OFFSETS = daysAround(HOLD_DAYS).filter((offset) => offset <= 1);
/** A tip, or an exchange rate that moved. */
const USUAL_AMOUNT_DRIFT = 0.3;

interface FeedMatching extends Matching {
  /** Entries that the bank no longer has, and that no row took over. */
  withdrawn: KnownEntry[];
}

export function refKey(accountId: string | null, externalId: string | null | undefined): string {
  return `${accountId} ${externalId ?? ''}`;
}

/** The last word on each id, without the rows that this same sync removed or replaced. */
function standingRows(rows: readonly IncomingRow[], removed: ReadonlySet<string>): IncomingRow[] {
  const byRef = new Map(rows.map((row) => [refKey(row.accountId, row.externalId), row]));
  for (const row of rows) {
    if (row.replacesExternalId !== row.externalId)
      byRef.delete(refKey(row.accountId, row.replacesExternalId));
  }
  for (const ref of removed) byRef.delete(ref);
  return [...byRef.values()];
}

function claimById(matcher: Matcher, entryByRef: ReadonlyMap<string, KnownEntry>): void {
  const rows = [...matcher.rows];
  const owner = (row: IncomingRow): KnownEntry | undefined =>
    entryByRef.get(refKey(row.accountId, row.externalId));
  for (const row of rows) if (owner(row)?.externalId === row.externalId) matcher.claim(row, owner(row));
  for (const row of rows) matcher.claim(row, owner(row));
  for (const row of rows) matcher.claim(row, entryByRef.get(refKey(row.accountId, row.replacesExternalId)));
  // A hold that is listed again beside the row it became is not a second purchase.
  for (const row of rows) if (row.pending && owner(row)) matcher.rows.delete(row);
}

/** A hold that posts with no word of its old id: the amount or the name may have changed, but not both. */
async function claimHolds(matcher: Matcher, isGone: (entry: KnownEntry) => boolean): Promise<void> {
  const drift = (row: IncomingRow, hold: KnownEntry): number =>
    Math.abs(row.amountMinor / hold.amountMinor - 1);
  const tests: MatchRule['accepts'][] = [
    (row, hold) => drift(row, hold) === 0 && isSamePayee(row.text, hold.text),
    (row, hold) => drift(row, hold) <= USUAL_AMOUNT_DRIFT && isSamePayee(row.text, hold.text),
    (row, hold) => !hold.withdrawn && isSamePayee(row.text, hold.text),
    (row, hold) => !hold.withdrawn && drift(row, hold) === 0,
  ];
  const side = (line: IncomingRow | KnownEntry): string => `${line.accountId} ${line.amountMinor > 0}`;
  for (const test of tests) {
    await matcher.apply({
      rowKey: side,
      otherKey: side,
      dayOffsets: HOLD_OFFSETS,
      accepts: (row, entry) => entry.pending && isGone(entry) && test(row, entry),
    });
  }
}

/** Tells which entry each row of a sync is. `entryByRef` has every id that an entry has ever had. */
export async function matchFeed(
  rows: readonly IncomingRow[],
  origin: FeedOrigin,
  history: History,
  entryByRef: ReadonlyMap<string, KnownEntry>,
): Promise<FeedMatching> {
  const removed = new Set(origin.removed.map((ref) => refKey(ref.accountId, ref.externalId)));
  const listings = new Map<string | null, string | null>(
    origin.listings.map(({ accountId, postedFrom }) => [accountId, postedFrom]),
  );
  const isGone = (entry: KnownEntry): boolean => {
    if (entry.withdrawn) return true;
    if (entry.linkId === null) return false;
    if (removed.has(refKey(entry.accountId, entry.externalId))) return true;
    const postedFrom = listings.get(entry.accountId);
    if (postedFrom === undefined) return false;
    return (
      entry.pending || (entry.linkId === origin.linkId && postedFrom !== null && entry.date >= postedFrom)
    );
  };
  // While this link still lists an entry under its own id, a row with another id is another purchase.
  const isFree = (_: IncomingRow, entry: KnownEntry): boolean =>
    entry.imported && (entry.linkId !== origin.linkId || isGone(entry));

  const matcher = new Matcher(standingRows(rows, removed), history);
  claimById(matcher, entryByRef);
  await matcher.applyExact(
    (row, entry) => isFree(row, entry) || (entry.imported && listings.has(entry.accountId)),
  );
  await matcher.applyAcrossSources((row, entry) => isFree(row, entry) && !entry.withdrawn);
  await claimHolds(matcher, isGone);
  return {
    ...matcher.result(),
    withdrawn: [...matcher.entries].filter((entry) => !entry.withdrawn && isGone(entry)),
  };
}
