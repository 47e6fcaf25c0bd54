import { COLUMN_MARK, lastValueOf } from './labelledCells';
import type { Line } from './lines';
import { COLLECTOR } from './processors';
import { isKnownShop, type Seller } from './seller';

// A name that many rows share, though they are about different shops, is the bank talking.

const ENOUGH_LINES = 8;
/** Fewer known shops than this could be the memos of payments to one friend. */
const ENOUGH_SHOPS = 4;
const NOBODY: Seller = { merchant: null, written: null, purpose: null, isGuess: true, way: null };

type Reader = (text: string) => Seller;

const labelOf = ([text]: Line): string => text.split(': ', 1)[0]!.replace(/\P{L}/gu, '');

/** Where else a line can name its shop. */
const partsOf = ([text, details]: Line): string[] =>
  [text.includes(': ') ? text : '', ...details.split(COLUMN_MARK)].map(lastValueOf);

/** The part that names the most different shops, if the lines' own name is nobody's. */
function partWithShops(lines: Line[], read: Reader): number | undefined {
  const [text] = lines[0]!;
  const first = read(text);
  // These have rules of their own.
  if (isKnownShop(first) || first.isPerson || first.isNameless || COLLECTOR.test(text)) return undefined;
  if (lines.some(([other]) => read(other).written?.key !== first.written?.key)) return undefined;
  const shopsByPart = new Map<number, Set<Seller['merchant']>>();
  for (const line of lines) {
    for (const [at, shop] of partsOf(line)
      .map((part) => read(part))
      .entries())
      if (isKnownShop(shop)) shopsByPart.set(at, (shopsByPart.get(at) ?? new Set()).add(shop.merchant));
  }
  const [best] = [...shopsByPart].sort(([, a], [, b]) => b.size - a.size);
  return best && best[1].size >= ENOUGH_SHOPS ? best[0] : undefined;
}

/** Gives a function that finds the real seller of a line that has only the bank's name, and of no other. */
export function learnBankName(sample: Line[], read: Reader): (line: Line) => Seller | undefined {
  const byLabel = new Map<string, Map<string, Line>>();
  for (const line of sample.filter(([text, details]) => details || text.includes(': ')))
    byLabel.set(labelOf(line), (byLabel.get(labelOf(line)) ?? new Map()).set(line.join('\n'), line));

  const parts = new Map<string, number>();
  for (const [label, lines] of byLabel) {
    const part = lines.size >= ENOUGH_LINES ? partWithShops([...lines.values()], read) : undefined;
    if (part !== undefined) parts.set(label, part);
  }
  return (line) => {
    const at = parts.size > 0 ? parts.get(labelOf(line)) : undefined;
    if (at === undefined) return undefined;
    const part = partsOf(line)[at];
    return part ? read(part) : NOBODY;
  };
}
