import type { MoneyStyle } from '@cashflow/core/money/format';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { moneyLabel } from '@/lib/locale/money';
import type { Tone } from '@/lib/theme/colors';
import { COLUMN_WIDTH } from '@/lib/theme/tokens';
import { heroFitting } from '@/lib/theme/typography';
import { Text, type TextProps } from './Text';

interface Props extends MoneyStyle, Omit<TextProps, 'tone' | 'children'> {
  amountMinor: number;
  currency: string;
  /** `sign` is green above zero and red below. */
  tone?: Tone | 'sign';
}

export function Money({ amountMinor, currency, signed, whole, tone, ...props }: Props): ReactNode {
  const signTone = amountMinor === 0 ? 'text' : amountMinor > 0 ? 'income' : 'expense';
  return (
    <Text variant="strong" weight="bold" tabular tone={tone === 'sign' ? signTone : tone} {...props}>
      {moneyLabel(amountMinor, currency, { signed, whole })}
    </Text>
  );
}

/** The margins of a screen and of a card in it. */
const MARGINS = 72;

/** A screen's main amount, as large as fits on one line. */
export function HeroMoney({ style, ...props }: Omit<Props, 'variant'>): ReactNode {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - MARGINS;
  const fitting = heroFitting(moneyLabel(props.amountMinor, props.currency, props), room);
  return <Money variant="hero" style={[fitting, style]} {...props} />;
}
