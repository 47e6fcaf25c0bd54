import { randomUUID } from 'node:crypto';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { sumMatching } from '@/lib/db/transactionQueries';
import { memoryStorage } from '@/lib/sync/testing/nodeDevice';
import { addTransaction, transactionsOn, syncedDevice } from './devices';

const server = await serverForFile();

/** Once its budget of calls is spent, every call hangs for ever, as in an app that was closed. */
function closingApp() {
  const { promise: closed, resolve: close } = withResolvers();
  const app = {
    callsLeft: Infinity,
    closed,
    mortal: (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, call]) => [
          name,
          (...args) => (app.callsLeft-- > 0 ? call(...args) : new Promise(() => close('closed'))),
        ]),
      ),
  };
  return app;
}

function withResolvers() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

test('an app closed at any step of a save or its sync loses nothing it confirmed, and doubles nothing', async () => {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  const driver = openNodeDriver();
  const storage = memoryStorage();
  let closings = 0;

  for (let outcome = 'closed'; outcome === 'closed'; closings++) {
    const app = closingApp();
    const dying = await syncedDevice(user, {
      driver: app.mortal(driver),
      storage: app.mortal(storage),
      ...app.mortal({ fetch }),
    });
    const id = randomUUID();
    let confirmed = false;
    app.callsLeft = closings;
    const save = addTransaction(dying, ledger.id, { id }).then(() => ((confirmed = true), dying.sync()));
    outcome = await Promise.race([save, app.closed]);
    // SQLite undoes an open transaction when its process ends.
    await driver.script('rollback').catch(() => undefined);

    const reopened = await syncedDevice(user, { driver, storage });
    const onServer = (await user.rows(ledger.id, 'transaction')).map((transaction) => transaction.id);
    if (confirmed) expect(onServer).toContain(id);
    expect((await transactionsOn(reopened, ledger.id)).map((transaction) => transaction.id).sort()).toEqual(
      onServer.sort(),
    );
    expect((await sumMatching(reopened.scope(ledger.id), {})).expenseMinor).toBe(onServer.length * 100);
    expect(reopened.store.getState().queue).toEqual([]);
  }
  expect(closings).toBeGreaterThan(15);
});
