import type { Account } from '@cashflow/core/model/rows';

export const ACCOUNT_ICONS: Record<Account['kind'], string> = {
  depository: 'wallet-outline',
  investment: 'chart-line',
  credit: 'credit-card-outline',
  loan: 'hand-coin-outline',
};
