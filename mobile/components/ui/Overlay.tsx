import { Portal } from '@gorhom/portal';
import { memo, useEffect, useId, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { themedStyles } from '@/lib/theme/useColors';
import { useModalBehaviour } from './useModalBehaviour';

interface Props extends PropsWithChildren {
  open: boolean;
  onDismiss: () => void;
  label: string;
  kind: 'sheet' | 'dialog';
}

const DURATION_MS = 200;
const useOpenCount = create(() => 0);

export function useIsOverlayOpen(): boolean {
  return useOpenCount((count) => count > 0);
}

/** What sheets and dialogs share: the portal, the backdrop, the motion and the ways to dismiss them. */
export function Overlay(props: Props): ReactNode {
  // The portal's host adds no keys, so one overlay leaving would remount the next.
  const key = useId();
  const [present, setPresent] = useState(props.open);
  if (props.open && !present) setPresent(true);
  useEffect(() => {
    if (props.open) return;
    const timer = setTimeout(() => setPresent(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, [props.open]);

  return present ? (
    <Portal>
      <Layer key={key} {...props} />
    </Portal>
  ) : null;
}

/** Keeps its last content while it leaves, even when the caller has already let go of the data. */
const Content = memo(
  function Content({ children }: PropsWithChildren<{ frozen: boolean }>) {
    return children;
  },
  (_, next) => next.frozen,
);

function Layer({ open, onDismiss, label, kind, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const panel = useRef<View>(null);
  const shown = useSharedValue(0);
  const travel = kind === 'sheet' ? 120 : 12;
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * travel }],
  }));

  useModalBehaviour(panel, open, onDismiss);
  useEffect(() => {
    shown.set(withTiming(open ? 1 : 0, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
    if (!open) return;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [open, shown]);

  return (
    <View
      aria-hidden={!open}
      style={[StyleSheet.absoluteFill, styles.layer]}
      {...(!open && { inert: true, pointerEvents: 'none' })}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, styles[kind], { paddingTop: top + 32 }]}>
        <Animated.View style={[styles.shrinks, rise]}>
          <View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            tabIndex={-1}
            onAccessibilityEscape={onDismiss}
            style={styles.shrinks}
          >
            <Content frozen={!open}>{children}</Content>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  stage: { flex: 1, pointerEvents: 'box-none' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center', paddingHorizontal: 24 },
  shrinks: { flexShrink: 1 },
}));
