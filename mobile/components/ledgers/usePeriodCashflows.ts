import { dateInZone } from '@cashflow/core/calendar/zones';
import { ALL_TIME, currentPeriod } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import { useEachLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { totalsIn } from '@/lib/db/totalsQueries';

/** By ledger id, the figures of each one's own current period. One that is loading is absent. */
export function usePeriodCashflows(wanted: readonly Ledger[]): Record<string, Cashflow | undefined> {
  // Renders again at midnight, when a new period may begin.
  useToday(useCurrentLedger());
  const periodOf = (ledger: Ledger) => [ledger.id, currentPeriod(ledger, todayIn(ledger))] as const;
  const periods = Object.fromEntries(useLedgers().map(periodOf));
  const ids = wanted.map(({ id }) => id);
  const cashflows = useEachLedgerQuery(ids, ['periodCashflow', periods], async (scope) =>
    cashflowOf(await totalsIn(scope, periods[scope.ledgerId] ?? ALL_TIME)),
  );
  return Object.fromEntries(ids.map((id, place) => [id, cashflows[place]]));
}

const todayIn = ({ timeZone }: Ledger): string => dateInZone(Date.now(), timeZone);
