import { budgetGroups, type BudgetGroup } from '@cashflow/core/budgets/overview';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import { firstPeriod } from '@cashflow/core/trends/periods';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useBudgetsIn } from '@/components/budgets/useBudgetsIn';
import { useCanSuggest } from '@/components/budgets/useSuggestions';
import { useOverview } from '@/components/insights/useOverview';
import { useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { atRest } from '@/lib/navigation/rest';

/** Draws nothing. While the user reads Home, it loads the figures of the other two tabs. */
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
  return restingIn === id && <OtherTabs />;
}

function OtherTabs(): ReactNode {
  const ledger = useCurrentLedger();
  const groups = budgetGroups(useBudgets(), useToday(ledger));
  useOverview(ledger, firstPeriod(ledger));
  useCanSuggest();
  return groups.map((group) => <GroupFigures key={group.budgets[0].id} group={group} />);
}

function GroupFigures({ group }: { group: BudgetGroup }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  useBudgetsIn(ledger.id, periodToEdit(group.budgets[0], today), today);
  return null;
}
