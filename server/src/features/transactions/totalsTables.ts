import type { Direction } from '@cashflow/core/model/rows';
import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';
import { wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';

/**
 * The counted transactions that are not split, summed by day, and by month under the month's first day.
 * Triggers keep it, and it is never synced. Uncategorised has the id of all zeros, since a key cannot be null.
 */
export const totals = pgTable(
  'totals',
  {
    ledgerId: ledgerReference(),
    grain: text().$type<'day' | 'month'>().notNull(),
    period: date().notNull(),
    categoryId: uuid().notNull(),
    type: text().$type<Direction>().notNull(),
    amountMinor: wholeNumber().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ledgerId, table.grain, table.period, table.categoryId, table.type] }),
    ...ledgerPolicies('server'),
  ],
);
