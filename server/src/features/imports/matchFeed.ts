import { isSamePayee } from '../merchants/bankText';
import { Matcher, type History, type KnownTransaction, type Matching, type MatchRule } from './matching';
import { daysAround } from './pairing';
import type { FeedOrigin, IncomingRow } from './types';

/** The longest that a hold is expected to stay open before it posts. */
export const HOLD_DAYS = 14;
const HOLD_OFFSETS = daysAround(HOLD_DAYS).filter((offset) => offset <= 1);
/** A tip, or an exchange rate that moved. */
const USUAL_AMOUNT_DRIFT = 0.3;

interface FeedMatching extends Matching {
  /** Transactions that the bank no longer has, and that no row took over. */
  withdrawn: KnownTransaction[];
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

function claimById(matcher: Matcher, transactionByRef: ReadonlyMap<string, KnownTransaction>): void {
  const rows = [...matcher.rows];
  const owner = (row: IncomingRow): KnownTransaction | undefined =>
    transactionByRef.get(refKey(row.accountId, row.externalId));
  for (const row of rows) if (owner(row)?.externalId === row.externalId) matcher.claim(row, owner(row));
  for (const row of rows) matcher.claim(row, owner(row));
  for (const row of rows)
    matcher.claim(row, transactionByRef.get(refKey(row.accountId, row.replacesExternalId)));
  // A hold that is listed again beside the row it became is not a second purchase.
  for (const row of rows) if (row.pending && owner(row)) matcher.rows.delete(row);
}

/** A hold that posts with no word of its old id: the amount or the name may have changed, but not both. */
async function claimHolds(
  matcher: Matcher,
  isGone: (transaction: KnownTransaction) => boolean,
): Promise<void> {
  const drift = (row: IncomingRow, hold: KnownTransaction): number =>
    Math.abs(row.amountMinor / hold.amountMinor - 1);
  const tests: MatchRule['accepts'][] = [
    (row, hold) => drift(row, hold) === 0 && isSamePayee(row.text, hold.text),
    (row, hold) => drift(row, hold) <= USUAL_AMOUNT_DRIFT && isSamePayee(row.text, hold.text),
    (row, hold) => !hold.withdrawn && isSamePayee(row.text, hold.text),
    (row, hold) => !hold.withdrawn && drift(row, hold) === 0,
  ];
  const side = (line: IncomingRow | KnownTransaction): string => `${line.accountId} ${line.amountMinor > 0}`;
  for (const test of tests) {
    await matcher.apply({
      rowKey: side,
      otherKey: side,
      dayOffsets: HOLD_OFFSETS,
      accepts: (row, transaction) => transaction.pending && isGone(transaction) && test(row, transaction),
    });
  }
}

/** Tells which transaction each row of a sync is. `transactionByRef` has every id that a transaction has ever had. */
export async function matchFeed(
  rows: readonly IncomingRow[],
  origin: FeedOrigin,
  history: History,
  transactionByRef: ReadonlyMap<string, KnownTransaction>,
): Promise<FeedMatching> {
  const removed = new Set(origin.removed.map((ref) => refKey(ref.accountId, ref.externalId)));
  const listings = new Map<string | null, string | null>(
    origin.listings.map(({ accountId, postedFrom }) => [accountId, postedFrom]),
  );
  const isGone = (transaction: KnownTransaction): boolean => {
    if (transaction.withdrawn) return true;
    if (transaction.linkId === null) return false;
    if (removed.has(refKey(transaction.accountId, transaction.externalId))) return true;
    const postedFrom = listings.get(transaction.accountId);
    if (postedFrom === undefined) return false;
    return (
      transaction.pending ||
      (transaction.linkId === origin.linkId && postedFrom !== null && transaction.date >= postedFrom)
    );
  };
  // While this link still lists a transaction under its own id, a row with another id is another purchase.
  const isFree = (_: IncomingRow, transaction: KnownTransaction): boolean =>
    transaction.imported && (transaction.linkId !== origin.linkId || isGone(transaction));

  const matcher = new Matcher(standingRows(rows, removed), history);
  claimById(matcher, transactionByRef);
  await matcher.applyExact(
    (row, transaction) =>
      isFree(row, transaction) || (transaction.imported && listings.has(transaction.accountId)),
  );
  await matcher.applyAcrossSources((row, transaction) => isFree(row, transaction) && !transaction.withdrawn);
  await claimHolds(matcher, isGone);
  return {
    ...matcher.result(),
    withdrawn: [...matcher.transactions].filter(
      (transaction) => !transaction.withdrawn && isGone(transaction),
    ),
  };
}
