import { recentRecord } from '@cashflow/core/budgets/history';
import { rangeContains } from '@cashflow/core/calendar/dates';
import { usualOf } from '@cashflow/core/trends/breakdown';
import { changeIn } from '@cashflow/core/trends/overview';
import { tallyOf } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { balanceLabel, isOver } from '@/components/budgets/wording';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { moneyLabel } from '@/lib/locale/money';
import { useColors } from '@/lib/theme/useColors';
import { openFigure } from '@/lib/trends/links';
import { changePhrase, spanLabel } from '@/lib/trends/wording';
import type { TrendProps } from './CategoryTrendScreen';
import { unitOf } from './useTrendSetting';

/** The screen's answer in words: more or less than before, and whether the budget held. */
export function Verdict(props: TrendProps): ReactNode {
  const { color } = useCategoryLook(props.ledger.id)(props.trend.subject.categoryId);
  return (
    <Card flush wash={color}>
      <AgainstBefore {...props} />
      <AgainstBudget {...props} />
    </Card>
  );
}

function AgainstBefore({ ledger: { id, currency }, trend }: TrendProps): ReactNode {
  const { subject, totals, timeline } = trend;
  const { icon, color } = useCategoryLook(id)(subject.categoryId);
  const [period] = totals.whole;
  if (!period) return null;
  const [now = period] = totals.elapsed;
  const unit = unitOf(trend);
  const running = rangeContains(period.range, timeline.today);
  const when = running ? `so far this ${unit}` : `in ${spanLabel(period.range, timeline.today)}`;
  const amount = `${moneyLabel(tallyOf(now.totals, subject).amountMinor, currency)} ${when}`;
  const row = { icon, iconColor: color, trailing: null, onPress: () => openFigure(now.range, subject) };

  const change = changeIn(totals, subject);
  if (!change) return <Row title={amount} subtitle={`No earlier ${unit} to compare with`} {...row} />;
  const before = running ? `last ${unit}` : `the ${unit} before`;
  const usualMinor = usualOf(
    totals.earlier.map((earlier) => earlier.totals),
    subject,
  );
  const against = `against ${moneyLabel(change.beforeMinor, currency)}${running ? ' by the same day' : ''}`;
  const usually = usualMinor === null ? '' : ` Usually ${moneyLabel(usualMinor, currency)}.`;
  return (
    <Row
      title={
        change.differenceMinor === 0
          ? `The same as ${before}`
          : `${changePhrase(change, currency)} than ${before}`
      }
      subtitle={`${amount}, ${against}.${usually}`}
      {...row}
    />
  );
}

function AgainstBudget({ ledger, trend: { budgetPeriods, timeline } }: TrendProps): ReactNode {
  const colors = useColors();
  const { today, entries } = timeline;
  const { kept, periods } = recentRecord(budgetPeriods, today, entries?.start ?? null);
  const current = budgetPeriods.find((period) => rangeContains(period, today));
  if (!current && periods.length === 0) return null;
  const balance = current
    ? `${balanceLabel(current, ledger.currency, false)} this period`
    : 'Not running now';
  const over = current && isOver(current);
  return (
    <>
      <Divider />
      <Row
        icon={over ? 'alert-outline' : 'target'}
        iconColor={over ? colors.expenseBar : colors.muted}
        title={
          periods.length > 0 ? `Within budget ${kept} of ${periods.length} times` : 'First budget period'
        }
        subtitle={balance}
      />
    </>
  );
}
