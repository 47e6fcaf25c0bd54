import type { Cashflow } from '@cashflow/core/transactions/totals';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { sumMatching } from '@/lib/db/transactionQueries';

/** The totals of the counted transactions that match. Undefined until they are whole. */
export function useMatchingSum(
  ledgerId: string,
  filter: TransactionFilter,
): (Cashflow & { count: number }) | undefined {
  return useLedgerQuery(ledgerId, ['matchingSum', filter], (scope) => sumMatching(scope, filter), {
    ahead: true,
  }).data;
}
