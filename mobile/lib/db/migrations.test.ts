import { sharesOf } from '@cashflow/core/transactions/parts';
import { anyShape, KINDS } from '@cashflow/core/transactions/testing/shapes';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { migrate, STEPS } from './migrations';
import { NewSums } from './storedSums';
import { openNodeDriver } from './testing/nodeDriver';

/** Stores counted rows as 0.1.0 did, with the fields that it did not know in `rest`, and upgrades. */
async function upgraded(rows) {
  const driver = openNodeDriver();
  await driver.script(STEPS[0]);
  for (const [id, kind] of Object.entries(KINDS))
    await driver.query(`insert into records values ('category', ?, 'home', ?)`, [
      id,
      JSON.stringify({ id, kind }),
    ]);
  for (const [place, { type, amountMinor, categoryId, ...rest }] of rows.entries()) {
    await driver.query(
      `insert into entries values (?, 'home', '2025-03-10', '', 'posted', ?, cast(? as integer), ?, '[]', null, null, '', ?)`,
      [String(place), type, amountMinor, categoryId ?? '', JSON.stringify(rest)],
    );
  }
  await migrate(driver, 1);
  const totals = (await driver.query('select by_month from sums', []))
    .flatMap(([lines]) => JSON.parse(lines))
    .map(([categoryId, went, , amountMinor]) => [categoryId, went, amountMinor])
    .sort();
  const rests = (await driver.query('select rest from transactions order by id', [])).map(([rest]) =>
    JSON.parse(rest),
  );
  driver.close();
  return { totals, rests };
}

test('an upgrade makes no refund or transfer of what 0.1.0 counted', async () => {
  const { totals, rests } = await upgraded([
    { type: 'expense', amountMinor: 250, categoryId: 'Groceries', isTransfer: true },
    { type: 'income', amountMinor: 189, categoryId: 'Groceries' },
    { type: 'expense', amountMinor: 7, categoryId: 'Salary' },
  ]);
  expect(totals).toEqual([
    ['', 'expense', 7],
    ['', 'income', 189],
    ['Groceries', 'expense', 250],
  ]);
  expect(rests[0]).toEqual({});
});

test('the refunds and splits that a newer server sent to 0.1.0 count as such after the upgrade', async () => {
  await fc.assert(
    fc.asyncProperty(anyShape, async ({ type, amountMinor, categoryId, parts }) => {
      const row = { type, amountMinor, categoryId, parts };
      const { totals, rests } = await upgraded([row]);
      const shares = sharesOf(row).map((share) => [share.categoryId ?? '', type, share.amountMinor]);
      expect(totals.sort()).toEqual(shares.sort());
      if (parts.length > 0) expect(rests).toEqual([{ parts, categoryId }]);
    }),
    { numRuns: 60 },
  );
});

test('the totals that 0.2.0 kept are repacked as the sums that saving its rows would give', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyShape, { maxLength: 12 }), async (shapes) => {
      const driver = openNodeDriver();
      await driver.script(STEPS[0] + STEPS[1]);
      const difference = new NewSums();
      for (const [place, shape] of shapes.entries()) {
        const { date, type, amountMinor, merchantKey = null } = shape;
        const split = sharesOf(shape).map((share) => [share.categoryId ?? '', share.amountMinor]);
        const shares = shape.parts.length > 0 ? JSON.stringify(Object.fromEntries(split)) : null;
        const categoryId = shares ? 'split' : (shape.categoryId ?? '');
        await driver.query(
          `insert into transactions values (?, 'home', ?, '', 'posted', ?, cast(? as integer), ?, '[]', null, ?, '', '{}', ?)`,
          [String(place), date, type, amountMinor, categoryId, merchantKey, shares],
        );
        difference.count({ ledgerId: 'home', date, type, amountMinor, categoryId, merchantKey, shares }, -1);
      }
      await migrate(driver, 2);
      for (const [, month, ...columns] of await driver.query('select * from sums', [])) {
        for (const [place, grain] of ['month', 'day', 'merchant'].entries())
          difference.include('home', { grain, month, lines: JSON.parse(columns[place]) });
      }
      driver.close();
      expect(difference.rows()).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
