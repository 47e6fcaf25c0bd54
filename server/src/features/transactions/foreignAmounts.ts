import { badInput } from '../../platform/errors';
import type { Edit } from '../../writes/types';

/** An amount means nothing without its currency. Taking the currency away takes the amount and the rate too. */
export function requireWholeForeignAmount({ before, after }: Edit<'transaction'>): void {
  if (before?.foreignCurrency && !after.foreignCurrency)
    Object.assign(after, { foreignAmountMinor: null, exchangeRate: null });
  if (after.foreignCurrency ? !after.foreignAmountMinor : after.foreignAmountMinor || after.exchangeRate)
    throw badInput('A payment in another currency needs both foreignCurrency and foreignAmountMinor.');
}
