import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import type { Direction } from '@cashflow/core/model/rows';
import {
  matchCategories,
  NEW_CATEGORY,
  NO_CATEGORY,
  parseCorrections,
  type CategoryUse,
} from '@cashflow/core/statements/categoryMatches';
import type { Db } from '../../platform/db/database';
import { badInput } from '../../platform/errors';
import { cleanText } from '../imports/cleanText';
import { liveCategories, typeOf, type CategoryName } from '../imports/labels';
import { planBudgets } from './budgetHistory';
import { eachInTurns } from './reader/pacing';
import { unreadable, type Statement } from './reader/types';

const MAX_CATEGORIES = 1_000;

async function usesIn({ rows, budgets }: Statement): Promise<CategoryUse[]> {
  const uses = new Map<string, CategoryUse>();
  function useOf(name: string): CategoryUse {
    const use = uses.get(name) ?? {
      name,
      income: { count: 0, totalMinor: 0 },
      expense: { count: 0, totalMinor: 0 },
    };
    uses.set(name, use);
    return use;
  }
  await eachInTurns(rows, (row) => {
    for (const { categoryName, amountMinor } of [row, ...(row.parts ?? [])]) {
      const side = useOf(categoryName)[typeOf(row)];
      side.count++;
      side.totalMinor += Math.abs(amountMinor);
    }
  });
  for (const { categoryName, amountMinor } of budgets) if (amountMinor > 0) useOf(categoryName);
  uses.delete('');
  if (uses.size > MAX_CATEGORIES)
    throw unreadable(
      `This file names more than ${MAX_CATEGORIES.toLocaleString('en')} categories. Check which column holds the categories.`,
    );
  return [...uses.values()];
}

/** Renames a file's categories to the ledger's that they match, and tells the matches in `reading`. */
export async function withLedgerCategories(
  db: Db,
  ledger: { id: string; ownerIsPro: boolean },
  statement: Statement,
  corrections?: string,
): Promise<Statement> {
  // This app's own export has its categories as the user left them.
  const uses = statement.rows[0]?.exported ? [] : await usesIn(statement);
  if (uses.length === 0) return statement;
  const categories = await liveCategories(db, ledger.id);
  const { matches, matchOf } = matchCategories(uses, categories, parseCorrections(corrections) ?? {});
  const targets = new Map(
    matches.map((match): [unknown, Required<CategoryName>] => {
      const { target, kind, asNew } = match;
      asNew.name = cleanText(asNew.name, MAX_CATEGORY_NAME);
      if (target === NEW_CATEGORY || target === NO_CATEGORY)
        return [match, { categoryName: target === NEW_CATEGORY ? asNew.name : '', categoryKind: kind }];
      const category = categories.find(({ id }) => id === target);
      if (!category) throw badInput(`The category chosen for “${asNew.name}” is not in this ledger.`);
      return [match, { categoryName: category.name, categoryKind: category.kind }];
    }),
  );
  const rename = (named: CategoryName, direction: Direction): unknown =>
    Object.assign(named, targets.get(matchOf(named.categoryName ?? '', direction)));
  await eachInTurns(statement.rows, (row) =>
    [row, ...(row.parts ?? [])].forEach((named) => rename(named, typeOf(row))),
  );

  const amounts = statement.budgets.flatMap((amount) => {
    const target = targets.get(matchOf(amount.categoryName, 'expense'));
    return target?.categoryName && target.categoryKind === 'expense'
      ? { ...amount, categoryName: target.categoryName }
      : [];
  });
  const { added, overPlan } = await planBudgets(db, ledger, amounts);
  const budgets = { added: added.map(({ categoryName }) => categoryName), overPlan };
  return { ...statement, budgets: amounts, reading: { ...statement.reading, categories: matches, budgets } };
}
