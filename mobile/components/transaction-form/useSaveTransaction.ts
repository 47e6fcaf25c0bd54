import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import { transactionChanges, type TransactionValues } from '@/lib/transactions/transactionDraft';

interface Editing {
  /** What the form opened with. */
  before?: TransactionValues;
  /** Takes it out of the review tray. */
  accept?: boolean;
  /** Brings it back, after another device deleted it. */
  restore?: boolean;
}

export function useSaveTransaction(
  ledgerId: string,
  id: string,
): (values: TransactionValues, editing?: Editing) => Promise<void> {
  const device = useDevice();
  return (values, { before, accept, restore } = {}) =>
    device.write([
      ...transactionChanges(values, { ...device.scope(ledgerId), id, newId: randomUUID, before }),
      ...(accept ? [change('transaction', ledgerId, { id, reviewState: 'accepted' })] : []),
      ...(restore ? [change('transaction', ledgerId, { id, deletedAt: null })] : []),
    ]);
}
