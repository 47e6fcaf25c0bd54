import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { purgeLedgers } from '../ledgers/purge';
import { forgetExpired } from './feature';

const server = await serverForFile({ now: '2025-03-01T12:00:00Z' });

test('a year ahead and back erases no ledger and no session, and locks no one out', async () => {
  const user = await server.signIn();
  const { id } = await user.createLedger();
  await user.delete(`/ledgers/${id}`);
  const askForCode = () => server.anonymous.send('POST', '/auth/email/start', { email: user.email });

  for (const time of ['2025-03-01T12:00:00Z', '2026-03-01T12:00:05Z', '2026-03-04T12:00:00Z']) {
    server.setNow(time);
    await server.runJob(purgeLedgers);
    await server.runJob(forgetExpired);
  }
  for (let tries = 0; tries < 10; tries++) await askForCode();
  expect((await askForCode()).status).toBe(429);

  server.setNow('2025-03-04T12:00:00Z');
  expect(await user.post(`/ledgers/${id}/restore`)).toMatchObject({ deletedAt: null });
  expect((await askForCode()).status).toBe(200);
});

test('schedules, and jobs that were queued while the clock ran ahead, go on once it is back', async () => {
  const { database, jobs } = server.services;
  await jobs.enqueue(forgetExpired, undefined);
  const ahead = `now() + interval '1 year'`;
  await database.run(`update pgboss.version set cron_on = ${ahead}, maintained_on = ${ahead};
    update pgboss.job set created_on = ${ahead}, start_after = ${ahead}`);

  await jobs.forgetFutureTimes();
  await expect
    .poll(async () => {
      await server.drainJobs();
      return (await database.run(`select state from pgboss.job where name = 'forget-expired'`)).rows;
    })
    .toEqual([{ state: 'completed' }]);
  const waits = await database.run(
    `select from pgboss.version where greatest(cron_on, maintained_on) > now()`,
  );
  expect(waits.rows).toEqual([]);
});
