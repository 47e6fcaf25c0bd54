import { expect, test } from './support/fixtures';
import { button, choice, dialog, switchLedger } from './support/ledgerSteps';

test('transactions found through the history are edited together, moved, and brought back', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work', currency: 'GBP' });
  await user.delete(`/categories/${work.category('Fuel')}`);
  const [lunch] = await user.addTransactions(ledger.id, [
    { date: '2025-03-03', amountMinor: 1250, note: 'Lunch' },
    { date: '2025-03-04', amountMinor: 4000, note: 'Diesel' },
    { date: '2025-01-09', amountMinor: 9000, note: 'Fee', type: 'income' },
  ]);
  const live = async (id: string) =>
    (await user.rows(id, 'transaction'))
      .filter(({ deletedAt }) => !deletedAt)
      .sort((a, b) => a.amountMinor - b.amountMinor);
  const selectAllAnd = async (action: string) => {
    await page.getByRole('button', { name: 'Select', exact: true }).click();
    await button(page, 'Select all').click();
    await button(page.getByRole('toolbar'), action).click();
  };
  await openApp('/ledger/history');
  await expect(page.getByRole('group', { name: 'Net since January 2025' })).toContainText('+€37.50');
  await button(page, 'In 2025: March, −€52.50, €0.00 in, €52.50 out').click();

  await selectAllAnd('Category');
  await choice(dialog(page), 'Fuel').click();
  await expect(page.getByText('2 transactions changed to Fuel')).toBeVisible();
  await selectAllAnd('Tags');
  await page.getByRole('textbox', { name: 'Tags' }).fill('client');
  await button(page, 'Apply').click();
  await expect(page.getByText('Tags changed on 2 transactions')).toBeVisible();

  await selectAllAnd('Move');
  await expect(button(page, 'Fuel · 2 transactions, Add it to Work')).toBeVisible();
  await button(page, 'Move 2').click();
  await expect(page.getByText('Enter a rate greater than 0')).toBeVisible();
  await page.getByRole('textbox', { name: 'Rate' }).fill('0,85');
  await button(page, 'Move 2').click();
  await expect(page.getByText('No matching transactions')).toBeVisible();
  await expect
    .poll(() => live(work.id))
    .toMatchObject([{ amountMinor: 1063, tagIds: [expect.any(String)] }, { amountMinor: 3400 }]);

  await button(page, 'Undo').click();
  await expect.poll(() => live(work.id)).toEqual([]);
  expect(await live(ledger.id)).toMatchObject([
    { id: lunch!.id, categoryId: ledger.category('Fuel') },
    {},
    {},
  ]);

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Diesel/ }).click();
  await button(page.getByRole('toolbar'), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect.poll(() => live(ledger.id)).toMatchObject([{ note: 'Lunch' }, { note: 'Fee' }]);

  await button(page, /^Lunch/).click();
  await button(page, 'Move to another ledger').click();
  await page.getByRole('textbox', { name: 'Amount (GBP)' }).fill('11');
  await button(page, 'Move 1').click();
  await switchLedger(page, 'Work');
  await expect(button(page, /^Lunch, −£11.00/)).toBeVisible();
});
