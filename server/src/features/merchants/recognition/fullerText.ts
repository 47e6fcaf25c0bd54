import { readOpening } from './opening';
import type { Seller, SellerReader } from './seller';
import { sureTrades } from './trades';
import { wordsOf } from './words';

// A bank that tidies or cuts the name may give the shop's own text too: "Monop", and "MONOP PARIS 1 FRA".

/** How many letters the two must share. */
const SHARED_START = 4;
/** How many letters a till or a wallet may put before the name. */
const LONGEST_PREFIX = 11;
/** This much of the first column is enough to find it anywhere in another. */
const QUOTED_START = 12;
/** A first column this long may have been cut off. */
const FULL_COLUMN = 30;

/** A column that repeats the name, and its words before that. American Express gives the trade there. */
function repeatIn(
  column: string,
  { written }: Seller,
  text: string,
): { before: string; own: string } | undefined {
  const start = written?.key.slice(1, 1 + SHARED_START);
  const opening = wordsOf(readOpening(column).rest)
    .join('')
    .slice(0, LONGEST_PREFIX + SHARED_START);
  if (start && opening.includes(start)) return { before: '', own: column };
  const quoted = text.length >= QUOTED_START ? column.indexOf(text.slice(0, QUOTED_START)) : -1;
  return quoted < 0 ? undefined : { before: column.slice(0, quoted), own: column.slice(quoted) };
}

/** Undefined when no column repeats the name. */
export function withFullerText(
  seller: Seller,
  text: string,
  columns: string[],
  read: SellerReader,
): Seller | undefined {
  const repeat = columns.map((column) => repeatIn(column, seller, text)).findLast(Boolean);
  if (!repeat) return undefined;
  const fuller = read(repeat.own, seller.way);
  // Uber may turn out to be Uber Eats.
  if (seller.merchant) return fuller.merchant?.id.startsWith(seller.merchant.id) ? fuller : seller;
  if (fuller.merchant) return fuller;

  const isCut =
    text.length >= FULL_COLUMN && seller.written && fuller.written?.key.startsWith(seller.written.key);
  const saysMore = isCut || !seller.purpose || (seller.isGuess && !fuller.isGuess);
  const better = saysMore && fuller.purpose ? fuller : seller;
  const stated = better.isGuess ? sureTrades.ofName(wordsOf(repeat.before)) : undefined;
  return { ...better, written: isCut ? fuller.written : seller.written, purpose: stated ?? better.purpose };
}
