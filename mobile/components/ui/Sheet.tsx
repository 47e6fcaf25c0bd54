import { usePathname } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { IconButton } from './IconButton';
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

/** Its content renders in the portal: keep the state of a text input in a component inside the sheet. */
export function Sheet(props: Props): ReactNode {
  return (
    <Overlay kind="sheet" open={props.open} onDismiss={props.onClose} label={props.title}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ onClose, title, footer, tall, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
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
    if (pathname !== openedOn) onClose();
  }, [pathname, openedOn, onClose]);

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: bottom }, tall && { height: height * 0.85 }, follow]}
    >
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
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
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
  footer: {
    padding: SPACE.screen,
    paddingTop: SPACE.between,
    gap: SPACE.tight,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
