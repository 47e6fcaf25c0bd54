import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { customText } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { FONTS, type TextVariant, type Weight } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';

const PaperText = customText<TextVariant>();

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
    <PaperText
      variant={variant}
      style={[
        tones[tone],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}

const useTones = themedStyles((colors) => ({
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
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
