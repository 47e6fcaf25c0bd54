import { foldText } from '@cashflow/core/text/fold';

/** What every long number and every masked one becomes. */
export const ANY_NUMBER = '0000';
/** The place before a German bank's tag, which it writes straight after the last one's value. */
const GLUED_TAG = /\B(?=DATUM \d|(?:ABW[AE]|SVWZ|[EMK]REF|CRED)\+)/g;
const GLUED_WORDING = /([A-Z])((?:Debit|Withdrawal|Purchase|Payment|Date\b|Card\b)[a-z]*) ?/;
const SIGN_FOR = new Map([
  ['and', '&'],
  ['@', '*'],
]);

/** A phone number, a branch's number, a date, a time or an amount. */
const CHANGING =
  /(?<![\d.,:/-])(?:\d{3}-\d{3}-0000|(?<=#)\d{1,3}|\d\d([.-])\d\d\1\d\d(?:00)?|0000-\d\d-\d\d|\d\d:\d\d(?::\d\d)?|\d{1,3}[.,]\d\d|\d\d ?(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)(?:\d\d)?\b)(?!\d)/gi;

const isLetter = (character = ''): boolean => character.toLowerCase() !== character.toUpperCase();

/** Some banks print the day, or an instalment's number, in the middle of the name. */
function levelledDay(day: string, at: number, text: string): string {
  const isGluedAfter = isLetter(text[at + day.length]) && isLetter(text[at + day.length + 1]);
  return `${isLetter(text[at - 1]) ? ' ' : ''}00/00${isGluedAfter ? ' ' : ''}`;
}

/**
 * Bank text with the parts that differ on every purchase made alike, which keeps the memo small.
 * A mask or a bank's own word that is glued to the name comes off it: H&MXXXX, ATTWithdrawal.
 */
export function levelText(text: string): string {
  return text
    .replace(/(?:\bxx+|\bXX)?\d{4,}|X{3,}|\bXX\b/g, ANY_NUMBER)
    .replace(/\d\d\/\d\d(?!\d)/g, levelledDay)
    .replace(CHANGING, (part) => part.replace(/\d/g, '0').replace(/[a-z]{3}/i, 'JAN'))
    .replace(/(?<=[a-z])(?=000-000-0000)/gi, ' ')
    .replace(GLUED_TAG, ' ')
    .replace(GLUED_WORDING, '$1 $2 ')
    .replaceAll('&amp;', '&')
    .trim();
}

/** Runs of letters, runs of digits, `*` and `&`, without case, accents or apostrophes. */
export function wordsOf(text: string): string[] {
  const folded = foldText(text).replace(/['`]/g, '');
  // The pattern for English letters is several times as quick.
  const words = folded.match(/[^ -~]/.test(folded) ? /\p{L}+|\d+|[*&@]/gu : /[a-z]+|\d+|[*&@]/g) ?? [];
  return words.map((word) => SIGN_FOR.get(word) ?? word);
}

/** Card readers leave out the spaces: "CasaDeCarnes". */
export const withHumpsApart = (text: string): string =>
  text.replace(/(?<=\p{Ll}{2}|\p{Ll}\p{Lu}\p{Ll})(?=\p{Lu}\p{Ll})/gu, ' ');

/** Banks drop and add these freely, so they are no part of a name. */
export function isSign(word: string | undefined): boolean {
  return word === '*' || word === '&';
}

export function nameWords(name: string): string[] {
  return wordsOf(levelText(name)).filter((word) => !isSign(word));
}

export function isNumber(word: string | undefined): boolean {
  return word !== undefined && word.charCodeAt(0) >= 48 && word.charCodeAt(0) <= 57;
}

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** The alternatives of a regular expression, from patterns written one a line. */
export const anyOf = (patterns: string): string =>
  patterns
    .trim()
    .split(/\s*\n\s*/)
    .join('|');
