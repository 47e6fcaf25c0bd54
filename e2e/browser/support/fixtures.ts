import type { TestLedger, TestUser } from '@cashflow/server/testing/client';
import { startTestServer, type TestServer } from '@cashflow/server/testing/server';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

interface Fixtures {
  /** A new user on the free plan, with no ledger. Seed their data through its API methods. */
  user: TestUser;
  /** The user's ledger: "Home", in EUR, with the default categories. */
  ledger: TestLedger;
  /** Signs the user in on `page`, and then goes to a route of the app, such as `/budgets`. */
  openApp: (path?: string) => Promise<void>;
  /** Another device: a page with its own storage, signed in as this user. */
  openDevice: (user: TestUser, path?: string) => Promise<Page>;
}

export async function signInOn(page: Page, user: TestUser, path?: string) {
  await page.goto(`${user.url}/app/sign-in?token=${user.token}`);
  await page.waitForURL((url) => !url.pathname.includes('sign-in'));
  if (path) await page.goto(`${user.url}/app${path}`);
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ workers: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  user: async ({ server }, provide) => provide(await server.signIn()),
  ledger: async ({ user }, provide) => provide(await user.createLedger()),
  openApp: ({ page, user }, provide) => provide((path) => signInOn(page, user, path)),
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signInOn(page, user, path);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
