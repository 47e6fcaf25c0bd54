import { openPostgres } from '@cashflow/server/platform/db/postgres';
import { postgresUrl } from '@cashflow/server/testing/databases';
import { openEvents } from '@cashflow/server/testing/events';
import { runProgram } from '@cashflow/server/testing/program';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { installationForFile } from './support';

const { env, serve } = await installationForFile();
const patiently = { timeout: 30_000, interval: 200 };

async function runSql(statement: string) {
  const database = await openPostgres(env.DATABASE_URL!);
  await database.run(statement).finally(database.close);
}

describe('two instances on one PostgreSQL', async () => {
  if (!postgresUrl) return test.skip('need TEST_DATABASE_URL');
  // Together, on an empty database, so that they race to migrate it.
  const [first, second] = await Promise.all([serve(), serve()]);
  const onFirst = await first.signIn();
  const onSecond = second.resume(onFirst);
  const { id: ledgerId } = await onFirst.createLedger();
  const head = async () => (await onSecond.get('/ledgers')).ledgers[0].cursor as string;

  test("carry a write on one to the other's streams, also after the database drops its connections", async () => {
    for (const dropConnections of [false, true]) {
      if (dropConnections) {
        await runSql(`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
        for (const user of [onFirst, onSecond]) {
          await expect.poll(async () => (await user.send('GET', '/ledgers')).status, patiently).toBe(200);
        }
      }
      const events = await openEvents(onSecond, ledgerId);
      await events.next();
      await onFirst.addTransaction(ledgerId);
      const moved = await head();
      expect(await events.until(moved)).toBe(moved);
      events.close();
    }
  });

  test('share their rate limits', async () => {
    const ask = (turn: number) =>
      (turn % 2 ? first : second).anonymous.send('POST', '/auth/email/start', { email: 'flood@example.com' });
    const replies = await Promise.all(Array.from({ length: 12 }, (_, turn) => ask(turn)));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('make each recurring transaction once, and one finishes the work of another that is killed', async () => {
    const addRule = (user: typeof onFirst, note: string) =>
      user.put(`/rules/${randomUUID()}`, {
        ...{ ledgerId, frequency: 'daily', nextRun: '2020-01-01', endDate: '2020-01-10' },
        template: { amountMinor: 100, type: 'expense', note },
      });
    const made = async (note: string) =>
      (await onSecond.rows(ledgerId, 'transaction')).filter((transaction) => transaction.note === note)
        .length;

    await addRule(onFirst, 'both running');
    await expect.poll(() => made('both running'), patiently).toBe(10);
    await addRule(onFirst, 'one killed');
    await first.stop('SIGKILL');
    // Had the first just taken the job, it would wait for the next sweep. Another due rule stands in for that.
    await addRule(onSecond, 'later');
    await expect.poll(() => made('one killed'), patiently).toBe(10);
    expect(await made('both running')).toBe(10);
  });

  test('a further one refuses a database that a newer version has migrated', async () => {
    await runSql(
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
    );
    expect(await runProgram(['serve'], env)).toEqual({
      code: 1,
      output: expect.stringContaining('newer version'),
    });
  });
});
