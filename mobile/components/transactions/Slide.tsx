import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SLIDE, type SlideProps } from './slideRules';

/** Follows a finger to the left, and springs back. */
export function Slide({ enabled, onAside, onFar, style, children }: SlideProps): ReactNode {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-SLIDE.startsAt)
    .failOffsetY([-SLIDE.scrollsAt, SLIDE.scrollsAt])
    .onStart(() => scheduleOnRN(onAside, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX < -SLIDE.far) scheduleOnRN(onFar);
      offset.set(withTiming(0, { duration: SLIDE.returnMs }, () => scheduleOnRN(onAside, false)));
    });
  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[style, slide]}>{children}</Animated.View>
    </GestureDetector>
  );
}
