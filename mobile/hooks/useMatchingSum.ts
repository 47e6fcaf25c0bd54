import type { Cashflow } from '@cashflow/core/entries/totals';
import type { EntryFilter } from '@/lib/db/entryFilter';
import { sumMatching } from '@/lib/db/entryQueries';
import { useLedgerQuery } from './useLedgerQuery';

/** The totals of the counted entries that match. Undefined until they are whole. */
export function useMatchingSum(
  ledgerId: string,
  filter: EntryFilter,
): (Cashflow & { count: number }) | undefined {
  return useLedgerQuery(ledgerId, ['matchingSum', filter], (scope) => sumMatching(scope, filter)).data;
}
