import { randomUUID } from 'node:crypto';
import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { changeAll, type RowPatch } from '@cashflow/core/sync/operations';
import { offlineUser, openNodeDevice, type NodeDeviceOptions } from './nodeDevice';

/** An offline device with one EUR ledger and the default categories. */
export async function openOfflineLedger(options: Partial<NodeDeviceOptions> = {}) {
  const device = await openNodeDevice({ user: offlineUser(), ...options });
  const ledgerId = randomUUID();
  await device.write(newLedgerChanges({ id: ledgerId, name: 'Home', currency: 'EUR' }, randomUUID));
  return {
    device,
    ledgerId,
    scope: () => device.scope(ledgerId),
    categoryId: (name: string) =>
      device.scope(ledgerId).book.rows.category.find((category) => category.name === name)!.id,
    /** Adds expenses of 1.00 on 2025-03-10, unless told otherwise, and returns their ids. */
    async add(...transactions: Partial<RowPatch<'transaction'>>[]) {
      const rows = transactions.map((transaction) => ({
        id: randomUUID(),
        amountMinor: 100,
        type: 'expense' as const,
        date: '2025-03-10',
        ...transaction,
      }));
      await device.write([changeAll('transaction', ledgerId, rows)]);
      return rows.map(({ id }) => id);
    },
  };
}
