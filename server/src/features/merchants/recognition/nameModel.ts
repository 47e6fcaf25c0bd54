import { readFileSync } from 'node:fs';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { shippedPath } from '../../../paths';
import { featuresOf, languageOf } from './nameFeatures';
import { withoutTowns, type Region } from './regions';
import { sectorOf } from './sectors';
import { wordSet } from './words';

// A logistic regression that guesses a shop's trade from its name. `server/scripts/nameModel` trains it.

/** Each line is a feature, and then trades with their weights in tenths: `<taco> eating_out 21 cafe -4`. */
export const WEIGHTS_FILE = 'server/catalogue/trade-words/weights.txt';
export const TENTHS = 10;

/** Of every hundred unknown shops where people in English-speaking countries pay, about how many are of each trade. */
const SHARES = {
  restaurant: 21,
  cafe: 9,
  takeaway: 6.5,
  bar: 6.5,
  groceries: 7,
  bakery: 2.5,
  alcohol: 1.3,
  shopping: 7,
  clothes: 2.5,
  repairs: 1.3,
  home: 1,
  electronics: 0.7,
  gifts: 0.6,
  books: 0.5,
  pets: 0.5,
  personal_care: 1.8,
  doctor: 1.8,
  fitness: 1.3,
  pharmacy: 0.6,
  entertainment: 4,
  lodging: 1.8,
  travel: 0.5,
  fuel: 1.5,
  car: 1,
  parking: 0.8,
  transport: 0.8,
  subscriptions: 1.2,
  bills: 1,
  education: 0.6,
  insurance: 0.3,
  charity: 0.6,
  housing: 0.4,
  other: 2,
} satisfies Partial<Record<Purpose, number>>;

export const TRADES = Object.keys(SHARES) as (keyof typeof SHARES)[];

/** Trades that most ledgers file together. Insurance and school fees are bills, but have little in common. */
function groupOf(trade: Purpose): Purpose {
  const sector = sectorOf(trade);
  return sector === 'none' || sector === 'finance' || sector === 'bills' ? trade : sector;
}

/** What a weight can be for. A group's weight counts for each of its trades. */
export const COLUMNS = [...new Set([...TRADES, ...TRADES.map(groupOf)])];
export const GROUP_COLUMNS = TRADES.map((trade) => COLUMNS.indexOf(groupOf(trade)));

/** How likely each trade is, from a name's summed weights and each trade's share of all names. */
export function chancesOf(sums: Float64Array, shares: readonly number[]): number[] {
  const odds = shares.map((share, at) => {
    const group = GROUP_COLUMNS[at]!;
    return share && share * Math.exp(sums[at]! + (group === at ? 0 : sums[group]!));
  });
  const total = odds.reduce((sum, each) => sum + each);
  return odds.map((each) => each / total);
}

/** Where a card was shown in person. */
export interface Till {
  region: Region;
  /** It is a small business's card reader, such as Square. */
  isReader: boolean;
}

/** How many times likelier a place to eat is than `SHARES` says. */
const EATING_AT_READER = 2;
/** Outside English-speaking countries, more shops bear only their owner's or their firm's name. */
const EATING_OUTSIDE_ENGLISH = 0.45;
/** Guesses that pass this are right about five times in six, in towns left out of training. */
const LEAST_CHANCE = 0.75;

/** The model has seen all trades only in these. It would take any Turkish name in Turkey for a restaurant's. */
const KNOWN_LANGUAGES = wordSet('en de pt pl');
/** More words than this are a sentence, such as a bank's wording in a language that no list has. */
const LONGEST_NAME = 4;

function readWeights(): Map<string, string | number[]> {
  const lines = readFileSync(shippedPath(WEIGHTS_FILE), 'utf8').trimEnd().split('\n');
  return new Map(lines.map((line) => [line.slice(0, line.indexOf(' ')), line]));
}

let weights: ReturnType<typeof readWeights> | undefined;

/** Columns and weights by turns. Few features are ever met, so a line is parsed when it first is. */
function weightsOf(feature: string): readonly number[] {
  const found = (weights ??= readWeights()).get(feature) ?? [];
  if (typeof found !== 'string') return found;
  const cells = found.split(' ').slice(1);
  const parsed = cells.map((cell, at) => (at % 2 ? Number(cell) / TENTHS : COLUMNS.indexOf(cell as Purpose)));
  weights.set(feature, parsed);
  return parsed;
}

function sharesAt({ isReader }: Till, language: string): number[] {
  const eating = (isReader ? EATING_AT_READER : 1) * (language === 'en' ? 1 : EATING_OUTSIDE_ENGLISH);
  return TRADES.map((trade) => SHARES[trade] * (sectorOf(trade) === 'eating_out' ? eating : 1));
}

/** The likeliest trade, if its group is likely enough. */
export function guessTrade(name: string, till: Till): Purpose | undefined {
  const language = languageOf(till.region.countries[0]);
  const words = withoutTowns(name.toLowerCase().split(' '), till.region);
  if (!KNOWN_LANGUAGES.has(language) || words.length > LONGEST_NAME) return undefined;
  const sums = new Float64Array(COLUMNS.length);
  for (const feature of featuresOf(words.join(' '), language)) {
    const pairs = weightsOf(feature);
    for (let at = 0; at < pairs.length; at += 2) sums[pairs[at]!]! += pairs[at + 1]!;
  }
  const chances = chancesOf(sums, sharesAt(till, language));
  const best = chances.indexOf(Math.max(...chances));
  const chance = chances.reduce(
    (sum, each, at) => sum + (GROUP_COLUMNS[at] === GROUP_COLUMNS[best] ? each : 0),
    0,
  );
  return chance >= LEAST_CHANCE && TRADES[best] !== 'other' ? TRADES[best] : undefined;
}
