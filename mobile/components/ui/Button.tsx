import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton, TouchableRipple } from 'react-native-paper';
import type { Action } from '@/lib/feedback/action';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { fitsOneLine, TYPE, WEIGHTS } from '@/lib/theme/typography';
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

const MODES = { filled: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

export function Button(props: Props): ReactNode {
  const { kind = 'filled', label, icon, compact, busy, disabled, onPress } = props;
  const colors = useColors();
  const [strong, soft] = props.destructive
    ? [colors.expense, colors.expenseTint]
    : [colors.accent, colors.fill];
  const ink = kind === 'filled' ? colors.onAccent : strong;
  const backgroundColor = { filled: strong, tonal: soft, text: 'transparent' }[kind];
  const size = compact ? styles.compact : styles.regular;
  const control = {
    accessibilityLabel: props['aria-label'] ?? label,
    disabled: disabled || busy,
    onPress: () => onPress(),
  };
  const mark = (color: string): ReactNode =>
    icon && <Icon name={icon} size={20} color={busy ? 'transparent' : color} />;
  const labelStyle = [compact && [TYPE.label, WEIGHTS.semibold], styles.label, busy && styles.unseen];

  return (
    <View aria-busy={busy} style={props.style}>
      {!fitsOneLine(label) ? (
        <TouchableRipple
          borderless
          role="button"
          {...control}
          style={[size, styles.wrapping, { backgroundColor }, disabled && styles.dimmed]}
        >
          <>
            {mark(ink)}
            <Text variant="strong" align="center" style={[labelStyle, { color: ink }]}>
              {label}
            </Text>
          </>
        </TouchableRipple>
      ) : (
        <PaperButton
          {...control}
          mode={MODES[kind]}
          compact={compact}
          icon={icon && (({ color }) => mark(color))}
          textColor={ink}
          buttonColor={backgroundColor}
          style={busy && { backgroundColor }}
          contentStyle={size}
          labelStyle={labelStyle}
        >
          {label}
        </PaperButton>
      )}
      {busy && <ActivityIndicator aria-hidden size={18} color={ink} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** A footer's main button, with a quieter one before it. They stack when they do not fit. */
export function ButtonPair({ secondary, children }: PropsWithChildren<{ secondary: Action }>): ReactNode {
  return (
    <View style={styles.pair}>
      <Button kind="tonal" style={styles.secondary} {...secondary} />
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: 50 },
  compact: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  wrapping: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.rowX,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS,
  },
  unseen: { opacity: 0 },
  dimmed: { opacity: 0.4 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  secondary: { flexGrow: 1 },
  main: { flexGrow: 6, maxWidth: '100%' },
});
