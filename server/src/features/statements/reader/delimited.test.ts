import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDelimited } from './delimited';

const HEADER = ['Date', 'Payee', 'Memo', 'Amount'];

it('leaves the cells of a well-quoted file as they are', async () => {
  const piece = fc.constantFrom(',', ';', ', ', '"', '"', ' ', '\n', 'Café', 'a', '\\');
  const text = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
  const rows = fc.array(fc.tuple(fc.constant('2025-01-02'), text, text, fc.constant('-4.50')), {
    minLength: 1,
  });
  const withoutSpaces = (cells: string[]) => cells.map((cell) => cell.replace(/\s/g, ''));
  await fc.assert(
    fc.asyncProperty(
      rows,
      fc.constantFrom(',', ';', '\t'),
      fc.boolean(),
      async (written, delimiter, quoted) => {
        const table = await readDelimited(stringify([HEADER, ...written], { delimiter, quoted }));
        expect(table.rows.map(({ cells }) => withoutSpaces(cells))).toEqual(written.map(withoutSpaces));
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

it('keeps cells of several lines whole in a long file', async () => {
  const written = Array.from({ length: 9000 }, (_, at) => [
    '2025-01-02',
    `Shop\n"${at}"\nLeeds`,
    '',
    '-4.50',
  ]);
  const table = await readDelimited(stringify([HEADER, ...written]));
  expect(table.rows.map(({ cells }) => cells)).toEqual(written);
});
