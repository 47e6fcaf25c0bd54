import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

export interface FadeProps extends ViewProps {
  shown: boolean;
}

/** A view that fades in and out, and keeps its place. */
export function Fade({ shown, style, ...props }: FadeProps): ReactNode {
  const fading = { transitionProperty: 'opacity', transitionDuration: 150, opacity: Number(shown) } as const;
  return <Animated.View style={[style, fading]} {...props} />;
}
