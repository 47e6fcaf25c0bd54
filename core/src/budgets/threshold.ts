import type { Usage } from './history';

/** Whether spending has reached the alert percentage. Whole numbers only, so 29 of 100 reaches 29%. */
export function reachesAlert({ spentMinor, availableMinor }: Usage, alertPercent: number | null): boolean {
  return alertPercent !== null && spentMinor > 0 && spentMinor * 100 >= availableMinor * alertPercent;
}

/**
 * Whether a warning that was dismissed at some figures is still the same warning. It is a new one once spending
 * has gone over the limit, or has fallen, as it does when a mistyped amount is put right.
 */
export function staysDismissed(dismissedAt: Usage, now: Usage): boolean {
  const isOver = ({ spentMinor, availableMinor }: Usage): boolean => spentMinor > availableMinor;
  return now.spentMinor >= dismissedAt.spentMinor && (isOver(dismissedAt) || !isOver(now));
}
