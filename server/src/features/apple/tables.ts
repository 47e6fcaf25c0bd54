import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../platform/access/userTables';

export const appleAccounts = pgTable(
  'apple_accounts',
  {
    subject: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to revoke it when the account is deleted. It is useless without the operator's private key. */
    refreshToken: text(),
  },
  (table) => [index().on(table.userId)],
).enableRLS();
