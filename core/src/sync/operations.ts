import * as z from 'zod';
import { currencyField, idField } from '../model/fields';
import { writableSchemas, type WritableFields, type WritableKind } from '../model/writable';
import { MERGED_LISTS, type SeenLists } from './lists';

export type RowPatch<K extends WritableKind> = { id: string; seen?: SeenLists } & Partial<WritableFields[K]>;

/** Creates or updates rows of one kind in one ledger. For `ledger` it is the row's own id; for `user`, null. */
export interface ChangeOf<K extends WritableKind> {
  kind: K;
  ledgerId: string | null;
  /** The ledger's currency when the change was made, so that a queued amount is never misread. */
  currency?: string;
  rows: RowPatch<K>[];
}

export type Change = { [K in WritableKind]: ChangeOf<K> }[WritableKind];

/** One action of a user: applied in order, all or nothing, and at most once. */
export interface Operation {
  id: string;
  /** Epoch milliseconds. */
  at: number;
  changes: Change[];
}

/** The most transactions that one action may touch. A move writes two rows for each. */
export const MAX_TRANSACTIONS_PER_ACTION = 10_000;
const MAX_ROWS_PER_OPERATION = 2 * MAX_TRANSACTIONS_PER_ACTION + 1_000;

export function change<K extends WritableKind>(
  kind: K,
  ledgerId: string | null,
  ...rows: RowPatch<K>[]
): Change {
  return changeAll(kind, ledgerId, rows);
}

/** Like `change`, for lists too long to spread. */
export function changeAll<K extends WritableKind>(
  kind: K,
  ledgerId: string | null,
  rows: RowPatch<K>[],
): Change {
  return { kind, ledgerId, rows } as Change;
}

const seenLists = z
  .strictObject(Object.fromEntries([...MERGED_LISTS].map(([name, { schema }]) => [name, schema.optional()])))
  .optional();

const changeSchemas = Object.entries(writableSchemas).map(([kind, fields]) =>
  z.object({
    kind: z.literal(kind),
    ledgerId: kind === 'user' ? z.null() : idField,
    currency: currencyField.optional(),
    rows: z
      .array((fields as z.ZodObject).partial().extend({ id: idField, seen: seenLists }))
      .max(MAX_ROWS_PER_OPERATION),
  }),
);
type ChangeSchema = (typeof changeSchemas)[number];

export const operationSchema = z
  .object({
    id: idField,
    at: z.number().int().min(0),
    changes: z
      .array(z.discriminatedUnion('kind', changeSchemas as [ChangeSchema, ...ChangeSchema[]]))
      .min(1)
      .max(100),
  })
  .refine(
    ({ changes }) => changes.reduce((count, { rows }) => count + rows.length, 0) <= MAX_ROWS_PER_OPERATION,
    `One action can change at most ${MAX_TRANSACTIONS_PER_ACTION.toLocaleString('en')} transactions`,
  ) as unknown as z.ZodType<Operation>;
