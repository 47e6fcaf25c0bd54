import type { Forecast } from '@cashflow/core/budgets/forecast';
import { combinedUsage, type BudgetProgress } from '@cashflow/core/budgets/overview';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { balanceLabel, isOver, perDayLabel, spentLabel } from '@/lib/budgets/wording';
import { moneyLabel } from '@/lib/locale/money';
import { BudgetBar } from './BudgetBar';

interface Props {
  progress: readonly BudgetProgress[];
  /** Null for a finished period. */
  forecasts: Partial<Record<string, Forecast>> | null;
}

/** Several budgets of one period, added up. */
export function BudgetTotalCard({ progress, forecasts }: Props): ReactNode {
  const { currency, color } = useCurrentLedger();
  const total = combinedUsage(progress);
  const known = progress.flatMap(({ budget, period }) => {
    const forecast = forecasts?.[budget.id];
    return forecast ? { ...forecast, period } : [];
  });
  const sum = (read: (each: (typeof known)[number]) => number): number =>
    known.reduce((all, each) => all + read(each), 0);
  const [dueMinor, putByMinor] = [sum((each) => each.dueMinor), sum((each) => each.putByMinor)];
  const evenShare =
    sum(({ evenShare: share, period }) => share * period.availableMinor) / total.availableMinor;
  const outlook = [
    !isOver(total) && perDayLabel({ perDayMinor: sum((each) => each.perDayMinor) }, currency),
    dueMinor > 0 && `${moneyLabel(dueMinor, currency)} still due`,
    putByMinor > 0 && `${moneyLabel(putByMinor, currency)} put by`,
  ].filter(Boolean);
  return (
    <Card wash={color}>
      <View>
        <Text tabular variant="figure" tone={isOver(total) ? 'expense' : 'text'}>
          {balanceLabel(total, currency, forecasts === null)}
        </Text>
        <Text tabular tone="muted">
          {spentLabel(total, currency)} in {countOf(progress.length, 'budget')}
        </Text>
      </View>
      <BudgetBar
        label="All budgets"
        usage={total}
        forecast={evenShare > 0 ? { evenShare, runsOutOn: null } : undefined}
      />
      {outlook.length > 0 && (
        <Text tabular variant="label">
          {outlook.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
