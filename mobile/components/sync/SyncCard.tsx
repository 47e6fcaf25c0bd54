import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';

interface Props {
  title: string;
  badge?: ReactNode;
  lines: string[];
  caption: string;
  /** Why it needs the user. */
  reason?: string;
}

/** One item of the Sync screen. Its children are its buttons. */
export function SyncCard({
  title,
  badge,
  lines,
  caption,
  reason,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {lines.map((line, place) => (
        <Text key={place} selectable>
          {line}
        </Text>
      ))}
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      {reason ? (
        <Text variant="label" tone="expense">
          {reason}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginBottom: SPACE.between },
  heading: { ...WRAPPING_ROW, justifyContent: 'space-between', gap: SPACE.tight },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    marginTop: SPACE.tight,
  },
});
