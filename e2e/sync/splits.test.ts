import { planMove } from '@cashflow/core/ledgers/move';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { totalsIn } from '@/lib/db/totalsQueries';
import type { Device } from '@/lib/sync/device';
import { moveSideOf } from '@/lib/sync/moveSide';
import { editTransaction, syncedDevice, transactionsOn } from './devices';

const server = await serverForFile();
const DAY = '2025-03-10';

async function totalsByName(device: Device, ledgerId: string) {
  const scope = device.scope(ledgerId);
  const totals = await totalsIn(scope, { start: DAY, end: DAY });
  return Object.fromEntries(
    totals.map(({ categoryId, amountMinor }) => [
      scope.book.categoriesById.get(categoryId)?.name,
      amountMinor,
    ]),
  );
}

test.each(['split', 'lowered'])(
  'a part of 50 and an amount lowered to 40 count 40, when the %s one syncs first',
  async (first) => {
    const user = await server.signIn();
    const home = await user.createLedger();
    const { id } = await user.addTransaction(home.id, {
      date: DAY,
      amountMinor: 12_000,
      categoryId: home.category('Groceries'),
    });
    const [splitter, lowerer] = [await syncedDevice(user), await syncedDevice(user)];
    await editTransaction(lowerer, home.id, { id, amountMinor: 4000 });
    await editTransaction(splitter, home.id, {
      id,
      parts: [{ categoryId: home.category('Health'), amountMinor: 5000 }],
    });
    expect(await totalsByName(splitter, home.id)).toEqual({ Groceries: 7000, Health: 5000 });

    const devices = first === 'split' ? [splitter, lowerer] : [lowerer, splitter];
    for (const device of [...devices, ...devices]) await device.sync();
    for (const device of devices) {
      expect(device.store.getState().queue).toEqual([]);
      expect(await totalsByName(device, home.id)).toEqual({ Health: 4000 });
    }
  },
);

test('a move to another currency keeps a split, a refund and a transfer what they are', async () => {
  const user = await server.signIn({ pro: true });
  const home = await user.createLedger();
  const trip = await user.createLedger({ name: 'Trip', currency: 'JPY' });
  const part = (name: string, amountMinor: number) => ({ categoryId: home.category(name), amountMinor });
  await user.addTransactions(home.id, [
    { date: DAY, ...part('Groceries', 12_000), parts: [part('Health', 5000)] },
    // Each half rounds up to 2, and the whole is 3.
    { date: DAY, amountMinor: 2, parts: [part('Fuel', 1), part('Travel', 1)] },
    { date: DAY, ...part('Shopping', 1000), type: 'income' },
    { date: DAY, amountMinor: 9900, isTransfer: true },
  ]);
  const device = await syncedDevice(user);
  const [from, to] = [home, trip].map((ledger) => moveSideOf(ledger, device.scope(ledger.id).book));
  const transactions = await transactionsOn(device, home.id);
  const move = planMove(
    { transactions, from, to, conversion: { rate: '150' } },
    randomUUID,
    new Date().toISOString(),
  );
  await device.write(move.changes);
  await device.sync();

  const fresh = await syncedDevice(user);
  expect(await totalsByName(fresh, trip.id)).toEqual({
    Groceries: 10_500,
    Health: 7500,
    Fuel: 2,
    Travel: 1,
    Shopping: -1500,
  });
  expect((await transactionsOn(fresh, trip.id)).filter(({ isTransfer }) => isTransfer)).toMatchObject([
    { amountMinor: 14_850 },
  ]);
  expect(await totalsByName(fresh, home.id)).toEqual({});
});
