import { monthOf, monthStart } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import type { Ledger } from '@cashflow/core/model/rows';
import { useEachLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { totalsIn } from '@/lib/db/totalsQueries';

const thisMonthIn = ({ timeZone }: Ledger): string => monthStart(dateInZone(Date.now(), timeZone));

/** This month's figures by ledger id, each in its ledger's own time zone. One that is loading is absent. */
export function useMonthCashflows(wanted: readonly Ledger[]): Record<string, Cashflow | undefined> {
  const today = useToday(useCurrentLedger());
  const months = Object.fromEntries(useLedgers().map((ledger) => [ledger.id, thisMonthIn(ledger)]));
  const ids = wanted.map(({ id }) => id);
  const cashflows = useEachLedgerQuery(ids, ['monthCashflow', months], async (scope) =>
    cashflowOf(await totalsIn(scope, monthOf(months[scope.ledgerId] ?? today))),
  );
  return Object.fromEntries(ids.map((id, place) => [id, cashflows[place]]));
}
