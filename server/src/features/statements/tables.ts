import type { StatementChoices } from '@cashflow/core/statements/choices';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';
import { instant } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';

/** The imports that can be undone. Files themselves are never kept. */
export const statementImports = pgTable(
  'statement_imports',
  {
    id: uuid().primaryKey(),
    ledgerId: ledgerReference(),
    fileName: text().notNull(),
    added: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ledgerId, table.createdAt), ...ledgerPolicies('server')],
);

/** How the last file with the same columns was read. */
export const statementShapes = pgTable(
  'statement_shapes',
  {
    ledgerId: ledgerReference(),
    shapeHash: text().notNull(),
    choices: json().$type<StatementChoices>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.shapeHash] })],
).enableRLS();
