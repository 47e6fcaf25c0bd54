import type { DateRange } from '@cashflow/core/calendar/dates';
import { spanOfAll } from '@cashflow/core/ledgers/sideBySide';
import { cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import {
  bucketsWithin,
  grainFor,
  type Bucket,
  type Grain,
  type Timeline,
} from '@cashflow/core/trends/buckets';
import { rangeOfChoice, type PeriodChoice } from '@cashflow/core/trends/periods';
import { useEachLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { totalsWithoutLedgerTransfers } from '@/lib/db/ledgerTransferQueries';
import { countedSpan } from '@/lib/db/totalsQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';

export interface LedgerFigures {
  choice: PeriodChoice;
  timeline: Timeline;
  range: DateRange;
  grain: Grain;
  buckets: Bucket[];
  /** By ledger id, a cashflow for each bucket. A ledger that is loading is absent. */
  courses: Record<string, Cashflow[] | undefined>;
}

export const THIS_MONTH: PeriodChoice = { kind: 'month', steps: 0 };

/** Every ledger over one period. Months are the calendar's here, since each ledger may have its own. */
export function useLedgerFigures(choice: PeriodChoice): LedgerFigures {
  const today = useToday(useCurrentLedger());
  const ids = useLedgers().map(({ id }) => id);
  const spans = useEachLedgerQuery(ids, ['countedSpan'], countedSpan, { minor: choice.kind !== 'all' });
  const span = spanOfAll(spans.map((own) => own ?? null));
  const timeline = {
    today,
    transactions: span && { ...span, knownFrom: span.start },
    weekStartsOn: FIRST_WEEKDAY,
  };
  const range = rangeOfChoice(choice, timeline);
  const grain = grainFor(range);
  const buckets = bucketsWithin(range, grain, FIRST_WEEKDAY);
  const loaded = useEachLedgerQuery(ids, ['ledgerCourse', range], async (scope) =>
    (await totalsWithoutLedgerTransfers(scope, buckets)).map(cashflowOf),
  );
  const courses = Object.fromEntries(ids.map((id, place) => [id, loaded[place]]));
  return { choice, timeline, range, grain, buckets, courses };
}
