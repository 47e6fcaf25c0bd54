import type { Cycle } from '@cashflow/core/budgets/cycles';
import { mayAddBudget } from '@cashflow/core/plans/limits';
import { recentRanges } from '@cashflow/core/trends/limitAdvice';
import { FEWEST_PERIODS_TO_SUGGEST } from '@cashflow/core/trends/suggestions';
import { useState } from 'react';
import { useBudgetable, useBudgets, useDefaultCycle } from '@/hooks/useBudgets';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { loadSuggestions, type SuggestedBudgets } from '@/lib/db/budgetOutlook';
import { wholeSpan } from '@/lib/db/trendQueries';

/** Whether the ledger has enough history to suggest from, and the plan has room. Undefined while it loads. */
export function useCanSuggest(): boolean | undefined {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const cycle = useDefaultCycle();
  const hasRoom = mayAddBudget(ledger.ownerIsPro, useBudgets().length);
  const { data: transactions, error } = useLedgerQuery(ledger.id, ['wholeSpan'], wholeSpan);
  if (transactions === undefined && !error) return undefined;
  return (
    hasRoom &&
    !!transactions &&
    recentRanges(cycle, { today, transactions }).length >= FEWEST_PERIODS_TO_SUGGEST
  );
}

export function useSuggestions(): LedgerResult<SuggestedBudgets & { cycle: Cycle }> {
  const ledger = useCurrentLedger();
  const basis = { cycle: useDefaultCycle(), today: useToday(ledger), currency: ledger.currency };
  // Fixed on opening, so that accepting the set does not ask for another while the screen closes.
  const [candidates] = useState(useBudgetable());
  return useLedgerQuery(
    ledger.id,
    ['suggestedBudgets', candidates, basis],
    async (scope) => ({
      cycle: basis.cycle,
      ...(await loadSuggestions(scope, candidates, basis)),
    }),
    { keepPrevious: true },
  );
}
