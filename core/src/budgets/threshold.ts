import type { Usage } from './history';

/** Whether spending has reached the alert percentage. Whole numbers only, so 29 of 100 reaches 29%. */
export function reachesAlert({ spentMinor, availableMinor }: Usage, alertPercent: number | null): boolean {
  return alertPercent !== null && spentMinor > 0 && spentMinor * 100 >= availableMinor * alertPercent;
}
