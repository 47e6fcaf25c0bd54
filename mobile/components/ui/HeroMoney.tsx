import type { ComponentProps, ReactNode } from 'react';
import { moneyLabel } from '@/lib/locale/money';
import { textScale } from '@/lib/theme/platformText';
import { Money } from './Money';

/** How many characters of each size fit in a card on the narrowest phone. */
const CAPACITY = [
  ['hero', 12],
  ['figure', 18],
  ['title', 23],
] as const;

/** A screen's main amount, as large as fits on one line. */
export function HeroMoney(props: Omit<ComponentProps<typeof Money>, 'variant'>): ReactNode {
  const length = moneyLabel(props.amountMinor, props.currency, props).length * textScale();
  const [variant] = CAPACITY.find(([, capacity]) => length <= capacity) ?? (['strong'] as const);
  return <Money variant={variant} {...props} />;
}
