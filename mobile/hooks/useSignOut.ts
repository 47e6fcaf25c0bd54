import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { signOut } from '@/lib/session/signIn';
import { useDevice } from './useDevice';

/** Signs out, after asking when that would drop changes which the server does not have. */
export function useSignOut(): () => Promise<void> {
  const device = useDevice();
  return async () => {
    const unsynced = device.store.getState().queue.length;
    const agreed =
      unsynced === 0 ||
      (await askToConfirm({
        title: 'Sign out without syncing?',
        message: `${countOf(unsynced, 'change')} on this device never reached the server, and will be lost.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (!agreed) return;
    await signOut().then(() => router.dismissTo('/'), showError);
  };
}
