import { csv, householdFile } from '@cashflow/server/features/statements/testing/importingLedger';
import { expect, test } from './support/fixtures';
import { button, cutOffApi, homeFigure, pickFile, tapKeys, transactionLine } from './support/transactions';

const today = new Date().toISOString().slice(0, 10);

test('a typed payment and the bank’s count once, and can be parted offline', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await user.addTransactions(ledger.id, [
    { date: today, amountMinor: 4250, note: 'weekly shop' },
    { date: today, amountMinor: 2000, note: 'haircut' },
  ]);
  const file = csv(`${today},TESCO STORES 2841,-42.50`, `${today},SHELL 0412,-20.00`, `${today},LIDL,-7.35`);
  await openApp('/import');
  await pickFile(page, 'Choose a file', 'week.csv', Buffer.from(file));
  await button(page, /^2 rows that you typed/).click();
  await expect(page.getByText(/^Joins your “weekly shop”/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Import 3 transactions').click();
  await button(page, 'Open the review tray').click();
  await expect(page.getByText(/^Is this your “haircut”/)).toBeVisible();
  await button(page, 'Keep both Shell').click();
  await expect(page.getByText('All caught up')).toBeVisible();

  await page.goto('/app');
  await expect(homeFigure(page, 'Expense')).toContainText('€89.85');
  await cutOffApi(page);
  await transactionLine(page, 'Tesco').click();
  await button(page, 'Part them').click();
  await button(page, 'Back').click();
  await expect(homeFigure(page, 'Expense')).toContainText('€132.35');
  await button(page, 'Add transaction').click();
  await tapKeys(page, '7.35');
  await expect(page.getByText(/^Your bank already brought this amount: Lidl/)).toBeVisible();
});

test('a double tap in the review tray decides one row, and the toast names it', async ({
  page,
  user,
  openApp,
}) => {
  const ledger = await user.createLedger({ importMode: 'review' });
  const body = csv(`${today},LIDL,-7.35`, `${today},ALDI,-8.35`);
  await user.fetch(`/ledgers/${ledger.id}/statements`, { method: 'POST', body });
  await openApp('/review');
  await expect(button(page, /^Dismiss /)).toHaveCount(2);
  await button(page, /^Dismiss /)
    .first()
    .dblclick({ delay: 80 });
  await expect(page.getByText(/^Dismissed (Lidl|Aldi)$/)).toBeVisible();
  await expect(button(page, /^Dismiss /)).toHaveCount(1);
});

test('a household’s two files need only the main button', async ({ page, user, openApp }) => {
  await user.createLedger({ currency: 'GBP' });
  await openApp('/import');
  for (const [name, account] of [
    ['card-18m.csv', /^Account, Credit card, New account/],
    ['current-18m.csv', /^Account, Account ••5678, New account · Current or savings/],
  ] as const) {
    await pickFile(page, 'Choose a file', 'download.csv', householdFile(name));
    await expect(button(page, account)).toBeVisible();
    await button(page, /^Import \d+ transactions/).click();
    await button(page, 'Import another file').click();
  }
  await page.goto('/app/insights?from=2026-01-01&to=2026-12-31');
  await expect(button(page, /^Expense.*£39,9\d\d/)).toBeVisible();
});
