import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, monthEnd, monthsCovering, plusDays, plusMonths, toUtcDate } from './dates';
import { dateInZone, isTimeZone } from './zones';

test('an instant takes the date of the zone, not of UTC', () => {
  expect(dateInZone(Date.parse('2025-04-30T21:08:00-04:00'), 'America/New_York')).toBe('2025-04-30');
  expect(dateInZone(Date.parse('2025-10-31T21:40:00Z'), 'Australia/Brisbane')).toBe('2025-11-01');
});

test('a zone that this device does not know gives the device’s own date', () => {
  expect(dateInZone(new Date(2025, 3, 30, 23, 30), 'Europe/Renamed')).toBe('2025-04-30');
});

test('only IANA names are time zones', () => {
  expect(['Europe/Berlin', 'UTC', 'Mars/Olympus', '+02:00', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('a month step clamps to the last day and returns to the day asked for', () => {
  expect(plusMonths('2025-01-31', 1)).toBe('2025-02-28');
  expect(plusMonths('2025-02-28', 1, 31)).toBe('2025-03-31');
  expect(plusMonths('2024-03-30', -1)).toBe('2024-02-29');
});

test('steps of days and months agree with date-fns', () => {
  const text = (date) => date.toISOString().slice(0, 10);
  const anyDate = fc.date({ min: new Date('0080-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(anyDate.map(text), fc.integer({ min: -800, max: 800 }), (date, steps) => {
      expect(plusDays(date, steps)).toBe(text(addDays(toUtcDate(date), steps)));
      expect(plusMonths(date, steps)).toBe(text(addMonths(toUtcDate(date), steps)));
      expect(monthEnd(date)).toBe(text(endOfMonth(toUtcDate(date))));
    }),
  );
});

test('the months of a range tile it', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(800), (offset, length) => {
      const start = plusDays('1990-01-01', offset);
      const end = plusDays(start, length);
      const months = monthsCovering({ start, end });
      expect(daysBetween(start, end)).toBe(length);
      expect([months[0].start.slice(0, 7), months.at(-1).end.slice(0, 7)]).toEqual([
        start.slice(0, 7),
        end.slice(0, 7),
      ]);
      months.slice(1).forEach((month, place) => expect(month.start).toBe(plusDays(months[place].end, 1)));
    }),
  );
});
