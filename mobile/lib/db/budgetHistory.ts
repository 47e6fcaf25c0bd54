import { recentRanges } from '@cashflow/core/trends/limitAdvice';
import { lookBackOver, lookBackRanges } from '@cashflow/core/trends/lookBack';
import { billsAmong, commitmentsOf } from '@cashflow/core/budgets/commitments';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import type { Cycle } from '@cashflow/core/budgets/cycles';
import { budgetHistories, type BudgetHistory } from '@cashflow/core/budgets/history';
import { fullestFirst, progressOn, type BudgetProgress } from '@cashflow/core/budgets/overview';
import { budgetTimelines, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import type { LedgerBook } from './book';
import { loadCommitments } from './commitmentQueries';
import { requireAllSince, type LedgerScope } from './scope';
import { readSpending } from './spendingQueries';
import { countedSpan } from './totalsQueries';
import { wholeSpan } from './trendQueries';

const timelinesOfBook = new WeakMap<LedgerBook, BudgetTimeline[]>();

/** A ledger's budgets, oldest first. The same book gives the same list. */
export function budgetsOf(book: LedgerBook): BudgetTimeline[] {
  let budgets = timelinesOfBook.get(book);
  if (!budgets) {
    const { budget, budgetRevision } = book.rows;
    budgets = budgetTimelines({
      budgets: budget,
      revisions: budgetRevision,
      categories: book.categoriesById.values(),
    });
    timelinesOfBook.set(book, budgets);
  }
  return budgets;
}

/** The figures of every period that a range touches, for all the ledger's budgets unless some are named. */
export async function loadBudgetHistories(
  scope: LedgerScope,
  range: DateRange | ((budget: BudgetTimeline) => DateRange),
  budgetIds?: readonly string[],
): Promise<BudgetHistory[]> {
  const budgets = budgetsOf(scope.book).filter(({ id }) => budgetIds?.includes(id) ?? true);
  // Rollover starts with the ledger's first transaction, which a ledger that is still syncing may not hold yet.
  const rollingOver = budgets.filter(({ rollover }) => rollover.some(({ value }) => value));
  for (const { start } of rollingOver) requireAllSince(scope, start);
  const span = rollingOver.length > 0 ? await countedSpan(scope) : null;
  return budgetHistories(budgets, range, {
    read: (queries) => readSpending(scope, queries),
    firstTransactionDate: span?.start ?? null,
  });
}

/** As `loadBudgetHistories`, and each young budget is led by the look back that the range touches. */
export async function loadWithLookBack(
  scope: LedgerScope,
  today: CalendarDate,
  rangeOf: (budget: BudgetTimeline) => DateRange,
  budgetIds?: readonly string[],
): Promise<BudgetHistory[]> {
  const [transactions, histories] = await Promise.all([
    wholeSpan(scope),
    loadBudgetHistories(scope, rangeOf, budgetIds),
  ]);
  const timeline = { today, transactions };
  const plans = histories.map(({ budget, periods }) => {
    const { start, end } = rangeOf(budget);
    const ranges = lookBackRanges(budget, timeline).filter(
      (range) => range.end >= start && range.start <= end,
    );
    // Only with rollover does a budget save for a bill.
    const saves = ranges.length > 0 && periodToEdit(budget, budget.start).rollover;
    return { budget, periods, categoryId: budget.categoryId, ranges, saves };
  });
  const saving = plans.filter(({ saves }) => saves).map(({ categoryId }) => categoryId);
  const [spending, commitments] = await Promise.all([
    readSpending(scope, plans),
    loadCommitments(scope, today, saving),
  ]);
  return plans.map(({ budget, periods, categoryId, ranges, saves }, place) => {
    const cycle = budget.cycles[0].value;
    const bills = saves ? billsAmong(commitmentsOf(commitments, categoryId), cycle) : [];
    const trial = { cycle, limitMinor: budget.limits[0].value, bills };
    return { budget, periods: [...lookBackOver(ranges, spending[place] ?? [], trial), ...periods] };
  });
}

/** The running budgets in their current periods, fullest first. */
export async function loadCurrentProgress(
  scope: LedgerScope,
  today: CalendarDate,
): Promise<BudgetProgress[]> {
  return fullestFirst(progressOn(await loadBudgetHistories(scope, { start: today, end: today }), today));
}

/** What a category cost in the last finished periods of a cycle, oldest first. */
export async function loadRecentSpending(
  scope: LedgerScope,
  categoryId: string | null,
  cycle: Cycle,
  today: CalendarDate,
): Promise<number[]> {
  const ranges = recentRanges(cycle, { today, transactions: await wholeSpan(scope) });
  return (await readSpending(scope, [{ categoryId, ranges }])).flat();
}
