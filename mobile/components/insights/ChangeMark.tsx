import type { EntryType } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/trends/comparison';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { changeSize, changeTone } from '@/lib/trends/wording';

interface Props {
  change: Change;
  type: EntryType;
  currency: string;
}

/** "−20%" or "+€40.00". The sign says what the colour does. */
export function ChangeMark({ change, type, currency }: Props): ReactNode {
  const sign = change.differenceMinor > 0 ? '+' : '−';
  return (
    <Text variant="label" tabular tone={changeTone(change, type)}>
      {change.differenceMinor === 0 ? 'No change' : sign + changeSize(change, currency)}
    </Text>
  );
}
