import { markTransfers } from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import type { WritableFields } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import { transactionChanges, type TransactionValues } from '@/lib/transactions/transactionDraft';

interface Saving {
  /** What the form opened with. */
  before?: TransactionValues;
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
  return (values, { before, also = {}, otherSides = [] } = {}) =>
    device.write([
      ...transactionChanges(values, { ...device.scope(ledgerId), id, newId: randomUUID, before }),
      ...(Object.keys(also).length > 0 ? [change('transaction', ledgerId, { id, ...also })] : []),
      ...(otherSides.length > 0 ? markTransfers(ledgerId, otherSides, false).changes : []),
    ]);
}
