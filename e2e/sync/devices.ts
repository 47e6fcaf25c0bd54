import { randomUUID } from 'node:crypto';
import { planMove } from '@cashflow/core/ledgers/move';
import { change, type RowPatch } from '@cashflow/core/sync/operations';
import type { TestUser } from '@cashflow/server/testing/client';
import { findTransactions } from '@/lib/db/transactionQueries';
import type { Device } from '@/lib/sync/device';
import { moveSideOf } from '@/lib/sync/moveSide';
import { openNodeDevice, type NodeDevice, type NodeDeviceOptions } from '@/lib/sync/testing/nodeDevice';

/** The app's data layer, signed in as this user. It has not synced yet. */
export function newDevice(user: TestUser, options: Partial<NodeDeviceOptions> = {}) {
  return openNodeDevice({ user: user.session.user, serverUrl: user.url, token: user.token, ...options });
}

export async function syncedDevice(user: TestUser, options?: Partial<NodeDeviceOptions>) {
  const device = await newDevice(user, options);
  await device.sync();
  return device;
}

export function transactionsOn(device: Device, ledgerId: string) {
  return findTransactions(device.scope(ledgerId), {}, { limit: 100_000 });
}

export function editTransaction(device: Device, ledgerId: string, patch: RowPatch<'transaction'>) {
  return device.write([change('transaction', ledgerId, patch)]);
}

/** An expense of 1.00 on 2025-03-10, unless told otherwise. */
export async function addTransaction(
  device: Device,
  ledgerId: string,
  fields: Partial<RowPatch<'transaction'>> = {},
) {
  const id = fields.id ?? randomUUID();
  await editTransaction(device, ledgerId, {
    amountMinor: 100,
    type: 'expense',
    date: '2025-03-10',
    ...fields,
    id,
  });
  return id;
}

/** Brings the devices online, and syncs each twice so that all have seen what the others sent. */
export async function reconnect(...devices: NodeDevice[]) {
  for (const device of [...devices, ...devices]) {
    device.network.online = true;
    await device.sync();
  }
}

export async function amountsOn(device: Device, ledgerId: string) {
  return (await transactionsOn(device, ledgerId)).map(({ amountMinor }) => amountMinor).sort((a, b) => a - b);
}

export async function liveOnServer(user: TestUser, ledgerId: string) {
  const rows = await user.rows(ledgerId, 'transaction');
  return rows.filter(({ deletedAt }) => !deletedAt).sort((a, b) => a.amountMinor - b.amountMinor);
}

/** The changes that move a transaction, as this device sees it, and their undo. */
export async function planMoveOn(device: Device, id: string, fromId: string, toId: string) {
  const side = (ledgerId: string) =>
    moveSideOf({ id: ledgerId, currency: 'EUR' }, device.scope(ledgerId).book);
  const transactions = (await transactionsOn(device, fromId)).filter((transaction) => transaction.id === id);
  return planMove({ transactions, from: side(fromId), to: side(toId) }, randomUUID, new Date().toISOString());
}
