import { memo, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useModalBehaviour } from './useModalBehaviour';

interface Props extends PropsWithChildren {
  open: boolean;
  onDismiss: () => void;
  label: string;
}

const useOpenCount = create(() => 0);

export function useIsOverlayOpen(): boolean {
  return useOpenCount((count) => count > 0);
}

/** What sheets and dialogs share: they hold the focus, and Back or Escape dismisses them. */
export function Overlay({ open, onDismiss, label, children }: Props): ReactNode {
  const panel = useRef<View>(null);
  useModalBehaviour(panel, open, onDismiss);
  useEffect(() => {
    if (!open) return;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [open]);
  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={!open}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={{ flexShrink: 1 }}
      {...(!open && { inert: true, pointerEvents: 'none' })}
    >
      <Content frozen={!open}>{children}</Content>
    </View>
  );
}

/** Keeps its last content while it leaves, even when the caller has already let go of the data. */
const Content = memo(
  function Content({ children }: PropsWithChildren<{ frozen: boolean }>) {
    return children;
  },
  (_, next) => next.frozen,
);
