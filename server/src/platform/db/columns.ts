import type { Stamps } from '@cashflow/core/model/rows';
import { bigint, customType, json, uuid } from 'drizzle-orm/pg-core';

// Columns have the names of the API's fields, so rows pass between JSON and SQL with no mapping.

/** A `timestamptz` that code reads and writes as ISO 8601 text in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Minor units of money, and sequence numbers. */
export const wholeNumber = (() => bigint({ mode: 'number' })) satisfies () => unknown;

export const uuidList = (() => uuid().array().notNull().default([])) satisfies () => unknown;

/** For rows that merge field by field. */
export const stampedColumns = (() => ({
  stamps: json().$type<Stamps>().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
})) satisfies () => unknown;
