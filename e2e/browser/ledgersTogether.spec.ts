import { expect, test } from './support/fixtures';
import { button, field, homeFigure, radio, tapKeys, transactionLine } from './support/transactions';

test('a draw is typed in the business, counts as income at home, and is edited and taken apart from there', async ({
  page,
  user,
  openApp,
}) => {
  await user.post('/billing/purchase', { productId: 'pro.yearly' });
  const studio = await user.createLedger({ name: 'Studio', isBusiness: true });
  await user.createLedger({ name: 'Home' });
  await openApp();
  await button(page, 'Add transaction').click();
  await tapKeys(page, '800');
  await radio(page, 'Transfer').click();
  await button(page, /^To, Another account/).click();
  await page.getByRole('dialog').getByRole('radio', { name: /Home/ }).click();
  await page.getByRole('switch', { name: /Income in Home/ }).click();
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'To Home')).toContainText('−€800.00');
  await expect(button(page, /^Costs, €0\.00 this month/)).toBeVisible();

  await button(page, 'Next ledger').click();
  await expect(homeFigure(page, 'Income')).toContainText('€800.00');
  await transactionLine(page, 'From Studio').click();
  await field(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(homeFigure(page, 'Income')).toContainText('€900.00');
  await expect.poll(() => user.rows(studio.id, 'transaction')).toMatchObject([{ amountMinor: 90_000 }]);

  await transactionLine(page, 'From Studio').click();
  await radio(page, 'Income').click();
  await button(page, 'Save').click();
  await button(page, 'Remove').click();
  await expect(transactionLine(page, 'Salary')).toContainText('+€900.00');
  await expect
    .poll(() => user.rows(studio.id, 'transaction'))
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a trip shows its cost against its budget, and remembers the rate of another currency', async ({
  page,
  openApp,
}) => {
  await openApp();
  await field(page, 'Name').fill('Lisbon');
  await button(page, /^Currency, /).click();
  await page.getByRole('dialog').getByRole('radio', { name: /^EUR/ }).click();
  await radio(page, 'Trip').click();
  await field(page, 'Total budget (EUR)').fill('1000');
  await button(page, 'Create ledger').click();

  async function typeInPounds(keys: string) {
    await button(page, 'Add transaction').first().click();
    await tapKeys(page, keys);
    await button(page, 'Paid in EUR').click();
    await page.getByRole('dialog').getByRole('radio', { name: /^GBP/ }).click();
    await radio(page, 'Travel').click();
  }
  await typeInPounds('184');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter a rate greater than 0/)).toBeVisible();
  await field(page, 'Comes to (EUR)').fill('215.28');
  await expect(field(page, 'Rate: 1 GBP in EUR')).toHaveValue('1.17');
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Travel')).toHaveAccessibleName(/^Travel, −€215\.28, £184\.00/);

  await typeInPounds('10');
  await expect(button(page, /^€11\.70 at 1\.17/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Spent in all')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total budget' })).toContainText('€773.02 left');
});
