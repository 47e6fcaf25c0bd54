import { deleteTransactions } from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import { useUndoableWrite } from './useUndoableWrite';

/** Deletes a transaction and offers to undo it. */
export function useDeleteTransaction(): (transaction: Transaction) => Promise<void> {
  const write = useUndoableWrite();
  return (transaction) =>
    write(
      deleteTransactions(transaction.ledgerId, [transaction], new Date().toISOString()),
      'Transaction deleted',
    );
}
