import { Portal } from '@gorhom/portal';
import { usePathname } from 'expo-router';
import { useEffect, useId, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { footerStrip } from '@/lib/theme/surfaces';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { IconButton } from './IconButton';
import { ScrolledContext } from './InViewFirst';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** A tall sheet that does not scroll or pad its content, for content with a list of its own. */
  tall?: boolean;
}

const DISMISS_DISTANCE = 80;
const MOTION = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Its content renders in the portal: keep the state of a text input in a component inside the sheet. */
export function Sheet(props: Props): ReactNode {
  // The portal's host adds no keys, so one sheet leaving would remount the next.
  const key = useId();
  const [present, setPresent] = useState(props.open);
  if (props.open && !present) setPresent(true);
  useEffect(() => {
    if (props.open) return;
    const timer = setTimeout(() => setPresent(false), MOTION.duration);
    return () => clearTimeout(timer);
  }, [props.open]);
  return (
    present && (
      <Portal>
        <Layer key={key} {...props} />
      </Portal>
    )
  );
}

function Layer({ open, onClose, title, footer, tall, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [scrolled, setScrolled] = useState(false);
  const pulled = useSharedValue(0);
  const shown = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * 120 + pulled.get() }],
  }));
  useEffect(() => shown.set(withTiming(open ? 1 : 0, MOTION)), [open, shown]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      pulled.set(withTiming(0, { duration: 400 }));
    });

  // The portal outlives the screen that opened the sheet.
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  useEffect(() => {
    if (open && pathname !== openedOn) onClose();
  }, [open, pathname, openedOn, onClose]);

  const content = (
    <View style={[styles.shrinks, tall && { height: height * 0.85 - bottom }]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text variant="title" role="heading" aria-level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {tall ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onScroll={() => setScrolled(true)}
          scrollEventThrottle={100}
        >
          <ScrolledContext value={scrolled}>{children}</ScrolledContext>
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
  return (
    <Animated.View pointerEvents={open ? 'auto' : 'none'} style={[styles.layer, fade]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + 32 }]}>
        <Animated.View style={[styles.panel, { paddingBottom: bottom }, rise]}>
          <Overlay open={open} onDismiss={onClose} label={title}>
            {content}
          </Overlay>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.backdrop },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrinks: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: SPACE.screen + 4,
    paddingRight: SPACE.tight,
  },
  handle: {
    alignSelf: 'center',
    marginTop: 8,
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.muted,
    opacity: 0.35,
  },
  fill: { flex: 1 },
  content: { padding: SPACE.screen, paddingTop: 4, gap: SPACE.between },
  footer: footerStrip(colors),
}));
