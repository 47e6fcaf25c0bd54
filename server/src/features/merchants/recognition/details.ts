import type { Purpose } from '@cashflow/core/purposes/purposes';
import { purposeOfEmoji } from './emoji';
import { withFullerText } from './fullerText';
import { hiddenShop } from './hiddenShop';
import { COLUMN_MARK } from './labelledCells';
import { readOpening, type Way } from './opening';
import { otherParty } from './otherParty';
import type { Seller, SellerReader } from './seller';
import { memos, notes, sureTrades } from './trades';
import { wordsOf } from './words';

// What the further columns of a row add to its first.

/** What German banks put in a card payment's remark. They may still call it a direct debit. */
const BY_CARD = /\bdebitk|kartenzahlung|kaufumsatz|folgenr|verfalld|\b(?:[EO]LV|EC|VISA) ?0000/i;

/** How the money went, where a column begins by saying so. */
export function wayInDetails(details: string): Way | null {
  const ways = details.split(COLUMN_MARK).map((column) => readOpening(column).way);
  return BY_CARD.test(details) ? 'card' : (ways.find(Boolean) ?? null);
}

/** A word or two may be the bank's name for the trade. */
function tradeNamed(column: string): Purpose | undefined {
  const words = wordsOf(column);
  return words.length <= 2 ? sureTrades.ofName(words) : undefined;
}

function withMemo(seller: Seller, columns: string[]): Seller {
  const words = wordsOf(columns.filter((column) => readOpening(column).rest !== '').join(' '));
  // A row that does not say how the money went may be a card's, with the shop's address in a column.
  const trade = seller.way ? sureTrades.ofName(words) : tradeNamed(columns.at(-1)!);
  // People save their own accounts as "Anna Nowak mBank", and note what they move the money for.
  const noted = /bank\b/i.test(seller.written?.name ?? '') ? undefined : (notes.ofName(words) ?? trade);
  const purpose = memos.ofName(words) ?? seller.purpose ?? noted;
  return { ...seller, purpose: purpose ?? purposeOfEmoji(columns.join('')) ?? null };
}

/** Adds the shop behind a collector, a bank's label or a tidied name, or what a payment was for. */
export function withDetails(first: Seller, text: string, details: string, read: SellerReader): Seller {
  const columns = details.split(COLUMN_MARK);
  const shop = hiddenShop(first, text, columns, read);
  if (shop) return shop;
  const party = first.merchant ? undefined : otherParty(first, text, columns, read);
  const mayBeCard = !party && (first.way ?? 'card') === 'card';
  const fuller = mayBeCard ? withFullerText(first, text, columns, read) : undefined;
  const seller = party ?? fuller ?? first;
  if (!seller.isGuess) return seller;
  if (seller.way !== 'card' && !fuller?.purpose) return withMemo(seller, columns);
  return { ...seller, purpose: seller.purpose ?? tradeNamed(columns.at(-1)!) ?? null };
}
