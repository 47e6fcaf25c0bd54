import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, choice, dialog, drag, fromSwitcher } from './support/ledgerSteps';

test('categories and tags are managed, and a replacement takes over at once', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const [food, cafe] = [ledger.category('Groceries'), ledger.category('Eating out')];
  const [trip, travel] = [randomUUID(), randomUUID()];
  const budget = { id: randomUUID(), ledgerId: ledger.id, categoryId: food, limitMinor: 20_000 };
  await user.write(
    change('category', ledger.id, { id: food, name: 'Food' }, { id: cafe, name: 'Cafe' }),
    change('tag', ledger.id, { id: trip, name: 'trip' }, { id: travel, name: 'travel' }),
    ...newBudgetChanges(
      { ...budget, period: 'monthly', anchorDate: '2025-01-01' },
      { today: '2025-01-01', now: ledger.createdAt },
    ),
  );
  await user.addTransactions(ledger.id, [
    { amountMinor: 7000, categoryId: food, tagIds: [trip] },
    { amountMinor: 3000, categoryId: cafe, tagIds: [travel] },
  ]);
  const name = page.getByRole('textbox', { name: 'Name' });
  const stored = async () => (await user.get(`/ledgers/${ledger.id}/categories`)).categories;
  await openApp();
  await fromSwitcher(page, 'Ledger settings');

  await button(page, 'Tags').click();
  await button(page, /^travel/).click();
  await name.fill('#TRIP');
  await button(page, 'Save').click();
  await button(dialog(page), 'Merge').click();
  await button(page, /^trip 2 transactions/).click();
  await name.fill('holiday');
  await button(page, 'Save').click();
  await button(page, /^holiday/).click();
  await button(page, 'Delete tag').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByText('No tags yet')).toBeVisible();
  await button(page, /^Back$/).click();

  await button(page, 'Categories').click();
  await button(page, 'Add category').click();
  await name.fill('food');
  await button(page, 'Save').click();
  await expect(page.getByText('There is already a category called Food')).toBeVisible();
  await name.fill('Pets');
  await button(page, /^Icon/).click();
  await page.getByRole('searchbox').fill('vet');
  await choice(page, 'Paw').click();
  await choice(page, 'brown').click();
  await button(page, 'Save').click();
  await button(page, 'Fuel').click();
  await page.getByRole('switch', { name: 'Archived' }).click();
  await button(page, 'Save').click();
  await button(page, 'Reorder').click();
  await drag(page, page.getByTestId('drag-handle').first(), { y: 115 });
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await stored()).slice(0, 4))
    .toMatchObject([
      { name: 'Cafe' },
      { name: 'Transport' },
      { name: 'Food' },
      { name: 'Fuel', archived: true },
    ]);
  expect((await stored()).at(-1)).toMatchObject({ name: 'Pets', icon: 'paw', color: '#A1724E' });

  await page.context().setOffline(true);
  await button(page, 'Cafe').click();
  await button(page, 'Delete category').click();
  await expect(page.getByText('1 transaction', { exact: true })).toBeVisible();
  await button(page, 'Delete category').click();
  await expect(page.getByText('Choose a replacement')).toBeVisible();
  await button(page, 'Replace with').click();
  await choice(page, 'Food').click();
  await button(page, 'Delete category').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Categories' })).toBeVisible();
  await button(page, /^Back$/).click();
  await button(page, /^Back$/).click();
  await page.getByRole('tab', { name: 'Budgets' }).click();
  await expect(button(page, /^Food.*€100(\.00)? of €200/)).toBeVisible();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(button(page, 'Food transactions, €100.00')).toBeVisible();
});
