import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { flowLayout } from './flowLayout';

test('every band of a flow diagram has a lane of its own with room for its label, however uneven the amounts', () => {
  const share = fc.record({ amountMinor: fc.integer({ min: 1, max: 1e9 }), room: fc.constantFrom(44, 80) });
  fc.assert(
    fc.property(fc.array(share, { minLength: 1, maxLength: 30 }), fc.boolean(), (many, manyIn) => {
      const one = [{ amountMinor: many.reduce((sum, { amountMinor }) => sum + amountMinor, 0), room: 44 }];
      const { bands, height, hub } = manyIn ? flowLayout(many, one, 256) : flowLayout(one, many, 256);
      let bottom = 0;
      (manyIn ? bands.slice(0, -1) : bands.slice(1)).forEach(({ lane, bar }, index) => {
        expect(lane.top).toBeGreaterThan(bottom - 0.01);
        expect(lane.height).toBeGreaterThanOrEqual(Math.max(many[index].room, bar.height));
        const trueHeight = (many[index].amountMinor / one[0].amountMinor) * hub.height;
        expect(bar.height).toBeCloseTo(Math.max(1.5, trueHeight));
        bottom = lane.top + lane.height;
      });
      expect(bottom).toBeLessThan(height + 0.01);
    }),
  );
});
