import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/lib/theme/useColors';

const MOST_DOTS = 9;

/** With many pages, the dots around the current one. */
export function PageDots({ count, page }: { count: number; page: number }): ReactNode {
  const styles = useStyles();
  const length = Math.min(count, MOST_DOTS);
  const first = Math.min(count - length, Math.max(0, page - Math.floor(MOST_DOTS / 2)));
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length }, (_, offset) => (
        <View key={offset} style={[styles.dot, first + offset === page && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.muted, opacity: 0.35 },
  current: { width: 18, backgroundColor: colors.accent, opacity: 1 },
}));
