import { DAY_MS } from '@cashflow/core/calendar/dates';

const dayNumber = (time: Date): number => Math.floor(time.getTime() / DAY_MS);

const TIERS: { count: number; periodOf: (time: Date) => number }[] = [
  { count: 7, periodOf: dayNumber },
  { count: 4, periodOf: (time) => Math.floor(dayNumber(time) / 7) },
  { count: 6, periodOf: (time) => time.getUTCFullYear() * 12 + time.getUTCMonth() },
];

/**
 * The newest backup of each of the last 7 days, 4 weeks and 6 months that have one. It counts backups and not
 * their age, so neither a long pause nor a wrong clock can remove them all.
 */
export function backupsToKeep<T extends { madeAt: Date }>(newestFirst: readonly T[]): T[] {
  return TIERS.flatMap(({ count, periodOf }) =>
    newestFirst
      .filter(({ madeAt }, place) => {
        const newer = newestFirst[place - 1];
        return !newer || periodOf(newer.madeAt) !== periodOf(madeAt);
      })
      .slice(0, count),
  );
}
