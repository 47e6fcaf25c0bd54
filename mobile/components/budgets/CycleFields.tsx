import { anchorForChange, runningAnchor, suggestedAnchor } from '@cashflow/core/trends/limitAdvice';
import { cycleRangeAt, sameCycle, type Cycle, type PeriodKind } from '@cashflow/core/budgets/cycles';
import { beginsAgain, cycleChangeDate, reachesBack } from '@cashflow/core/budgets/cycleChange';
import { periodToEdit, standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { laterOf, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { useRef, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateRow } from '@/components/forms/DateField';
import { PickerRow } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import { typedCycle, type BudgetControl } from './formRules';

const PERIODS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'custom', label: 'Custom' },
] as const;

/** What saving this cycle would do, in dates. */
function explain(cycle: Cycle, budget: BudgetTimeline | undefined, today: CalendarDate): string {
  if (budget && sameCycle(cycle, standingTerms(budget, today)) && standingDate(budget, today) === today) {
    return `This period: ${rangeLabel(periodToEdit(budget, today), today)}`;
  }
  if (!budget || beginsAgain(budget, cycle, today)) {
    const range = rangeLabel(cycleRangeAt(cycle, laterOf(today, cycle.anchorDate)), today);
    return `${cycle.anchorDate > today ? 'First' : 'This'} period: ${range}`;
  }
  const start = cycleChangeDate(budget, cycle, today);
  const first = rangeLabel({ start, end: cycleRangeAt(cycle, start).end }, today);
  const cutShort = { start: periodToEdit(budget, today).start, end: plusDays(start, -1) };
  const begins = `This cycle and limit begin with ${first}.`;
  if (reachesBack(budget, cycle, today)) {
    return `Its history gains the periods from ${dateLabel(cycle.anchorDate)}, at its first limit. Finished periods stay as they were. This period: ${first}`;
  }
  if (start === cutShort.start) return `${begins} Finished periods stay as they were.`;
  return start > today
    ? `The old cycle and limit run until ${dateLabel(cutShort.end, 'day')}, with a share of the limit for a period that is cut short. ${begins}`
    : `${rangeLabel(cutShort, today)} becomes a finished period, with its share of the old limit. That cannot be undone. ${begins}`;
}

export function CycleFields({
  control,
  budget,
}: {
  control: BudgetControl;
  budget?: BudgetTimeline;
}): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const budgets = useBudgets();
  const { field: period } = useController({ control, name: 'period' });
  const { field: anchor, fieldState } = useController({ control, name: 'anchorDate' });
  const days = useWatch({ control, name: 'days' });
  const anchorChosen = useRef(false);
  const cycle = typedCycle({ period: period.value, days, anchorDate: anchor.value });

  function choosePeriod(kind: PeriodKind): void {
    period.onChange(kind);
    if (anchorChosen.current) return;
    const usual = suggestedAnchor(kind, budgets, today, FIRST_WEEKDAY, ledger);
    anchor.onChange(budget ? anchorForChange(budget, kind, usual, today) : usual);
  }

  function chooseAnchor(date: CalendarDate): void {
    anchorChosen.current = true;
    anchor.onChange(date);
  }

  // Someone who picks the coming payday usually wants the days until then covered too.
  const isWaiting = cycle && cycle.anchorDate > today && (!budget || budget.start > today);
  const running = isWaiting ? runningAnchor(cycle, today) : null;

  return (
    <Group>
      <PickerRow label="Period" options={PERIODS} value={period.value} onChange={choosePeriod} />
      {period.value === 'custom' && (
        <TextField control={control} name="days" label="Days in each period" inputMode="numeric" />
      )}
      <DateRow
        label="Start date"
        value={anchor.value}
        onChange={chooseAnchor}
        error={fieldState.error?.message}
        hint={cycle ? explain(cycle, budget, today) : undefined}
      />
      {running && cycle ? (
        <Row
          icon="play-outline"
          title="Start now instead"
          subtitle={`The same cycle, with ${rangeLabel(cycleRangeAt(cycle, today), today)}`}
          trailing={null}
          onPress={() => chooseAnchor(running)}
        />
      ) : null}
    </Group>
  );
}
