import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { addExpense, transactionLine } from './support/transactions';

test.use({ serviceWorkers: 'allow' });

const filesKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active?.state), {
      timeout: 60_000,
    })
    .toBe('activated');

test('any address opens with no connection, and only the app’s files are kept', async ({
  page,
  context,
  user,
  ledger,
  openApp,
}) => {
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp();
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  await filesKept(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await context.setOffline(true);
  await page.goto('/');
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  await page.goto('/app/transactions?type=expense');
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  await addExpense(page, '8', 'Transport');
  await expect(transactionLine(page, 'Transport')).toContainText('Not synced');

  await context.setOffline(false);
  await expect(transactionLine(page, 'Transport')).toHaveAccessibleName('Transport, −€8.00');
  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(kept.length).toBeGreaterThan(0);
  expect(kept.filter((url) => !/^\/app\/.*\.\w+$/.test(new URL(url).pathname))).toEqual([]);
});

test('the server’s page comes first, and the kept one when a proxy says that it is down', async ({
  page,
  context,
  ledger,
  openApp,
}) => {
  await openApp();
  await filesKept(page);
  await context.route('**/app/budgets', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.goto('/app/budgets');
  await expect(page.getByRole('button', { name: `Switch ledger, ${ledger.name}` })).toBeVisible();

  await context.route('**/app/', (route) => route.fulfill({ contentType: 'text/html', body: 'Upgraded' }));
  await page.goto('/app/');
  await expect(page.getByText('Upgraded')).toBeVisible();
});
