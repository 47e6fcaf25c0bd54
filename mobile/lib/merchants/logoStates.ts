import { createStore, type StoreApi } from 'zustand';
import type AsyncStorage from '@react-native-async-storage/async-storage';
import { logAs } from '@/lib/feedback/errorLog';
import type { DeviceState } from '@/lib/sync/state';

const FIRST_REST_MS = 30_000;
const LONGEST_REST_MS = 6 * 3_600_000;

interface State {
  restored: boolean;
  /** By address. A loaded logo is drawn at once, and no row asks for a resting one. */
  logos: Record<string, 'loaded' | 'resting' | undefined>;
}

type Failures = Record<string, { count: number; retryAt: number }>;

export interface LogoStates {
  store: StoreApi<State>;
  noteLoaded(address: string): void;
  noteFailure(address: string): void;
}

type Connection = Pick<DeviceState, 'syncProblem'>;
const isOffline = ({ syncProblem }: Connection): boolean => syncProblem?.offline === true;

/** What all rows know about logos. Failures outlast a restart, under a key that signing out removes. */
export function createLogoStates(
  userId: string,
  storage: Pick<typeof AsyncStorage, 'getItem' | 'setItem'>,
  connection: Pick<StoreApi<Connection>, 'getState' | 'subscribe'>,
): LogoStates {
  const key = `logos:${userId}`;
  const store = createStore<State>(() => ({ restored: false, logos: {} }));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let failures: Failures = {};

  function mark(address: string, state?: 'loaded' | 'resting'): void {
    store.setState(({ logos }) => ({ logos: { ...logos, [address]: state } }));
  }
  function wake(address: string): void {
    clearTimeout(timers.get(address));
    timers.delete(address);
    mark(address);
  }
  function rest(address: string, duration: number): void {
    mark(address, 'resting');
    timers.set(address, setTimeout(wake, Math.min(duration, LONGEST_REST_MS), address));
  }
  // Storage that fails costs only a repeated request, so the user is not told.
  function remember(next: Failures): void {
    failures = next;
    storage.setItem(key, JSON.stringify(next)).catch(logAs('Store failed logos'));
  }

  storage
    .getItem(key)
    .then((saved) => {
      failures = JSON.parse(saved ?? '{}') as Failures;
      for (const [address, { retryAt }] of Object.entries(failures)) {
        if (retryAt > Date.now()) rest(address, retryAt - Date.now());
      }
    })
    .catch(logAs('Read failed logos'))
    .finally(() => store.setState({ restored: true }));

  // A failure around a lost connection says nothing about the logo.
  connection.subscribe((now, before) => {
    if (isOffline(now) === isOffline(before)) return;
    remember({});
    if (!isOffline(now)) [...timers.keys()].forEach(wake);
  });

  return {
    store,
    noteLoaded(address) {
      if (store.getState().logos[address] !== 'loaded') mark(address, 'loaded');
      const { [address]: failure, ...others } = failures;
      if (failure) remember(others);
    },
    noteFailure(address) {
      if (timers.has(address)) return;
      if (isOffline(connection.getState())) return rest(address, LONGEST_REST_MS);
      const earlier = failures[address]?.count ?? 0;
      const duration = Math.min(FIRST_REST_MS * 4 ** earlier, LONGEST_REST_MS);
      remember({ ...failures, [address]: { count: earlier + 1, retryAt: Date.now() + duration } });
      rest(address, duration);
    },
  };
}
