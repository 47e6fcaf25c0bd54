import { editBudgetChanges } from '@cashflow/core/budgets/edits';
import { isBlank, recentRecord } from '@cashflow/core/budgets/history';
import { budgetOfCategory, budgetState } from '@cashflow/core/budgets/overview';
import { standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBudgetHistories, useBudgets, useBudgetWrite } from '@/hooks/useBudgets';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, cycleLabel } from '@/lib/budgets/wording';
import { showError } from '@/lib/feedback/toast';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { KeptStrip } from './KeptStrip';
import { openBudgetForm, openNewBudget } from './navigation';
import { PeriodRow } from './PeriodRow';

const FIRST_ROWS = 6;
const MORE_ROWS = 12;

/** For a category's screen. Without a budget, it offers to set one. */
export function BudgetHistorySection(props: { categoryId: string; budgetId?: string }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const category = useBook(ledger.id).categoriesById.get(props.categoryId);
  const budget = budgetOfCategory(useBudgets(), props.categoryId, today, props.budgetId);

  if (budget) {
    const edit = { label: 'Edit budget', onPress: () => openBudgetForm(budget) };
    return (
      <>
        <SectionHeading title="Budget history" action={editable ? edit : undefined} />
        <StateNotice budget={budget} />
        <Periods key={budget.id} budget={budget} />
      </>
    );
  }
  if (!editable || category?.kind !== 'expense' || category.archived) return null;
  return (
    <Group>
      <Row
        icon="target"
        title="Set a budget"
        subtitle={`Track ${category.name} against a limit`}
        onPress={() => openNewBudget(category.id)}
      />
    </Group>
  );
}

function StateNotice({ budget }: { budget: BudgetTimeline }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const write = useBudgetWrite();
  const state = budgetState(budget, today);

  if (state === 'stopped') {
    const resume = (): void =>
      void write((clock) => editBudgetChanges(budget, { active: true }, clock)).catch(showError);
    return (
      <Banner
        icon="pause-circle-outline"
        message="This budget is stopped."
        action={editable ? { label: 'Resume', onPress: resume } : undefined}
      />
    );
  }
  const from = standingDate(budget, today);
  if (from === today) return null;
  const terms = standingTerms(budget, today);
  const coming = `${moneyLabel(terms.limitMinor, ledger.currency)} ${cycleLabel(terms).toLowerCase()}`;
  const when = `${state === 'upcoming' ? 'Starts' : 'A new cycle starts'} ${dateLabel(from)}`;
  return <Banner icon="calendar-arrow-right" message={`${when}: ${coming}.`} />;
}

function Periods({ budget }: { budget: BudgetTimeline }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const [shown, setShown] = useState(FIRST_ROWS);
  const { data, error } = useBudgetHistories([budget], { start: budget.start, end: today });
  if (error) return <Failure error={error} />;
  if (!data) return <Skeleton height={180} />;

  const periods = data.histories[0]?.periods ?? [];
  const record = recentRecord(periods, today, data.firstTransactionDate);
  // With rollover a blank period hands on its limit, so it is listed to account for what is carried.
  const newestFirst = periods
    .filter((each) => each.end >= today || each.rollover || !isBlank(each, data.firstTransactionDate))
    .reverse();
  if (newestFirst.length === 0) return null;

  return (
    <Group>
      {record.periods.length > 0 && (
        <View style={styles.record}>
          <View>
            <Text variant="title">
              Kept {record.kept} of {record.periods.length}
            </Text>
            <Text variant="caption" tone="muted">
              {balanceLabel(record.total, ledger.currency, true)} in total
            </Text>
          </View>
          <KeptStrip periods={record.periods} />
        </View>
      )}
      {newestFirst.slice(0, shown).map((period) => (
        <PeriodRow
          key={period.start}
          budget={budget}
          period={period}
          usualBefore={newestFirst.find((each) => each.start < period.start && !each.isException)}
        />
      ))}
      {newestFirst.length > shown && (
        <Button kind="text" label="Show earlier periods" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  record: { padding: SPACE.card, gap: SPACE.between },
});
