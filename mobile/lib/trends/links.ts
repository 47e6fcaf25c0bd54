import { rangeContains, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import { bucketAround, type Grain } from '@cashflow/core/trends/buckets';
import type { TrendGrain } from '@cashflow/core/trends/categoryTrend';
import type { Subject } from '@cashflow/core/trends/points';
import { router } from 'expo-router';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import { NO_CATEGORY_PARAM, transactionsHref } from '@/lib/transactions/filterParams';

/** Stands in an address where a category's id would. */
export const ALL_SPENDING_PARAM = 'all';

/** Opens the transactions that add up to a figure. */
export function openFigure({ start, end }: DateRange, filter: TransactionFilter = {}): void {
  router.push(transactionsHref({ ...filter, from: start, to: end, status: 'posted' }));
}

function grainOf(range: DateRange): TrendGrain {
  const isWhole = (grain: Grain): boolean => {
    const { start, end } = bucketAround(grain, range.start, FIRST_WEEKDAY);
    return start === range.start && end === range.end;
  };
  return (['week', 'month', 'year'] as const).find(isWhole) ?? 'custom';
}

/** Opens a category's screen at the period that was being looked at. */
export function openCategory(
  { type, categoryId }: Required<Subject>,
  range: DateRange,
  today: CalendarDate,
): void {
  const by = grainOf(range);
  const params = {
    id: categoryId ?? NO_CATEGORY_PARAM,
    type,
    ...(by === 'custom' ? { from: range.start, to: range.end } : { by }),
    ...(!rangeContains(range, today) && { date: range.end }),
  };
  router.push({ pathname: '/category/[id]', params });
}
