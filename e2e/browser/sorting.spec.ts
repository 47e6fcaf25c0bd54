import { importTexts } from '@cashflow/server/features/merchants/testing/importTexts';
import { expect, test } from './support/fixtures';
import { button, cutOffApi, doubleTap, field, radio, tapKeys, transactionLine } from './support/transactions';

test('uncategorised spending is sorted offline, one merchant even for a double tap, with undo', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  const quuxly = { bankText: `SQ *QUUXLY${' 4821482'.repeat(8)}`, amountMinor: 6000 };
  await importTexts(server.services, ledger.id, ['SQ *ZORBLAT', 'SQ *ZORBLAT', quuxly, 'LIDL GB', 'LIDL GB']);
  await openApp();
  await expect(transactionLine(page, 'Quuxly').getByTestId('merchant-initials')).toHaveText('Q');
  await button(page, /^80% of spending is uncategorised/).click();
  const reconnect = await cutOffApi(page);
  const merchant = page.getByTestId('unsorted-merchant');

  await expect(merchant).toContainText('Quuxly');
  const withLongText = await merchant.boundingBox();
  await doubleTap(page, button(page, 'Transfer'));
  await expect(merchant).toContainText('Zorblat');
  expect((await merchant.boundingBox())?.height).toBe(withLongText?.height);
  await button(page, 'Undo').click();
  await expect(merchant).toContainText('Quuxly');
  await doubleTap(page, radio(page, 'Housing'));
  await expect(page.getByText('80% of spending sorted')).toBeVisible();
  await button(page, 'New category').click();
  await field(page, 'Name').fill('Climbing');
  await button(page, 'Add and file').click();
  await expect(page.getByText('All sorted')).toBeVisible();
  await button(page, 'Done').click();
  await expect(transactionLine(page, 'Zorblat').first()).toContainText('Climbing');

  await reconnect();
  await expect.poll(async () => (await user.rows(ledger.id, 'category')).length).toBe(19);
  expect(await importTexts(server.services, ledger.id, [quuxly])).toMatchObject([
    { categoryId: ledger.category('Housing') },
  ]);
});

test('the form offers a merchant’s other transactions, suggests merchants, and changes one row alone', async ({
  page,
  server,
  ledger,
  openApp,
}) => {
  await importTexts(server.services, ledger.id, ['SQ *ZORBLAT', 'SQ *ZORBLAT', 'LIDL GB']);
  await openApp();
  await transactionLine(page, 'Zorblat').first().click();
  await radio(page, 'Leisure').click();
  await button(page, 'Save').click();
  await button(page, 'File all').click();
  await expect(transactionLine(page, 'Zorblat')).toContainText(['Leisure', 'Leisure']);

  await button(page, 'Add transaction').click();
  await tapKeys(page, '7');
  await field(page, 'Merchant').fill('spoti');
  await button(page, /^Spotify/).click();
  await expect(radio(page, 'Subscriptions')).toBeChecked();
  await field(page, 'Merchant').fill('zor');
  await button(page, /^Zorblat/).click();
  await expect(radio(page, 'Leisure')).toBeChecked();
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Zorblat')).toHaveCount(3);

  await transactionLine(page, 'Zorblat').last().click();
  await field(page, 'Merchant').fill('spoti');
  await button(page, /^Spotify/).click();
  await button(page, 'Save').click();
  await expect(transactionLine(page, 'Spotify').getByTestId('merchant-logo')).toBeVisible();
  await expect(transactionLine(page, 'Zorblat')).toHaveCount(2);

  await transactionLine(page, 'Lidl').click();
  await field(page, 'Merchant').fill('m&s');
  await expect(radio(page, 'Groceries')).toBeChecked();
  await expect(button(page, /^Marks & Spencer/)).toBeVisible();
  await field(page, 'Merchant').fill('spoti');
  await button(page, /^Spotify/).click();
  await expect(radio(page, 'Subscriptions')).toBeChecked();
});
