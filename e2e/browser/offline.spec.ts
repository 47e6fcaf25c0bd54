import { DAY_MS } from '@cashflow/core/calendar/dates';
import { expect, test } from './support/fixtures';
import { addExpense, button, cutOffApi, transactionLine, field, homeFigure } from './support/transactions';

test('a transaction made offline survives a restart and then reaches a second device', async ({
  page,
  context,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await openApp();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  const second = await openDevice(user);
  await context.setOffline(true);
  await addExpense(page, '8', 'Transport');
  await expect(transactionLine(page, 'Transport')).toContainText('Not synced');
  await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible();

  const reconnect = await cutOffApi(page);
  await context.setOffline(false);
  await page.reload();
  await expect(transactionLine(page, 'Transport')).toContainText('Not synced');
  await expect(homeFigure(page, 'Expense')).toContainText('€8.00');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change on this device never reached the server')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  expect(await user.rows(ledger.id, 'transaction')).toEqual([]);

  await reconnect();
  await expect(transactionLine(page, 'Transport')).toHaveAccessibleName('Transport, −€8.00');
  await expect(transactionLine(second, 'Transport')).toHaveAccessibleName('Transport, −€8.00');
});

test('a refused transaction says why, and can be retried or discarded', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await addExpense(page, '12.50', 'Groceries');
  await addExpense(page, '3.20', 'Transport');
  await expect(transactionLine(page, 'Transport')).toBeVisible();
  await user.put(`/ledgers/${ledger.id}`, { currency: 'JPY' });
  await reconnect();

  await expect(page.getByText('The server refused 2 changes.')).toBeVisible();
  await button(page, 'See why').click();
  await expect(page.getByText('€12.50 · Groceries')).toBeVisible();
  await expect(page.getByText(/JPY/).filter({ visible: true })).toHaveCount(2);
  await button(page, 'Discard').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await user.put(`/ledgers/${ledger.id}`, { currency: 'EUR' });
  await button(page, 'Retry').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await user.rows(ledger.id, 'transaction')).toMatchObject([{ amountMinor: 1250 }]);
});

test('an expired session with no server opens read-only', async ({ page, user, ledger, openApp }) => {
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp();
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  await cutOffApi(page);
  await page.clock.setSystemTime(Date.parse(user.session.expiresAt) + DAY_MS);
  await page.reload();

  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expect(button(page, 'Add transaction')).toBeHidden();
  await transactionLine(page, 'Bread').click();
  await expect(page.getByText('Read-only', { exact: true })).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue(user.email);
});

test('the app opens once a worker from the page before lets go of the database', async ({
  page,
  context,
  ledger,
  openApp,
}) => {
  await context.route('**/holder', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  const holdFiles = `(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const hold = (file) => file.createSyncAccessHandle().catch(() => hold(file));
    self.held = [];
    for await (const file of folder.values()) held.push(await hold(file));
    postMessage('held');
  })()`;
  await openApp();
  await page.goto('/holder');
  const holder = await context.newPage();
  await holder.goto('/holder');
  await holder.evaluate(
    (code) =>
      new Promise((held) => {
        window.worker = new Worker(URL.createObjectURL(new Blob([code])));
        window.worker.onmessage = () => held();
      }),
    holdFiles,
  );

  await page.goto('/app/');
  await page.waitForEvent('load');
  await holder.close();
  await expect(button(page, `Switch ledger, ${ledger.name}`)).toBeVisible();
});
