import { IN_COLUMNS, withRows } from '@cashflow/core/api/columns';
import type { ChangesReply, LedgersReply } from '@cashflow/core/api/replies';
import { plusDays } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { change, changeAll, MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import { openEvents } from '../../testing/events';
import { serverForFile } from '../../testing/serverForFile';
import { parseCursor } from '../../writes/cursor';
import { writeLedger } from '../../writes/ledgerWrite';
import { MAX_STREAMS_PER_USER } from './streams';

const server = await serverForFile();
const user = await server.signIn({ pro: true });

const pull = (ledgerId: string, since = '') =>
  user.get<ChangesReply>(`/ledgers/${ledgerId}/changes?since=${since}`);
const headOf = async (ledgerId: string) =>
  (await user.get<LedgersReply>('/ledgers')).ledgers.find(({ id }) => id === ledgerId)?.cursor;

function load(ledgerId: string, count: number) {
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    amountMinor: index + 1,
    type: 'expense' as const,
    date: plusDays('2020-01-01', Math.floor(index / 7)),
  }));
  return writeLedger(server.services, { ledgerId }, (write) => write.add('transaction', rows));
}

describe('changes', () => {
  test('start with the newest transactions, and miss nothing that is written meanwhile', async () => {
    const { id: ledgerId } = await user.createLedger();
    const loaded = await load(ledgerId, 1_200);
    const device = new Map<string, Transaction>();
    const take = (page: ChangesReply) => {
      for (const row of page.rows.transaction ?? []) device.set(row.id, row);
      return page;
    };

    let page = take(await pull(ledgerId));
    expect(page).toMatchObject({ reset: true, hasMore: true, rows: { ledger: [{ id: ledgerId }] } });
    expect(page.rows.category).toHaveLength(18);
    expect(device.size).toBe(1_000);
    const promised = loaded.filter(({ date }) => date >= page.completeFrom!);
    expect(promised.length).toBeGreaterThan(990);
    expect(promised.filter(({ id }) => !device.has(id))).toEqual([]);

    const [oldest, newest] = [loaded[0]!.id, loaded.at(-1)!.id];
    await user.put(`/transactions/${oldest}`, { date: '2030-01-01' });
    await user.delete(`/transactions/${newest}`);
    // One write that is larger than a page.
    await load(ledgerId, 5_100);
    await user.put(`/tags/${randomUUID()}`, { ledgerId, name: 'late' });

    page = take(await pull(ledgerId, page.cursor));
    expect(page).toMatchObject({ reset: false, hasMore: true, rows: { tag: [{ name: 'late' }] } });
    expect(page.rows.transaction).toHaveLength(5_000);
    page = take(await pull(ledgerId, page.cursor));
    expect(page).toMatchObject({ hasMore: false, completeFrom: null, cursor: await headOf(ledgerId) });
    expect(device.size).toBe(6_300);
    expect(device.get(oldest)?.date).toBe('2030-01-01');
    expect(device.get(newest)?.deletedAt).not.toBeNull();

    expect(Object.keys((await pull(ledgerId, page.cursor)).rows)).toEqual(['ledger']);
  });

  test('are the same in columns as in rows, and so is the reply to an operation', async () => {
    const { id: ledgerId, category } = await user.createLedger();
    const tag = await user.put(`/tags/${randomUUID()}`, { ledgerId, name: 'trip' });
    const notes = ['', 'NULL', 'a "b", {c} \\ d', 'Żabka 🛒'];
    const rows = Array.from({ length: 60 }, (_, index) => ({
      id: randomUUID(),
      ...({ amountMinor: 100 + index, type: 'expense', date: plusDays('2024-01-01', index) } as const),
      note: notes[index % notes.length]!,
      tagIds: index % 2 ? [tag.id] : [],
      parts: index % 7 ? [] : [{ categoryId: category('Groceries'), amountMinor: 10 }],
      deletedAt: index % 9 ? null : '2024-06-01T00:00:00.000Z',
    }));
    const operation = user.operation(changeAll('transaction', ledgerId, rows));
    const byDate = ({ rows }: Pick<ChangesReply, 'rows'>) =>
      rows.transaction?.toSorted((a, b) => a.date.localeCompare(b.date));

    const reply = await user.post(`/operations?${IN_COLUMNS}`, operation);
    expect(reply.transactionColumns).toMatchObject({ count: 60, shared: { ledgerId, movedToId: null } });
    const stored = byDate(await user.post('/operations', operation));
    expect(stored).toMatchObject(rows.map(({ deletedAt, ...fields }) => fields));
    expect(byDate(withRows(reply))).toEqual(stored);
    expect(byDate(await pull(ledgerId))).toEqual(stored);
    expect(withRows(await user.get(`/ledgers/${ledgerId}/changes?${IN_COLUMNS}`))).toEqual(
      await pull(ledgerId),
    );
  });

  test('need no pull after an operation, unless it changed rows that it does not name', async () => {
    const { id: ledgerId, category } = await user.createLedger();
    const [from, categoryId] = [await headOf(ledgerId), category('Groceries')];
    const fields = {
      id: randomUUID(),
      amountMinor: 5,
      type: 'expense',
      date: '2024-01-01',
      categoryId,
    } as const;
    const saving = user.operation(change('transaction', ledgerId, fields));
    const { rows, cursors } = await user.post('/operations', saving);
    expect(rows.transaction).toEqual((await pull(ledgerId, from)).rows.transaction);
    expect(cursors).toEqual({ [ledgerId]: { from, to: await headOf(ledgerId) } });
    expect((await user.post('/operations', saving)).cursors).toEqual({});

    const deletedAt = new Date().toISOString();
    const deleting = user.operation(
      change('category', ledgerId, { id: categoryId, deletedAt, replacedById: category('Transport') }),
    );
    expect((await user.post('/operations', deleting)).cursors).toEqual({});
  });

  test('start afresh for a cursor from the future, from another ledger, or from nowhere', async () => {
    const [{ id }, other] = [await user.createLedger(), await user.createLedger()];
    const { cursor } = await pull(id);
    for (const since of [`${cursor}0`, await headOf(other.id), '2025-01-01T00:00:00Z', `${cursor}_x`]) {
      expect(await pull(id, since)).toMatchObject({ reset: true, cursor });
    }
  });
});

test('as many rows can be brought back at once as can be moved', async () => {
  const { id } = await user.createLedger();
  const ids = Array.from({ length: MAX_TRANSACTIONS_PER_ACTION }, () => randomUUID());
  expect(await user.post(`/ledgers/${id}/bring-back`, { ids })).toEqual({ restored: 0, copiesLeft: 0 });
});

describe('the event stream', () => {
  test('gives the cursor on connecting and after each write', async () => {
    const { id } = await user.createLedger();
    const events = await openEvents(await server.addMember(id, 'viewer'), id);
    expect(await events.next()).toBe(await headOf(id));
    await user.addTransaction(id);
    const moved = await headOf(id);
    expect(await events.until(moved)).toBe(moved);
    events.close();
  });

  test('hears of a write from a notification, or else finds it for itself', async () => {
    const { id } = await user.createLedger();
    const heard: string[] = [];
    await server.services.database.listen({ ledger_moved: (payload) => heard.push(payload) }, () => {});
    await user.addTransaction(id);
    const { epoch, seq } = parseCursor(await headOf(id))!;
    await expect.poll(() => heard, { timeout: 20_000 }).toContain(`${id} ${epoch} ${seq}`);

    const events = await openEvents(user, id);
    await events.next();
    // As when an instance is killed between its commit and its announcement.
    await server.db
      .update(ledgers)
      .set({ seq: seq + 1 })
      .where(eq(ledgers.id, id));
    expect(await events.next()).toBe(await headOf(id));
    events.close();
  });

  const losses: Record<string, (who: Awaited<ReturnType<typeof sharedLedger>>) => Promise<unknown>> = {
    'its session ends': ({ member }) => member.post('/auth/sign-out'),
    'the member is removed': ({ member }) =>
      server.db.delete(memberships).where(eq(memberships.userId, member.id)),
    "the owner's Pro ends": ({ owner }) => server.endPro(owner),
    'the ledger is deleted': ({ owner, id }) => owner.delete(`/ledgers/${id}`),
  };

  async function sharedLedger() {
    const owner = await server.signIn({ pro: true });
    const { id } = await owner.createLedger();
    return { owner, id, member: await server.addMember(id, 'editor') };
  }

  test.each(Object.keys(losses))('closes when %s', async (loss) => {
    const shared = await sharedLedger();
    const events = await openEvents(shared.member, shared.id);
    expect(await events.next()).toBeDefined();
    await losses[loss]!(shared);
    expect(await events.until()).toBeUndefined();
    expect((await openEvents(shared.member, shared.id)).status).toBeOneOf([401, 404]);
  });

  test('is limited for each user, and a closed one frees its place', async () => {
    const { member, id } = await sharedLedger();
    const open = await Promise.all(
      Array.from({ length: MAX_STREAMS_PER_USER }, () => openEvents(member, id)),
    );
    expect((await openEvents(member, id)).status).toBe(429);
    open[0]!.close();
    await expect.poll(async () => (await openEvents(member, id)).status, { timeout: 20_000 }).toBe(200);
  });
});
