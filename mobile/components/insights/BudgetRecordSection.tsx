import { recentRecord, type BudgetRecord, type PeriodFigures } from '@cashflow/core/budgets/history';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { EARLIEST_DATE, earlierOf, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BudgetName } from '@/components/budgets/BudgetName';
import { KeptStrip } from '@/components/budgets/KeptStrip';
import { openBudgetTrend, openNewBudget } from '@/components/budgets/navigation';
import { Spread } from '@/components/budgets/Spread';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgetHistories, useBudgetLook, useBudgets } from '@/hooks/useBudgets';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { balanceLabel, isOver } from '@/lib/budgets/wording';
import { SPACE } from '@/lib/theme/tokens';
import { spanLabel } from '@/lib/trends/wording';
import type { SectionProps } from './OverviewSections';

/** How each budget has held, up to the end of the chosen period. */
export function BudgetRecordSection({ ledger, overview: { range, timeline } }: SectionProps): ReactNode {
  const { today } = timeline;
  const budgets = useBudgets();
  const readOnly = useReadOnlyReason(ledger);
  const { data, error } = useBudgetHistories(budgets, {
    start: EARLIEST_DATE,
    end: earlierOf(range.end, today),
  });
  if (error) return <Failure error={error} />;
  if (!data) return null;
  const rows = data.histories.flatMap(({ budget, periods }) => {
    const latest = periods.at(-1);
    return latest ? { budget, latest, record: recentRecord(periods, today, data.firstTransactionDate) } : [];
  });
  return (
    <>
      <SectionHeading title="Budget history" />
      <Group>
        {rows.map((row) => (
          <RecordRow key={row.budget.id} ledger={ledger} today={today} {...row} />
        ))}
        {rows.length === 0 &&
          (budgets.length > 0 || readOnly ? (
            <Row icon="target" title="No budget ran in this period" />
          ) : (
            <Row
              icon="target"
              title="Set a budget"
              subtitle="See how often you keep to it"
              onPress={() => openNewBudget()}
            />
          ))}
      </Group>
    </>
  );
}

interface RowProps {
  ledger: Ledger;
  today: CalendarDate;
  budget: BudgetTimeline;
  latest: PeriodFigures;
  record: BudgetRecord;
}

function RecordRow({ ledger, today, budget, latest, record }: RowProps): ReactNode {
  const look = useBudgetLook()(budget.categoryId);
  const finished = record.periods.length;
  const kept = finished > 0 ? `Kept ${record.kept} of ${finished}` : 'First period';
  const balance = `${spanLabel(latest, today)}: ${balanceLabel(latest, ledger.currency, latest.end < today)}`;
  return (
    <Touchable
      feedback="shade"
      aria-label={`Budget for ${look.name}, ${kept}, ${balance}`}
      onPress={() => openBudgetTrend(budget, latest.end < today ? latest.end : undefined)}
      style={styles.row}
    >
      <Spread>
        <BudgetName category={look} />
        <Text variant="label">{kept}</Text>
      </Spread>
      {finished > 0 && <KeptStrip periods={record.periods} />}
      <Text variant="caption" tone={isOver(latest) ? 'expense' : 'muted'}>
        {balance}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.rowX, paddingVertical: SPACE.rowY, gap: 6 },
});
