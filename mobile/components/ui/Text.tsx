import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { customText } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { WEIGHTS, type TextVariant, type Weight } from '@/lib/theme/typography';
import { useTones } from '@/lib/theme/useColors';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures that line up or change in place. */
  tabular?: boolean;
}

const PaperText = customText<TextVariant>();

export function Text({ variant, tone, weight, align, tabular, style, ...props }: TextProps): ReactNode {
  const ink = useTones()[tone ?? 'text'];
  const looks = [ink, weight && WEIGHTS[weight], align && styles[align], tabular && styles.tabular, style];
  return <PaperText variant={variant ?? 'body'} style={looks} {...props} />;
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
