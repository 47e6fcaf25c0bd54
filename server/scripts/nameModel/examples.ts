import { readFileSync } from 'node:fs';
import { PURPOSE_IDS, purposeChain, type Purpose } from '@cashflow/core/purposes/purposes';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import type { BuiltCatalogue } from '../../src/features/merchants/catalogue';
import { languageOf } from '../../src/features/merchants/recognition/nameFeatures';
import { TRADES } from '../../src/features/merchants/recognition/nameModel';
import { wordListsIn } from '../../src/features/merchants/recognition/tradeWords';
import { nameWords } from '../../src/features/merchants/recognition/words';
import { shippedPath } from '../../src/paths';

export interface Example {
  /** Lists cover different trades, so each is learnt against its own mix of them. */
  list: string;
  language: string;
  name: string;
  /** Its place in `TRADES`. */
  trade: number;
}

export type Picker = <T>(items: readonly T[]) => T;

const LEGAL_FORM = /(?:[\s,]+(?:ltda?|limited|llc|inc|pty|gmbh|co|corp|kg)\b\.?)+$/i;
/** The widths of banks' fields. Many names are not cut at all. */
const WIDTHS = [12, 13, 15, 16, 18, 20, 22, 22, 25, ...Array<number>(6).fill(Infinity)];
const GLUED_ONE_IN = 12;
const EXAMPLES_OF_A_WORD = 2;
/** Where a word that holds everywhere is taught. */
const ANYWHERE = ['us', 'gb', 'au', 'ca', 'de', 'br', 'pl'];
const STAND_INS: Partial<Record<Purpose, Purpose>> = {
  eating_out: 'restaurant',
  health: 'doctor',
  leisure: 'entertainment',
};

function example(list: string, country: string, name: string, purpose: Purpose): Example {
  const trades: readonly Purpose[] = TRADES;
  const chain = [...purposeChain(purpose).map((each) => STAND_INS[each] ?? each), 'other' as const];
  const trade = trades.indexOf(chain.find((each) => trades.includes(each))!);
  return { list, language: languageOf(country), name: name.replace(LEGAL_FORM, ''), trade };
}

const places = z.array(
  z.object({ country: z.string().length(2), name: z.string(), purpose: z.enum(PURPOSE_IDS) }),
);

export function placesIn(file: string): Example[] {
  return places
    .parse(parse(readFileSync(file), { columns: true, bom: true }))
    .map(({ country, name, purpose }) => example(`${file} ${country}`, country, name, purpose));
}

export function catalogueMerchants(): Example[] {
  const { merchants } = JSON.parse(
    readFileSync(shippedPath('dist/logos/catalogue.json'), 'utf8'),
  ) as BuiltCatalogue;
  return merchants.flatMap(({ countries: [country = 'us'], name, purpose }) =>
    purpose ? example(`catalogue ${languageOf(country)}`, country, name, purpose) : [],
  );
}

/** Each trade word beside words that only one place begins with, so that the model knows it cut off or glued. */
export function tradeWordNames(others: Example[], pick: Picker): Example[] {
  const counts = new Map<string, number>();
  for (const word of others.flatMap(({ name }) => nameWords(name)))
    counts.set(word, (counts.get(word) ?? 0) + 1);
  const fillers = [...counts.keys()].filter((word) => counts.get(word) === 1 && /^[a-z]{3,8}$/.test(word));

  const lists = (['sure', 'likely', 'heads', 'loose'] as const).flatMap(wordListsIn);
  return lists.flatMap(({ countries, purpose, words }) =>
    words.flatMap((entry) =>
      Array.from({ length: EXAMPLES_OF_A_WORD }, () => {
        const country = pick(countries.length > 0 ? countries : ANYWHERE);
        const parts = [pick(fillers), entry.replaceAll('-', '').replaceAll('_', ' ')];
        const isTradeFirst = languageOf(country) !== 'en' && pick([true, false]);
        return example('words', country, (isTradeFirst ? parts.reverse() : parts).join(' '), purpose);
      }),
    ),
  );
}

/** A name as some bank would print it, without the letter or two at its end that tidying would drop. */
export function asPrinted(name: string, pick: Picker): string {
  const plain = pick([name, name.replace(/['’]/g, '')]);
  const spaced = pick([plain.replaceAll(' ', ''), ...Array<string>(GLUED_ONE_IN - 1).fill(plain)]);
  const cut = spaced.slice(0, pick(WIDTHS));
  return cut === spaced ? cut : cut.replace(/(?<= \S+) \S{0,2}$/, '');
}
