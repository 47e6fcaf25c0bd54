import type { Push, PushPermission } from './pushTypes';

let onOpen: ((ledgerId: string) => void) | undefined;

// Safari on an iPhone has no Notification at all.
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
    return () => {
      onOpen = undefined;
    };
  },
  async show({ id, ledgerId, title, body }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onOpen?.(ledgerId);
    };
  },
};
