import { plusMonths } from '@cashflow/core/calendar/dates';
import type { TestLedger, TestUser } from '@cashflow/server/testing/client';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button } from './support/ledgerSteps';

const NOW = '2026-01-10T12:00:00Z';

test.beforeEach(async ({ server, page }) => {
  server.setNow(NOW);
  await page.clock.setSystemTime(NOW);
});
test.afterEach(({ server }) => server.setNow());

/** Fifteen steady months with a yearly bill in each November, a dear December and a quick start to January. */
function seed(user: TestUser, ledger: TestLedger) {
  const at = (merchantName: string, category: string, date: string, amountMinor: number) => ({
    merchantName,
    merchantKey: merchantName.toLowerCase(),
    categoryId: ledger.category(category),
    date,
    amountMinor,
  });
  const months = Array.from({ length: 15 }, (_, index) => plusMonths('2024-10-01', index).slice(0, 8));
  return user.addTransactions(ledger.id, [
    ...months.flatMap((month, index) => [
      at('Landlord', 'Housing', `${month}01`, 90_000),
      at('Market', 'Groceries', `${month}08`, 9_000 + (index % 3) * 2_000 - index * 7),
      at('Market', 'Groceries', `${month}19`, 9_000 - index * 11),
    ]),
    ...['2024-11-14', '2025-11-14'].map((date) => at('Insurer', 'Insurance', date, 68_400)),
    ...['12', '22', '23'].map((day) => at('Market', 'Groceries', `2025-12-${day}`, 10_000)),
    { categoryId: ledger.category('Shopping'), date: '2025-12-08', amountMinor: 80_000, note: 'Piano' },
    at('Landlord', 'Housing', '2026-01-01', 90_000),
    ...['02', '05', '09'].map((day) => at('Market', 'Groceries', `2026-01-${day}`, 6_000)),
    { date: '2026-01-04', amountMinor: 2_500 },
  ]);
}

test('a set of budgets comes from history, with a look back and a forecast', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await seed(user, ledger);
  await openApp('/budgets');
  await button(page, 'Suggest budgets').click();
  await page.getByRole('checkbox', { name: 'All spending' }).click();
  await expect(page.getByText(/^The free plan has 3 budgets/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Groceries limit (EUR)' }).fill('200');
  await expect(page.getByText('Would have held in 8 of 12 months.')).toBeVisible();
  await button(page, 'Add 3 budgets').click();

  await expect(button(page, /^Budget for Groceries, Would have held 8 of 12/)).toBeVisible();
  await expect(button(page, /^Budget for Insurance, Would have held 12 of 12/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Groceries, €180.00 of €200.00.*Runs out by 12 Jan/)).toBeVisible();
  await expect(button(page, 'Housing, €900.00 of €900.00, 100%, €0.00 left')).not.toHaveAccessibleName(
    /Runs out/,
  );
  await expect(
    button(page, /^Insurance, .*€114.00 left, €114.00 put by for Insurer in November$/),
  ).toBeVisible();
  await expect(button(page, /^€25.00 outside every budget/)).toBeVisible();
});

test('Insights says why December was dear, and each cause opens its transactions', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await seed(user, ledger);
  await openApp('/insights');
  await button(page, 'Previous period').click();
  await expect(page.getByText('€435.82 more than November 2025')).toBeVisible();
  await expect(button(page, /Piano.*One purchase on 8 Dec.*\+€800.00/)).toBeVisible();
  await expect(button(page, /Insurer.*One purchase before, none now.*−€684.00/)).toBeVisible();
  await page.getByRole('radio', { name: 'Last year' }).click();
  await expect(page.getByText('€1,097.84 more than December 2024')).toBeVisible();
  await button(page, /Market.*More purchases: 5 against 2.*\+€297.84/).click();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€517.48');
  await expect(button(page, 'Remove filter Market')).toBeVisible();
});

test.describe('with its service worker', () => {
  // Headless Chromium refuses the permission, so what the page asks its worker to show is noted instead.
  test.use({ serviceWorkers: 'allow' });

  test('a browser that forbids a page’s own notifications still shows an alert', async ({
    page,
    user,
    ledger,
    openApp,
  }) => {
    const titles: string[] = [];
    await page.exposeFunction('noteShown', (title: string) => void titles.push(title));
    await page.addInitScript(`
      window.Notification = class { static permission = 'granted'; constructor() { throw new TypeError('Illegal constructor'); } };
      ServiceWorkerRegistration.prototype.showNotification = (title) => noteShown(title);`);
    const terms = { categoryId: null, limitMinor: 10_000, period: 'monthly', alertPercent: 80 };
    await user.put(`/budgets/${randomUUID()}`, { ledgerId: ledger.id, ...terms });
    await openApp();
    await page.evaluate('navigator.serviceWorker.ready.then(() => undefined)');
    await user.addTransaction(ledger.id, { amountMinor: 8_500 });
    await expect.poll(() => titles).toEqual(['All spending budget at 85%']);
  });
});
