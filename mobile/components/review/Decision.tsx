import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Action } from '@/lib/feedback/action';
import { SPACE } from '@/lib/theme/tokens';

interface Props {
  /** Tells a screen reader which row the buttons belong to. */
  about: string;
  no?: Action;
  yes?: Action;
}

/** The answers under a row that waits for the user. */
export function Decision({ about, no, yes }: Props): ReactNode {
  return (
    <View style={styles.actions}>
      {no && <Button compact kind="text" aria-label={`${no.label} ${about}`} {...no} />}
      {yes && <Button compact kind="tonal" icon="check" aria-label={`${yes.label} ${about}`} {...yes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.rowX,
    paddingBottom: SPACE.rowY,
  },
});
