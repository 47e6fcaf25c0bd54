import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  caption?: string;
  /** Completes "Previous …" and "Next …". */
  unit?: string;
  /** An arrow without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
}

const arrow = (icon: string, label: string, step?: () => void): ReactNode => (
  <IconButton icon={icon} label={label} disabled={!step} onPress={() => step?.()} />
);

export function Stepper({ label, caption, unit = 'period', onPrevious, onNext }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {arrow('chevron-left', `Previous ${unit}`, onPrevious)}
      <View aria-live="polite" style={styles.middle}>
        <Text variant="heading" align="center">
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted" align="center">
            {caption}
          </Text>
        ) : null}
      </View>
      {arrow('chevron-right', `Next ${unit}`, onNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1 },
});
