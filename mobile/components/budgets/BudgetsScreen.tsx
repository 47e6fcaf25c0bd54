import { budgetGroups } from '@cashflow/core/budgets/overview';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty } from '@/components/ui/States';
import { useBudgets } from '@/hooks/useBudgets';
import { useDeviceState } from '@/hooks/useDevice';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { BudgetAlerts } from './BudgetAlerts';
import { BudgetGroupSection } from './BudgetGroupSection';
import { IdleBudgets } from './IdleBudgets';
import { openNewBudget } from './navigation';

export function BudgetsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const budgets = useBudgets();
  const editable = !useReadOnlyReason(ledger);
  const syncing = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const groups = budgetGroups(budgets, today);
  const onPress = (): void => openNewBudget();

  return (
    <Screen
      title="Budgets"
      accessory={<LedgerPill />}
      add={editable && budgets.length > 0 && { label: 'Add budget', onPress }}
    >
      <ReadOnlyNotice />
      <BudgetAlerts />
      {budgets.length === 0 && syncing && <Skeleton height={124} />}
      {budgets.length === 0 && !syncing && (
        <Card>
          <Empty
            icon="target"
            title="No budgets yet"
            message={
              editable
                ? 'Give a category a limit for each month, week or pay period, and see what is left as you spend.'
                : 'Budgets set in this ledger will appear here.'
            }
            action={editable ? { label: 'Add budget', onPress } : undefined}
          />
        </Card>
      )}
      {groups.map((group) => (
        <BudgetGroupSection key={`${group.budgets[0].id} ${group.current.start}`} group={group} />
      ))}
      {groups.length > 0 && <Note>The mark on a bar is where even spending would be today.</Note>}
      <IdleBudgets />
    </Screen>
  );
}
