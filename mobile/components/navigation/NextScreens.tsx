import { budgetGroups, type BudgetGroup } from '@cashflow/core/budgets/overview';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import { firstPeriod } from '@cashflow/core/trends/periods';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { THIS_MONTH, useLedgerFigures } from '@/components/all-ledgers/useLedgerFigures';
import { useBudgetsIn } from '@/components/budgets/useBudgetsIn';
import { useCanSuggest } from '@/components/budgets/useSuggestions';
import { useOverview } from '@/components/insights/useOverview';
import { useMatchingFigures } from '@/components/search/MatchingTotal';
import { useListedMonths } from '@/components/search/MonthStrip';
import { useTransactionPages } from '@/components/transactions/useTransactionPages';
import { useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { logAs } from '@/lib/feedback/errorLog';
import { atRest } from '@/lib/navigation/rest';
import { NO_FILTER } from '@/lib/transactions/filterParams';

/** Draws nothing. While the user reads Home, it loads the figures of the screens that are likely to come next. */
export function NextScreens(): ReactNode {
  const { id } = useCurrentLedger();
  const [restingIn, setRestingIn] = useState<string>();
  useFocusEffect(
    useCallback(() => {
      const cancel = atRest(() => setRestingIn(id));
      return () => {
        cancel();
        setRestingIn(undefined);
      };
    }, [id]),
  );
  return restingIn === id && <TheirFigures />;
}

function TheirFigures(): ReactNode {
  const ledger = useCurrentLedger();
  const groups = budgetGroups(useBudgets(), useToday(ledger));
  useOverview(ledger, firstPeriod(ledger));
  useCanSuggest();
  useTransactionPages(ledger.id, NO_FILTER);
  useMatchingFigures(ledger.id, NO_FILTER);
  useListedMonths(ledger);
  useLedgerFigures(THIS_MONTH);
  // A library's code first runs when it is used, and these two would hold up that tap.
  useEffect(() => {
    Promise.all([import('victory-native'), import('@shopify/flash-list')]).catch(logAs('Load libraries'));
  }, []);
  return groups.map((group) => <GroupFigures key={group.budgets[0].id} group={group} />);
}

function GroupFigures({ group }: { group: BudgetGroup }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  useBudgetsIn(ledger.id, periodToEdit(group.budgets[0], today), today);
  return null;
}
