import { useEffect, useState, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

/** Most waits are shorter, and starting an animation would only add to them. */
const PULSE_AFTER_MS = 800;
const FAINTEST = 0.4;
const PULSE = {
  animationName: { from: { opacity: FAINTEST }, to: { opacity: 1 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Holds the place of something that is loading. */
export function Skeleton({ height, width = '100%' }: { height: number; width?: DimensionValue }): ReactNode {
  const style = [useStyles().block, { height, width }];
  const [pulsing, setPulsing] = useState(false);
  const isStill = useReducedMotion();
  useEffect(() => {
    const timer = setTimeout(() => setPulsing(!isStill), PULSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isStill]);
  if (pulsing) return <Animated.View aria-hidden aria-busy style={[style, PULSE]} />;
  return <View aria-hidden aria-busy style={style} />;
}

const useStyles = themedStyles(({ fill }) => ({
  block: { borderRadius: RADIUS, backgroundColor: fill, opacity: FAINTEST },
}));
