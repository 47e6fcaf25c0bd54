import type { Dealing } from './dealings';
import type { Evidence } from './evidence';
import type { Payment } from './payments';

/** Pay varies about this much from month to month. */
const PAY_VARIES_BY = 0.25;

/** What money from a shop is. `purchase` is null when the ledger does not hold what was bought. */
export type Credit = { kind: 'refund'; purchase: Dealing | null } | { kind: 'pay' };

function comesRegularly({ amountMinor, date }: Payment, dealings: readonly Dealing[]): boolean {
  const alike = dealings.filter((other) => Math.abs(other.amountMinor / amountMinor - 1) <= PAY_VARIES_BY);
  return new Set([date, ...alike.map((other) => other.date)].map((day) => day.slice(0, 7))).size >= 3;
}

/** Null for money that does not come from anyone whom the user pays. */
export function judgeCredit(credit: Payment, { accounts, wordingOf, dealingsBefore }: Evidence): Credit | null {
  const { says, names } = wordingOf(credit);
  const { isSeller } = credit.description;
  if (says.has('pay')) return null;
  const dealings = dealingsBefore(credit);
  const purchases = dealings.filter(({ amountMinor }) => amountMinor < 0);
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
  if (comesRegularly(credit, dealings)) return { kind: 'pay' };
  if (covering) return { kind: 'refund', purchase: covering };
  return purchases.length > 0 ? { kind: 'pay' } : null;
}
