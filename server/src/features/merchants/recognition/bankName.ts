import { COLUMN_MARK, lastValueOf } from './labelledCells';
import type { Line } from './lines';
import { sells, type Seller } from './seller';

// A name that most rows share, though they are about different shops, is the bank talking.

const ENOUGH_LINES = 10;
/** Fewer known shops than this could be the memos of payments to one friend. */
const ENOUGH_SHOPS = 3;
const NOBODY: Seller = { merchant: null, written: null, purpose: null, isGuess: true, way: null };

/** Where else a line can name its shop. */
const partsOf = ([text, details]: Line): string[] =>
  [text.includes(': ') ? text : '', ...details.split(COLUMN_MARK)].map(lastValueOf);

/** A quick test, which spares most ledgers the reading of every line. */
function startAlike(lines: Line[]): boolean {
  const counts = new Map<string, number>();
  for (const [text, details] of lines) {
    const start = /\p{L}+/u.exec(text)?.[0];
    if (start && (details || text.includes(': '))) counts.set(start, (counts.get(start) ?? 0) + 1);
  }
  return [...counts.values()].some((count) => count * 2 > lines.length);
}

function keyOfMost(lines: Line[], read: (text: string) => Seller): string | undefined {
  const counts = new Map<string, number>();
  for (const [text] of lines) {
    const { merchant, written, isPerson } = read(text);
    if (written && !merchant && !isPerson) counts.set(written.key, (counts.get(written.key) ?? 0) + 1);
  }
  return [...counts].find(([, count]) => count >= ENOUGH_LINES && count * 2 > lines.length)?.[0];
}

/** Gives a function that finds the real seller of a line that has only the bank's name, and of no other. */
export function learnBankName(
  sample: Line[],
  read: (text: string) => Seller,
): (line: Line) => Seller | undefined {
  const lines = [...new Map(sample.map((line) => [line.join('\n'), line])).values()];
  const key = startAlike(lines) ? keyOfMost(lines, read) : undefined;
  if (key === undefined) return () => undefined;
  const hasIt = ([text]: Line): boolean => !read(text).merchant && read(text).written?.key === key;

  const shopsByPart = new Map<number, Set<string>>();
  for (const line of lines.filter(hasIt)) {
    for (const [at, part] of partsOf(line).entries()) {
      const { merchant, purpose } = read(part);
      if (merchant && sells(purpose))
        shopsByPart.set(at, (shopsByPart.get(at) ?? new Set()).add(merchant.id));
    }
  }
  const [best] = [...shopsByPart].sort(([, a], [, b]) => b.size - a.size);
  if (!best || best[1].size < ENOUGH_SHOPS) return () => undefined;
  return (line) => {
    if (!hasIt(line)) return undefined;
    const part = partsOf(line)[best[0]];
    return part ? read(part) : NOBODY;
  };
}
