import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { wholeNumber } from './columns';
import { recordsOf } from './sql';

const { db } = await serverForFile();

const samples = pgTable('samples', {
  note: text(),
  amount: wholeNumber(),
  isSet: boolean(),
  ids: uuid().array(),
  parts: jsonb(),
});

test('any objects, none or equal ones too, reach the database as they are', async () => {
  const awkward = fc.constantFrom('"', '\\', '{', '}', ',', ' ', '\n', 'NULL', "'", 'ż', '🛒', '$&');
  const note = fc.string({ unit: awkward, maxLength: 4 });
  const row = fc.record({
    note: fc.option(note),
    amount: fc.option(fc.maxSafeInteger()),
    isSet: fc.option(fc.boolean()),
    ids: fc.option(fc.array(fc.uuid(), { maxLength: 2 })),
    parts: fc.option(fc.array(fc.record({ note }), { maxLength: 2 })),
  });
  const lists = fc.oneof(
    fc.array(row, { maxLength: 4 }),
    row.map((one) => [one, one]),
  );
  await db.transaction(async (tx) => {
    await tx.execute(
      sql`create temp table samples (note text, amount bigint, "isSet" boolean, ids uuid[], parts jsonb) on commit drop`,
    );
    await fc.assert(
      fc.asyncProperty(lists, async (given) => {
        const { rows } = await tx.execute(
          sql`select to_json(given) as row from ${recordsOf(samples, given)} given`,
        );
        expect(rows.map(({ row }) => row)).toEqual(given);
      }),
      { seed: 1, examples: [[[]]] },
    );
  });
});
