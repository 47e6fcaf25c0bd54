import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../platform/access/userTables';
import { instant } from '../../platform/db/columns';

export const appliedOperations = pgTable(
  'applied_operations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    appliedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
).enableRLS();
