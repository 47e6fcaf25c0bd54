import { expect, test } from 'vitest';
import { defaultLedgerOf, inUserOrder } from './access';

test("joining an older ledger changes neither the user's default nor their first ledger", () => {
  const theirs = { id: 'theirs', createdAt: '2020-01-01T00:00:00.000Z', role: 'editor' } as const;
  const mine = { id: 'mine', createdAt: '2025-01-01T00:00:00.000Z', role: 'owner' } as const;
  expect(defaultLedgerOf([theirs, mine], { defaultLedgerId: null })).toBe(mine);
  expect(inUserOrder([theirs, mine], { ledgerOrder: [] })).toEqual([mine, theirs]);

  expect(defaultLedgerOf([theirs, mine], { defaultLedgerId: 'theirs' })).toBe(theirs);
  expect(inUserOrder([mine, theirs], { ledgerOrder: ['theirs'] })).toEqual([theirs, mine]);
});
