import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, stampedColumns, uuidList } from '../db/columns';
import { allow, isActingUser } from '../db/security';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** `email:ADDRESS`, or another provider's name and its id for the user. */
    authSubject: text().notNull().unique(),
    email: text().unique(),
    displayName: text().notNull(),
    notificationsEnabled: boolean().notNull(),
    ledgerOrder: uuidList(),
    defaultLedgerId: uuid(),
    ...stampedColumns(),
  },
  () => [allow('select', isActingUser('id')), allow('update', isActingUser('id'))],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
).enableRLS();

export const entitlements = pgTable(
  'entitlements',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    expiresAt: instant().notNull(),
    source: text().$type<'local' | 'operator'>().notNull(),
  },
  () => [allow('select', isActingUser('userId'))],
);
