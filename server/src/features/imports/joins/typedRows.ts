import { signedAmount } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Stored } from '../../../writes/kinds';
import { isAnyOf } from '../../../platform/db/sql';
import { inBatches } from '../../../writes/store';
import { transactions } from '../../transactions/tables';
import type { TypedRow } from './findJoins';

export const TYPED_FIELDS = [
  'id',
  'accountId',
  'date',
  'type',
  'amountMinor',
  'note',
  'merchantName',
  'categoryId',
  'source',
  'isTransfer',
  'reviewState',
] as const;

type StoredTyped = Pick<Stored<'transaction'>, (typeof TYPED_FIELDS)[number]>;

/** SQL for a row that a person or a schedule made, with nothing of a bank's on it. */
export const IS_TYPED = sql`(source <> 'import' and "bankText" is null and "joinedWith" is null)`;

/** A dismissed row is no payment, so nothing joins it. */
export function typedRowsOf(rows: readonly StoredTyped[]): TypedRow[] {
  return rows
    .filter(({ reviewState, isTransfer }) => isTransfer || reviewState !== 'dismissed')
    .map((row) => ({
      id: row.id,
      accountId: row.accountId,
      date: row.date,
      amountMinor: signedAmount(row),
      text: [row.merchantName, row.note].filter(Boolean).join(' '),
      categoryId: row.categoryId,
      isScheduled: row.source === 'recurring',
      isTransfer: row.isTransfer,
    }));
}

export async function readTypedRows(tx: Db, ids: readonly string[]): Promise<TypedRow[]> {
  const fields = sql.raw(TYPED_FIELDS.map((name) => `"${name}"`).join());
  const typed: TypedRow[] = [];
  for await (const batch of inBatches(ids)) {
    const { rows } = await tx.execute<{ found: StoredTyped[] | null }>(sql`
      select json_agg(typed) as found from (
        select ${fields} from ${transactions} where ${isAnyOf(transactions.id, batch)}) typed`);
    typed.push(...typedRowsOf(rows[0]?.found ?? []));
  }
  return typed;
}
