import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ADD_TRANSACTION } from '@/components/transactions/NoTransactionsYet';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/States';
import { useReadOnlyReason } from '@/hooks/useLedgers';

const IMPORT = { label: 'Import a statement', onPress: () => router.push('/import') };

export function NothingToChart({ ledger }: { ledger: Ledger }): ReactNode {
  const readOnly = useReadOnlyReason(ledger);
  return (
    <Card flush>
      <Empty
        icon="chart-line"
        title="Nothing to chart yet"
        message="Trends appear with the first transaction in this ledger."
        {...(!readOnly && { action: ADD_TRANSACTION, secondary: IMPORT })}
      />
    </Card>
  );
}
