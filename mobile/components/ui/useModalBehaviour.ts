import { useLayoutEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { useBackButton } from './useBackButton';

/** While a panel is open, the back button dismisses it. */
export function useModalBehaviour(
  _panel: RefObject<View | null>,
  open: boolean,
  onDismiss: () => void,
): void {
  // Any later, and this could blur an input of the panel that has just focused itself.
  useLayoutEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);
  useBackButton(open, onDismiss);
}
