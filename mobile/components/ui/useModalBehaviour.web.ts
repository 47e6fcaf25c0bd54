import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const openPanels: HTMLElement[] = [];

/** While a panel is open it holds the focus, and Escape dismisses the topmost one. */
export function useModalBehaviour(panel: RefObject<View | null>, open: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    if (!open) return;
    const element = panel.current as unknown as HTMLElement;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && openPanels.at(-1) === element) dismiss();
    };
    openPanels.push(element);
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    // Captured, since text inputs stop their key events.
    document.addEventListener('keydown', onKey, true);
    return () => {
      document.removeEventListener('keydown', onKey, true);
      openPanels.splice(openPanels.indexOf(element), 1);
      // The opener is inert until the next render.
      requestAnimationFrame(() => {
        const unclaimed =
          document.activeElement === document.body || element.contains(document.activeElement);
        if (unclaimed) opener?.focus({ preventScroll: true });
      });
    };
  }, [open, opener, panel]);
}
