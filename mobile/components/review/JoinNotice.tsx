import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { usePartJoin, useProposedJoin } from './useJoins';

/** Says that a typed row is one with the bank's and offers to part them, or what a waiting row would join. */
export function JoinNotice({ ledger, transaction }: { ledger: Ledger; transaction: Transaction }): ReactNode {
  const part = usePartJoin();
  const readOnly = useReadOnlyReason(ledger);
  const proposed = useProposedJoin(transaction);
  if (proposed) {
    const advice = transaction.joinIsUnsure ? ' If so, join them in the review tray.' : '';
    return <Banner icon="link-variant" message={proposed.sentence + advice} />;
  }
  if (!transaction.joinedWith) return null;
  return (
    <Banner
      icon="link-variant"
      message="Joined with your bank’s row, and counted once."
      action={readOnly ? undefined : { label: 'Part them', onPress: () => part(transaction) }}
    />
  );
}
