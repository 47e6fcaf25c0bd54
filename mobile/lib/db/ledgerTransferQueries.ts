import {
  EARLIEST_DATE,
  plusDays,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import type { MatchingRows } from '@cashflow/core/ledgers/ledgerTransfers';
import { DAYS_BETWEEN_SIDES, mayLink } from '@cashflow/core/ledgers/matchingRows';
import { areTwoSides } from '@cashflow/core/ledgers/transferSides';
import type { Transaction } from '@cashflow/core/model/rows';
import { linesOf } from '@cashflow/core/transactions/counting';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import { liveCategory, requireAllSince, type LedgerScope } from './scope';
import { IS_BETWEEN_LEDGERS } from './tables';
import { totalsByRange } from './totalsQueries';
import { readTransactions, readTransactionsById } from './transactionRows';

const LINKABLE = ['posted', 'needs_review', 'transfer'];

/** The ledger's sides of transfers between ledgers, newest first. */
export async function ledgerTransfersIn(scope: LedgerScope, since = EARLIEST_DATE): Promise<Transaction[]> {
  requireAllSince(scope, since);
  return readTransactions(
    scope.db,
    sql`select * from transactions indexed by transactions_between_ledgers
      where ledger_id = ${scope.ledgerId} and date >= ${since} and ${sql.raw(IS_BETWEEN_LEDGERS)}
        and standing <> 'deleted' order by date desc`,
  );
}

/** Like `totalsByRange`, for adding ledgers together: income that came from another ledger is left out. */
export async function totalsWithoutLedgerTransfers(
  scope: LedgerScope,
  ranges: readonly DateRange[],
): Promise<CategoryTotal[][]> {
  const [since] = ranges.map(({ start }) => start).sort();
  if (!since) return [];
  const [totals, sides] = await Promise.all([totalsByRange(scope, ranges), ledgerTransfersIn(scope, since)]);
  for (const side of sides) {
    const lines = linesOf(side, (id) => liveCategory(scope, id ?? ''));
    const within = totals.filter((_, place) => rangeContains(ranges[place] as DateRange, side.date));
    for (const total of within.flat()) {
      for (const { categoryId, type, amountMinor } of lines) {
        if (categoryId !== total.categoryId || type !== total.type) continue;
        total.amountMinor -= amountMinor;
        total.count -= 1;
      }
    }
  }
  return totals.map((list) => list.filter(({ count }) => count > 0));
}

/** Rows of this ledger and of the others with equal and opposite amounts, a few days apart at most. */
export async function oppositeRows(
  scope: LedgerScope,
  otherIds: readonly string[],
  since: CalendarDate,
): Promise<MatchingRows[]> {
  requireAllSince(scope, since);
  const days = (sign: string): string => `${sign}${DAYS_BETWEEN_SIDES} days`;
  // Few rows are money in, so the search starts from those.
  const between = (toIds: readonly string[], fromIds: readonly string[]) => sql`
    select sent.id, received.id from transactions received indexed by transactions_by_date
    cross join transactions sent indexed by transactions_by_date
    where received.ledger_id in ${toIds} and received.date >= ${since}
      and received.type = 'income' and received.standing in ${LINKABLE}
      and sent.ledger_id in ${fromIds} and sent.date between date(received.date, ${days('-')}) and date(received.date, ${days('+')})
      and sent.type = 'expense' and +sent.standing in ${LINKABLE} and sent.amount_minor = received.amount_minor`;
  const own = [scope.ledgerId];
  const pairs = await scope.db.values<[string, string]>(
    sql`${between(own, otherIds)} union all ${between(otherIds, own)}`,
  );
  const rows = new Map((await readTransactionsById(scope.db, pairs.flat())).map((row) => [row.id, row]));
  return pairs.flatMap(([fromId, toId]) => {
    const [from, to] = [rows.get(fromId), rows.get(toId)];
    return from && to ? { from, to } : [];
  });
}

/** The row of this ledger that could be the side described, nearest in date. */
export async function rowForSide(
  scope: LedgerScope,
  { type, amountMinor, date }: Pick<Transaction, 'type' | 'amountMinor' | 'date'>,
): Promise<Transaction | undefined> {
  const [start, end] = [plusDays(date, -DAYS_BETWEEN_SIDES), plusDays(date, DAYS_BETWEEN_SIDES)];
  const rows = await readTransactions(
    scope.db,
    sql`select * from transactions indexed by transactions_by_date
      where ledger_id = ${scope.ledgerId} and date between ${start} and ${end} and type = ${type}
        and amount_minor = ${amountMinor} and +standing in ${LINKABLE}
      order by abs(julianday(date) - julianday(${date}))`,
  );
  return rows.find(mayLink);
}

/** The row of this ledger that is kept in step with another ledger's. */
export async function otherSideOf(scope: LedgerScope, side: Transaction): Promise<Transaction | undefined> {
  const rows = await readTransactionsById(scope.db, side.otherSideId ? [side.otherSideId] : []);
  return rows.find((row) => areTwoSides(side, row));
}
