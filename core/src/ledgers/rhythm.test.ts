import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cycleRangeAt } from '../budgets/cycles';
import { plusDays, rangeContains } from '../calendar/dates';
import { CALENDAR_RHYTHM, ledgerMonth, ledgerYear, monthlyAnchor, yearName } from './rhythm';

const paidOn = (payday: number) => ({ ...CALENDAR_RHYTHM, rhythm: 'payday' as const, payday });

test.each([
  [25, '2027-01-10', '2026-12-25', '2027-01-24'],
  [25, '2027-01-25', '2027-01-25', '2027-02-24'],
  [31, '2027-03-01', '2027-02-28', '2027-03-30'],
])('paid on day %i, %s lies in %s to %s', (payday, date, start, end) => {
  expect(ledgerMonth(paidOn(payday), date)).toEqual({ start, end });
});

test('months follow each other without a gap, and a new budget has the same ones', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31 }), fc.nat(1500), fc.nat(14), (payday, days, steps) => {
      const [ledger, today] = [paidOn(payday), plusDays('2024-01-01', days)];
      expect(rangeContains(ledgerMonth(ledger, today), today)).toBe(true);
      const month = ledgerMonth(ledger, today, steps);
      expect(ledgerMonth(ledger, today, steps + 1).start).toBe(plusDays(month.end, 1));
      const cycle = {
        period: 'monthly',
        customDays: null,
        anchorDate: monthlyAnchor(ledger, today),
      } as const;
      expect(cycleRangeAt(cycle, month.start)).toEqual(month);
    }),
  );
});

test('a year can start on 6 April', () => {
  const year = ledgerYear({ ...CALENDAR_RHYTHM, yearStart: '04-06' }, '2027-04-05');
  expect(year).toEqual({ start: '2026-04-06', end: '2027-04-05' });
  expect(yearName(year)).toBe('2026–27');
});
