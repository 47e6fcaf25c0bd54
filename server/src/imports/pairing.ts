import type { CalendarDate } from '@cashflow/core/calendar/dates';

/** Bounds the work on a file with thousands of rows of one amount and day. */
const MAX_CANDIDATES = 200;

interface Dated {
  date: CalendarDate;
}

export interface PairingRule<Row, Other> {
  /** Only a row and an other with equal keys can pair. */
  rowKey: (row: Row) => string | number;
  otherKey: (other: Other) => string | number;
  /** The other's date less the row's, best first. */
  dayOffsets: readonly number[];
  accepts: (row: Row, other: Other) => boolean;
}

/** 0, -1, 1, -2, 2 and so on. */
export function daysAround(reach: number): number[] {
  return Array.from({ length: 2 * reach + 1 }, (_, step) => (step % 2 ? -(step + 1) / 2 : step / 2));
}

const dayNumber = ({ date }: Dated): number => Date.parse(date) / 86_400_000;

/**
 * Pairs rows with others, one to one, and takes both out of their sets. Every row gets its chance at one
 * offset before any tries the next, so that a near match never takes what another row matches exactly.
 */
export function pairOff<Row extends Dated, Other extends Dated>(
  rows: Set<Row>,
  others: Set<Other>,
  rule: PairingRule<Row, Other>,
): [Row, Other][] {
  if (rows.size === 0 || others.size === 0) return [];
  const byKeyAndDay = new Map<string | number, Map<number, Set<Other>>>();
  for (const other of others) {
    const key = rule.otherKey(other);
    const byDay = byKeyAndDay.get(key) ?? new Map<number, Set<Other>>();
    const day = dayNumber(other);
    byKeyAndDay.set(key, byDay.set(day, (byDay.get(day) ?? new Set<Other>()).add(other)));
  }

  const hopeful = [...rows].flatMap((row) => {
    const byDay = byKeyAndDay.get(rule.rowKey(row));
    return byDay ? { row, byDay, day: dayNumber(row) } : [];
  });
  const pairs: [Row, Other][] = [];
  for (const offset of rule.dayOffsets) {
    for (const { row, byDay, day } of hopeful) {
      const candidates = byDay.get(day + offset);
      if (!candidates || !rows.has(row)) continue;
      let tried = 0;
      for (const other of candidates) {
        if (tried++ === MAX_CANDIDATES) break;
        if (!rule.accepts(row, other)) continue;
        pairs.push([row, other]);
        rows.delete(row);
        others.delete(other);
        candidates.delete(other);
        break;
      }
    }
  }
  return pairs;
}
