import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, choice, dialog, drag, fromSwitcher } from './support/ledgerSteps';

test('switching works by swipe and by pill, offline, keeps the tab, and never mixes two ledgers', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work', currency: 'GBP' });
  await user.addTransaction(ledger.id, { amountMinor: 1111, categoryId: ledger.category('Groceries') });
  await user.addTransaction(work.id, { amountMinor: 2222, categoryId: work.category('Travel') });
  await openApp();
  await expect(button(page, 'Expense, €11.11 this month')).toBeVisible();

  await drag(page, button(page, 'Switch ledger'), { x: -150 });
  await expect(button(page, 'Expense, £22.22 this month')).toBeVisible();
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

  await test.step("the carousel's last page offers templates, and no other ledger's figures", async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, 'Next ledger').click();
    await button(page, 'Next ledger').click();
    await expect(button(page, /^Expense, .* this month/)).toHaveCount(0);
    await button(page, /^\W*Blank/).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Shed');
    await button(page, 'Create ledger').click();
    await fromSwitcher(page, 'Ledger settings');
    await button(page, 'Categories').click();
    await expect(page.getByText('No expense categories')).toBeVisible();
  });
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
  await user.addTransaction(ledger.id, { amountMinor: 500 });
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
  await expect(page.getByRole('group', { name: 'Net in GBP' })).toContainText('£0.00');
  await choice(page, 'EUR').click();
  await expect(page.getByRole('group', { name: 'Net in EUR' })).toContainText('−€5.00');
  await button(page, 'Reorder').click();
  await button(page, 'Move Cottage up').click();
  await button(page, 'Done').click();
  await expect.poll(names).toEqual(['Cottage', 'Home']);

  await button(page, /^Cottage/).click();
  await button(dialog(page), 'Make this my default').click();
  await button(page, /^Cottage.*Default/).click();
  await button(dialog(page), 'Archive').click();
  await expect.poll(async () => (await user.get('/ledgers')).user.defaultLedgerId).toBe(ledger.id);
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
  await expect(page.getByRole('heading', { name: 'Your first ledger' })).toBeVisible();
  await button(page, 'Restore Home').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
});
