import { customRangeSchema, type PeriodChoice } from '@cashflow/core/trends/periods';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

const FIRST_PERIOD: PeriodChoice = { kind: 'month', steps: 0 };

/** The period of the Insights tab. A link can set it with `from` and `to`. */
export function usePeriodChoice(): [PeriodChoice, (choice: PeriodChoice) => void] {
  const { from, to } = useLocalSearchParams();
  const [picked, setPicked] = useState(FIRST_PERIOD);
  const range = customRangeSchema.safeParse({ start: from, end: to }).data;
  function choose(next: PeriodChoice): void {
    setPicked(next);
    // Left in the address, the link's period would come back on a reload.
    if (range) router.setParams({ from: undefined, to: undefined });
  }
  return [range ? { kind: 'custom', steps: 0, range } : picked, choose];
}
