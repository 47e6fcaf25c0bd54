import { useEffect } from 'react';
import { goBack } from '@/lib/navigation/goBack';

/** The browser's Back and Reload bypass the navigator. Back is handed to it, and Reload asks first. */
export function useBrowserLeaveGuard(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        goBack();
      },
      { signal },
    );
    return () => listening.abort();
  }, [active]);
}
