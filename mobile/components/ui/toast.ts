import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Action } from './Button';

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}

function show(type: 'info' | 'error', message: string, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? 7000 : 3000,
  });
}

export function showToast(message: string, action?: Action): void {
  show('info', message, action);
}

export function showError(error: unknown, retry?: () => void): void {
  show('error', messageOf(error), retry && { label: 'Retry', onPress: retry });
}

export function hideToast(): void {
  Toast.hide();
}

export function showUndo(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: 'Undo', onPress: () => void undo().catch(showError) });
}
