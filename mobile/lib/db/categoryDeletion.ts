import { convertLimit } from '@cashflow/core/budgets/cycles';
import {
  rangeOfLast,
  recentRecord,
  RECORD_PERIODS,
  type BudgetRecord,
  type PeriodFigures,
} from '@cashflow/core/budgets/history';
import { budgetOfCategory } from '@cashflow/core/budgets/overview';
import { standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { idsAt, kindsReferringTo, referencesOf } from '@cashflow/core/model/derived';
import type { Category } from '@cashflow/core/model/rows';
import { isWritable } from '@cashflow/core/model/writable';
import { change, changeAll, MAX_TRANSACTIONS_PER_ACTION, type Change } from '@cashflow/core/sync/operations';
import { sql } from 'drizzle-orm';
import { budgetsOf, loadBudgetHistories } from './budgetHistory';
import { amongJson } from './jsonLists';
import { storedCategoryIds, type LedgerScope } from './scope';
import { SPLIT, transactions } from './tables';
import { countedSpan } from './totalsQueries';
import { withLiveIds } from './transactionQueries';
import { readTransactions } from './transactionRows';

export interface BudgetStanding {
  /** Absent unless the budget is running. */
  current?: PeriodFigures;
  record: BudgetRecord;
}

/** What merging two categories does to the budget that will count them both. */
export interface MergeEffect {
  budget: BudgetTimeline;
  before: BudgetStanding;
  after: BudgetStanding;
  /** The limit of the budget that ends, on this one's cycle. Null unless it can simply be added from this period on. */
  addableMinor: number | null;
}

async function standingOf(scope: LedgerScope, id: string, today: CalendarDate): Promise<BudgetStanding> {
  const [history] = await loadBudgetHistories(scope, (budget) => rangeOfLast(budget, RECORD_PERIODS, today), [
    id,
  ]);
  const periods = history?.periods ?? [];
  const firstTransactionDate = (await countedSpan(scope))?.start ?? null;
  return {
    current: periods.find(({ end }) => end >= today),
    record: recentRecord(periods, today, firstTransactionDate),
  };
}

/** Null when neither has a budget. */
export async function loadMergeEffect(
  scope: LedgerScope,
  category: Category,
  replacedById: string,
  today: CalendarDate,
): Promise<MergeEffect | null> {
  const [own, heirs] = [category.id, replacedById].map((id) =>
    budgetOfCategory(budgetsOf(scope.book), id, today),
  );
  const budget = heirs ?? own;
  if (!budget) return null;
  const categoriesById = new Map(scope.book.categoriesById).set(category.id, {
    ...category,
    replacedById,
    deletedAt: today,
  });
  const before = await standingOf(scope, budget.id, today);
  const after = await standingOf({ ...scope, book: { ...scope.book, categoriesById } }, budget.id, today);

  const ending = own && heirs && standingTerms(own, today);
  const isPlain =
    before.current &&
    !before.current.isException &&
    !before.current.isCutShort &&
    standingDate(budget, today) === today;
  const addableMinor =
    ending?.active && isPlain ? convertLimit(ending.limitMinor, ending, standingTerms(budget, today)) : null;
  return { budget, before, after, addableMinor };
}

/**
 * What brings a category back after its deletion, when the server has pointed its rows at the replacement.
 * Null when they are more than one action may change.
 */
export async function loadRestoringChanges(scope: LedgerScope, id: string): Promise<Change[] | null> {
  const { db, ledgerId, book } = scope;
  const own = amongJson(transactions.categoryId, storedCategoryIds(scope, [id]));
  const held = await readTransactions(
    db,
    sql`select * from transactions indexed by transactions_by_category where ${own} and standing <> 'deleted'
      union all select * from transactions indexed by transactions_by_category
        where category_id = ${SPLIT} and ledger_id = ${ledgerId} and standing <> 'deleted' and instr(rest, ${id})
      limit ${MAX_TRANSACTIONS_PER_ACTION + 1}`,
  );
  if (held.length > MAX_TRANSACTIONS_PER_ACTION) return null;

  const rowsByKind: Record<string, { id: string }[]> = {
    ...book.rows,
    transaction: held.map((row) => withLiveIds(scope, row)),
  };
  const pointingBack = kindsReferringTo('category').flatMap((kind) => {
    const patches = (rowsByKind[kind] ?? []).flatMap((row) => {
      const fields = referencesOf(kind, 'category').filter((place) => idsAt(row, [place]).includes(id));
      const values = Object.entries(row).filter(([name]) => fields.some(({ field }) => field === name));
      return values.length > 0 ? { id: row.id, ...Object.fromEntries(values) } : [];
    });
    return isWritable(kind) && patches.length > 0 ? changeAll(kind, ledgerId, patches) : [];
  });
  return [change('category', ledgerId, { id, deletedAt: null, replacedById: null }), ...pointingBack];
}
