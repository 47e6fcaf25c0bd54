import type { UndoableEdit } from '@cashflow/core/ledgers/transactionEdits';
import { showToast, showUndo } from '@/lib/feedback/toast';
import { useDevice } from './useDevice';

type Write = (edit: UndoableEdit, message: string) => Promise<void>;

/** Saves an action, and offers to take it back. */
export function useWriteWithUndo(): Write {
  const device = useDevice();
  return async ({ changes, undo }, message) => {
    await device.write(changes);
    showUndo(message, () => device.write(undo).then(() => showToast('Undone')));
  };
}

/** The same for an action on transactions alone, which may turn out to change none. */
export function useUndoableWrite(): Write {
  const write = useWriteWithUndo();
  return async (edit, message) =>
    edit.count === 0 ? showToast('Nothing needed changing') : write(edit, message);
}
