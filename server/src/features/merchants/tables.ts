import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { categories } from '../categories/tables';
import { stampedColumns } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import { sameLedger, syncedColumns } from '../ledgers/tables';

export const merchantChoices = pgTable(
  'merchant_choices',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    merchantKey: text().notNull(),
    catalogueId: text(),
    name: text(),
    useCategoryIcon: boolean().notNull(),
    categoryId: uuid(),
  },
  (table) => [
    index().on(table.ledgerId),
    sameLedger(table, table.categoryId, categories),
    ...ledgerPolicies('editors'),
  ],
);

/** The version of the catalogue that stored imports were last recognised with. */
export const appliedCatalogue = pgTable('applied_catalogue', { version: text().notNull() }).enableRLS();
