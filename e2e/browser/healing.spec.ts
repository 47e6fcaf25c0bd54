import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { restoreBackup } from '@cashflow/server/features/backup/restore';
import { writeBackup } from '@cashflow/server/features/backup/write';
import { expect, signInOn, test } from './support/fixtures';
import { addExpense, button, field, homeFigure, transactionLine } from './support/transactions';

/** Takes a backup, and gives the function that restores it. */
async function backUp({ db, services }) {
  const file = join(services.settings.dataDir, `${randomUUID()}.backup`);
  await writeBackup(db, file);
  return () => restoreBackup(db, file, { replace: true });
}

const wake = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

test('what two devices typed after a backup is back after its restore, on the server too', async ({
  page,
  server,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await openApp();
  const devices = [page, await openDevice(user)];
  const restore = await backUp(server);
  await addExpense(devices[0], '11', 'Groceries');
  await addExpense(devices[1], '22', 'Transport');
  for (const device of devices) await expect(homeFigure(device, 'Expense')).toContainText('€33.00');

  await restore();
  for (const device of devices) await wake(device);
  // Whichever notices first puts back both, which leaves the other nothing to say.
  const healer = await Promise.any(
    devices.map(async (device) => {
      await device.getByText('This device put back 2 transactions.').waitFor({ timeout: 45_000 });
      return device;
    }),
  );
  expect((await user.rows(ledger.id, 'transaction')).map(({ amountMinor }) => amountMinor).sort()).toEqual([
    1100, 2200,
  ]);
  await user.addTransaction(ledger.id, { amountMinor: 100 });
  for (const device of devices) await expect(homeFigure(device, 'Expense')).toContainText('€34.00');
  await button(healer, 'OK').click();
  await expect(healer.getByText('This device put back')).toBeHidden();
});

test('a device that the server does not know keeps its copy and uploads it, and a deleted account erases it', async ({
  page,
  server,
}) => {
  const forgetUser = await backUp(server);
  const user = await server.signIn();
  const ledger = await user.createLedger();
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await signInOn(page, user);
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  await forgetUser();
  await addExpense(page, '22', 'Transport');
  await expect(page.getByText('The server does not know this device')).toBeVisible();
  await button(page, 'Sign in').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(server.codeFor(user.email));
  await expect(page.getByText('Upload your data?')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 change not yet synced')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(page.getByText(/This device put back 1 transaction/)).toBeVisible();
  await expect(homeFigure(page, 'Expense')).toContainText('€32.00');
  const again = await server.signIn({ email: user.email });
  await expect.poll(() => again.rows(ledger.id, 'transaction')).toHaveLength(2);

  await again.post('/account/deletion', { confirm: 'delete my account' });
  await expect(page.getByText('Your account has been deleted.')).toBeVisible({ timeout: 45_000 });
  const keys = await page.evaluate(() => Object.keys(localStorage).join());
  for (const { id } of [user, again]) expect(keys).not.toContain(id);
});

test('an invite link on a home network leads to the phone app', async ({ page, server }) => {
  // Any name but localhost makes an http:// page insecure. The requests go to this test's server.
  const origin = 'http://attic.test';
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(origin, server.url) }),
    }),
  );
  await page.goto(`${origin}/app/invite/some_secret`);
  await expect(page.getByText('You have been invited')).toBeVisible();
  await expect(page.getByText(origin)).toBeVisible();
  await expect(button(page, 'Open in the phone app')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
