import { change } from '@cashflow/core/sync/operations';
import { read, utils } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { button, choice, dialog, switchLedger } from './support/ledgerSteps';

test.use({ serviceWorkers: 'allow' });

test('a search covers every ledger, and its list can be shared offline', async ({ server, openDevice }) => {
  const user = await server.signIn({ pro: true });
  const home = await user.createLedger();
  const trip = await user.createLedger({ name: 'Trip', currency: 'GBP' });
  await user.addTransactions(home.id, [{ amountMinor: 1575, note: 'Market' }, { note: 'Parking' }]);
  await user.addTransactions(trip.id, [
    { amountMinor: 1575, note: '=Ferry', categoryId: trip.category('Travel') },
  ]);
  const page = await openDevice(user, '/transactions');

  await page.getByRole('searchbox').fill('15,75');
  await choice(page, 'All ledgers').click();
  await expect(button(page, /^Market, −€15.75/)).toBeVisible();
  await button(page, /^Trip.*1 transaction.*−£15.75/).click();
  await expect(button(page, 'Switch ledger, Trip')).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share as a spreadsheet').click(),
  ]);
  const { Sheets } = read(readFileSync(await download.path()));
  expect(utils.sheet_to_json(Sheets.Transactions)).toMatchObject([
    { Category: 'Travel', 'Amount (GBP)': 15.75, Note: '=Ferry' },
  ]);
});

test('a move says what is shared and what is archived, and the owner brings the row back', async ({
  server,
  openDevice,
}) => {
  const owner = await server.signIn({ pro: true });
  const home = await owner.createLedger();
  const sam = await server.addMember(home.id, 'editor');
  const own = await sam.createLedger({ name: 'Own' });
  await sam.write(
    change('user', null, { id: sam.id, displayName: 'Sam' }),
    change('category', own.id, { id: own.category('Fuel'), archived: true }),
  );
  await sam.addTransactions(home.id, [{ note: 'Diesel', categoryId: home.category('Fuel') }]);
  await sam.addTransactions(own.id, [{ note: 'Gift' }]);
  const owners = await openDevice(owner);
  await expect(button(owners, /^Diesel.*by Sam/)).toBeVisible();

  const sams = await openDevice(sam, '/transactions');
  await switchLedger(sams, 'Own');
  await button(sams, /^Gift/).click();
  await button(sams, 'Move to another ledger').click();
  await expect(sams.getByText(/Home is shared/)).toBeVisible();
  await button(sams, 'Cancel').click();
  await switchLedger(sams, 'Shared');
  await button(sams, /^Diesel/).click();
  await button(sams, 'Move to another ledger').click();
  await expect(sams.getByRole('heading', { name: 'Archived in Own' })).toBeVisible();
  await expect(button(sams, /Fuel \(archived\)/)).toBeVisible();
  await button(sams, 'Move 1').click();

  await expect(owners.getByText('Sam moved 1 transaction out of Home.')).toBeVisible();
  await button(owners, 'See which').click();
  await button(owners, 'Bring back').click();
  await button(dialog(owners), 'Bring back').click();
  await expect(owners.getByText('Nothing moved out lately')).toBeVisible();
  await expect(button(sams, /^Diesel/)).toBeVisible();
});
