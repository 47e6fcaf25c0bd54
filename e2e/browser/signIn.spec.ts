import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, transactionLine, field, homeFigure, radio, tapKeys } from './support/transactions';

test('a new user signs in, creates a ledger and records a tagged expense', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await field(page, 'Email').fill('not an address');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();

  await page.clock.install();
  const unanswered = new Promise((resolve) => void page.route('**/auth/email/start', resolve, { times: 1 }));
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await button(page, 'Send code').click();
  await expect(page.locator('[aria-busy=true]').getByRole('button', { name: 'Send code' })).toBeDisabled();
  await unanswered;
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took too long')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('Look for the code in the terminal')).toBeVisible();

  const code = server.codeFor(email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await field(page, 'Name').fill('Home');
  await button(page, /^Currency, GBP/).click();
  await page.getByRole('searchbox').fill('euro');
  await radio(page, /^EUR/).click();
  await button(page, 'Create ledger').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  for (const name of ['Income', 'Expense', 'Net'] as const)
    await expect(homeFigure(page, name)).toContainText('€0.00');

  await button(page, 'Add transaction').click();
  for (const control of [field(page, 'Amount'), radio(page, 'Other'), button(page, 'Save')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await tapKeys(page, '12.50');
  await radio(page, 'Groceries').click();
  await field(page, 'Tags').fill('trip');
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Groceries')).toHaveAccessibleName('Groceries, −€12.50, #trip');
  await expect(homeFigure(page, 'Expense')).toContainText('€12.50');
  await expect(homeFigure(page, 'Net')).toContainText('−€12.50');
});

test('a link survives sign-in, and signing out keeps only the appearance', async ({
  page,
  server,
  user,
  ledger,
}) => {
  await user.addTransactions(ledger.id, [{ note: 'Wages', type: 'income' }, { note: 'Bread' }]);
  await page.goto('/app/transactions?type=income');
  await field(page, 'Email').fill(user.email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(server.codeFor(user.email));
  await expect(transactionLine(page, 'Wages')).toBeVisible();
  await expect(transactionLine(page, 'Bread')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await radio(page, 'Dark').click();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();

  await page.goto('/app/?token=stale');
  await expect(page.getByText('That sign-in link is no longer valid.')).toBeVisible();
  await expect(page).not.toHaveURL(/token/);
  await expect(field(page, 'Email')).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(18, 20, 24)');
});
