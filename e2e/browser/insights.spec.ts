import { randomUUID } from 'node:crypto';
import { change } from '@cashflow/core/sync/operations';
import type { TestLedger, TestUser } from '@cashflow/server/testing/client';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, choice } from './support/ledgerSteps';

async function seed(user: TestUser, ledger: TestLedger) {
  const groceries = { categoryId: ledger.category('Groceries') };
  const lidl = { ...groceries, merchantKey: 'lidl', merchantName: 'Lidl' };
  const trip = randomUUID();
  await user.write(change('tag', ledger.id, { id: trip, name: 'trip' }));
  await user.addTransactions(ledger.id, [
    { ...lidl, date: '2024-12-03', amountMinor: 12_000 },
    { ...lidl, date: '2025-02-08', amountMinor: 5_000, tagIds: [trip] },
    { ...groceries, date: '2025-02-28', amountMinor: 25_000 },
    { ...groceries, date: '2025-03-01', amountMinor: 1_550, tagIds: [trip] },
    { ...lidl, date: '2025-03-09', amountMinor: 2_450 },
    { date: '2025-03-04', amountMinor: 725 },
    { date: '2025-03-01', amountMinor: 90_000, type: 'income', categoryId: ledger.category('Salary') },
    // None of these belongs in a figure for spending.
    { ...lidl, date: '2025-03-05', amountMinor: 7_777, bankState: 'pending' },
    { ...lidl, date: '2025-02-05', amountMinor: 8_888, reviewState: 'needs_review' },
    { date: '2025-03-06', amountMinor: 333, type: 'income' },
  ]);
}

const cents = (text: string) => Number(/€([\d,.]+)/.exec(text)?.[1]?.replace(/\D/g, ''));

/** Adds up the rows that are listed, rather than trusting the list's own total. */
async function expectListedSum(page: Page, amountMinor: number) {
  const rows = button(page, /^[^,]+, [−+]€/);
  const sum = async () => {
    const names = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel ?? ''));
    return Math.abs(names.reduce((total, name) => total + (name.includes('−€') ? -1 : 1) * cents(name), 0));
  };
  await expect(page.getByRole('status', { name: 'Total' })).toBeVisible();
  await expect.poll(sum).toBe(amountMinor);
  await button(page, 'Back').click();
}

async function expectOpensItsTransactions(figure: Locator, amountMinor: number) {
  await expect(figure).toHaveAccessibleName(new RegExp(`€${(amountMinor / 100).toFixed(2)}`));
  await figure.click();
  await expectListedSum(figure.page(), amountMinor);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2025-03-10T12:00:00Z'));

test('Insights compares the same days, and every figure opens its transactions', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await seed(user, ledger);
  await openApp('/insights');

  await expect(button(page, 'Groceries transactions, €40.00, −20%')).toBeVisible();
  await expectOpensItsTransactions(button(page, /^Net,/), 85_608);
  await expectOpensItsTransactions(button(page, /^Expenses, €/), 4_725);
  await expectOpensItsTransactions(button(page, /^1 Feb – 10 Feb,/), 5_000);
  await expectOpensItsTransactions(button(page, /^Groceries transactions/), 4_000);
  await expectOpensItsTransactions(button(page, /^Uncategorised transactions/), 725);

  await test.step('a slice of the ring is read with one tap, and opens with another', async () => {
    const tapRing = () =>
      page.getByRole('img', { name: /^Expenses by category/ }).click({ position: { x: 194, y: 104 } });
    await tapRing();
    await expectOpensItsTransactions(button(page, /^Total of Groceries/), 4_000);
    await tapRing();
    await expect(page.getByText('20% less than last month')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the flow diagram is locked until Pro, and balances', async () => {
    await expect(button(page, 'Upgrade to Pro')).toBeVisible();
    await server.makePro(user);
    await page.reload();
    const flow = page.getByRole('group', { name: 'Flow diagram' });
    await expectOpensItsTransactions(flow.getByRole('button', { name: 'Salary' }), 90_000);
    await expectOpensItsTransactions(flow.getByRole('button', { name: 'Saved' }), 85_608);
  });

  await test.step('the chosen categories are compared', async () => {
    await button(page, 'Compare').click();
    await page.getByRole('checkbox', { name: 'Groceries' }).click();
    await button(page, 'Done').click();
    await button(page, 'Categories by month: show as a table').click();
    await expect(page.getByRole('table').getByRole('columnheader')).toHaveText(['Period', 'Uncategorised']);
  });

  await test.step('a custom period steps from payday to payday', async () => {
    await button(page, 'More periods').click();
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByLabel('First day').fill('2025-02-25');
    await page.getByLabel('Last day').fill('2025-02-24');
    await page.getByRole('button', { name: 'Show', exact: true }).click();
    await expect(page.getByText('Choose a day on or after the first')).toBeVisible();
    await page.getByLabel('Last day').fill('2025-03-24');
    await page.getByRole('button', { name: 'Show', exact: true }).click();
    await expect(button(page, /^Expenses, €297.25/)).toBeVisible();
    await button(page, 'Previous period').click();
    await expectOpensItsTransactions(button(page, /^Expenses, €/), 5_000);
  });

  await test.step('a link can name the period', async () => {
    await page.goto('/app/insights?from=2024-12-01&to=2025-02-28');
    await expect(button(page, /^Expenses, €420.00/)).toBeVisible();
    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(button(page, 'Net, +€856.08, €906.08 higher than 1 Feb – 10 Feb')).toBeVisible();
    await expect(page).toHaveURL('/app/insights');
  });

  await test.step("a year's figure opens its category by year", async () => {
    await choice(page, 'Year').click();
    await expect(button(page, /^Groceries transactions, €340.00/)).toBeVisible();
    await button(page, /^Trend of Groceries/).click();
    await expect(page.getByText('€340.00 so far this year')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Groceries running total' })).toBeVisible();
    await expect(button(page, /^1 Jan.* 2024, /)).toHaveCount(0);
  });

  await test.step('the flow diagram folds its smallest categories, and unfolds them', async () => {
    const spending = ledger.categories.filter(({ kind }) => kind === 'expense').slice(0, 9);
    await user.addTransactions(
      ledger.id,
      spending.map(({ id }, place) => ({
        categoryId: id,
        date: '2024-06-01',
        amountMinor: 900 - 100 * place,
      })),
    );
    await page.goto('/app/insights?from=2024-06-01&to=2024-06-30');
    const flow = page.getByRole('group', { name: 'Flow diagram' });
    await expect(button(flow, 'Overspent, €45.00')).toBeVisible();
    await button(flow, '3 more…, €6.00').click();
    await expectOpensItsTransactions(button(flow, spending[8]!.name), 100);
    await button(page, 'Show fewer').click();
    await expect(flow.getByRole('button')).toHaveCount(8);
  });
});

test("a category's chart shows the limit that applied then, and reads by mouse and as a table", async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await seed(user, ledger);
  const budget = `/budgets/${randomUUID()}`;
  const terms = { period: 'monthly', anchorDate: '2024-12-01', limitMinor: 10_000 };
  await user.put(budget, { ledgerId: ledger.id, categoryId: ledger.category('Groceries'), ...terms });
  await user.put(budget, { limitMinor: 35_000, effectiveFrom: '2025-02-01' });
  await openApp('/insights');
  await button(page, /^Trend of Groceries/).click();

  await expect(page.getByText('20% less than last month')).toBeVisible();
  await expect(page.getByText('Budget kept 2 of 3 times')).toBeVisible();
  await expect(page.getByText('Average of 3 months€140.00')).toBeVisible();

  const chart = page.getByRole('img', { name: 'Groceries by month' });
  const { width } = (await chart.boundingBox())!;
  await chart.hover({ position: { x: width * 0.38, y: 100 } });
  await expect(button(page, 'December 2024, €120.00, €20.00 over · 1 transaction')).toBeVisible();
  await page.getByText('20% less than last month').hover();
  await expect(button(page, /^March 2025, €40.00, So far/)).toBeVisible();
  await chart.hover({ position: { x: width * 0.38, y: 100 } });
  await expect(button(page, /^December 2024, €120.00, €20.00 over/)).toBeVisible();
  await chart.click({ position: { x: width * 0.38, y: 100 } });
  await expectListedSum(page, 12_000);

  await button(page, 'Groceries by month: show as a table').click();
  await expect(page.getByRole('table').getByRole('row')).toHaveText([
    'PeriodSpentLimit',
    /^March 2025€40.00€350.00So far/,
    /^February 2025€300.00€350.00/,
    /^January 2025€0.00€100.00/,
    /^December 2024€120.00€100.00▲ €20.00 over/,
  ]);
  await expectOpensItsTransactions(button(page, /^February 2025, Spent/), 30_000);
  await expectOpensItsTransactions(button(page, /^Lidl 1 transaction/), 2_450);
  await expectOpensItsTransactions(button(page, /^trip/), 1_550);

  await page.goto(`/app/category/${ledger.category('Groceries')}`);
  const running = page.getByRole('img', { name: 'Groceries running total' });
  await running.hover({ position: { x: width - 5, y: 100 } });
  await expect(button(page, 'February 2025, €300.00')).toBeVisible();

  await user.put(budget, { limitMinor: 12_000, effectiveFrom: '2024-12-01', scope: 'once' });
  await page.goto(`/app/category/${ledger.category('Groceries')}?date=2024-12-31`);
  await expect(page.getByText('Budget kept 1 of 1 timeDecember 2024: On the limit')).toBeVisible();

  await page.goto(`/app/category/${ledger.category('Fuel')}`);
  await expect(page.getByText('Nothing spent in these months.')).toBeVisible();
  await expect(button(page, 'Set a budget')).toBeVisible();
  await expect(page.getByText('Running total')).toHaveCount(0);

  await test.step('rollover carries nothing from before the first transaction', async () => {
    const fuel = { categoryId: ledger.category('Fuel'), anchorDate: '2024-11-01', rollover: true };
    await user.put(`/budgets/${randomUUID()}`, { ledgerId: ledger.id, ...terms, ...fuel });
    await expect(button(page, /^December 2024, €100.00 under, €0.00 of €100.00$/)).toBeVisible();
    await expect(button(page, /^November 2024, /)).toHaveCount(0);
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a sideways drag reads the chart, and an upward one scrolls the screen', async ({
    page,
    user,
    ledger,
    openApp,
  }) => {
    await seed(user, ledger);
    await openApp(`/category/${ledger.category('Groceries')}`);
    const chart = page.getByRole('img', { name: 'Groceries by month' });
    await expect(page.getByText('Top merchants')).toBeAttached();
    const box = (await chart.boundingBox())!;
    const [x, y] = [box.x + box.width * 0.8, box.y + 100];
    const devtools = await page.context().newCDPSession(page);
    const drag = async (dx: number, dy: number) => {
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
      for (let step = 1; step <= 8; step++) {
        const touchPoints = [{ x: x + (dx * step) / 8, y: y + (dy * step) / 8 }];
        await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };

    await drag(-box.width * 0.42, 0);
    await expect(button(page, /^December 2024, €120.00/)).toBeVisible();

    const february = { position: { x: box.width * 0.68, y: 100 } };
    await chart.tap(february);
    await expect(button(page, /^February 2025, €300.00/)).toBeVisible();
    await chart.tap(february);
    await expectListedSum(page, 30_000);

    await chart.hover();
    await drag(0, -200);
    await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(box.y - 100);
  });
});

test('a category with only transactions dated ahead is not called unchanged', async ({
  user,
  ledger,
  page,
  openApp,
}) => {
  await user.addTransactions(ledger.id, [
    { date: '2025-02-01', amountMinor: 500 },
    { date: '2025-03-20', amountMinor: 1_400, categoryId: ledger.category('Health') },
  ]);
  await openApp('/insights');
  await expect(button(page, 'Health transactions, €14.00, €14.00 ahead')).toBeVisible();

  await choice(page, 'Income').click();
  await expect(page.getByText(/in this period/)).toHaveText(['No income in this period']);
});
