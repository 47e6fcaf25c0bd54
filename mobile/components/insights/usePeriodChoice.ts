import type { Rhythm } from '@cashflow/core/ledgers/rhythm';
import { customRangeSchema, firstPeriod, type PeriodChoice } from '@cashflow/core/trends/periods';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The period of the Insights tab. A link can set it with `from` and `to`. */
export function usePeriodChoice(ledger: Rhythm): [PeriodChoice, (choice: PeriodChoice) => void] {
  const { from, to } = useLocalSearchParams();
  // A period is kept for ledgers of the same rhythm, so a trip never opens on a month picked at home.
  const first = firstPeriod(ledger);
  const [picked, setPicked] = useState<Partial<Record<PeriodChoice['kind'], PeriodChoice>>>({});
  const range = customRangeSchema.safeParse({ start: from, end: to }).data;
  function choose(next: PeriodChoice): void {
    setPicked({ ...picked, [first.kind]: next });
    // Left in the address, the link's period would come back on a reload.
    if (range) router.setParams({ from: undefined, to: undefined });
  }
  return [range ? { kind: 'custom', steps: 0, range } : (picked[first.kind] ?? first), choose];
}
