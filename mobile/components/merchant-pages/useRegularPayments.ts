import type { Ledger } from '@cashflow/core/model/rows';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { loadRegularPayments, type MerchantPayment } from '@/lib/db/regularPaymentQueries';

/** The whole ledger's, or one merchant's. */
export function useRegularPayments(ledger: Ledger, merchantKey?: string): LedgerResult<MerchantPayment[]> {
  const today = useToday(ledger);
  return useLedgerQuery(ledger.id, ['regularPayments', today, merchantKey], (scope) =>
    loadRegularPayments(scope, today, { merchantKey }),
  );
}
