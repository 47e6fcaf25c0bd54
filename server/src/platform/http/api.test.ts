import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { errorForLog } from './errorReplies';
import { GENERAL_ALLOWANCE, spendAllowance } from './rateLimits';

const server = await serverForFile({ now: '2025-03-01T12:00:00Z' });
const user = await server.signIn();

async function sendText(path: string, body: string, type = 'application/json') {
  const response = await user.fetch(path, { method: 'POST', body, headers: { 'content-type': type } });
  return [response.status, ((await response.json()) as { error?: { code: string } }).error?.code];
}

test('says that it is ready, and what it offers, without a session', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ready' });
  expect(await server.anonymous.get('/config')).toMatchObject({ mailInTerminal: true, localBilling: true });
  const home = await server.anonymous.fetch('/', { redirect: 'manual' });
  expect(home.headers.get('location')).toBe('/app/');
});

test('sets security headers, and keeps replies out of caches', async () => {
  const { headers } = await user.send('GET', '/ledgers');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('refuses malformed, oversized and deeply nested bodies in the one error format', async () => {
  const nested = '['.repeat(200_000) + ']'.repeat(200_000);
  expect(await sendText('/operations', '{"id":')).toEqual([400, 'bad_input']);
  expect(await sendText('/operations', '')).toEqual([400, 'bad_input']);
  expect(await sendText('/operations', '{"__proto__":{}}')).toEqual([400, 'bad_input']);
  expect(await sendText('/operations', `{"id":"${randomUUID()}","at":1,"changes":${nested}}`)).toEqual([
    400,
    'bad_input',
  ]);
  expect(await sendText('/operations', '<a/>', 'application/xml')).toEqual([400, 'bad_input']);
  expect(await sendText('/billing/purchase', `"${'x'.repeat(70_000)}"`)).toEqual([413, 'too_large']);
  expect(await sendText('/ledgers/%ff/restore', '{}')).toEqual([400, 'bad_input']);
  expect(await sendText('/nothing', '{}')).toEqual([404, 'not_found']);
  expect(await sendText('/billing/restore', '')).toEqual([200, undefined]);
});

test('names the missing header when JSON arrives without it', async () => {
  const response = await user.fetch('/billing/purchase', {
    method: 'POST',
    body: '{"productId":"pro.yearly"}',
  });
  expect([response.status, await response.text()]).toEqual([400, expect.stringContaining('Content-Type')]);
});

test('refuses a write with a misspelt parameter, and changes nothing', async () => {
  const owner = await server.signIn();
  const { id: ledgerId } = await owner.createLedger();
  const [trip, holiday] = [randomUUID(), randomUUID()];
  await owner.put(`/tags/${trip}`, { ledgerId, name: 'trip' });
  await owner.put(`/tags/${holiday}`, { ledgerId, name: 'holiday' });
  expect(await owner.send('DELETE', `/tags/${trip}?replacedBy=${holiday}`)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('replacedById') } },
  });
  expect((await owner.get(`/ledgers/${ledgerId}/tags`)).tags).toHaveLength(2);
});

test('takes a cursor back under its own name', async () => {
  const { id } = await user.createLedger();
  await user.addTransaction(id);
  const { cursor } = await user.get(`/ledgers/${id}/transactions?since=`);
  expect(await user.get(`/ledgers/${id}/transactions?since=&cursor=${cursor}`)).toMatchObject({
    transactions: [],
    reset: false,
  });
});

test('says how long to wait when an address has had its codes', async () => {
  const start = () => server.anonymous.send('POST', '/auth/email/start', { email: 'eager@example.com' });
  await Promise.all(Array.from({ length: 10 }, start));
  expect((await start()).headers.get('retry-after')).toBe('3600');
});

test("stops a user who has spent the minute's allowance on another instance, and only them", async () => {
  const busy = await server.signIn();
  await spendAllowance(server.services, `all ${busy.id}`, GENERAL_ALLOWANCE);
  await server.db.execute(sql`update rate_counts set count = ${GENERAL_ALLOWANCE.max}`);
  await Promise.all(
    Array.from({ length: GENERAL_ALLOWANCE.max / 300 }, () => busy.send('GET', '/ledgers/deleted')),
  );
  const refused = await busy.send('GET', '/ledgers');
  expect(refused).toMatchObject({ status: 429, body: { error: { code: 'too_fast' } } });
  expect(refused.headers.get('retry-after')).toBe('60');
  expect((await user.send('GET', '/ledgers')).status).toBe(200);

  server.setNow('2025-03-01T12:01:00Z');
  expect((await busy.send('GET', '/ledgers')).status).toBe(200);
});

test("logs a failed query's code and place, but none of its values", async () => {
  const error = await server.db
    .execute(sql`select ${'my secret note\n    at home'}::int`)
    .catch((error) => error);
  const logged = errorForLog(error);
  expect(logged.message).toBe('22P02');
  expect(logged.stack).toContain('api.test.ts');
  expect(JSON.stringify(logged)).not.toMatch(/secret|at home/);
});
