import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { addExpense, button, cutOffApi, transactionLine, field, radio } from './support/transactions';

test('an owner invites a viewer, makes them an editor, sees their transaction live, and removes them', async ({
  page,
  server,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await server.makePro(user);
  await user.addTransaction(ledger.id, { note: 'Bread' });
  const guest = await server.signIn({ email: `guest-${randomUUID().slice(0, 8)}@example.com` });
  const name = guest.session.user.displayName;
  await openApp('/ledger/members');
  await button(page, 'Invite').click();
  await field(page, 'Email').fill('not an address');
  await button(page, 'Send invite').click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await field(page, 'Email').fill(user.email);
  await button(page, 'Send invite').click();
  await expect(page.getByText(`${user.email} is already a member.`)).toBeVisible();
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Email').fill(guest.email);
  await page.getByRole('combobox', { name: 'Role' }).selectOption('viewer');
  await button(page, 'Send invite').click();
  await expect(page.getByText('Pending invites')).toBeVisible();

  const [, path] = /\/app(\/invite\/\S+)/.exec(server.mail.findLast(({ to }) => to === guest.email).text);
  const theirs = await openDevice(guest, path);
  await button(theirs, 'Accept').click();
  await expect(transactionLine(theirs, 'Bread')).toBeVisible();
  await expect(button(theirs, 'Add transaction')).toBeHidden();
  const direct = { ledgerId: ledger.id, amountMinor: 100, type: 'expense', date: '2025-03-01' };
  expect((await guest.send('PUT', `/transactions/${randomUUID()}`, direct)).status).toBe(403);

  await button(theirs, 'Settings').click();
  await expect(button(theirs, 'Bank connections')).toBeVisible();
  await expect(button(theirs, 'Import a statement')).toBeHidden();
  await button(theirs, 'Back').click();

  await page.getByRole('combobox', { name: `Role of ${name}` }).selectOption('editor');
  await button(theirs, 'Add transaction').click();
  await page.goto('/app/');
  await expect(transactionLine(page, 'Bread')).toBeVisible();
  await field(theirs, 'Amount').fill('4.20');
  await field(theirs, 'Note').fill('Milk');
  await button(theirs, 'Save').click();
  await expect(transactionLine(page, 'Milk')).toBeVisible();

  const reconnect = await cutOffApi(theirs);
  await addExpense(theirs, '7', 'Groceries');
  await page.goto('/app/ledger/members');
  await button(page, `Remove ${name}`).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Only you can see this ledger')).toBeVisible();
  await reconnect();
  await expect(theirs.getByText('Your first ledger')).toBeVisible();
  await expect(transactionLine(theirs, 'Bread')).toBeHidden();
  await button(theirs, 'See why').click();
  await expect(theirs.getByText('€7.00')).toBeVisible();
});

test('an invite waits at first sign-in, and its member follows by polling until the owner deletes their account', async ({
  page,
  server,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await server.makePro(user);
  const guest = await server.signIn();
  await user.post(`/ledgers/${ledger.id}/invites`, { email: guest.email, role: 'editor' });
  const theirs = await openDevice(guest);
  await theirs.route('**/events', (route) => route.abort());
  await button(theirs, 'View').click();
  await button(theirs, 'Accept').click();
  await expect(theirs.getByText('No transactions yet')).toBeVisible();
  await user.addTransaction(ledger.id, { note: 'Bread' });
  await expect(transactionLine(theirs, 'Bread')).toBeVisible();

  await openApp('/profile');
  await button(page, 'Delete account').click();
  await expect(page.getByText(`${guest.session.user.displayName} will lose access`)).toBeVisible();
  await field(page, 'Type “delete” to confirm').fill('Delete');
  await button(page, 'Delete account').last().click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(page.getByText('Sign in with Apple is not set up on this server.')).toBeVisible();
  await expect(theirs.getByText('Your first ledger')).toBeVisible();
});

test('an invite reaches an open app, and a transaction begun in a ledger that is then lost is saved elsewhere', async ({
  page,
  server,
  user,
  ledger,
  openApp,
}) => {
  const owner = await server.signIn({ pro: true });
  const flat = await owner.createLedger({ name: 'Flat' });
  const noInvitesYet = page.waitForResponse('**/invites');
  await openApp();
  await noInvitesYet;
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await owner.post(`/ledgers/${flat.id}/invites`, { email: user.email, role: 'editor' });
  await expect
    .poll(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      return button(page, 'View').isVisible();
    })
    .toBe(true);
  await button(page, 'View').click();
  await button(page, 'Accept').click();

  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('9');
  await owner.delete(`/ledgers/${flat.id}/members/${user.id}`);
  await expect(page.getByText('Flat is no longer available')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, /^Ledger, Flat/).click();
  await radio(page, /^Home/).click();
  await button(page, 'Save').click();
  await expect.poll(() => user.rows(ledger.id, 'transaction')).toMatchObject([{ amountMinor: 900 }]);
});
