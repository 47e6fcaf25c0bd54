import { sharesOf } from '@cashflow/core/transactions/parts';
import { anyShape, KINDS } from '@cashflow/core/transactions/testing/shapes';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { migrate, STEPS } from './migrations';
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
