import { fieldNames, fieldsOf, LEDGER_KINDS, type RowKind } from '@cashflow/core/model/allKinds';
import { idField, instantField } from '@cashflow/core/model/fields';
import { isWritable } from '@cashflow/core/model/writable';
import * as z from 'zod';

const stamp = z.number().min(0);

/** A whole row as a device holds it. Fields that the server adds to its replies are left out. */
export function heldRowSchema(kind: RowKind): z.ZodObject {
  const fields = fieldsOf(kind).map(([name, { schema, ...field }]) => [
    name,
    'default' in field ? schema.default(field.default) : schema,
  ]);
  const stamps = z.object({
    '*': stamp,
    ...Object.fromEntries(fieldNames(kind).map((name) => [name, stamp.optional()])),
  });
  return z.object({
    id: idField,
    ...Object.fromEntries(fields),
    ...(isWritable(kind) && { stamps, createdAt: instantField, updatedAt: instantField }),
  });
}

export const HELD_ROW_SCHEMAS = new Map(LEDGER_KINDS.map((kind) => [kind, heldRowSchema(kind)]));

/** A stamp from the future would outrank every later edit. */
export function capStamps(stamps: Record<string, number>, now: Date): void {
  for (const [field, at] of Object.entries(stamps)) stamps[field] = Math.min(at, now.getTime());
}
