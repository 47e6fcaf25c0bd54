import type { Account } from '../model/rows';

interface NetWorth {
  assetsMinor: number;
  liabilitiesMinor: number;
}

export function isLiability({ kind }: Pick<Account, 'kind'>): boolean {
  return kind === 'credit' || kind === 'loan';
}

/** What the account adds to net worth: negative when money is owed. Null when the bank gave no balance. */
export function signedBalance(account: Pick<Account, 'kind' | 'balanceMinor'>): number | null {
  if (account.balanceMinor === null) return null;
  return isLiability(account) ? 0 - account.balanceMinor : account.balanceMinor;
}

/** Accounts in other currencies are left out, as nothing is ever converted. */
export function netWorthOf(
  accounts: readonly Pick<Account, 'kind' | 'currency' | 'balanceMinor'>[],
  currency: string,
): NetWorth {
  const worth = { assetsMinor: 0, liabilitiesMinor: 0 };
  for (const account of accounts) {
    if (account.currency !== currency) continue;
    worth[isLiability(account) ? 'liabilitiesMinor' : 'assetsMinor'] += account.balanceMinor ?? 0;
  }
  return worth;
}

export function netOf({ assetsMinor, liabilitiesMinor }: NetWorth): number {
  return assetsMinor - liabilitiesMinor;
}
