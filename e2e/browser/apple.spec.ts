import { startAppleStandIn } from '@cashflow/server/features/apple/testing/standIn';
import { startTestServer } from '@cashflow/server/testing/server';
import { expect, test } from '@playwright/test';
import { button, field } from './support/transactions';

test('Sign in with Apple goes through the server’s callback to a new account', async ({ page }) => {
  const apple = await startAppleStandIn();
  const server = await startTestServer({ env: apple.env });
  try {
    await page.goto(`${server.url}/app/profile`);
    const opening = page.waitForEvent('popup');
    await button(page, 'Sign in with Apple').click();
    await button(await opening, 'Continue').click();
    await expect(field(page, 'Name')).toHaveValue('Test User');
    await expect(page.getByText(/@privaterelay\.appleid\.com/)).toBeVisible();
  } finally {
    await page.close();
    await server.close();
    await apple.close();
  }
});
