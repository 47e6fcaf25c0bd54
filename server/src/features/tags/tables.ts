import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { stampedColumns } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';

export const tags = pgTable(
  'tags',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    name: text().notNull(),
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
    tag: typeof tags;
  }
}
registerKind('tag', tags, { serverOnly: {} });
