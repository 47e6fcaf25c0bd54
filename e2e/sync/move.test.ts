import { planMove, type MoveRequest } from '@cashflow/core/ledgers/move';
import type { Transaction } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { connectSandbox } from '@cashflow/server/features/banks/testing/linkPage';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findTransactions } from '@/lib/db/transactionQueries';
import { moveSideOf } from '@/lib/sync/moveSide';
import { openNodeDevice } from '@/lib/sync/testing/nodeDevice';

const server = await serverForFile();

const IMPORTED = {
  source: 'import',
  bankText: 'SHELL 0412',
  merchantKey: 'shell',
  merchantName: 'Shell',
  merchantLogoUrl: '/logos/shell',
} as const;

/** Home has three transactions. Work has "groceries" and the tag "Trip", but neither Fuel nor the tag "car". */
async function twoLedgers(currency = 'EUR') {
  const user = await server.signIn({ pro: true });
  const home = await user.createLedger();
  const work = await user.createLedger({ name: 'Work', currency });
  const [trip, car] = [randomUUID(), randomUUID()];
  await user.write(
    change('tag', home.id, { id: trip, name: 'trip' }, { id: car, name: 'car' }),
    change('tag', work.id, { id: randomUUID(), name: 'Trip' }),
    change('category', work.id, { id: work.category('Groceries'), name: 'groceries' }),
    change('category', work.id, { id: work.category('Fuel'), deletedAt: new Date().toISOString() }),
  );
  await user.addTransactions(home.id, [
    {
      date: '2025-03-03',
      amountMinor: 1250,
      categoryId: home.category('Groceries'),
      tagIds: [trip],
      note: 'Lunch',
    },
    {
      date: '2025-03-02',
      amountMinor: 4000,
      categoryId: home.category('Fuel'),
      tagIds: [car, trip],
      ...IMPORTED,
    },
    { date: '2025-03-01', amountMinor: 1, type: 'income' },
  ]);
  const device = await openNodeDevice({ serverUrl: server.url, token: user.token, user: user.session.user });
  await device.sync();

  const transactionsOf = (id: string) => findTransactions(device.scope(id), {}, { limit: 100 });
  const plan = async (request: Partial<MoveRequest> = {}) =>
    planMove(
      {
        transactions: await transactionsOf(home.id),
        from: moveSideOf(home, device.scope(home.id).book),
        to: moveSideOf(work, device.scope(work.id).book),
        ...request,
      },
      randomUUID,
      new Date().toISOString(),
    );
  const filingIn = async (id: string) => {
    const { categoriesById, tagsById } = device.scope(id).book;
    return (await transactionsOf(id)).map(({ amountMinor, categoryId, tagIds }) => [
      amountMinor,
      categoriesById.get(categoryId ?? '')?.name,
      ...tagIds.map((tagId) => tagsById.get(tagId)?.name),
    ]);
  };
  const unstamped = ({ stamps, updatedAt, ...transaction }: Transaction) => transaction;
  const everything = async () => ({
    transactions: [...(await transactionsOf(home.id)), ...(await transactionsOf(work.id))].map(unstamped),
    categories: device.scope(work.id).book.rows.category,
    tags: device.scope(work.id).book.rows.tag,
  });
  return { user, home, work, device, transactionsOf, plan, filingIn, everything };
}

test('a move matches categories and tags by name, adds the rest, and keeps what a bank said', async () => {
  const { user, home, work, device, transactionsOf, plan, filingIn } = await twoLedgers();
  await device.write((await plan()).changes);
  await device.sync();

  expect(device.store.getState().queue).toEqual([]);
  expect(await filingIn(work.id)).toEqual([
    [1250, 'groceries', 'Trip'],
    [4000, 'Fuel', 'car', 'Trip'],
    [1, undefined],
  ]);
  expect(await transactionsOf(work.id)).toMatchObject([
    { note: 'Lunch' },
    { ...IMPORTED, accountId: null },
    { type: 'income' },
  ]);
  expect((await user.rows(home.id, 'transaction')).filter(({ deletedAt }) => !deletedAt)).toEqual([]);
});

test('what does not match can be filed elsewhere or left off', async () => {
  const { home, work, device, plan, filingIn } = await twoLedgers();
  const categoryChoices = new Map([[home.category('Fuel'), work.category('Transport')]]);
  await device.write((await plan({ categoryChoices, dropUnmatchedTags: true })).changes);
  expect((await filingIn(work.id))[1]).toEqual([4000, 'Transport', 'Trip']);
  expect(device.scope(work.id).book.rows.tag).toHaveLength(1);
});

test.each([true, false])('undo restores both ledgers exactly (online: %s)', async (online) => {
  const { device, plan, everything } = await twoLedgers();
  const before = await everything();
  device.network.online = online;
  const { changes, undo } = await plan();
  await device.write(changes);
  await device.sync();
  expect(await everything()).not.toEqual(before);

  await device.write(undo);
  expect(await everything()).toEqual(before);

  const reopened = await device.restart();
  reopened.network.online = true;
  await reopened.sync();
  expect(reopened.store.getState().queue).toEqual([]);
  expect(await everything()).toEqual(before);
});

test.each([false, true])(
  'a move made on two devices counts once (the first is undone: %s)',
  async (undone) => {
    const { user, home, work, device, plan, filingIn } = await twoLedgers();
    const elsewhere = await plan();
    await user.write(...elsewhere.changes);
    if (undone) await user.write(...elsewhere.undo);
    await device.write((await plan()).changes);
    await device.sync();

    expect(await filingIn(home.id)).toEqual([]);
    expect(await filingIn(work.id)).toEqual([
      [1250, 'groceries', 'Trip'],
      [4000, 'Fuel', 'car', 'Trip'],
      [1, undefined],
    ]);
    expect(device.scope(work.id).book.rows.category.filter(({ name }) => name === 'Fuel')).toHaveLength(1);
  },
);

test('a move after an undo takes the transaction as it is by then', async () => {
  const { home, work, device, transactionsOf, plan } = await twoLedgers();
  const [lunch] = await transactionsOf(home.id);
  const { changes, undo } = await plan();
  await device.write(changes);
  await device.write(undo);
  await device.write([change('transaction', home.id, { id: lunch!.id, note: '' })]);
  await device.write((await plan()).changes);
  await device.sync();
  expect((await transactionsOf(work.id)).map(({ note }) => note)).toEqual(['', '', '']);
});

test('a move that the server refuses in one ledger changes neither', async () => {
  const { user, home, device, plan, filingIn } = await twoLedgers();
  const before = await filingIn(home.id);
  await user.write(
    change('user', null, { id: user.id, defaultLedgerId: (await plan()).changes[0]!.ledgerId }),
  );
  await server.endPro(user);

  const { changes } = await plan();
  await device.write(changes);
  await device.sync();

  expect(device.store.getState().queue).toMatchObject([{ refusal: { status: 402 } }]);
  expect(await filingIn(home.id)).toEqual(before);
  expect(await user.rows(changes[0]!.ledgerId!, 'transaction')).toEqual([]);
});

test('between currencies a move needs a rate or an amount, and refuses one that rounds to nothing', async () => {
  const { home, work, device, transactionsOf, plan, filingIn } = await twoLedgers('JPY');
  const [lunch] = await transactionsOf(home.id);
  await expect(plan()).rejects.toThrow('Enter a rate from EUR to JPY');
  await expect(plan({ conversion: { amountMinor: 2000 } })).rejects.toThrow('Enter a rate');
  await expect(plan({ conversion: { rate: '49' } })).rejects.toThrow('2025-03-01 would round to 0');

  await device.write((await plan({ transactions: [lunch!], conversion: { amountMinor: 2000 } })).changes);
  await device.write((await plan({ conversion: { rate: '162.35' } })).changes);
  await device.sync();
  expect((await filingIn(work.id)).map(([amountMinor]) => amountMinor)).toEqual([2000, 6494, 2]);
});

test('moved imports stay away through a new link, and undo gives them their account back', async () => {
  const { user, home, work, device, transactionsOf, plan, everything } = await twoLedgers();
  const bank = await connectSandbox(user, home.id);
  await bank.run('purchases');
  await device.sync();
  const before = await everything();
  expect(before.transactions.filter(({ accountId }) => accountId)).toHaveLength(2);

  const { changes, undo } = await plan();
  await device.write(changes);
  await device.sync();
  await bank.run('relink');
  await device.sync();
  expect(await transactionsOf(home.id)).toEqual([]);
  expect((await transactionsOf(work.id)).filter(({ accountId }) => accountId)).toEqual([]);

  await device.write(undo);
  await device.sync();
  const withoutBankIds = ({ externalId, ...transaction }: { externalId: string | null }) => transaction;
  expect((await everything()).transactions.map(withoutBankIds)).toEqual(
    before.transactions.map(withoutBankIds),
  );
});

test('a pending transaction cannot move', async () => {
  const { home, transactionsOf, plan } = await twoLedgers();
  const transactions = (await transactionsOf(home.id)).map((transaction) => ({
    ...transaction,
    bankState: 'pending' as const,
  }));
  await expect(plan({ transactions })).rejects.toThrow('while it is pending');
});
