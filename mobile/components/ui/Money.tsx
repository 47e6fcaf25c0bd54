import type { MoneyStyle } from '@cashflow/core/money/format';
import type { ReactNode } from 'react';
import { moneyLabel } from '@/lib/locale/money';
import type { Tone } from '@/lib/theme/colors';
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
