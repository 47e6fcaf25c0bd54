import { expect, test } from 'vitest';
import { daysOf } from '../trends/buckets';
import { courseOf, spanOfAll } from './sideBySide';

const DAYS = daysOf({ start: '2025-03-01', end: '2025-03-05' });
const spent = (...amounts: number[]) =>
  amounts.map((expenseMinor) => ({ expenseMinor, incomeMinor: 0, netMinor: -expenseMinor }));

test('a line ends today, or at what is dated ahead', () => {
  const way = { figure: 'expenseMinor', running: true, today: '2025-03-02' } as const;
  expect(courseOf(DAYS, spent(5, 0, 0, 0, 0), way)).toEqual([5, 5, null, null, null]);
  expect(courseOf(DAYS, spent(5, -2, 0, 4, 0), way)).toEqual([5, 3, 3, 7, null]);
  expect(courseOf(DAYS, spent(5, 1, 0, 0, 0), { ...way, running: false })).toEqual([5, 1, null, null, null]);
});

test("all time runs from any ledger's first day to any ledger's last", () => {
  const spans = [
    { start: '2024-05-01', end: '2025-03-01' },
    null,
    { start: '2023-01-09', end: '2023-02-01' },
  ];
  expect(spanOfAll(spans)).toEqual({ start: '2023-01-09', end: '2025-03-01' });
  expect(spanOfAll([null])).toBeNull();
});
