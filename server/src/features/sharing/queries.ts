import type { Invite, InviteOffer, Member } from '@cashflow/core/sharing/members';
import { and, eq, getTableColumns, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { invites } from './tables';

/** The owner first, then in the order they joined. */
export function membersOf(tx: Db, ledgerId: string): Promise<Member[]> {
  const { userId, role, joinedAt } = getTableColumns(memberships);
  return tx
    .select({ userId, role, joinedAt, displayName: users.displayName, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(memberships.ledgerId, ledgerId))
    .orderBy(sql`${role} <> 'owner'`, joinedAt, userId);
}

export function isOpen(now: Date): SQL | undefined {
  return and(eq(invites.status, 'pending'), gt(invites.expiresAt, now.toISOString()));
}

export async function offersWhere(tx: Db, now: Date, where: SQL | undefined): Promise<InviteOffer[]> {
  const { secretHash, ...columns } = getTableColumns(invites);
  const rows = await tx
    .select({
      ...columns,
      ledgerName: ledgers.name,
      ledgerIcon: ledgers.icon,
      ledgerColor: ledgers.color,
      ownerName: users.displayName,
    })
    .from(invites)
    .innerJoin(ledgers, and(eq(ledgers.id, invites.ledgerId), isNull(ledgers.deletedAt)))
    .innerJoin(users, eq(users.id, ledgers.ownerId))
    .where(where)
    .orderBy(invites.expiresAt, invites.id);
  const hasExpired = ({ status, expiresAt }: Invite): boolean =>
    status === 'pending' && expiresAt <= now.toISOString();
  return rows.map((row) => (hasExpired(row) ? { ...row, status: 'expired' } : row));
}

export function openInvitesOf(tx: Db, now: Date, ledgerId: string): Promise<Invite[]> {
  return offersWhere(tx, now, and(eq(invites.ledgerId, ledgerId), isOpen(now)));
}
