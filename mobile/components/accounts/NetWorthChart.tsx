import { netWorthLine } from '@cashflow/core/banks/netWorthLine';
import type { Ledger } from '@cashflow/core/model/rows';
import { useMemo, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useRecords } from '@/hooks/useLedgers';
import type { ChartModel } from '@/lib/charts/model';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';

export function NetWorthChart({ ledger: { id, currency, color } }: { ledger: Ledger }): ReactNode {
  const snapshots = useRecords(id, 'netWorthSnapshot');
  const model = useMemo((): ChartModel => {
    const points = netWorthLine(snapshots);
    const [first] = points;
    const inOneYear = first?.date.slice(0, 4) === points.at(-1)?.date.slice(0, 4);
    const tickStyle = inOneYear || points.length < 60 ? 'day' : 'shortMonthYear';
    return {
      label: 'Net worth over time',
      currency,
      floating: true,
      slots: points.map(({ date, netMinor }, place) => ({
        title: dateLabel(date),
        tick: dateLabel(date, tickStyle),
        note:
          first && place === points.length - 1
            ? `${moneyLabel(netMinor - first.netMinor, currency, { signed: true })} since ${dateLabel(first.date)}`
            : undefined,
      })),
      series: [{ name: 'Net worth', mark: 'area', color, values: points.map(({ netMinor }) => netMinor) }],
    };
  }, [snapshots, currency, color]);

  if (model.slots.length < 2) {
    return <Banner icon="chart-line" message="Net worth is recorded once a day. Its line starts tomorrow." />;
  }
  return (
    <Card>
      <Chart model={model} />
    </Card>
  );
}
