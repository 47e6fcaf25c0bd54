import type { Direction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { liveCategory, type LedgerScope } from './scope';

// `lineOf` in SQL, for a stored category id and the way the money went. A test holds the two equal.

function hasKind(scope: LedgerScope, categoryId: SQL, kind: Direction): SQL {
  const ids = [...scope.book.categoriesById.keys()].filter((id) => liveCategory(scope, id)?.kind === kind);
  // The plus keeps the planner from walking an index once for each id.
  return amongJson(sql`+${categoryId}`, ids);
}

/** The total that the money counts in. */
export function lineType(scope: LedgerScope, categoryId: SQL, type: SQL): SQL {
  return sql`(case when ${hasKind(scope, categoryId, 'expense')} then 'expense'
    when ${hasKind(scope, categoryId, 'income')} then 'income' else ${type} end)`;
}

/** What the amount adds to that total. */
export function lineAmount(countsAs: SQL, type: SQL, amount: SQL): SQL {
  return sql`iif(${countsAs} = ${type}, ${amount}, -${amount})`;
}
