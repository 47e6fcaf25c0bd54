import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { stampedColumns } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';
import { categories } from '../categories/tables';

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
    mergedInto: text(),
    isTransfer: boolean(),
  },
  (table) => [
    index().on(table.ledgerId),
    sameLedger(table, table.categoryId, categories),
    ...ledgerPolicies('editors'),
  ],
);

/** The version of the catalogue that stored imports were last recognised with. */
export const appliedCatalogue = pgTable('applied_catalogue', { version: text().notNull() }).enableRLS();

declare module '../../writes/kinds' {
  interface KindTables {
    merchantChoice: typeof merchantChoices;
  }
}
registerKind('merchantChoice', merchantChoices, { serverOnly: {} });
