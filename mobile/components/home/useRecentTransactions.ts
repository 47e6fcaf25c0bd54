import type { Ledger } from '@cashflow/core/model/rows';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { recentPage } from '@/lib/db/listQueries';
import type { TransactionPage } from '@/lib/db/transactionQueries';

const RECENT_COUNT = 8;

/** An empty page means an empty ledger: there is no page while the first transactions are on their way. */
export function useRecentTransactions(ledger: Ledger): LedgerResult<TransactionPage> {
  const today = useToday(ledger);
  const { data, error } = useLedgerQuery(
    ledger.id,
    ['recentTransactions', today],
    (scope) => recentPage(scope, today, RECENT_COUNT),
    { ahead: true },
  );
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  return { data: arriving && data?.transactions.length === 0 ? undefined : data, error };
}
