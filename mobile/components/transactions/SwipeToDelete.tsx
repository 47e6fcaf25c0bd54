import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

interface Props {
  enabled: boolean;
  onDelete: () => void;
  /** A browser reports the end of a swipe as a click too, which the row ignores while `isAside`. */
  children: (isAside: () => boolean) => ReactNode;
}

const DELETE_DISTANCE = 110;

/** A swipe to the left past the red panel's label deletes; a shorter one springs back. */
export function SwipeToDelete({ enabled, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setSwiping, false)));
    });

  return (
    <View>
      {swiping && (
        <View aria-hidden style={styles.panel}>
          <Icon name="trash-can-outline" tone="onAccent" />
          <Text variant="label" weight="semibold" tone="onAccent">
            Delete
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, slide]}>{children(() => offset.get() !== 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: SPACE.card,
    backgroundColor: colors.expense,
  },
  row: { backgroundColor: colors.card },
}));
