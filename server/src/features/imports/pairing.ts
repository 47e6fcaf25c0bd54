import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { inBatches } from '../../writes/store';
import { dayNumber } from './payments';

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

/**
 * Pairs rows with others, one to one, and takes both out of their sets. Every row gets its chance at one
 * offset before any tries the next, so that a near match never takes what another row matches exactly.
 */
export async function pairOff<Row extends Dated, Other extends Dated>(
  rows: Set<Row>,
  others: Set<Other>,
  rule: PairingRule<Row, Other>,
): Promise<[Row, Other][]> {
  if (rows.size === 0 || others.size === 0) return [];
  const byKeyAndDay = new Map<string, Other[]>();
  for await (const batch of inBatches([...others])) {
    for (const other of batch) {
      const key = `${dayNumber(other)} ${rule.otherKey(other)}`;
      const alike = byKeyAndDay.get(key);
      if (alike) alike.push(other);
      else byKeyAndDay.set(key, [other]);
    }
  }

  const pairs: [Row, Other][] = [];
  for (const offset of rule.dayOffsets) {
    for await (const batch of inBatches([...rows])) {
      for (const row of batch) {
        const candidates = byKeyAndDay.get(`${dayNumber(row) + offset} ${rule.rowKey(row)}`);
        const other = candidates
          ?.slice(-MAX_CANDIDATES)
          .findLast((candidate) => rule.accepts(row, candidate));
        if (!candidates || !other) continue;
        candidates.splice(candidates.lastIndexOf(other), 1);
        pairs.push([row, other]);
        rows.delete(row);
        others.delete(other);
      }
    }
  }
  return pairs;
}
