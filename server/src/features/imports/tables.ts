import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';

/** Every id that a feed has ever given a transaction. */
export const externalIds = pgTable(
  'external_ids',
  {
    ledgerId: ledgerReference(),
    accountId: uuid().notNull(),
    externalId: text().notNull(),
    transactionId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.accountId, table.externalId] })],
).enableRLS();

/** The ledgers that were imported into before imports found transfers, until someone opens their offers. */
export const offerNotices = pgTable('offer_notices', {
  ledgerId: ledgerReference().primaryKey(),
  /** Null until they are first counted. */
  count: integer(),
}).enableRLS();
