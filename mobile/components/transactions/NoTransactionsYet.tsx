import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/States';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import type { Action } from '@/lib/feedback/action';

export const ADD_TRANSACTION: Action = {
  label: 'Add transaction',
  onPress: () => router.navigate('/transaction/new'),
};

/** It has an add button of its own, so its screen leaves out the floating one, which would cover its words. */
export function NoTransactionsYet({ ledger }: { ledger: Ledger }): ReactNode {
  const writable = useReadOnlyReason(ledger) === null;
  return (
    <Card flush>
      <Empty
        icon="receipt-text-outline"
        title="No transactions yet"
        message={writable ? 'What you spend and earn will be listed here.' : undefined}
        action={writable ? ADD_TRANSACTION : undefined}
        secondary={
          writable ? { label: 'Import a statement', onPress: () => router.navigate('/import') } : undefined
        }
      />
    </Card>
  );
}
