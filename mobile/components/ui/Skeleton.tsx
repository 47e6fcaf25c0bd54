import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

/** Holds the place of something that is loading. */
export function Skeleton({ height, width = '100%' }: { height: number; width?: DimensionValue }): ReactNode {
  const { fill } = useColors();
  const opacity = useSharedValue(0.4);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View
      aria-hidden
      aria-busy
      style={[{ height, width, borderRadius: RADIUS, backgroundColor: fill }, pulse]}
    />
  );
}
