import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" variant="label" tone="expense">
      {message}
    </Text>
  ) : null;
}

/** A label above any control, with its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldLabels>): ReactNode {
  return (
    <View style={styles.frame}>
      <Text variant="label" tone={error ? 'expense' : 'muted'}>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface ValueProps {
  text?: string;
  placeholder?: string;
  leading?: ReactNode;
  icon?: string;
}

/** The value of a field that opens a picker. */
export function FieldValue({ text, placeholder, leading, icon = 'chevron-down' }: ValueProps): ReactNode {
  return (
    <View style={styles.value}>
      {leading}
      <Text
        variant="input"
        tone={text ? 'text' : 'muted'}
        weight={text ? 'medium' : 'regular'}
        style={styles.text}
      >
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={20} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.rowX, paddingVertical: SPACE.rowY, gap: 4 },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, minHeight: 24 },
  text: { flex: 1 },
});
