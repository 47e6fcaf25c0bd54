import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import type { Action } from '@/lib/feedback/action';
import { withAlpha } from '@/lib/theme/colors';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends Action {
  kind?: 'filled' | 'tonal' | 'text';
  icon?: string;
  destructive?: boolean;
  compact?: boolean;
  /** Shows a spinner in the label's place, so that nothing moves, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  destructive,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const tone = kind === 'filled' ? 'onAccent' : destructive ? 'expense' : 'accent';
  const backgroundColor = {
    filled: destructive ? colors.expense : colors.accent,
    tonal: destructive ? colors.expenseTint : colors.fill,
    text: 'transparent',
  }[kind];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      rippleColor={withAlpha(colors[tone], 0.16)}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={colors[tone]} style={StyleSheet.absoluteFill} />
        ) : null}
        {icon ? <Icon name={icon} size={20} color={busy ? 'transparent' : colors[tone]} /> : null}
        <Text
          variant={compact ? 'label' : 'strong'}
          weight="semibold"
          tone={tone}
          align="center"
          style={[styles.label, busy && styles.unseen]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: RADIUS,
    paddingHorizontal: 20,
    paddingVertical: SPACE.tight,
    justifyContent: 'center',
  },
  compact: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: SPACE.rowX },
  disabled: { opacity: 0.4 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.tight },
  label: { flexShrink: 1 },
  unseen: { opacity: 0 },
});
