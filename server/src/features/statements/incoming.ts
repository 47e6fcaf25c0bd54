import { idField } from '@cashflow/core/model/fields';
import { and, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import type { LedgerView } from '../imports/payments';
import type { IncomingRow } from '../imports/types';
import { transactions } from '../transactions/tables';
import type { Placed } from './placing';
import type { StatementQuery } from './query';
import type { Statement, StatementRow } from './reader/types';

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

const numbersIn = (list = ''): Set<number> => new Set(list.split(',').filter(Boolean).map(Number));

/** A statement's rows as the import pipeline takes them. Those left out are duplicates. */
export async function incomingRows(
  { tx, ledger }: LedgerView,
  { rows, fromApp, account: ofFile }: Statement,
  placed: readonly Placed[],
  query: StatementQuery,
): Promise<IncomingRow[]> {
  const held = await stillHeld(tx, ledger.id, rows);
  const accountIds = new Map(placed.map(({ named, account }) => [named?.key, account.id]));
  const [kept, joined] = [numbersIn(query.keep), numbersIn(query.join)];
  return rows
    .filter(({ exported }) => !exported || !held.has(exported.id))
    .map((row) => {
      const { exported } = row;
      return {
        row: row.row,
        accountId: accountIds.get((row.account ?? ofFile)?.key) ?? null,
        externalId: row.externalId,
        date: row.date,
        amountMinor: row.amountMinor,
        foreign: row.foreign,
        text: row.text,
        // A bare code such as DEB is kept as the bank's code, and would only clutter its text.
        details:
          row.details === row.typeCode && /^[A-Z]{2,3}$/.test(row.details ?? '') ? undefined : row.details,
        bankCode: row.mcc || row.typeCode || undefined,
        transferHint: row.transferHint,
        categoryName: row.categoryName || undefined,
        categoryKind: row.categoryKind,
        parts: row.parts,
        note: row.note || undefined,
        tagNames: row.tagNames,
        merchantName: exported?.merchantName || row.payee || undefined,
        fromApp: (fromApp && !exported) || undefined,
        isExported: exported && true,
        setAside: exported?.setAside ?? (row.isTransfer ? 'transfer' : undefined),
        answer: kept.has(row.row) ? 'keep' : joined.has(row.row) ? 'join' : undefined,
      };
    });
}
