import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuiltCatalogue } from '../../src/features/merchants/catalogue';
import { isListed, type Merchant } from '../../src/features/merchants/merchantList';
import { aliasTableOf } from '../../src/features/merchants/recognition/aliasIndex';
import { Regions } from '../../src/features/merchants/recognition/regions';
import { WORD_FILES, wordListsIn } from '../../src/features/merchants/recognition/tradeWords';
import { shippedPath } from '../../src/paths';
import { signedAlias } from './brandAliases';
import { readBrands, readCommonNames } from './brandIndex';
import { creditsFor, SOURCES } from './credits';
import { buildGazetteer } from './gazetteer';
import { writeImages } from './imageFolder';
import { assignImages } from './images';
import { readLists, readLooks, readRegional } from './lists';
import { ENGLISH } from './ordinaryWords';
import { FIRST_NAMES, isPersonalName } from './personalNames';
import { guarded } from './sharedNames';
import { findStumps } from './stumps';
import { withBrands } from './withBrands';
import { promote, withRegional } from './withRegional';

const OUTPUT = shippedPath('dist/logos');

const SHORT_NAME = 5;

const rows = readLists();
const gazetteer = buildGazetteer();
const regions = new Regions(gazetteer);
const listed = rows.map(({ id, name, purpose, countries, aliases }) => ({
  id,
  name,
  purpose,
  countries,
  aliases,
}));
const known = withRegional(withBrands(listed, readBrands(), regions), readRegional(), regions);

const byId = new Map(known.map((merchant) => [merchant.id, merchant]));
const looks = readLooks();
for (const { id, aliases } of looks) {
  const merchant = byId.get(id);
  if (!merchant || isListed(merchant)) throw new Error(`${id} is in no regional list or index`);
  // These chains are well known, so their bare name is enough even where it is also a town or a trade.
  const own = signedAlias(merchant.name, merchant.countries, regions);
  const isLooser =
    own !== undefined && !/^[=?]/.test(own) && own.length > SHORT_NAME && !isPersonalName(merchant.name);
  merchant.aliases = [...new Set([...aliases, ...merchant.aliases, (isLooser ? '~' : '=') + merchant.name])];
  promote(merchant);
}

const merchants = known
  .map((merchant) => ({ ...merchant, aliases: merchant.aliases.flatMap(guarded) }))
  .filter(({ aliases }) => aliases.length > 0);

const { images, logos } = assignImages(merchants, [...rows, ...looks]);
const turnOf = ({ isIndexed, isRegional }: Merchant): number => (isIndexed ? 2 : Number(!!isRegional));
merchants.sort((a, b) => turnOf(a) - turnOf(b));
const catalogue: BuiltCatalogue = {
  merchants,
  aliasTable: aliasTableOf(merchants),
  gazetteer,
  commonWords: [...ENGLISH].sort().join(' '),
  firstNames: [...FIRST_NAMES].sort().join(' '),
  trades: {
    digest: createHash('sha1')
      .update(JSON.stringify(WORD_FILES.map(wordListsIn)))
      .digest('hex'),
    stumps: findStumps(Object.keys(gazetteer.countryOfCity)),
    commonNames: readCommonNames(),
  },
  credits: creditsFor(logos),
  sources: SOURCES,
};

await mkdir(OUTPUT, { recursive: true });
await writeFile(path.join(OUTPUT, 'catalogue.json'), JSON.stringify(catalogue));
// The index's licence asks that its notice travel with what is made from it.
const notice = readFileSync(shippedPath('node_modules/name-suggestion-index/LICENSE.md'));
await writeFile(path.join(OUTPUT, 'LICENSE-name-suggestion-index.md'), notice);
await writeImages(OUTPUT, images);
