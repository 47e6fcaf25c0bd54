import { fieldsOf } from '@cashflow/core/model/allKinds';
import { blankValues } from '@cashflow/core/model/derived';
import type { LedgerKind, Rows } from '@cashflow/core/model/rows';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isInstant } from '../platform/db/columns';
import { isoText } from '../platform/db/sql';

export type SyncedTable = PgTable & Record<'id' | 'ledgerId' | 'seq' | 'deletedAt', PgColumn>;

/** Each feature adds its kinds' tables here, beside its call of `registerKind`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface KindTables {}

/** A row with its server-only columns. A kind that no feature has registered fails to compile here. */
export type Stored<K extends LedgerKind> = KindTables[K]['$inferSelect'];

interface Registration<K extends LedgerKind> {
  /** The columns that never reach a client. A column that core does not describe must be listed to compile. */
  serverOnly: Record<Exclude<keyof Stored<K>, keyof Rows[K] | 'seq'>, true>;
  /** Further fields that clients are sent, by name. */
  computed?: Record<string, ComputedField<Stored<K>>>;
}

interface ComputedField<Row> {
  of: (row: Row) => unknown;
  /** SQL text for the same. */
  sql: string;
}

export const tables = {} as KindTables;
const registrations = new Map<
  LedgerKind,
  { serverOnly: object; computed?: Record<string, ComputedField<never>> }
>();

/** The table must have a column for each field that core describes. */
export function registerKind<K extends LedgerKind>(
  kind: K,
  table: KindTables[K] & { $inferSelect: Rows[K] },
  registration: Registration<K>,
): void {
  tables[kind] = table;
  registrations.set(kind, registration);
}

/** Makes something once for each kind, when it is first needed, since features register their tables later. */
export function byKind<T>(make: (kind: LedgerKind) => T): (kind: LedgerKind) => T {
  const made: Partial<Record<LedgerKind, T>> = {};
  return (kind) => (made[kind] ??= make(kind));
}

export function columnsOf(kind: LedgerKind): Record<string, PgColumn> {
  return getTableColumns(tables[kind] as SyncedTable);
}

interface SelectedField {
  name: string;
  /** SQL text. */
  value: string;
  isInstant: boolean;
}

/** What clients are sent of a row. */
export const clientFields = byKind((kind): SelectedField[] => {
  const { serverOnly = {}, computed = {} } = registrations.get(kind) ?? {};
  const stored = Object.entries(columnsOf(kind)).filter(([name]) => name !== 'seq' && !(name in serverOnly));
  return [
    ...stored.map(([name, column]) => ({ name, value: `"${name}"`, isInstant: isInstant(column) })),
    ...Object.entries(computed).map(([name, field]) => ({ name, value: field.sql, isInstant: false })),
  ];
});

/** A row that is not deleted, as clients see it. A deleted one may have to be blank, so it is read with `rowJson`. */
export function liveRowForClient<K extends LedgerKind>(kind: K, row: Stored<K>): Rows[K] {
  const { computed = {} } = registrations.get(kind) ?? {};
  const values = row as Record<string, unknown>;
  const valueOf = (name: string): unknown =>
    computed[name] ? computed[name].of(row as never) : values[name];
  return Object.fromEntries(
    clientFields(kind).map(({ name }) => [name, valueOf(name)]),
  ) as unknown as Rows[K];
}

/**
 * A deleted row keeps its contents, for an undo. But what was deleted or moved away before a ledger was shared
 * is not for its guests. This is SQL text for whether the acting user joined later, and so gets the row blank.
 */
export function isHiddenFromGuest(kind: LedgerKind): string {
  const table = getTableName(tables[kind]);
  const joinedAt = `((select guest_since()) ->> ${table}."ledgerId"::text)::timestamptz`;
  const deletions = [`${table}."deletedAt"`];
  // A budget's revisions and alerts are not marked when the budget is deleted, but they go with it.
  for (const [field, { refersTo }] of fieldsOf(kind, ({ partOf }) => partOf)) {
    const whole = getTableName(tables[refersTo as LedgerKind]);
    deletions.push(`(select whole."deletedAt" from ${whole} whole where whole.id = ${table}."${field}")`);
  }
  const deletedAt = `least(${deletions.join(', ')})`;
  return `(${deletedAt} is not null and ${deletedAt} < ${joinedAt})`;
}

export function blankForGuests(kind: LedgerKind): Record<string, unknown> {
  return { ...blankValues(kind), ...(kind === 'transaction' && { status: 'posted' }) };
}

/** SQL for one row as clients see it, as JSON, which the database builds faster than the driver does. */
export const rowJson = byKind((kind): SQL => {
  const fields = clientFields(kind).map(
    ({ name, value, isInstant }) => `${isInstant ? isoText(name) : value} as "${name}"`,
  );
  const whole = 'row_to_json(fields)';
  const blanked = `(${whole}::jsonb || '${JSON.stringify(blankForGuests(kind))}')::json`;
  return sql.raw(`(select case when ${isHiddenFromGuest(kind)} then ${blanked} else ${whole} end
    from (select ${fields.join(', ')}) fields)`);
});
