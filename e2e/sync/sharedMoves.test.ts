import { change } from '@cashflow/core/sync/operations';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recentMovesOut, totalsByMember } from '@/lib/db/memberQueries';
import { matchingIds } from '@/lib/db/transactionQueries';
import { addTransaction, amountsOn, planMoveOn, reconnect, syncedDevice, transactionsOn } from './devices';

const server = await serverForFile();

/** Home is shared with an editor, who also has a ledger of their own. */
async function household() {
  const owner = await server.signIn({ pro: true });
  const home = await owner.createLedger();
  const editor = await server.addMember(home.id, 'editor');
  const own = await editor.createLedger({ name: 'Own' });
  const [owners, editors] = [await syncedDevice(owner), await syncedDevice(editor)];
  const movesOut = (device = owners, id = home.id) => recentMovesOut(device.scope(id), Date.now());
  return { owner, editor, home, own, owners, editors, movesOut };
}

test('a device knows who added what, also offline and after a restart', async () => {
  const { owner, editor, home, own, owners, editors } = await household();
  await editor.write(change('user', null, { id: editor.id, displayName: 'Sam' }));
  const groceries = home.category('Groceries');
  const bySam = await addTransaction(editors, home.id, { amountMinor: 900, categoryId: groceries });
  await reconnect(editors, owners);
  owners.network.online = false;
  await addTransaction(owners, home.id, { amountMinor: 500, categoryId: groceries });
  await addTransaction(owners, home.id, { amountMinor: 200, categoryId: groceries, type: 'income' });

  const device = await owners.restart();
  expect(device.store.getState().ledgers[0].memberNames).toEqual({
    [owner.id]: owner.session.user.displayName,
    [editor.id]: 'Sam',
  });
  expect(await totalsByMember(device.scope(home.id), {})).toMatchObject([
    { userId: editor.id, expenseMinor: 900 },
    { userId: owner.id, expenseMinor: 300, incomeMinor: 0 },
  ]);
  expect(await matchingIds(device.scope(home.id), { createdBy: editor.id }, 9)).toEqual([bySam]);
  const { memberNames } = editors.store.getState().ledgers.find(({ id }) => id === own.id);
  expect(Object.keys(memberNames)).toEqual([editor.id]);
});

test("the owner sees what a member moved out, and brings it back without touching the member's ledger", async () => {
  const { owner, editor, home, own, owners, editors, movesOut } = await household();
  const id = await addTransaction(owners, home.id);
  await reconnect(owners, editors);
  await editors.write((await planMoveOn(editors, id, home.id, own.id)).changes);
  await reconnect(editors, owners);
  expect(await movesOut()).toMatchObject([{ movedBy: editor.id, ids: [id] }]);

  const bringBack = (user) => user.post(`/ledgers/${home.id}/bring-back`, { ids: [id] });
  await expect(bringBack(editor)).rejects.toThrow(/owner/);
  expect(await bringBack(owner)).toEqual({ restored: 1, copiesLeft: 1 });
  expect(await bringBack(owner)).toEqual({ restored: 0, copiesLeft: 0 });
  await reconnect(editors, owners);
  expect(await transactionsOn(owners, home.id)).toMatchObject([{ id, createdBy: owner.id }]);
  expect(await amountsOn(editors, own.id)).toEqual([100]);
  expect(await movesOut()).toEqual([]);
});

test('a move that is undone and made again still names the member', async () => {
  const { editor, home, own, owners, editors, movesOut } = await household();
  const id = await addTransaction(editors, home.id);
  const { changes, undo } = await planMoveOn(editors, id, home.id, own.id);
  await editors.write(changes);
  await editors.write(undo);
  await editors.write((await planMoveOn(editors, id, home.id, own.id)).changes);
  await reconnect(editors, owners);
  expect(await movesOut()).toMatchObject([{ movedBy: editor.id, ids: [id] }]);
  expect(await movesOut(editors, own.id)).toEqual([]);
});

test('what comes back leaves a ledger that the owner can edit, and what is back already is not doubled', async () => {
  const { owner, home, owners, movesOut } = await household();
  const work = await owner.createLedger({ name: 'Work' });
  await owners.sync();
  const ids = [
    await addTransaction(owners, home.id),
    await addTransaction(owners, home.id, { amountMinor: 200 }),
  ];
  for (const id of ids) await owners.write((await planMoveOn(owners, id, home.id, work.id)).changes);
  const [copy] = await transactionsOn(owners, work.id);
  await owners.write((await planMoveOn(owners, copy.id, work.id, home.id)).changes);
  await owners.sync();

  expect(await owner.post(`/ledgers/${home.id}/bring-back`, { ids })).toEqual({ restored: 1, copiesLeft: 0 });
  await owners.sync();
  expect(await amountsOn(owners, home.id)).toEqual([100, 200]);
  expect(await amountsOn(owners, work.id)).toEqual([]);
  expect(await movesOut()).toEqual([]);
});

/** The editor has moved a row into Home, which added the category Hobby and the tag "kit" there. */
async function afterMoveIn() {
  const people = await household();
  const { editor, home, own, owners, editors } = people;
  const [hobby, kit] = [randomUUID(), randomUUID()];
  await editor.write(
    change('category', own.id, { id: hobby, name: 'Hobby', kind: 'expense' }),
    change('tag', own.id, { id: kit, name: 'kit' }),
  );
  await editors.sync();
  const id = await addTransaction(editors, own.id, { categoryId: hobby, tagIds: [kit] });
  const { changes, undo } = await planMoveOn(editors, id, own.id, home.id);
  await editors.write(changes);
  await reconnect(editors, owners);
  const [{ categoryId, tagIds }] = await transactionsOn(owners, home.id);
  return { ...people, undo, added: { categoryId, tagIds } };
}

test.each([
  ['before the undo arrives', true],
  ['offline, and syncs after the undo', false],
])('an undone move keeps the category and the tag that someone used %s', async (_, syncsFirst) => {
  const { home, own, owners, editors, undo, added } = await afterMoveIn();
  owners.network.online = syncsFirst;
  await addTransaction(owners, home.id, { amountMinor: 700, ...added });
  await owners.sync();
  await editors.write(undo);
  await reconnect(editors, owners);

  for (const device of [editors, owners]) {
    expect(device.store.getState()).toMatchObject({ queue: [], notices: [] });
    expect(await transactionsOn(device, home.id)).toMatchObject([{ amountMinor: 700, ...added }]);
  }
  expect(await amountsOn(editors, own.id)).toEqual([100]);
});

test('an undone move leaves nothing behind that nobody used, and is not shown as a move out', async () => {
  const { home, own, owners, editors, undo, movesOut } = await afterMoveIn();
  await editors.write(undo);
  await reconnect(editors, owners);
  const { category, tag } = owners.scope(home.id).book.rows;
  expect([category.filter(({ name }) => name === 'Hobby'), tag]).toEqual([[], []]);
  expect([await movesOut(), await movesOut(editors, own.id)]).toEqual([[], []]);
});
