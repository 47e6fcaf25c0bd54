import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { moneyLabel } from '@/lib/locale/money';
import { COLUMN_WIDTH } from '@/lib/theme/tokens';
import { heroFitting } from '@/lib/theme/typography';
import { Money } from './Money';

/** The margins of a screen and of a card in it. */
const MARGINS = 72;

/** A screen's main amount, as large as fits on one line. */
export function HeroMoney({ style, ...props }: Omit<ComponentProps<typeof Money>, 'variant'>): ReactNode {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - MARGINS;
  const fitting = heroFitting(moneyLabel(props.amountMinor, props.currency, props), room);
  return <Money variant="hero" style={[fitting, style]} {...props} />;
}
