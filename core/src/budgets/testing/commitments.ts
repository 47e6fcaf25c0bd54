import type { Commitment } from '../commitments';
import { FOOD } from './budgetBook';

/** A monthly or yearly payment, with the dates on which it has been made. */
export const commitment = (
  frequency: 'monthly' | 'yearly',
  amountMinor: number,
  nextRun: string,
  ...paid: string[]
): Commitment => ({
  name: 'Bill',
  categoryId: FOOD,
  amountMinor,
  schedule: { frequency, interval: 1, nextRun, anchorDay: Number(nextRun.slice(8)), endDate: null },
  payments: paid.map((date) => ({ date, amountMinor })),
});
