import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ArtworkCredit } from '@cashflow/core/merchants/catalogue';
import { colorField, nameField } from '@cashflow/core/model/fields';
import { purposeOfName } from '@cashflow/core/purposes/inferPurpose';
import * as z from 'zod';
import type { BuiltCatalogue } from '../../src/features/merchants/catalogue';
import { merchantColumns, parseMerchantList } from '../../src/features/merchants/merchantList';
import { shippedPath } from '../../src/paths';
import { drawLogo } from './drawLogo';
import { findMark } from './marks';

const LISTS = shippedPath('server/catalogue');
const OUTPUT = shippedPath('dist/logos');

const builtInColumns = merchantColumns.extend({
  name: nameField(80),
  color: colorField,
  ink: colorField.or(z.literal('')),
  mark: z.string(),
});

const lists = await Promise.all(
  (await readdir(LISTS)).sort().map((name) => readFile(path.join(LISTS, name), 'utf8')),
);
const rows = lists.flatMap((csv) => parseMerchantList(csv, builtInColumns));
const marked = rows.filter((row) => row.mark).map((row) => ({ ...row, mark: findMark(row.mark) }));

const credits = new Map<string, ArtworkCredit>();
for (const { name, mark } of marked) {
  const source = `${mark.credit.title} ${mark.credit.licence}`;
  const credit = credits.get(source) ?? { ...mark.credit, merchantNames: [] };
  credit.merchantNames.push(name);
  credits.set(source, credit);
}
const catalogue: BuiltCatalogue = {
  merchants: rows.map(({ id, name, category, aliases }) => ({
    id,
    name,
    category,
    purpose: purposeOfName(category ?? '', 'expense'),
    aliases,
  })),
  credits: [...credits.values()].sort((a, b) => b.merchantNames.length - a.merchantNames.length),
};

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT, { recursive: true });
await writeFile(path.join(OUTPUT, 'catalogue.json'), JSON.stringify(catalogue));
await Promise.all(
  marked.map(async ({ id, mark, color, ink }) =>
    writeFile(path.join(OUTPUT, `${id}.png`), await drawLogo(mark, color, ink || null)),
  ),
);
