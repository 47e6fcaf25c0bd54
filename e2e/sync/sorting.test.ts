import { randomUUID } from 'node:crypto';
import { seedFor } from '@cashflow/core/ledgers/categorySets';
import { correctionChange } from '@cashflow/core/merchants/choices';
import {
  fileUnder,
  setUsualCategory,
  sortMerchant,
  sortMerchantAsTransfer,
} from '@cashflow/core/sorting/filing';
import { change } from '@cashflow/core/sync/operations';
import { importTexts } from '@cashflow/server/features/merchants/testing/importTexts';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import { ownMerchants, rankedMerchants } from '@/lib/db/merchantQueries';
import { loadRegularPayments } from '@/lib/db/regularPaymentQueries';
import { merchantRows, sortingQueue, transactionsBelongingIn } from '@/lib/db/sortingQueries';
import { editTransaction, syncedDevice, transactionsOn } from './devices';

const server = await serverForFile();
const ALL_TIME = { start: '1970-01-01', end: '2099-12-31' };

async function imported(...lines: Parameters<typeof importTexts>[2]) {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  const add = (...texts: typeof lines) => importTexts(server.services, ledger.id, texts);
  const rows = await add(...lines);
  const device = await syncedDevice(user);
  const scope = () => device.scope(ledger.id);
  const nameOf = (id: string | null) => scope().book.categoriesById.get(id ?? '')?.name ?? null;
  return {
    device,
    ledger,
    scope,
    rows,
    add,
    nameOf,
    category: (name: string) => scope().book.categoriesById.get(ledger.category(name))!,
    waiting: async () => (await sortingQueue(scope(), 10)).merchants.expense.first.map(({ key }) => key),
    async filed() {
      const held = await transactionsOn(device, ledger.id);
      return rows.map(({ id }) => nameOf(held.find((row) => row.id === id)!.categoryId));
    },
  };
}

test('one tap files a merchant before any sync, later imports follow, and undo takes both back', async () => {
  const { device, scope, add, nameOf, category, waiting, filed } = await imported(
    'SQ *ZORBLAT',
    'SQ *ZORBLAT',
    { bankText: 'SQ *QUUXLY', amountMinor: 5000 },
  );
  expect(await waiting()).toEqual(['~quuxly', '~zorblat']);
  const edit = sortMerchant(await merchantRows(scope(), '~zorblat'), 'expense', category('Leisure'));
  await device.write(edit.changes);
  expect([await waiting(), await filed()]).toEqual([['~quuxly'], ['Leisure', 'Leisure', null]]);

  await device.sync();
  expect(nameOf((await add('SQ *ZORBLAT'))[0]!.categoryId)).toBe('Leisure');
  await device.write(edit.undo);
  await device.sync();
  expect([await filed(), (await add('SQ *ZORBLAT'))[0]!.categoryId]).toEqual([[null, null, null], null]);
});

test('a merchant sorted as a transfer leaves the totals, whichever way its money went', async () => {
  const { device, scope } = await imported('SQ *ZORBLAT', { bankText: 'SQ *ZORBLAT', type: 'income' });
  await device.write(sortMerchantAsTransfer(await merchantRows(scope(), '~zorblat')).changes);
  await device.sync();
  expect((await sortingQueue(scope(), 10)).totals).toEqual([]);
  expect(scope().book.merchants.correctionOf('~zorblat').isTransfer).toBe(true);
});

test('a usual category moves what was suggested or sorted, and leaves an exception that the user made', async () => {
  const { device, ledger, scope, rows, category, filed } = await imported('LIDL GB', 'LIDL GB');
  await editTransaction(device, ledger.id, { id: rows[0]!.id, categoryId: ledger.category('Health') });
  const undone = setUsualCategory(await merchantRows(scope(), 'lidl'), category('Travel'));
  await device.write(undone.changes);
  await device.write(undone.undo);
  for (const usual of ['Leisure', 'Shopping']) {
    await device.write(setUsualCategory(await merchantRows(scope(), 'lidl'), category(usual)).changes);
    expect(await filed()).toEqual(['Health', usual]);
    await device.sync();
    expect(await filed()).toEqual(['Health', usual]);
  }
  await device.write([correctionChange(ledger.id, 'lidl', { categoryId: null })]);
  await device.sync();
  expect(await filed()).toEqual(['Health', 'Groceries']);
});

test('a new category is offered what belongs in it, with its refunds, but no exception that the user made', async () => {
  const { device, ledger, scope, rows, add } = await imported(
    { bankText: 'STARBUCKS 1', purpose: 'cafe' },
    { bankText: 'STARBUCKS 2', purpose: 'cafe' },
    'MCDONALDS 3',
  );
  const [refund] = await add({ bankText: 'STARBUCKS 1', type: 'income', categoryId: rows[0]!.categoryId });
  await device.sync();
  await editTransaction(device, ledger.id, { id: rows[1]!.id, categoryId: ledger.category('Travel') });
  const undone = fileUnder(ledger.id, [rows[0]!, refund!], ledger.category('Leisure'));
  await device.write(undone.changes);
  await device.write(undone.undo);
  const id = randomUUID();
  await device.write([change('category', ledger.id, { id, ...seedFor('cafe', '#000000') })]);
  const offered = await transactionsBelongingIn(scope(), scope().book.categoriesById.get(id)!);
  expect(offered.map((row) => row.id)).toEqual([rows[0]!.id, refund!.id]);
});

test('merged merchants are one in the queue, the list, the suggestions and a regular payment', async () => {
  const { device, ledger, scope, waiting } = await imported(
    { bankText: 'SQ *QUUXLY', date: '2025-01-05' },
    { bankText: 'SQ *QUUXLY', date: '2025-02-05' },
    { bankText: 'SQ *ZORBLAT', date: '2025-03-05' },
  );
  expect(await loadRegularPayments(scope(), '2025-03-10')).toEqual([]);
  await device.write([correctionChange(ledger.id, '~quuxly', { mergedInto: '~zorblat', name: 'Zorblat' })]);

  const merged = { merchantKey: '~zorblat', merchantName: 'Zorblat' };
  expect(await waiting()).toEqual(['~zorblat']);
  expect(await rankedMerchants(scope(), ALL_TIME, 'expense')).toMatchObject([
    { ...merged, amountMinor: 3000 },
  ]);
  expect(await ownMerchants(scope())).toMatchObject([{ ...merged, count: 3 }]);
  expect(await loadRegularPayments(scope(), '2025-03-10')).toMatchObject([
    { ...merged, nextDate: '2025-04-05' },
  ]);
});
