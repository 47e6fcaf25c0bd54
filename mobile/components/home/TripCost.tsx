import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import type { ChartModel } from '@/lib/charts/model';
import { costOverTime } from '@/lib/db/ledgerQueries';
import { dateLabel, dayLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { openFigure } from '@/lib/trends/links';

/** What a trip has cost on each day with spending, or in each month once a project has run long. */
export function TripCost({ ledger }: { ledger: Ledger }): ReactNode {
  const today = useToday(ledger);
  const { data: costs = [] } = useLedgerQuery(ledger.id, ['costOverTime'], costOverTime);
  if (costs.length < 2) return null;
  const unit = costs.every(({ start, end }) => start === end) ? 'day' : 'month';
  const values = costs.map(({ expenseMinor }) => expenseMinor);
  const averageMinor = Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
  const latest = costs.findLastIndex(({ start }) => start <= today);
  const model: ChartModel = {
    label: `Spent by ${unit}`,
    currency: ledger.currency,
    slots: costs.map(({ start }) =>
      unit === 'day'
        ? { title: dayLabel(start, today), tick: dateLabel(start, 'day') }
        : { title: dateLabel(start, 'monthYear'), tick: dateLabel(start, 'shortMonth') },
    ),
    series: [
      {
        ...{ name: 'Spent', color: ledger.color, mark: 'bars', values },
        onOpen: (slot) => costs[slot] && openFigure(costs[slot], { type: 'expense' }),
      },
    ],
    focus: Math.max(0, latest),
  };
  return (
    <Card>
      <Chart model={model} />
      <Text variant="caption" tone="muted">
        {`${moneyLabel(averageMinor, ledger.currency)} a ${unit}, over ${countOf(costs.length, unit)} with spending.`}
      </Text>
    </Card>
  );
}
