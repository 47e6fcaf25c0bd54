import { convertLimit, sameLength } from '@cashflow/core/budgets/cycles';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { amountText } from '@/lib/locale/money';
import { typedCycle, type ParsedBudget, type TypedBudget } from './formRules';

/** While the limit has not been typed over, it follows the length of the period: 100.00 a month becomes 23.00 a week. */
export function useLimitForCycle(
  { control, getValues, setValue }: UseFormReturn<TypedBudget, unknown, ParsedBudget>,
  before: ParsedBudget,
  usualMinor: number,
  currency: string,
): void {
  const [period, days] = useWatch({ control, name: ['period', 'days'] });
  const cycle = typedCycle({ period, days, anchorDate: before.anchorDate });
  const isSame = !cycle || sameLength(cycle, before);
  const limit = amountText(isSame ? before.limitMinor : convertLimit(usualMinor, before, cycle), currency);
  const scope = isSame ? before.scope : 'onward';
  const offered = useRef(limit);
  useEffect(() => {
    if (getValues('limit') === offered.current) setValue('limit', limit);
    offered.current = limit;
    setValue('scope', scope);
  }, [limit, scope, isSame, getValues, setValue]);
}
