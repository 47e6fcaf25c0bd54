import { readFileSync } from 'node:fs';
import { PURPOSE_IDS, type Purpose } from '@cashflow/core/purposes/purposes';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import { shippedPath } from '../../../paths';

/** The files of `server/catalogue/trade-words`, which `docs/merchant-logos.md` describes. */
export const WORD_FILES = [
  'sure',
  'likely',
  'heads',
  'cuts',
  'loose',
  'hints',
  'names',
  'landmarks',
  'memos',
  'notes',
  'tills',
] as const;
export type WordFile = (typeof WORD_FILES)[number];

/** A row of one of them. With no countries, its words mean the same everywhere. */
export interface WordList {
  countries: string[];
  purpose: Purpose;
  words: string[];
}

export const EVERYWHERE = '';

const spaced = z.string().transform((cell) => cell.split(' ').filter(Boolean));
const rows = z.array(z.object({ countries: spaced, purpose: z.enum(PURPOSE_IDS), words: spaced }));

const read = new Map<WordFile, WordList[]>();

export function wordListsIn(file: WordFile): WordList[] {
  let lists = read.get(file);
  if (!lists) {
    const text = readFileSync(shippedPath(`server/catalogue/trade-words/${file}.csv`));
    read.set(file, (lists = rows.parse(parse(text, { columns: true }))));
  }
  return lists;
}

/** The rows that name a country, or for `EVERYWHERE` those that name none. */
export const wordListsFor = (file: WordFile, country: string): WordList[] =>
  wordListsIn(file).filter(({ countries }) =>
    country === EVERYWHERE ? countries.length === 0 : countries.includes(country),
  );
