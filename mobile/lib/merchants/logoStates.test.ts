import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { noteLogoFailure, useLogoStates } from './logoStates';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Fails the logo in two rows at once, and gives the seconds until it may be tried again. */
function secondsOfRest(address: string, offline = false) {
  const start = Date.now();
  noteLogoFailure(address, { offline });
  noteLogoFailure(address, { offline });
  expect(useLogoStates.getState()[address]).toBe('resting');
  vi.runAllTimers();
  expect(useLogoStates.getState()[address]).toBeUndefined();
  return (Date.now() - start) / 1000;
}

describe('a logo that failed', () => {
  it('rests longer each time, up to six hours', () => {
    const rests = Array.from({ length: 7 }, () => secondsOfRest('/logos/missing'));
    expect(rests).toEqual([30, 120, 480, 1920, 7680, 21_600, 21_600]);
  });

  it('is tried again soon when the device was offline', () => {
    expect([1, 2, 3].map(() => secondsOfRest('/logos/lidl', true))).toEqual([30, 30, 30]);
  });
});
