import type { SessionReply } from '@cashflow/core/api/replies';
import type { User } from '@cashflow/core/model/rows';
import { firstVersion, mergeFields } from '@cashflow/core/sync/merge';
import type { RowPatch } from '@cashflow/core/sync/operations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { openSession } from '../../platform/access/sessions';
import { entitlements, users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { actAsServer, actAsUser } from '../../platform/db/security';
import { notFound } from '../../platform/errors';
import type { Services } from '../../platform/services';
import type { Author } from '../../writes/types';

type Clock = Pick<Services, 'now'>;

export async function readUser({ now }: Clock, tx: Db, userId: string): Promise<User> {
  const [found] = await tx
    .select({ row: users, proExpiresAt: entitlements.expiresAt })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(users.id, userId));
  if (!found) throw notFound('account');
  const { authSubject, ...user } = found.row;
  const { proExpiresAt } = found;
  return { ...user, proExpiresAt, isPro: proExpiresAt !== null && proExpiresAt > now().toISOString() };
}

export async function createSession(services: Services, tx: Db, userId: string): Promise<SessionReply> {
  return { ...(await openSession(services, tx, userId)), user: await readUser(services, tx, userId) };
}

/** The id of the account with this address, which is created if there is none. */
export async function userWithEmail({ now }: Clock, tx: Db, email: string): Promise<string> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), 60));
  const row = firstVersion('user', { id: randomUUID(), displayName }, now().getTime());
  // Stamped at zero, so that a device whose clock is slow can still edit it.
  await tx
    .insert(users)
    .values({ ...row, stamps: { '*': 0 }, email, authSubject: `email:${email}` })
    .onConflictDoNothing();
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) throw notFound('account');
  return user.id;
}

export async function writeUser(
  { now }: Clock,
  tx: Db,
  { userId, at }: Required<Author>,
  patch: RowPatch<'user'>,
): Promise<void> {
  await actAsUser(tx, userId, now());
  const [stored] = await tx.select().from(users).where(eq(users.id, patch.id));
  if (!stored) throw notFound('account');
  const { id, authSubject, email, ...fields } = mergeFields(stored, patch, at, now().getTime());
  await tx.update(users).set(fields).where(eq(users.id, id));
  await actAsServer(tx);
}
