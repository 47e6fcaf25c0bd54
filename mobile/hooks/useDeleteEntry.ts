import { deleteEntries } from '@cashflow/core/ledgers/entryEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import { useUndoableWrite } from './useUndoableWrite';

/** Deletes an entry and offers to undo it. */
export function useDeleteEntry(): (entry: Transaction) => Promise<void> {
  const write = useUndoableWrite();
  return (entry) =>
    write(deleteEntries(entry.ledgerId, [entry], new Date().toISOString()), 'Transaction deleted');
}
