import type { Account, BankConnection } from '@cashflow/core/model/rows';
import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sameLedger, syncedColumns } from '../../platform/access/ledgerTables';
import { instant, wholeNumber } from '../../platform/db/columns';
import { hideDrafts, ledgerPolicies } from '../../platform/db/security';
import { registerKind } from '../../writes/kinds';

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
    /** The provider's id for it. */
    providerRef: text(),
    /** Finds it again after a fresh link, or in the next statement file. */
    fingerprint: text(),
    /** The last digits of its number, by which other accounts' rows name it. */
    numberEnd: text(),
    /** The user has said what it is, so no file changes that. */
    isKindChosen: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.ledgerId, table.id),
    sameLedger(table, table.connectionId, connections),
    ...ledgerPolicies('server'),
    hideDrafts(),
  ],
);

declare module '../../writes/kinds' {
  interface KindTables {
    connection: typeof connections;
    account: typeof accounts;
  }
}
registerKind('connection', connections, { serverOnly: {} });
registerKind('account', accounts, {
  serverOnly: { providerRef: true, fingerprint: true, numberEnd: true, isKindChosen: true },
});
