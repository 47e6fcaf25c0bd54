import { rangeContains, type DateRange } from '@cashflow/core/calendar/dates';
import { sql } from 'drizzle-orm';
import { isSamePayee } from '../merchants/bankText';
import { transactions } from '../transactions/tables';
import { loadHistory } from './history';
import { DATE_DRIFT_DAYS, spanOf, type KnownTransaction } from './matching';
import { daysAround, pairOff } from './pairing';
import { groupedBy, type LedgerView } from './payments';
import type { IncomingRow } from './types';

/** Enough to tell two accounts apart, however long the file is. */
const SAMPLE_ROWS = 60;

/** How a file's rows compare with an account's, on the days that the account's imports cover. */
export interface Overlap {
  accountId: string;
  /** How many of the file's rows were looked for. */
  sought: number;
  found: number;
}

async function coveredDays({ tx, ledger }: LedgerView, span: DateRange): Promise<Map<string, DateRange[]>> {
  const { rows } = await tx.execute<DateRange & { accountId: string }>(sql`
    select "bankAccountId" as "accountId", min("bankDate")::text as start, max("bankDate")::text as end
    from ${transactions} where "ledgerId" = ${ledger.id} and "bankDate" is not null and "bankAccountId" is not null
    group by 1, "batchId", "linkId"
    having max("bankDate") >= ${span.start} and min("bankDate") <= ${span.end}`);
  return groupedBy(rows, ({ accountId }) => accountId);
}

function sampleOf(rows: readonly IncomingRow[], ranges: readonly DateRange[]): IncomingRow[] {
  const covered = rows.filter(({ date }) => ranges.some((range) => rangeContains(range, date)));
  const step = Math.ceil(covered.length / SAMPLE_ROWS);
  return covered.filter((_, index) => index % step === 0);
}

async function countFound(sample: IncomingRow[], stored: KnownTransaction[]): Promise<number> {
  const pairs = await pairOff(new Set(sample), new Set(stored), {
    rowKey: ({ amountMinor }) => amountMinor,
    otherKey: ({ amountMinor }) => amountMinor,
    dayOffsets: daysAround(DATE_DRIFT_DAYS),
    accepts: (row, other) => {
      const isOtherSource = other.linkId !== null || other.fromApp !== (row.fromApp ?? false);
      return isOtherSource || (row.date === other.date && isSamePayee(row.text, other.text));
    },
  });
  return pairs.length;
}

/** For each group of a file's rows, its overlap with every account that has rows on its days. */
export async function findOverlaps<Key>(
  view: LedgerView,
  groups: ReadonlyMap<Key, readonly IncomingRow[]>,
): Promise<Map<Key, Overlap[]>> {
  const span = spanOf([...groups.values()].flat());
  const covered = span ? await coveredDays(view, span) : [];
  const samples = [...groups].flatMap(([key, rows]) =>
    [...covered].map(([accountId, ranges]) => ({ key, accountId, rows: sampleOf(rows, ranges) })),
  );
  const sought = samples.flatMap(({ rows }) => rows);
  if (sought.length === 0) return new Map();
  const history = await loadHistory(view.tx, view.ledger, sought);
  const stored = groupedBy(history.transactions, ({ accountId }) => accountId);

  const overlaps = new Map<Key, Overlap[]>();
  for (const { key, accountId, rows } of samples.filter(({ rows }) => rows.length > 0)) {
    const overlap = { accountId, sought: rows.length, found: await countFound(rows, stored.get(accountId) ?? []) };
    overlaps.set(key, [...(overlaps.get(key) ?? []), overlap]);
  }
  return overlaps;
}
