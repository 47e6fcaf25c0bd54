import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useReviewActions } from './useReviewActions';

/** Says why a dismissed import is not counted, and offers to count it. */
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
  return (
    <Banner
      icon="eye-off-outline"
      title="Dismissed"
      message="It is left out of every total."
      action={action}
    />
  );
}
