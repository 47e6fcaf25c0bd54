import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import type { DeviceState } from '@/lib/sync/state';
import { createLogoStates } from './logoStates';

const LOGO = '/logos/lidl';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startApp(disk = new Map<string, string>()) {
  const now = Date.now();
  vi.clearAllTimers();
  vi.setSystemTime(now);
  const connection = createStore<Pick<DeviceState, 'syncProblem'>>(() => ({ syncProblem: null }));
  const storage = {
    getItem: async (key: string) => disk.get(key) ?? null,
    setItem: async (key: string, value: string) => void disk.set(key, value),
  };
  const states = createLogoStates('ana', storage, connection);
  await vi.advanceTimersByTimeAsync(0);
  const isResting = () => states.store.getState().logos[LOGO] === 'resting';

  function secondsLeft() {
    const start = Date.now();
    vi.runAllTimers();
    expect(isResting()).toBe(false);
    return (Date.now() - start) / 1000;
  }
  return {
    isResting,
    secondsLeft,
    load: () => states.noteLoaded(LOGO),
    /** In two rows at once. */
    fail: () => [LOGO, LOGO].forEach(states.noteFailure),
    setOffline: (offline: boolean) =>
      connection.setState({ syncProblem: offline ? { offline, message: '' } : null }),
    restart: () => startApp(disk),
  };
}

describe('a logo that failed', () => {
  it('rests longer each time, up to six hours, until it has loaded', async () => {
    const app = await startApp();
    const nextRest = () => (app.fail(), app.secondsLeft());
    expect(Array.from({ length: 7 }, nextRest)).toEqual([30, 120, 480, 1920, 7680, 21_600, 21_600]);
    app.load();
    expect(nextRest()).toBe(30);
  });

  it('goes on resting after a restart, and its failures still count', async () => {
    const first = await startApp();
    first.fail();
    vi.advanceTimersByTime(10_000);
    const second = await first.restart();
    expect(second.isResting()).toBe(true);
    expect(second.secondsLeft()).toBe(20);
    second.fail();
    expect(second.secondsLeft()).toBe(120);
  });

  it('is tried again as soon as the connection returns', async () => {
    const app = await startApp();
    app.setOffline(true);
    app.fail();
    expect(app.isResting()).toBe(true);
    app.setOffline(false);
    expect(app.isResting()).toBe(false);
  });

  it('is not held back by a failure from just before the device noticed that it was offline', async () => {
    const app = await startApp();
    app.fail();
    app.setOffline(true);
    expect((await app.restart()).isResting()).toBe(false);
  });
});
