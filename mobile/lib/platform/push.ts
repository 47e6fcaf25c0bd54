import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { Push, PushPermission } from './pushTypes';

// Android reports "denied" before it has ever asked, so the app remembers whether it has.
const ASKED_KEY = 'push/asked';
// notifee is silent unless a sound is named.
const sound = 'default';
const CHANNEL = { id: 'budget-alerts', name: 'Budget alerts', importance: AndroidImportance.HIGH, sound };

let onOpen: ((ledgerId: string) => void) | undefined;
/** A tap that came before the screens were ready for it. */
let waitingLedgerId: string | undefined;
let launchChecked = false;

function open(notification?: Notification): void {
  const ledgerId = notification?.data?.ledgerId;
  if (typeof ledgerId !== 'string') return;
  if (onOpen) onOpen(ledgerId);
  else waitingLedgerId = ledgerId;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

async function permission(): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

export const push: Push = {
  permission,
  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    return permission();
  },
  register(listener) {
    onOpen = listener;
    if (waitingLedgerId) listener(waitingLedgerId);
    waitingLedgerId = undefined;
    // iOS sends the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android' && !launchChecked) {
      launchChecked = true;
      void notifee.getInitialNotification().then((launch) => open(launch?.notification));
    }
    return () => {
      onOpen = undefined;
    };
  },
  async show({ id, ledgerId, title, body }) {
    const channelId = await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { ledgerId },
      android: { channelId, sound, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
      ios: { sound },
    });
  },
  openSettings: () => Linking.openSettings(),
};

// On Android notifee reads both texts as HTML, and they hold names that users typed.
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
