import { statusOf } from '@cashflow/core/transactions/status';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { MerchantRow } from '@/components/merchants/MerchantRow';
import { SetAsideNotice } from '@/components/review/SetAsideNotice';
import { Banner } from '@/components/ui/Banner';

/** What the user did not type: why a transaction does not count, and what the bank said. */
export function TransactionOrigin({
  transaction,
  ledger,
}: {
  transaction: Transaction;
  ledger: Ledger;
}): ReactNode {
  const status = statusOf(transaction);
  return (
    <>
      {status === 'pending' && (
        <Banner icon="clock-outline" message="Pending. It counts once the bank posts it." />
      )}
      {status === 'needs_review' && <Banner message="Waiting for review. It counts once it is accepted." />}
      {!transaction.isTransfer && <SetAsideNotice ledger={ledger} transaction={transaction} />}
      <MerchantRow transaction={transaction} />
    </>
  );
}
