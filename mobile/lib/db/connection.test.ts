import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { connect } from './connection';
import { openNodeDriver } from './testing/nodeDriver';

/** Answers a moment later, as SQLite's own thread does. */
async function connectWithDelay() {
  const driver = openNodeDriver();
  const seen = { statements: 0, running: 0, mostAtOnce: 0 };
  const connection = await connect({
    ...driver,
    async query(text, params) {
      seen.statements++;
      seen.mostAtOnce = Math.max(seen.mostAtOnce, ++seen.running);
      await new Promise(setImmediate);
      seen.running--;
      return driver.query(text, params);
    },
  });
  await driver.script('create table marks (value)');
  seen.statements = 0;
  return { ...connection, seen };
}

test('reads run together, and those that ask the same share one answer', async () => {
  const { db, seen } = await connectWithDelay();
  const answers = await Promise.all([1, 2, 2, 3].map((value) => db.get(sql`select ${value}`)));
  expect(answers).toEqual([[1], [2], [2], [3]]);
  expect(seen).toMatchObject({ statements: 3, mostAtOnce: 3 });
});

test('a read sees all of an earlier write, and none of a later or a failed one', async () => {
  const { db, transaction } = await connectWithDelay();
  const count = () => db.get(sql`select count(*) from marks`).execute();
  const addTwo = (ending) =>
    transaction(async (tx) => {
      for (const value of [1, 2]) await tx.run(sql`insert into marks values (${value})`);
      await ending();
    }).catch(() => undefined);
  const steps = [
    count,
    () => addTwo(() => {}),
    count,
    () => addTwo(() => Promise.reject(new Error())),
    count,
  ];
  const started = [];
  for (const step of steps) {
    started.push(step());
    await Promise.resolve();
  }
  expect(await Promise.all(started)).toEqual([[0], undefined, [2], undefined, [2]]);
});
