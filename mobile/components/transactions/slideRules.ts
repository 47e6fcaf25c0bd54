import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SlideProps extends PropsWithChildren {
  enabled: boolean;
  /** True from the start of a slide until the view is back in its place. */
  onAside: (isAside: boolean) => void;
  /** The finger let go past `SLIDE.far`. */
  onFar: () => void;
  style: StyleProp<ViewStyle>;
}

/** In points: leftwards to start, up or down to be a scroll instead, and leftwards to count. */
export const SLIDE = { startsAt: 16, scrollsAt: 12, far: 110, returnMs: 160 };
