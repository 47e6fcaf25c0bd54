import { expect, test } from './support/fixtures';
import { button, choice, fromSwitcher } from './support/ledgerSteps';

test('a free user meets the paywall at a second ledger, buys Pro, and keeps their data when it lapses', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await openApp();
  await fromSwitcher(page, 'New ledger');
  await expect(page.getByRole('heading', { name: 'Cashflow Pro' })).toBeVisible();
  await page.goto('/app/ledgers/new?start=trip');
  await expect(page.getByRole('heading', { name: 'Cashflow Pro' })).toBeVisible();

  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no purchase to restore')).toBeVisible();
  for (const [outcome, message] of [
    ['cancel', 'Purchase cancelled'],
    ['failure', 'You were not charged'],
  ] as const) {
    await page.getByLabel('The next purchase').selectOption(outcome);
    await button(page, 'Subscribe').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  expect((await user.get('/ledgers')).user.isPro).toBe(false);
  await page.getByLabel('The next purchase').selectOption('success');
  await button(page, 'Subscribe').click();

  await expect(choice(page, 'Trip')).toBeChecked();
  await page.getByRole('textbox', { name: 'Name' }).fill('home');
  await expect(page.getByText('You already have a ledger called Home')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lisbon');
  await button(page, 'Create ledger').click();
  await expect(button(page, 'Switch ledger, Lisbon')).toBeVisible();
  await expect.poll(async () => (await user.get('/ledgers')).ledgers[1]).toMatchObject({ icon: 'airplane' });
  const [, lisbon] = (await user.get('/ledgers')).ledgers;
  expect((await user.rows(lisbon.id, 'category')).map(({ name }) => name)).toContain('Lodging');

  await button(page, 'Settings').click();
  await button(page, /Pro/).click();
  await page.getByRole('switch', { name: 'Pro entitlement' }).click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await button(page, /^Back$/).click();
  await button(page, /^Back$/).click();
  await expect(button(page, 'Renew Pro')).toBeVisible();
  await expect(button(page, 'Add transaction')).toHaveCount(0);

  await fromSwitcher(page, 'Ledger settings');
  await button(page, 'Make this my default').click();
  await expect(button(page, 'Renew Pro')).toHaveCount(0);
  expect((await user.get('/ledgers')).ledgers).toMatchObject([
    { id: ledger.id, locked: true },
    { locked: false },
  ]);
});
