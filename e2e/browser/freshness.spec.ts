import { plusDays } from '@cashflow/core/calendar/dates';
import { change } from '@cashflow/core/sync/operations';
import { expect, test } from './support/fixtures';
import { switchLedger } from './support/ledgerSteps';
import { button, transactionLine, field, homeFigure } from './support/transactions';

test('a transaction edited offline opens again with the edit', async ({
  page,
  context,
  user,
  ledger,
  openApp,
}) => {
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp();
  await transactionLine(page, 'Bread').click();
  await context.setOffline(true);
  for (const amount of ['21.00', '32.00', '43.00']) {
    await field(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
    await expect(homeFigure(page, 'Expense')).toContainText(amount);
    await transactionLine(page, 'Bread').click();
    await expect(field(page, 'Amount')).toHaveValue(amount);
  }
});

test('an open transaction follows changes from elsewhere until it is edited', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const { id } = await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp(`/transaction/${id}`);
  await expect(field(page, 'Amount')).toHaveValue('10.00');
  await user.write(change('transaction', ledger.id, { id, amountMinor: 4200 }));
  await expect(field(page, 'Amount')).toHaveValue('42.00');

  await field(page, 'Note').fill('Rolls');
  await user.write(change('transaction', ledger.id, { id, amountMinor: 5300 }));
  await user.write(change('transaction', ledger.id, { id, deletedAt: new Date().toISOString() }));
  await expect(page.getByText('This was just deleted')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('Rolls');
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Rolls')).toContainText('€53.00');
});

test('covered screens catch up as they come into view', async ({ page, server, user, ledger, openApp }) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work', currency: 'GBP' });
  await user.addTransaction(work.id, { amountMinor: 700 });
  const { id } = await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp();
  await button(page, 'View all').click();
  await transactionLine(page, 'Bread').click();
  await user.write(change('transaction', ledger.id, { id, amountMinor: 4200 }));
  await expect(field(page, 'Amount')).toHaveValue('42.00');

  await page.goBack();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€42.00');
  await button(page, 'Back').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€42.00');
  await page.getByRole('tab', { name: 'Budgets' }).click();
  await switchLedger(page, 'Work');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(homeFigure(page, 'Expense')).toContainText('£7.00');
});

test('a list that loads another page while it is covered still catches up', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const [first] = await user.addTransactions(
    ledger.id,
    Array.from({ length: 200 }, (_, day) => ({ note: `Item ${day}.`, date: plusDays('2025-12-31', -day) })),
  );
  await openApp('/transactions');
  await transactionLine(page, 'Item 0').click();
  await user.write(change('transaction', ledger.id, { id: first!.id, amountMinor: 4200 }));
  await expect(field(page, 'Amount')).toHaveValue('42.00');
  // A taller window brings the end of the first page within reach.
  await page.setViewportSize({ width: 390, height: 4000 });
  await button(page, 'Cancel').click();
  await expect(transactionLine(page, 'Item 0')).toContainText('€42.00');
});

test('a hidden tab, and what is below the fold, catch up before they are seen', async ({
  page,
  server,
  user,
  ledger,
}) => {
  await server.makePro(user);
  const trip = await user.createLedger({ name: 'Trip' });
  await user.addTransaction(ledger.id, { amountMinor: 1_100, categoryId: ledger.category('Groceries') });
  await user.addTransaction(trip.id, { amountMinor: 2_200, categoryId: trip.category('Groceries') });
  await page.setViewportSize({ width: 390, height: 600 });
  await page.goto(`${user.url}/app/insights?token=${user.token}`);
  await expect(page).toHaveURL(/\/app\/insights$/);
  await expect(button(page, /^Groceries transactions/)).toHaveAccessibleName(/€11\.00/);

  await page.getByRole('tab', { name: 'Home' }).click();
  await switchLedger(page, 'Trip');
  await page.getByRole('tab', { name: 'Insights' }).click();
  // Read once and not awaited, so that a first frame with the other ledger's figure fails.
  expect(await button(page, /^Expenses, €/).getAttribute('aria-label')).toContain('€22.00');
  await page.mouse.wheel(0, 600);
  expect(await button(page, /^Groceries transactions/).getAttribute('aria-label')).toContain('€22.00');
});

test('an app older than its server says so on every tab', async ({ page, user, ledger, openApp }) => {
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp();
  await transactionLine(page, 'Bread').waitFor();
  await page.route('**/ledgers', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'cashflow-data-version': '1' } }),
  );
  await page.reload();
  for (const name of ['Budgets', 'Insights', 'Home']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('status').filter({ hasText: 'Update Cashflow' })).toHaveCount(1);
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
  }
});
