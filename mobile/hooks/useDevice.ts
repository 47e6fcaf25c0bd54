import { useStore } from 'zustand';
import { useSession } from '@/lib/session/store';
import type { Device } from '@/lib/sync/device';
import type { DeviceState } from '@/lib/sync/state';

/** For screens behind the sign-in guard. */
export function useDevice(): Device {
  const device = useSession((session) => session.device);
  if (!device) throw new Error('This screen needs a signed-in user.');
  return device;
}

/** The selector must return a stored value or a primitive, not a new object. */
export function useDeviceState<T>(select: (state: DeviceState) => T): T {
  return useStore(useDevice().store, select);
}
