import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { CategoryLook } from '@/hooks/useCategoryLook';
import { SPACE } from '@/lib/theme/tokens';

export function BudgetName({ category }: { category: CategoryLook }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: category.color }]} />
      <Text variant="strong" style={styles.name}>
        {category.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  name: { flexShrink: 1, minWidth: 0 },
});
