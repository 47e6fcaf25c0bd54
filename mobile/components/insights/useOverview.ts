import { rhythmOf } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Timeline } from '@cashflow/core/trends/buckets';
import { planOverview, type OverviewPlan, type WithTotals } from '@cashflow/core/trends/overview';
import type { PeriodChoice } from '@cashflow/core/trends/periods';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { totalsForEach, wholeSpan } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';

export interface Overview extends Omit<OverviewPlan, 'ranges'> {
  choice: PeriodChoice;
  timeline: Timeline;
  totals: WithTotals<OverviewPlan['ranges']>;
}

/** The figures of the Insights tab. They carry their own period, since the last ones stay while the next load. */
export function useOverview(ledger: Ledger, choice: PeriodChoice): LedgerResult<Overview> {
  const today = useToday(ledger);
  const rhythm = rhythmOf(ledger);
  return useLedgerQuery(
    ledger.id,
    ['overview', choice, today, rhythm],
    async (scope) => {
      const timeline = { today, transactions: await wholeSpan(scope), weekStartsOn: FIRST_WEEKDAY, rhythm };
      const { ranges, ...plan } = planOverview(choice, timeline);
      return { ...plan, choice, timeline, totals: await totalsForEach(scope, ranges) };
    },
    { keepPrevious: true },
  );
}
