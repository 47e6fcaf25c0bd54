import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/lib/theme/tokens';
import { TYPE_NAMES } from '@/lib/trends/wording';

/** Says where the category sits, and leads up to all of them. */
export function Breadcrumb({ ledger, type }: { ledger: Ledger; type: Direction }): ReactNode {
  return (
    <Touchable onPress={() => router.dismissTo('/insights')} style={styles.trail}>
      <Icon name={ledger.icon} color={ledger.color} size={16} />
      <Text variant="label" tone="muted" style={styles.words}>
        {`${ledger.name} › `}
        <Text variant="label" weight="semibold" tone="accent">
          All {TYPE_NAMES[type].toLowerCase()}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trail: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginBottom: -8,
  },
  words: { flexShrink: 1 },
});
