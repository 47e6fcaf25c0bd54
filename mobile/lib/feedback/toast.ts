import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Action } from './action';
import { logError } from './errorLog';

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}

let lastType: 'info' | 'error' = 'info';

function show(type: typeof lastType, message: string, action?: Action): void {
  lastType = type;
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
  // Text is advice that the app wrote for the user, and not a failure.
  if (typeof error !== 'string') logError('Shown to the user', error);
  show('error', messageOf(error), retry && { label: 'Retry', onPress: retry });
}

export function hideToast(): void {
  Toast.hide();
}

/** For a new attempt, which the last one's error no longer describes. An offer to undo stays. */
export function hideError(): void {
  if (lastType === 'error') Toast.hide();
}

export function showUndo(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: 'Undo', onPress: () => void undo().catch(showError) });
}
