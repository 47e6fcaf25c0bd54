import type { GuestRole } from '@cashflow/core/sharing/members';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerReference } from '../../platform/access/ledgerTables';
import { instant } from '../../platform/db/columns';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    ledgerId: ledgerReference(),
    email: text().notNull(),
    role: text().$type<GuestRole>().notNull(),
    /** A pending invite past `expiresAt` is reported as expired. */
    status: text().$type<'pending' | 'accepted' | 'revoked'>().notNull(),
    secretHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.ledgerId), index().on(table.email)],
).enableRLS();
