import { writableSchemas } from '@cashflow/core/model/writable';
import { firstVersion } from '@cashflow/core/sync/merge';
import { eq, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/errors';
import type { Job, Services } from '../../platform/services';
import { requireAdmission } from '../auth/signUp';
import { AppleClient, type AppleIdentity } from './client';
import { appleSettings } from './settings';
import { appleAccounts } from './tables';

interface AppleSignIn extends AppleIdentity {
  /** Apple gives it at the first sign-in only. */
  name?: string;
  refreshToken?: string;
}

/** The account with the same verified address, or a new one. */
async function firstSignIn(
  services: Services,
  tx: Db,
  { subject, email, name }: AppleSignIn,
): Promise<string> {
  await requireAdmission(services, tx, email);
  const authSubject = `apple:${subject}`;
  const displayName = writableSchemas.user.shape.displayName.safeParse(name).data ?? 'Apple user';
  const row = firstVersion('user', { id: randomUUID(), displayName }, services.now().getTime());
  await tx
    .insert(users)
    .values({ ...row, stamps: { '*': 0 }, email, authSubject })
    .onConflictDoNothing();
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(or(eq(users.authSubject, authSubject), email ? eq(users.email, email) : undefined));
  if (!user) throw notFound('account');
  return user.id;
}

/** Users are known by Apple's subject, since the address that Apple gives can change. */
export async function userWithApple(services: Services, tx: Db, signIn: AppleSignIn): Promise<string> {
  const { subject, refreshToken } = signIn;
  const [known] = await tx.select().from(appleAccounts).where(eq(appleAccounts.subject, subject));
  const userId = known?.userId ?? (await firstSignIn(services, tx, signIn));
  await tx
    .insert(appleAccounts)
    .values({ subject, userId, refreshToken })
    .onConflictDoUpdate({
      target: appleAccounts.subject,
      set: { refreshToken: sql`coalesce(excluded."refreshToken", ${appleAccounts.refreshToken})` },
    });
  return userId;
}

export const revokeAppleToken: Job<{ refreshToken: string }> = {
  name: 'revoke-apple-token',
  async run({ settings, now }, { refreshToken }) {
    const apple = appleSettings(settings);
    if (apple) await new AppleClient(apple, now).revoke(refreshToken);
  },
};

/** Apple requires this of an account that is deleted. As a job, it cannot hold the deletion up. */
export async function revokeAppleAccess({ jobs }: Services, tx: Db, userId: string): Promise<void> {
  for (const { refreshToken } of await tx
    .delete(appleAccounts)
    .where(eq(appleAccounts.userId, userId))
    .returning()) {
    if (refreshToken) await jobs.enqueue(revokeAppleToken, { refreshToken }, { tx });
  }
}
