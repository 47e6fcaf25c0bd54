import { connectSandbox } from '@cashflow/server/features/banks/testing/linkPage';
import type { Page, Route } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, transactionLine, field, homeFigure, radio } from './support/transactions';

async function openBankPage(page: Page, name: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, name).click()]);
  await expect(popup.getByText('Test data.')).toBeVisible();
  return popup;
}

test('imports wait in the review tray, and count once accepted', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await openApp('/bank');
  await radio(page, /^Review first/).click();
  await button(page, 'Connect a bank').click();
  await button(page, /^Subscribe for/).click();

  const link = await openBankPage(page, 'Connect a bank');
  await radio(link, /^No transactions/).check();
  await button(link, 'Connect').click();
  await Promise.all([link.waitForEvent('close'), button(link, 'Back to Cashflow').click()]);
  await expect(page.getByRole('group', { name: 'Sandbox Bank' })).toContainText('Connected');

  const controls = await openBankPage(page, 'Test controls');
  await button(controls, 'Two purchases').click();
  await expect(controls.getByRole('status')).toContainText('2 transactions imported');
  await page.goto(`${server.url}/app`);
  await expect(button(page, 'Review tray, 2 transactions')).toBeVisible();
  await expect(homeFigure(page, 'Expense')).toContainText('€0.00');

  await button(page, /^Review tray/).click();
  await button(page, 'Accept Aldi').click();
  await expect(button(page, 'Accept Aldi')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€42.10');

  await button(controls, 'Two identical coffees').click();
  await button(page, 'Review tray, 3 transactions').click();
  await transactionLine(page, 'Spotify').click();
  await field(page, 'Note').fill('Family plan');
  await button(page, 'Save and accept').click();
  await expect(button(page, 'Accept Spotify')).toHaveCount(0);
  await button(page, 'Dismiss Starbucks').first().click();
  await expect(button(page, 'Dismiss Starbucks')).toHaveCount(1);
  await button(page, 'Accept all').click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await button(page, 'Back').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€57.59');
  await expect
    .poll(async () =>
      (await user.rows(ledger.id, 'transaction')).map(({ reviewState }) => reviewState).sort(),
    )
    .toEqual(['accepted', 'accepted', 'accepted', 'dismissed']);
});

test('a hold counts once it posts, and a transfer only once unmarked', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const bank = await connectSandbox(user, ledger.id);
  await bank.run('hold');
  await openApp();
  const row = transactionLine(page, 'Uber Eats');
  await expect(row).toContainText('Pending');
  await expect(homeFigure(page, 'Expense')).toContainText('€0.00');

  await bank.run('post');
  await expect(homeFigure(page, 'Expense')).toContainText('€20.00');
  await expect(row).toHaveCount(1);
  await expect(row).not.toContainText('Pending');

  await bank.run('repayment', 'signOut');
  const signIn = await openBankPage(page, 'Reconnect');
  await button(signIn, 'Sign in again').click();
  await expect(button(page, 'Reconnect')).toHaveCount(0);
  await expect(homeFigure(page, 'Expense')).toContainText('€120.00');
  await expect(homeFigure(page, 'Income')).toContainText('€0.00');

  await page.goto(`${server.url}/app/bank`);
  await button(page, /^Transfers/).click();
  await button(page, /\+€100\.00.*Transfer$/).click();
  await page.getByRole('radio', { name: 'Income', exact: true }).click();
  await button(page, 'Save').click();
  await button(page, 'Only this one').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await page.goto(`${server.url}/app`);
  await expect(homeFigure(page, 'Income')).toContainText('€100.00');
});

test('net worth follows the connected accounts, until the bank is disconnected', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  await (await connectSandbox(user, ledger.id)).run('purchases', 'foreign');
  await openApp('/accounts');
  await expect(page.getByText('€9,645.91')).toBeVisible();
  await expect(button(page, /Credit card/)).toContainText('−€954.09');
  await expect(page.getByText('In CHF, so left out of this EUR ledger')).toBeVisible();

  await button(page, 'Bank connections').click();
  const held = new Promise<Route>((hold) => void page.route('**/connections/*/sync', hold));
  const place = await button(page, 'Disconnect').boundingBox();
  await button(page, 'Sync now').click();
  // A button that moved for its neighbour's spinner would move back under the finger.
  await expect(page.locator('[aria-busy=true]').getByRole('button', { name: 'Sync now' })).toBeDisabled();
  expect(await button(page, 'Disconnect').boundingBox()).toEqual(place);
  await (await held).continue();
  await expect(page.getByText('Up to date')).toBeVisible();
  await button(page, 'Disconnect').click();
  await radio(page, /^Remove its transactions/).click();
  await button(page, 'Disconnect and remove').click();
  await expect(page.getByText('No bank connected')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Connect a bank to track net worth')).toBeVisible();
  expect((await user.rows(ledger.id, 'transaction')).filter(({ deletedAt }) => !deletedAt)).toEqual([]);
});
