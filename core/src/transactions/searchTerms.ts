import { typedAmountField } from '../model/typedAmount';
import { decimalsOf } from '../money/currencies';
import { foldText } from '../text/fold';

/** One thing that a search asks for. A transaction must answer each. */
export interface SearchTerm {
  /** As typed, without case or accents. It holds a space only where that is part of an amount. */
  text: string;
  /** The least and the most of each amount that it can be read as. */
  amounts: [number, number][];
}

const MAX_TERMS = 20;
/** One for each decimal mark, since an amount is often copied from a receipt that uses the other. */
const LOCALES = ['en', 'de'];

/** "15.75" is that amount, and "15" is any from 15.00 to 15.99. A sign is ignored. */
function amountsIn(text: string, currency: string): SearchTerm['amounts'] {
  // A dash between digits belongs to a date or a reference.
  if (!/\d/.test(text) || /\d[-−–]\d/.test(text)) return [];
  const unit = 10 ** decimalsOf(currency);
  const hasDecimals = /[.,]\d{1,2}(\D|$)/.test(text);
  const readings = LOCALES.flatMap(
    (locale) => typedAmountField(currency, locale).safeParse(text.replace(/[-−–]/, '')).data ?? [],
  );
  return [...new Set(readings)].map((amount) => [
    amount,
    hasDecimals || amount % unit !== 0 ? amount : amount + unit - 1,
  ]);
}

export function searchTerms(search: string, currency: string | undefined): SearchTerm[] {
  const words = foldText(search).split(/\s+/).filter(Boolean).slice(0, MAX_TERMS);
  const termOf = (text: string): SearchTerm => ({ text, amounts: currency ? amountsIn(text, currency) : [] });
  const terms: SearchTerm[] = [];
  for (const word of words) {
    // "1 234,56 €" is three words and one amount.
    const last = terms.at(-1);
    const joined = last && termOf(`${last.text} ${word}`);
    if (joined?.amounts.length) terms[terms.length - 1] = joined;
    else terms.push(termOf(word));
  }
  return terms;
}

const FEWEST_LETTERS_OF_A_NAME = 3;

/** Whether a category or a tag answers a term. One or two letters are in too many names to mean any of them. */
export function nameAnswers(name: string, text: string): boolean {
  const folded = foldText(name);
  return text.length < FEWEST_LETTERS_OF_A_NAME ? folded.split(' ').includes(text) : folded.includes(text);
}

/** After a "#", the first letters of any of a tag's words are enough. */
export function tagAnswers(name: string, text: string): boolean {
  return text.startsWith('#') ? ` ${foldText(name)}`.includes(` ${text.slice(1)}`) : nameAnswers(name, text);
}
