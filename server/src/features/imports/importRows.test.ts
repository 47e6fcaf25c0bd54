import { correctionChange } from '@cashflow/core/merchants/choices';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { writeLedger } from '../../writes/ledgerWrite';
import { connectSandbox } from '../banks/testing/linkPage';
import { importRows } from './importRows';
import type { ImportRequest, IncomingRow } from './types';
import { idsAddedBy, undoRows } from './undoImport';

const server = await serverForFile({ now: '2025-03-10T09:30:00Z' });
const user = await server.signIn({ pro: true });

const row = (text: string, amountMinor: number, more: Partial<IncomingRow> = {}): IncomingRow => ({
  ...{ accountId: null, externalId: null, date: '2025-03-10' },
  ...{ text, amountMinor, ...more },
});
const coffee = row('STARBUCKS STORE 08815', -350);

async function newLedger(fields?: Parameters<typeof user.createLedger>[0]) {
  const ledger = await user.createLedger(fields);
  const target = { ledgerId: ledger.id, userId: user.id };
  return {
    ledger,
    transactions: async () =>
      (await user.rows(ledger.id, 'transaction')).filter(({ deletedAt }) => !deletedAt),
    async importFile(rows: IncomingRow[], more?: Partial<ImportRequest>) {
      const origin = { kind: 'file', batchId: randomUUID() } as const;
      const request = { origin, rows, createdBy: user.id, ...more };
      const result = await writeLedger(server.services, target, (write) => importRows(write, request));
      return {
        ...result,
        undo: () =>
          writeLedger(server.services, target, async (w) => undoRows(w, await idsAddedBy(w, origin.batchId))),
      };
    },
    async account(name: string, kind: 'depository' | 'credit' = 'depository') {
      const account = { id: randomUUID(), name, kind, currency: 'EUR', updatedAt: ledger.updatedAt };
      await writeLedger(server.services, target, (write) => write.add('account', [account]));
      return account.id;
    },
  };
}

it('keeps two identical purchases as two, whatever the user does to them', async () => {
  const { transactions, importFile } = await newLedger({ importMode: 'review' });
  expect(await importFile([coffee, coffee])).toMatchObject({ added: 2, duplicates: 0 });
  const [first, second] = await transactions();
  expect(first).toMatchObject({ status: 'needs_review', merchantName: 'Starbucks', stamps: { '*': 0 } });
  expect(first).not.toHaveProperty('bankAccountId');

  await user.put(`/transactions/${first?.id}`, { amountMinor: 999, date: '2020-01-01' });
  await user.delete(`/transactions/${second?.id}`);
  expect(await importFile([coffee, coffee, coffee])).toMatchObject({ added: 1, duplicates: 2 });
});

it('still knows a file after the ledger changes to a currency with other decimals', async () => {
  const { ledger, importFile } = await newLedger();
  await importFile([coffee]);
  await user.put(`/ledgers/${ledger.id}`, { currency: 'JOD' });
  expect(await importFile([{ ...coffee, amountMinor: -3500 }])).toMatchObject({ added: 0 });
});

it('brings the categories, notes and tags of another app’s export', async () => {
  const { ledger, transactions, importFile } = await newLedger();
  await importFile([
    row('TESCO 1', -100, {
      categoryName: ' pets ',
      note: 'Cat\0 food',
      tagNames: ['Trip', 'trip', 'x'.repeat(40)],
    }),
    row('TESCO 2', -200, { categoryName: 'EATING OUT' }),
    row('TESCO 3', 300, { categoryName: 'Groceries', categoryKind: 'expense' }),
  ]);
  const [pets, lunch, refund] = (await transactions()).sort((a, b) => a.amountMinor - b.amountMinor);
  const categories = await user.rows(ledger.id, 'category');
  expect(categories.find(({ id }) => id === pets?.categoryId)).toMatchObject({
    name: 'pets',
    kind: 'expense',
  });
  expect(pets).toMatchObject({ note: 'Cat food', tagIds: [expect.any(String), expect.any(String)] });
  expect([lunch?.categoryId, refund?.categoryId]).toEqual(['Eating out', 'Groceries'].map(ledger.category));
});

it('takes money in under a file’s expense category for a refund, and adds no category for it', async () => {
  const { ledger, transactions } = await newLedger();
  const body =
    'Date,Payee,Category,Amount\n2025-03-13,Tesco,Groceries,-20.00\n2025-03-14,Tesco,Groceries,3.00\n';
  await user.fetch(`/ledgers/${ledger.id}/statements?spending=negative`, { method: 'POST', body });
  expect((await transactions()).map(({ categoryId }) => categoryId)).toEqual(
    Array(2).fill(ledger.category('Groceries')),
  );
  expect(await user.rows(ledger.id, 'category')).toHaveLength(ledger.categories.length);
});

it('does not repeat a transaction that was typed in and then exported', async () => {
  const { ledger, importFile } = await newLedger();
  await user.addTransaction(ledger.id, { note: 'Lunch', amountMinor: 1200 });
  expect(await importFile([row('', -1200, { note: 'Lunch' })])).toMatchObject({ added: 0 });
});

it('stores nothing when an import fails part way', async () => {
  const { ledger, transactions, importFile } = await newLedger();
  const onProgress = () => {
    throw new Error('The upload was cut off');
  };
  await expect(importFile([row('A', -1, { tagNames: ['new'] })], { onProgress })).rejects.toThrow('cut off');
  expect([await transactions(), await user.rows(ledger.id, 'tag')]).toEqual([[], []]);
});

it('can import a file again once it is undone, but for the rows that were moved away', async () => {
  const { ledger, transactions, importFile } = await newLedger();
  const file = [coffee, row('ALDI', -900), row('LIDL', -700)];
  const { undo } = await importFile(file);
  const id = (await transactions())[0]?.id ?? '';
  await user.write(change('transaction', ledger.id, { id, deletedAt: '2025-03-10T09:30:00Z' }));
  expect(await undo()).toBe(2);
  expect(await transactions()).toEqual([]);
  expect(await importFile(file)).toMatchObject({ added: 2 });
});

it('pairs a transfer whose sides come in two files, and counts the first again if the second is undone', async () => {
  const { transactions, importFile, account } = await newLedger();
  await importFile([
    row('AMERICAN EXPRESS DD', -5000, { accountId: await account('Current'), date: '2025-03-07' }),
  ]);
  const second = await importFile([
    row('PAYMENT RECEIVED - THANK YOU', 5000, { accountId: await account('Card', 'credit') }),
  ]);
  expect(second.transfers).toBe(1);
  expect(await transactions()).toMatchObject([1, 2].map(() => ({ isTransfer: true, status: 'dismissed' })));
  await second.undo();
  expect(await transactions()).toMatchObject([{ isTransfer: false, status: 'posted' }]);
});

it('adds nothing twice where a file and a feed overlap, in either order', async () => {
  const { ledger, transactions, importFile } = await newLedger();
  const aldi = row('CARD PAYMENT TO ALDI', -4210, { date: '2025-03-11', note: 'Party' });
  const { undo } = await importFile([row('LIDL', -1, { date: '2025-03-01' }), aldi]);
  await (await connectSandbox(user, ledger.id)).run('purchases', 'twins');
  expect(await transactions()).toHaveLength(5);
  expect(await importFile([coffee, coffee, aldi])).toMatchObject({ added: 0 });

  expect(await undo()).toBe(1);
  expect(await transactions()).toContainEqual(
    expect.objectContaining({ bankText: 'ALDI 72031', note: 'Party' }),
  );
});

it("applies a merchant's correction to files with categories, but for past rows that they filed elsewhere", async () => {
  const { ledger, transactions, importFile } = await newLedger();
  const filed = (amountMinor: number, categoryName: string) =>
    row('TESCO 1', amountMinor, { categoryName, merchantName: 'Tesco' });
  await importFile([filed(-100, 'Groceries'), filed(-200, 'Health')]);
  await user.write(
    correctionChange(ledger.id, 'tesco', { name: 'Big shop', categoryId: ledger.category('Shopping') }),
  );
  await importFile([row('TESCO 1', -300, { categoryName: 'Health' })]);
  expect((await transactions()).sort((a, b) => a.amountMinor - b.amountMinor)).toMatchObject(
    ['Shopping', 'Health', 'Shopping'].map((name) => ({
      categoryId: ledger.category(name),
      merchantName: 'Big shop',
    })),
  );
});
