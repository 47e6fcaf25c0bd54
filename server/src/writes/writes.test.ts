import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID as uuid } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { dumpTables, seedEveryKind } from '../testing/everyKind';
import { serverForFile } from '../testing/serverForFile';
import { writeLedger } from './ledgerWrite';

const NOW = Date.parse('2025-03-10T12:00:00Z');
const server = await serverForFile({ now: new Date(NOW).toISOString() });
const user = await server.signIn({ pro: true });

const expense = { amountMinor: 1250, type: 'expense', date: '2025-03-10' } as const;
const minutesFromNow = (minutes: number) => new Date(NOW + minutes * 60_000).toISOString();
const attempt = (...changes: Parameters<typeof user.operation>) =>
  user.send('POST', '/operations', user.operation(...changes));

describe('operations', () => {
  test('create a ledger with just the categories that the device sends', async () => {
    const id = uuid();
    const seed = { name: 'Tickets', kind: 'expense', icon: 'tag', color: '#112233' } as const;
    const rows = await user.write(...newLedgerChanges({ id, name: 'Trip', currency: 'JPY' }, uuid, [seed]));
    expect(rows.ledger).toMatchObject([{ id, role: 'owner', importMode: 'auto', locked: false }]);
    expect(await user.rows(id, 'category')).toMatchObject([seed]);
  });

  test('apply once, however often and however fast they are sent', async () => {
    const { id: ledgerId } = await user.createLedger();
    const id = uuid();
    const operation = user.operation(change('transaction', ledgerId, { id, ...expense, note: 'first' }));
    await Promise.all([1, 2, 3].map(() => user.post('/operations', operation)));
    await user.put(`/transactions/${id}`, { note: 'second' });
    const replay = await user.post('/operations', operation);
    expect(replay.rows.transaction).toMatchObject([{ note: 'second', status: 'posted', createdBy: user.id }]);
    expect(replay.rows.transaction[0]).not.toHaveProperty('seq');
  });

  test('are all or nothing across ledgers, and can be sent again after a refusal', async () => {
    const [from, to] = [await user.createLedger(), await user.createLedger()];
    const transaction = await user.addTransaction(from.id);
    const categoryId = uuid();
    const move = user.operation(
      change('transaction', from.id, { id: transaction.id, deletedAt: minutesFromNow(0) }),
      change('transaction', to.id, { id: uuid(), ...expense, categoryId }),
    );
    expect((await user.send('POST', '/operations', move)).status).toBe(404);
    expect(await user.rows(from.id, 'transaction')).toEqual([transaction]);

    await user.put(`/categories/${categoryId}`, { ledgerId: to.id, name: 'Late', kind: 'expense' });
    expect((await user.post('/operations', move)).rows.transaction).toHaveLength(2);
  });

  test('in opposite directions do not deadlock', async () => {
    const ids = [(await user.createLedger()).id, (await user.createLedger()).id];
    const touch = (order: string[]) =>
      user.write(...order.map((id) => change('transaction', id, { id: uuid(), ...expense })));
    await Promise.all(Array.from({ length: 8 }, (_, turn) => touch(turn % 2 ? ids : ids.toReversed())));
    expect(await user.rows(ids[0]!, 'transaction')).toHaveLength(8);
  });
});

describe('a transaction', () => {
  test('merges field by field, and a fast clock does not outrank later edits', async () => {
    const { id: ledgerId } = await user.createLedger();
    const path = `/transactions/${uuid()}`;
    await user.put(path, { ledgerId, ...expense, updatedAt: minutesFromNow(-30) });
    await user.put(path, { note: 'newer', updatedAt: minutesFromNow(-10) });
    const merged = await user.put(path, { note: 'older', amountMinor: 900, updatedAt: minutesFromNow(-20) });
    expect(merged).toMatchObject({ note: 'newer', amountMinor: 900, updatedAt: minutesFromNow(-10) });

    await user.put(path, { note: 'fast clock', updatedAt: minutesFromNow(60) });
    expect(await user.put(path, { note: 'later', updatedAt: minutesFromNow(1) })).toMatchObject({
      note: 'later',
    });
  });

  test('takes a status, and leaves a tombstone', async () => {
    const { id: ledgerId } = await user.createLedger();
    const { id } = await user.addTransaction(ledgerId);
    for (const status of ['pending', 'dismissed', 'needs_review', 'posted']) {
      expect(await user.put(`/transactions/${id}`, { status })).toMatchObject({ status });
    }
    const { cursor } = await user.get(`/ledgers/${ledgerId}/transactions`);
    await user.delete(`/transactions/${id}`);
    expect(await user.get(`/ledgers/${ledgerId}/transactions?since=${cursor}`)).toMatchObject({
      transactions: [{ id, deletedAt: minutesFromNow(0) }],
      hasMore: false,
    });
  });

  test('can be sent back whole, as can every other row that a PUT gives', async () => {
    const { ledger } = await seedEveryKind(server, user, 'Echo');
    for (const plural of ['transactions', 'categories', 'tags', 'budgets', 'rules', 'ledgers']) {
      const list = plural === 'ledgers' ? '/ledgers' : `/ledgers/${ledger.id}/${plural}`;
      const row = (await user.get(list))[plural].at(-1);
      expect((await user.send('PUT', `/${plural}/${row.id}`, row)).status, plural).toBe(200);
    }
  });

  test('is refused with the field named, and nothing changes', async () => {
    const [{ id: ledgerId }, other] = [await user.createLedger(), await user.createLedger()];
    const elsewhere = await user.addTransaction(other.id);
    const before = await dumpTables(server.db, ledgerId);
    const refusals: [object, number, string][] = [
      [{ amountMinor: 0 }, 400, 'amountMinor'],
      [{ amountMinor: 12.5 }, 400, 'amountMinor'],
      [{ amountMinor: 1e15 }, 400, 'amountMinor'],
      [{ amountMinor: undefined }, 400, 'amountMinor'],
      [{ date: '2025-02-30' }, 400, 'date'],
      [{ note: 'x'.repeat(201) }, 400, 'note'],
      [{ note: 'a\0b' }, 400, 'note'],
      [{ tags: ['trip'] }, 400, 'tags: No such field'],
      [{ currency: 'JPY' }, 409, 'not converted'],
      [{ categoryId: other.category('Groceries') }, 404, 'category'],
      [{ tagIds: [uuid()] }, 404, 'tag'],
      [{ accountId: uuid() }, 404, 'account'],
    ];
    for (const [fields, status, word] of refusals) {
      const reply = await user.send('PUT', `/transactions/${uuid()}`, { ledgerId, ...expense, ...fields });
      expect(reply).toMatchObject({ status, body: { error: { message: expect.stringContaining(word) } } });
    }
    expect((await user.send('PUT', `/transactions/${elsewhere.id}`, { ledgerId })).status).toBe(400);
    expect(await dumpTables(server.db, ledgerId)).toEqual(before);
  });

  test('written by the server without stamps still yields to an older offline edit', async () => {
    const { id: ledgerId } = await user.createLedger();
    const id = uuid();
    await user.put(`/transactions/${id}`, { ledgerId, ...expense, updatedAt: minutesFromNow(-30) });
    await writeLedger(server.services, { ledgerId }, (write) =>
      write.put('transaction', [{ id, note: 'bank' }], { stamp: false }),
    );
    const edited = await user.put(`/transactions/${id}`, { note: 'mine', updatedAt: minutesFromNow(-20) });
    expect(edited.note).toBe('mine');
  });
});

describe('deleting a category', () => {
  test('that is in use needs a replacement of its kind, which takes over its rows', async () => {
    const { ledger, ids } = await seedEveryKind(server, user, 'Cafe');
    const [before] = await user.rows(ledger.id, 'transaction');
    const remove = async (query: string) =>
      (await user.send('DELETE', `/categories/${ids.category}${query}`)).status;
    expect(await remove('')).toBe(409);
    expect(await remove(`?replacedById=${ids.category}`)).toBe(409);
    expect(await remove(`?replacedById=${ledger.category('Salary')}`)).toBe(409);
    expect((await user.send('PUT', `/categories/${ids.category}`, { kind: 'income' })).status).toBe(409);

    const categoryId = ledger.category('Groceries');
    expect(await remove(`?replacedById=${categoryId}`)).toBe(200);
    expect(await user.rows(ledger.id, 'transaction')).toEqual([{ ...before, categoryId }]);
    expect(await user.rows(ledger.id, 'rule')).toMatchObject([{ categoryId }]);
    expect(await user.rows(ledger.id, 'merchantChoice')).toMatchObject([{ categoryId }]);
  });

  test('lets an offline transaction that names it land in what replaced it', async () => {
    const { id: ledgerId, category } = await user.createLedger();
    await user.delete(`/categories/${category('Fuel')}?replacedById=${category('Transport')}`);
    await user.delete(`/categories/${category('Transport')}?replacedById=${category('Travel')}`);
    await user.delete(`/categories/${category('Health')}`);
    const drafts = [{ categoryId: category('Fuel') }, { categoryId: category('Health') }];
    expect(await user.addTransactions(ledgerId, drafts)).toMatchObject([
      { categoryId: category('Travel') },
      { categoryId: null },
    ]);
  });
});

describe('tags', () => {
  test('made twice under one name become one, while a rename onto a name is refused', async () => {
    const { id: ledgerId } = await user.createLedger();
    const [first, second, other] = [uuid(), uuid(), uuid()];
    await user.write(change('tag', ledgerId, { id: first, name: 'Café' }, { id: other, name: 'work' }));
    const rows = await user.write(
      change('tag', ledgerId, { id: second, name: 'cafe' }),
      change('transaction', ledgerId, { id: uuid(), ...expense, tagIds: [second, first] }),
    );
    expect(rows).toMatchObject({ tag: [{ replacedById: first }], transaction: [{ tagIds: [first] }] });
    expect((await user.send('PUT', `/tags/${other}`, { name: 'CAFE' })).status).toBe(409);
    expect((await user.get(`/ledgers/${ledgerId}/tags`)).tags).toMatchObject([
      { name: 'Café' },
      { name: 'work' },
    ]);
  });

  test('merge without doubling, and leave their transactions when deleted', async () => {
    const { id: ledgerId } = await user.createLedger();
    const [trip, holiday] = [uuid(), uuid()];
    await user.write(change('tag', ledgerId, { id: trip, name: 'trip' }, { id: holiday, name: 'holiday' }));
    await user.addTransactions(ledgerId, [{ tagIds: [holiday] }, { tagIds: [holiday, trip] }]);
    await user.delete(`/tags/${holiday}?replacedById=${trip}`);
    expect(await user.rows(ledgerId, 'transaction')).toMatchObject([{ tagIds: [trip] }, { tagIds: [trip] }]);
    await user.delete(`/tags/${trip}`);
    expect(await user.rows(ledgerId, 'transaction')).toMatchObject([{ tagIds: [] }, { tagIds: [] }]);
  });
});

describe("changing a ledger's currency", () => {
  test('keeps every figure as it reads, and makes devices start again', async () => {
    const { ledger } = await seedEveryKind(server, user, 'Amman');
    const { cursor } = await user.get(`/ledgers/${ledger.id}/changes`);
    await user.put(`/ledgers/${ledger.id}`, { currency: 'JOD' });
    const { reset, rows } = await user.get(`/ledgers/${ledger.id}/changes?since=${cursor}`);
    expect(reset).toBe(true);
    expect(rows).toMatchObject({
      transaction: [{ amountMinor: 12_500 }],
      rule: [{ amountMinor: 12_500 }],
      budgetAlert: [{ spentMinor: 85_000 }],
      budgetRevision: expect.arrayContaining([expect.objectContaining({ limitMinor: 100_000 })]),
    });
  });

  test('is refused where decimals would be lost, in stored transactions and in queued ones', async () => {
    const { id: ledgerId } = await user.createLedger();
    const transaction = await user.addTransaction(ledgerId, { amountMinor: 1250 });
    const refusal = await user.send('PUT', `/ledgers/${ledgerId}`, { currency: 'JPY' });
    expect(refusal).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringContaining('12.50') } },
    });

    await user.delete(`/transactions/${transaction.id}`);
    await user.put(`/ledgers/${ledgerId}`, { currency: 'JPY' });
    const queued = (amountMinor: number) =>
      attempt({
        ...change('transaction', ledgerId, { id: uuid(), ...expense, amountMinor }),
        currency: 'EUR',
      });
    expect((await queued(1200)).body.rows.transaction).toMatchObject([{ amountMinor: 12 }]);
    expect((await queued(1250)).status).toBe(409);
  });
});
