import { setImmediate } from 'node:timers/promises';
import { rowsOfColumns, type Columns } from '@cashflow/core/api/columns';
import type { TransactionStatus } from '@cashflow/core/transactions/status';
import { exportedFields } from '@cashflow/core/model/derived';
import type { Transaction } from '@cashflow/core/model/rows';
import { readAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import type { Services } from '../../platform/services';
import { readColumns } from '../../writes/readColumns';
import { transactions } from '../transactions/tables';
import type { Snapshot } from './snapshot';

export type ExportedTransaction = Omit<Transaction, 'stamps' | 'deletedAt'> & {
  status: TransactionStatus;
  /** Names, beside the ids. */
  category: string | null;
  tags: string[];
  account: string | null;
};

const FIELDS = [...exportedFields('transaction'), 'status'];
const BATCH_ROWS = 1_000;

/**
 * Each batch is a short transaction of its own, so neither a large export nor a slow download holds up others.
 * The ids are fixed in advance, so a transaction edited meanwhile still comes exactly once.
 */
export async function* transactionBatches(
  services: Services,
  { userId, transactionIds, lists }: Snapshot,
): AsyncGenerator<ExportedTransaction[]> {
  const names = new Map(
    [...lists.categories, ...lists.tags, ...lists.accounts].map(({ id, name }) => [id, name]),
  );
  const blank = Object.fromEntries([...FIELDS, 'category', 'tags', 'account'].map((field) => [field, null]));

  for (let start = 0; start < transactionIds.length; start += BATCH_ROWS) {
    await setImmediate();
    const ids = transactionIds.slice(start, start + BATCH_ROWS);
    const columns = await readAsUser(services, userId, (tx) =>
      readColumns(tx, 'transaction', [{ where: isAnyOf(transactions.id, ids) }], FIELDS),
    );
    const withNames = { ...columns, shared: { ...blank, ...columns.shared } } as Columns<ExportedTransaction>;
    const byId = new Map<string, ExportedTransaction>();
    for (const transaction of rowsOfColumns(withNames)) {
      transaction.category = names.get(transaction.categoryId ?? '') ?? null;
      transaction.tags = transaction.tagIds.flatMap((id) => names.get(id) ?? []);
      transaction.account = names.get(transaction.accountId ?? '') ?? null;
      byId.set(transaction.id, transaction);
    }
    yield ids.flatMap((id) => byId.get(id) ?? []);
  }
}
