import { customRangeSchema, type PeriodChoice } from '@cashflow/core/trends/periods';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The period of the Insights tab. A link can set it with `from` and `to`. */
export function usePeriodChoice(): [PeriodChoice, (choice: PeriodChoice) => void] {
  const { from, to } = useLocalSearchParams();
  const link = `${from} ${to}`;
  const [picked, setPicked] = useState<{ link: string; choice: PeriodChoice }>();
  const range = customRangeSchema.safeParse({ start: from, end: to }).data;
  const linked: PeriodChoice = range ? { kind: 'custom', steps: 0, range } : { kind: 'month', steps: 0 };
  const choice = picked && (picked.link === link || !range) ? picked.choice : linked;
  return [choice, (next) => setPicked({ link, choice: next })];
}
