import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { shippedPath } from '../../paths';
import { clusterIn, openEmbedded } from '../../platform/db/embedded';
import { TestUser } from '../../testing/client';
import { startTestServer, type TestServer } from '../../testing/server';
import { restoreBackup } from './restore';
import { HOUSEHOLD_TIME } from './testing/household';

// In what 0.1.0 stored, one expense of the budget's category becomes income, and a script sets `isTransfer` on the
// largest. Both counted then, the first as income.

const read = (name: string) => readFileSync(shippedPath(`server/fixtures/0.1.0/${name}`));
const { session, ledgerId, tables } = JSON.parse(brotliDecompressSync(read('expected.json.br')).toString());
const [budget] = tables.budgets;
const income = tables.transactions.find((row) => row.categoryId === budget.categoryId);
const flagged = tables.transactions.find((row) => row.amountMinor === 999_999_999_999);

const folder = mkdtempSync(join(tmpdir(), 'cashflow-upgrade-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function expectSameFigures(server: TestServer) {
  const user = new TestUser(server.url, session);
  expect((await user.get(`/budgets/${budget.id}/history`)).periods).toMatchObject([{ spentMinor: 0 }]);
  const rows = new Map((await user.rows(ledgerId, 'transaction')).map((row) => [row.id, row]));
  const categories = new Map((await user.rows(ledgerId, 'category')).map((row) => [row.id, row]));
  const { name } = categories.get(budget.categoryId)!;
  expect(categories.get(rows.get(income.id)!.categoryId!)).toMatchObject({
    name,
    kind: 'income',
    archived: true,
  });
  expect(rows.get(flagged.id)).toMatchObject({ isTransfer: false, status: 'posted' });
  return user;
}

test('an upgraded database keeps its figures, and devices are sent the rows that changed', async () => {
  const old = await PGlite.create(clusterIn(folder), {
    loadDataDir: new Blob([brotliDecompressSync(read('database.tar.br'))]),
  });
  await old.query(`update transactions set type = 'income' where id = $1`, [income.id]);
  await old.query(`update transactions set "isTransfer" = true where id = $1`, [flagged.id]);
  await old.close();
  const server = await startTestServer({ database: await openEmbedded(folder), now: HOUSEHOLD_TIME });
  onTestFinished(server.close);

  const user = await expectSameFigures(server);
  const { epoch, seq } = tables.ledgers.find(({ id }) => id === ledgerId);
  const { rows } = await user.get(`/ledgers/${ledgerId}/changes?since=${epoch}_${seq}`);
  expect(rows.transaction.map(({ id }) => id)).toEqual(expect.arrayContaining([income.id, flagged.id]));
  expect(rows.category).toMatchObject([{ kind: 'income' }]);
});

test('so does a restored backup', async () => {
  const edits = { [income.id]: { type: 'income' }, [flagged.id]: { isTransfer: true } };
  const text = gunzipSync(read('all.backup'))
    .toString()
    .replace(/(?<=\ntransactions\t)[^\n]*/g, (rows) =>
      JSON.stringify(JSON.parse(rows).map((row) => ({ ...row, ...edits[row.id] }))),
    );
  const file = join(folder, 'edited.backup');
  writeFileSync(file, gzipSync(text));
  const server = await startTestServer({ now: HOUSEHOLD_TIME });
  onTestFinished(server.close);
  await restoreBackup(server.db, file, { replace: true });
  await expectSameFigures(server);
});
