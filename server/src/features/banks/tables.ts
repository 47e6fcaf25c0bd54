import type { Account, BankConnection } from '@cashflow/core/model/rows';
import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { instant, wholeNumber } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { ledgerReference, sameLedger, syncedColumns } from '../ledgers/tables';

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

/** What a live connection needs in order to sync. No member can read it. */
export const feeds = pgTable(
  'bank_feeds',
  {
    connectionId: uuid()
      .primaryKey()
      .references(() => connections.id, { onDelete: 'cascade' }),
    /** The provider's `LinkState`, encrypted when it holds credentials. */
    state: text().notNull(),
    cursor: text(),
    /** The link and the ledger currency that `cursor` was read under. */
    cursorScope: text(),
    /** Counts writes, so that a sync can tell that it was overtaken while it waited for the bank. */
    version: integer().notNull().default(0),
    failures: integer().notNull().default(0),
    nextSyncAt: instant().notNull(),
  },
  (table) => [index().on(table.nextSyncAt)],
).enableRLS();

/** An open link page. Its address holds the token, and stands in for the owner's session. */
export const linkSessions = pgTable('bank_link_sessions', {
  tokenHash: text().primaryKey(),
  ledgerId: ledgerReference(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  provider: text().notNull(),
  connectionId: uuid(),
  /** Like a feed's `state`, before it is saved. */
  draft: text(),
  openedFrom: text().$type<'phone' | 'web'>(),
  expiresAt: instant().notNull(),
}).enableRLS();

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
    /** The provider's id for it. */
    providerRef: text(),
    /** Finds it again after a fresh link, or in the next statement file. */
    fingerprint: text(),
  },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.connectionId, connections),
    ...ledgerPolicies('server'),
    hideDrafts(),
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
