import { expect, test } from 'vitest';
import { handOnDefault, missedRuns } from './puttingAway';

test('the default passes to the next ledger that the user owns and has not archived', () => {
  const ledgers = [
    { id: 'old', createdAt: '2021', role: 'owner', archivedAt: '2024' },
    { id: 'theirs', createdAt: '2022', role: 'editor', archivedAt: null },
    { id: 'home', createdAt: '2023', role: 'owner', archivedAt: null },
    { id: 'work', createdAt: '2024', role: 'owner', archivedAt: null },
  ] as const;
  const user = { id: 'me', defaultLedgerId: 'home' };
  expect(handOnDefault('home', ledgers, user)).toMatchObject([{ rows: [{ defaultLedgerId: 'work' }] }]);
  expect(handOnDefault('work', ledgers, user)).toEqual([]);
});

test("skipping missed runs keeps the anchor day, and today's run", () => {
  const monthly = { frequency: 'monthly', interval: 1, anchorDay: 31, endDate: null } as const;
  const rules = [
    { ...monthly, id: 'rent', nextRun: '2025-02-28' },
    { ...monthly, id: 'later', nextRun: '2025-07-31' },
  ];
  const { count, skip } = missedRuns('home', rules, '2025-05-31');
  expect(count).toBe(3);
  expect(skip.rows).toEqual([{ id: 'rent', nextRun: '2025-05-31' }]);
});
