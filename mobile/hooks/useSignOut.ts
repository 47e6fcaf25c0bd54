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
    const { queue, syncProblem } = device.store.getState();
    const isOnlyCopy = syncProblem?.holdsOnlyCopy === true;
    const agreed =
      (queue.length === 0 && !isOnlyCopy) ||
      (await askToConfirm({
        title: 'Sign out without syncing?',
        message: isOnlyCopy
          ? 'The server may not have your ledgers. Signing out erases them from this device.'
          : `${countOf(queue.length, 'change')} on this device never reached the server, and will be lost.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (!agreed) return;
    await signOut().then(() => router.dismissTo('/'), showError);
  };
}
