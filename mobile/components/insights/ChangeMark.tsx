import type { Direction } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/trends/comparison';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { changeLabel, changeTone } from '@/lib/trends/wording';

interface Props {
  change: Change;
  type: Direction;
  currency: string;
}

/** The sign says what the colour does. */
export function ChangeMark({ change, type, currency }: Props): ReactNode {
  return (
    <Text variant="label" tabular tone={changeTone(change, type)}>
      {changeLabel(change, currency)}
    </Text>
  );
}
