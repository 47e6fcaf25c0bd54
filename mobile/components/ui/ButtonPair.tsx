import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/lib/feedback/action';
import { SPACE } from '@/lib/theme/tokens';
import { Button } from './Button';

/** A footer's main button, with a quieter one before it. They stack when they do not fit. */
export function ButtonPair({ secondary, children }: PropsWithChildren<{ secondary: Action }>): ReactNode {
  return (
    <View style={styles.row}>
      <Button kind="tonal" style={styles.secondary} {...secondary} />
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  secondary: { flexGrow: 1 },
  main: { flexGrow: 6, maxWidth: '100%' },
});
