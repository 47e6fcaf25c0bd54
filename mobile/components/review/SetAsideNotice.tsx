import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useReviewActions } from './useReviewActions';

/** Says why a transfer or a dismissed import is not counted, and offers to count it. */
export function SetAsideNotice({
  ledger,
  transaction,
}: {
  ledger: Ledger;
  transaction: Transaction;
}): ReactNode {
  const { restore } = useReviewActions(ledger.id);
  const readOnly = useReadOnlyReason(ledger);
  if (transaction.reviewState !== 'dismissed') return null;
  const action = readOnly ? undefined : { label: 'Restore', onPress: () => restore(transaction) };
  return transaction.isTransfer ? (
    <Banner
      icon="swap-horizontal"
      title="Transfer"
      message="Money moved between your own accounts is neither income nor spending."
      action={action}
    />
  ) : (
    <Banner
      icon="eye-off-outline"
      title="Dismissed"
      message="It is left out of every total."
      action={action}
    />
  );
}
