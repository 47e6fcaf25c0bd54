import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export interface RevealProps extends ViewProps {
  /** The motion plays again when this changes. */
  subject: string;
  from: { translateY?: number; scaleY?: number; degrees?: number };
}

/** Moves into place from a shifted, squashed or turned start. It is in place at once where motion is reduced. */
export function Reveal({ subject, from, style, ...props }: RevealProps): ReactNode {
  const { translateY = 0, scaleY = 1, degrees = 0 } = from;
  const left = useSharedValue(1);
  useEffect(() => {
    left.set(1);
    left.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [left, subject]);
  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateY: translateY * left.get() },
      { scaleY: 1 + (scaleY - 1) * left.get() },
      { rotate: `${degrees * left.get()}deg` },
    ],
  }));
  return <Animated.View style={[style, moving]} {...props} />;
}
