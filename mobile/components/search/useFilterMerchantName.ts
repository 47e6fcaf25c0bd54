import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { merchantOf, typicalTransaction } from '@/lib/db/merchantQueries';
import type { TransactionFilter } from '@/lib/db/transactionFilter';

/** The name of the merchant that a list is limited to, once it is known. */
export function useFilterMerchantName(ledgerId: string, { merchantKey }: TransactionFilter): string | null {
  const { data } = useLedgerQuery(
    ledgerId,
    ['merchantName', merchantKey],
    async (scope) => {
      const transaction = merchantKey ? await typicalTransaction(scope, merchantKey) : null;
      return transaction && merchantOf(scope, transaction).merchantName;
    },
    { enabled: Boolean(merchantKey) },
  );
  return data ?? null;
}
