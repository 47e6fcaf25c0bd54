import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Small print under a card, on how its figures were reached. */
export function SectionNote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="caption" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { marginTop: -4, paddingHorizontal: 4 } });
