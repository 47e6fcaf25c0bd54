import type { Account, BankConnection } from '@cashflow/core/model/rows';
import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, wholeNumber } from '../db/columns';
import { ledgerPolicies } from '../db/security';
import { sameLedger, syncedColumns } from '../ledgers/tables';

export const connections = pgTable(
  'connections',
  {
    ...syncedColumns(),
    provider: text().notNull(),
    institutionName: text().notNull(),
    status: text().$type<BankConnection['status']>().notNull(),
    statusMessage: text(),
    lastSyncAt: instant(),
  },
  (table) => [unique().on(table.ledgerId, table.id), ...ledgerPolicies('server')],
);

export const accounts = pgTable(
  'accounts',
  {
    ...syncedColumns(),
    connectionId: uuid(),
    name: text().notNull(),
    kind: text().$type<Account['kind']>().notNull(),
    currency: text().notNull(),
    balanceMinor: wholeNumber(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.connectionId, connections),
    ...ledgerPolicies('server'),
  ],
);

export const netWorthSnapshots = pgTable(
  'net_worth_snapshots',
  {
    ...syncedColumns(),
    date: date().notNull(),
    assetsMinor: wholeNumber().notNull(),
    liabilitiesMinor: wholeNumber().notNull(),
  },
  (table) => [unique().on(table.ledgerId, table.date), ...ledgerPolicies('server')],
);
