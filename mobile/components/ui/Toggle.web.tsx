import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/lib/theme/useColors';

/** Drawn by hand, since in a browser Paper's switch has a grey track whether it is on or off. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, height: 28, padding: 4, borderRadius: 14, backgroundColor: colors.fill },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.muted,
    transitionDuration: '150ms',
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }] },
}));
