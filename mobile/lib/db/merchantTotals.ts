import type { DateRange } from '@cashflow/core/calendar/dates';
import { piecesOf, type Piece } from '@cashflow/core/calendar/pieces';
import { lineOf, type Line } from '@cashflow/core/transactions/counting';
import type { Subject, Tally } from '@cashflow/core/trends/points';
import { sql } from 'drizzle-orm';
import { jsonListOf } from './jsonLists';
import { liveCategory, liveCategoryId, requireAllSince, type LedgerScope } from './scope';
import { addEntry, forEachEntry, readMerchantSums, type Entries } from './storedSums';
import { extraLinesByMerchant, matchingLines } from './transactionFilter';

/** What one merchant was paid under one category, or what it refunded. A pair can have several. */
export interface MerchantLine extends Tally {
  /** Null for the transactions without a merchant. Merged merchants have their main key. */
  merchantKey: string | null;
  categoryId: string | null;
  /** What to take off the sum of the merchant's counts, since a split is in the line of each of its categories. */
  repeats?: number;
}

/** What a merchant's row shows: its newest name and logo. */
export interface MerchantFace {
  merchantKey: string;
  merchantName: string | null;
  merchantLogoUrl: string | null;
}

/** With the category in which it has the most. */
export type MerchantTally = MerchantFace & Tally & { categoryId: string | null };

type DayLine = [
  categoryId: string,
  merchantKey: string | null,
  isRefund: 0 | 1,
  amountMinor: number,
  count: number,
];

/** The merchant that a stored key counts under, after merges. Null for rows that have none. */
const merchantUnder = ({ book }: LedgerScope, key: string | null): string | null =>
  key ? book.merchants.mainKey(key) : null;

async function linesOfDays(scope: LedgerScope, pieces: Piece[], subject: Subject): Promise<MerchantLine[]> {
  if (pieces.length === 0) return [];
  const sums = pieces.map(
    ([
      ,
      from,
      to,
    ]) => sql`select json_array(category_id, merchant_key, amount_minor < 0, sum(amount_minor), count(*)) line
      ${matchingLines(scope, { ...subject, from, to })} group by category_id, merchant_key, amount_minor < 0`,
  );
  const [text] = await scope.db.get<[string]>(
    sql`select ${jsonListOf(sql`line`)} from (${sql.join(sums, sql` union all `)})`,
  );
  return (JSON.parse(text) as DayLine[]).map(({ 0: storedId, 1: key, 3: amountMinor, 4: count }) => ({
    merchantKey: merchantUnder(scope, key),
    categoryId: liveCategoryId(scope, storedId),
    amountMinor,
    count,
  }));
}

async function linesOfMonths(
  scope: LedgerScope,
  piece: Piece | undefined,
  subject: Subject,
): Promise<MerchantLine[]> {
  if (!piece) return [];
  const byUnit = new Map<string, { unit: Line; entries: Entries }>();
  for (const stored of await readMerchantSums(scope.db, scope.ledgerId, { start: piece[1], end: piece[2] })) {
    const unit = lineOf(stored[1], 1, liveCategory(scope, stored[0]));
    if (
      unit.type !== subject.type ||
      (subject.categoryId !== undefined && unit.categoryId !== subject.categoryId)
    )
      continue;
    const key = stored[0] + stored[1];
    const entries = byUnit.get(key)?.entries ?? new Map();
    byUnit.set(key, { unit, entries });
    forEachEntry(stored, (merchant, amountMinor, count) =>
      addEntry(entries, merchant, amountMinor, count, 0),
    );
  }
  const lines: MerchantLine[] = [];
  for (const [, { unit, entries }] of [...byUnit].sort(([a], [b]) => (a < b ? -1 : 1))) {
    entries.forEach(({ amountMinor, count }, key) => {
      if (count === 0) return;
      const merchantKey = merchantUnder(scope, key as string);
      lines.push({
        merchantKey,
        categoryId: unit.categoryId,
        amountMinor: unit.amountMinor * amountMinor,
        count,
      });
    });
  }
  return lines;
}

/** Whole months come from stored sums, so only the splits and the days at either end read transactions. */
export async function merchantLinesIn(
  scope: LedgerScope,
  range: DateRange,
  subject: Subject,
): Promise<MerchantLine[]> {
  requireAllSince(scope, range.start);
  const pieces = piecesOf(range);
  const [ofMonths, ofDays, extras] = await Promise.all([
    linesOfMonths(
      scope,
      pieces.find(([grain]) => grain === 'month'),
      subject,
    ),
    linesOfDays(
      scope,
      pieces.filter(([grain]) => grain === 'day'),
      subject,
    ),
    subject.categoryId === undefined
      ? extraLinesByMerchant(scope, { type: subject.type, from: range.start, to: range.end })
      : [],
  ]);
  const lines = ofMonths.concat(ofDays);
  for (const [storedKey, went, extra] of extras) {
    const merchantKey = merchantUnder(scope, storedKey);
    const isRefund = went !== subject.type;
    const line = lines.find((each) => each.merchantKey === merchantKey && each.amountMinor < 0 === isRefund);
    if (line) line.repeats = (line.repeats ?? 0) + extra;
  }
  return lines;
}

/** In the order of the keys. */
export async function merchantFaces(
  scope: LedgerScope,
  merchantKeys: readonly string[],
): Promise<MerchantFace[]> {
  if (merchantKeys.length === 0) return [];
  const asked = merchantKeys.flatMap((main) => scope.book.merchants.keysOf(main).map((key) => [main, key]));
  // A merged merchant is named after its main key's transactions if there are any, so those come last.
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(asked.value ->> 0, rest ->> 'merchantName', rest ->> 'merchantLogoUrl')
      order by asked.value ->> 0 = asked.value ->> 1)
    from json_each(${JSON.stringify(asked)}) asked cross join transactions on transactions.rowid = (
      select rowid from transactions indexed by transactions_by_merchant
      where merchant_key = cast(asked.value ->> 1 as text) and ledger_id = ${scope.ledgerId} and standing = 'posted'
      order by date desc limit 1)`);
  const rows = JSON.parse(text) as [string, string | null, string | null][];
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
  const sums = new Map<string, Omit<MerchantLine, 'merchantKey'>>();
  const largest = new Map<string, number>();
  for (const { merchantKey, categoryId, amountMinor, count, repeats = 0 } of await merchantLinesIn(
    scope,
    range,
    subject,
  )) {
    if (merchantKey === null) continue;
    let sum = sums.get(merchantKey);
    if (!sum) sums.set(merchantKey, (sum = { categoryId, amountMinor: 0, count: 0 }));
    sum.amountMinor += amountMinor;
    sum.count += count - repeats;
    if (amountMinor <= (largest.get(merchantKey) ?? -Infinity)) continue;
    largest.set(merchantKey, amountMinor);
    sum.categoryId = categoryId;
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
