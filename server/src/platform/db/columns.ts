import type { Stamps } from '@cashflow/core/model/rows';
import { getTableColumns } from 'drizzle-orm';
import { bigint, customType, json, uuid, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

// Columns have the names of the API's fields, so rows pass between JSON and SQL with no mapping.

/** A `timestamptz` that code reads and writes as ISO 8601 text in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const isInstant = (column: PgColumn): boolean => column.getSQLType().startsWith('timestamp');

/** Reads a row that came whole from `to_json`, which is quicker than taking its columns one by one. */
export function jsonRowReader<Table extends PgTable>(table: Table): (row: object) => Table['$inferSelect'] {
  const instants = Object.entries(getTableColumns(table)).filter(([, column]) => isInstant(column));
  return (row) => {
    const values = row as Record<string, unknown>;
    for (const [name, column] of instants) values[name] &&= column.mapFromDriverValue(values[name]);
    return row as Table['$inferSelect'];
  };
}

/** Minor units of money, and sequence numbers. */
export const wholeNumber = (() => bigint({ mode: 'number' })) satisfies () => unknown;

export const uuidList = (() => uuid().array().notNull().default([])) satisfies () => unknown;

/** For rows that merge field by field. */
export const stampedColumns = (() => ({
  stamps: json().$type<Stamps>().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
})) satisfies () => unknown;
