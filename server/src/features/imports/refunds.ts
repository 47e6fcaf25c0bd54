import { monthStart } from '@cashflow/core/calendar/dates';
import type { Dealing } from './dealings';
import type { Evidence } from './evidence';
import type { Payment } from './payments';

/** Pay varies about this much from month to month. */
const PAY_VARIES_BY = 0.15;
/** Like sums in this many months are pay. */
const PAY_MONTHS = 3;

/** What money from a shop is. `purchase` is null when the ledger does not hold what was bought. */
export type Credit = { kind: 'refund'; purchase: Dealing | null } | { kind: 'pay' };

function comesRegularly({ amountMinor }: Payment, dealings: readonly Dealing[]): boolean {
  const alike = dealings.filter((other) => Math.abs(other.amountMinor / amountMinor - 1) <= PAY_VARIES_BY);
  return new Set(alike.map(({ date }) => monthStart(date))).size >= PAY_MONTHS;
}

/** Null for money that does not come from anyone whom the user pays. */
export function judgeCredit(credit: Payment, evidence: Evidence): Credit | null {
  const { accounts, wordingOf, purchasesBefore, creditsAround } = evidence;
  const { says, names } = wordingOf(credit);
  const { isSeller } = credit.description;
  if (says.has('pay')) return null;
  const purchases = purchasesBefore(credit);
  const exact = purchases.find(({ amountMinor }) => amountMinor === -credit.amountMinor);
  const covering = exact ?? purchases.find(({ amountMinor }) => -amountMinor > credit.amountMinor);

  // Nobody is paid their wages onto a credit card.
  const isMoneyBack = says.has('refund') || accounts.get(credit.accountId)?.kind === 'credit';
  if (isMoneyBack && (isSeller || purchases.length > 0))
    return { kind: 'refund', purchase: covering ?? purchases[0] ?? null };
  if (!isSeller) {
    const isFromShop = names.length > 0 && !says.has('transfer') && !says.has('bankItem');
    return exact && isFromShop ? { kind: 'refund', purchase: exact } : null;
  }
  if (exact) return { kind: 'refund', purchase: exact };
  if (comesRegularly(credit, creditsAround(credit))) return { kind: 'pay' };
  if (covering) return { kind: 'refund', purchase: covering };
  return purchases.length > 0 ? { kind: 'pay' } : null;
}
