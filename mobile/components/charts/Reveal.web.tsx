import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { RevealProps } from './Reveal';

const MOTION = { duration: 260, easing: 'cubic-bezier(0.33, 1, 0.68, 1)' };

/** The browser plays this itself. Reanimated would repaint the chart every frame, on the thread that draws the rest. */
export function Reveal({ subject, from, ...props }: RevealProps): ReactNode {
  const { translateY = 0, scaleY = 1, degrees = 0 } = from;
  const start = `translateY(${translateY}px) scaleY(${scaleY}) rotate(${degrees}deg)`;
  const view = useRef<View>(null);
  const isStill = useReducedMotion();
  useLayoutEffect(() => {
    if (!isStill) (view.current as unknown as Element).animate({ transform: [start, 'none'] }, MOTION);
  }, [subject, start, isStill]);
  return <View ref={view} {...props} />;
}
