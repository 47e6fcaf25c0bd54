import { recentRecord } from '@cashflow/core/budgets/history';
import { earlierOf, rangeContains } from '@cashflow/core/calendar/dates';
import { countOf } from '@cashflow/core/text/plural';
import { usualOf } from '@cashflow/core/trends/breakdown';
import type { TrendView } from '@cashflow/core/trends/categoryTrend';
import { aheadIn, changeIn, totalsOf } from '@cashflow/core/trends/overview';
import { tallyOf } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { balanceLabel, isOver } from '@/lib/budgets/wording';
import { rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { useColors } from '@/lib/theme/useColors';
import { openFigure } from '@/lib/trends/links';
import { changeSize, spanLabel } from '@/lib/trends/wording';
import type { TrendProps } from './CategoryTrendScreen';
import { unitOf, useSubjectLook } from './useTrendSetting';

/** The screen's answer in words: more or less than before, and whether the budget held. */
export function Verdict({
  onChange,
  ...props
}: TrendProps & { onChange: (view: TrendView) => void }): ReactNode {
  const { ledger, trend } = props;
  const { previous, next, subject, totals, timeline } = trend;
  const { color } = useSubjectLook(ledger.id, subject);
  return (
    <Card flush wash={color}>
      <Stepper
        label={spanLabel(totals.whole[0]?.range ?? trend.range, timeline.today)}
        unit={unitOf(trend)}
        onPrevious={previous ? () => onChange(previous) : undefined}
        onNext={next ? () => onChange(next) : undefined}
      />
      <Divider />
      <AgainstBefore {...props} />
      <AgainstBudget {...props} />
    </Card>
  );
}

function AgainstBefore({ ledger: { id, currency }, trend }: TrendProps): ReactNode {
  const { subject, totals, timeline } = trend;
  const { icon, color } = useSubjectLook(id, subject);
  const [period] = totals.whole;
  if (!period) return null;
  const [now = period] = totals.elapsed;
  const unit = unitOf(trend);
  const running = rangeContains(period.range, timeline.today);
  const money = (amountMinor: number): string => moneyLabel(amountMinor, currency);
  const nowMinor = tallyOf(now.totals, subject).amountMinor;
  const aheadMinor = aheadIn(totals, subject);
  const ahead = aheadMinor > 0 ? ` Another ${money(aheadMinor)} is dated ahead.` : '';
  const when = running ? `so far this ${unit}` : `in ${spanLabel(period.range, timeline.today)}`;
  const row = { icon, iconColor: color, trailing: null, onPress: () => openFigure(now.range, subject) };

  const change = changeIn(totals, subject);
  const before = running ? `last ${unit}` : `the ${unit} before`;
  if (!change) {
    return (
      <Row
        title={`${money(nowMinor)} ${when}`}
        subtitle={`No whole earlier ${unit} to compare with.${ahead}`}
        {...row}
      />
    );
  }
  if (nowMinor === 0 && change.beforeMinor === 0) {
    const laterMinor = tallyOf(totalsOf(totals.previous), subject).amountMinor;
    const then =
      laterMinor === 0
        ? `The same as ${before}.`
        : `Last ${unit}, all ${money(laterMinor)} came after this day.`;
    return <Row title={`Nothing ${when}`} subtitle={then + ahead} {...row} />;
  }
  const usualMinor = usualOf(
    totals.earlier.map((earlier) => earlier.totals),
    subject,
  );
  const figures = running
    ? `${money(nowMinor)} against ${money(change.beforeMinor)} by this day`
    : `${money(nowMinor)} ${when}, against ${money(change.beforeMinor)}`;
  const usually = usualMinor ? ` Usually ${money(usualMinor)}.` : '';
  return (
    <Row
      title={
        change.differenceMinor === 0
          ? `${running ? 'So far, the' : 'The'} same as ${before}`
          : `${changeSize(change, currency)} ${change.differenceMinor > 0 ? 'more' : 'less'} than ${before}`
      }
      subtitle={`${figures}.${usually}${ahead}`}
      {...row}
    />
  );
}

function AgainstBudget({ ledger, trend: { budgetPeriods, timeline, totals } }: TrendProps): ReactNode {
  const colors = useColors();
  const { today, transactions } = timeline;
  const day = earlierOf(totals.whole[0]?.range.end ?? today, today);
  const untilThen = budgetPeriods.filter(({ start }) => start <= day);
  const { kept, periods, held, lookBack } = recentRecord(untilThen, today, transactions?.start ?? null);
  const shown = untilThen.find((period) => rangeContains(period, day));
  if (!shown && periods.length === 0) return null;
  const balance = shown
    ? `${rangeLabel(shown, today)}: ${balanceLabel(shown, ledger.currency, shown.end < today)}${shown.isLookBack ? ', looking back' : ''}`
    : `Not running ${day === today ? 'now' : 'then'}`;
  const over = shown && isOver(shown);
  return (
    <>
      <Divider />
      <Row
        icon={over ? 'alert-outline' : 'target'}
        iconColor={over ? colors.expenseBar : colors.muted}
        title={
          periods.length > 0
            ? `Budget kept ${kept} of ${countOf(periods.length, 'time')}`
            : lookBack.length > 0
              ? `The limit would have held ${held} of ${countOf(lookBack.length, 'time')}`
              : 'First budget period'
        }
        subtitle={balance}
      />
    </>
  );
}
