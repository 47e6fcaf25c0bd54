import {
  nameAnswers,
  searchTerms,
  tagAnswers,
  type SearchTerm,
} from '@cashflow/core/transactions/searchTerms';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { storedCategoryIds, storedTagIds, type LedgerScope } from './scope';
import { MANY_ROWS, rowsWithAmount, rowsWithText, UNINDEXED_ROWS, type Candidates } from './searchIndex';
import { SPLIT } from './tables';

/** One way in which a transaction can answer a term. */
interface Way {
  test: SQL;
  candidates: Candidates;
}

/** Shorter text is usually in so many rows that walking them by date fills a page sooner. */
const FEWEST_LETTERS_FOR_INDEX = 3;

function rowsIn({ ledgerId }: LedgerScope, index: string, test: SQL): Candidates {
  const rowids = sql`select rowid from transactions indexed by ${sql.raw(index)} where ledger_id = ${ledgerId} and ${test}`;
  return { rowids, count: sql`select count(*) from (${rowids} limit ${MANY_ROWS})` };
}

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

/** Where a search looks: among the candidates of the term in this place, or along the whole ledger by date. */
export type SearchPlan = number | 'walk';

/** Selects the rowids that are worth testing. Undefined when the index would not narrow them. */
export function searchCandidates(scope: LedgerScope, search: string, plan?: SearchPlan): SQL | undefined {
  const ofTerms = searchTerms(search, scope.currency)
    .filter(({ text }, place) =>
      plan === undefined ? text.length >= FEWEST_LETTERS_FOR_INDEX : place === plan,
    )
    .map((term) => waysFor(scope, term).map(({ candidates }) => candidates.rowids))
    .map((ways) => sql`select * from (${sql.join(ways, sql` union all `)})`);
  if (ofTerms.length === 0) return undefined;
  return sql`${sql.join(ofTerms, sql` intersect `)} union all ${UNINDEXED_ROWS}`;
}

/** With this many matches, one page of them is soon found by date. */
const PLENTY_FOR_A_PAGE = 10_000;

/** Picks the term with the fewest candidates, unless even those are too many. */
export async function planSearch(
  scope: LedgerScope,
  search: string,
  isForOnePage: boolean,
): Promise<SearchPlan> {
  const terms = searchTerms(search, scope.currency);
  if (terms.length === 0) return 'walk';
  const counts = terms.map((term) =>
    sql.join(
      waysFor(scope, term).map(({ candidates }) => sql`(${candidates.count})`),
      sql` + `,
    ),
  );
  const [many, unindexed, ...ofTerms] = await scope.db.get<[number, number, ...number[]]>(sql`
    select ${MANY_ROWS}, (select count(*) from (${UNINDEXED_ROWS} limit ${MANY_ROWS})), ${sql.join(counts, sql`, `)}`);
  const fewest = Math.min(...ofTerms);
  // The candidates of several terms, or of one with digits, may be far more than the matches.
  const arePlenty = isForOnePage && terms.length === 1 && !/\d/.test(search) && fewest >= PLENTY_FOR_A_PAGE;
  return arePlenty || fewest + unindexed >= many ? 'walk' : ofTerms.indexOf(fewest);
}
