import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Slide } from './Slide';

interface Props extends PropsWithChildren {
  enabled: boolean;
  onDelete: () => void;
}

/** A swipe to the left past the red panel's label deletes; a shorter one springs back. The panel fills its parent. */
export function SwipeToDelete({ enabled, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  return (
    <>
      {swiping && (
        <View aria-hidden style={styles.panel}>
          <Icon name="trash-can-outline" tone="onAccent" />
          <Text variant="label" weight="semibold" tone="onAccent">
            Delete
          </Text>
        </View>
      )}
      <Slide enabled={enabled} onAside={setSwiping} onFar={onDelete} style={styles.row}>
        {children}
      </Slide>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: SPACE.card,
    backgroundColor: colors.expense,
  },
  row: { backgroundColor: colors.card },
}));
