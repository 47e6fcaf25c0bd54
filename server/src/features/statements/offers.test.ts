import { effectOf, type Offer } from '@cashflow/core/statements/offers';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { transactions } from '../transactions/tables';
import { csv, householdFile, importingLedger } from './testing/importingLedger';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });

/** A ledger as 0.1.0 left it: files without accounts, every row counted, and a typed row beside the bank's. */
async function upgradedLedger(...files: (string | Buffer)[]) {
  const user = await server.signIn();
  const importing = await importingLedger(user);
  const { ledger } = importing;
  const typed = await user.addTransaction(ledger.id, {
    date: '2020-01-01',
    amountMinor: 10_157,
    note: 'big shop',
  });
  for (const file of files) await importing.send(file);
  const isOfLedger = eq(transactions.ledgerId, ledger.id);
  await server.db
    .update(transactions)
    .set({
      ...{ isTransfer: false, reviewState: 'accepted', pairedWith: null, accountId: null },
      categoryId: sql`case when type = 'expense' then "categoryId" end`,
    })
    .where(isOfLedger);
  await server.db.update(transactions).set({ date: '2026-12-31' }).where(eq(transactions.id, typed.id));
  await server.db.execute(sql`select keep_figures_from_before_refunds()`);
  const path = `/ledgers/${ledger.id}/offers`;
  return {
    ...{ user, path, ...importing },
    offers: async () => (await user.get<{ offers: Offer[] }>(path)).offers,
    answer: (answer: string, offers: Offer[]) => user.post(path, { answer, offers }),
  };
}

it('offers a household’s transfers, refunds and doubles with their exact effect, and undoes them', async () => {
  const { totals, offers, answer } = await upgradedLedger(
    householdFile('current-18m.csv'),
    householdFile('card-18m.csv'),
  );
  const before = await totals();
  const found = await offers();
  expect(new Set(found.map(({ kind }) => kind))).toEqual(new Set(['transfer', 'refund', 'double']));
  expect(await totals()).toEqual(before);

  await answer('accept', found);
  const [after, effect] = [await totals(), effectOf(found)];
  expect(after.expense - before.expense).toBeCloseTo(effect.expenseMinor / 100);
  expect(after.income - before.income).toBeCloseTo(effect.incomeMinor / 100);
  expect(Math.abs((await totals('2026')).expense / 39_980 - 1)).toBeLessThan(0.01);
  expect(await offers()).toEqual([]);

  await answer('undo', found);
  expect(await totals()).toEqual(before);
  expect(effectOf(await offers())).toEqual(effect);
});

const SAVED = csv(
  '2026-03-25,TRANSFER TO SAVINGS,-200.00',
  '2026-04-25,TRANSFER TO SAVINGS,-200.00',
  '2026-04-26,SALARY,900.00',
);

it('takes single answers, and does not ask again about one that was declined', async () => {
  const { offers, answer, totals } = await upgradedLedger(SAVED);
  const [april, march] = (await offers()) as [Offer, Offer];
  await answer('accept', [april]);
  await answer('decline', [march]);
  expect([await offers(), (await totals()).expense]).toEqual([[], 301.57]);
  await answer('undo', [march]);
  expect(await offers()).toEqual([march]);
});

it('refuses an offer whose row has gone, and changes nothing', async () => {
  const { user, path, offers, totals } = await upgradedLedger(SAVED);
  const found = await offers();
  await user.delete(`/transactions/${found[0]?.rows[0].id}`);
  expect((await user.send('POST', path, { answer: 'accept', offers: found })).status).toBe(409);
  expect((await totals()).expense).toBe(301.57);
});

it('gives notice in an upgraded ledger until someone has looked, and never in a new one', async () => {
  const { user, path } = await upgradedLedger(SAVED);
  expect(await user.get(`${path}/notice`)).toEqual({ count: 2 });
  await user.delete(`${path}/notice`);
  expect(await user.get(`${path}/notice`)).toEqual({ count: 0 });
  const newcomer = await server.signIn();
  expect(await newcomer.get(`/ledgers/${(await newcomer.createLedger()).id}/offers/notice`)).toEqual({
    count: 0,
  });
});
