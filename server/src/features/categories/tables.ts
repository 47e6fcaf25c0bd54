import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { stampedColumns } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';

export const categories = pgTable(
  'categories',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    name: text().notNull(),
    kind: text().$type<Direction>().notNull(),
    icon: text().notNull(),
    color: text().notNull(),
    position: integer().notNull(),
    archived: boolean().notNull(),
    purpose: text().$type<Purpose>(),
    replacedById: uuid(),
    unlessUsed: boolean(),
  },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.replacedById, table),
    ...ledgerPolicies('editors'),
    hideDrafts(),
  ],
);

declare module '../../writes/kinds' {
  interface KindTables {
    category: typeof categories;
  }
}
registerKind('category', categories, { serverOnly: {} });
