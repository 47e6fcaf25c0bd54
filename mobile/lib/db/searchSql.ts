import {
  nameAnswers,
  searchTerms,
  tagAnswers,
  type SearchTerm,
} from '@cashflow/core/transactions/searchTerms';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { storedCategoryIds, storedTagIds, type LedgerScope } from './scope';
import { rowsWithAmount, rowsWithText, UNINDEXED_ROWS } from './searchIndex';
import { SPLIT } from './tables';

/** One way in which a transaction can answer a term. */
interface Way {
  test: SQL;
  /** Selects rowids, among which are all the indexed rows that pass the test. */
  candidates: SQL;
}

/** Shorter text is in so many rows that walking them by date fills a page sooner. */
const FEWEST_LETTERS_FOR_INDEX = 3;

const rowsIn = ({ ledgerId }: LedgerScope, index: string, test: SQL): SQL =>
  sql`select rowid from transactions indexed by ${sql.raw(index)} where ledger_id = ${ledgerId} and ${test}`;

function byText({ ledgerId }: LedgerScope, text: string): Way {
  const words = text.split(' ');
  return {
    test: and(...words.map((word) => sql`instr(search_text, ${word})`)) as SQL,
    candidates: rowsWithText(ledgerId, words[0] as string),
  };
}

function byCategory(scope: LedgerScope, text: string): Way[] {
  const named = scope.book.rows.category.filter(({ name }) => nameAnswers(name, text)).map(({ id }) => id);
  const ids = storedCategoryIds(scope, text === 'uncategorised' ? [null, ...named] : named);
  if (ids.length === 0) return [];
  // A transfer keeps its category, but does not show it.
  const test = sql`(standing <> 'transfer' and (${amongJson(sql`+category_id`, ids)}
    or exists (select 1 from json_each(shares) named where ${amongJson(sql`named.key`, ids)})))`;
  const candidates = rowsIn(scope, 'transactions_by_category', amongJson(sql`category_id`, [...ids, SPLIT]));
  return [{ test, candidates }];
}

function byTag(scope: LedgerScope, text: string): Way[] {
  const ids = scope.book.rows.tag.flatMap(({ id, name }) =>
    tagAnswers(name, text) ? storedTagIds(scope, id) : [],
  );
  if (ids.length === 0) return [];
  const test = sql`(tag_ids <> '[]' and exists (select 1 from json_each(tag_ids) tag where ${amongJson(sql`tag.value`, ids)}))`;
  return [{ test, candidates: rowsIn(scope, 'transactions_tagged', test) }];
}

/** A row shows its merchant's new name before the server has rewritten it. */
function byRenamedMerchant(scope: LedgerScope, text: string): Way[] {
  const { rows, merchants } = scope.book;
  const keys = rows.merchantChoice
    .map(({ merchantKey }) => merchantKey)
    .filter((key) => nameAnswers(merchants.correctionOf(key).name ?? '', text));
  if (keys.length === 0) return [];
  const isRenamed = sql`merchant_key is not null and ${amongJson(sql`merchant_key`, keys)}`;
  return [{ test: sql`(${isRenamed})`, candidates: rowsIn(scope, 'transactions_by_merchant', isRenamed) }];
}

function waysFor(scope: LedgerScope, { text, amounts }: SearchTerm): Way[] {
  return [
    byText(scope, text),
    ...amounts.map((range) => ({
      test: sql`transactions.amount_minor between ${range[0]} and ${range[1]}`,
      candidates: rowsWithAmount(scope.ledgerId, range),
    })),
    ...byTag(scope, text),
    ...byCategory(scope, text),
    ...byRenamedMerchant(scope, text),
  ];
}

/** Whether a transaction answers every term of a search. */
export function answersSearch(scope: LedgerScope, search: string): SQL | undefined {
  return and(
    ...searchTerms(search, scope.currency).map((term) => or(...waysFor(scope, term).map(({ test }) => test))),
  );
}

/** Selects the rowids that are worth testing. Undefined when the index would not narrow them. */
export function searchCandidates(scope: LedgerScope, search: string): SQL | undefined {
  const ofTerms = searchTerms(search, scope.currency)
    .filter(({ text }) => text.length >= FEWEST_LETTERS_FOR_INDEX)
    .map((term) => waysFor(scope, term).map(({ candidates }) => candidates))
    .map((ways) => sql`select * from (${sql.join(ways, sql` union all `)})`);
  if (ofTerms.length === 0) return undefined;
  return sql`${sql.join(ofTerms, sql` intersect `)} union all ${UNINDEXED_ROWS}`;
}
