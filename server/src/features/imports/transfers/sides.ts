import { isLiability } from '@cashflow/core/banks/netWorth';
import { PURPOSES } from '@cashflow/core/purposes/purposes';
import type { Evidence } from '../evidence';
import { isRound, type KnownAccount, type Payment } from '../payments';
import { wordingOf, type Wording } from '../wording';

/** How a payment reads as one side of a transfer, by its wording and the account that it lies on. */
export type Side =
  /** A repayment arriving on a card or a loan. */
  | 'repaid'
  /** A move to or from savings or a broker. */
  | 'saved'
  /** Any other move that needs no second side: a top-up, or one that a person marked. */
  | 'moved'
  /** Paid to a card issuer. It stands for the card's purchases until the ledger has those. */
  | 'toIssuer'
  /** Reads as a transfer, and names nobody but a bank. */
  | 'unnamed'
  /** Reads as a transfer to or from a named party, who may be the user. */
  | 'named'
  | 'unknown'
  | 'never';

export const standsAlone = (side: Side): boolean => side === 'repaid' || side === 'saved' || side === 'moved';

export const holdsSavings = (account: KnownAccount | undefined): boolean =>
  account !== undefined && (account.kind === 'investment' || wordingOf(account.name).says.has('savings'));

/** Money reaches a card from a shop, from the issuer or from its holder, so the wording need not be known. */
function creditOnDebt(
  payment: Payment,
  { says, names }: Wording,
  { purchasesBefore }: Evidence,
  usualPurchase: number,
): Side {
  if (says.has('refund') || says.has('bankItem')) return 'never';
  // A shop's address may have the word "bank" in it.
  const isFromBank = says.has('bank') && !payment.description.isSeller;
  if (names.length === 0 || says.has('thanks') || isFromBank) return 'repaid';
  const isShop =
    payment.description.isSeller ||
    /\w ?\*\s*\p{L}/u.test(payment.text) ||
    purchasesBefore(payment).length > 0;
  if (isShop) return 'never';
  const readsAsOne = says.has('payment') || says.has('transfer') || says.has('creditCard');
  return readsAsOne || isRound(payment) || payment.amountMinor >= usualPurchase ? 'repaid' : 'unnamed';
}

/** Another of the ledger's accounts, whose number or name the payment gives. */
function accountNamed(
  payment: Payment,
  { says, names }: Wording,
  { accounts }: Evidence,
): KnownAccount | undefined {
  if (names.length > 0 || !(says.has('transfer') || payment.transferHint)) return undefined;
  const numbers = payment.text.match(/\d{4,}/g) ?? [];
  return [...accounts.values()].find(
    ({ id, numberEnd }) =>
      id !== payment.accountId && numberEnd !== null && numbers.some((digits) => digits.endsWith(numberEnd)),
  );
}

function byWording(payment: Payment, wording: Wording, evidence: Evidence): Side {
  const { says, names } = wording;
  const { purpose, isSeller, isOwnMoney, merchantKey } = payment.description;
  const isOut = payment.amountMinor < 0;
  // The catalogue's keys have no tilde, and those of its merchants that sell nothing are banks and wallets.
  const isBank =
    says.has('bank') ||
    (purpose ? PURPOSES[purpose].kind === 'transfer' : merchantKey !== null && !merchantKey.startsWith('~'));
  const saysMoved = says.has('transfer') || payment.transferHint;

  if (purpose === 'broker' || purpose === 'savings') return 'saved';
  if (says.has('savings') && !isSeller) {
    // "Cambridge Savings Bank" and "Greenfield Savings Club" are somebody else.
    if (names.length === 0 || (saysMoved && names.length <= 2 && !says.has('bank'))) return 'saved';
    if (names.length === 1 && !says.has('bank')) return 'saved';
  }
  if (says.has('ownAccount') && !isSeller) return 'moved';
  if (says.has('topUp') && (isOut ? isBank && !isSeller : purpose !== 'contributions')) return 'moved';
  if (says.has('bill') && !isOwnMoney) return 'never';
  if (isOut && (purpose === 'card_issuer' || says.has('creditCard'))) return 'toIssuer';
  if (isSeller) return isOut && says.has('bank') ? 'unnamed' : 'never';

  const other = accountNamed(payment, wording, evidence);
  if (other) return isLiability(other) ? 'toIssuer' : 'moved';
  if (isOwnMoney) return 'moved';
  if (says.has('cardPurchase') && !isBank) return 'never';
  const saysPaid = says.has('payment') || says.has('thanks') || says.has('creditCard');
  if (names.length === 0) return saysMoved || saysPaid || isBank ? 'unnamed' : 'unknown';
  if (isBank && names.length <= 2) return 'unnamed';
  return saysMoved ? 'named' : 'unknown';
}

/** `usualPurchase` is the mean of what the payment's account spends at a time. */
export function sideOf(payment: Payment, evidence: Evidence, usualPurchase: number): Side {
  const { description, amountMinor } = payment;
  const account = evidence.accounts.get(payment.accountId);
  const isRepayment = amountMinor > 0 && account !== undefined && isLiability(account);
  const decided = payment.isTransfer ?? description.isTransfer;
  if (decided === false) return 'never';
  if (decided) return isRepayment ? 'repaid' : 'moved';

  const wording = evidence.wordingOf(payment);
  const { says, names } = wording;
  if (isRepayment) return creditOnDebt(payment, wording, evidence, usualPurchase);
  if (says.has('pay') || says.has('bankItem')) return 'never';
  if (account?.kind === 'investment') return description.isSeller ? 'never' : 'saved';
  const isOnCard = account?.kind === 'credit';
  if (says.has('refund')) return isOnCard && says.has('payment') && names.length === 0 ? 'moved' : 'never';

  const side = byWording(payment, wording, evidence);
  // The user files this merchant under a category, which only its other side in the ledger outweighs.
  if (description.isUsualCategory && standsAlone(side)) return 'unnamed';
  const isCardSpending = isOnCard && !standsAlone(side) && !says.has('transfer') && !payment.transferHint;
  return isCardSpending && description.purpose !== 'own_account' ? 'never' : side;
}
