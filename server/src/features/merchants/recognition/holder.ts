import type { Direction } from '@cashflow/core/model/rows';
import type { LedgerPlace } from './studyHome';
import { nameWords } from './words';

// Money to or from the account's holder is their own, and so neither income nor spending.

/** The profile's name is sure. A name that the rows suggest may be a partner's. */
export type Holder = 'sure' | 'likely';

export interface Dealing {
  name: string;
  type: Direction | undefined;
}

/** American banks name the holder on each direct debit. */
const HOLDER_FIELD = /\bIND(?:N| NAME): ?(.+?)(?: +(?:CO ID|TRN):|$)/;
/** How often money must go each way. */
const BOTH_WAYS = 2;

/** The person with whom money goes both ways most often. */
function closestOf(dealings: Dealing[]): string | undefined {
  const counts = new Map<string, Record<Direction, number>>();
  for (const { name, type } of dealings) {
    const count = counts.get(name) ?? { income: 0, expense: 0 };
    if (type) counts.set(name, { ...count, [type]: count[type] + 1 });
  }
  return [...counts]
    .filter(([, { income, expense }]) => Math.min(income, expense) >= BOTH_WAYS)
    .sort(([, a], [, b]) => b.income + b.expense - a.income - a.expense)[0]?.[0];
}

/** Whether a name has the other's first and last words, in any order. One word alone is too many people's. */
function isNamed(name: string, other = ''): boolean {
  const [found, words] = [nameWords(name), nameWords(other)];
  return words.length > 1 && found.includes(words[0]!) && found.includes(words.at(-1)!);
}

/** `dealings` are the ledger's payments with people. */
export function learnHolder(
  { holder, isShared }: LedgerPlace,
  texts: string[],
  dealings: Dealing[],
): (name: string) => Holder | undefined {
  if (isShared) return () => undefined;
  const stated = texts.map((text) => HOLDER_FIELD.exec(text)?.[1]).find(Boolean);
  const isKnown = dealings.some(({ name }) => isNamed(name, holder));
  const likely = isKnown ? undefined : (stated ?? closestOf(dealings));
  return (name) => (isNamed(name, holder) ? 'sure' : isNamed(name, likely) ? 'likely' : undefined);
}
