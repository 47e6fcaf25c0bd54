import { randomUUID } from 'node:crypto';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumMatching } from '@/lib/db/transactionQueries';
import { addTransaction, editTransaction, transactionsOn, syncedDevice } from './devices';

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
