import type { SessionStateReply } from '@cashflow/core/api/recovery';
import { eq } from 'drizzle-orm';
import { endedSessions } from '../../platform/access/recoveryTables';
import { hashToken } from '../../platform/access/sessions';
import { sessions, users } from '../../platform/access/userTables';
import type { Api, Services } from '../../platform/services';

async function stateOf({ db, now }: Services, tokenHash: string): Promise<SessionStateReply['state']> {
  const [session] = await db.select().from(sessions).where(eq(sessions.tokenHash, tokenHash));
  if (session) return session.expiresAt > now().toISOString() ? 'live' : 'ended';
  const [ended] = await db
    .select({ subject: users.authSubject })
    .from(endedSessions)
    .leftJoin(users, eq(users.id, endedSessions.userId))
    .where(eq(endedSessions.tokenHash, tokenHash));
  if (!ended) return 'unknown';
  // An account is renamed when it is closed, and goes once its data has been erased.
  return !ended.subject || ended.subject.startsWith('deleted:') ? 'accountDeleted' : 'ended';
}

export function addSessionStateRoute(api: Api, services: Services): void {
  api.get(
    '/auth/session',
    { config: { public: true }, schema: { summary: "What became of the bearer token's session" } },
    async ({ headers }): Promise<SessionStateReply> => {
      const token = headers.authorization?.replace(/^bearer +/i, '') ?? '';
      return { state: await stateOf(services, hashToken(token)) };
    },
  );
}
