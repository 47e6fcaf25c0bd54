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
        const centres = [-GAP / 2, ...side.map(({ y, height }) => y + height / 2), layout.height + GAP / 2];
        const gaps = centres.slice(1).map((centre, index) => centre - centres[index]);
        expect(Math.min(...gaps)).toBeGreaterThan(GAP - 0.01);
      }
    }),
  );
});
