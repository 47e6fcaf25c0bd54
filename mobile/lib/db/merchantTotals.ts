import type { DateRange } from '@cashflow/core/calendar/dates';
import { piecesOf, type Piece } from '@cashflow/core/calendar/pieces';
import type { Direction } from '@cashflow/core/model/rows';
import { lineOf } from '@cashflow/core/transactions/counting';
import type { Subject, Tally } from '@cashflow/core/trends/points';
import { sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { liveCategory, requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { matchingLines } from './transactionFilter';

/** What one merchant was paid under one category, or what it refunded. A pair can have several. */
export interface MerchantLine extends Tally {
  /** Null for the transactions without a merchant. Merged merchants have their main key. */
  merchantKey: string | null;
  categoryId: string | null;
}

/** What a merchant's row shows: its newest name and logo. */
export interface MerchantFace {
  merchantKey: string;
  merchantName: string | null;
  merchantLogoUrl: string | null;
}

/** With the category in which it has the most. */
export type MerchantTally = MerchantFace & Tally & { categoryId: string | null };

type StoredLine = [
  categoryId: string,
  merchantKey: string | null,
  went: Direction,
  amountMinor: number,
  count: number,
];

function storedLines(scope: LedgerScope, [grain, from, to]: Piece, subject: Subject): SQL {
  const { type, categoryId } = subject;
  if (grain === 'day') {
    const back = type === 'expense' ? 'income' : 'expense';
    return sql`select category_id, merchant_key, iif(amount_minor > 0, ${type}, ${back}) went,
        sum(abs(amount_minor)) amount, count(*) uses
      ${matchingLines(scope, { ...subject, from, to })} group by 1, 2, 3`;
  }
  const inCategory =
    categoryId !== undefined && amongJson(sql`+category_id`, storedCategoryIds(scope, [categoryId]));
  return sql`select category_id, merchant_key, type went, sum(amount_minor) amount, sum(count) uses from merchant_totals
    where ledger_id = ${scope.ledgerId} and period between ${from} and ${to} and count > 0 and ${inCategory || sql`true`}
    group by 1, 2, 3`;
}

/** Whole months come from stored totals, so only the days at either end of the range read transactions. */
export async function merchantLinesIn(
  scope: LedgerScope,
  range: DateRange,
  subject: Subject,
): Promise<MerchantLine[]> {
  requireAllSince(scope, range.start);
  const pieces = piecesOf(range).map((piece) => storedLines(scope, piece, subject));
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(category_id, merchant_key, went, amount, uses))
    from (${sql.join(pieces, sql` union all `)})`);
  return (JSON.parse(text) as StoredLine[]).flatMap(([storedId, key, went, sum, count]) => {
    const { categoryId, type, amountMinor } = lineOf(went, sum, liveCategory(scope, storedId));
    const merchantKey = key ? scope.book.merchants.mainKey(key) : null;
    return type === subject.type ? { merchantKey, categoryId, amountMinor, count } : [];
  });
}

/** In the order of the keys. */
export async function merchantFaces(
  scope: LedgerScope,
  merchantKeys: readonly string[],
): Promise<MerchantFace[]> {
  const asked = merchantKeys.flatMap((main) => scope.book.merchants.keysOf(main).map((key) => [main, key]));
  // A merged merchant is named after its main key's transactions if there are any, so those come last.
  const rows = await scope.db.values<[string, string | null, string | null]>(sql`
    select asked.value ->> 0, rest ->> 'merchantName', rest ->> 'merchantLogoUrl'
    from json_each(${JSON.stringify(asked)}) asked cross join transactions on transactions.rowid = (
      select rowid from transactions indexed by transactions_by_merchant
      where merchant_key = cast(asked.value ->> 1 as text) and ledger_id = ${scope.ledgerId} and standing = 'posted'
      order by date desc limit 1)
    order by asked.value ->> 0 = asked.value ->> 1`);
  const newest = new Map(rows.map(([key, ...face]) => [key, face]));
  return merchantKeys.map((merchantKey) => {
    const [merchantName = null, merchantLogoUrl = null] = newest.get(merchantKey) ?? [];
    return { merchantKey, merchantName, merchantLogoUrl };
  });
}

/** The merchants of a range, largest first. */
export async function topMerchants(
  scope: LedgerScope,
  range: DateRange,
  subject: Subject,
  limit: number,
): Promise<MerchantTally[]> {
  const lines = (await merchantLinesIn(scope, range, subject)).sort((a, b) => b.amountMinor - a.amountMinor);
  const sums = new Map<string, Omit<MerchantLine, 'merchantKey'>>();
  for (const { merchantKey, categoryId, amountMinor, count } of lines) {
    if (merchantKey === null) continue;
    const sum = sums.get(merchantKey) ?? { categoryId, amountMinor: 0, count: 0 };
    sums.set(merchantKey, { ...sum, amountMinor: sum.amountMinor + amountMinor, count: sum.count + count });
  }
  const top = [...sums]
    .sort(([a, x], [b, y]) => y.amountMinor - x.amountMinor || (a < b ? -1 : 1))
    .slice(0, limit);
  const faces = await merchantFaces(
    scope,
    top.map(([key]) => key),
  );
  return top.map(([, sum], place) => ({ ...sum, ...(faces[place] as MerchantFace) }));
}
