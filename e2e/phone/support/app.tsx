import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { ExpoRoot, router, type Href } from 'expo-router';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { join } from 'node:path';
import { format } from 'node:util';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';
import { queryCache } from '@/lib/session/queryCache';
import { useSession } from '@/lib/session/store';
import { NOW, seeded } from './server';
import { faultsIn } from './treeChecks';

export const routeFiles = requireContext(join(__dirname, '../../../mobile/app'));

const warnings: string[] = [];

beforeAll(() => {
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void warnings.push(format(...parts)));
  }
  configure({ asyncUtilTimeout: 20_000 });
  // The app also renders by itself, when a query or a sync ends.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const timers = ['Timeout', 'Interval', 'Immediate'] as const;
  jest.useFakeTimers({
    now: new Date(NOW),
    advanceTimers: true,
    doNotFake: [
      ...timers.flatMap((timer) => [`set${timer}`, `clear${timer}`] as const),
      ...(['requestAnimationFrame', 'cancelAnimationFrame', 'nextTick', 'queueMicrotask'] as const),
    ],
  });
});
afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
  expect(faultsIn(screen.toJSON())).toEqual([]);
});
afterAll(() => {
  screen.unmount();
  queryCache.clear();
});

export const testOn = (platform: 'ios' | 'android') => (Platform.OS === platform ? test : () => undefined);

export function launch(location: string) {
  render(<ExpoRoot context={routeFiles} location={location} />);
}

/** From Home, whatever the test before left open. */
export function visit(href: Href, ledger: keyof typeof seeded.ledgers = 'Home') {
  if (router.canDismiss()) act(() => router.dismissAll());
  // After a crash, or behind a question, every later test would wait out its time.
  expect(screen.queryAllByText(/^(Something went wrong|Discard your changes\?)$/).length).toBe(0);
  act(() => useSession.getState().device!.chooseLedger(seeded.ledgers[ledger]));
  act(() => router.navigate(href));
}

export const see = (text: string | RegExp) => screen.findAllByText(text);
export const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function press(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Draws the sections that wait below the window, so that they are checked too. */
export async function scrollDown() {
  const size = { width: 390, height: 844 };
  const nativeEvent = { contentOffset: { x: 0, y: 100 }, contentSize: size, layoutMeasurement: size };
  const pages = screen.UNSAFE_getAllByType(ScrollView).filter(({ props }) => !props.horizontal);
  await act(async () => pages.at(-1)?.props.onScroll?.({ nativeEvent }));
}

/** Sends an event as the phone's native side would. */
export function systemEvent(name: string, payload?: unknown) {
  act(() => void DeviceEventEmitter.emit(name, payload));
}

/** Android's back button, or the swipe from the edge that iOS reports when a screen holds it back. */
export function goBack() {
  if (Platform.OS === 'android') return systemEvent('hardwareBackPress');
  const top = screen.UNSAFE_getAllByType('RNSScreen' as never).at(-1)!;
  const event = top.props.preventNativeDismiss ? 'onNativeDismissCancelled' : 'onDismissed';
  act(() => top.props[event]({ nativeEvent: { dismissCount: 1 } }));
}
