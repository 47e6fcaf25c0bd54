import { laterOf, plusMonths } from '@cashflow/core/calendar/dates';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty, Failure } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { useBudgetHistories, useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { spanLabel } from '@/lib/trends/wording';
import { BudgetGrid, gridRows, gridSpan } from './BudgetGrid';

export function BudgetGridScreen(): ReactNode {
  return (
    <Screen title="Budget history" accessory={<LedgerPill />}>
      <Years key={useCurrentLedger().id} />
    </Screen>
  );
}

function Years(): ReactNode {
  const today = useToday(useCurrentLedger());
  const budgets = useBudgets();
  const [yearsBack, setYearsBack] = useState(0);
  const { data, error } = useBudgetHistories(budgets, gridSpan(plusMonths(today, -12 * yearsBack)));
  if (error) return <Failure error={error} />;
  if (!data) return <Skeleton height={320} />;

  const { span, firstTransactionDate } = data;
  const rows = gridRows(data, today);
  const hasEarlier = budgets.some(({ start }) => laterOf(start, firstTransactionDate ?? today) < span.start);
  const hasLookBack = rows.some(({ periods }) => periods.some(({ isLookBack }) => isLookBack));
  return (
    <>
      <Stepper
        label={spanLabel(span, today)}
        unit="year"
        onPrevious={hasEarlier ? () => setYearsBack(yearsBack + 1) : undefined}
        onNext={yearsBack > 0 ? () => setYearsBack(yearsBack - 1) : undefined}
      />
      {rows.length === 0 ? (
        <Card>
          <Empty
            icon="view-grid-outline"
            title="No budget ran in these months"
            message="Each period of a budget is added here as it begins."
          />
        </Card>
      ) : (
        <>
          <BudgetGrid rows={rows} span={span} />
          <Note>
            A period fills as its limit is used, and has a cross if it went over.
            {hasLookBack
              ? ' Pale, dashed ones are a look back: how the limit would have held before you set it.'
              : ''}
          </Note>
        </>
      )}
    </>
  );
}
