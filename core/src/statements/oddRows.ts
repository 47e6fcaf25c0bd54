// The choice `oddRows` says what to do with rows that are unlike the rest of their file. It is one verdict for
// them all, or one for each kind of them: "skip:5=HOLD|import:future".

export type Verdict = 'import' | 'skip';

export const ODD_ROWS_PATTERN = /^(import|skip)(:[^|]+(\|(import|skip):[^|]+)*)?$/;
const MAX_KINDS = 20;

const plainKey = (key: string): string =>
  key
    .replace(/[|\p{C}]/gu, ' ')
    .slice(0, 40)
    .trim();

export function parseOddRows(choice = ''): [key: string, verdict: Verdict][] {
  return [...choice.matchAll(/(import|skip):([^|]+)/g)].map(([, verdict, key = '']) => [
    key,
    verdict as Verdict,
  ]);
}

/** A later verdict replaces an earlier one for the same kind. */
export function formatOddRows(verdicts: readonly [key: string, verdict: Verdict][]): string {
  const latest = new Map(verdicts.map(([key, verdict]) => [plainKey(key), verdict]));
  return [...latest]
    .slice(-MAX_KINDS)
    .map(([key, verdict]) => `${verdict}:${key}`)
    .join('|');
}

export function verdictOn(key: string, choice?: string): Verdict | undefined {
  return choice === 'import' || choice === 'skip' ? choice : new Map(parseOddRows(choice)).get(plainKey(key));
}
