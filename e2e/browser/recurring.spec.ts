import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, cutOffApi, transactionLine, field, radio } from './support/transactions';

test('a rule for the last day of the month makes its transactions, and the export matches the app', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const budget = {
    categoryId: ledger.category('Housing'),
    limitMinor: 100_000,
    period: 'monthly',
    anchorDate: '2025-01-01',
  };
  await user.put(`/budgets/${randomUUID()}`, { ledgerId: ledger.id, ...budget });
  await openApp('/settings');
  await button(page, 'Recurring').click();
  await button(page, 'Add recurring transaction').click();
  await field(page, 'Amount (EUR)').fill('950');
  await field(page, 'Note').fill('Rent');
  await field(page, 'Tags').fill('flat');
  await page.getByLabel('Next date').fill('2025-02-28');
  await page.getByRole('switch', { name: 'On the last day of each month' }).click();
  await radio(page, 'Housing').click();
  await page.getByLabel('End date', { exact: true }).fill('2025-01-31');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a date on or after the next one')).toBeVisible();
  await page.getByLabel('End date', { exact: true }).fill('2025-04-30');
  await button(page, 'Save').click();
  await expect(page.getByText('Add 3 transactions now?')).toBeVisible();
  await button(page, 'Add them').click();
  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();

  await button(page, /^Rent/).click();
  await field(page, 'Amount (EUR)').fill('990');
  await button(page, 'Save').click();
  await expect(button(page, /^Rent.*€990\.00/s)).toBeVisible();
  await button(page, 'Back').click();

  const reconnect = await cutOffApi(page);
  await button(page, /^Export JSON/).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await reconnect();
  const download = page.waitForEvent('download');
  await button(page, 'Retry').click();
  const transaction = { amountMinor: 95_000, category: 'Housing', tags: ['flat'], source: 'recurring' };
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    ledgers: [{ name: 'Home' }],
    transactions: ['2025-02-28', '2025-03-31', '2025-04-30'].map((date) => ({ ...transaction, date })),
    budgets: [budget],
    rules: [{ template: { amountMinor: 99_000 }, nextRun: '2025-05-31' }],
  });
  const zip = page.waitForEvent('download');
  await button(page, /^Export CSV/).click();
  expect((await zip).suggestedFilename()).toMatch(/^cashflow-[\d-]+\.zip$/);

  await page.goto('/app/transactions');
  await expect(transactionLine(page, 'Rent')).toHaveCount(3);
  await transactionLine(page, 'Rent').first().click();
  await expect(page.getByText('Added by a schedule: every month.')).toBeVisible();
  await button(page, 'Open').click();
  await button(page, 'Delete recurring transaction').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Added by a schedule.')).toBeVisible();
  await page.goto('/app/recurring');
  await expect(page.getByText('Nothing recurring yet')).toBeVisible();
});
