import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@cashflow/core/model/allKinds';
import { change } from '@cashflow/core/sync/operations';
import { seedEveryKind } from '@cashflow/server/testing/everyKind';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { recentlyDeleted } from '@/lib/db/recoveryQueries';
import { sumMatching, transactionsWithIds } from '@/lib/db/transactionQueries';
import {
  addTransaction,
  editTransaction,
  liveOnServer,
  planMoveOn,
  reconnect,
  transactionsOn,
  syncedDevice,
} from './devices';
import { writableFields } from './fieldValues';

const START = Date.parse('2025-03-10T12:00:00Z');
const server = await serverForFile({ now: new Date(START).toISOString() });

/** Loses requests and replies, and keeps a copy of each write to deliver again, late and out of order. */
function unreliableNetwork() {
  const network = {
    fates: [],
    echoes: [],
    async fetch(url, init) {
      const fate = network.fates.pop();
      if (init.method === 'POST')
        network.echoes.push(() => fetch(url, { ...init, signal: null }).then((reply) => reply.text()));
      if (fate === 'requestLost') throw new TypeError('Lost');
      const reply = await fetch(url, init);
      if (fate !== 'replyLost') return reply;
      await reply.text();
      throw new TypeError('Lost');
    },
  };
  return network;
}

const patch = fc.oneof(
  fc.record({ amountMinor: fc.integer({ min: 1, max: 99_999 }) }),
  fc.record({ note: fc.constantFrom('lunch', 'taxi', '') }),
  fc.record({
    date: fc.constantFrom('2025-02-28', '2025-03-01'),
    type: fc.constantFrom('income', 'expense'),
  }),
  fc.record({ deletedAt: fc.constantFrom('2025-03-10T00:00:00.000Z', null) }),
);
const step = fc.record({
  who: fc.nat(1),
  slot: fc.nat(2),
  patch,
  fates: fc.array(fc.constantFrom('arrives', 'requestLost', 'replyLost'), { maxLength: 3 }),
  then: fc.constantFrom('nothing', 'echo', 'restart', 'toggleNetwork'),
  pick: fc.nat(),
});

test('two devices on a bad network end with the last write of every field', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      let clock = START;
      server.setNow(new Date(clock).toISOString());
      const user = await server.signIn();
      const ledger = await user.createLedger();
      const network = unreliableNetwork();
      const options = { fetch: network.fetch, now: () => clock };
      const devices = [await syncedDevice(user, options), await syncedDevice(user, options)];
      const first = { amountMinor: 100, type: 'expense', date: '2025-03-10', note: '', deletedAt: null };
      const expected = new Map(
        (await user.addTransactions(ledger.id, [first, first])).map(({ id }) => [id, { ...first, id }]),
      );
      const shared = [...expected.keys()];
      for (const device of devices) await device.sync();

      for (const { who, slot, patch, fates, then, pick } of steps) {
        server.setNow(new Date((clock += 1000)).toISOString());
        network.fates = [...fates];
        const id = shared[slot] ?? randomUUID();
        expected.set(id, { ...(expected.get(id) ?? first), ...patch, id });
        await (shared[slot]
          ? editTransaction(devices[who], ledger.id, { ...patch, id })
          : addTransaction(devices[who], ledger.id, { ...patch, id }));
        await devices[who].sync();
        if (then === 'echo') await network.echoes[pick % network.echoes.length]?.();
        if (then === 'restart') devices[who] = await devices[who].restart();
        if (then === 'toggleNetwork') devices[who].network.online = !devices[who].network.online;
      }

      network.fates = [];
      for (const device of [...devices, ...devices]) {
        device.network.online = true;
        await device.sync();
      }
      const byId = (rows) =>
        rows.filter(({ deletedAt }) => !deletedAt).sort((a, b) => a.id.localeCompare(b.id));
      const truth = byId([...expected.values()]);
      expect(byId(await user.rows(ledger.id, 'transaction'))).toMatchObject(truth);
      for (const device of devices) {
        expect(device.store.getState().queue).toEqual([]);
        expect(byId(await transactionsOn(device, ledger.id))).toMatchObject(truth);
        expect(await sumMatching(device.scope(ledger.id), {})).toMatchObject(cashflowOf(truth));
      }
    }),
    { numRuns: 10 },
  );
});

const mishap = fc.record({
  who: fc.nat(1),
  fates: fc.array(fc.constantFrom('arrives', 'arrives', 'requestLost', 'replyLost'), { maxLength: 2 }),
  then: fc.constantFrom('nothing', 'nothing', 'echo', 'restart', 'toggleNetwork'),
  pick: fc.nat(),
});

/** Two devices of a Pro user. `act` runs one action on one of them, a second later than the last, and gives its time. */
async function twoDevicesOnBadNetwork(prepare) {
  let clock = START;
  server.setNow(new Date(clock).toISOString());
  const user = await server.signIn({ pro: true });
  const prepared = await prepare(user);
  const network = unreliableNetwork();
  const options = { fetch: network.fetch, now: () => clock };
  const devices = [await syncedDevice(user, options), await syncedDevice(user, options)];
  async function act({ who, fates, then, pick }, action) {
    server.setNow(new Date((clock += 1000)).toISOString());
    network.fates = [...fates];
    await action(devices[who]);
    await devices[who].sync();
    if (then === 'echo') await network.echoes[pick % network.echoes.length]?.();
    if (then === 'restart') devices[who] = await devices[who].restart();
    if (then === 'toggleNetwork') devices[who].network.online = !devices[who].network.online;
    return clock;
  }
  /** Gives the times of the actions that the server refused. */
  async function settle() {
    network.fates = [];
    await reconnect(...devices);
    const queued = devices.flatMap((device) => device.store.getState().queue);
    for (const { refusal } of queued) expect(refusal.status).toBeLessThan(500);
    return queued.map(({ operation }) => operation.at);
  }
  return { user, devices, act, settle, ...prepared };
}

const byId = (rows) => rows.filter(({ deletedAt }) => !deletedAt).sort((a, b) => a.id.localeCompare(b.id));

/** The server also sets these by rules of its own, so they must converge, but not to the last write. */
const FOLLOW_RULES = [
  'reviewState',
  'isTransfer',
  'nextRun',
  'joinedWith',
  'mayJoin',
  'otherLedgerId',
  'otherSideId',
];

test('every writable field of every kind converges, to its last write', async () => {
  const count = 2 * writableFields({}).length;
  const order = fc.shuffledSubarray([...Array(count).keys()], { minLength: count });
  await fc.assert(
    fc.asyncProperty(
      order,
      fc.array(mishap, { minLength: count, maxLength: count }),
      async (order, mishaps) => {
        const { user, devices, act, settle, ledger, ids, others } = await twoDevicesOnBadNetwork(
          async (user) => {
            const { ledger, ids } = await seedEveryKind(server, user, 'seed');
            const tags = ['one', 'two'].map((name) => ({ id: randomUUID(), name }));
            await user.write(change('tag', ledger.id, ...tags));
            const spare = await user.createLedger({ name: 'Spare' });
            const others = {
              ledger: [ledger.id, spare.id],
              category: [ledger.category('Groceries'), ledger.category('Fuel')],
              tag: tags.map(({ id }) => id),
              transaction: [(await user.addTransaction(ledger.id)).id],
            };
            return { ledger, others, ids: { ...ids, ledger: spare.id, user: user.id } };
          },
        );
        const targets = {
          ...Object.fromEntries(Object.entries(ids).map(([kind, id]) => [kind, [id]])),
          ...others,
        };
        const fields = writableFields({ ...targets, outside: [randomUUID()] });
        const unsampled = fields.filter(({ values }) => values.every((value) => value === null));
        expect(
          unsampled.map(({ name }) => name),
          'Add a sample to fieldValues.ts',
        ).toEqual([]);

        const writes = [];
        for (const [place, mishap] of mishaps.entries()) {
          const { kind, name, field, values } = fields[order[place] % fields.length];
          // A deleted ledger takes no more edits, and moves have a test of their own.
          if (field.onlyWhileDeleted || (kind === 'ledger' && name === 'deletedAt')) continue;
          const value = values[mishap.pick % values.length];
          const ledgerId = kind === 'user' ? null : kind === 'ledger' ? ids.ledger : ledger.id;
          const at = await act(mishap, (device) =>
            device.write([change(kind, ledgerId, { id: ids[kind], [name]: value })]),
          );
          writes.push({ kind, name, field, value, at });
        }
        const refused = await settle();
        expect(refused.length).toBeLessThan(writes.length / 8);

        const listing = await user.get('/ledgers');
        const stored = { user: [listing.user], ledger: listing.ledgers.map(({ cursor, ...row }) => row) };
        for (const kind of [...RECORD_KINDS, 'transaction']) stored[kind] = await user.rows(ledger.id, kind);
        const last = new Map(
          writes.filter(({ at }) => !refused.includes(at)).map((write) => [write.kind + write.name, write]),
        );
        for (const { kind, name, field, value } of last.values()) {
          if (FOLLOW_RULES.includes(name) || field.mergesByItem) continue;
          const held = stored[kind].find(({ id }) => id === ids[kind])[name];
          // The server dates a deletion itself.
          const read = (value) => [kind, name, name === 'deletedAt' ? value !== null : value];
          expect(read(held)).toEqual(read(value));
        }
        for (const device of devices) {
          const { user, ledgers, books } = device.store.getState();
          expect({ user: [user], ledger: ledgers }).toEqual({ user: stored.user, ledger: stored.ledger });
          for (const kind of RECORD_KINDS)
            expect(byId(books[ledger.id].rows[kind])).toEqual(byId(stored[kind]));
          const shown = await transactionsWithIds(
            device.scope(ledger.id),
            stored.transaction.map(({ id }) => id),
          );
          expect(byId(shown)).toEqual(byId(stored.transaction).map(({ status, ...row }) => row));
        }
      },
    ),
    { numRuns: 2, endOnFailure: true },
  );
});

test('however two devices move, undo, delete and restore it, a transaction is in one ledger at most', async () => {
  const step = fc.tuple(fc.constantFrom('move', 'move', 'undo', 'delete', 'restore'), mishap);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), async (steps) => {
      const { user, devices, act, settle, ledgerIds } = await twoDevicesOnBadNetwork(async (user) => {
        const ledgerIds = [];
        for (const name of ['Home', 'Work', 'Trip']) ledgerIds.push((await user.createLedger({ name })).id);
        await user.addTransaction(ledgerIds[0]);
        return { ledgerIds };
      });
      const everywhere = async (read) => (await Promise.all(ledgerIds.map(read))).flat();
      const undos = [undefined, undefined];
      for (const [action, mishap] of steps) {
        await act(mishap, async (device) => {
          const [row] = await everywhere((id) => transactionsOn(device, id));
          const [gone] = await everywhere((id) => recentlyDeleted(device.scope(id), START));
          // The device refuses an undo that it can tell is out of date.
          if (action === 'undo') await device.write(undos[mishap.who] ?? []).catch(() => undefined);
          if (action === 'restore' && gone)
            await editTransaction(device, gone.ledgerId, { id: gone.id, deletedAt: null });
          if (action === 'delete' && row)
            await editTransaction(device, row.ledgerId, { id: row.id, deletedAt: row.updatedAt });
          if (action !== 'move' || !row) return;
          const to = ledgerIds.filter((id) => id !== row.ledgerId)[mishap.pick % 2];
          const { changes, undo } = await planMoveOn(device, row.id, row.ledgerId, to);
          undos[mishap.who] = undo;
          await device.write(changes);
        });
      }
      await settle();
      const live = (await everywhere((id) => liveOnServer(user, id))).map(({ id }) => id);
      expect(live.length).toBeLessThanOrEqual(1);
      if (steps.every(([action]) => action !== 'delete')) expect(live).toHaveLength(1);
      for (const device of devices)
        expect((await everywhere((id) => transactionsOn(device, id))).map(({ id }) => id)).toEqual(live);
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 15), endOnFailure: true },
  );
}, 600_000);
