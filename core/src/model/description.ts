import * as z from 'zod';
import { idField, instantField } from './fields';

/** Everything that the product needs to know about one field of a record kind. */
export interface Field<Value = unknown> {
  schema: z.ZodType<Value>;
  /** What a new row holds when its first write leaves the field out. Without one, the field is required. */
  default?: Value;
  /** Only the server sets it. */
  writer?: 'server';
  /**
   * An amount in minor units. A change of the ledger's currency keeps an `entered` figure exactly or is
   * refused, may round a `derived` one, and leaves a `foreign` one alone, which names its own currency.
   */
  money?: 'entered' | 'derived' | 'foreign';
  /** The kind of row that this id, or each of these ids, names. `outside` is nothing that the ledger holds. */
  refersTo?: string;
  /** The row belongs to the one that this field names, and is hidden with it once that is deleted. */
  partOf?: true;
  /** The row keeps naming a deleted category or tag. Otherwise it is pointed at the replacement. */
  keepsDeleted?: true;
  /** A list of ids that keeps what each of two devices added or removed, instead of the later list. */
  mergesByItem?: true;
  /** It describes the row's deletion, and is null again once the row is brought back. */
  onlyWhileDeleted?: true;
  /** For a list of objects: what the fields of each item hold. */
  items?: Record<string, Pick<Field, 'money' | 'refersTo'>>;
  /** Whether a row that is moved or copied to another ledger takes the value along, or gets the default. */
  move?: 'carry' | 'leave';
  /** Left out of exports. */
  exported?: false;
  /** What a member who joined after the row's deletion reads here. By default it is the field's default. */
  blank?: { value: Value } | 'keep';
}

type ValueOf<F> = F extends { schema: infer Schema } ? z.infer<Schema> : never;

/** A field's name says which facts it cannot do without, so that leaving one out fails to compile. */
type Needs<Name, F> = (Name extends `${string}Minor` ? Required<Pick<Field, 'money'>> : unknown) &
  (Name extends `${string}Id${'' | 's'}` ? Required<Pick<Field, 'refersTo'>> : unknown) &
  (ValueOf<F> extends readonly object[] ? Required<Pick<Field, 'items'>> : unknown) &
  (F extends { default: unknown } ? unknown : Required<Pick<Field, 'blank'>>);

type Checked<Fields, Extra> = {
  [Name in keyof Fields]: Field<ValueOf<Fields[Name]>> & Needs<Name, Fields[Name]> & Extra;
};
type Described = Record<string, { schema: z.ZodType }>;

export function describeKind<Fields extends Described>(fields: Fields & Checked<Fields, unknown>): Fields {
  return fields;
}

/** For a kind whose rows can be moved or copied to another ledger. */
export function describeMovableKind<Fields extends Described>(
  fields: Fields & Checked<Fields, Required<Pick<Field, 'move'>>>,
): Fields {
  return fields;
}

export type ValuesOf<Fields> = { [Name in keyof Fields]: ValueOf<Fields[Name]> };

/** The fields that a client may write. */
export type WritablePart<Fields> = {
  [Name in keyof Fields as Fields[Name] extends { writer: 'server' } ? never : Name]: Fields[Name];
};

/** Marks every field of a kind as the server's. */
export function writtenByServer<Fields extends Described>(
  fields: Fields,
): { [Name in keyof Fields]: Fields[Name] & { writer: 'server' } } {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, { ...field, writer: 'server' }]),
  ) as never;
}

/** The schema and default of a field that is null until it is set. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): { schema: z.ZodNullable<Schema>; default: null } {
  return { schema: schema.nullable(), default: null };
}

/** Deleting a row sets this, and keeps the row as a tombstone. */
export const deletedAt = {
  ...optional(instantField),
  move: 'leave',
  exported: false,
  blank: 'keep',
} as const;

/** Where rows that name a deleted category or tag are pointed instead. */
export const replacedById = {
  ...optional(idField),
  keepsDeleted: true,
  move: 'leave',
  exported: false,
  blank: 'keep',
} as const;

/** Makes the deletion of a category or tag hold only while nothing names it, now or later. An undo sets this. */
export const unlessUsed = {
  ...optional(z.boolean()),
  onlyWhileDeleted: true,
  move: 'leave',
  exported: false,
} as const;
