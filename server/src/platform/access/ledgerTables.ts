import type { Ledger, Role } from '@cashflow/core/model/rows';
import { getTableName, sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ForeignKeyBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { instant, stampedColumns, wholeNumber } from '../db/columns';
import { allow, inReadableLedger, isActingUser } from '../db/security';
import { users } from './userTables';

export const ledgers = pgTable(
  'ledgers',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    currency: text().notNull(),
    icon: text().notNull(),
    color: text().notNull(),
    timeZone: text().notNull(),
    importMode: text().$type<Ledger['importMode']>().notNull(),
    showMerchantLogos: boolean().notNull(),
    rhythm: text().$type<Ledger['rhythm']>().notNull().default('month'),
    payday: integer().notNull().default(25),
    totalBudgetMinor: wholeNumber(),
    isBusiness: boolean().notNull().default(false),
    yearStart: text().notNull().default('01-01'),
    archivedAt: instant(),
    deletedAt: instant(),
    ...stampedColumns(),
    /** Counts the ledger's writes. Each row holds the number of the last one that touched it. */
    seq: wholeNumber().notNull().default(0),
    /** A new one makes every device drop its copy and start again. */
    epoch: uuid().notNull().defaultRandom(),
    /** Rows under the next sequence number belong to a bulk write that is not finished. */
    hasDraft: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index('ledgers_with_drafts')
      .on(table.id)
      .where(sql`"hasDraft"`),
    allow('select', sql`${isActingUser('ownerId')} or id in (select readable_ledgers())`),
    allow('update', isActingUser('ownerId')),
  ],
);

/** The row goes when its ledger is purged. */
export const ledgerReference = (() =>
  uuid()
    .notNull()
    .references(() => ledgers.id, { onDelete: 'cascade' })) satisfies () => unknown;

export const memberships = pgTable(
  'memberships',
  {
    ledgerId: ledgerReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ledgerId, table.userId] }),
    index().on(table.userId),
    allow('select', inReadableLedger),
  ],
);

/** For every table that syncs to devices. */
export const syncedColumns = (() => ({
  id: uuid().primaryKey(),
  ledgerId: ledgerReference(),
  seq: wholeNumber().notNull(),
  deletedAt: instant(),
})) satisfies () => unknown;

/** A foreign key that can only name a row of the same ledger. The target needs `unique().on(ledgerId, id)`. */
export function sameLedger(
  table: { ledgerId: PgColumn },
  column: PgColumn,
  target: { ledgerId: PgColumn; id: PgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [table.ledgerId, column],
    foreignColumns: [target.ledgerId, target.id],
  });
}
