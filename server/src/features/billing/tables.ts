import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { instant } from '../../platform/db/columns';
import { allow, isActingUser } from '../../platform/db/security';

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
