import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import * as words from './businessWords';

// Lines that are not a purchase: cash, the bank's own charges, pay, and money moved between one's own accounts.

export interface BankBusiness {
  purpose: Purpose;
  /** The one name for all such lines, which then belong to no merchant. */
  name?: string;
  /** The words leave no doubt that both accounts are the holder's. */
  isOwnMoney?: boolean;
}

export interface Clues {
  type: Direction;
  /** What the bank's code for the line says. */
  coded: Purpose | undefined;
  /** The text begins with a seller, whose own fees and words these then are: "DELTA SEAT FEE". */
  namesSeller: boolean;
  /** The catalogue knows the other party. */
  namesFirm: boolean;
  /** It was sent to or by a person, so any further words are a memo. */
  namesPerson: boolean;
  /** The other party reads as a person, though no first name may show it. */
  mayBePerson: boolean;
  /** Nothing shows a shop, a trade or a way of paying. */
  isBare: boolean;
}

function feeName(text: string): string {
  if (words.OVERDRAFT.test(text)) return 'Overdraft fee';
  if (words.ABROAD.test(text)) return 'Foreign transaction fee';
  return words.CASH.test(text) ? 'Cash machine fee' : 'Bank fee';
}

function moneyIn(text: string, { coded, namesSeller, namesPerson }: Clues): BankBusiness | undefined {
  if (coded !== 'pay' && words.DIVIDEND.test(text)) return { purpose: 'interest', name: 'Dividend' };
  if (coded === 'pay' || words.PAY.test(text)) return { purpose: 'pay' };
  if (coded === 'interest' || (!namesPerson && words.INTEREST.test(text)))
    return { purpose: 'interest', name: 'Interest' };
  if (coded === 'benefits' || words.BENEFITS.test(text)) return { purpose: 'benefits' };
  if (words.REFUND.test(text)) return { purpose: 'refund' };
  if (words.SAVINGS.test(text)) return undefined;
  if (words.PAID_IN.test(text)) return { purpose: 'other_income', name: 'Deposit' };
  if (words.PAYOUT.test(text)) return { purpose: 'sales' };
  return !namesSeller && words.INVOICE.test(text) ? { purpose: 'client_work' } : undefined;
}

function moneyOut(
  text: string,
  { coded, namesSeller, namesPerson, isBare }: Clues,
): BankBusiness | undefined {
  const isBanks = !namesSeller && !namesPerson;
  const isNamedFee =
    isBanks &&
    (words.BANK_FEE.test(text) || (isBare && words.PLAIN_FEE.test(text))) &&
    !words.INCLUDES_FEE.test(text);
  if (isBanks && words.TAX.test(text)) return { purpose: 'tax' };
  if (coded === 'fees' || isNamedFee || words.LEADING_FEE.test(text))
    return { purpose: 'fees', name: feeName(text) };
  if (coded === 'cash' || (!namesPerson && words.CASH.test(text) && !words.PURCHASE.test(text)))
    return { purpose: 'cash', name: 'Cash withdrawal' };
  if (!namesSeller && words.MORTGAGE.test(text)) return { purpose: 'mortgage' };
  if (isBanks && words.LOAN.test(text)) return { purpose: 'loan' };
  const isInterest = coded === 'interest' || (isBanks && words.INTEREST.test(text));
  return isInterest ? { purpose: 'interest_charged', name: 'Interest' } : undefined;
}

function repayment(text: string, { type, namesFirm }: Clues): BankBusiness | undefined {
  const isArriving = type === 'income';
  if (!words.CARD_REPAYMENT.test(text) && !(isArriving && words.REPAYMENT_ARRIVING.test(text)))
    return undefined;
  // The paying side keeps its own words, which say which card it was.
  return { purpose: 'card_issuer', name: isArriving && !namesFirm ? 'Card repayment' : undefined };
}

export const saysOwnMoney = (text: string): boolean => words.BETWEEN_OWN_ACCOUNTS.test(text);

function ownMoney(text: string, { namesSeller, namesFirm }: Clues): BankBusiness | undefined {
  if ((namesSeller && namesFirm) || !saysOwnMoney(text)) return undefined;
  if (words.LEADING_FEE.test(text) || / fee$/.test(text)) return undefined;
  return { purpose: words.SAVINGS.test(text) ? 'savings' : 'own_account', isOwnMoney: true };
}

function otherMove(text: string, { mayBePerson }: Clues): BankBusiness | undefined {
  // Some apps call a friend's payment a top-up.
  if (!mayBePerson && words.TOP_UP.test(text)) return { purpose: 'own_account', name: 'Top-up' };
  if (words.INVESTING.test(text)) return { purpose: 'broker' };
  if (words.SAVINGS.test(text)) return { purpose: 'savings' };
  return words.OWN_ACCOUNT.test(text) ? { purpose: 'own_account' } : undefined;
}

/** What a line is when it is no purchase. */
export function bankBusinessOf(text: string, clues: Clues): BankBusiness | undefined {
  if (words.NAMED_POT.test(text)) return { purpose: 'savings' };
  const repaid = repayment(text, clues);
  return (
    (repaid ? undefined : ownMoney(text, clues)) ??
    (clues.type === 'income' ? moneyIn(text, clues) : moneyOut(text, clues)) ??
    repaid ??
    (clues.namesSeller ? undefined : otherMove(text, clues))
  );
}
