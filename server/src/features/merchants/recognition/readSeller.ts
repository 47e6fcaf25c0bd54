import { withPlaceApart } from './gluedPlaces';
import { knownMerchant } from './knownMerchant';
import type { Way } from './opening';
import type { Region } from './regions';
import type { Home, Knowledge, Seller } from './seller';
import { tradesIn, type Scene } from './sightings';
import { hasKey } from './sortedKeys';
import { writtenAs } from './spellings';
import { leadingWords, tidyName } from './tidyName';
import { unknownPayee } from './unknownPayee';
import { wordsOf } from './words';
import { unwrap, type Unwrapped } from './wrapping';

/** People are paid through these too. */
const WALLET = /^(?:paypal|vipps|swish|mobilepay)/i;

const RUNS_TOGETHER = /^(?:paypal|pp|pypl)\b/i;

/** A chain abroad is known by a town of its own country, where the bank gives no more: "CONTINENTE OBIDOS". */
function regionOf(
  { index, regions, commonWords }: Knowledge,
  words: string[],
  home: readonly string[],
): Region {
  const region = regions.around(words, home);
  if (region.isStated || hasKey(commonWords, words.at(-1) ?? '')) return region;
  const chains = [1, 2, 3].flatMap((end) =>
    end < words.length ? index.withKey(words.slice(0, end).join('')) : [],
  );
  if (chains.some(({ merchant }) => tradesIn(region, merchant))) return region;
  const theirs = chains.flatMap(({ merchant }) => merchant.countries);
  const country = theirs.length > 0 ? regions.countryOfTown(words, theirs, home) : undefined;
  return country ? regions.of([country, ...home]) : region;
}

/** Reads one text. `hinted` is how the row's other columns say that the money went. */
export function readSeller(knowledge: Knowledge, home: Home, text: string, hinted?: Way | null): Seller {
  const { index, regions, trades, firstNames, commonWords } = knowledge;
  const { countries, wording, places, regulars } = home;
  const spaced = withPlaceApart(text, regions.of(countries), commonWords);
  const read = unwrap(spaced, {
    strip: wording.strip,
    way: hinted,
  });
  const isTill = read.processor !== null && !WALLET.test(read.processor);
  const unwrapped: Unwrapped = isTill ? { ...read, way: 'card' } : read;
  const { seller, way, payee } = unwrapped;

  const words = wordsOf(seller);
  const region = regionOf(knowledge, words, countries);
  const { endings } = wording;
  const isRunTogether = RUNS_TOGETHER.test(read.processor ?? '');
  const scene: Scene = {
    index,
    firstNames,
    commonWords,
    words,
    isRunTogether,
    region,
    endings,
    places,
    regulars,
  };
  const leading = leadingWords(way === 'card' ? seller : firstNames.turnedRound(seller), payee === 'nobody');
  const known = knownMerchant(scene, { text: spaced, unwrapped }, trades);
  if (!known) return unknownPayee(scene, { text, unwrapped, leading }, trades);
  return {
    ...known,
    written: writtenAs(tidyName(leading, scene, way)),
    isGuess: false,
    way,
  };
}
