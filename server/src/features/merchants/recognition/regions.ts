import { getCountryForTimezone } from 'countries-and-timezones';
import { isBankWordAt } from './opening';
import { CITIES, COUNTRY_CODES, COUNTRY_OF_STATE, CURRENCIES } from './places';
import { hasKey, someKeyBegins } from './sortedKeys';
import { isNumber, wordSet } from './words';

export interface Gazetteer {
  /** For each country, its towns' names without spaces, sorted and joined by spaces. */
  towns: Record<string, string>;
  countryOfCity: Record<string, string>;
}

/** The countries where a text was probably written, the likeliest first. */
export interface Region {
  countries: readonly string[];
  /** The text itself names the first of them. */
  isStated?: boolean;
  isTown(key: string): boolean;
  /** A town's name, whole or cut off as in "CHARLOTTESVIL". */
  beginsTown(key: string): boolean;
}

const SHORTEST_CUT_TOWN = 8;
const SHORTEST_TOWN_ABROAD = 5;
const EURO_COUNTRIES = wordSet('de fr es it nl be at pt ie fi gr sk si hr lt lv ee lu cy mt bg');

/** Where a ledger's owner probably lives. The euro names no one country, so the time zone has to. */
export function countriesOfLedger({ currency, timeZone }: { currency: string; timeZone: string }): string[] {
  const zoned = getCountryForTimezone(timeZone)?.id.toLowerCase();
  if (currency !== 'EUR') return [currency.slice(0, 2).toLowerCase()];
  return zoned && EURO_COUNTRIES.has(zoned) ? [zoned] : [];
}

export const isEuroCountry = (country: string): boolean => EURO_COUNTRIES.has(country);

export class Regions {
  private readonly towns = new Map<string, string[]>();

  constructor(private readonly gazetteer: Gazetteer) {}

  private townsOf(country: string): string[] {
    let towns = this.towns.get(country);
    if (!towns) this.towns.set(country, (towns = this.gazetteer.towns[country]?.split(' ') ?? []));
    return towns;
  }

  of(countries: readonly string[]): Region {
    const lists = countries.map((country) => this.townsOf(country));
    const isTown = (key: string): boolean => CITIES.has(key) || lists.some((towns) => hasKey(towns, key));
    return {
      countries,
      isTown,
      beginsTown: (key) =>
        isTown(key) || (key.length >= SHORTEST_CUT_TOWN && lists.some((towns) => someKeyBegins(towns, key))),
    };
  }

  /** The one of these countries that has the town that the words end with, unless there is one at home too. */
  countryOfTown(words: string[], countries: readonly string[], home: readonly string[]): string | undefined {
    for (const length of [2, 1]) {
      const town = words.length > length ? words.slice(-length).join('') : '';
      if (town.length < SHORTEST_TOWN_ABROAD) continue;
      const found = [...home, ...countries].find((country) => hasKey(this.townsOf(country), town));
      if (found) return home.includes(found) ? undefined : found;
    }
    return undefined;
  }

  /** A country's code, a state or a large city that a text ends with, or has just before its references. */
  private countryNamed(words: string[], home: readonly string[]): string | undefined {
    const { countryOfCity } = this.gazetteer;
    for (let at = words.length - 1; at > 0; at--) {
      const word = words[at]!;
      const next = words[at + 1];
      if (
        CURRENCIES.has(word) &&
        (isNumber(next) || isNumber(words[at - 1])) &&
        !home.includes(word.slice(0, 2))
      )
        return word.slice(0, 2);
      if (
        next !== undefined &&
        next.length > 1 &&
        !isNumber(next) &&
        !isBankWordAt(words, at + 1) &&
        next !== 'card'
      )
        continue;
      // "CA" is California after San Jose, and Canada after Toronto.
      const city = Object.hasOwn(countryOfCity, words[at - 1]!) ? countryOfCity[words[at - 1]!] : undefined;
      const meanings = [COUNTRY_CODES.get(word), ...(COUNTRY_OF_STATE.get(word) ?? [])].filter(Boolean);
      const meant =
        meanings.find((country) => country === city) ??
        meanings.find((country) => home.includes(country!)) ??
        this.countryOfTown(words.slice(0, at), COUNTRY_OF_STATE.get(word) ?? [], home);
      if (meant ?? COUNTRY_CODES.has(word)) return meant ?? COUNTRY_CODES.get(word);
      // London is in Ontario too.
      const isAtHome = home.some((country) => hasKey(this.townsOf(country), word));
      if (Object.hasOwn(countryOfCity, word) && !isAtHome) return countryOfCity[word];
    }
    return undefined;
  }

  /** The ledger's countries, after the one that the text itself names. */
  around(words: string[], home: readonly string[]): Region {
    const named = this.countryNamed(words, home);
    if (named === undefined) return this.of(home);
    return { ...this.of([named, ...home.filter((country) => country !== named)]), isStated: true };
  }
}
