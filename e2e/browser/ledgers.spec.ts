import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, choice, dialog, drag, fromSwitcher, switchLedger } from './support/ledgerSteps';

test('a free user meets the paywall at a second ledger, buys Pro, and keeps their data when it lapses', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await openApp();
  await fromSwitcher(page, 'New ledger');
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

  await page.getByRole('textbox', { name: 'Name' }).fill('Lisbon');
  await choice(page, 'Trip').click();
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

test('switching works by swipe and by pill, offline, keeps the tab, and never mixes two ledgers', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work', currency: 'GBP' });
  await user.addEntry(ledger.id, { amountMinor: 1111, categoryId: ledger.category('Groceries') });
  await user.addEntry(work.id, { amountMinor: 2222, categoryId: work.category('Travel') });
  await openApp();
  await expect(button(page, /^Expense this month.*€11.11/)).toBeVisible();

  await drag(page, button(page, 'Switch ledger'), { x: -150 });
  await expect(button(page, /^Expense this month.*£22.22/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Switch ledger, Work')).toBeVisible();
  await page.context().setOffline(true);

  // Leaves Home for Work within the frame in which Home's queries began, and records every paint after it.
  const painted = await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    const press = (label: string) => document.querySelector<HTMLElement>(`[aria-label="${label}"]`)!.click();
    press('Previous ledger');
    await Promise.resolve();
    press('Next ledger');
    const texts: string[] = [];
    while (texts.length < 20 || !texts.at(-1)!.includes('Travel'))
      texts.push((await frame(), document.body.innerText));
    return texts;
  });
  expect(painted.filter((text) => !text.includes('Work') || /11\.11|€|Groceries/.test(text))).toEqual([]);

  await page.getByRole('tab', { name: 'Insights' }).click();
  await button(page, 'Switch ledger, Work').click();
  await expect(choice(page, /Home.*EUR · Owner.*−€11.11/)).toBeVisible();
  await choice(page, /^Home/).click();
  await expect(page.getByRole('tab', { name: 'Insights' })).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, 'Switch ledger, Home')).toBeVisible();
  await expect(page.getByText('€11.11').filter({ visible: true }).first()).toBeVisible();
});

test('a ledger is copied, renamed, relabelled, reordered, archived, deleted and restored', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const budget = { id: randomUUID(), ledgerId: ledger.id, categoryId: ledger.category('Groceries') };
  const terms = { limitMinor: 10_050, period: 'monthly', anchorDate: '2025-01-01' } as const;
  await user.write(
    ...newBudgetChanges({ ...budget, ...terms }, { today: '2025-01-01', now: ledger.createdAt }),
  );
  await user.addEntry(ledger.id, { amountMinor: 500 });
  const names = async () => (await user.get('/ledgers')).ledgers.map(({ name }: { name: string }) => name);
  await openApp();

  await fromSwitcher(page, 'New ledger');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cabin');
  await choice(page, 'Copy').click();
  await button(page, 'Create ledger').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await expect(page.getByText('€100.50').first()).toBeVisible();

  await fromSwitcher(page, 'Ledger settings');
  await button(page, 'Edit Cabin').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Cottage');
  await button(page, 'Save').click();
  for (const [code, outcome] of [
    ['JPY', /100\.50/],
    ['GBP', 'Cottage is now in GBP'],
  ] as const) {
    await button(page, 'Currency').click();
    await page.getByRole('searchbox').fill(code);
    await choice(page, code).click();
    await expect(dialog(page, `Change the currency to ${code}?`)).toContainText('not converted');
    await button(page, 'Change currency').click();
    await expect(page.getByText(outcome).filter({ visible: true }).last()).toBeVisible();
  }

  await fromSwitcher(page, 'All ledgers');
  await expect(page.getByRole('group', { name: 'This month in EUR' })).toContainText('−€5.00');
  await expect(page.getByRole('group', { name: 'This month in GBP' })).toContainText('£0.00');
  await button(page, 'Reorder').click();
  await button(page, 'Move Cottage up').click();
  await button(page, 'Done').click();
  await expect.poll(names).toEqual(['Cottage', 'Home']);

  await button(page, /^Cottage/).click();
  await button(dialog(page), 'Archive').click();
  await button(page, /^Cottage.*Archived/).click();
  await button(dialog(page), 'Ledger settings').click();
  await button(page, 'Bring back').click();

  await button(page, 'Delete ledger').click();
  await page.getByRole('textbox').fill('Cot');
  await button(page, 'Delete ledger').click();
  await expect(page.getByText('Type “Cottage” to confirm')).toBeVisible();
  await page.getByRole('textbox').fill('Cottage');
  await button(page, 'Delete ledger').click();
  await expect(button(page, 'Switch ledger, Home')).toBeVisible();
  await expect.poll(names).toEqual(['Home']);

  await fromSwitcher(page, 'All ledgers');
  await expect(page.getByText('30 days left')).toBeVisible();
  await button(page, 'Restore Cottage').click();
  await expect(button(page, /^Cottage.*GBP/)).toBeVisible();
});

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
  await user.addEntries(ledger.id, [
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

test('entries found through the history are edited together, moved, and brought back', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work', currency: 'GBP' });
  await user.delete(`/categories/${work.category('Fuel')}`);
  const [lunch] = await user.addEntries(ledger.id, [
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
  await button(page, 'March 2025: income €0.00, expense €52.50').click();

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

  await button(page, /^Lunch/).click();
  await button(page, 'Move to another ledger').click();
  await page.getByRole('textbox', { name: 'Amount (GBP)' }).fill('11');
  await button(page, 'Move 1').click();
  await switchLedger(page, 'Work');
  await expect(button(page, /^Lunch, −£11.00/)).toBeVisible();
});

test('a viewer gets no edit controls, and an owner can restore the only ledger from the first step', async ({
  page,
  server,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await server.makePro(user);
  const viewing = await openDevice(await server.addMember(ledger.id, 'viewer'));
  await fromSwitcher(viewing, 'Ledger settings');
  await expect(viewing.getByRole('status').filter({ hasText: 'You are a viewer' })).toBeVisible();
  await expect(button(viewing, /^(Edit Home|Currency|Archive|Delete)/)).toHaveCount(0);
  await button(viewing, 'Categories').click();
  await expect(button(viewing, 'Groceries')).toBeVisible();
  await expect(button(viewing, /^(Add category|Reorder)/)).toHaveCount(0);

  await openApp();
  await fromSwitcher(page, 'Ledger settings');
  await button(page, 'Delete ledger').click();
  await page.getByRole('textbox').fill('home');
  await button(page, 'Delete ledger').click();
  await expect(page.getByRole('heading', { name: 'Create your first ledger' })).toBeVisible();
  await button(page, 'Restore Home').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
});
