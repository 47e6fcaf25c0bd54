import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reorderCategories } from './categories';

test('the last of several quick reorders is what is stored, whatever the screen last saw', () => {
  const seen = [...'abcde'].map((id, position) => ({ id, position }));
  const orders = fc.array(fc.shuffledSubarray(seen.slice(1), { minLength: 4 }), { minLength: 1 });
  fc.assert(
    fc.property(orders, (tries) => {
      const stored = new Map(seen.map(({ id, position }) => [id, position]));
      for (const order of tries)
        for (const { id, position } of reorderCategories('ledger', seen, order).rows)
          stored.set(id, position);
      expect([seen[0], ...tries.at(-1)].map(({ id }) => stored.get(id))).toEqual([0, 1, 2, 3, 4]);
    }),
  );
});
