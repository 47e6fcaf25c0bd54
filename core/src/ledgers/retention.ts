import { DAY_MS } from '../calendar/dates';

/** How long a deleted ledger can be restored, before it is erased for good. */
export const RESTORE_DAYS = 30;

export function daysLeftToRestore(deletedAt: string, now: number): number {
  return Math.max(0, Math.ceil(RESTORE_DAYS - (now - Date.parse(deletedAt)) / DAY_MS));
}
