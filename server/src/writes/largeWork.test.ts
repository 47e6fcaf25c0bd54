import { change, changeAll } from '@cashflow/core/sync/operations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgers } from '../platform/access/ledgerTables';
import { users } from '../platform/access/userTables';
import { postgresUrl } from '../testing/databases';
import { dumpTables } from '../testing/everyKind';
import { serverForFile } from '../testing/serverForFile';

const server = await serverForFile();
const user = await server.signIn({ pro: true });
const ledger = await user.createLedger();
const tags = ['kept', 'merged', 'dropped'].map((name) => ({ id: randomUUID(), name }));
const [kept, merged, dropped] = tags.map(({ id }) => id);
await user.write(changeAll('tag', ledger.id, tags));
const tagged = { tagIds: [merged, dropped, kept], categoryId: ledger.category('Eating out') };
await user.addTransactions(ledger.id, [...Array(2_100).fill(tagged), ...Array(7_901).fill({})]);

test('very many rows are handed over to a replacement in several writes', async () => {
  const deletedAt = new Date().toISOString();
  const categoryId = ledger.category('Groceries');
  await user.write(
    change('tag', ledger.id, { id: merged, deletedAt, replacedById: kept }, { id: dropped, deletedAt }),
    change('category', ledger.id, { id: tagged.categoryId, deletedAt, replacedById: categoryId }),
  );
  await server.drainJobs();
  const { rows } = await server.services.database.run(
    `select "tagIds", "categoryId", count(*), count(distinct seq) as writes from transactions where "tagIds" <> '{}' group by 1, 2`,
  );
  expect(rows).toEqual([{ tagIds: [kept], categoryId, count: 2_100, writes: 3 }]);
});

test.skipIf(postgresUrl)(
  'the embedded database refuses to rescale a large ledger, and still relabels it',
  async () => {
    expect(await user.send('PUT', `/ledgers/${ledger.id}`, { currency: 'JOD' })).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringContaining('10,000') } },
    });
    expect(await user.put(`/ledgers/${ledger.id}`, { currency: 'CHF' })).toMatchObject({ currency: 'CHF' });
  },
);

test('others are served while a large account is erased', async () => {
  const other = await server.signIn();
  let isDone = false;
  const deletion = user
    .post('/account/deletion', { confirm: 'delete my account' })
    .then(() => (isDone = true));
  const isHalfErased = async () =>
    (await server.db.$count(users, eq(users.authSubject, `deleted:${user.id}`))) === 1;
  while (!isDone && !(await isHalfErased())) await other.get('/ledgers');
  expect(isDone).toBe(false);
  expect((await user.send('GET', '/ledgers')).status).toBe(401);

  await deletion;
  expect(await server.db.$count(ledgers, eq(ledgers.ownerId, user.id))).toBe(0);
  expect(Object.values(await dumpTables(server.db, ledger.id)).flat()).toEqual([]);
});
