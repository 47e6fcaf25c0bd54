import type { Merchant } from '../merchantList';
import { learnWording, type SellerAtStart } from './learnWording';
import { merchantAtStart } from './matching';
import type { Home, Knowledge } from './readSeller';
import { countriesOfLedger, isEuroCountry } from './regions';
import type { Sighting } from './sightings';
import { wordsOf } from './words';
import { unwrap } from './wrapping';

export interface LedgerPlace {
  currency: string;
  timeZone: string;
}

/** A chain of more countries than this says little about where it was paid. */
const NATIONAL = 3;
/** How many national chains show that somebody shops in a country. */
const ENOUGH_CHAINS = 3;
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

/** Where a ledger's owner shops, and how their bank words its lines. */
export function studyHome({ index, regions }: Knowledge, ledger: LedgerPlace, texts: Set<string>): Home {
  const presumed = countriesOfLedger(ledger);
  const region = regions.of(presumed);
  const isSeller = ({ alias }: Sighting): boolean => alias.sector !== 'finance';
  const sightingAtStart = (text: string): Sighting | undefined =>
    merchantAtStart({ index, region, words: wordsOf(text), endings: NONE, regulars: NONE }, isSeller);
  const sellerAtStart: SellerAtStart = (text) => {
    const sighting = sightingAtStart(text);
    return sighting && { id: sighting.alias.merchant.id, wordCount: sighting.end };
  };
  const wording = learnWording(texts, sellerAtStart);

  const chains = [...texts].flatMap(
    (text) => sightingAtStart(unwrap(wording.strip(text)).seller)?.alias.merchant ?? [],
  );
  const shoppedIn = countriesShoppedIn(new Set(chains));
  // With the euro and no telling time zone, the best guess is better than none.
  const likeliest = presumed.length > 0 ? undefined : shoppedIn.find(({ country }) => isEuroCountry(country));
  const others = shoppedIn.filter((each) => each === likeliest || each.votes >= ENOUGH_CHAINS);
  const regulars = new Set(chains.filter(({ purpose }) => purpose === 'groceries' || purpose === 'fuel'));
  return {
    countries: [...new Set([...presumed, ...others.map(({ country }) => country)])],
    wording,
    regulars,
  };
}
