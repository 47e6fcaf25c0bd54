import { laterOf, monthsBetween, plusMonths } from '@cashflow/core/calendar/dates';
import type { Direction, Ledger, Transaction } from '@cashflow/core/model/rows';
import { bucketsUpTo } from '@cashflow/core/trends/buckets';
import { trendOf } from '@cashflow/core/trends/points';
import { useState, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { merchantTotalsByRange } from '@/lib/db/merchantQueries';
import { wholeSpan } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import { useColors } from '@/lib/theme/useColors';
import { barsModel } from '@/lib/trends/chartModels';

const GRAINS = [
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;
const BARS = 12;

interface Props {
  ledger: Ledger;
  merchantKey: string;
  type: Direction;
  /** The merchant's newest transaction. */
  typical: Transaction;
}

export function MerchantTrend({ ledger, merchantKey, type, typical }: Props): ReactNode {
  const colors = useColors();
  const today = useToday(ledger);
  const { color } = useCategoryLook(ledger.id)(typical.categoryId);
  const [grain, setGrain] = useState<'month' | 'year'>('month');
  const subject = { merchantKey, type };
  // A merchant that was last paid long ago is shown up to then, and not as a row of zeroes.
  const end = typical.date < plusMonths(today, 1 - BARS, 1) ? typical.date : laterOf(today, typical.date);
  const { data } = useLedgerQuery(
    ledger.id,
    ['merchantTrend', subject, grain, end, today],
    async (scope) => {
      const timeline = { today, transactions: await wholeSpan(scope), weekStartsOn: FIRST_WEEKDAY };
      const totals = await merchantTotalsByRange(scope, subject, bucketsUpTo(end, grain, BARS, timeline));
      return { grain, timeline, points: trendOf(totals, subject, timeline) };
    },
    { keepPrevious: true },
  );
  if (!data) return <Skeleton height={380} />;
  const { timeline, points } = data;
  if (typical.isTransfer && points.every(({ count }) => count === 0)) return null;
  const setting = { label: `By ${data.grain}`, subject, color, currency: ledger.currency, timeline, colors };
  const lastPaid = points.findLastIndex(({ count }) => count > 0);
  const model = barsModel(points, data.grain, setting);
  return (
    <Card>
      <Chart model={lastPaid < 0 ? model : { ...model, focus: lastPaid }} />
      {monthsBetween(timeline.transactions?.start ?? today, today) >= BARS && (
        <Segmented label="Length of a bar" options={GRAINS} value={grain} onChange={setGrain} />
      )}
    </Card>
  );
}
