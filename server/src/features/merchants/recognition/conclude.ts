import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import type { Merchant } from '../merchantList';
import type { BankBusiness } from './bankBusiness';
import { isVagueCode, purposeOfCode } from './bankCodes';
import type { Holder } from './holder';
import { sells, type Seller } from './seller';
import { writtenAs, type Written } from './spellings';

// What a row comes to, once its other party is known.

export interface BankLine {
  bankText: string;
  type: Direction;
  /** The merchant category code, else the bank's word or code for the kind of payment. */
  bankCode?: string | null;
}

export interface Recognition {
  merchant: Merchant | null;
  /** What the money was for, also when the merchant is unknown. */
  purpose: Purpose | null;
  /** The seller as the text names it, tidied. Null when the text names nobody. */
  written: Written | null;
  /** It moved between the holder's own accounts, beyond doubt. */
  isOwnMoney?: boolean;
}

/** Money in from a shop is a refund. From an unknown firm it is earnings, which most ledgers file as Other income. */
function purposeOfMoneyIn({ merchant, purpose, isPerson, isFirm, way }: Seller): Purpose | null {
  if (isPerson) return 'contributions';
  if (way === 'card' && (!merchant || sells(purpose))) return 'refund';
  if (!merchant) return isFirm ? 'client_work' : null;
  if (!sells(purpose)) return purpose;
  if (way === 'transfer' && purpose !== 'tax') return 'client_work';
  // Tax offices pay out allowances, and say so when it is a refund.
  return purpose === 'tax' ? 'benefits' : 'refund';
}

export function conclude(
  seller: Seller,
  business: BankBusiness | undefined,
  line: BankLine,
  holder?: Holder,
): Recognition {
  const { merchant, written } = seller;
  // People also write "own transfer" to their partners, and some banks write it on every transfer.
  const isOthers = business?.isOwnMoney && !holder && (seller.isNamedPerson || seller.isFirm);
  if (business && !isOthers) {
    const { name, ...facts } = business;
    // A shop's name on a move between one's own accounts is a memo.
    const isMemo = facts.isOwnMoney && sells(seller.purpose);
    return {
      ...facts,
      merchant: name || isMemo ? null : merchant,
      written: name ? writtenAs(name) : written,
    };
  }
  if (holder === 'sure') return { merchant, purpose: 'own_account', written, isOwnMoney: true };
  if (line.type === 'income') return { merchant, purpose: holder ? null : purposeOfMoneyIn(seller), written };
  // What is lent to a friend, or paid back to one, is no instalment of a loan.
  if (seller.isPerson && seller.purpose === 'loan') return { merchant, purpose: null, written };
  const coded = (line.bankCode && purposeOfCode(line.bankCode)) || null;
  const isCodeBetter = sells(coded) && (!seller.purpose || (seller.isGuess && !isVagueCode(line.bankCode!)));
  return { merchant, purpose: isCodeBetter ? coded : seller.purpose, written };
}

const ACCOUNT_NAMES: Partial<Record<Purpose, string>> = {
  own_account: 'Account',
  savings: 'Savings',
  card_issuer: 'Card',
};

/** A move to or from an account that is known by its number is named after that. */
export function withAccount(
  recognition: Recognition,
  { type }: BankLine,
  end: string | undefined,
): Recognition {
  const { merchant, purpose } = recognition;
  const kind = purpose && ACCOUNT_NAMES[purpose];
  // A repayment that arrives on a card gives the number of the account that paid it.
  if (!end || !kind || merchant || (purpose === 'card_issuer' && type === 'income')) return recognition;
  return { ...recognition, written: writtenAs(`${kind} ${end}`) };
}
