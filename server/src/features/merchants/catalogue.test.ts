import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { CatalogueReply, CreditsReply } from '@cashflow/core/merchants/catalogue';
import { correctionChange } from '@cashflow/core/merchants/choices';
import { catalogueIdField } from '@cashflow/core/model/fields';
import { describe, expect, it } from 'vitest';
import { shippedPath } from '../../paths';
import { serverForFile } from '../../testing/serverForFile';
import type { BuiltCatalogue } from './catalogue';
import { followCatalogue } from './catchUp';
import { isListed } from './merchantList';
import { catalogueOf } from './serverCatalogue';
import { builtInCatalogue, recogniserOf } from './testing/builtInCatalogue';
import { importTexts } from './testing/importTexts';

const server = await serverForFile();
const user = await server.signIn({ pro: true });
const built: BuiltCatalogue = JSON.parse(await readFile(shippedPath('dist/logos/catalogue.json'), 'utf8'));
const image = await readFile(shippedPath('dist/logos/lidl.png'));

async function writeFiles(folder: string, files: Record<string, string | Buffer>) {
  await mkdir(folder, { recursive: true });
  for (const [name, contents] of Object.entries(files)) await writeFile(path.join(folder, name), contents);
}

describe('the built-in catalogue', () => {
  const catalogue = builtInCatalogue();

  it('credits each of its logos, and counts tiles of initials apart', async () => {
    const { credits, sources } = await server.anonymous.get<CreditsReply>('/merchants/credits');
    const credited = credits.flatMap(({ merchantNames }) => merchantNames);
    const lists = (await readdir(shippedPath('server/catalogue'))).filter((name) => name.endsWith('.csv'));
    const csv = await Promise.all(
      lists.map((name) => readFile(shippedPath(`server/catalogue/${name}`), 'utf8')),
    );
    expect(credited).toHaveLength(csv.join('').match(/,(?!initials)[a-z\d-]+:[a-z\d-]+,/g)!.length);
    expect(credited).toContain('Lidl');
    expect(credited).not.toContain('Waitrose');
    expect(catalogue.logoUrlOf('waitrose')).toBe('/logos/waitrose');
    expect(sources.map(({ title }) => title)).toEqual([
      'Name Suggestion Index',
      'Food Hygiene Ratings',
      'OpenStreetMap',
      'Overture Places',
      'GeoNames',
      'Faker',
      'Inter',
    ]);
  });

  it('has over 15,000 merchants, with distinct ids that can be stored', () => {
    expect(catalogue.merchants.size).toBe(built.merchants.length);
    expect(catalogue.merchants.size).toBeGreaterThan(15_000);
    expect(built.merchants.filter(({ id }) => !catalogueIdField.safeParse(id).success)).toEqual([]);
  });

  it('recognises each listed merchant by its first alias in its own country, bare and as a card line', () => {
    const recognisers = new Map<string, ReturnType<typeof recogniserOf>>();
    const strays = built.merchants
      .filter(isListed)
      .flatMap(({ id, aliases, countries: [country = 'xx'] }) => {
        // A currency's code begins with its country's.
        if (!recognisers.has(country)) recognisers.set(country, recogniserOf(catalogue, `${country}x`));
        const name = aliases[0]!.replace(/^[~=]/, '').toUpperCase();
        return [name, `POS DEBIT ${name} #4821`].filter(
          (text) => recognisers.get(country)!(text).merchant?.id !== id,
        );
      });
    expect(strays).toEqual([]);
  });

  it('lists the chains of the ledger’s country first', async () => {
    const first = async (query: string) =>
      (await user.get<CatalogueReply>(`/merchants?${query}`)).merchants[0];
    expect(await first('q=woolworths&currency=AUD')).toMatchObject({
      purpose: 'groceries',
      category: 'Groceries',
    });
    expect(await first('q=woolworths&currency=ZAR')).toMatchObject({ id: 'woolworths-za' });
  });

  it.each([
    ['zabka', 'zabka'],
    ['TfL', 'transport-for-london'],
    ['home depot', 'the-home-depot'],
    ['uber', 'uber'],
  ])('finds %s first', async (search, id) => {
    const { merchants } = await user.get<CatalogueReply>(`/merchants?q=${search}`);
    expect(merchants[0]).toMatchObject({ id, logoUrl: `/logos/${id}` });
  });
});

describe('a logo', () => {
  it('is a small image that needs no session and can be cached', async () => {
    const response = await server.anonymous.fetch('/logos/lidl');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(image);
    expect(image.length).toBeLessThan(5_000);
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(response.headers.get('cache-control')).toContain('max-age=604800');
    const headers = { 'if-none-match': response.headers.get('etag')! };
    expect((await server.anonymous.fetch('/logos/lidl', { headers })).status).toBe(304);
  });

  it.each(['rogalik', 'catalogue', 'lidl.png', '..%2Flogos%2Flidl'])(
    'is an uncached 404 for %s',
    async (id) => {
      const { status, headers } = await server.anonymous.send('GET', `/logos/${id}`);
      expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
    },
  );
});

describe('the operator’s folder', () => {
  const { dataDir } = server.services.settings;

  it('refuses what cannot be a logo, and says why', async () => {
    const folder = path.join(dataDir, 'refused');
    await writeFiles(folder, {
      'rogalik.svg': '<svg/>',
      'aktiv.png': Buffer.alloc(200_000),
      'merchants.csv': 'id\nnameless',
    });
    const warnings: string[] = [];
    const catalogue = builtInCatalogue(folder, (warning) => warnings.push(warning));
    expect([catalogue.logoUrlOf('rogalik'), catalogue.logoUrlOf('aktiv')]).toEqual([null, null]);
    expect(warnings.join('\n')).toMatch(
      /nameless.*needs a name\naktiv.png.*100 kB.*\nrogalik.svg.*PNG, JPEG or WebP/,
    );
  });

  it.each([
    ['semicolons and Windows text', Buffer.from('id;name;aliases\r\nfig;Café Fig;"fgx;fgy"\r\n', 'latin1')],
    ['tabs and UTF-16', Buffer.from('\ufeffid\tname\taliases\nfig\tCafé Fig\tfgx;fgy', 'utf16le')],
    ['a title, capitals and empty rows', 'Our shops\n\nName,ID,Aliases\r\n,,\rCafé Fig,fig,fgx;fgy\n\n'],
  ])('reads a list with %s', async (form, list) => {
    const folder = path.join(dataDir, form);
    await writeFiles(folder, { 'merchants.csv': list });
    expect(recogniserOf(builtInCatalogue(folder))('FGY 12').merchant?.name).toBe('Café Fig');
  });

  it('files a merchant under the category that it names, also one that only this ledger has', async () => {
    const ledger = await user.createLedger();
    const id = crypto.randomUUID();
    await user.put(`/categories/${id}`, {
      ledgerId: ledger.id,
      name: 'Allotment',
      kind: 'expense',
      icon: 'tag',
      color: '#336699',
    });
    const before = catalogueOf(server.services);
    await writeFiles(path.join(dataDir, 'merchants'), {
      'merchants.csv': 'id,name,category\nkorn,Korn Seeds,Allotment',
    });
    await expect.poll(() => catalogueOf(server.services) !== before, { timeout: 20_000 }).toBe(true);
    expect(await importTexts(server.services, ledger.id, ['KORN SEEDS 12'])).toMatchObject([
      { categoryId: id },
    ]);
  });

  it('gives old transactions its logos and merchants without a restart, and a broken list takes none away', async () => {
    const ledger = await user.createLedger();
    const texts = ['POLLO CAMPERO 12', 'FERN AND FIG 12', 'LDL MARKT', 'OLD MILL STORES'];
    await importTexts(server.services, ledger.id, texts);
    await user.write(correctionChange(ledger.id, '~oldmillstores', { name: 'The mill' }));
    await server.runJob(followCatalogue);

    async function transactionsAfter(files: Record<string, string | Buffer>) {
      const before = catalogueOf(server.services);
      await writeFiles(path.join(dataDir, 'merchants'), files);
      await expect.poll(() => catalogueOf(server.services) !== before, { timeout: 20_000 }).toBe(true);
      await server.runJob(followCatalogue);
      await server.drainJobs();
      const rows = await user.rows(ledger.id, 'transaction');
      return texts.map((text) => rows.find(({ bankText }) => bankText === text));
    }

    const list =
      '\ufeffid,name,category,aliases\r\nfern-and-fig,Fern & Fig,Eating out,\r\nlidl,,,ldl markt\r\nold-mill,Old Mill,,\r\n';
    const expected = [
      { merchantLogoUrl: '/logos/pollo-campero' },
      { merchantKey: 'fern-and-fig', merchantName: 'Fern & Fig', categoryId: ledger.category('Eating out') },
      { merchantKey: 'lidl', merchantLogoUrl: '/logos/lidl' },
      { merchantKey: '~oldmillstores', merchantName: 'The mill', merchantLogoUrl: '/logos/old-mill' },
    ];
    expect(
      await transactionsAfter({ 'merchants.csv': list, 'Pollo-Campero.PNG': image, 'old-mill.png': image }),
    ).toMatchObject(expected);
    expect((await server.anonymous.fetch('/logos/pollo-campero')).status).toBe(200);
    expect(await transactionsAfter({ 'merchants.csv': 'id,name\nNot An Id,x' })).toMatchObject(expected);
  });
});
