import type { Push, PushPermission } from './pushTypes';

let onOpen: ((ledgerId: string) => void) | undefined;

// Safari on an iPhone has no Notification until the app is added to the home screen.
async function permission(): Promise<PushPermission> {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const push: Push = {
  permission,
  async requestPermission() {
    if (typeof Notification !== 'undefined') await Notification.requestPermission();
    return permission();
  },
  register(listener) {
    onOpen = listener;
    // The service worker reports a tap on a notification that it showed.
    const onMessage = ({ data }: MessageEvent<{ alertLedgerId?: unknown } | null>): void => {
      if (typeof data?.alertLedgerId === 'string') listener(data.alertLedgerId);
    };
    navigator.serviceWorker?.addEventListener('message', onMessage);
    navigator.serviceWorker?.startMessages();
    return () => {
      navigator.serviceWorker?.removeEventListener('message', onMessage);
      onOpen = undefined;
    };
  },
  async show({ id, ledgerId, title, body }) {
    // Phone browsers show notifications only through a service worker. The development server has none.
    const registration = await navigator.serviceWorker?.getRegistration();
    if (registration?.active)
      return registration.showNotification(title, { body, tag: id, data: { ledgerId } });
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onOpen?.(ledgerId);
    };
  },
};
