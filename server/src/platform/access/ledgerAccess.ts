import type { Ledger, Role } from '@cashflow/core/model/rows';
import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { forbidden, needsPro, notFound } from '../errors';
import type { Services } from '../services';
import { ledgers } from './ledgerTables';

/**
 * `read`: any member. `write`: an owner or editor, in a ledger that is not locked. `own`: the owner, locked
 * or not. `recover`: the owner, even once it is deleted.
 */
export type Need = 'read' | 'write' | 'own' | 'recover';

/** A ledger as one user may open it, with its sequence number and epoch. */
export type OpenLedger = Ledger & typeof ledgers.$inferSelect;

interface AccessJoin {
  source: SQL;
  isOfLedger: SQL;
  fields: { role: SQL<Role>; ownerIsPro: SQL<boolean>; locked: SQL<boolean> };
}

/** The parts of a join from `ledgers` to the database's own account of a user's access. */
export function accessOf(userId: string | Placeholder, now: string | Placeholder): AccessJoin {
  return {
    source: sql`ledger_access(${userId}, ${now}) access`,
    isOfLedger: sql`access."ledgerId" = ${ledgers.id}`,
    fields: { role: sql`access.role`, ownerIsPro: sql`access."ownerIsPro"`, locked: sql`access.locked` },
  };
}

/** The ledgers that the user can open, and their own deleted ones, oldest first. */
export function ledgersOf({ now }: Services, tx: Db, userId: string, where?: SQL): Promise<OpenLedger[]> {
  const access = accessOf(userId, now().toISOString());
  const memberNames = sql<Ledger['memberNames']>`member_names(${userId}, access."ledgerId")`;
  return tx
    .select({ ...getTableColumns(ledgers), ...access.fields, memberNames })
    .from(ledgers)
    .innerJoin(access.source, and(access.isOfLedger, where))
    .orderBy(ledgers.createdAt, ledgers.id);
}

export async function requireLedger(
  services: Services,
  tx: Db,
  { ledgerId, userId, need }: { ledgerId: string; userId: string; need: Need },
): Promise<OpenLedger> {
  const [ledger] = await ledgersOf(services, tx, userId, eq(ledgers.id, ledgerId));
  return checkAccess(ledger, need);
}

export function checkAccess<Open extends Pick<Ledger, 'deletedAt' | 'role' | 'locked'>>(
  ledger: Open | undefined,
  need: Need,
): Open {
  if (!ledger || (ledger.deletedAt && need !== 'recover')) throw notFound('ledger');
  if (need === 'read') return ledger;
  if (need !== 'write') {
    if (ledger.role !== 'owner') throw forbidden("Only the ledger's owner can do that.");
    return ledger;
  }
  if (ledger.role === 'viewer') throw forbidden('You can view this ledger, but not change it.');
  if (ledger.locked) throw needsPro('This ledger is read-only without Pro. Renew, or make it your default.');
  return ledger;
}

export function forClient({ seq, epoch, hasDraft, ...ledger }: OpenLedger): Ledger {
  return ledger;
}
