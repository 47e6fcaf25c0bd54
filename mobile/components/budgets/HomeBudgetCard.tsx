import { budgetState } from '@cashflow/core/budgets/overview';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgets, useBudgetLook, useCurrentProgress, useForecasts } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, isOver, percentLabel, runsOutLabel } from '@/lib/budgets/wording';
import { SPACE } from '@/lib/theme/tokens';
import { BudgetAlerts } from './BudgetAlerts';
import { BudgetBar } from './BudgetBar';
import { BudgetName } from './BudgetName';
import { openBudgetTrend, openNewBudget } from './navigation';
import { Spread } from './Spread';

const BARS = 3;
const BAR_ROW_HEIGHT = 55;

/** Zero when no budget is running. */
export function useBudgetBarsHeight(): number {
  const today = useToday(useCurrentLedger());
  const running = useBudgets().filter((budget) => budgetState(budget, today) === 'running');
  return Math.min(running.length, BARS) * BAR_ROW_HEIGHT;
}

/** The fullest budgets, under any open alert. */
export function HomeBudgetCard(): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const lookOf = useBudgetLook();
  const budgets = useBudgets();
  const editable = !useReadOnlyReason(ledger);
  const { data, error } = useCurrentProgress();
  const forecasts = useForecasts(!!data?.length);
  const barsHeight = useBudgetBarsHeight();

  // The whole of a trip has its total budget, so it is not asked for a monthly one.
  if (budgets.length === 0 && editable && ledger.rhythm !== 'whole') {
    return (
      <Group>
        <Row
          icon="target"
          title="Set a budget"
          subtitle="See what is left to spend"
          onPress={openNewBudget}
        />
      </Group>
    );
  }
  if (barsHeight === 0) return null;

  const rows = data?.slice(0, BARS).map(({ budget, period }) => {
    const category = lookOf(budget.categoryId);
    const forecast = forecasts[budget.id];
    const runsOut = forecast && runsOutLabel(forecast, today);
    const figures = [balanceLabel(period, ledger.currency, false), percentLabel(period)].filter(Boolean);
    return (
      <Touchable
        key={budget.id}
        feedback="shade"
        aria-label={`Budget for ${category.name}, ${[...figures, runsOut].filter(Boolean).join(', ')}`}
        onPress={() => openBudgetTrend(budget)}
        style={styles.row}
      >
        <Spread>
          <BudgetName category={category} />
          <Text tabular variant="label" tone={isOver(period) ? 'expense' : 'muted'} style={styles.figures}>
            {figures.join(' · ')}
          </Text>
        </Spread>
        <BudgetBar
          label={`${category.name} budget`}
          usage={period}
          forecast={forecast}
          alertPercent={budget.alertPercent}
        />
        {runsOut ? (
          <Text variant="caption" tone="warning">
            {runsOut}
          </Text>
        ) : null}
      </Touchable>
    );
  });

  return (
    <>
      <SectionHeading
        title="Budgets"
        action={{ label: 'All budgets', onPress: () => router.navigate('/budgets') }}
      />
      <BudgetAlerts />
      {error ? <Failure error={error} /> : null}
      {rows ? <Group>{rows}</Group> : !error && <Skeleton height={barsHeight} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.card, paddingVertical: 10, gap: 6 },
  figures: { alignSelf: 'center' },
});
