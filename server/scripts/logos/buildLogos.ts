import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ArtworkCredit } from '@cashflow/core/merchants/catalogue';
import { colorField, nameField } from '@cashflow/core/model/fields';
import * as z from 'zod';
import type { BuiltCatalogue } from '../../src/merchants/catalogue';
import { merchantColumns, parseMerchantList } from '../../src/merchants/merchantList';
import { drawLogo } from './drawLogo';
import { findMark, MARK_PACKAGES } from './marks';

const here = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));
const LISTS = here('../../catalogue');
const OUTPUT = here('../../assets/logos');
const INDEX = path.join(OUTPUT, 'catalogue.json');

const builtInColumns = merchantColumns.extend({
  name: nameField(80),
  color: colorField,
  ink: colorField.or(z.literal('')),
  mark: z.string(),
});

async function readAll(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).sort();
  return Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
}

/** Changes when a list, an icon package or this script does. */
async function fingerprintOf(lists: string[]): Promise<string> {
  const require = createRequire(import.meta.url);
  const icons = await Promise.all(
    MARK_PACKAGES.map((name) => readFile(require.resolve(`${name}/icons.json`))),
  );
  const hash = createHash('sha1');
  for (const input of [...lists, ...icons, ...(await readAll(here('.')))]) hash.update(input);
  return hash.digest('hex');
}

async function build(lists: string[], fingerprint: string): Promise<void> {
  const rows = lists.flatMap((csv) => parseMerchantList(csv, builtInColumns));
  const credits = new Map<string, ArtworkCredit>();
  await rm(OUTPUT, { recursive: true, force: true });
  await mkdir(OUTPUT, { recursive: true });
  await Promise.all(
    rows
      .filter((row) => row.mark)
      .map(async (row) => {
        const mark = findMark(row.mark);
        const source = `${mark.credit.title} ${mark.credit.licence}`;
        if (!credits.has(source)) credits.set(source, { ...mark.credit, merchantNames: [] });
        credits.get(source)?.merchantNames.push(row.name);
        await writeFile(path.join(OUTPUT, `${row.id}.png`), await drawLogo(mark, row.color, row.ink || null));
      }),
  );
  const catalogue: BuiltCatalogue = {
    fingerprint,
    merchants: rows.map(({ id, name, category, aliases }) => ({ id, name, category, aliases })),
    credits: [...credits.values()].sort((a, b) => b.merchantNames.length - a.merchantNames.length),
  };
  // Written last, so that an interrupted build is never taken for a fresh one.
  await writeFile(INDEX, JSON.stringify(catalogue));
}

const lists = await readAll(LISTS);
const fingerprint = await fingerprintOf(lists);
const built: BuiltCatalogue | null = existsSync(INDEX) ? JSON.parse(await readFile(INDEX, 'utf8')) : null;
if (built?.fingerprint !== fingerprint) await build(lists, fingerprint);
