import type { UndoableEdit } from '@cashflow/core/ledgers/transactionEdits';
import { showToast, showUndo } from '@/lib/feedback/toast';
import { useDevice } from './useDevice';

/** Saves an action on several transactions, and offers to take it back. */
export function useUndoableWrite(): (edit: UndoableEdit, message: string) => Promise<void> {
  const device = useDevice();
  return async ({ changes, undo, count }, message) => {
    if (count === 0) return showToast('Nothing needed changing');
    await device.write(changes);
    showUndo(message, () => device.write(undo).then(() => showToast('Undone')));
  };
}
