import type { Direction } from '@cashflow/core/model/rows';
import { foldText } from '@cashflow/core/text/fold';
import type { LedgerPlace } from './studyHome';
import { nameWords } from './words';

// Money to or from the account's holder is their own, and so neither income nor spending.

/** The profile's name is sure. A name that the rows suggest may be a partner's. */
export type Holder = 'sure' | 'likely';

/** A row's whole text, and the name of its other party. */
interface Mention {
  text: string;
  party: string;
}

export interface Dealing {
  name: string;
  type: Direction | undefined;
  /** Its words say that it moved between one's own accounts. */
  saysOwn: boolean;
}

/** Firms name the holder on their direct debits, and some banks do on every transfer. */
const ENOUGH_MENTIONS = 2;
/** A longer name may have a memo in it. */
const LONGEST_NAME = 3;
/** Fewer than this could be a loan to a friend, and its return. */
const ENOUGH_DEALINGS = 4;

/** Whether two names are one person's: the same first word, and a surname of either, whole or cut off. */
function isAlike(name: string, other = ''): boolean {
  const [found, [first, ...rest]] = [nameWords(name), nameWords(other)];
  const isCutOr = (a: string, b: string): boolean =>
    Math.min(a.length, b.length) > 2 && (a.startsWith(b) || b.startsWith(a));
  return (
    found.includes(first!) && found.some((word) => word !== first && rest.some((each) => isCutOr(word, each)))
  );
}

/** Whether a name has the other's first and last words, in any order. One word alone is too many people's. */
function isNamed(name: string, other = ''): boolean {
  const [found, words] = [nameWords(name), nameWords(other)];
  return words.length > 1 && found.includes(words[0]!) && found.includes(words.at(-1)!);
}

/** The person named on most lines that say "own transfer", else the one with whom money goes both ways most often. */
function closestOf(dealings: Dealing[]): string | undefined {
  const byFirstWord = new Map<string, Dealing[][]>();
  for (const dealing of dealings) {
    const first = nameWords(dealing.name)[0] ?? '';
    const namesakes = byFirstWord.get(first) ?? [];
    const own = namesakes.find(([each]) => each!.name === dealing.name || isAlike(dealing.name, each!.name));
    if (own) own.push(dealing);
    else byFirstWord.set(first, [...namesakes, [dealing]]);
  }
  const people = [...byFirstWord.values()].flat().map((own) => {
    const count = (isCounted: (dealing: Dealing) => boolean): number => own.filter(isCounted).length;
    const leastWay = Math.min(
      count(({ type }) => type === 'income'),
      count(({ type }) => type === 'expense'),
    );
    return {
      name: own[0]!.name,
      saidOwn: count(({ saysOwn }) => saysOwn),
      bothWays: leastWay > 0 && own.length >= ENOUGH_DEALINGS ? own.length : 0,
    };
  });
  const [closest] = people.sort((a, b) => b.saidOwn - a.saidOwn || b.bothWays - a.bothWays);
  return closest && closest.saidOwn + closest.bothWays > 0 ? closest.name : undefined;
}

/** The people who paid money in, and whom the rows of other parties name too. */
function mentionedIn(rows: Mention[], dealings: Dealing[]): string[] {
  const payers = new Set(dealings.flatMap(({ name, type }) => (type === 'income' ? name : [])));
  const texts = payers.size > 0 ? rows.map(({ text, party }) => ({ text: foldText(text), party })) : [];
  return [...payers].filter((name) => {
    const words = nameWords(name).filter((word) => word.length > 2);
    if (words.length < 2 || words.length > LONGEST_NAME) return false;
    const mentions = texts.filter(
      ({ text, party }) => text.includes(words[0]!) && text.includes(words.at(-1)!) && !isAlike(party, name),
    );
    return new Set(mentions.map(({ party }) => party)).size >= ENOUGH_MENTIONS;
  });
}

/** `dealings` are the ledger's payments with people. */
export function learnHolder(
  { holder, isShared }: LedgerPlace,
  rows: Mention[],
  dealings: Dealing[],
): (name: string) => Holder | undefined {
  if (isShared) return () => undefined;
  const isKnown = dealings.some(({ name }) => isNamed(name, holder));
  const likely = isKnown ? [] : [...mentionedIn(rows, dealings), closestOf(dealings)];
  return (name) =>
    isNamed(name, holder) ? 'sure' : likely.some((each) => isAlike(name, each)) ? 'likely' : undefined;
}
