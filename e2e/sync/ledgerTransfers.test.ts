import { randomUUID } from 'node:crypto';
import { linkRows } from '@cashflow/core/ledgers/ledgerTransfers';
import { linkOffers } from '@cashflow/core/ledgers/matchingRows';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { oppositeRows, totalsWithoutLedgerTransfers } from '@/lib/db/ledgerTransferQueries';
import { totalsIn } from '@/lib/db/totalsQueries';
import { readTransactionsById } from '@/lib/db/transactionRows';
import { editTransaction, reconnect, syncedDevice } from './devices';

const START = Date.parse('2025-03-10T12:00:00Z');
const MARCH = { start: '2025-03-01', end: '2025-03-31' };
const server = await serverForFile({ now: new Date(START).toISOString() });

async function twoLedgers() {
  const user = await server.signIn();
  await user.post('/billing/purchase', { productId: 'pro.yearly' });
  return { user, studio: await user.createLedger({ name: 'Studio' }), home: await user.createLedger() };
}

const shared = ({ amountMinor, date, note, deletedAt }) => ({
  amountMinor,
  date,
  note,
  isDeleted: deletedAt !== null,
});

async function sidesOn(device, from, to) {
  const rows = await readTransactionsById(device.scope(from.ledgerId).db, [from.id, to.id]);
  return [from, to].map(({ id }) => shared(rows.find((row) => row.id === id)));
}

const step = fc.record({
  who: fc.constantFrom(0, 1, 2, 'script'),
  side: fc.nat(1),
  patch: fc.oneof(
    fc.record({ amountMinor: fc.constantFrom(100, 200, 300) }),
    fc.record({ date: fc.constantFrom('2025-02-28', '2025-03-01') }),
    fc.record({ note: fc.constantFrom('draw', 'pay', '') }),
    fc.record({ deletedAt: fc.constantFrom('2025-03-10T00:00:00.000Z', null) }),
  ),
  syncs: fc.constantFrom(false, false, true),
});

test('both sides stay in step under shuffled offline edits, also from a device that has not heard of the link', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 14 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (steps, order) => {
        let clock = START;
        const tick = () => server.setNow(new Date((clock += 1000)).toISOString());
        tick();
        const { user, studio, home } = await twoLedgers();
        const sides = [
          await user.addTransaction(studio.id, { type: 'expense' }),
          await user.addTransaction(home.id, { type: 'income' }),
        ];
        const open = () => syncedDevice(user, { now: () => clock });
        const unaware = await open();
        unaware.network.online = false;
        tick();
        await user.put(`/ledger-transfers/${sides[0].id}`, { toTransactionId: sides[1].id });
        const devices = [await open(), await open(), unaware];
        for (const device of devices) device.network.online = false;

        for (const { who, side, patch, syncs } of steps) {
          tick();
          const { id, ledgerId } = sides[side];
          if (who === 'script') {
            await user.put(`/transactions/${id}`, patch);
            continue;
          }
          await editTransaction(devices[who], ledgerId, { id, ...patch });
          const [from, to] = await sidesOn(devices[who], ...sides);
          if (devices[who] !== unaware) expect(to).toEqual(from);
          if (syncs && devices[who] !== unaware) await reconnect(devices[who]);
          devices[who].network.online = false;
        }

        await reconnect(...order.map((place) => devices[place]));
        const [[from], [to]] = [
          await user.rows(studio.id, 'transaction'),
          await user.rows(home.id, 'transaction'),
        ];
        expect(shared(to)).toEqual(shared(from));
        for (const device of devices) {
          expect(device.store.getState().queue).toEqual([]);
          expect(await sidesOn(device, from, to)).toEqual([shared(from), shared(from)]);
        }
      },
    ),
    { numRuns: 10 },
  );
});

test('rows that read as one transfer are offered, and once linked All ledgers never counts them', async () => {
  const { user, studio, home } = await twoLedgers();
  await user.addTransactions(studio.id, [
    { amountMinor: 80_000, date: '2025-03-03', bankText: 'Alex Fern DRAWINGS' },
    { amountMinor: 50_000, date: '2025-03-03', bankText: 'DESK RENT faster payment' },
  ]);
  await user.addTransactions(home.id, [
    {
      type: 'income',
      amountMinor: 80_000,
      date: '2025-03-04',
      bankText: 'FERN DESIGN',
      categoryId: home.category('Salary'),
    },
    { type: 'income', amountMinor: 50_000, date: '2025-03-05', bankText: 'EBAY faster payment' },
  ]);
  const device = await syncedDevice(user);
  const offers = async () =>
    linkOffers(await oppositeRows(device.scope(home.id), [studio.id], MARCH.start), [studio, home]);
  expect(await offers()).toMatchObject([{ from: { amountMinor: 80_000 }, to: { ledgerId: home.id } }]);

  const { changes, undo } = linkRows(await offers(), true);
  await device.write(changes);
  await reconnect(device);
  expect(await offers()).toEqual([]);
  expect(cashflowOf(await totalsIn(device.scope(studio.id), MARCH)).expenseMinor).toBe(50_000);
  expect(cashflowOf(await totalsIn(device.scope(home.id), MARCH)).incomeMinor).toBe(130_000);
  const [together] = await totalsWithoutLedgerTransfers(device.scope(home.id), [MARCH]);
  expect(cashflowOf(together).incomeMinor).toBe(50_000);

  await device.write(undo);
  await reconnect(device);
  expect(await offers()).toHaveLength(1);
  expect(cashflowOf(await totalsIn(device.scope(studio.id), MARCH)).expenseMinor).toBe(130_000);
});

test('a member of one ledger who changes the amount changes that side alone', async () => {
  const { user, studio, home } = await twoLedgers();
  const editor = await server.signIn();
  const invite = await user.post(`/ledgers/${home.id}/invites`, { email: editor.email, role: 'editor' });
  await editor.post(`/invites/${invite.id}/accept`);
  const draw = { fromLedgerId: studio.id, toLedgerId: home.id, amountMinor: 800, date: '2025-03-05' };
  const { from, to } = await user.put(`/ledger-transfers/${randomUUID()}`, draw);
  const device = await syncedDevice(editor);
  await editTransaction(device, home.id, { id: to.id, amountMinor: 5 });
  await reconnect(device);
  expect(device.store.getState().queue).toEqual([]);
  expect(await user.rows(home.id, 'transaction')).toMatchObject([{ amountMinor: 5, otherSideId: null }]);
  expect(await user.rows(studio.id, 'transaction')).toEqual([from]);
});
