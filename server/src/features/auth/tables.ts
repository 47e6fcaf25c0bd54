import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, stampedColumns, uuidList } from '../../platform/db/columns';
import { allow, isActingUser } from '../../platform/db/security';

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

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();
