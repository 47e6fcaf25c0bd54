import * as z from 'zod';
import { fieldsOf, ROW_KINDS, type Kinds, type RowKind } from './allKinds';
import type { Field, ValuesOf, WritablePart } from './description';

export type WritableKind = {
  [K in RowKind]: keyof WritablePart<Kinds[K]> extends never ? never : K;
}[RowKind];
export type WritableFields = { [K in WritableKind]: ValuesOf<WritablePart<Kinds[K]>> };

type SchemaOf<Fields> = z.ZodObject<{
  [Name in keyof Fields]: Fields[Name] extends { schema: infer Schema extends z.ZodType } ? Schema : never;
}>;

const writableFieldsOf = (kind: RowKind): [string, Field][] => fieldsOf(kind, ({ writer }) => !writer);

export const WRITABLE_KINDS = ROW_KINDS.filter((kind) => writableFieldsOf(kind).length > 0) as WritableKind[];

export function isWritable(kind: string): kind is WritableKind {
  return kind in writableSchemas;
}

function forEachKind(build: (fields: [string, Field][]) => object): object {
  return Object.fromEntries(WRITABLE_KINDS.map((kind) => [kind, build(writableFieldsOf(kind))]));
}

/** For each kind of row, the fields that a client may write. Each field merges on its own. */
export const writableSchemas = forEachKind((fields) =>
  z.object(Object.fromEntries(fields.map(([name, { schema }]) => [name, schema]))),
) as { [K in WritableKind]: SchemaOf<WritablePart<Kinds[K]>> };

/** What a new row holds in the writable fields that its first write leaves out. The others are required. */
export const fieldDefaults = forEachKind((fields) =>
  Object.fromEntries(fields.flatMap(([name, field]) => ('default' in field ? [[name, field.default]] : []))),
) as { [K in WritableKind]: Partial<WritableFields[K]> };
