import { DAY_MS } from '@cashflow/core/calendar/dates';
import { eq, sql } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { planned } from '../db/planned';
import type { Services } from '../services';
import { sessions } from './userTables';

const LIFETIME_MS = 90 * DAY_MS;

export type Session = typeof sessions.$inferSelect;

/** For secrets that are handed out, such as session tokens and invitation links. Store only their hash. */
export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function openSession(
  { now }: Services,
  tx: Db,
  userId: string,
): Promise<{ token: string; expiresAt: string }> {
  const token = newToken();
  const expiresAt = new Date(now().getTime() + LIFETIME_MS).toISOString();
  await tx.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return { token, expiresAt };
}

const findLive = planned<{ tokenHash: string; now: string }, Pick<Session, 'userId' | 'expiresAt'>>(
  ({ tokenHash, now }) =>
    sql`select "userId", "expiresAt" from ${sessions} where "tokenHash" = ${tokenHash} and "expiresAt" > ${now}`,
);

/** The live session that a token opens. Using one extends it, with at most one write a day. */
export async function useSession({ db, now }: Services, token: string): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const [live] = await findLive(db, { tokenHash, now: now().toISOString() });
  if (!live) return undefined;
  const renewed = now().getTime() + LIFETIME_MS;
  const expiry = new Date(live.expiresAt);
  if (expiry.getTime() > renewed - DAY_MS) return { ...live, tokenHash, expiresAt: expiry.toISOString() };
  const expiresAt = new Date(renewed).toISOString();
  return (
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash)).returning()
  )[0];
}
