import { changeAll } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { useCallback } from 'react';
import { showUndo } from '@/components/ui/toast';
import { useDevice } from './useDevice';

/** Deletes entries and offers to undo it. */
export function useDeleteEntries(ledgerId: string): (ids: readonly string[]) => Promise<void> {
  const device = useDevice();
  return useCallback(
    async (ids) => {
      const mark = (deletedAt: string | null): Promise<void> =>
        device.write([
          changeAll(
            'transaction',
            ledgerId,
            ids.map((id) => ({ id, deletedAt })),
          ),
        ]);
      await mark(new Date().toISOString());
      showUndo(`${ids.length === 1 ? 'Transaction' : countOf(ids.length, 'transaction')} deleted`, () =>
        mark(null),
      );
    },
    [device, ledgerId],
  );
}
