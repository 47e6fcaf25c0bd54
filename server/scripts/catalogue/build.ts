import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuiltCatalogue } from '../../src/features/merchants/catalogue';
import { Regions } from '../../src/features/merchants/recognition/regions';
import { shippedPath } from '../../src/paths';
import { readBrands, readCommonNames } from './brandIndex';
import { creditsFor, SOURCES } from './credits';
import { buildGazetteer } from './gazetteer';
import { writeImages } from './imageFolder';
import { drawInitials, initialsOf } from './initials';
import { readIndexLooks, readLists } from './lists';
import { findMark } from './marks';
import { withBrands } from './withBrands';

const OUTPUT = shippedPath('dist/logos');
const INITIALS = 'initials:';

const rows = readLists();
const gazetteer = buildGazetteer();
const merchants = withBrands(
  rows.map(({ id, name, purpose, countries, aliases }) => ({ id, name, purpose, countries, aliases })),
  readBrands(),
  new Regions(gazetteer),
);

const byId = new Map(merchants.map((merchant) => [merchant.id, merchant]));
const looks = readIndexLooks();
for (const { id, aliases } of looks) {
  const merchant = byId.get(id);
  if (!merchant?.isIndexed) throw new Error(`The index has no brand ${id}`);
  // These chains are well known, so their bare name is enough even where it is also a town or a trade.
  merchant.aliases = [...aliases, ...merchant.aliases, `=${merchant.name}`];
}

const images = [...rows, ...looks].flatMap(({ id, color, ink, mark }) => {
  const { name } = byId.get(id)!;
  if (color === null) return [];
  const logo = mark === null || mark.startsWith(INITIALS) ? undefined : findMark(mark);
  const drawing = logo ?? drawInitials(mark?.slice(INITIALS.length) ?? initialsOf(name));
  return [{ id, name, color, ink, logo, drawing }];
});

const catalogue: BuiltCatalogue = {
  merchants,
  gazetteer,
  commonNames: readCommonNames(),
  imageIds: images.map(({ id }) => id),
  credits: creditsFor(images.flatMap(({ name, logo }) => (logo ? [{ name, mark: logo }] : []))),
  sources: SOURCES,
};

await mkdir(OUTPUT, { recursive: true });
await writeFile(path.join(OUTPUT, 'catalogue.json'), JSON.stringify(catalogue));
// The index's licence asks that its notice travel with what is made from it.
const notice = readFileSync(shippedPath('node_modules/name-suggestion-index/LICENSE.md'));
await writeFile(path.join(OUTPUT, 'LICENSE-name-suggestion-index.md'), notice);
await writeImages(OUTPUT, images);
