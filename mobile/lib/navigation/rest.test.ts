import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { atRest, postponeRest } from './rest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a task waits until the touches stop, and runs once', () => {
  const task = vi.fn();
  atRest(task);
  for (let touch = 0; touch < 5; touch++) {
    vi.advanceTimersByTime(600);
    postponeRest();
  }
  expect(task).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1_000);
  postponeRest();
  vi.runAllTimers();
  expect(task).toHaveBeenCalledOnce();
});

test('cancelling one task leaves the others', () => {
  const [cancelled, kept] = [vi.fn(), vi.fn()];
  const cancel = atRest(cancelled);
  atRest(kept);
  cancel();
  vi.runAllTimers();
  expect([cancelled.mock.calls.length, kept.mock.calls.length]).toEqual([0, 1]);
});
