import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDelimited } from './delimited';

it('cuts a file without quotation marks as the parser does', async () => {
  const piece = fc.constantFrom('|', '|', ' ', '\n', '\r\n', '\r', 'Café', '-4.50', "'=1", '\u00a0');
  const body = fc.array(piece, { maxLength: 40 }).map((pieces) => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(',', ';', '\t'), body, async (delimiter, rest) => {
      const file = `Date|Payee|Amount\n2025-01-02|Shop|-1.00\n${rest}`.replaceAll('|', delimiter);
      expect(await readDelimited(file)).toEqual(await readDelimited(file.replace('Shop', '"Shop"')));
    }),
    { seed: 1, numRuns: 200 },
  );
});
