import { fieldsOf } from '@cashflow/core/model/allKinds';
import { blankValues } from '@cashflow/core/model/derived';
import type { LedgerKind, Rows } from '@cashflow/core/model/rows';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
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
  /** SQL for further fields that clients are sent, by name. */
  computed?: Record<string, string>;
}

export const tables = {} as KindTables;
const registrations = new Map<LedgerKind, { serverOnly: object; computed?: Record<string, string> }>();

/** The table must have a column for each field that core describes. */
export function registerKind<K extends LedgerKind>(
  kind: K,
  table: KindTables[K] & { $inferSelect: Rows[K] },
  registration: Registration<K>,
): void {
  tables[kind] = table;
  registrations.set(kind, registration);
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

function storedFields(kind: LedgerKind): SelectedField[] {
  return Object.entries(columnsOf(kind)).map(([name, column]) => ({
    name,
    value: `"${name}"`,
    isInstant: column.getSQLType().startsWith('timestamp'),
  }));
}

/** What clients are sent of a row. */
export function clientFields(kind: LedgerKind): SelectedField[] {
  const { serverOnly = {}, computed = {} } = registrations.get(kind) ?? {};
  return [
    ...storedFields(kind).filter(({ name }) => name !== 'seq' && !(name in serverOnly)),
    ...Object.entries(computed).map(([name, value]) => ({ name, value, isInstant: false })),
  ];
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

type Audience = 'client' | 'server';

function buildRowJson(kind: LedgerKind, audience: Audience): SQL {
  const fields = (audience === 'client' ? clientFields(kind) : storedFields(kind)).map(
    ({ name, value, isInstant }) => `${isInstant ? isoText(name) : value} as "${name}"`,
  );
  const whole = 'row_to_json(fields)';
  const blanked = `case when ${isHiddenFromGuest(kind)}
    then (${whole}::jsonb || '${JSON.stringify(blankForGuests(kind))}')::json else ${whole} end`;
  return sql.raw(
    `(select ${audience === 'client' ? blanked : whole} from (select ${fields.join(', ')}) fields)`,
  );
}

const builtJson: Record<string, SQL> = {};

/** SQL for one row of the kind's table as JSON, which the database builds faster than the driver does. */
export function rowJson(kind: LedgerKind, audience: Audience): SQL {
  return (builtJson[`${kind} ${audience}`] ??= buildRowJson(kind, audience));
}
