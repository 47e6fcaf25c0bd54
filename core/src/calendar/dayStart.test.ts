import { expect, test } from 'vitest';
import { dayStartInZone } from './dayStart';

test.each([
  ['UTC', '2025-03-10T00:00:00Z'],
  ['Pacific/Kiritimati', '2025-03-10T00:00:00+14:00'],
  ['Pacific/Pago_Pago', '2025-03-10T00:00:00-11:00'],
  ['Asia/Kathmandu', '2025-03-10T00:00:00+05:45'],
  ['America/New_York', '2025-03-10T00:00:00-04:00'],
  ['America/Santiago', '2024-09-08T01:00:00-03:00'],
])('a day in %s starts at %s', (timeZone, start) => {
  expect(dayStartInZone(start.slice(0, 10), timeZone)).toBe(Date.parse(start));
});
