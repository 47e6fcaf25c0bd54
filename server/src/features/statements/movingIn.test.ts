import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { householdFile, importingLedger } from './testing/importingLedger';
import { lines } from './testing/read';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });

async function newLedger() {
  const user = await server.signIn();
  const tools = await importingLedger(user);
  return { ...tools, user, categories: () => user.rows(tools.ledger.id, 'category') };
}

// The same three months of one household.
it.each([
  ['ynab-export.zip', 'YNAB'],
  ['actual.csv', 'Actual'],
  ['cashew.csv', 'Cashew'],
  ['monarch.csv', 'Monarch'],
  ['mint.csv', 'Mint'],
])('moves in from %s', async (file, format) => {
  const { ledger, preview, send, rows, totals, categories } = await newLedger();
  expect((await preview(householdFile(file))).reading.format).toBe(format);
  await send(householdFile(file));

  const [all, stored] = [await categories(), await rows()];
  const idOf = (name: string) => all.find((category) => category.name === name)?.id;
  expect((await totals()).income).toBe(3 * (2780 + 1640) + 800);
  expect(
    stored
      .filter(
        ({ type, isTransfer, amountMinor }) => type === 'income' && !isTransfer && amountMinor >= 80_000,
      )
      .map(({ categoryId }) => categoryId),
  ).toEqual(Array(7).fill(ledger.category('Salary')));
  expect(
    stored
      .filter(({ amountMinor }) => [50_000, 106_923].includes(amountMinor))
      .every(({ isTransfer }) => isTransfer),
  ).toBe(true);
  expect(stored.filter(({ parts }) => parts.length > 0)).toMatchObject([
    {
      amountMinor: 12_000,
      categoryId: ledger.category('Groceries'),
      parts: [{ categoryId: idOf('Gifts'), amountMinor: 6000 }],
    },
  ]);
  expect(stored.filter(({ categoryId }) => categoryId === ledger.category('Eating out'))).toHaveLength(51);
  expect(all.filter(({ name }) => /groceries/i.test(name))).toHaveLength(1);
  expect(all.find(({ name }) => name === 'Pets')?.icon).toBe('paw');
  expect(all.filter(({ icon }) => icon === 'tag')).toEqual([]);
  expect(await send(householdFile(file))).toMatchObject({ added: 0 });
});

it('takes corrections of the matches, and refuses a category that the ledger lacks', async () => {
  const { ledger, preview, send, rows, categories } = await newLedger();
  const file = lines(
    'Date,Payee,Category,Amount',
    '2026-10-01,Zed,Dining,-1.00',
    '2026-10-02,Zed,Band,-2.00',
    '2026-10-03,Zed,Band,0.50',
  );
  expect((await preview(file)).reading.categories).toMatchObject([
    { key: 'expense:Band', target: 'new', count: 2 },
    { key: 'expense:Dining', target: ledger.category('Eating out') },
  ]);
  await expect(send(file, { categories: '{"expense:Band":"gone"}' })).rejects.toThrow('not in this ledger');
  await expect(send(file, { categories: '[' })).rejects.toThrow('JSON object');
  await send(file, {
    categories: JSON.stringify({ 'expense:Band': ledger.category('Leisure'), 'expense:Dining': 'new' }),
  });
  const dining = (await categories()).find(({ name }) => name === 'Dining');
  expect((await rows()).map(({ categoryId }) => categoryId)).toEqual([
    dining?.id,
    ledger.category('Leisure'),
    ledger.category('Leisure'),
  ]);
});

it("brings back this app's own splits, refunds and transfers", async () => {
  const from = await newLedger();
  await from.send(householdFile('actual.csv'));
  const refund = {
    amountMinor: 900,
    type: 'income',
    date: '2026-12-30',
    categoryId: from.ledger.category('Shopping'),
  };
  await from.user.put(`/transactions/${crypto.randomUUID()}`, { ledgerId: from.ledger.id, ...refund });
  const exported = Buffer.from(await (await from.user.fetch('/export?format=csv')).arrayBuffer());
  const to = await newLedger();
  await to.send(exported);

  async function summaryOf({ rows, categories }: typeof to) {
    const names = new Map(
      (await categories()).map(({ id, kind, name }) => [id as string | null, `${kind} ${name}`]),
    );
    return (await rows())
      .map(({ date, type, amountMinor, isTransfer, categoryId, parts }) =>
        [
          date,
          type,
          amountMinor,
          isTransfer || names.get(categoryId),
          ...parts.map((part) => `${names.get(part.categoryId)} ${part.amountMinor}`),
        ].join(),
      )
      .sort();
  }
  expect(await summaryOf(to)).toEqual(await summaryOf(from));
  expect(await to.totals()).toEqual(await from.totals());
});

describe("YNAB's plan", () => {
  const historyOf = async (
    { user, ledger, categories }: Awaited<ReturnType<typeof newLedger>>,
    name: string,
  ) => {
    const categoryId = (await categories()).find((category) => category.name === name)?.id;
    const budget = (await user.rows(ledger.id, 'budget')).find((one) => one.categoryId === categoryId);
    return (await user.rows(ledger.id, 'budgetRevision'))
      .filter(({ budgetId, period }) => budgetId === budget?.id && !period)
      .map(({ effectiveFrom, limitMinor, active }) => `${effectiveFrom} ${limitMinor ?? active}`)
      .sort();
  };

  it('becomes budget history, once', async () => {
    const tools = await newLedger();
    await tools.send(householdFile('ynab-export.zip'));
    await tools.send(householdFile('ynab-export.zip'));
    expect(await historyOf(tools, 'Groceries')).toEqual([
      '2026-10-01 60000',
      '2026-11-01 62000',
      '2026-12-01 75000',
    ]);
    expect((await tools.user.get(`/ledgers/${tools.ledger.id}/budgets`)).budgets).toMatchObject([
      { limitMinor: 75_000, period: 'monthly', active: true },
    ]);
  });

  it('gives a free ledger its three largest, and no budget in a month with nothing', async () => {
    const zip = await JSZip.loadAsync(householdFile('ynab-export.zip'));
    const plan = { '🏠 Rent': [900, 900, 900], Wedding: [300, 0, 200], Fun: [0, 80, 80], Water: [9, 9, 9] };
    const months = Object.entries(plan).flatMap(([name, amounts]) =>
      [...amounts, 0].map(
        (amount, at) => `${['Oct 2026', 'Nov 2026', 'Dec 2026', 'Jan 2027'][at]},All,${name},£${amount}.00`,
      ),
    );
    zip.file(
      zip.file(/Plan/)[0]?.name ?? '',
      lines(
        'Month,Category Group,Category,Assigned',
        ...months,
        'Oct 2026,Credit Card Payments,Visa,£5000.00',
      ),
    );
    const file = await zip.generateAsync({ type: 'nodebuffer' });
    const tools = await newLedger();
    expect((await tools.preview(file)).reading.budgets).toEqual({
      added: ['Housing', 'Wedding', 'Leisure'],
      overPlan: 1,
    });
    await tools.send(file);
    expect(await historyOf(tools, 'Wedding')).toEqual([
      '2026-10-01 30000',
      '2026-11-01 false',
      '2026-12-01 20000',
      '2026-12-01 true',
    ]);
  });
});
