import type { DateRange } from '@cashflow/core/calendar/dates';
import { rhythmOf } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { largestFirst } from '@cashflow/core/reports/report';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import type { Timeline } from '@cashflow/core/trends/buckets';
import { rangeOfChoice, type PeriodChoice } from '@cashflow/core/trends/periods';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { totalsIn } from '@/lib/db/totalsQueries';
import { countMatching } from '@/lib/db/transactionQueries';
import { wholeSpan } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';

export interface PeriodReport {
  choice: PeriodChoice;
  timeline: Timeline;
  range: DateRange;
  totals: CategoryTotal[];
  /** How many imported transactions of the period have not been reviewed, and so are missing from it. */
  waiting: number;
}

export function useReport(ledger: Ledger, choice: PeriodChoice): LedgerResult<PeriodReport> {
  const today = useToday(ledger);
  const rhythm = rhythmOf(ledger);
  return useLedgerQuery(
    ledger.id,
    ['report', choice, today, rhythm],
    async (scope) => {
      const timeline = { today, transactions: await wholeSpan(scope), weekStartsOn: FIRST_WEEKDAY, rhythm };
      const range = rangeOfChoice(choice, timeline);
      const waiting = await countMatching(scope, {
        from: range.start,
        to: range.end,
        status: 'needs_review',
      });
      return { choice, timeline, range, waiting, totals: largestFirst(await totalsIn(scope, range)) };
    },
    { keepPrevious: true },
  );
}
