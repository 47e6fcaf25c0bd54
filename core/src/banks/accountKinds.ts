import type { Account } from '../model/rows';

export const ACCOUNT_KIND_LABELS: Record<Account['kind'], string> = {
  depository: 'Current or savings',
  investment: 'Investment',
  credit: 'Credit card',
  loan: 'Loan',
};
