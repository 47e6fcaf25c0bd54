import { expect, test } from './support/fixtures';
import { button } from './support/transactions';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a failure is logged without its words, outlasts a restart, and is copied from Settings', async ({
  page,
  ledger: _,
  openApp,
}) => {
  await openApp('/settings');
  const error = { code: 'export_failed', message: 'Could not write “Therapy”, €85.00' };
  await page.route('**/export*', (route) => route.fulfill({ status: 422, json: { error } }));
  await button(page, /^Export CSV/).click();
  await expect(page.getByRole('alert')).toContainText('Therapy');

  await page.reload();
  await button(page, /^Copy error log/).click();
  await expect(page.getByRole('status')).toContainText('Error log copied');
  const log = await page.evaluate(() => navigator.clipboard.readText());
  expect(log).toContain('HTTP 422, export_failed');
  expect(log).not.toMatch(/Therapy|€85/);
});
