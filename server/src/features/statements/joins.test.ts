import { change } from '@cashflow/core/sync/operations';
import { joinPatches, KEPT_APART, partPatches } from '@cashflow/core/transactions/joins';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { TransactionDraft } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';
import { connectSandbox } from '../banks/testing/linkPage';
import { runRules } from '../recurring/job';
import { csv, householdFile, importingLedger } from './testing/importingLedger';

const NOW = '2027-01-10T12:00:00Z';
const server = await serverForFile({ now: NOW });

async function newLedger(fields = {}) {
  const user = await server.signIn({ pro: true });
  const importing = await importingLedger(user, fields);
  const { id: ledgerId } = importing.ledger;
  return {
    user,
    ...importing,
    type: (draft: TransactionDraft) => user.addTransaction(ledgerId, { date: '2027-01-03', ...draft }),
    write: (patches: ReturnType<typeof joinPatches>) =>
      user.write(change('transaction', ledgerId, ...patches)),
    async schedule(nextRun: string, template: object) {
      await user.put(`/rules/${randomUUID()}`, {
        ledgerId,
        frequency: 'monthly',
        nextRun,
        template: { type: 'expense', ...template },
      });
      await runRules.run(server.services, { ledgerId, ownerId: user.id });
    },
  };
}
const SHOP = csv('2027-01-05,TESCO STORES 2841,-42.50');

it('joins a bank’s row to the typed one, which an undo leaves as it was typed', async () => {
  const { ledger, type, preview, send, rows, undo } = await newLedger();
  const typed = await type({
    amountMinor: 4250,
    note: 'weekly shop',
    categoryId: ledger.category('Shopping'),
  });
  expect(await preview(SHOP)).toMatchObject({
    ...{ added: 0, joined: 1 },
    joins: [{ row: 2, text: 'Tesco', other: { text: 'weekly shop' }, isUnsure: false }],
  });
  const { id } = await send(SHOP);
  const { note, categoryId, date } = typed;
  expect(await rows()).toMatchObject([
    { id: typed.id, note, categoryId, date, bankText: 'TESCO STORES 2841', merchantLogoUrl: '/logos/tesco' },
  ]);
  expect(await send(SHOP)).toMatchObject({ added: 0, joined: 0 });
  await undo(id);
  expect(await rows()).toEqual([{ ...typed, updatedAt: expect.any(String) }]);
  expect(await send(SHOP)).toMatchObject({ joined: 1 });
});

it('joins one to one', async () => {
  const { type, send, rows } = await newLedger();
  for (const note of ['coffee', 'coffee']) await type({ amountMinor: 320, note });
  const coffees = (count: number) =>
    csv(...Array.from({ length: count }, () => '2027-01-03,PRET A MANGER,-3.20'));
  expect(await send(coffees(3))).toMatchObject({ added: 1, joined: 2 });
  expect(await rows()).toHaveLength(3);
  expect(await send(coffees(4))).toMatchObject({ added: 1, joined: 0 });
});

it('counts a typed week and its scheduled bill once', async () => {
  const { ledger, type, schedule, send, totals, rows } = await newLedger();
  const week = [
    ['05', 5420, 'Groceries', 'big shop'],
    ['04', 385, 'Eating out', ''],
    ['06', 4800, 'Fuel', ''],
    ['06', 640, 'Groceries', 'bread'],
    ['08', 1249, 'Health', ''],
    ['08', 3175, 'Groceries', 'Aldi'],
    ['09', 1860, 'Eating out', 'fish and chips'],
  ] as const;
  for (const [day, amountMinor, category, note] of week)
    await type({ date: `2027-01-${day}`, amountMinor, note, categoryId: ledger.category(category) });
  await schedule('2027-01-08', {
    amountMinor: 4150,
    note: 'Broadband',
    categoryId: ledger.category('Bills'),
  });
  expect(await send(householdFile('current-week.csv'), { dateOrder: 'dmy' })).toMatchObject({
    added: 0,
    joined: 8,
  });
  expect([await totals(), (await rows()).length]).toEqual([{ expense: 216.79, income: 0 }, 8]);
});

it('joins a schedule that runs, or a row that is typed, after the bank’s row', async () => {
  const { user, type, schedule, send, rows } = await newLedger();
  await send(csv('2027-01-05,TESCO STORES 2841,-42.50', '2027-01-07,J HARGREAVES,-1250.00'));
  await schedule('2027-01-09', { amountMinor: 125_000, note: 'Flat' });
  server.setNow('2027-01-10T12:01:00Z');
  const { id } = await type({ amountMinor: 4250, note: 'weekly shop' });
  expect(await rows()).toMatchObject([
    { note: 'weekly shop', merchantName: 'Tesco' },
    { source: 'recurring', bankText: 'J HARGREAVES' },
  ]);
  await user.delete(`/transactions/${id}`);
  expect((await rows())[0]).toMatchObject({ source: 'import', merchantName: 'Tesco' });
});

it('joins a feed’s row when it posts', async () => {
  const { user, ledger, type, rows } = await newLedger({ currency: 'USD' });
  await type({ date: '2027-01-10', amountMinor: 2000, note: 'Uber Eats' });
  const bank = await connectSandbox(user, ledger.id);
  await bank.run('hold', 'post', 'relink');
  expect(await rows()).toMatchObject([
    { source: 'manual', status: 'posted', bankText: 'UBER *EATS HELP.UBER.COM' },
  ]);
});

it.each(['the app', 'a script'])('lets %s part a join for good', async (who) => {
  const { user, type, send, rows, write } = await newLedger();
  const typed = await type({ amountMinor: 4250 });
  await send(SHOP);
  const bankId = (await rows())[0]?.joinedWith ?? '';
  if (who === 'the app') await write(partPatches(bankId, typed.id));
  else await user.put(`/transactions/${typed.id}`, { joinedWith: null });
  await send(SHOP);
  expect(await rows()).toMatchObject([
    { id: typed.id, bankText: null, merchantName: null, categoryId: null },
    { id: bankId, status: 'posted', mayJoin: null },
  ]);
  await user.put(`/transactions/${typed.id}`, { joinedWith: bankId });
  expect(await rows()).toMatchObject([{ id: typed.id, merchantName: 'Tesco' }]);
});

it('refuses to join two typed rows', async () => {
  const { user, type } = await newLedger();
  const [first, second] = [await type({}), await type({})];
  expect(await user.send('PUT', `/transactions/${first.id}`, { joinedWith: second.id })).toMatchObject({
    status: 400,
  });
});

it('leaves alone a typed row of another shop, direction or week', async () => {
  const { type, send } = await newLedger();
  await type({ amountMinor: 4250, note: 'Lidl' });
  await type({ amountMinor: 4250, type: 'income' });
  await type({ amountMinor: 4250, date: '2026-12-29' });
  expect(await send(SHOP)).toMatchObject({ added: 1, joined: 0, toJoin: 0 });
});

it('asks where only a round amount is alike, and takes the answer from the preview or the tray', async () => {
  const file = csv('2027-01-04,SHELL KIRKSTALL,-20.00');
  async function answered(query: Record<string, string>) {
    const fresh = await newLedger();
    const typed = await fresh.type({ amountMinor: 2000, note: 'haircut' });
    expect((await fresh.preview(file)).joins).toMatchObject([{ isUnsure: true }]);
    await fresh.send(file, query);
    return { ...fresh, typed, bank: (await fresh.rows())[1] };
  }
  expect(await (await answered({ join: '2' })).totals()).toMatchObject({ expense: 20 });
  expect(await (await answered({ keep: '2' })).totals()).toMatchObject({ expense: 40 });

  const { typed, bank, write, totals } = await answered({});
  expect(bank).toMatchObject({ status: 'needs_review', mayJoin: typed.id, joinIsUnsure: true });
  await write([{ id: bank?.id ?? '', ...KEPT_APART }]);
  expect(await totals()).toMatchObject({ expense: 40 });
});

it('in review mode joins when the bank’s row is accepted, which can be undone', async () => {
  const { user, type, send, rows, write } = await newLedger({ importMode: 'review' });
  const typed = await type({ amountMinor: 4250 });
  expect(await send(SHOP)).toMatchObject({ added: 1, toJoin: 1 });
  const bankId = (await rows())[1]?.id ?? '';
  await write(joinPatches(bankId, typed.id, NOW));
  expect(await rows()).toMatchObject([{ id: typed.id, merchantName: 'Tesco' }]);
  await write(partPatches(bankId, typed.id, { waits: true }));
  expect(await rows()).toMatchObject([{ merchantName: null }, { status: 'needs_review', mayJoin: typed.id }]);
  await user.put(`/transactions/${bankId}`, { status: 'posted' });
  expect(await rows()).toMatchObject([{ id: typed.id, merchantName: 'Tesco' }]);
});
