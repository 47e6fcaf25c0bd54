import { DAY_MS } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from './connection';
import type { LedgerScope } from './scope';
import { transactions } from './tables';
import { readTransactions } from './transactionRows';

export const RECENT_DAYS = 30;
const MAX_RECENTLY_DELETED = 500;

/** The next of a ledger's transactions in the order of their ids, deleted ones included. */
export function transactionsAfter(
  db: Db,
  ledgerId: string,
  id: string,
  limit: number,
): Promise<Transaction[]> {
  // The plus keeps SQLite on the index of ids. Another would sort the whole ledger for each page.
  return readTransactions(
    db,
    sql`select * from ${transactions} where +ledger_id = ${ledgerId} and id > ${id} order by id limit ${limit}`,
  );
}

export function countHeld(db: Db, ledgerId: string): Promise<number> {
  return db.$count(
    transactions,
    and(eq(transactions.ledgerId, ledgerId), ne(transactions.standing, 'deleted')),
  );
}

/**
 * What people deleted in the last days, the latest first. Moved and joined rows are left out, and so are those that a bank or
 * an undone import took back, whose deletion nobody stamped. What a later guest gets blank is dated 1970.
 */
export function recentlyDeleted({ db, ledgerId }: LedgerScope, now: number): Promise<Transaction[]> {
  const deletedOn = sql`rest ->> '$.stamps.deletedAt'`;
  return readTransactions(
    db,
    sql`select * from ${transactions}
      where ledger_id = ${ledgerId} and standing <> 'posted' and standing = 'deleted' and date > '1970-01-01'
        and ${deletedOn} > ${now - RECENT_DAYS * DAY_MS} and coalesce(rest ->> 'movedToId', rest ->> 'mayJoin') is null
      order by ${deletedOn} desc, date desc limit ${MAX_RECENTLY_DELETED}`,
  );
}
