import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/lib/feedback/action';
import { SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

export function SectionHeading({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action ? <Button compact kind="text" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...WRAPPING_ROW,
    minHeight: TOUCH,
    alignContent: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACE.tight,
  },
  title: { flexShrink: 1, paddingHorizontal: 4 },
  action: { marginRight: -SPACE.tight },
});
