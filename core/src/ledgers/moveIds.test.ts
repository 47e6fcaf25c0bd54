import { validate } from 'uuid';
import { expect, test } from 'vitest';
import { copyIdsIn } from './moveIds';

test('transactions with neighbouring ids, moved back and forth, never meet an id twice', () => {
  let ids = Array.from({ length: 500 }, (_, n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`);
  const seen = [...ids];
  for (const ledgerId of ['work', 'home', 'work', 'trip', 'home', 'work', 'home']) {
    const copyId = copyIdsIn(ledgerId);
    ids = ids.map((id) => copyId({ id, stamps: { '*': 1 } }));
    seen.push(...ids);
  }
  expect(new Set(seen).size).toBe(4000);
  expect(seen.filter((id) => !validate(id))).toEqual([]);
});
