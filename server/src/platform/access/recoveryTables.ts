import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { allow } from '../db/security';
import { users } from './userTables';

/** One row, once the database has been restored from a backup. */
export const lastRestore = pgTable(
  'last_restore',
  { restoredAt: instant().notNull(), undoneAt: instant() },
  () => [allow('select', sql`true`)],
);

/**
 * A trigger adds each session that is deleted. A device erases its copy only for one of these: a token that is
 * simply unknown means that the database was lost or restored, and the device may hold the only copy.
 */
export const endedSessions = pgTable(
  'ended_sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.userId)],
).enableRLS();
