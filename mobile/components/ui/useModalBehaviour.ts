import { useEffect, useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** While a panel is open, the back button dismisses it. */
export function useModalBehaviour(
  _panel: RefObject<View | null>,
  open: boolean,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss);
  // Any later, and this could blur an input of the panel that has just focused itself.
  useLayoutEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);
  useEffect(() => {
    if (!open) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [open]);
}
