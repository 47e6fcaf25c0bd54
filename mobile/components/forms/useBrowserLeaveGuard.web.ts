import { useEffect } from 'react';
import { goBack } from '@/lib/navigation/goBack';

/** The browser's Back bypasses the navigator. While `active` it is handed to it, so that a screen can hold it up. */
export function useBrowserBack(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        goBack();
      },
      { signal: listening.signal },
    );
    return () => listening.abort();
  }, [active]);
}

/** For unsaved work: Back goes to the navigator, and Reload asks first. */
export function useBrowserLeaveGuard(active: boolean): void {
  useBrowserBack(active);
  useEffect(() => {
    if (!active) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
}
