import { dateInZone } from '@cashflow/core/calendar/zones';
import { ALL_TIME, currentPeriod } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import { useEachLedgerQuery, useLoadAhead } from '@/hooks/useLedgerQuery';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import type { LedgerScope } from '@/lib/db/scope';
import { totalsIn } from '@/lib/db/totalsQueries';

/** By ledger id. One that is loading is absent. */
type Cashflows = Record<string, Cashflow | undefined>;
type Query = [ids: string[], key: (id: string) => unknown[], load: (scope: LedgerScope) => Promise<Cashflow>];

/** Each ledger goes by today in its own time zone. */
function queryFor(ledgers: readonly Ledger[]): Query {
  const ranges = new Map(
    ledgers.map((ledger) => [ledger.id, currentPeriod(ledger, dateInZone(Date.now(), ledger.timeZone))]),
  );
  return [
    [...ranges.keys()],
    (id) => ['cashflow', ranges.get(id)],
    async (scope) => cashflowOf(await totalsIn(scope, ranges.get(scope.ledgerId) ?? ALL_TIME)),
  ];
}

/** The figures of each ledger's own current period. */
export function usePeriodCashflows(ledgers: readonly Ledger[]): Cashflows {
  // It reads the clock, so it must run again at midnight, when a new period may begin.
  'use no memo';
  useToday(useCurrentLedger());
  const cashflows = useEachLedgerQuery(...queryFor(ledgers));
  return Object.fromEntries(ledgers.map(({ id }, place) => [id, cashflows[place]]));
}

/** Lets the switcher open with its figures in place. */
export function usePeriodCashflowsAhead(ledgers: readonly Ledger[]): void {
  useLoadAhead(...queryFor(ledgers));
}
