import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import type { Comparison } from '@cashflow/core/trends/comparison';
import {
  explainChange,
  type Explanation,
  type Purchase,
  type SourceTally,
} from '@cashflow/core/trends/explanation';
import type { Subject } from '@cashflow/core/trends/points';
import { sql } from 'drizzle-orm';
import { merchantFaces, merchantLinesIn, type MerchantFace, type MerchantLine } from './merchantTotals';
import type { LedgerScope } from './scope';
import { matchingLines } from './transactionFilter';

export interface ExplainedChange extends Explanation {
  subject: Subject;
  comparison: Comparison;
  /** Those among the causes, each with a category that it has. */
  merchants: (MerchantFace & { categoryId: string | null })[];
}

const PURCHASES_TRIED = 3;

function asSources(lines: readonly MerchantLine[]): SourceTally[] {
  return lines.map(({ merchantKey, categoryId, amountMinor, count, repeats }) => ({
    source: merchantKey === null ? { merchantKey, categoryId } : { merchantKey },
    amountMinor,
    ...(amountMinor > 0 ? { count, repeats } : { count: 0 }),
  }));
}

async function largestPurchases(
  scope: LedgerScope,
  subject: Required<Subject>,
  { start, end }: DateRange,
  side: Purchase['side'],
): Promise<Purchase[]> {
  const rows = await scope.db.values<[string, CalendarDate, string | null, number]>(sql`
    select id, date, rest ->> 'note', amount from (
      select rowid line, amount_minor amount ${matchingLines(scope, { ...subject, merchantKey: null, from: start, to: end })}
      order by amount desc limit ${PURCHASES_TRIED})
    cross join transactions on transactions.rowid = line`);
  const { categoryId } = subject;
  return rows.map(([id, date, note, amountMinor]) => ({
    id,
    date,
    note: note ?? '',
    categoryId,
    amountMinor,
    side,
  }));
}

export async function loadExplanation(
  scope: LedgerScope,
  subject: Subject,
  comparison: Comparison,
): Promise<ExplainedChange> {
  const lines = await Promise.all(
    [comparison.now, ...comparison.earlier].map((range) => merchantLinesIn(scope, range, subject)),
  );
  const [now = [], ...earlier] = lines.map(asSources);

  // Single purchases are looked for only in the categories that turn out to matter. The usual has none of its own.
  const withoutPurchases = explainChange(now, earlier);
  const purchases = await Promise.all(
    withoutPurchases.causes.map(({ source, differenceMinor }) => {
      if (source.merchantKey !== null || (differenceMinor < 0 && earlier.length > 1)) return [];
      const [range, side] =
        differenceMinor > 0 ? [comparison.now, 'now' as const] : [comparison.earlier[0], 'before' as const];
      return largestPurchases(scope, { type: subject.type, categoryId: source.categoryId }, range, side);
    }),
  ).then((lists) => lists.flat());

  const explanation = purchases.length > 0 ? explainChange(now, earlier, purchases) : withoutPurchases;
  const faces = await merchantFaces(
    scope,
    explanation.causes.flatMap(({ source }) => source.merchantKey ?? []),
  );
  const allLines = lines.flat();
  const merchants = faces.map((face) => ({
    ...face,
    categoryId: allLines.find(({ merchantKey }) => merchantKey === face.merchantKey)?.categoryId ?? null,
  }));
  return { ...explanation, subject, comparison, merchants };
}
