import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateCounts = pgTable('rate_counts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();
