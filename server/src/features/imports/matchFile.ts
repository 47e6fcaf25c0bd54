import { isSameLine } from '../merchants/bankText';
import { instalmentOf } from './instalments';
import { DATE_DRIFT_DAYS, Matcher, type History, type KnownTransaction, type Matching } from './matching';
import { daysAround } from './pairing';
import { isReadAgain } from './readAgain';
import type { IncomingRow } from './types';

/** Some banks number each file's rows from 1, so an id alone proves nothing. */
const idAndAmount = ({ accountId, externalId, amountMinor }: IncomingRow | KnownTransaction): string =>
  `${accountId} ${amountMinor} ${externalId}`;

/**
 * Some files hold two statements that overlap, and so come back to a day that they have listed. Within one
 * listing of a day, equal rows are two purchases even under one id, as some banks make it from the date and amount.
 */
function withoutRepeats(rows: readonly IncomingRow[]): IncomingRow[] {
  const listingOf = new Map<string, number>();
  let listing = 0;
  return rows.filter((row, index) => {
    if (row.date !== rows[index - 1]?.date) listing++;
    if (row.externalId === null) return true;
    const key = `${row.date} ${idAndAmount(row)} ${row.text} ${instalmentOf(row)}`;
    if (!listingOf.has(key)) listingOf.set(key, listing);
    return listingOf.get(key) === listing;
  });
}

/** Tells which rows of a statement file the ledger already has. */
export async function matchFile(rows: readonly IncomingRow[], history: History): Promise<Matching> {
  const transactions = history.transactions.filter((transaction) => !transaction.withdrawn);
  const matcher = new Matcher(withoutRepeats(rows), { ...history, transactions });
  const { span } = matcher;
  if (!span) return matcher.result();

  const hasFileId = (transaction: KnownTransaction): boolean =>
    transaction.linkId === null && transaction.externalId !== null;
  if (rows.some((row) => row.externalId !== null)) {
    const byId = { rowKey: idAndAmount, otherKey: idAndAmount };
    await matcher.apply({ ...byId, dayOffsets: [0], accepts: (_, transaction) => hasFileId(transaction) });
    await matcher.apply({
      ...byId,
      dayOffsets: daysAround(DATE_DRIFT_DAYS),
      accepts: (_, transaction) =>
        hasFileId(transaction) && transaction.date >= span.start && transaction.date <= span.end,
    });
  }

  // Two ids mean two purchases, unless the bank gives new ids with each download. It shows that it does
  // by leaving out an id from a day that the file covers in full.
  const renumbered = new Set(
    [...matcher.transactions]
      .filter(
        (transaction) =>
          hasFileId(transaction) && transaction.date > span.start && transaction.date < span.end,
      )
      .map((transaction) => transaction.accountId),
  );
  const idsAllow = (row: IncomingRow, transaction: KnownTransaction): boolean =>
    row.externalId === null ||
    !hasFileId(transaction) ||
    row.accountId !== transaction.accountId ||
    renumbered.has(transaction.accountId);

  await matcher.applyExact(idsAllow);
  await matcher.applyByAmount(
    [0],
    (row, transaction) =>
      idsAllow(row, transaction) && (isSameLine(row.text, transaction.text) || isReadAgain(row, transaction)),
  );
  if ([rows, transactions].some((lines) => lines.some(({ fromApp }) => fromApp)))
    await matcher.applyAcrossApps();
  if (transactions.some(({ linkId }) => linkId !== null))
    await matcher.applyAcrossSources((_, transaction) => transaction.linkId !== null);
  return matcher.result();
}
