import type { Direction, Transaction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { statusOf } from '@cashflow/core/transactions/status';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { stampedColumns, uuidList, wholeNumber } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';
import { accounts } from '../accounts/tables';
import { categories } from '../categories/tables';
import { IMPORT_COLUMNS, importColumns } from './importColumns';
import { STATUS } from './statusSql';

// Each index and foreign key here costs a bulk import about a tenth of its time.
export const transactions = pgTable(
  'transactions',
  {
    ...syncedColumns(),
    ...stampedColumns(),
    amountMinor: wholeNumber().notNull(),
    type: text().$type<Direction>().notNull(),
    date: date().notNull(),
    categoryId: uuid(),
    parts: jsonb().$type<Transaction['parts']>().notNull().default([]),
    note: text().notNull(),
    /** Held to the ledger's own tags by a trigger, since an array cannot be a foreign key. */
    tagIds: uuidList(),
    accountId: uuid(),
    source: text().$type<Transaction['source']>().notNull(),
    bankState: text().$type<Transaction['bankState']>().notNull(),
    reviewState: text().$type<Transaction['reviewState']>().notNull(),
    isTransfer: boolean().notNull(),
    otherLedgerId: uuid(),
    otherSideId: uuid(),
    linkDeclined: boolean().notNull().default(false),
    foreignAmountMinor: wholeNumber(),
    foreignCurrency: text(),
    exchangeRate: text(),
    bankText: text(),
    merchantKey: text(),
    merchantName: text(),
    merchantLogoUrl: text(),
    purpose: text().$type<Purpose>(),
    externalId: text(),
    pairedWith: uuid(),
    joinedWith: uuid(),
    mayJoin: uuid(),
    joinIsUnsure: boolean().notNull().default(false),
    recurringId: uuid(),
    createdBy: uuid(),
    movedToId: uuid(),
    movedBy: uuid(),
    deletedAsOf: wholeNumber(),
    ...importColumns(),
  },
  (table) => [
    index().on(table.ledgerId, table.seq, table.id),
    index().on(table.ledgerId, table.date, table.id),
    // For deleting a category. Its few keys make it cheap.
    index().on(table.categoryId),
    // It holds splits alone, so an import does not pay for it.
    index('transactions_splits')
      .on(table.ledgerId, table.date)
      .where(sql`parts <> '[]'`),
    // An import finds most rows by `date`. This holds the few others: a feed's, and those whose date was changed.
    index('transactions_bank_dates')
      .on(table.ledgerId, table.bankDate)
      .where(sql`"linkId" is not null or "bankDate" <> date`),
    check('transactions_amount_positive', sql`"amountMinor" > 0`),
    sameLedger(table, table.categoryId, categories),
    sameLedger(table, table.accountId, accounts),
    ...ledgerPolicies('editors'),
    hideDrafts(),
  ],
);

declare module '../../writes/kinds' {
  interface KindTables {
    transaction: typeof transactions;
  }
}
registerKind('transaction', transactions, {
  serverOnly: IMPORT_COLUMNS,
  computed: { status: { of: statusOf, sql: STATUS } },
});
