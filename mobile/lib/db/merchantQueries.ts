import { EARLIEST_DATE, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { requireAllSince, type LedgerScope } from './scope';
import { matchingTransactions } from './transactionFilter';
import { findTransactions, sumMatching } from './transactionQueries';
import { readTransactions } from './transactionRows';

const RECENT_TRANSACTIONS = 100;

/** The newest transaction of each of the last few merchants that have a logo. */
export async function recentLogoTransactions(scope: LedgerScope, count: number): Promise<Transaction[]> {
  const byMerchant = new Map<string | null, Transaction>();
  for (const transaction of await findTransactions(scope, {}, { limit: RECENT_TRANSACTIONS })) {
    if (transaction.merchantLogoUrl && !byMerchant.has(transaction.merchantKey))
      byMerchant.set(transaction.merchantKey, transaction);
  }
  return [...byMerchant.values()].slice(0, count);
}

/** The transaction that stands for a merchant: its newest expense, else its newest income, counted or not. */
export async function typicalTransaction(
  scope: LedgerScope,
  merchantKey: string,
): Promise<Transaction | null> {
  const [transaction] = await readTransactions(
    scope.db,
    sql`select * from transactions where rowid = (select rowid from transactions indexed by transactions_by_merchant
      where ledger_id = ${scope.ledgerId} and merchant_key = ${merchantKey} and standing <> 'deleted'
      order by type = 'expense' desc, date desc limit 1)`,
  );
  if (!transaction) requireAllSince(scope, EARLIEST_DATE);
  return transaction ?? null;
}

/** Of the counted transactions of one type. */
interface MerchantFigures {
  /** Net of refunds. */
  totalMinor: number;
  count: number;
  firstDate: CalendarDate | null;
  monthMinor: number;
  /** The money that went the other way: refunds from a shop, or money sent back to a payer. */
  returnedMinor: number;
}

export async function merchantFigures(
  scope: LedgerScope,
  { merchantKey, type }: { merchantKey: string; type: Direction },
  month: DateRange,
): Promise<MerchantFigures> {
  const ofType = (flow: Cashflow): number => flow[`${type}Minor`];
  const all = await sumMatching(scope, { merchantKey });
  const inMonth = await sumMatching(scope, { merchantKey, from: month.start, to: month.end });
  const [count, firstDate, returnedMinor] = await scope.db.get<[number, CalendarDate | null, number]>(sql`
    select count(*) filter (where type = ${type}), min(date) filter (where type = ${type}),
      coalesce(sum(amount_minor) filter (where type <> ${type}), 0)
    ${matchingTransactions(scope, { merchantKey, status: 'posted' })}`);
  return { totalMinor: ofType(all), count, firstDate, monthMinor: ofType(inMonth), returnedMinor };
}

/** A merchant as the ledger shows it, under its main key and with its corrections. */
export interface KnownMerchant extends TransactionMerchant {
  ledgerId: string;
  merchantKey: string;
  merchantName: string;
  categoryId: string | null;
}

export function merchantOf(scope: LedgerScope, transaction: Transaction): KnownMerchant {
  const { mainKey, correctionOf } = scope.book.merchants;
  const key = transaction.merchantKey ?? '';
  const correction = correctionOf(key);
  return {
    ledgerId: scope.ledgerId,
    merchantKey: mainKey(key),
    merchantName: correction.name ?? transaction.merchantName ?? key,
    merchantLogoUrl: correctedLogo(transaction.merchantLogoUrl, { ...correction, useCategoryIcon: false }),
    purpose: transaction.purpose,
    categoryId: liveCategoryId(scope, transaction.categoryId),
  };
}

export type MerchantTotal = KnownMerchant & Tally;
type StoredTally = [key: string, categoryId: string, amountMinor: number, count: number, rowid: number];

/** Sums `lines` by merchant. Each takes the category that most of its lines are in. */
async function tallyByMerchant(scope: LedgerScope, lines: SQL): Promise<MerchantTotal[]> {
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(merchant_key, category_id, amount, uses, sample)) from (
      select merchant_key, category_id, sum(amount_minor) amount, count(*) uses, max(rowid) sample
      ${lines} and merchant_key is not null group by merchant_key, category_id order by uses desc)`);
  const tallies = new Map<string, Tally & { rowid: number; storedId: string }>();
  for (const [storedKey, storedId, amountMinor, count, rowid] of JSON.parse(text) as StoredTally[]) {
    const key = scope.book.merchants.mainKey(storedKey);
    const tally = tallies.get(key) ?? { amountMinor: 0, count: 0, rowid, storedId };
    tallies.set(key, { ...tally, amountMinor: tally.amountMinor + amountMinor, count: tally.count + count });
  }
  const samples = await readTransactionsAt(scope.db, [...tallies.values()].map(({ rowid }) => rowid));
  return [...tallies.values()].flatMap(({ rowid, storedId, ...tally }) => {
    const sample = samples.get(rowid);
    return sample ? { ...merchantOf(scope, { ...sample, categoryId: storedId }), ...tally } : [];
  });
}

/** Largest sum first, net of refunds. */
export async function merchantTotals(
  scope: LedgerScope,
  { start, end }: DateRange,
  type: Direction,
): Promise<MerchantTotal[]> {
  requireAllSince(scope, start);
  const totals = await tallyByMerchant(scope, matchingLines(scope, { from: start, to: end, type }));
  return totals.sort((a, b) => b.amountMinor - a.amountMinor || (a.merchantKey < b.merchantKey ? -1 : 1));
}

/** Years of an ordinary account, and a bound on the cost in a huge ledger. */
const REMEMBERED_TRANSACTIONS = 10_000;

/** The merchants of the latest transactions, the most used first, each with its usual category. */
export async function ownMerchants(scope: LedgerScope): Promise<MerchantTotal[]> {
  const merchants = await tallyByMerchant(
    scope,
    sql`from (select rowid as rowid, merchant_key, category_id, amount_minor ${matchingTransactions(scope, {})}
      order by date desc limit ${REMEMBERED_TRANSACTIONS}) where true`,
  );
  const usual = ({ merchantKey, categoryId }: KnownMerchant): string | null =>
    scope.book.merchants.correctionOf(merchantKey).categoryId ?? categoryId;
  return merchants.map((one) => ({ ...one, categoryId: usual(one) })).sort((a, b) => b.count - a.count);
}

/** A merchant's lines of one type, summed for each range of whole months. */
export async function merchantTotalsByRange(
  scope: LedgerScope,
  { merchantKey, type }: { merchantKey: string; type: Direction },
  ranges: readonly DateRange[],
): Promise<BucketTotals[]> {
  const filter = { merchantKey, type, from: ranges[0]?.start, to: ranges.at(-1)?.end };
  const months = await scope.db.values<[CalendarDate, number, number]>(sql`
    select min(date), sum(amount_minor), count(distinct rowid) ${matchingLines(scope, filter)}
    group by substr(date, 1, 7)`);
  return ranges.map((range) => ({
    range,
    totals: months
      .filter(([date]) => rangeContains(range, date))
      .map(([, amountMinor, count]) => ({ categoryId: null, type, amountMinor, count })),
  }));
}

/** What the bank, or the user, first called each merchant that was merged into this one. */
export async function mergedMerchants(
  scope: LedgerScope,
  merchantKey: string,
): Promise<{ key: string; text: string }[]> {
  const merged = [];
  for (const key of scope.book.merchants.keysOf(merchantKey).slice(1)) {
    const [sample] = await readTransactions(
      scope.db,
      sql`select * from transactions indexed by transactions_by_merchant
        where merchant_key = ${key} and ledger_id = ${scope.ledgerId} and standing <> 'deleted' order by date desc limit 1`,
    );
    if (sample) merged.push({ key, text: sample.bankText ?? sample.merchantName ?? key });
  }
  return merged;
}
