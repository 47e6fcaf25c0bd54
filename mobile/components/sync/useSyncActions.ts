import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError, showToast } from '@/lib/feedback/toast';
import type { LostWork, Notice } from '@/lib/sync/notices';
import type { QueuedOperation } from '@/lib/sync/queue';
import { saveElsewhere, takeWayBack, type Stranded } from '@/lib/sync/rehome';

const DISCARD = {
  title: 'Discard this change?',
  message: 'It will not be saved anywhere.',
  confirmLabel: 'Discard',
  destructive: true,
};

interface SyncActions {
  retry(refused: QueuedOperation): Promise<void>;
  discard(refused: QueuedOperation): Promise<void>;
  saveTo(ledger: Ledger, stranded: Stranded): Promise<void>;
  takeBack(lost: LostWork): Promise<void>;
  dismiss(notice: Notice): Promise<void>;
  restore(deleted: Transaction): Promise<void>;
}

/** Each reports its own outcome. */
export function useSyncActions(): SyncActions {
  const device = useDevice();
  const told = (work: Promise<void>, message: string): Promise<void> =>
    work.then(() => showToast(message), showError);
  return {
    retry: (refused) => device.retry(refused).catch(showError),
    async discard(refused) {
      if (await askToConfirm(DISCARD)) await device.discard(refused).catch(showError);
    },
    saveTo: (ledger, stranded) =>
      told(saveElsewhere(device, stranded, ledger, randomUUID), `Saved to ${ledger.name}`),
    takeBack: (lost) =>
      told(takeWayBack(device, lost, randomUUID), lost.type === 'moved' ? 'Edit applied' : 'Restored'),
    dismiss: (notice) => device.dismiss(notice).catch(showError),
    restore: ({ id, ledgerId }) =>
      told(device.write([change('transaction', ledgerId, { id, deletedAt: null })]), 'Transaction restored'),
  };
}
