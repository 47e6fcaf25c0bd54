import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { flowLayout } from './flowLayout';

const GAP = 44;

test('every band of a flow diagram has room for its label, however uneven the amounts', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(amounts, fc.boolean(), (many, manyIn) => {
      const one = [many.reduce((sum, amount) => sum + amount, 0)];
      const layout = manyIn ? flowLayout(many, one, 256, GAP) : flowLayout(one, many, 256, GAP);
      for (const side of [layout.inflows, layout.outflows]) {
        const bottoms = [0, ...side.map(({ y, height }) => y + height)];
        // The thinnest bands are drawn a little thicker than they are.
        const gaps = side.map(({ y }, index) => y - bottoms[index]);
        expect(Math.min(...gaps)).toBeGreaterThan(GAP - 2);
      }
    }),
  );
});
