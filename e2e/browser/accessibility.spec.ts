import { readdirSync } from 'node:fs';
import { startTestServer, type TestServer } from '@cashflow/server/testing/server';
import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { signInOn } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { seedTour, type Stop } from './support/tour';
import { button, pickFile } from './support/transactions';

const NOW = '2025-03-20T12:00:00.000Z';

// One worker, so the demo is seeded once. The window is tall because axe judges only what is in view.
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.use({ viewport: { width: 320, height: 1600 }, contextOptions: { reducedMotion: 'reduce' } });

let server: TestServer;
let tour: Awaited<ReturnType<typeof seedTour>>;
test.beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  tour = await seedTour(server);
});
test.afterAll(() => server.close());

/** Changes the address as the browser's own buttons do, which is far quicker than loading the page. */
async function visit(page: Page, { route, path = `/${route}`, taps = [], title }: Stop) {
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
  for (const name of taps) await page.getByRole('button', { name }).click();
  await page.getByRole('heading', { name: title }).first().waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-busy=true], [role=progressbar]:not([aria-valuenow])')].every(
      (loading) => !loading.checkVisibility(),
    ),
  );
}

/** No address leads to these states of the import. It is undone, so the next test finds the same demo. */
async function checkImport(page: Page, check: (message: string) => Promise<void>) {
  // Answers are remembered by a file's headings, so each test has its own.
  const headings = `When,Shop ${test.info().line},Paid`;
  const rows = [headings, '03/04/2024,Bakery,-2.50', '04/05/2024,Florist,-12.00', 'n/a,Kiosk,-1.00'];
  async function checkAt(text: string) {
    await page.getByText(text).first().waitFor();
    await check(`import: ${text}`);
  }
  await visit(page, { route: 'import', title: 'Import' });
  await pickFile(page, 'Choose a file', 'statement_2024-05-31_0532013000.csv', Buffer.from(rows.join('\n')));
  await checkAt('A question about this file');
  await button(page, /^Day first/).click();
  await button(page, /^Correct the columns/).click();
  await checkAt('Dates start with');
  await button(page, 'Show all').click();
  await checkAt('Skipped rows');
  await page.keyboard.press('Escape');
  await button(page, 'Import 2 transactions').click();
  await checkAt('2 transactions added');
  await button(page, /^Undo import/).click();
  await checkAt('Undo this import?');
  await button(page, 'Remove').click();
  await page.getByText('2 transactions removed').waitFor();
}

/** A fault counts only if it lasts, since a list or chart may still be settling. */
async function checkEveryScreen(page: Page, faultsOf: () => Promise<string[]>) {
  async function check(message: string) {
    if ((await faultsOf()).length > 0)
      await expect.configure({ soft: true }).poll(faultsOf, { message, timeout: 20_000 }).toEqual([]);
  }
  await page.clock.setSystemTime(NOW);
  await page.goto(`${server.url}/app/sign-in`);
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await check('sign-in');
  await signInOn(page, tour.user);
  for (const stop of tour.stops) {
    await visit(page, stop);
    await check(`${stop.route}: ${stop.title}`);
    if (await page.getByRole('dialog').count()) {
      await page.keyboard.press('Escape');
      await page.locator('[role=dialog]').waitFor({ state: 'detached' });
    }
  }
  await checkImport(page, check);
}

async function seriousFindings(page: Page, colorScheme: 'light' | 'dark', options: axe.RunOptions = {}) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (color) => document.body.style.backgroundColor === color,
    { light: 'rgb(244, 246, 248)', dark: 'rgb(18, 20, 24)' }[colorScheme],
  );
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
      );
  }, options);
}

test('the tour has a stop for every route', () => {
  const routes = readdirSync('mobile/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(new Set([...tour.stops.map(({ route }) => route), 'sign-in'])).toEqual(new Set(routes));
});

test('every screen fits 320 px, and has no serious axe finding in either theme', async ({ page }) => {
  await page.addInitScript(axe.source);
  await checkEveryScreen(page, async () => [
    ...(await page.evaluate(layoutFaults)),
    ...(await seriousFindings(page, 'light')),
    ...(await seriousFindings(page, 'dark', { runOnly: ['color-contrast'] })),
  ]);
});

test('every screen fits 320 px with text at 200%', async ({ page }) => {
  const browserSettings = await page.context().newCDPSession(page);
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await checkEveryScreen(page, () => page.evaluate(layoutFaults));
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
});
