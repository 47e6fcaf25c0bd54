import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { push } from '@/lib/platform/push';
import type { PushAlert } from '@/lib/platform/pushTypes';
import type { Device } from '@/lib/sync/device';
import { deliverAlerts } from './delivery';

/** `deliverAlerts` with this platform's parts. */
export function deliverDeviceAlerts(device: Device): Promise<PushAlert[]> {
  return deliverAlerts({ device, push, storage: AsyncStorage, locale: DEVICE_LOCALE, now: Date.now() });
}
