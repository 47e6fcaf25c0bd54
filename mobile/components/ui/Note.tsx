import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Text } from './Text';

/** A quiet line of explanation beside a card. */
export function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.rowX },
});
