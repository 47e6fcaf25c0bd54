import { budgetGroups } from '@cashflow/core/budgets/overview';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { SyncStoppedBanner } from '@/components/sync/SyncBanners';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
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
import { openBudgetGrid, openNewBudget, openSuggestedBudgets } from './navigation';
import { useCanSuggest } from './useSuggestions';

const ADD = { label: 'Add budget', onPress: () => openNewBudget() };
const HISTORY = { icon: 'view-grid-outline', label: 'Budget history', onPress: openBudgetGrid };

export function BudgetsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const budgets = useBudgets();
  const editable = !useReadOnlyReason(ledger);
  const syncing = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const groups = budgetGroups(budgets, today);
  const canSuggest = useCanSuggest();
  // The first button must not change under a finger.
  const isLoading = syncing || canSuggest === undefined;

  return (
    <Screen
      title="Budgets"
      accessory={<LedgerPill />}
      add={editable && budgets.length > 0 && ADD}
      actions={[budgets.length > 0 && { ...HISTORY, label: 'Every budget in every period' }]}
    >
      <SyncStoppedBanner ledgerId={ledger.id} />
      <ReadOnlyNotice />
      <BudgetAlerts />
      {budgets.length === 0 && isLoading && <Skeleton height={124} />}
      {budgets.length === 0 && !isLoading && (
        <Card>{editable ? <FirstBudget canSuggest={canSuggest} /> : <NoBudgets />}</Card>
      )}
      {groups.map((group, index) => (
        <BudgetGroupSection
          key={`${group.budgets[0].id} ${group.current.start}`}
          group={group}
          isFirst={index === 0}
        />
      ))}
      {groups.length > 0 && (
        <Note>
          The mark on a bar is where even spending would be today, with regular payments allowed for.
        </Note>
      )}
      {budgets.length > 0 && (
        <Group>
          <Row
            icon={HISTORY.icon}
            title={HISTORY.label}
            subtitle="Every budget in every period"
            onPress={HISTORY.onPress}
          />
          {canSuggest && editable && (
            <Row
              icon="auto-fix"
              title="Suggested budgets"
              subtitle="Limits from your own spending"
              onPress={openSuggestedBudgets}
            />
          )}
        </Group>
      )}
      <IdleBudgets />
    </Screen>
  );
}

function NoBudgets(): ReactNode {
  return (
    <Empty icon="target" title="No budgets yet" message="Budgets set in this ledger will appear here." />
  );
}

function FirstBudget({ canSuggest }: { canSuggest: boolean }): ReactNode {
  return (
    <Empty
      icon="target"
      title="No budgets yet"
      {...(canSuggest
        ? {
            message:
              'Start from what you really spend: a limit for each main category, and how it would have held.',
            action: { label: 'Suggest budgets', onPress: openSuggestedBudgets },
            secondary: ADD,
          }
        : {
            message:
              'Give a category, or all spending, a limit for each month, week or pay period, and see what is left as you spend.',
            action: ADD,
          })}
    />
  );
}
