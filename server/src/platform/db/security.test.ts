import { sql, type SQL } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { listTables } from '../../features/backup/catalogue';
import { tidyEmbedded } from '../../features/upkeep/feature';
import { dumpTables, seedEveryKind, syncedTableNames } from '../../testing/everyKind';
import { serverForFile } from '../../testing/serverForFile';
import { databaseFailureOf } from './failures';
import { actAsUser } from './security';

// These go straight at the database, as a route with a bug in it would.

const server = await serverForFile();
const owner = await server.signIn({ pro: true });
const home = await seedEveryKind(server, owner, 'Home');
const work = await seedEveryKind(server, owner, 'Work');
const ledgerId = home.ledger.id;
const stranger = await server.signIn();
const viewer = await server.addMember(ledgerId, 'viewer');
const editor = await server.addMember(ledgerId, 'editor');
const tableNames = (await listTables(server.db)).map(({ name }) => name);

const DENIED = '42501';
const FOREIGN_KEY = '23503';

/** How many rows the statement returned, or its error code. */
function runAs(user: { id: string } | null, statement: SQL) {
  return server.db
    .transaction(async (tx) => {
      if (user) await actAsUser(tx, user.id, server.services.now());
      return (await tx.execute(statement)).rows.length;
    })
    .catch((error: unknown) => databaseFailureOf(error)?.code);
}

const selectFrom = (name: string) => sql`select from ${sql.identifier(name)}`;
const updateOf = (name: string) =>
  sql`update ${sql.identifier(name)} set seq = seq where "ledgerId" = ${ledgerId} returning 1`;

test('every table has row-level security', async () => {
  const { rows } = await server.db.execute(sql`select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity`);
  expect(rows).toEqual([]);
});

test('a stranger sees only their own account, in any table', async () => {
  for (const name of tableNames)
    expect(await runAs(stranger, selectFrom(name)), name).toBe(name === 'users' ? 1 : 0);
});

test('a viewer reads every synced table and writes none', async () => {
  const stored = await dumpTables(server.db, ledgerId);
  for (const name of syncedTableNames) {
    const table = sql.identifier(name);
    const copy = JSON.stringify({ ...stored[name]![0], id: crypto.randomUUID() });
    const insert = sql`insert into ${table} select * from json_populate_record(null::${table}, ${copy}::text::json)`;
    expect(await runAs(viewer, selectFrom(name)), name).toBe(stored[name]!.length);
    expect(await runAs(viewer, updateOf(name)), name).toBe(0);
    expect(await runAs(viewer, insert), name).toBe(DENIED);
  }
});

test("an editor cannot delete rows, write the server's, or raise their own role or plan", async () => {
  expect(await runAs(editor, updateOf('transactions'))).toBe(1);
  expect(await runAs(editor, updateOf('accounts'))).toBe(0);
  for (const name of tableNames) {
    expect(await runAs(editor, sql`delete from ${sql.identifier(name)} returning 1`), name).toBe(0);
  }
  expect(await runAs(editor, sql`update ledgers set name = 'Mine' returning 1`)).toBe(0);
  expect(await runAs(editor, sql`update memberships set role = 'owner' returning 1`)).toBe(0);
  const selfGrant = sql`insert into entitlements values (${editor.id}, 'pro.yearly', '2099-01-01', 'local')`;
  expect(await runAs(editor, selfGrant)).toBe(DENIED);
});

test("no row can name another ledger's category, tag, account or budget, even from the server", async () => {
  const crossings: [string, SQL][] = [
    ['transactions', sql`"categoryId" = ${work.ids.category}`],
    ['transactions', sql`"accountId" = ${work.ids.account}`],
    ['transactions', sql`"tagIds" = array[${work.ids.tag}::uuid]`],
    ['transactions', sql`"ledgerId" = ${work.ledger.id}`],
    ['rules', sql`"categoryId" = ${work.ids.category}`],
    ['rules', sql`"tagIds" = array[${work.ids.tag}::uuid]`],
    ['budgets', sql`"categoryId" = ${work.ids.category}`],
    ['budget_revisions', sql`"budgetId" = ${work.ids.budget}`],
    ['merchant_choices', sql`"categoryId" = ${work.ids.category}`],
    ['categories', sql`"replacedById" = ${work.ids.category}`],
    ['tags', sql`"ledgerId" = ${work.ledger.id}`],
  ];
  for (const [name, assignment] of crossings) {
    const statement = sql`update ${sql.identifier(name)} set ${assignment} where "ledgerId" = ${ledgerId}`;
    expect(await runAs(null, statement), name).toBe(FOREIGN_KEY);
  }
});

test('upkeep changes no data', async () => {
  const before = await dumpTables(server.db);
  await server.runJob(tidyEmbedded);
  expect(await dumpTables(server.db)).toEqual(before);
});

test("a lapse shuts members out and locks the owner's other ledgers", async () => {
  await server.endPro(owner);
  expect(await runAs(editor, selectFrom('transactions'))).toBe(0);
  expect(await runAs(owner, selectFrom('transactions'))).toBe(2);
  expect(await runAs(owner, sql`update transactions set note = 'x' returning 1`)).toBe(1);
});
