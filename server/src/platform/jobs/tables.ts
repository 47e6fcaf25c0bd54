import { boolean, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** One row, for `believedTime`. */
export const serverClock = pgTable('server_clock', {
  id: boolean().primaryKey().default(true),
  believedAt: instant().notNull(),
  /** What the clock said when it was first seen far ahead of `believedAt`. */
  leaptAt: instant(),
}).enableRLS();
