import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHasLasted } from '@/hooks/useHasLasted';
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
  const isStill = useReducedMotion();
  if (!useHasLasted(PULSE_AFTER_MS) || isStill) return <View aria-hidden aria-busy style={style} />;
  return <Animated.View aria-hidden aria-busy style={[style, PULSE]} />;
}

const useStyles = themedStyles(({ fill }) => ({
  block: { borderRadius: RADIUS, backgroundColor: fill, opacity: FAINTEST },
}));
