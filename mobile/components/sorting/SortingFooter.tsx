import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMerchantName } from '@/hooks/useMerchants';
import { SPACE } from '@/lib/theme/tokens';
import type { Sorting } from './useSorting';

interface Props {
  ledgerId: string;
  last: Sorting['last'];
  onUndo: () => void;
  onSkip?: () => void;
}

/** What the last tap did, with the way back. A toast would lie on the categories. */
export function SortingFooter({ ledgerId, last, onUndo, onSkip }: Props): ReactNode {
  const name = useMerchantName(last?.merchant.sample ?? { ledgerId, merchantKey: null, merchantName: null });
  return (
    <View style={styles.bar}>
      {last && <IconButton icon="undo" label="Undo" onPress={onUndo} />}
      <View role="status" style={styles.words}>
        {last && (
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {name}
          </Text>
        )}
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {last?.message ?? 'One tap files them all, and later ones too.'}
        </Text>
      </View>
      {onSkip && <Button compact kind="tonal" label="Skip" onPress={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  words: { flex: 1 },
});
