import { change } from '@cashflow/core/sync/operations';
import { expect, test } from './support/fixtures';
import { button, transactionLine, field, homeFigure, radio, tapKeys } from './support/transactions';

test('bad input is explained and kept, and a double tap saves once', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await openApp();
  await button(page, 'Add transaction').click();
  for (const [typed, message] of [
    ['0', 'Enter an amount greater than 0'],
    ['12abc', 'Enter an amount in EUR, such as 12.50'],
    ['1.234', 'EUR has at most 2 decimals'],
    ['99999999999', 'That amount is too large'],
  ] as const) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Save').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await field(page, 'Amount').fill('');
  await radio(page, 'Travel').click();
  await page.keyboard.type('4,444');
  await field(page, 'Note').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(page.getByText('Use at most 200 characters')).toBeVisible();
  await field(page, 'Note').fill('Flights');

  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  // The app cancels this navigation, so it never finishes.
  page.goBack().catch(() => undefined);
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(field(page, 'Note')).toHaveValue('Flights');

  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(transactionLine(page, 'Flights')).toHaveAccessibleName('Flights, −€4,444.00, Travel');
  await expect.poll(() => user.rows(ledger.id, 'transaction')).toMatchObject([{ amountMinor: 444400 }]);
});

test('an edit keeps what another device changed meanwhile, and deleting asks first', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await user.write(change('tag', ledger.id, { id: crypto.randomUUID(), name: 'Café' }));
  const { id } = await user.addTransaction(ledger.id, { note: 'Lunch', bankText: 'POS 0412 CANTEEN' });
  await openApp();
  await transactionLine(page, 'Lunch').click();
  await expect(page.getByText('POS 0412 CANTEEN')).toBeVisible();
  await user.put(`/transactions/${id}`, { note: 'Dinner' });
  await page.setViewportSize({ width: 320, height: 568 });
  await field(page, 'Amount').click();
  await radio(page, 'Other').scrollIntoViewIfNeeded();
  await expect(field(page, 'Amount')).not.toBeInViewport();
  await tapKeys(page, '7.5');
  await expect(field(page, 'Amount')).toBeInViewport();
  await field(page, 'Tags').fill('cafe');
  await button(page, 'Add tag Café').click();
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Dinner')).toHaveAccessibleName('Dinner, −€7.50, Uncategorised · #Café');

  await transactionLine(page, 'Dinner').click();
  await button(page, 'Delete transaction').click();
  await button(page, 'Delete').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€0.00');
  await button(page, 'Undo').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€7.50');
});

test.describe('on a German phone in New York', () => {
  test.use({ locale: 'de-DE', timezoneId: 'America/New_York' });

  test('the form follows the evening’s date, the locale and each ledger’s decimals', async ({
    page,
    server,
    user,
    openApp,
  }) => {
    await server.makePro(user);
    const timeZone = 'America/New_York';
    const cases = [
      { ledger: await user.createLedger({ timeZone }), keys: '86,40', amountMinor: 8640 },
      {
        ledger: await user.createLedger({ name: 'Amman', currency: 'JOD', timeZone }),
        keys: '1,234',
        amountMinor: 1234,
      },
      {
        ledger: await user.createLedger({ name: 'Tokyo', currency: 'JPY', timeZone }),
        keys: '1500',
        amountMinor: 1500,
      },
    ];
    await page.clock.setSystemTime('2025-04-30T21:08:00-04:00');
    await openApp();

    for (const { ledger, keys, amountMinor } of cases) {
      await button(page, 'Add transaction').click();
      await expect(page.getByLabel('Date')).toHaveValue('2025-04-30');
      await radio(page, 'Groceries').click();
      await button(page, 'Ledger, Home').click();
      await radio(page, new RegExp(`^${ledger.name}`)).click();
      await tapKeys(page, keys);
      await expect(field(page, 'Amount')).toHaveValue(keys);
      await expect(button(page, 'Decimal separator')).toHaveCount(ledger.currency === 'JPY' ? 0 : 1);
      await button(page, 'Save').click();
      await expect
        .poll(() => user.rows(ledger.id, 'transaction'))
        .toMatchObject([{ amountMinor, date: '2025-04-30', categoryId: ledger.category('Groceries') }]);
    }
  });
});
