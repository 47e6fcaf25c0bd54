import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name });
export const choice = (within: Page | Locator, name: string | RegExp) => within.getByRole('radio', { name });
export const dialog = (page: Page, name?: string | RegExp) => page.getByRole('dialog', { name });

export async function switchLedger(page: Page, name: string) {
  await button(page, 'Switch ledger').click();
  await choice(dialog(page, 'Ledgers'), name).click();
}

/** Picks an action in the switcher, such as "Ledger settings". */
export async function fromSwitcher(page: Page, action: string) {
  await button(page, 'Switch ledger').click();
  await button(dialog(page, 'Ledgers'), action).click();
}

export async function drag(page: Page, handle: Locator, by: { x?: number; y?: number }) {
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + (by.x ?? 0), box.y + box.height / 2 + (by.y ?? 0), {
    steps: 10,
  });
  await page.mouse.up();
}
