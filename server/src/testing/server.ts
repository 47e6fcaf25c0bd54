import type { Role } from '@cashflow/core/model/rows';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSession, userWithEmail } from '../features/auth/users';
import { endPro, grantPro } from '../platform/access/entitlements';
import { memberships } from '../platform/access/ledgerTables';
import type { Database } from '../platform/db/database';
import type { Mail } from '../platform/mail/mailer';
import type { Job } from '../platform/services';
import { readSettings, type Environment } from '../platform/settings';
import { startServer } from '../server';
import { TestClient, TestUser } from './client';
import { openTestDatabase } from './databases';

export interface TestServerOptions {
  env?: Environment;
  /** Stops the clock at this ISO time. */
  now?: string;
  /** True runs jobs in the background, as in production. Otherwise call `runJob` or `drainJobs`. */
  workers?: boolean;
  database?: Database;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port and an empty database. Mail goes to `mail`, unless SMTP_URL is given. */
export async function startTestServer({
  env,
  now: startAt,
  workers = false,
  database,
}: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'cashflow-test-'));
  const settings = readSettings({ PORT: '0', CASHFLOW_DATA_DIR: dataDir, ...env });
  const mail: Mail[] = [];
  let stoppedAt = startAt;
  const now = () => (stoppedAt ? new Date(stoppedAt) : new Date());

  const running = await startServer(settings, {
    database: database ?? (await openTestDatabase()),
    mailer: settings.smtpUrl ? undefined : { send: async (message) => void mail.push(message) },
    now,
    workers,
  });
  const { url, services } = running;
  const { db } = services;

  const makePro = (user: { id: string }, expiresAt = '2099-01-01T00:00:00.000Z') =>
    grantPro(db, user.id, { productId: 'pro.yearly', expiresAt, source: 'local' });

  /** A new user, or with an earlier address another session of theirs. */
  async function signIn({ email = `${randomUUID().slice(0, 8)}@example.com`, pro = false } = {}) {
    const id = await userWithEmail(services, db, email);
    if (pro) await makePro({ id });
    return new TestUser(url, await createSession(services, db, id), now);
  }

  return {
    ...running,
    db,
    mail,
    anonymous: new TestClient(url),
    signIn,
    makePro,
    endPro: (user: { id: string }) => endPro(db, user.id),
    /** A new user in the ledger. Its owner needs Pro for them to see it. */
    async addMember(ledgerId: string, role: Role) {
      const member = await signIn();
      await db
        .insert(memberships)
        .values({ ledgerId, userId: member.id, role, joinedAt: now().toISOString() });
      return member;
    },
    codeFor: (email: string) =>
      /\d{6}/.exec(mail.findLast(({ to }) => to === email)?.subject ?? '')?.[0] ?? '',
    /** Stops the clock at this ISO time, or with none lets it run. Sessions last 90 days. */
    setNow: (time?: string) => void (stoppedAt = time),
    runJob: <Data extends object | void>(job: Job<Data>, data?: Data) => job.run(services, data as Data),
    drainJobs: () => services.jobs.drain(services),
    async close() {
      await running.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
