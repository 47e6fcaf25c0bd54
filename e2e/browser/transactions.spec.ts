import { plusDays } from '@cashflow/core/calendar/dates';
import { change } from '@cashflow/core/sync/operations';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, transactionLine, radio } from './support/transactions';

const rows = (page: Page) => transactionLine(page, '');
const total = (page: Page) => page.getByRole('status', { name: 'Total' });

test('filters and search narrow the list and its total', async ({ page, user, ledger, openApp }) => {
  const tagId = crypto.randomUUID();
  await user.write(change('tag', ledger.id, { id: tagId, name: 'trip' }));
  await user.addTransactions(ledger.id, [
    {
      date: '2025-03-10',
      note: 'Crème brûlée',
      amountMinor: 650,
      categoryId: ledger.category('Eating out'),
      tagIds: [tagId],
    },
    { date: '2025-03-09', merchantName: 'Corner Shop', amountMinor: 2000, bankState: 'pending' },
    { date: '2025-03-08', note: 'Card repayment', reviewState: 'dismissed', isTransfer: true },
    {
      date: '2025-03-01',
      note: 'Wages',
      type: 'income',
      amountMinor: 100_000,
      categoryId: ledger.category('Salary'),
    },
    { date: '2025-02-20', note: 'Bread', amountMinor: 300, categoryId: ledger.category('Groceries') },
  ]);
  await page.clock.setSystemTime('2025-03-15T12:00:00Z');
  await openApp();
  await button(page, 'Search transactions').click();
  await expect(rows(page)).toHaveCount(5);
  await expect(transactionLine(page, 'Card repayment')).toContainText('Transfer');
  await expect(transactionLine(page, 'Corner Shop')).toContainText('Pending');
  await expect(total(page)).toContainText('+€990.50');

  const expectOnly = async (title: string) => {
    await expect(rows(page)).toHaveCount(1);
    await expect(transactionLine(page, title)).toBeVisible();
  };
  for (const [words, title] of [
    ['BRULEE creme', 'Crème'],
    ['corner', 'Corner Shop'],
  ] as const) {
    await page.getByRole('searchbox').fill(words);
    await expectOnly(title);
  }
  await page.getByRole('searchbox').fill('%');
  await button(page, 'Show all').click();

  await radio(page, 'February 2025').click();
  await expectOnly('Bread');
  await expect(total(page)).toContainText('−€3.00');
  await radio(page, 'All time').click();

  for (const [part, choice, title] of [
    ['Category', 'Groceries', 'Bread'],
    ['Category', 'Uncategorised', 'Corner Shop'],
    ['Tag', 'trip', 'Crème'],
    ['Status', 'Pending', 'Corner Shop'],
    ['Status', 'Transfers', 'Card repayment'],
  ] as const) {
    await button(page, 'Filters').click();
    await button(page, new RegExp(`^${part}, `)).click();
    await radio(page, choice).click();
    await button(page, 'Done').click();
    await expectOnly(title);
    await button(page, /^Remove filter/).click();
  }

  await button(page, 'Filters').click();
  await radio(page, 'Expense').click();
  await page.getByLabel('From', { exact: true }).fill('2025-02-01');
  await page.getByLabel('To', { exact: true }).fill('2025-03-05');
  await button(page, 'Done').click();
  await expectOnly('Bread');
  await page.reload();
  await expectOnly('Bread');
});

test('a long list scrolls to its end and back, and rows are swiped away or selected', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const count = 600;
  await user.addTransactions(
    ledger.id,
    Array.from({ length: count }, (_, index) => ({
      note: `Item ${index}.`,
      date: plusDays('2025-03-10', -Math.ceil(index / 7)),
    })),
  );
  await page.clock.setSystemTime('2025-03-15T12:00:00Z');
  await openApp();
  await button(page, 'View all').click();
  await expect(total(page)).toContainText('600 transactions');

  const scrollUntil = (pixels: number, title: string) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, pixels);
      await expect(transactionLine(page, title)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  await scrollUntil(20_000, 'Item 599');
  expect(await rows(page).count()).toBeLessThan(60);
  await transactionLine(page, 'Item 599').click({ position: { x: 80, y: 20 } });
  await button(page, 'Cancel').click();
  await expect(transactionLine(page, 'Item 599')).toBeInViewport();
  await scrollUntil(-20_000, 'Item 0');

  await transactionLine(page, 'Item 0').hover();
  const { y } = (await transactionLine(page, 'Item 0').boundingBox())!;
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(120, y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(transactionLine(page, 'Item 0')).toBeHidden();
  await button(page, 'Undo').click();

  await transactionLine(page, 'Item 0').hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole('checkbox', { name: /^Item 0/ })).toBeChecked();
});
