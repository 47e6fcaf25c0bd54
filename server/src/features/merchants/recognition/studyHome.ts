import type { Merchant } from '../merchantList';
import { learnWording, type SellerAtStart } from './learnWording';
import { merchantAtStart } from './matchAtStart';
import type { Home, Knowledge } from './seller';
import { countriesOfLedger, isEuroCountry } from './regions';
import { sectorOf } from './sectors';
import { sightingsAt, type Scene, type Sighting } from './sightings';
import { anyTradeOfWord } from './trades';
import { HAS_BRANCHES } from './vocabulary';
import { isNumber, wordsOf } from './words';
import { unwrap } from './wrapping';

export interface LedgerPlace {
  currency: string;
  timeZone: string;
  /** The account holder's name. Money to or from it is their own. */
  holder?: string;
  /** It has several members, and what one of them pays in may be their contribution. */
  isShared?: boolean;
}

/** A chain of more countries than this says little about where it was paid. */
const NATIONAL = 3;
/** How many national chains show that somebody shops in a country. */
const ENOUGH_CHAINS = 3;
/** And their share beside those of the first country. A long history has a few from everywhere. */
const ENOUGH_SHARE = 0.15;
/** This many are enough in any history. */
const MANY_CHAINS = 10;
const ENOUGH_BRANCHES = 2;
const NONE: ReadonlySet<never> = new Set();

/** The countries whose own chains the texts name, the one with most first. */
function countriesShoppedIn(chains: Set<Merchant>): { country: string; votes: number }[] {
  const votes = new Map<string, number>();
  for (const { countries } of chains) {
    if (countries.length > NATIONAL) continue;
    for (const country of countries) votes.set(country, (votes.get(country) ?? 0) + 1 / countries.length);
  }
  return [...votes].map(([country, votes]) => ({ country, votes })).sort((a, b) => b.votes - a.votes);
}

interface Branch {
  chain: Merchant;
  /** The words after the chain's name. */
  rest: string[];
}

/** A word that follows the names of two chains is where they stand. */
function placesOf(branches: Branch[]): Set<string> {
  const firstChain = new Map<string, Merchant>();
  const places = new Set<string>();
  for (const { chain, rest } of branches) {
    const word = rest.find((each) => !isNumber(each));
    if (word === undefined) continue;
    if (!firstChain.has(word)) firstChain.set(word, chain);
    else if (firstChain.get(word) !== chain) places.add(word);
  }
  return places;
}

/** Chains with ordinary names, which show by beginning the names of several branches: "SL SLUSSEN", "SL ODENPLAN". */
function chainsByBranches(scenes: Scene[]): Merchant[] {
  const branches = new Map<Merchant, Set<string>>();
  for (const scene of scenes) {
    const [{ alias, end, isPartial } = {}] = sightingsAt(scene, 0);
    if (!alias || isPartial || alias.merchant.isIndexed || alias.strictness !== 'alone') continue;
    branches.set(alias.merchant, (branches.get(alias.merchant) ?? new Set()).add(scene.words[end!] ?? ''));
  }
  const areBranches = (words: Set<string>): boolean =>
    words.size >= ENOUGH_BRANCHES && ![...words].some(anyTradeOfWord);
  return [...branches].flatMap(([chain, words]) => (areBranches(words) ? chain : []));
}

/** Where a ledger's owner shops, and how their bank words its lines. */
export function studyHome(knowledge: Knowledge, ledger: LedgerPlace, texts: Set<string>): Home {
  const { index, regions, firstNames, commonWords } = knowledge;
  const presumed = countriesOfLedger(ledger);
  const region = regions.of(presumed);
  const isSeller = ({ alias }: Sighting): boolean => alias.sector !== 'finance';
  const sceneOf = (text: string): Scene => ({
    index,
    firstNames,
    commonWords,
    region,
    words: wordsOf(text),
    endings: NONE,
    places: NONE,
    regulars: NONE,
  });
  const seen = new Map<string, Sighting | undefined>();
  const sightingAtStart = (text: string): Sighting | undefined => {
    if (!seen.has(text)) seen.set(text, merchantAtStart(sceneOf(text), isSeller));
    return seen.get(text);
  };
  const sellerAtStart: SellerAtStart = (text) => {
    const sighting = sightingAtStart(text);
    return sighting && { id: sighting.alias.merchant.id, wordCount: sighting.end };
  };
  const wording = learnWording(texts, sellerAtStart);

  const unknown: Scene[] = [];
  const branches = [...texts].flatMap((text): Branch[] => {
    const unwrapped = unwrap(text, wording);
    const { seller } = unwrapped;
    const sighting = sightingAtStart(seller);
    if (!sighting && unwrapped.payee === 'anyone') unknown.push(sceneOf(seller));
    return sighting ? [{ chain: sighting.alias.merchant, rest: wordsOf(seller).slice(sighting.end) }] : [];
  });
  const chains = branches.map(({ chain }) => chain);
  const shoppedIn = countriesShoppedIn(new Set(chains));
  // With the euro and no telling time zone, the best guess is better than none.
  const likeliest = presumed.length > 0 ? undefined : shoppedIn.find(({ country }) => isEuroCountry(country));
  const enough = Math.min(MANY_CHAINS, Math.max(ENOUGH_CHAINS, (shoppedIn[0]?.votes ?? 0) * ENOUGH_SHARE));
  const others = shoppedIn.filter((each) => each === likeliest || each.votes >= enough);
  const regulars = new Set([
    ...chains.filter(({ purpose }) => HAS_BRANCHES.has(sectorOf(purpose))),
    ...chainsByBranches(unknown),
  ]);
  return {
    countries: [...new Set([...presumed, ...others.map(({ country }) => country)])],
    wording,
    places: placesOf(branches),
    regulars,
  };
}
