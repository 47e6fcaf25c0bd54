import { fieldNames, ROW_KINDS } from '../model/allKinds';
import type { Stamped, Stamps } from '../model/rows';
import { fieldDefaults, writableSchemas, type WritableFields, type WritableKind } from '../model/writable';
import { mergeList, type SeenLists } from './lists';

/** The fields that are null in a row that is not deleted. */
export const OF_DELETION = ROW_KINDS.flatMap((kind) =>
  fieldNames(kind, ({ onlyWhileDeleted }) => onlyWhileDeleted),
);

export function stampOf(stamps: Stamps, field: string): number {
  return stamps[field] ?? stamps['*'];
}

/**
 * Last write wins, for each field; on a tie the later arrival wins. A list that comes with what its author
 * had seen merges item by item instead.
 * The server passes its clock as `now`, so that a device with a fast clock cannot outrank later edits.
 */
export function mergeFields<T extends Stamped>(row: T, fields: object, at: number, now = Infinity): T {
  const merged: T = { ...row, stamps: { ...row.stamps } };
  let latest = Date.parse(row.updatedAt);
  const { seen } = fields as { seen?: SeenLists };
  for (const [field, value] of Object.entries(fields)) {
    if (field === 'id' || field === 'seen' || value === undefined) continue;
    const held = stampOf(row.stamps, field);
    const list = seen?.[field] && mergeList(field, row[field as keyof T] as string[], seen[field], value);
    if (at < held && !list) continue;
    const stamp = Math.max(held, Math.min(at, now));
    Object.assign(merged, { [field]: list ?? value });
    merged.stamps[field] = stamp;
    latest = Math.max(latest, stamp);
  }
  const values = merged as Record<string, unknown>;
  if (!values.deletedAt) for (const field of OF_DELETION) if (field in values) values[field] = null;
  merged.updatedAt = new Date(latest).toISOString();
  return merged;
}

const requiredFields: Partial<Record<WritableKind, string[]>> = {};

/** The fields that a first write must name and these leave out. */
export function missingFields(kind: WritableKind, fields: object): string[] {
  const required = (requiredFields[kind] ??= Object.keys(writableSchemas[kind].shape).filter(
    (field) => !(field in fieldDefaults[kind]),
  ));
  return required.filter((field) => (fields as Record<string, unknown>)[field] === undefined);
}

/** A row as its first write makes it. The caller has checked `missingFields`. */
export function firstVersion<K extends WritableKind>(
  kind: K,
  fields: { id: string } & Partial<WritableFields[K]>,
  at: number,
): Stamped & WritableFields[K] {
  const time = new Date(at).toISOString();
  const row: Record<string, unknown> = {
    ...fieldDefaults[kind],
    stamps: { '*': at },
    createdAt: time,
    updatedAt: time,
  };
  for (const [field, value] of Object.entries(fields))
    if (value !== undefined && field !== 'seen') row[field] = value;
  return row as unknown as Stamped & WritableFields[K];
}
