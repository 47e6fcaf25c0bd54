import { beforeEach, expect, test, vi } from 'vitest';

// notifee needs a phone. This stand-in follows its types, so these tests cover only the app's side.
const phone = vi.hoisted(() => ({
  stored: new Map<string, string>(),
  authorizationStatus: 0,
  shown: [] as object[],
  tap: (_event: object): unknown => undefined,
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Linking: {} }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => phone.stored.get(key) ?? null,
    setItem: async (key: string, value: string) => phone.stored.set(key, value),
  },
}));
vi.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: phone.authorizationStatus }),
    requestPermission: async () => undefined,
    createChannel: async ({ id }: { id: string }) => id,
    displayNotification: async (notification: object) => phone.shown.push(notification),
    getInitialNotification: async () => null,
    onForegroundEvent: () => undefined,
    onBackgroundEvent: (observer: typeof phone.tap) => (phone.tap = observer),
  },
}));

const { push } = await import('./push');
beforeEach(() => phone.stored.clear());

test('Android’s “denied” counts as a refusal only once the user has been asked', async () => {
  expect(await push.permission()).toBe('unasked');
  expect(await push.requestPermission()).toBe('denied');
  phone.authorizationStatus = 1;
  expect(await push.permission()).toBe('granted');
});

test('names that users typed are not read as HTML', async () => {
  await push.show({ id: 'alert', ledgerId: 'home', title: '<b>B&B', body: 'Home' });
  expect(phone.shown).toMatchObject([{ id: 'alert', title: '&lt;b>B&amp;B', data: { ledgerId: 'home' } }]);
});

test('a tap that comes before the screens are ready opens its ledger once', async () => {
  await phone.tap({ type: 1, detail: { notification: { data: { ledgerId: 'home' } } } });
  const opened: string[] = [];
  push.register((ledgerId) => opened.push(ledgerId))();
  push.register((ledgerId) => opened.push(ledgerId))();
  expect(opened).toEqual(['home']);
});
