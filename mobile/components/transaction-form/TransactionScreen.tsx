import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Opening } from '@/components/ui/Opening';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { transactionsWithIds } from '@/lib/db/transactionQueries';
import { goBack } from '@/lib/navigation/goBack';
import { ExistingTransactionEditor } from './ExistingTransactionEditor';
import { ReadOnlyTransaction } from './ReadOnlyTransaction';

export function TransactionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useCurrentLedger();
  return <LoadedTransaction key={`${ledger.id} ${id}`} ledger={ledger} id={id} />;
}

function LoadedTransaction({ ledger, id }: { ledger: Ledger; id: string }): ReactNode {
  const readOnly = useReadOnlyReason(ledger);
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const { data, error } = useLedgerQuery(ledger.id, ['transaction', id], (scope) =>
    transactionsWithIds(scope, [id]),
  );
  const live = data?.[0];
  // Held, so that the form stays open if the transaction is deleted meanwhile.
  const [opened, setOpened] = useState<Transaction>();
  if (live && !opened) setOpened(live);

  if (live && readOnly) return <ReadOnlyTransaction transaction={live} ledger={ledger} />;
  if (opened && !readOnly) return <ExistingTransactionEditor opened={opened} live={live} ledger={ledger} />;
  if (!error && (!data || arriving)) return <Opening title="Transaction" />;
  return (
    <Screen title="Transaction">
      {error ? <Failure error={error} /> : null}
      {!error && (
        <Empty
          icon="receipt-text-remove-outline"
          title="Transaction not found"
          message={`It was deleted, or it is not in ${ledger.name}.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
