import { writeLedger } from '@cashflow/server/writes/ledgerWrite';
import { expect, test } from './support/fixtures';
import { button, field, homeFigure, radio, tapKeys, transactionLine } from './support/transactions';

test('a receipt is split, a part of it is refunded, and each category shows its share', async ({
  page,
  ledger,
  openApp,
}) => {
  await openApp();
  await button(page, 'Add transaction').click();
  await tapKeys(page, '120');
  await radio(page, 'Groceries').click();
  await button(page, 'Split').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Health' }).click();
  await expect(field(page, 'Part for Health')).toBeFocused();
  await page.keyboard.type('130');
  await button(page, 'Save').click();
  await expect(page.getByText('The parts add up to more than the amount.')).toBeVisible();
  await field(page, 'Part for Health').fill('50');
  await radio(page, 'Income').click();
  await radio(page, 'Expense').click();
  await expect(page.getByRole('status', { name: 'The rest' })).toContainText(/Groceries.*€70\.00/);
  await field(page, 'Note').fill('Market');
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Market')).toHaveAccessibleName('Market, −€120.00, Groceries + Health');

  await transactionLine(page, 'Market').click();
  await button(page, 'Record a refund').click();
  await button(page, 'Remove the part for Health').click();
  await field(page, 'Amount').fill('30');
  await button(page, 'Save').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€90.00');
  await expect(homeFigure(page, 'Income')).toContainText('€0.00');

  await page.goto(`/app/transactions?categoryId=${ledger.category('Groceries')}`);
  await expect(button(page, /^Market, −€70\.00, Part of €120\.00/)).toBeVisible();
  await expect(button(page, /^Market, \+€30\.00, Refund · Groceries/)).toBeVisible();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText(/2 transactions.*−€40\.00/);

  await button(page, 'Add transaction').click();
  await tapKeys(page, '5');
  const lineHeight = async () => (await field(page, 'Note').boundingBox())!.height;
  const oneLine = await lineHeight();
  await field(page, 'Note').fill('A long note. '.repeat(15));
  await expect.poll(lineHeight).toBeGreaterThan(oneLine + 40);
  await button(page, 'Save').click();
  await expect(page.getByText('Saved, but these filters hide it')).toBeVisible();
  await button(page, 'Show all').click();
  await expect(transactionLine(page, 'A long note')).toBeVisible();
});

test('transfers are marked for a merchant, and unmarking one side offers the other', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  const broker = { merchantKey: 'broker', merchantName: 'Broker', amountMinor: 20_000 };
  const moved = { isTransfer: true, amountMinor: 30_000 };
  const [, , sent, arrived] = await user.addTransactions(ledger.id, [
    broker,
    broker,
    { ...moved, note: 'Card bill' },
    { ...moved, note: 'Thank you', type: 'income' },
  ]);
  await writeLedger(server.services, { ledgerId: ledger.id }, (write) =>
    write.put('transaction', [
      { id: sent!.id, pairedWith: arrived!.id },
      { id: arrived!.id, pairedWith: sent!.id },
    ]),
  );
  await openApp();
  await expect(homeFigure(page, 'Expense')).toContainText('€400.00');
  await transactionLine(page, 'Broker').first().click();
  await radio(page, 'Transfer').click();
  await page.getByRole('switch', { name: /Always for Broker/ }).click();
  await button(page, 'Save').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€0.00');
  await expect(button(page, /^Broker, −€200\.00, Transfer/)).toHaveCount(2);
  await expect.poll(() => user.rows(ledger.id, 'merchantChoice')).toMatchObject([{ isTransfer: true }]);

  await button(page, 'View all').click();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€700.00 moved in 4 transfers');
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^Card bill/ }).click();
  await button(page, 'Transfer').click();
  await radio(page, /^Not transfers/).click();
  await expect(page.getByText(/paired with Thank you, \+€300\.00/)).toBeVisible();
  await button(page, 'Count both').click();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€300.00 in · €300.00 out');
  await button(page, 'Undo').click();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('4 transfers');
});
