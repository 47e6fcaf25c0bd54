import { read, utils } from '@e965/xlsx';
import { expect, test, vi } from 'vitest';
import { sumMatching } from '@/lib/db/transactionQueries';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { reportSheets } from './reportSheets';
import { reportFileName } from './fileName';
import { workbookBytes } from './workbook';

vi.mock('@/lib/locale/device', () => ({ DEVICE_LOCALE: 'en-GB' }));

const MARCH = { from: '2025-03-01', to: '2025-03-31' };
const HOSTILE = '=HYPERLINK("http://example.com","x")';

async function studio() {
  const { device, add, scope, categoryId } = await openOfflineLedger();
  const [food, fuel, pay] = ['Groceries', 'Fuel', 'Salary'].map(categoryId);
  await add(
    { date: '2025-03-01', type: 'income', categoryId: pay, amountMinor: 200_000, note: '007' },
    {
      date: '2025-03-02',
      categoryId: fuel,
      amountMinor: 6010,
      parts: [{ categoryId: food, amountMinor: 1020 }],
    },
    { date: '2025-03-03', categoryId: food, amountMinor: 3000, note: HOSTILE },
    { date: '2025-03-04', type: 'income', categoryId: food, amountMinor: 500 },
    { date: '2025-03-05', amountMinor: 80_000, isTransfer: true, reviewState: 'dismissed' },
    { date: '2025-03-06', amountMinor: 700, reviewState: 'needs_review' },
    { date: '2025-04-01', categoryId: food },
  );
  async function fileOf(filter) {
    const [ledger] = device.store.getState().ledgers;
    const sheets = await reportSheets(scope(), { ledger, filter, conditions: [], today: '2025-04-02' });
    const book = read(await workbookBytes(sheets), { cellFormula: true });
    const rowsOf = (name) => utils.sheet_to_json(book.Sheets[name], { header: 1, raw: false });
    return { book, rowsOf };
  }
  return { fileOf, scope, food };
}

test("a period's report counts splits by part, refunds against their category, and transfers not at all", async () => {
  const { rowsOf } = await (await studio()).fileOf(MARCH);
  expect(rowsOf('Summary')).toEqual(
    expect.arrayContaining([
      ['From', '2025-03-01'],
      ['Salary', '2,000.00', '1'],
      ['Fuel', '49.90', '1'],
      ['Groceries', '35.20', '3'],
      ['Total expense', '85.10'],
      ['NET', '1,914.90'],
      ['Left out: 1 imported transaction still waiting for review.'],
    ]),
  );
  expect(rowsOf('Transactions').map((row) => row.filter(Boolean))).toEqual([
    ['Date', 'Counts as', 'Category', 'Amount (EUR)', 'Refund', 'Part of', 'Note'],
    ['2025-03-01', 'Income', 'Salary', '2,000.00', '007'],
    ['2025-03-02', 'Expense', 'Fuel', '49.90', '60.10'],
    ['2025-03-02', 'Expense', 'Groceries', '10.20', '60.10'],
    ['2025-03-03', 'Expense', 'Groceries', '30.00', HOSTILE],
    ['2025-03-04', 'Expense', 'Groceries', '-5.00', 'Refund'],
  ]);
  expect(rowsOf('Not counted').slice(1)).toEqual([['2025-03-05', 'Transfer', '-800.00']]);
});

test('text stays text, and amounts are numbers', async () => {
  const { Transactions } = (await (await studio()).fileOf(MARCH)).book.Sheets;
  expect([Transactions.G2, Transactions.G5, Transactions.D6].map(({ t, v, f }) => [t, v, f])).toEqual([
    ['s', '007', undefined],
    ['s', HOSTILE, undefined],
    ['n', -5, undefined],
  ]);
});

test("a filtered list's report adds up to the total on screen", async () => {
  const { fileOf, scope, food } = await studio();
  expect((await sumMatching(scope(), { categoryId: food })).expenseMinor).toBe(3620);
  expect((await fileOf({ categoryId: food })).rowsOf('Summary')).toContainEqual(['Total expense', '36.20']);
});

test("a ledger's name cannot lead the file out of its folder", () => {
  expect(reportFileName('../Flat 2/b', MARCH)).toBe('Flat 2 b 2025-03-01 to 2025-03-31.xlsx');
});
