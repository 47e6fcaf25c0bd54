import { markTransfers } from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import type { WritableFields } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import { showToast } from '@/lib/feedback/toast';
import { applyWhereMoved, wasMoved } from '@/lib/sync/rehome';
import { transactionChanges, type TransactionValues } from '@/lib/transactions/transactionDraft';
import { linkedChanges } from './linkedChanges';

interface Saving {
  /** What the form opened with. */
  before?: TransactionValues;
  /** The row as it is stored now. */
  stored?: Transaction;
  /** Fields that the form does not show. */
  also?: Partial<WritableFields['transaction']>;
  /** Transfers that stop being so along with this one. */
  otherSides?: readonly Transaction[];
}

export function useSaveTransaction(
  ledgerId: string,
  id: string,
): (values: TransactionValues, saving?: Saving) => Promise<void> {
  const device = useDevice();
  return async (values, { before, stored, also = {}, otherSides = [] } = {}) => {
    const changes = [
      ...transactionChanges(values, { ...device.scope(ledgerId), id, newId: randomUUID, before }),
      ...(Object.keys(also).length > 0 ? [change('transaction', ledgerId, { id, ...also })] : []),
      ...(await linkedChanges(device, { id, ledgerId }, values, stored)),
      ...(otherSides.length > 0 ? markTransfers(ledgerId, otherSides, false).changes : []),
    ];
    if (also.deletedAt !== null || !(await wasMoved(device.scope(ledgerId), id)))
      return device.write(changes);
    await applyWhereMoved(device, ledgerId, changes, randomUUID);
    showToast('Saved in the ledger that it was moved to');
  };
}
