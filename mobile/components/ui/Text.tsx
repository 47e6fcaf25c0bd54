import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { FONTS, TYPE, type TextVariant, type Weight } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures that line up or change in place. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      style={[
        TYPE[variant],
        tones[tone],
        weight && styles[weight],
        styles[align ?? 'left'],
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
}

export const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  income: { color: colors.income },
  expense: { color: colors.expense },
  warning: { color: colors.warning },
}));

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
