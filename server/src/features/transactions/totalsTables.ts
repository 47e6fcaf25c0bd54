import type { Direction } from '@cashflow/core/model/rows';
import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';
import { wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';

/**
 * The counted transactions that are not split, summed by month and category. Triggers keep it, and it is never
 * synced. Uncategorised has the id of all zeros, since a key cannot be null.
 */
export const monthTotals = pgTable(
  'month_totals',
  {
    ledgerId: ledgerReference(),
    /** Its first day. */
    month: date().notNull(),
    categoryId: uuid().notNull(),
    type: text().$type<Direction>().notNull(),
    /** The month's sum up to and including each of 31 days, so any range of days is one less another. */
    upToDay: wholeNumber().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ledgerId, table.month, table.categoryId, table.type] }),
    ...ledgerPolicies('server'),
  ],
);
