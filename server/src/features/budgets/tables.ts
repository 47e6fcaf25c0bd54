import type { BudgetRevision } from '@cashflow/core/model/rows';
import { boolean, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { instant, stampedColumns, uuidList, wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';
import { categories } from '../categories/tables';

export const budgets = pgTable(
  'budgets',
  { ...syncedColumns(), ...stampedColumns(), categoryId: uuid(), alertPercent: integer() },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.categoryId, categories),
    ...ledgerPolicies('editors'),
  ],
);

export const budgetRevisions = pgTable(
  'budget_revisions',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    budgetId: uuid().notNull(),
    effectiveFrom: date().notNull(),
    scope: text().$type<BudgetRevision['scope']>().notNull(),
    limitMinor: wholeNumber(),
    period: text().$type<NonNullable<BudgetRevision['period']>>(),
    customDays: integer(),
    anchorDate: date(),
    active: boolean(),
    rollover: boolean(),
    carriesIn: boolean(),
    prorated: boolean(),
    spentMinor: wholeNumber(),
  },
  (table) => [
    index().on(table.ledgerId, table.budgetId),
    sameLedger(table, table.budgetId, budgets),
    ...ledgerPolicies('editors'),
  ],
);

export const budgetAlerts = pgTable(
  'budget_alerts',
  {
    ...syncedColumns(),
    budgetId: uuid().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    spentMinor: wholeNumber().notNull(),
    limitMinor: wholeNumber().notNull(),
    recipientIds: uuidList(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.ledgerId, table.budgetId, table.periodStart),
    sameLedger(table, table.budgetId, budgets),
    ...ledgerPolicies('server'),
  ],
);

declare module '../../writes/kinds' {
  interface KindTables {
    budget: typeof budgets;
    budgetRevision: typeof budgetRevisions;
    budgetAlert: typeof budgetAlerts;
  }
}
registerKind('budget', budgets, { serverOnly: {} });
registerKind('budgetRevision', budgetRevisions, { serverOnly: {} });
registerKind('budgetAlert', budgetAlerts, { serverOnly: {} });
