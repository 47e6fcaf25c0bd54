import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { FadeProps } from './Fade';

/** The browser runs the transition itself, so a plain view does. */
export function Fade({ shown, style, ...props }: FadeProps): ReactNode {
  return <View style={[style, styles.fading, !shown && styles.unseen]} {...props} />;
}

const styles = StyleSheet.create({
  fading: { transitionProperty: 'opacity', transitionDuration: '150ms' } as ViewStyle,
  unseen: { opacity: 0 },
});
