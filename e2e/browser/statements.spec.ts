import { expect, test } from './support/fixtures';
import { button, doubleTap, field, pickFile, radio } from './support/transactions';

/** A year as a German bank saves it: Windows text, title rows, semicolons and decimal commas. */
function yearOfBanking() {
  const months = Array.from({ length: 12 }, (_, index) => `${String(index + 1).padStart(2, '0')}.2024`);
  const rows = months.flatMap((month) => [
    `01.${month};Müller & Söhne GmbH;Gehalt;2.500,00`,
    `05.${month};LIDL SAGT DANKE 4411;;-62,40`,
    `12.${month};PAYPAL *SPOTIFY;;-10,99`,
    `20.${month};SHELL 0412 KÖLN;;-55,00`,
  ]);
  const title = ['Umsätze Girokonto', '', 'Buchungstag;Empfänger;Verwendungszweck;Betrag (EUR)'];
  return Buffer.from([...title, ...rows].join('\r\n'), 'latin1');
}

test("a new user goes from a bank's file to a year of trends with logos", async ({ page, openApp }) => {
  await openApp();
  await field(page, 'Name').fill('Home');
  await button(page, /^Currency/).click();
  await radio(page, /^EUR/).click();
  await button(page, 'Create ledger').click();
  await button(page, 'Import a statement').click();
  await pickFile(page, 'Choose a file', 'umsaetze.csv', yearOfBanking());
  await expect(page.getByText('Müller & Söhne GmbH').first()).toBeVisible();
  await button(page, 'Import 48 transactions').click();
  await expect(page.getByText('48 transactions added to Home')).toBeVisible();

  await button(page, 'See trends').click();
  await expect(button(page, /^Net, \+€28,459\.32/)).toBeVisible();
  await button(page, /^Groceries.*€748\.80/).click();
  await expect(button(page, /^Lidl/).first().getByTestId('merchant-logo')).toBeVisible();
});

test('an unclear file is asked about, corrected, imported once and undone', async ({
  page,
  ledger,
  user,
  openApp,
}) => {
  const rows = [
    '03/04/2024,Bakery,1 High Street,2.50',
    '04/05/2024,Florist,2 Station Road,12.00',
    'n/a,Kiosk,,1.00',
  ];
  const file = Buffer.from(['When,Shop,Branch address,Paid', ...rows].join('\n'));
  const transactions = async () =>
    (await user.rows(ledger.id, 'transaction')).filter(({ deletedAt }) => !deletedAt);
  await openApp('/import');
  await pickFile(page, 'Choose a file', 'scan.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('A PDF cannot be imported');

  await pickFile(page, 'Change file', 'card.csv', file);
  await doubleTap(page, button(page, 'Day first: 3 April 2024'));
  await button(page, 'Money out').click();
  await expect(page.getByText('Row 4: “n/a” is not a date')).toBeVisible();
  await button(page, /^Correct the columns/).click();
  await button(page, 'Description, Branch address').click();
  await radio(page, /^Shop/).click();
  await expect(page.getByText('Florist')).toBeVisible();
  await button(page, /^Account, Credit card/).click();
  await field(page, 'Account name').fill('Visa');
  await button(page, 'Save').click();
  await expect(button(page, /^Account, Visa/)).toBeVisible();
  await button(page, 'Import 2 transactions').click();
  await button(page, 'Import another file').click();
  expect(await transactions()).toContainEqual(
    expect.objectContaining({
      date: '2024-04-03',
      type: 'expense',
      merchantName: 'Bakery',
      bankText: 'Bakery\n1 High Street',
      accountId: expect.any(String),
    }),
  );

  await pickFile(page, 'Choose a file', 'card.csv', file);
  await expect(page.getByText('2 already in this ledger')).toBeVisible();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await button(page, 'Cancel import').click();
  await button(page, 'Undo import of card.csv').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('2 transactions removed')).toBeVisible();
  expect(await transactions()).toEqual([]);
});

test('an imported file is not offered to the next ledger', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  await user.createLedger({ name: 'Work' });
  await openApp('/import');
  await pickFile(page, 'Choose a file', 'umsaetze.csv', yearOfBanking());
  await button(page, 'Import 48 transactions').click();
  await button(page, 'See transactions').click();
  await button(page, /^Switch ledger/).click();
  await page.getByRole('dialog').getByText('Work', { exact: true }).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Switch ledger, Work')).toBeVisible();
  await expect(button(page, 'Choose a file')).toBeVisible();
  expect(await user.rows(ledger.id, 'transaction')).toHaveLength(48);
});
