import { accounts } from '@cashflow/server/features/accounts/tables';
import { connectSandbox } from '@cashflow/server/features/banks/testing/linkPage';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { button, field, radio, transactionLine } from './support/transactions';

async function setTextSize(page: Page, percent: number) {
  const browserSettings = await page.context().newCDPSession(page);
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: Math.round(percent * 0.16) } });
}

/** Runs in the page. Names the amounts that the add button would cover as they scroll past it. */
function amountsInItsPath(addButton: Element) {
  const { left, right } = addButton.getBoundingClientRect();
  const amounts = [...document.querySelectorAll('[data-testid=virtual-list] [dir=auto]')].filter((text) =>
    /^[−+]€[\d.,]+$/.test(text.textContent!),
  );
  const covered = amounts.filter((text) => {
    const box = text.getBoundingClientRect();
    return box.left < right && box.right > left;
  });
  return { seen: amounts.length > 5, covered: covered.map((text) => text.textContent) };
}

test('a scrolled list keeps its amounts clear of the add button, and its header backed', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await user.addTransactions(
    ledger.id,
    Array.from({ length: 40 }, () => ({ note: 'Lunch', amountMinor: 1250 })),
  );
  await openApp('/transactions');
  await transactionLine(page, 'Lunch').first().waitFor();
  expect(await button(page, 'Add transaction').evaluate(amountsInItsPath)).toEqual({
    seen: true,
    covered: [],
  });

  const backing = page.getByTestId('header-backing').filter({ visible: true });
  await expect(backing).toHaveCSS('opacity', '0');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await expect(backing).toHaveCSS('opacity', '1');
  await button(page, 'Add transaction').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('searchbox')).toBeAttached();
  await expect(backing).toHaveCSS('opacity', '1');
});

test('the header is still backed on returning to a scrolled screen', async ({ page, ledger: _, openApp }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await openApp('/settings');
  // The tap comes while the screen is still scrolling, so its last scroll event arrives once it is hidden.
  await button(page, 'Credits').evaluate(async (row: HTMLElement) => {
    const scrolled = new Promise((resolve) =>
      addEventListener('scroll', resolve, { capture: true, once: true }),
    );
    row.scrollIntoView();
    await scrolled;
    setTimeout(() => row.click());
  });
  await page.getByRole('heading', { name: 'Logo credits' }).waitFor();
  await button(page, 'Back').click();
  await expect(button(page, 'Credits')).toBeInViewport();
  await expect(page.getByTestId('header-backing').filter({ visible: true })).toHaveCSS('opacity', '1');
});

test('a section that waits for a pause is drawn at once when it lies in view', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  await user.addTransaction(ledger.id, { merchantKey: 'bakery', merchantName: 'Bakery', amountMinor: 450 });
  await page.setViewportSize({ width: 390, height: 720 });
  await openApp();
  // Until the ledger has synced, the form has no categories to fill its window.
  await transactionLine(page, 'Bakery').waitFor();
  // Someone who keeps tapping never pauses.
  await page.evaluate(() => {
    const later = window.setTimeout;
    window.setTimeout = ((task, ms) => later(task, ms === 1000 ? 600_000 : ms)) as typeof setTimeout;
  });
  await button(page, 'Add transaction').click();
  await expect(radio(page, 'Groceries')).toBeVisible();
  await expect(field(page, 'Merchant')).toHaveCount(0);
  await radio(page, 'Income').click();
  await expect(field(page, 'Merchant')).toBeInViewport();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await page.setViewportSize({ width: 480, height: 1300 });
  await transactionLine(page, 'Bakery').click();
  await button(page, /^Bakery/).click();
  await expect(page.getByRole('heading', { name: 'Bakery' })).toBeVisible();
  await expect(transactionLine(page, 'Bakery')).toBeInViewport();
});

test('selecting among search results moves no row, and the keyboard has no unseen stop', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  await user.createLedger({ name: 'Work' });
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await openApp('/transactions?q=bread');
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('1 transaction');
  const { y } = (await transactionLine(page, 'Bread').boundingBox())!;
  await button(page, 'Select').click();
  expect((await page.getByRole('checkbox', { name: /^Bread/ }).boundingBox())!.y).toBe(y);

  await page.getByRole('button').last().focus();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus:not([role], button, input)')).toHaveCount(0);
});

test('Tab follows the rows after a search, and Back ends a selection first', async ({
  page,
  user,
  ledger,
  openApp,
}) => {
  const notes = ['Apples', 'Bread', 'Cheese', 'Dates', 'Eggs'];
  await user.addTransactions(
    ledger.id,
    notes.map((note, place) => ({ note, date: `2025-03-0${9 - place}` })),
  );
  await openApp();
  await button(page, 'Search transactions').click();
  await page.getByRole('searchbox').fill('eggs');
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('1 transaction');
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('status', { name: 'Total' })).toContainText('5 transactions');
  await transactionLine(page, 'Apples').focus();
  for (const note of notes.slice(1)) {
    await page.keyboard.press('Tab');
    await expect(transactionLine(page, note)).toBeFocused();
  }

  await button(page, 'Select').click();
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  // The app cancels this navigation, so it never finishes.
  page.goBack().catch(() => undefined);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(button(page, 'Select')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Search transactions')).toBeVisible();
});

test('on a small phone, an empty Home has one add button, in view and under its words', async ({
  page,
  ledger: _,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp();
  const words = (await page.getByText('What you spend and earn').boundingBox())!;
  await expect(button(page, 'Add transaction')).toBeInViewport({ ratio: 1 });
  expect((await button(page, 'Add transaction').boundingBox())!.y).toBeGreaterThan(words.y + words.height);
});

test('large text splits no category name and no negative net worth', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  await server.makePro(user);
  await (await connectSandbox(user, ledger.id)).run('purchases');
  await server.db
    .update(accounts)
    .set({ kind: 'loan', balanceMinor: 25_000_000 })
    .where(eq(accounts.ledgerId, ledger.id));
  const subscriptions = (await user.rows(ledger.id, 'category')).find(
    ({ name }) => name === 'Subscriptions',
  )!;
  await user.addTransaction(ledger.id, { categoryId: subscriptions.id, amountMinor: 12_999 });
  await page.setViewportSize({ width: 320, height: 1600 });
  await openApp();

  for (const percent of [115, 130, 200]) {
    await setTextSize(page, percent);
    const isWhole = (screen: string) =>
      expect.poll(() => page.evaluate(layoutFaults), { message: `${screen} at ${percent}%` }).toEqual([]);
    await page.goto('/app/accounts');
    await page
      .getByText(/^−€[\d,]{7,}/)
      .first()
      .waitFor();
    await isWhole('Net worth');
    await page.goto('/app/transactions');
    await transactionLine(page, 'Subscriptions').waitFor();
    await isWhole('Transactions');
    await page.goto('/app/ledger/categories');
    await button(page, 'Reorder').click();
    await button(page, 'Move Subscriptions up').waitFor();
    await isWhole('Reordering');
  }
});
