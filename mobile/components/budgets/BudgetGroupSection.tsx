import {
  oneForEachCategory,
  progressOfGroup,
  type BudgetGroup,
  type BudgetProgress,
} from '@cashflow/core/budgets/overview';
import { periodToEdit } from '@cashflow/core/budgets/periods';
import { cycleOn } from '@cashflow/core/budgets/timeline';
import { daysBetween, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useForecasts } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { cycleLabel, periodNoun } from '@/lib/budgets/wording';
import { rangeLabel } from '@/lib/locale/dates';
import { TAB_BAR_HEIGHT } from '@/lib/theme/tokens';
import { BudgetCard } from './BudgetCard';
import { BudgetTotalCard } from './BudgetTotalCard';
import { OutsideBudgets } from './OutsideBudgets';
import { useBudgetsIn } from './useBudgetsIn';
import { useInCategoryOrder } from './useInCategoryOrder';

interface Props {
  group: BudgetGroup;
  /** The first group also accounts for what no budget covers. */
  isFirst: boolean;
}

/** The cards come after the header, the stepper and a total. */
const FOLD = { after: 300, each: 135, footer: TAB_BAR_HEIGHT };

/** The budgets that share a cycle, under one stepper. */
export function BudgetGroupSection({ group, isFirst }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const inOrder = useInCategoryOrder();
  const [pastDate, setPastDate] = useState<CalendarDate | null>(null);
  const [lead] = group.budgets;
  const asked = periodToEdit(lead, pastDate ?? today);
  const { data, error } = useBudgetsIn(ledger.id, asked, pastDate ?? today);

  // The heading follows the figures, so that it never names one period over another's cards.
  const range = data?.range ?? asked;
  const isCurrent = range.end >= today;
  const loaded = useForecasts(data !== undefined);
  const forecasts = isCurrent ? loaded : null;
  const cycle = cycleOn(lead, range.start);
  const daysLeft = daysBetween(today, range.end) + 1;
  const timeLeft = daysLeft === 1 ? 'last day' : `${countOf(daysLeft, 'day')} left`;

  const shown = progressOfGroup(data?.progress ?? [], group, range);
  const overall = shown.filter(({ budget }) => budget.categoryId === null);
  const byCategory = inOrder(shown.filter((each) => !overall.includes(each)));
  const cardOf = (card: BudgetProgress): ReactNode => (
    <BudgetCard
      key={card.budget.id}
      {...card}
      forecast={forecasts?.[card.budget.id]}
      showDates={card.period.start !== range.start || card.period.end !== range.end}
    />
  );

  const stepForward = (): void => {
    const { end } = periodToEdit(lead, plusDays(asked.end, 1));
    setPastDate(end < today ? end : null);
  };

  return (
    <>
      <Stepper
        label={rangeLabel(range, today)}
        unit={periodNoun(cycle)}
        caption={`${cycleLabel(cycle)} · ${isCurrent ? timeLeft : 'finished'}`}
        onPrevious={asked.start > lead.start ? () => setPastDate(plusDays(asked.start, -1)) : undefined}
        onNext={pastDate ? stepForward : undefined}
      />
      {error ? <Failure error={error} /> : null}
      {!data && !error && <Skeleton height={124} />}
      {data && shown.length === 0 && (
        <Card>
          <Text tone="muted" align="center">
            No budget was running in this period.
          </Text>
        </Card>
      )}
      {overall.map(cardOf)}
      {overall.length === 0 && byCategory.length > 1 && (
        <BudgetTotalCard progress={oneForEachCategory(byCategory)} forecasts={forecasts} />
      )}
      {data && isFirst && byCategory.length > 0 && <OutsideBudgets {...data} />}
      <InViewFirst {...FOLD}>{byCategory.map(cardOf)}</InViewFirst>
    </>
  );
}
