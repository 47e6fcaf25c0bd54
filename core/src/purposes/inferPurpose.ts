import { foldText } from '../text/fold';
import { CATEGORY_PICTURES, CATEGORY_WORDS } from './categoryWords';
import { PURPOSE_IDS, PURPOSES, type Purpose } from './purposes';

type Direction = 'income' | 'expense';

export interface CategoryLabel {
  name: string;
  kind: Direction;
  icon?: string;
}

interface Vocabulary {
  phrases: Map<string, Purpose>;
  pictures: Map<string, Purpose>;
}

const LONGEST_PHRASE = 3;
/** These say little beside another word: "Home insurance" is insurance, and "Other travel" is travel. */
const VAGUE: ReadonlySet<Purpose> = new Set([
  'other',
  'other_income',
  'housing',
  'bills',
  'shopping',
  'fees',
]);

function wordsOf(text: string): string[] {
  return foldText(text.replace(/[&+]/g, ' and '))
    .split(/[^\p{L}\p{M}\p{N}]+|\ufe0f/u)
    .filter(Boolean)
    .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
}

const vocabularies = new Map<Direction, Vocabulary>();

function vocabularyOf(kind: Direction): Vocabulary {
  const known = vocabularies.get(kind);
  if (known) return known;
  const vocabulary: Vocabulary = { phrases: new Map(), pictures: new Map() };
  const purposes = PURPOSE_IDS.filter((id) => (PURPOSES[id].kind === 'income') === (kind === 'income'));
  for (const id of purposes) {
    vocabulary.phrases.set(wordsOf(PURPOSES[id].label).join(' '), id);
    for (const picture of [PURPOSES[id].icon, ...(CATEGORY_PICTURES[id]?.split(' ') ?? [])]) {
      vocabulary.pictures.set(picture, id);
    }
  }
  // These come second, so that they win: a category called "Restaurants" is for all eating out.
  for (const id of purposes) {
    for (const phrase of CATEGORY_WORDS[id]?.split(',') ?? []) {
      vocabulary.phrases.set(wordsOf(phrase).join(' '), id);
    }
  }
  vocabularies.set(kind, vocabulary);
  return vocabulary;
}

/** The purposes that the words name, in order, taking the longest phrase at each place. */
function purposesIn(words: string[], phrases: Vocabulary['phrases']): Purpose[] {
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const purpose = phrases.get(words.slice(0, length).join(' '));
    if (purpose) return [purpose, ...purposesIn(words.slice(length), phrases)];
  }
  return words.length > 1 ? purposesIn(words.slice(1), phrases) : [];
}

/** What a name alone says. In "Bills: Phone" the last part decides. */
export function purposeOfName(name: string, kind: Direction): Purpose | null {
  const { phrases } = vocabularyOf(kind);
  for (const part of name.split(/[:>]/).reverse()) {
    const words = wordsOf(part);
    const named = purposesIn(words, phrases);
    const telling = named.filter((purpose) => !VAGUE.has(purpose));
    // A list leads with its main thing ("Gifts and charity"), and a compound ends with it ("Car insurance").
    const isList = words.includes('and') || /[/,]/.test(part);
    const purpose = isList ? named[0] : (telling.at(-1) ?? named.at(-1));
    if (purpose) return purpose;
  }
  return null;
}

/** What a category is for, from its name, else an emoji in the name, else its icon. */
export function inferPurpose({ name, kind, icon = '' }: CategoryLabel): Purpose | null {
  const { pictures } = vocabularyOf(kind);
  const pictured = [...name, icon].map((picture) => pictures.get(picture)).find(Boolean);
  return purposeOfName(name, kind) ?? pictured ?? null;
}
