import type { StatementChoices } from '@cashflow/core/statements/choices';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';
import { instant, wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import type { ImportResult } from '../imports/types';

/** The imports that can be undone. Files themselves are never kept. */
export const statementImports = pgTable(
  'statement_imports',
  {
    id: uuid().primaryKey(),
    ledgerId: ledgerReference(),
    fileName: text().notNull(),
    added: integer().notNull(),
    joined: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** Knows the file when it is picked again. */
    fileHash: text(),
    /** The reply, for a client that lost it and asks again. */
    counts: json().$type<ImportResult>(),
    /** The transactions that its file holds, but that were already in the ledger. */
    alsoHolds: json().$type<string[]>(),
  },
  (table) => [index().on(table.ledgerId, table.createdAt), ...ledgerPolicies('server')],
);

/** By what a file shows of itself, its columns or an account number, the accounts that such files went to. */
export const accountClues = pgTable(
  'account_clues',
  {
    ledgerId: ledgerReference(),
    clueHash: text().notNull(),
    accountId: uuid().notNull(),
    /** The answers that were given for the last such file. */
    choices: json().$type<StatementChoices>().notNull(),
    /** The ledger's write that last used it. */
    lastWrite: wholeNumber().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.clueHash, table.accountId] })],
).enableRLS();

/** How files were read before they had accounts. Nothing is added to it. */
export const statementShapes = pgTable(
  'statement_shapes',
  {
    ledgerId: ledgerReference(),
    shapeHash: text().notNull(),
    choices: json().$type<StatementChoices>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.shapeHash] })],
).enableRLS();
