import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { bankBusinessOf, saysOwnMoney, type BankBusiness, type Clues } from './bankBusiness';
import { purposeOfCode } from './bankCodes';
import { BRANCH_BANK, PURCHASE, WHOLE_ROW_CHARGED } from './businessWords';
import { COLUMN_MARK } from './labelledCells';
import { sells, type Seller } from './seller';
import { isSign, wordsOf } from './words';

// Looks for the bank's own business in each part of a row: its text, its type code and its further columns.

/** These mean cash or a fee only when the row says no more. */
const BARE_LABEL = /^(?:withdrawal|deposit|counter credit|charge)$/i;
/** A column this short is the bank's word for the kind of payment. A longer one is a remark. */
const LONGEST_LABEL = 3;
const CHARGED_BY_BANK: ReadonlySet<Purpose> = new Set(['fees', 'cash', 'interest_charged']);

const spelledOut = (text: string): string =>
  wordsOf(text.replace(/\bref ?# ?\w+/i, ''))
    .filter((word) => !isSign(word))
    .join(' ');

export const isSaidToBeOwn = (text: string): boolean => saysOwnMoney(spelledOut(text));

export function businessOf(
  seller: Seller,
  [text, details]: readonly [string, string],
  { type, bankCode }: { type: Direction; bankCode?: string | null },
): BankBusiness | undefined {
  const { merchant, purpose, way } = seller;
  const isAtBank =
    way === 'card' &&
    (seller.isGuess || !sells(purpose)) &&
    BRANCH_BANK.test(spelledOut(seller.written?.name ?? '')) &&
    !PURCHASE.test(spelledOut(text));
  const clues: Clues = {
    type,
    coded: (bankCode && purposeOfCode(bankCode)) || (isAtBank ? 'cash' : undefined),
    namesSeller: sells(purpose) && !seller.isGuess && !seller.isPerson,
    namesFirm: merchant !== null && way !== 'transfer',
    namesPerson: !!seller.isNamedPerson && (way === 'transfer' || way === 'person'),
    mayBePerson: !!seller.isPerson && !seller.isNameless,
    isBare: !purpose && way !== 'card' && way !== 'transfer',
  };
  const isOnlyPart = !details && (seller.isNameless || BARE_LABEL.test(text));
  const businessIn = (part?: string | null, given = clues): BankBusiness | undefined =>
    part && (isOnlyPart || !BARE_LABEL.test(part)) ? bankBusinessOf(spelledOut(part), given) : undefined;

  // A nursery's fees and a supermarket's cash back are in their remarks too.
  const isOutsider = clues.namesSeller || seller.isFirm || seller.isNamedPerson;
  const businessInColumn = (column: string): BankBusiness | undefined => {
    const business = businessIn(column);
    const isTheirs =
      business &&
      isOutsider &&
      column.split(' ').length > LONGEST_LABEL &&
      !WHOLE_ROW_CHARGED.test(spelledOut(column));
    return isTheirs && CHARGED_BY_BANK.has(business.purpose) ? undefined : business;
  };
  const stated = businessIn(bankCode === 'IN' ? null : bankCode, { ...clues, namesSeller: false });
  // Buying a shop's shares is no purchase at that shop.
  if (details.startsWith('ISIN '))
    return { purpose: 'broker', name: 'Securities', ...(stated ?? businessIn(text)) };
  return businessIn(text) ?? stated ?? details.split(COLUMN_MARK).map(businessInColumn).find(Boolean);
}

const ACCOUNT_NUMBER =
  /\b(?:to|from|fr|a\/c)\b[\s:]*(?:(?:chk|ck|checking|sav|savings|share|acct|(?:deposit )?account|a\/c|visa|(?:\w+ )?ca?rd)\b)?[\s.:#*x-]*(\d[\d -]{2,}\d)(?![/\d])/i;

/** The last digits of the account that a transfer names. Each account is then a merchant of its own. */
export const accountEndIn = (text: string): string | undefined =>
  ACCOUNT_NUMBER.exec(text)?.[1]?.replace(/\D/g, '').slice(-4);
