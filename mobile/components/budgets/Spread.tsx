import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';

/** Two texts at either end of a line. The second drops below when they do not fit. */
export function Spread({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.between,
  },
});
