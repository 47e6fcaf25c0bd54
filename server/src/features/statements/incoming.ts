import { idField } from '@cashflow/core/model/fields';
import { and, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import type { IncomingRow } from '../imports/types';
import { transactions } from '../transactions/tables';
import { unreadable, type FileAccount, type StatementRow } from './reader/types';

const MAX_ACCOUNTS = 100;

/** Rows of this app's export that are still in the ledger, however they were edited since. */
async function stillHeld(tx: Db, ledgerId: string, rows: readonly StatementRow[]): Promise<Set<string>> {
  const ids = rows.flatMap(({ exported }) => (exported ? (idField.safeParse(exported.id).data ?? []) : []));
  if (ids.length === 0) return new Set();
  const [found] = await tx
    .select({
      ids: sql<
        string[] | null
      >`json_agg(${transactions.id}) filter (where ${transactions.ledgerId} = ${ledgerId})`,
    })
    .from(transactions)
    .where(and(isAnyOf(transactions.id, ids), isNull(transactions.deletedAt)));
  return new Set(found?.ids);
}

/** A statement's rows as the import pipeline takes them. Those left out are duplicates. */
export async function incomingRows(
  tx: Db,
  ledgerId: string,
  rows: readonly StatementRow[],
  accountIdOf: (account: FileAccount) => Promise<string>,
): Promise<IncomingRow[]> {
  const held = await stillHeld(tx, ledgerId, rows);
  const fresh = rows.filter(({ exported }) => !exported || !held.has(exported.id));
  const accounts = new Map(fresh.flatMap(({ account }) => (account ? [[account.key, account]] : [])));
  if (accounts.size > MAX_ACCOUNTS) {
    throw unreadable(`This file names more than ${MAX_ACCOUNTS} accounts. Check its Account column.`);
  }
  const accountIds = new Map<string, string>();
  for (const [key, account] of accounts) accountIds.set(key, await accountIdOf(account));

  return fresh.map((row) => ({
    accountId: (row.account && accountIds.get(row.account.key)) ?? null,
    externalId: row.externalId,
    date: row.date,
    amountMinor: row.amountMinor,
    text: row.text,
    transferHint: row.transferHint,
    categoryName: row.categoryName || undefined,
    note: row.note || undefined,
    tagNames: row.tagNames,
    merchantName: row.exported?.merchantName || undefined,
    setAside: row.exported?.setAside,
  }));
}
