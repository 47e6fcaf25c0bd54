import { earlierOf } from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { BudgetGrid, gridRows, gridSpan } from '@/components/budgets/BudgetGrid';
import { openBudgetGrid, openNewBudget } from '@/components/budgets/navigation';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Failure } from '@/components/ui/States';
import { useBudgetHistories, useBudgets } from '@/hooks/useBudgets';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import type { TypedSectionProps } from './OverviewSections';

const MOST_ROWS = 6;

/** How each budget has held in the year up to the end of the chosen period. */
export function BudgetRecordSection({
  ledger,
  overview: { range, timeline },
  type,
}: TypedSectionProps): ReactNode {
  const { today } = timeline;
  const budgets = useBudgets();
  const readOnly = useReadOnlyReason(ledger);
  const { data, error } = useBudgetHistories(budgets, gridSpan(earlierOf(range.end, today)));
  if (error) return <Failure error={error} />;
  if (!data || type === 'income') return null;
  const rows = gridRows(data, today);
  return (
    <>
      <SectionHeading
        title="Budget history"
        action={budgets.length > 0 ? { label: 'View all', onPress: openBudgetGrid } : undefined}
      />
      {rows.length > 0 ? (
        <BudgetGrid rows={rows} most={MOST_ROWS} span={data.span} />
      ) : (
        <Group>
          {budgets.length > 0 || readOnly ? (
            <Row icon="target" title="No budget ran in this period" />
          ) : (
            <Row
              icon="target"
              title="Set a budget"
              subtitle="See how often you keep to it"
              onPress={() => openNewBudget()}
            />
          )}
        </Group>
      )}
    </>
  );
}
