import type { Stamped, Stamps } from '../model/rows';
import { OF_DELETION } from './merge';

type Values = Record<string, unknown>;

/**
 * What a device's copy of a row knows that the server's does not, as fields to set. Undefined when that is nothing.
 * A field that someone edited outranks one that nobody did, and the later of two edits wins. The server changes
 * fields without stamping them, as when a payment posts, so those follow the copy that was updated last.
 */
export function newerFields<Row extends Stamped>(
  stored: Row,
  held: Row,
  fields: readonly string[],
): (Partial<Row> & Pick<Stamped, 'stamps' | 'updatedAt'>) | undefined {
  const isLater = held.updatedAt > stored.updatedAt;
  const stamps: Stamps = { ...stored.stamps };
  const newer: Values = {};
  for (const field of fields) {
    const [heldAt, storedAt] = [held.stamps[field], stored.stamps[field]];
    const value = (held as Values)[field];
    if (heldAt !== undefined && heldAt > (storedAt ?? -1)) {
      stamps[field] = heldAt;
      newer[field] = value;
    } else if (isLater && (heldAt ?? storedAt) === undefined && !isSame(value, (stored as Values)[field])) {
      newer[field] = value;
    }
  }
  if (Object.keys(newer).length === 0) return undefined;
  if (newer.deletedAt === null) for (const field of OF_DELETION) if (field in stored) newer[field] = null;
  return { ...(newer as Partial<Row>), stamps, updatedAt: isLater ? held.updatedAt : stored.updatedAt };
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
