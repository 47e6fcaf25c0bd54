import { EARLIEST_DATE, type CalendarDate } from '@cashflow/core/calendar/dates';
import { historyYears, lifeMonths, type HistoryYear } from '@cashflow/core/ledgers/history';
import { forwardIds } from '@cashflow/core/model/forwarding';
import { sql } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { SPLIT, transactions } from './tables';
import { countedSpan, totalsByRange } from './totalsQueries';

/** With no `today`, the history ends at the last transaction. */
export async function ledgerHistory(scope: LedgerScope, today: CalendarDate | null): Promise<HistoryYear[]> {
  requireAllSince(scope, EARLIEST_DATE);
  const span = await countedSpan(scope);
  if (!span) return [];
  const months = lifeMonths(span, today);
  return historyYears(months, await totalsByRange(scope, months));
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
