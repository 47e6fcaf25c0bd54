import type { Direction, Rule } from '@cashflow/core/model/rows';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import { instant, stampedColumns, uuidList, wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';
import { categories } from '../categories/tables';

export const rules = pgTable(
  'rules',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    amountMinor: wholeNumber().notNull(),
    type: text().$type<Direction>().notNull(),
    categoryId: uuid(),
    note: text().notNull(),
    tagIds: uuidList(),
    frequency: text().$type<Rule['frequency']>().notNull(),
    interval: integer().notNull(),
    nextRun: date().notNull(),
    anchorDay: integer().notNull(),
    endDate: date(),
    /** The author of the transactions that it makes. */
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** When the job last made a run. */
    advancedAt: instant(),
  },
  (table) => [
    index().on(table.ledgerId),
    sameLedger(table, table.categoryId, categories),
    ...ledgerPolicies('editors'),
  ],
);

declare module '../../writes/kinds' {
  interface KindTables {
    rule: typeof rules;
  }
}
registerKind('rule', rules, { serverOnly: { createdBy: true, advancedAt: true } });
