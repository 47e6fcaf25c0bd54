import { budgetGroups, type BudgetGroup } from '@cashflow/core/budgets/overview';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import { firstPeriod } from '@cashflow/core/trends/periods';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useBudgetsIn } from '@/components/budgets/useBudgetsIn';
import { useCanSuggest } from '@/components/budgets/useSuggestions';
import { useOverview } from '@/components/insights/useOverview';
import { useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { logAs } from '@/lib/feedback/errorLog';
import { atRest } from '@/lib/navigation/rest';

/** A route's code first runs when it is opened, which would hold up that tap. */
const LIKELY_SCREENS = [
  () => import('@/components/transaction-form/NewTransactionScreen'),
  () => import('@/components/search/TransactionsScreen'),
  () => import('@/components/budgets/BudgetsScreen'),
  () => import('@/components/insights/InsightsScreen'),
  () => import('@/components/category-trend/CategoryScreen'),
  () => import('@/components/settings/SettingsScreen'),
];

async function loadLikelyScreens(): Promise<void> {
  for (const load of LIKELY_SCREENS) {
    await load();
    // A tap can come in between two of them.
    await new Promise((resume) => setTimeout(resume));
  }
}

/** Draws nothing. While the user reads Home, it loads the code and the figures of the screens one tap away. */
export function NextScreens(): ReactNode {
  const { id } = useCurrentLedger();
  const [restingIn, setRestingIn] = useState<string>();
  useEffect(() => atRest(() => void loadLikelyScreens().catch(logAs('Load the next screens'))), []);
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
