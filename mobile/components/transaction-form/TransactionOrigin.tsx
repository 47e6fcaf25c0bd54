import { statusOf } from '@cashflow/core/transactions/status';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { cadenceLabel } from '@cashflow/core/recurrence/schedule';
import { isShared, memberName } from '@cashflow/core/sharing/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MerchantRow } from '@/components/merchants/MerchantRow';
import { JoinNotice } from '@/components/review/JoinNotice';
import { SetAsideNotice } from '@/components/review/SetAsideNotice';
import { Banner } from '@/components/ui/Banner';
import { Note } from '@/components/ui/Note';
import { useReadOnlyReason, useRecords, useUser } from '@/hooks/useLedgers';

/** What the user did not type: why a transaction does not count, and what the bank said. */
export function TransactionOrigin({
  transaction,
  ledger,
}: {
  transaction: Transaction;
  ledger: Ledger;
}): ReactNode {
  const status = statusOf(transaction);
  const rule = useRecords(ledger.id, 'rule').find(({ id }) => id === transaction.recurringId);
  const readOnly = useReadOnlyReason(ledger);
  const { createdBy } = transaction;
  const author = createdBy === useUser().id ? 'you' : memberName(ledger, createdBy);
  return (
    <>
      {status === 'pending' && (
        <Banner icon="clock-outline" message="Pending. It counts once the bank posts it." />
      )}
      {status === 'needs_review' && <Banner message="Waiting for review. It counts once it is accepted." />}
      {!transaction.isTransfer && <SetAsideNotice ledger={ledger} transaction={transaction} />}
      {transaction.source === 'recurring' && (
        <Banner
          icon="autorenew"
          message={
            rule ? `Added by a schedule: ${cadenceLabel(rule).toLowerCase()}.` : 'Added by a schedule.'
          }
          action={
            rule && !readOnly
              ? { label: 'Open', onPress: () => router.push(`/recurring/${rule.id}`) }
              : undefined
          }
        />
      )}
      <JoinNotice ledger={ledger} transaction={transaction} />
      <MerchantRow transaction={transaction} />
      {isShared(ledger) && createdBy && <Note>{`Added by ${author}`}</Note>}
    </>
  );
}
