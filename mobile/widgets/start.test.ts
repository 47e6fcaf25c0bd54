import { NEVER } from 'rxjs';
import { afterAll, expect, test, vi } from 'vitest';
import { useSession } from '@/lib/session/store';
import type { Snapshot } from './frames';
import { NOON, openEmptyLedger } from './testing/sampleLedger';

const phone = vi.hoisted(() => ({
  runTask: async (): Promise<unknown> => undefined,
  scheduled: false,
  shown: [] as Snapshot,
}));

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{}],
}));
vi.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1 } }));
vi.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: typeof phone.runTask) => (phone.runTask = task),
}));
vi.mock('@/lib/platform/appActivity', () => ({ appActivity: NEVER }));
vi.mock('@/lib/platform/backgroundSchedule', () => ({
  scheduleInBackground: async (_task: string, wanted: boolean) => (phone.scheduled = wanted),
}));
vi.mock('@/lib/session/lifecycle', () => ({
  startSession: async () => undefined,
  stillSignedIn: async () => useSession.getState().status === 'signedIn',
}));
vi.mock('./homeScreen', () => ({ showSnapshot: async (snapshot: Snapshot) => (phone.shown = snapshot) }));

vi.useFakeTimers({ now: NOON, toFake: ['Date', 'setInterval', 'clearInterval'] });
afterAll(() => void vi.useRealTimers());
await import('./start');

test('a background fetch has shown what it synced by the time it ends, and stops at sign-out', async () => {
  const { device, add } = await openEmptyLedger();
  const sync = vi.fn(async () => void (await add({ date: '2025-04-28', amountMinor: 700 })));
  useSession.setState({ status: 'signedIn', device: { ...device, sync } });
  expect(phone.scheduled).toBe(true);
  await phone.runTask();
  expect(phone.shown[0]!.faces.TodaySpend.spoken).toContain('€7.00 spent');

  sync.mockImplementation(async () => useSession.setState({ status: 'signedOut' }));
  await phone.runTask();
  expect(phone.shown[0]!.faces.TodaySpend.spoken).toContain('Signed out');
  expect(phone.scheduled).toBe(false);
});
