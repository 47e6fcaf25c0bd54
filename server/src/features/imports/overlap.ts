import { plusDays, rangeContains, type DateRange } from '@cashflow/core/calendar/dates';
import { sql } from 'drizzle-orm';
import { isSamePayee } from '../merchants/bankText';
import { hasBankDateIn } from '../transactions/bankDateSql';
import { transactions } from '../transactions/tables';
import { loadHistory } from './history';
import { DATE_DRIFT_DAYS, spanOf, type KnownTransaction } from './matching';
import { daysAround, pairOff } from './pairing';
import { groupedBy, type LedgerView } from './payments';
import { isReadAgain } from './readAgain';
import type { IncomingRow } from './types';

/** Enough to tell two accounts apart, however long the file is. */
const SAMPLE_ROWS = 60;

/** An import that has no row for longer than this says nothing about the days in between. */
const MAX_QUIET_DAYS = 100;

type Line = Pick<IncomingRow, 'date' | 'amountMinor' | 'text' | 'details'>;

/** How a file's rows compare with an account's, on the days that the account's imports cover. */
export interface Overlap {
  accountId: string;
  /** How many of the file's rows were looked for. */
  sought: number;
  found: number;
}

async function coveredDays({ tx, ledger }: LedgerView, span: DateRange): Promise<Map<string, DateRange[]>> {
  const near = { start: plusDays(span.start, -MAX_QUIET_DAYS), end: plusDays(span.end, MAX_QUIET_DAYS) };
  const { rows } = await tx.execute<{ accountId: string; start: string; end: string }>(sql`
    select "bankAccountId" as "accountId", min("bankDate")::text as start, max("bankDate")::text as end
    from ${transactions} where "ledgerId" = ${ledger.id} and "bankDate" is not null and "bankAccountId" is not null
      and ${hasBankDateIn(near)}
    group by 1, "batchId", "linkId"
    having max("bankDate") >= ${span.start} and min("bankDate") <= ${span.end}`);
  return groupedBy(rows, ({ accountId }) => accountId);
}

function sampleOf(rows: readonly Line[], ranges: readonly DateRange[]): Line[] {
  const covered = rows.filter(({ date }) => ranges.some((range) => rangeContains(range, date)));
  const step = Math.ceil(covered.length / SAMPLE_ROWS);
  return covered.filter((_, index) => index % step === 0);
}

async function countFound(sample: Line[], stored: KnownTransaction[], fromApp: boolean): Promise<number> {
  const pairs = await pairOff(new Set(sample), new Set(stored), {
    rowKey: ({ amountMinor }) => amountMinor,
    otherKey: ({ amountMinor }) => amountMinor,
    dayOffsets: daysAround(DATE_DRIFT_DAYS),
    accepts: (row, other) => {
      const isOtherSource = other.linkId !== null || other.fromApp !== fromApp;
      return (
        isOtherSource ||
        (row.date === other.date && (isSamePayee(row.text, other.text) || isReadAgain(row, other)))
      );
    },
  });
  return pairs.length;
}

/** For each group of a file's rows, its overlap with every account that has rows on its days. */
export async function findOverlaps(
  view: LedgerView,
  groups: readonly { rows: readonly Line[] }[],
  fromApp: boolean,
): Promise<Overlap[][]> {
  const span = spanOf(groups.flatMap(({ rows }) => rows));
  const covered = span ? [...(await coveredDays(view, span))] : [];
  const samples = groups.map(({ rows }) =>
    covered
      .map(([accountId, ranges]) => ({ accountId, sample: sampleOf(rows, ranges) }))
      .filter(({ sample }) => sample.length > 0),
  );
  const sought = samples.flat().flatMap(({ sample }) => sample);
  if (sought.length === 0) return [];
  const history = await loadHistory(view.tx, view.ledger, sought);
  const stored = groupedBy(history.transactions, ({ accountId }) => accountId);
  return Promise.all(
    samples.map((ofGroup) =>
      Promise.all(
        ofGroup.map(async ({ accountId, sample }) => ({
          accountId,
          sought: sample.length,
          found: await countFound(sample, stored.get(accountId) ?? [], fromApp),
        })),
      ),
    ),
  );
}
