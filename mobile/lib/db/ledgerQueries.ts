import { EARLIEST_DATE, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import {
  historyYears,
  lifeMonths,
  type HistoryLedger,
  type HistoryMonth,
  type HistoryYear,
} from '@cashflow/core/ledgers/history';
import { CALENDAR_RHYTHM } from '@cashflow/core/ledgers/rhythm';
import { forwardIds } from '@cashflow/core/model/forwarding';
import { sql } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { SPLIT, transactions } from './tables';
import { countedSpan, firstCountedDays, totalsByRange } from './totalsQueries';

/** Past this, the whole of a ledger is told by months. */
const MOST_DAYS_TOLD = 62;

/** The days with transactions, oldest first. Undefined when there are too many to tell one by one. */
async function activeDays(scope: LedgerScope): Promise<DateRange[] | undefined> {
  const days = await firstCountedDays(scope, MOST_DAYS_TOLD + 1);
  return days.length > MOST_DAYS_TOLD ? undefined : days.map((day) => ({ start: day, end: day }));
}

/** The days of a trip on which money was spent, or the months of a long project, oldest first. */
export async function costOverTime(scope: LedgerScope): Promise<HistoryMonth[]> {
  const years = await ledgerHistory(scope, { ...CALENDAR_RHYTHM, rhythm: 'whole', isBusiness: false }, null);
  return years.flatMap(({ months }) => months.filter(({ expenseMinor }) => expenseMinor !== 0)).reverse();
}

/** With no `today`, the history ends at the last transaction. */
export async function ledgerHistory(
  scope: LedgerScope,
  ledger: HistoryLedger,
  today: CalendarDate | null,
): Promise<HistoryYear[]> {
  requireAllSince(scope, EARLIEST_DATE);
  const span = await countedSpan(scope);
  if (!span) return [];
  const days = ledger.rhythm === 'whole' ? await activeDays(scope) : undefined;
  const months = days ?? lifeMonths(ledger, span, today);
  return historyYears(ledger, months, await totalsByRange(scope, months));
}

/** Every transaction that names the category, also those that are pending, in review or dismissed. */
export async function transactionsInCategory(scope: LedgerScope, categoryId: string): Promise<number> {
  requireAllSince(scope, EARLIEST_DATE);
  const ids = storedCategoryIds(scope, [categoryId]);
  const [count] = await scope.db.get<[number]>(sql`
    select count(*) from transactions indexed by transactions_by_category
    where ledger_id = ${scope.ledgerId} and standing <> 'deleted' and ${amongJson(transactions.categoryId, [...ids, SPLIT])}
      and (category_id <> ${SPLIT} or ${amongJson(sql`rest ->> 'categoryId'`, ids)}
        or exists (select 1 from json_each(rest, '$.parts') part where ${amongJson(sql`part.value ->> 'categoryId'`, ids)}))`);
  return count;
}

/** By live tag id, the number of listed transactions that carry it. */
export async function tagUse(scope: LedgerScope): Promise<Record<string, number>> {
  requireAllSince(scope, EARLIEST_DATE);
  const tagSets = await scope.db.values<[string, number]>(sql`
    select tag_ids, count(*) from transactions indexed by transactions_tagged
    where ledger_id = ${scope.ledgerId} and tag_ids <> '[]' and standing in ('posted', 'pending', 'transfer') group by tag_ids`);
  const use: Record<string, number> = {};
  for (const [stored, count] of tagSets) {
    for (const id of forwardIds(scope.book.tagsById, JSON.parse(stored) as string[]))
      use[id] = (use[id] ?? 0) + count;
  }
  return use;
}
