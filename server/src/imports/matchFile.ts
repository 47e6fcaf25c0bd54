import { isSameLine, textKey } from './bankText';
import { DATE_DRIFT_DAYS, Matcher, type History, type KnownEntry, type Matching } from './matching';
import { daysAround } from './pairing';
import type { IncomingRow } from './types';

/** Some banks number each file's rows from 1, so an id alone proves nothing. */
const idAndAmount = ({ accountId, externalId, amountMinor }: IncomingRow | KnownEntry): string =>
  `${accountId} ${amountMinor} ${externalId}`;

function withoutRepeats(rows: readonly IncomingRow[]): IncomingRow[] {
  const seen = new Set<string>();
  return rows.filter((row) => {
    if (row.externalId === null) return true;
    const key = `${row.date} ${idAndAmount(row)} ${row.text}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** Tells which rows of a statement file the ledger already has. */
export async function matchFile(rows: readonly IncomingRow[], history: History): Promise<Matching> {
  const entries = history.entries.filter((entry) => !entry.withdrawn);
  const matcher = new Matcher(withoutRepeats(rows), { ...history, entries });
  const { span } = matcher;
  if (!span) return matcher.result();

  const hasFileId = (entry: KnownEntry): boolean => entry.linkId === null && entry.externalId !== null;
  if (rows.some((row) => row.externalId !== null)) {
    const byId = { rowKey: idAndAmount, otherKey: idAndAmount };
    await matcher.apply({ ...byId, dayOffsets: [0], accepts: (_, entry) => hasFileId(entry) });
    await matcher.apply({
      ...byId,
      dayOffsets: daysAround(DATE_DRIFT_DAYS),
      accepts: (_, entry) => hasFileId(entry) && entry.date >= span.start && entry.date <= span.end,
    });
  }

  // Two ids mean two purchases, unless the bank gives new ids with each download. It shows that it does
  // by leaving out an id from a day that the file covers in full.
  const renumbered = new Set(
    [...matcher.entries]
      .filter((entry) => hasFileId(entry) && entry.date > span.start && entry.date < span.end)
      .map((entry) => entry.accountId),
  );
  const idsAllow = (row: IncomingRow, entry: KnownEntry): boolean =>
    row.externalId === null ||
    !hasFileId(entry) ||
    row.accountId !== entry.accountId ||
    renumbered.has(entry.accountId);

  await matcher.applyExact(idsAllow);
  await matcher.applyByAmount([0], (row, entry) =>
    entry.imported
      ? idsAllow(row, entry) && isSameLine(row.text, entry.text)
      : row.note !== undefined && textKey(row.note) === textKey(entry.text),
  );
  if (entries.some(({ linkId }) => linkId !== null))
    await matcher.applyAcrossSources((_, entry) => entry.linkId !== null);
  return matcher.result();
}
