import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';

/** A line under a row, which says what would become of it or asks about it. */
export function Remark({ icon, text, asks }: { icon: string; text: string; asks?: boolean }): ReactNode {
  const tone = asks ? 'warning' : 'muted';
  return (
    <View style={styles.remark}>
      <Icon name={asks ? 'help-circle-outline' : icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.rowX,
    paddingBottom: SPACE.tight,
  },
  words: { flex: 1 },
});
