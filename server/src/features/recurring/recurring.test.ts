import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { findDueRules } from './job';

const server = await serverForFile();
beforeEach(() => server.setNow('2025-02-27T12:00:00Z'));

async function ruleIn(fields: object, ledgerFields = {}) {
  const user = await server.signIn({ pro: true });
  const ledger = await user.createLedger(ledgerFields);
  const path = `/rules/${randomUUID()}`;
  const template = {
    amountMinor: 95_000,
    type: 'expense',
    categoryId: ledger.category('Housing'),
    note: 'Rent',
  };
  const body = { ledgerId: ledger.id, template, frequency: 'monthly', interval: 1, ...fields };
  const rule = await user.put(path, body);
  const transactions = async () =>
    (await user.rows(ledger.id, 'transaction')).filter(({ deletedAt }) => !deletedAt);
  return {
    user,
    ledger,
    path,
    body,
    rule,
    transactions,
    dates: async () => (await transactions()).map(({ date }) => date).sort(),
    nextRun: async () => (await user.get(`/ledgers/${ledger.id}/rules`)).rules[0]?.nextRun,
  };
}

async function runJobsAt(time: string) {
  server.setNow(time);
  await server.runJob(findDueRules);
  await server.drainJobs();
}

it('dates a rent due on the 31st 28 February, then moves on to 31 March', async () => {
  const { transactions, nextRun, rule, body, user } = await ruleIn({ nextRun: '2025-02-28', anchorDay: 31 });
  expect(rule).toMatchObject({ template: { ...body.template, tagIds: [] }, endDate: null });
  await runJobsAt('2025-02-28T00:00:00Z');
  expect(await transactions()).toMatchObject([
    { ...body.template, date: '2025-02-28', source: 'recurring', recurringId: rule.id, createdBy: user.id },
  ]);
  expect(await nextRun()).toBe('2025-03-31');
});

it('makes what is already due as soon as it is saved, and each missed cycle after downtime', async () => {
  const { dates } = await ruleIn({ nextRun: '2025-01-31' });
  await server.drainJobs();
  expect(await dates()).toEqual(['2025-01-31']);
  await runJobsAt('2025-05-01T00:00:00Z');
  expect(await dates()).toEqual(['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30']);
});

it('makes each run once when two workers start together', async () => {
  const { dates, nextRun } = await ruleIn({ frequency: 'daily', nextRun: '2025-03-01' });
  server.setNow('2025-03-03T09:00:00Z');
  await Promise.all([server.runJob(findDueRules), server.runJob(findDueRules)]);
  expect(await dates()).toEqual(['2025-03-01', '2025-03-02', '2025-03-03']);
  expect(await nextRun()).toBe('2025-03-04');
});

it("waits for midnight in the ledger's own zone", async () => {
  const brisbane = await ruleIn({ nextRun: '2025-03-01' }, { timeZone: 'Australia/Brisbane' });
  const newYork = await ruleIn({ nextRun: '2025-03-01' }, { timeZone: 'America/New_York' });
  await runJobsAt('2025-02-28T14:00:00Z');
  expect(await brisbane.dates()).toEqual(['2025-03-01']);
  await runJobsAt('2025-03-01T04:45:00Z');
  expect(await newYork.dates()).toEqual([]);
});

it('stops after its end date, and when it is deleted', async () => {
  const ending = await ruleIn({ frequency: 'weekly', nextRun: '2025-03-03', endDate: '2025-03-10' });
  const deleted = await ruleIn({ frequency: 'weekly', nextRun: '2025-03-03' });
  await runJobsAt('2025-03-04T00:00:00Z');
  await deleted.user.delete(deleted.path);
  await runJobsAt('2025-04-01T00:00:00Z');
  expect(await ending.dates()).toEqual(['2025-03-03', '2025-03-10']);
  expect([await deleted.dates(), await deleted.nextRun()]).toEqual([['2025-03-03'], undefined]);
});

it('repeats no run, and revives no deleted one, when the same rule is saved again', async () => {
  const { user, path, body, transactions, dates } = await ruleIn({ nextRun: '2025-01-01' });
  await server.drainJobs();
  await user.delete(`/transactions/${(await transactions()).find(({ date }) => date === '2025-01-01')?.id}`);
  await user.put(path, body);
  await server.drainJobs();
  expect(await dates()).toEqual(['2025-02-01']);
});

it.each([
  ['within the cycle that has run meanwhile', '2025-03-05', ['2025-03-01', '2025-04-05', '2025-05-05']],
  ['past the next cycle', '2025-05-05', ['2025-03-01', '2025-05-05']],
])('takes a late offline edit that moves the date %s', async (_, nextRun, expected) => {
  const { user, ledger, rule, dates } = await ruleIn({ nextRun: '2025-03-01' });
  server.setNow('2025-02-28T12:00:00Z');
  const queued = user.operation(change('rule', ledger.id, { id: rule.id, nextRun, anchorDay: 5 }));
  await runJobsAt('2025-03-02T00:00:00Z');
  await user.post('/operations', queued);
  await runJobsAt('2025-05-06T00:00:00Z');
  expect(await dates()).toEqual(expected);
});

it('applies a new amount from the next run on', async () => {
  const { user, path, transactions } = await ruleIn({ nextRun: '2025-02-01' });
  await server.drainJobs();
  await user.put(path, { template: { amountMinor: 99_000 } });
  await runJobsAt('2025-03-01T00:00:00Z');
  expect((await transactions()).map(({ amountMinor, note }) => `${note} ${amountMinor}`).sort()).toEqual([
    'Rent 95000',
    'Rent 99000',
  ]);
});

it('pauses in an archived ledger, and catches up afterwards', async () => {
  const { user, ledger, dates } = await ruleIn({ nextRun: '2025-03-01' });
  await user.put(`/ledgers/${ledger.id}`, { archivedAt: '2025-02-27T12:00:00Z' });
  await runJobsAt('2025-04-02T00:00:00Z');
  expect(await dates()).toEqual([]);
  await user.put(`/ledgers/${ledger.id}`, { archivedAt: null });
  await runJobsAt('2025-04-02T00:15:00Z');
  expect(await dates()).toEqual(['2025-03-01', '2025-04-01']);
});

it('catches up on years in several turns, and refuses decades', async () => {
  const { user, path, dates } = await ruleIn({
    frequency: 'daily',
    nextRun: '2022-01-01',
    endDate: '2024-12-31',
  });
  await server.drainJobs();
  expect(new Set(await dates()).size).toBe(1096);
  const { status, body } = await user.send('PUT', path, { nextRun: '1975-01-01' });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('more than 4,000')]);
});

it('refuses a new rule that would end before its first run', async () => {
  await expect(ruleIn({ nextRun: '2025-03-01', endDate: '2025-02-28' })).rejects.toThrow(
    'before the first run',
  );
});

it('lets viewers read rules only, and strangers nothing', async () => {
  const { ledger, path } = await ruleIn({ nextRun: '2025-03-01' });
  const statuses = async (user: Awaited<ReturnType<typeof server.signIn>>) => [
    (await user.send('GET', `/ledgers/${ledger.id}/rules`)).status,
    (await user.send('PUT', path, { interval: 2 })).status,
  ];
  expect(await statuses(await server.addMember(ledger.id, 'viewer'))).toEqual([200, 403]);
  expect(await statuses(await server.signIn())).toEqual([404, 404]);
});

it.each([
  ['monthly', '2025-03-05', '2025-03-08', '2025-04-08'],
  ['monthly', '2025-03-05', '2025-03-02', '2025-04-02'],
  ['weekly', '2025-03-10', '2025-03-11', '2025-03-18'],
  ['yearly', '2025-03-05', '2025-03-08', '2026-03-08'],
])(
  'does not charge a %s cycle again when %s moves to %s, which has passed',
  async (frequency, first, moved, next) => {
    const { user, path, dates, nextRun } = await ruleIn({ frequency, nextRun: first });
    await runJobsAt('2025-03-10T00:00:00Z');
    server.setNow('2025-03-12T12:00:00Z');
    await user.put(path, { nextRun: moved });
    await runJobsAt('2025-03-12T12:15:00Z');
    expect([await dates(), await nextRun()]).toEqual([[first], next]);
  },
);
