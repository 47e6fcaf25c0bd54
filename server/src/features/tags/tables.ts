import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { stampedColumns } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { sameLedger, syncedColumns } from '../ledgers/tables';

export const tags = pgTable(
  'tags',
  { ...syncedColumns(), ...stampedColumns(), name: text().notNull(), replacedById: uuid() },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.replacedById, table),
    ...ledgerPolicies('editors'),
    hideDrafts(),
  ],
);
