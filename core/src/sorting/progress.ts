import type { Direction } from '../model/rows';
import type { CategoryTotal } from '../transactions/totals';

export interface SortingProgress {
  uncategorisedMinor: number;
  count: number;
  /** It reads 0 only when nothing is left. */
  uncategorisedPercent: number;
}

export function sortingProgress(totals: readonly CategoryTotal[], type: Direction): SortingProgress {
  const ofType = totals.filter((total) => total.type === type);
  const { amountMinor = 0, count = 0 } = ofType.find(({ categoryId }) => categoryId === null) ?? {};
  const all = ofType.reduce((sum, total) => sum + total.amountMinor, 0);
  const uncategorisedPercent =
    amountMinor > 0 ? Math.max(1, Math.round((100 * amountMinor) / Math.max(all, amountMinor))) : 0;
  return { uncategorisedMinor: amountMinor, count, uncategorisedPercent };
}
