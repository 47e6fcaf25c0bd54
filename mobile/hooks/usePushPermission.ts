import { useEffect } from 'react';
import { create } from 'zustand';
import { appActivity } from '@/lib/platform/appActivity';
import { push } from '@/lib/platform/push';
import type { PushPermission } from '@/lib/platform/pushTypes';

const usePermission = create<PushPermission | null>(() => null);
const remember = (permission: PushPermission): void => usePermission.setState(permission, true);

/** Null until known. It is read again whenever the user comes back, perhaps from the system's settings. */
export function usePushPermission(): PushPermission | null {
  useEffect(() => {
    const subscription = appActivity.subscribe(() => void push.permission().then(remember));
    return () => subscription.unsubscribe();
  }, []);
  return usePermission();
}

/** Prompts unless the user has answered before. */
export async function askForPushPermission(): Promise<void> {
  if ((await push.permission()) === 'unasked') remember(await push.requestPermission());
}
