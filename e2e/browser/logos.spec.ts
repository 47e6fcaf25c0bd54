import { importTexts } from '@cashflow/server/features/merchants/testing/importTexts';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const row = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}, `) });
const logoOf = (page: Page, title: string) => row(page, title).getByTestId('merchant-logo');
const iconOf = (page: Page, title: string) => row(page, title).getByTestId('category-icon');
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

function recordRequests(page: Page) {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  return urls;
}

test('the switch trades logos for category icons on every device, in one ledger', async ({
  page,
  server,
  user,
  ledger,
  openApp,
  openDevice,
}) => {
  await server.makePro(user);
  const work = await user.createLedger({ name: 'Work' });
  await importTexts(server.services, work.id, ['DROPBOX*4821']);
  await importTexts(server.services, ledger.id, [
    'SQ *ZORBLAT',
    "SHELLEY'S BAKERY",
    'APPLEBEES 0412',
    'PAYPAL *SPOTIFY',
    'UBER *EATS',
  ]);
  const requests = recordRequests(page);
  await openApp();

  await expect(logoOf(page, 'Spotify').locator('img')).toHaveAttribute('src', `${server.url}/logos/spotify`);
  await expect(logoOf(page, 'Uber Eats').locator('img')).toHaveAttribute(
    'src',
    `${server.url}/logos/uber-eats`,
  );
  await expect(row(page, 'Zorblat').getByTestId('merchant-initials')).toHaveText('Z');
  await expect(row(page, "Shelley's Bakery").locator('img')).toHaveCount(0);
  await expect(row(page, "Applebee's").locator('img[src$="/logos/apple"]')).toHaveCount(0);
  const placeWithLogo = await row(page, 'Spotify').getByText('Spotify').boundingBox();

  const other = await openDevice(user, '/bank');
  const preview = other.getByRole('group', { name: 'Preview' });
  await expect(preview.getByTestId('merchant-logo')).toHaveCount(3);
  await other.getByRole('switch', { name: /^Merchant logos/ }).click();
  await expect(preview.getByTestId('category-icon')).toHaveCount(3);
  await expect(iconOf(page, 'Spotify')).toBeVisible();
  await expect(iconOf(page, 'Zorblat')).toBeVisible();
  expect(await row(page, 'Spotify').getByText('Spotify').boundingBox()).toEqual(placeWithLogo);

  // Routing turns the browser's cache off, so that any use of a logo would show as a request.
  await page.route('**/logos/*', (route) => route.continue());
  const sinceOff = recordRequests(page);
  await page.reload();
  await button(page, 'Search transactions').click();
  await expect(iconOf(page, 'Uber Eats')).toBeVisible();
  await row(page, 'Spotify').click();
  await button(page, 'Spotify PAYPAL *SPOTIFY').click();
  await button(page, 'Edit merchant').click();
  await button(page, /^Pick another merchant/).click();
  await page.getByRole('searchbox', { name: 'Search merchants' }).fill('deezer');
  await expect(page.getByRole('radio', { name: /^Deezer/ })).toBeVisible();
  await expect(page.locator('img[src*="/logos/"]')).toHaveCount(0);
  expect(sinceOff.filter((url) => url.includes('/logos/'))).toEqual([]);

  await page.goto('/app/transactions');
  await button(page, /^Switch ledger/).click();
  await page.getByRole('radio', { name: /Work/ }).click();
  await expect(logoOf(page, 'Dropbox')).toBeVisible();
  expect(requests.filter((url) => !url.replace('blob:', '').startsWith(`${server.url}/`))).toEqual([]);

  await button(other, 'Logo credits').click();
  await expect(other.getByRole('link', { name: /^Arcticons/ })).toBeVisible();
  await expect(other.getByRole('link', { name: 'Licence CC BY-SA 4.0' })).toBeVisible();
});

test('a logo that is missing shows the category icon, rests, and appears once it exists', async ({
  page,
  server,
  ledger,
  openApp,
}) => {
  await importTexts(server.services, ledger.id, ['LIDL GB 0412', 'STARBUCKS 77']);
  let asked = 0;
  await page.route('**/logos/lidl', (route) => {
    asked += 1;
    return route.fulfill({ status: 404 });
  });
  await page.clock.install();
  await openApp();
  await expect(logoOf(page, 'Starbucks')).toBeVisible();
  await expect(iconOf(page, 'Lidl').locator('img')).toHaveCount(0);
  await expect(iconOf(page, 'Lidl')).toBeVisible();

  await button(page, 'Search transactions').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(logoOf(page, 'Starbucks')).toBeVisible();

  expect(asked).toBe(1);

  await page.unroute('**/logos/lidl');
  await page.clock.fastForward(31_000);
  await expect(logoOf(page, 'Lidl')).toBeVisible();
});

test('a merchant shows its total, and takes corrections, offline too', async ({
  page,
  context,
  server,
  user,
  ledger,
  openApp,
}) => {
  const [first] = await importTexts(server.services, ledger.id, [
    { bankText: 'TSX EXPRESS 0412', amountMinor: 1250 },
    { bankText: 'POS TSX EXPRESS 9981', amountMinor: 750 },
    { bankText: 'TSX EXPRESS 0412', amountMinor: 9900, bankState: 'pending' },
    'LIDL GB',
  ]);
  await openApp(`/transaction/${first!.id}`);
  await button(page, 'TSX Express TSX EXPRESS 0412').click();
  await expect(page.getByRole('group', { name: 'Spent' })).toContainText('€20.00Spent in 2 transactions');
  await expect(row(page, 'TSX Express')).toHaveCount(3);
  await expect(row(page, 'Lidl')).toHaveCount(0);

  await button(page, 'Edit merchant').click();
  await button(page, /^Pick another merchant/).click();
  await page.getByRole('searchbox', { name: 'Search merchants' }).fill('tesc');
  await page.getByRole('radio', { name: 'Tesco Groceries' }).click();
  await button(page, 'Save').click();
  await expect(logoOf(page, 'Tesco')).toHaveCount(3);

  await button(page, /^Usual category/).click();
  await page.getByRole('radio', { name: 'Eating out' }).click();
  await expect(page.getByRole('button', { name: /^Tesco, .*Eating out/ })).toHaveCount(3);

  await context.setOffline(true);
  await button(page, 'Edit merchant').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lunch spot');
  await page.getByRole('switch', { name: 'Always use the category icon' }).click();
  await button(page, 'Save').click();
  await expect(iconOf(page, 'Lunch spot')).toHaveCount(3);

  await context.setOffline(false);
  const storedName = async () =>
    (await user.rows(ledger.id, 'transaction')).find(({ id }) => id === first!.id)?.merchantName;
  await expect.poll(storedName).toBe('Lunch spot');
  await button(page, 'Reset name, logo and category').click();
  await expect(page.getByRole('button', { name: /^TSX Express, .*Uncategorised/ })).toHaveCount(3);
});
