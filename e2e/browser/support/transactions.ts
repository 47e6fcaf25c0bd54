import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });

/** A row of a transaction list, by the start of its title. */
export const transactionLine = (page: Page, title: string) =>
  button(page, new RegExp(`^${title}[^,]*, [−+]`));
export const homeFigure = (page: Page, name: 'Income' | 'Expense' | 'Net') =>
  button(page, new RegExp(`^${name}, .* this month`));

export async function tapKeys(page: Page, keys: string) {
  for (const key of keys) await button(page, /\d/.test(key) ? key : 'Decimal separator').click();
}

/** Taps one spot twice, and returns when a further tap would count as a new one. */
export async function doubleTap(page: Page, target: Locator) {
  await target.click();
  await page.waitForTimeout(100);
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(500);
}

export async function pickFile(page: Page, trigger: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, trigger).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** From a screen with the add button. */
export async function addExpense(page: Page, amount: string, category: string) {
  await button(page, 'Add transaction').click();
  await tapKeys(page, amount);
  await radio(page, category).click();
  await button(page, 'Save').click();
}

// In the page, since a request that `page.route` holds during a reload slips through.
function blockApiWhileCutOff() {
  const send = window.fetch;
  window.fetch = (url, init) =>
    localStorage.getItem('cutOff') && !String(url).includes('/app/')
      ? Promise.reject(new TypeError('Failed to fetch'))
      : send(url, init);
}

/** The page itself still loads, as an installed app would. Returns a function that lets the API through again. */
export async function cutOffApi(page: Page) {
  await page.addInitScript(blockApiWhileCutOff);
  await page.evaluate(blockApiWhileCutOff);
  await page.evaluate(() => localStorage.setItem('cutOff', 'yes'));
  return () =>
    page.evaluate(() => {
      localStorage.removeItem('cutOff');
      window.dispatchEvent(new Event('online'));
    });
}
