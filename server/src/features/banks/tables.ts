import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference, syncedColumns } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import { instant, wholeNumber } from '../../platform/db/columns';
import { ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';
import { connections } from '../accounts/tables';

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

declare module '../../writes/kinds' {
  interface KindTables {
    netWorthSnapshot: typeof netWorthSnapshots;
  }
}
registerKind('netWorthSnapshot', netWorthSnapshots, { serverOnly: {} });
