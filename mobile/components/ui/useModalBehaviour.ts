import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** While a panel is open, the back button dismisses it. */
export function useModalBehaviour(
  _panel: RefObject<View | null>,
  open: boolean,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!open) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [open]);
}
