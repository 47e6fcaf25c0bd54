import { expect, test, vi } from 'vitest';
import { rangeLabel } from './dates';

vi.mock('./device', () => ({ DEVICE_LOCALE: 'en-GB' }));

test.each([
  ['2024-12-25', '2025-01-24', '2025-01-06', '25 Dec – 24 Jan'],
  ['2024-12-25', '2025-01-24', '2024-12-28', '25 Dec – 24 Jan'],
  ['2024-12-25', '2025-01-24', '2026-03-01', '25 Dec 2024 – 24 Jan 2025'],
  ['2024-12-01', '2024-12-06', '2025-01-06', '1 Dec – 6 Dec 2024'],
  ['2024-02-03', '2025-01-06', '2025-01-06', '3 Feb 2024 – 6 Jan 2025'],
])('%s to %s, seen on %s, has years only where they are needed', (start, end, today, label) => {
  expect(rangeLabel({ start, end }, today)).toBe(label);
});
