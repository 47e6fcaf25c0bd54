import { change } from '@cashflow/core/sync/operations';
import type { TestLedger, TestUser } from '@cashflow/server/testing/client';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button } from './support/ledgerSteps';

const NOW = '2025-02-10T12:00:00Z';

test.beforeEach(async ({ server, page }) => {
  server.setNow(NOW);
  await page.clock.install({ time: NOW });
});
test.afterEach(({ server }) => server.setNow());

/** Headless Chromium has no notifications, so this stands in for the browser's prompt and its tray. */
async function standInForNotifications(page: Page, answer: NotificationPermission) {
  const seen = { prompts: 0, titles: [] as string[] };
  await page.exposeFunction('notePrompt', () => void seen.prompts++);
  await page.exposeFunction('noteShown', (title: string) => void seen.titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static get permission() { return localStorage.getItem('test-permission') ?? 'default'; }
    static async requestPermission() { localStorage.setItem('test-permission', '${answer}'); await notePrompt(); }
    constructor(title) { noteShown(title); }
  }`);
  return seen;
}

function addBudget(user: TestUser, ledger: TestLedger, category: string, fields: object = {}) {
  const monthly = { limitMinor: 10000, period: 'monthly', anchorDate: '2025-01-01' };
  const budget = { ledgerId: ledger.id, categoryId: ledger.category(category), ...monthly, ...fields };
  return user.put(`/budgets/${randomUUID()}`, budget);
}

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function addGroceries(page: Page, amount: string) {
  await button(page, 'Add transaction').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await button(page, 'Save').click();
}

test('one notification arrives when spending reaches the alert', async ({ page, user, ledger, openApp }) => {
  const notifications = await standInForNotifications(page, 'granted');
  const categoryId = ledger.category('Groceries');
  await user.addTransactions(ledger.id, [
    { categoryId, amountMinor: 9000, date: '2024-12-20' },
    { categoryId, amountMinor: 12000, date: '2025-01-20' },
    { categoryId, amountMinor: 7000 },
  ]);
  await openApp();

  await button(page, /^Set a budget/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose a category')).toBeVisible();
  await button(page, 'Category').click();
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await page.getByRole('textbox', { name: 'Limit (EUR)' }).fill('100');
  await expect(shown(page, '€105.00')).toBeVisible();
  await expect(shown(page, 'This limit would have held in 1 of 2 months.')).toBeVisible();
  await page.getByRole('textbox', { name: /^Alert at/ }).fill('80');
  expect(notifications.prompts).toBe(0);
  await button(page, 'Save').click();
  await expect(button(page, 'Budget for Groceries, €30.00 left, 70%')).toBeVisible();

  await addGroceries(page, '15');
  await expect(page.getByRole('progressbar', { name: 'Groceries budget' })).toHaveAttribute(
    'aria-valuenow',
    '85',
  );
  await expect.poll(() => notifications.titles).toEqual(['Groceries budget at 85%']);

  await addGroceries(page, '5');
  await expect.poll(async () => (await user.rows(ledger.id, 'transaction')).length).toBe(5);
  await page.reload();
  await expect(shown(page, 'Groceries budget at 90%')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(shown(page, /budget at/)).toBeHidden();

  await page.context().setOffline(true);
  await addGroceries(page, '15');
  await expect(shown(page, 'Groceries is over budget')).toBeVisible();
  expect(notifications).toEqual({ prompts: 1, titles: ['Groceries budget at 85%'] });
});

test('edits leave finished periods alone, unless one is corrected', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const budget = await addBudget(user, ledger, 'Groceries');
  await user.addTransactions(ledger.id, [
    { categoryId: budget.categoryId, amountMinor: 12000, date: '2025-01-20' },
    { categoryId: budget.categoryId, amountMinor: 5500 },
  ]);
  const setLimit = async (limit: string) => {
    await page.getByRole('textbox', { name: 'Limit (EUR)' }).fill(limit);
    await button(page, 'Save').click();
  };
  await openApp('/budgets');

  await button(page, 'Edit the Groceries budget').click();
  await setLimit('150');
  await expect(button(page, 'Groceries, €55.00 of €150.00, 36%, €95.00 left, €5.00 a day')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, 'Groceries, €120.00 of €100.00, 120%, €20.00 over').click();

  await expect(shown(page, '€120.00 in January 2025')).toBeVisible();
  await expect(shown(page, 'January 2025: €20.00 over')).toBeVisible();
  await expect(shown(page, 'Kept 0 of 1').last()).toBeVisible();
  await expect(button(page, /^February 2025, .*Limit raised from €100.00/)).toBeVisible();
  await button(page, 'Change the limit for January 2025').click();
  await setLimit('130');
  await expect(button(page, /^January 2025, €10.00 under, €120.00 of €130.00/)).toBeVisible();

  await button(page, 'Edit budget').click();
  await page.getByRole('radio', { name: /^Only this period/ }).click();
  await setLimit('200');
  await button(page, 'Edit budget').click();
  await expect(shown(page, 'Back to €150.00 on 1 Mar')).toBeVisible();
  await page.getByRole('switch', { name: /^Running/ }).click();
  await button(page, 'Save').click();
  await button(page, 'Resume').click();
  await expect(button(page, /^February 2025, €145.00 left, €55.00 of €200.00/)).toBeVisible();

  const limits = async () =>
    (await user.get(`/budgets/${budget.id}/history?to=2025-03-01`)).periods.map(
      (period: { limitMinor: number }) => period.limitMinor,
    );
  await expect.poll(limits).toEqual([13000, 20000, 15000]);
  await button(page, /^January 2025, €10.00 under/).click();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€120.00');
});

test('with notifications refused, alerts show in the app', async ({ page, user, ledger, openApp }) => {
  const notifications = await standInForNotifications(page, 'denied');
  const { categoryId } = await addBudget(user, ledger, 'Groceries');
  await addBudget(user, ledger, 'Travel', { anchorDate: '2025-03-01' });
  await addBudget(user, ledger, 'Fuel', { period: 'weekly' });
  await openApp('/budgets');
  await expect(shown(page, /^Starts 1 Mar/)).toBeVisible();

  await button(page, 'Add budget').click();
  await expect(page.getByRole('heading', { name: 'Cashflow Pro' })).toBeVisible();
  await page.goBack();

  await button(page, 'Edit the Groceries budget').click();
  await page.getByRole('textbox', { name: /^Alert at/ }).fill('50 %');
  await button(page, 'Save').click();
  await user.addTransaction(ledger.id, { categoryId, amountMinor: 11000 });
  await expect(shown(page, /€110.00 of €100.00. Notifications are blocked/)).toBeVisible();

  await page.goto('/app/settings');
  await expect(shown(page, 'Blocked on this device')).toBeVisible();
  expect(notifications).toEqual({ prompts: 1, titles: [] });
});

test('a budget moves to payday with rollover, offline, and is deleted', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const budget = await addBudget(user, ledger, 'Groceries', { rollover: true, alertPercent: 50 });
  await user.addTransaction(ledger.id, {
    categoryId: budget.categoryId,
    amountMinor: 7000,
    date: '2025-01-20',
  });
  const { categoryId: fuel } = await addBudget(user, ledger, 'Fuel', { rollover: true });
  await user.addTransaction(ledger.id, { categoryId: fuel, amountMinor: 25000, date: '2025-01-20' });
  await openApp('/budgets');
  await expect(shown(page, '€100.00 limit + €30.00 carried over')).toBeVisible();
  await expect(
    button(page, 'Fuel, €0.00 spent, €50.00 over, €100.00 limit − €150.00 overspent earlier'),
  ).toBeVisible();
  await button(page, 'Edit the Fuel budget').click();
  await button(page, 'Delete budget').click();
  await button(page, /^Delete$/).click();

  await page.context().setOffline(true);
  await button(page, 'Edit the Groceries budget').click();
  await expect(shown(page, /spending reaches 50% of the limit with rollover/)).toBeVisible();
  await page.getByRole('combobox', { name: 'Period' }).selectOption('custom');
  await page.getByRole('textbox', { name: 'Days in each period' }).fill('400');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a whole number from 1 to 365')).toBeVisible();
  await page.getByRole('textbox', { name: 'Days in each period' }).fill('14');
  await expect(page.getByLabel('Start date')).toHaveValue('2025-02-11');
  await expect(page.getByRole('textbox', { name: 'Limit (EUR)' })).toHaveValue('46.00');
  await page.getByLabel('Start date').fill('2025-02-07');
  await expect(shown(page, /^1 Feb – 6 Feb becomes a finished period, with its share/)).toBeVisible();
  await page.getByLabel('Start date').fill('2025-02-14');
  await expect(shown(page, /^The old cycle and limit run until 13 Feb/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Monthly · 4 days left')).toBeVisible();

  await page.context().setOffline(false);
  const periods = async () => (await user.get(`/budgets/${budget.id}/history?to=2025-02-14`)).periods;
  await expect
    .poll(periods)
    .toMatchObject([{ end: '2025-01-31' }, { end: '2025-02-13' }, { end: '2025-02-27' }]);

  await button(page, 'Edit the Groceries budget').click();
  await expect(shown(page, /This cycle and limit begin with 14 Feb – 27 Feb/)).toBeVisible();
  await button(page, 'Delete budget').click();
  await button(page, /^Delete$/).click();
  await expect(shown(page, 'No budgets yet')).toBeVisible();
});

test('a budget that is deleted on another device cannot be saved into nothing', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const { id } = await addBudget(user, ledger, 'Groceries');
  await openApp('/budgets');
  await button(page, 'Edit the Groceries budget').click();
  await page.getByRole('textbox', { name: 'Limit (EUR)' }).fill('150');
  await user.write(change('budget', ledger.id, { id, deletedAt: new Date(NOW).toISOString() }));
  await expect(shown(page, 'This budget is not here')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(shown(page, 'No budgets yet')).toBeVisible();
});

test('covered screens catch up with another device when they come into view', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const { categoryId } = await addBudget(user, ledger, 'Groceries');
  await user.addTransaction(ledger.id, { categoryId, amountMinor: 1000 });
  await openApp('/insights');
  await expect(button(page, /^Expenses, €10.00/)).toBeVisible();
  await page.getByRole('tab', { name: 'Budgets' }).click();
  await button(page, /^Groceries, €10.00 of/).click();
  await button(page, /^February 2025, €90.00 left/).click();

  await user.addTransaction(ledger.id, { categoryId, amountMinor: 500 });
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('€15.00');
  await page.goBack();
  await expect(button(page, /^February 2025, €85.00 left/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Groceries, €15.00 of/)).toBeVisible();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(button(page, /^Expenses, €15.00/)).toBeVisible();
  await expect(button(page, /^Budget for Groceries, .*€85.00 left/)).toBeVisible();
});
