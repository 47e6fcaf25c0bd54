import { combinedUsage, progressOn, type BudgetGroup } from '@cashflow/core/budgets/overview';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import { valueOn } from '@cashflow/core/budgets/timeline';
import { daysBetween, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useBudgetHistories } from '@/hooks/useBudgets';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { cycleLabel, periodNoun } from '@/lib/budgets/wording';
import { rangeLabel } from '@/lib/locale/dates';
import { BudgetCard } from './BudgetCard';
import { BudgetTotalCard } from './BudgetTotalCard';

/** The budgets that share a cycle, under one stepper. */
export function BudgetGroupSection({ group }: { group: BudgetGroup }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const categoryOrder = [null, ...useRecords(ledger.id, 'category').map(({ id }) => id)];
  const [pastDate, setPastDate] = useState<CalendarDate | null>(null);
  const [lead] = group.budgets;
  const asked = pastDate ?? today;
  const { data, error } = useBudgetHistories(group.budgets, { start: asked, end: asked });

  // The heading follows the figures, so that it never names one period over another's cards.
  const date = data?.range.start ?? asked;
  const period = periodToEdit(lead, date);
  const isCurrent = period.end >= today;
  const cycle = valueOn(lead.cycles, date, lead.cycles[0].value);
  const daysLeft = daysBetween(today, period.end) + 1;
  const timeLeft = daysLeft === 1 ? 'last day' : `${countOf(daysLeft, 'day')} left`;

  const progress = progressOn(data?.histories ?? [], date);
  const cards = [...progress].sort(
    (a, b) => categoryOrder.indexOf(a.budget.categoryId) - categoryOrder.indexOf(b.budget.categoryId),
  );

  const from = periodToEdit(lead, asked);
  const stepForward = (): void => {
    const { end } = periodToEdit(lead, plusDays(from.end, 1));
    setPastDate(end < today ? end : null);
  };

  return (
    <>
      <Stepper
        label={rangeLabel(period, today)}
        unit={periodNoun(cycle)}
        caption={`${cycleLabel(cycle)} · ${isCurrent ? timeLeft : 'finished'}`}
        onPrevious={from.start > lead.start ? () => setPastDate(plusDays(from.start, -1)) : undefined}
        onNext={pastDate ? stepForward : undefined}
      />
      {error ? <Failure error={error} /> : null}
      {!data && !error && <Skeleton height={124} />}
      {data && cards.length === 0 && (
        <Card>
          <Text tone="muted" align="center">
            No budget was running in this period.
          </Text>
        </Card>
      )}
      {cards.length > 1 && <BudgetTotalCard total={{ ...period, ...combinedUsage(progress) }} />}
      {cards.map((card) => (
        <BudgetCard
          key={card.budget.id}
          {...card}
          showDates={card.period.start !== period.start || card.period.end !== period.end}
        />
      ))}
    </>
  );
}
