import {
  EARLIEST_DATE,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { correctedLogo, type TransactionMerchant } from '@cashflow/core/merchants/choices';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import type { BucketTotals, Tally } from '@cashflow/core/trends/points';
import { sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { topMerchants } from './merchantTotals';
import { liveCategoryId, requireAllSince, type LedgerScope } from './scope';
import { counted, matchingLines, matchingTransactions } from './transactionFilter';
import { findTransactions } from './transactionQueries';
import { readTransactions, readTransactionsAt } from './transactionRows';
import { movedSum } from './transferQueries';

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

/**
 * The transaction that stands for a merchant: its newest one that counts in the total asked for, else in the
 * other total, else its newest expense or income that does not count.
 */
export async function typicalTransaction(
  scope: LedgerScope,
  merchantKey: string,
  type: Direction = 'expense',
): Promise<Transaction | null> {
  for (const filter of [{ merchantKey, type }, { merchantKey }]) {
    const [newest] = await findTransactions(scope, counted(filter), { limit: 1 });
    if (newest) return newest;
  }
  const [transaction] = await readTransactions(
    scope.db,
    sql`select * from transactions where rowid = (select rowid from transactions indexed by transactions_by_merchant
      where merchant_key is not null and ${amongJson(sql`merchant_key`, scope.book.merchants.keysOf(merchantKey))}
        and ledger_id = ${scope.ledgerId} and standing <> 'deleted'
      order by type = 'expense' desc, date desc limit 1)`,
  );
  if (!transaction) requireAllSince(scope, EARLIEST_DATE);
  return transaction ?? null;
}

/** Of what a merchant adds to one total, spending or income. They agree with its row in a ranking. */
interface MerchantFigures {
  /** Net of refunds, like `monthMinor`. */
  totalMinor: number;
  monthMinor: number;
  /** Refunds included. */
  count: number;
  firstDate: CalendarDate | null;
  /** Of one payment, before refunds. */
  averageMinor: number;
  refundedMinor: number;
  /** What it adds to the other total. */
  otherMinor: number;
  /** What its transfers moved. */
  movedMinor: number;
}

export async function merchantFigures(
  scope: LedgerScope,
  { merchantKey, type }: { merchantKey: string; type: Direction },
  month: DateRange,
): Promise<MerchantFigures> {
  requireAllSince(scope, EARLIEST_DATE);
  const own = sql`type = ${type}`;
  const sumWhere = (test: SQL): SQL => sql`coalesce(sum(amount_minor) filter (where ${test}), 0)`;
  const [[totalMinor, monthMinor, refundedMinor, otherMinor, count, payments, firstDate], movedMinor] =
    await Promise.all([
      scope.db.get<[number, number, number, number, number, number, CalendarDate | null]>(sql`
        select ${sumWhere(own)}, ${sumWhere(sql`${own} and date between ${month.start} and ${month.end}`)},
          -${sumWhere(sql`${own} and amount_minor < 0`)}, ${sumWhere(sql`not ${own}`)},
          count(distinct rowid) filter (where ${own}),
          count(distinct rowid) filter (where ${own} and amount_minor > 0), min(date) filter (where ${own})
        ${matchingLines(scope, { merchantKey })}`),
      movedSum(scope, { merchantKey }),
    ]);
  const averageMinor = payments > 0 ? Math.round((totalMinor + refundedMinor) / payments) : 0;
  return { totalMinor, monthMinor, count, firstDate, averageMinor, refundedMinor, otherMinor, movedMinor };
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

export type MerchantTotal = Omit<KnownMerchant, 'purpose'> & Tally;

/** Largest sum first, net of refunds. */
export async function rankedMerchants(
  scope: LedgerScope,
  range: DateRange,
  type: Direction,
  limit = Infinity,
): Promise<MerchantTotal[]> {
  return (await topMerchants(scope, range, { type }, limit)).map(
    ({ merchantKey, merchantName, ...tally }) => ({
      ...tally,
      ledgerId: scope.ledgerId,
      merchantKey,
      merchantName: scope.book.merchants.correctionOf(merchantKey).name ?? merchantName ?? merchantKey,
    }),
  );
}

/** Years of an ordinary account, and a bound on the cost in a huge ledger. */
const REMEMBERED_TRANSACTIONS = 10_000;

export type OwnMerchant = KnownMerchant & { count: number };

/** The merchants of the latest transactions, the most used first, each with its usual category. */
export async function ownMerchants(scope: LedgerScope): Promise<OwnMerchant[]> {
  const { mainKey, correctionOf } = scope.book.merchants;
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(merchant_key, sample, uses)) from (
      select merchant_key, max(place) sample, count(*) uses from (
        select rowid as place, merchant_key, category_id ${matchingTransactions(scope, {})}
        order by date desc limit ${REMEMBERED_TRANSACTIONS})
      where merchant_key is not null group by merchant_key, category_id order by category_id = '', uses desc)`);
  // The first sample of each merchant is from its fullest category.
  const tallies = new Map<string, { rowid: number; count: number }>();
  for (const [storedKey, rowid, count] of JSON.parse(text) as [string, number, number][]) {
    const held = tallies.get(mainKey(storedKey));
    tallies.set(mainKey(storedKey), { rowid: held?.rowid ?? rowid, count: (held?.count ?? 0) + count });
  }
  const samples = await readTransactionsAt(
    scope.db,
    [...tallies.values()].map(({ rowid }) => rowid),
  );
  return [...tallies]
    .flatMap(([key, { rowid, count }]) => {
      const sample = samples.get(rowid);
      if (!sample) return [];
      const categoryId = correctionOf(key).categoryId ?? sample.categoryId;
      return { ...merchantOf(scope, { ...sample, categoryId }), count };
    })
    .sort((a, b) => b.count - a.count);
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
