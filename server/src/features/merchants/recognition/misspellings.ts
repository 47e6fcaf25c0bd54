import { foldText } from '@cashflow/core/text/fold';
import { BANK_WORDS } from './bankWords';

// A bank's word may have lost a letter, to a scanner or to a file that was once saved in the wrong encoding.

/** What an accented letter turns into. */
const LOST_LETTER = /\ufffd|[ÃÅÄ][^ -~\p{Ll}ÖÜ]|Ãª|Ãº/gu;
const WORD = /[\p{L}\ufffd]+/gu;
/** A shorter word is one letter away from too many names. */
const SHORTEST_TYPO = 8;
/** The bank's words come first in a text. */
const OPENING_LENGTH = 30;
/** How many different texts must have a typo. */
const REPEATS = 3;

const KNOWN = new Set(
  BANK_WORDS.flatMap((language) =>
    Object.values(language)
      .join()
      .match(/[a-z]{3,}/g)!,
  ),
);

/** They differ by one letter, which was changed, added or left out. */
function areNear(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a.slice(at + Number(a.length >= b.length)) === b.slice(at + Number(b.length >= a.length));
}

const withLossesMarked = (text: string): string => text.replace(LOST_LETTER, '\ufffd');

/** Gives a function that respells the bank's damaged words, as they are found in `texts`. */
export function learnMisspellings(texts: Iterable<string>): (text: string) => string {
  const counts = new Map<string, number>();
  for (const opening of new Set([...texts].map((text) => withLossesMarked(text.slice(0, OPENING_LENGTH)))))
    for (const word of opening.match(WORD) ?? []) counts.set(word, (counts.get(word) ?? 0) + 1);

  const mends = new Map<string, string>();
  for (const [word, count] of counts) {
    const isDamaged = word.includes('\ufffd');
    if (!isDamaged && (word.length < SHORTEST_TYPO || count < REPEATS)) continue;
    const key = foldText(word);
    // Another ending makes another word: Maestros is a restaurant.
    const isMeant = (known: string): boolean =>
      areNear(key, known) && (isDamaged ? key.length === known.length : key.at(-1) === known.at(-1));
    const meant = KNOWN.has(key) ? undefined : [...KNOWN].find(isMeant);
    if (meant) mends.set(word, meant);
  }
  if (mends.size === 0) return (text) => text;
  return (text) => withLossesMarked(text).replace(WORD, (word) => mends.get(word) ?? word);
}
