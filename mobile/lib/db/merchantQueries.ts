import { EARLIEST_DATE, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Cashflow } from '@cashflow/core/entries/totals';
import type { EntryType, Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { matchingEntries } from './entryFilter';
import { findEntries, sumMatching } from './entryQueries';
import { readEntries } from './entryRows';
import { requireAllSince, type LedgerScope } from './scope';

const RECENT_ENTRIES = 100;

/** The newest entry of each of the last few merchants that have a logo. */
export async function recentLogoEntries(scope: LedgerScope, count: number): Promise<Transaction[]> {
  const byMerchant = new Map<string | null, Transaction>();
  for (const entry of await findEntries(scope, {}, { limit: RECENT_ENTRIES })) {
    if (entry.merchantLogoUrl && !byMerchant.has(entry.merchantKey)) byMerchant.set(entry.merchantKey, entry);
  }
  return [...byMerchant.values()].slice(0, count);
}

/** The entry that stands for a merchant: its newest expense, else its newest income, counted or not. */
export async function typicalEntry(scope: LedgerScope, merchantKey: string): Promise<Transaction | null> {
  const [entry] = await readEntries(
    scope.db,
    sql`select * from entries where rowid = (select rowid from entries indexed by entries_by_merchant
      where ledger_id = ${scope.ledgerId} and merchant_key = ${merchantKey} and standing <> 'deleted'
      order by type = 'expense' desc, date desc limit 1)`,
  );
  if (!entry) requireAllSince(scope, EARLIEST_DATE);
  return entry ?? null;
}

/** Of the counted entries of one type. */
interface MerchantFigures {
  totalMinor: number;
  count: number;
  firstDate: CalendarDate | null;
  monthMinor: number;
  /** The total of the other type: refunds from a shop, or money sent back to a payer. */
  returnedMinor: number;
}

export async function merchantFigures(
  scope: LedgerScope,
  { merchantKey, type }: { merchantKey: string; type: EntryType },
  month: DateRange,
): Promise<MerchantFigures> {
  const ofType = (flow: Cashflow): number => flow[`${type}Minor`];
  const all = await sumMatching(scope, { merchantKey });
  const inMonth = await sumMatching(scope, { merchantKey, from: month.start, to: month.end });
  const [count, firstDate] = await scope.db.get<[number, CalendarDate | null]>(
    sql`select count(*), min(date) ${matchingEntries(scope, { merchantKey, type, status: 'posted' })}`,
  );
  return {
    totalMinor: ofType(all),
    count,
    firstDate,
    monthMinor: ofType(inMonth),
    returnedMinor: all.incomeMinor + all.expenseMinor - ofType(all),
  };
}
