import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { entriesWithIds } from '@/lib/db/entryQueries';
import { goBack } from '@/lib/navigation/goBack';
import { EditEntryForm } from './EditEntryForm';
import { ReadOnlyEntry } from './ReadOnlyEntry';

export function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useCurrentLedger();
  return <LoadedEntry key={`${ledger.id} ${id}`} ledger={ledger} id={id} />;
}

function LoadedEntry({ ledger, id }: { ledger: Ledger; id: string }): ReactNode {
  const readOnly = useReadOnlyReason(ledger);
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const { data, error } = useLedgerQuery(ledger.id, ['entry', id], (scope) => entriesWithIds(scope, [id]));
  const live = data?.[0];
  // Held, so that the form stays open if the entry is deleted meanwhile.
  const [opened, setOpened] = useState<Transaction>();
  if (live && !opened) setOpened(live);

  if (live && readOnly) return <ReadOnlyEntry entry={live} ledger={ledger} />;
  if (opened && !readOnly) return <EditEntryForm opened={opened} live={live} ledger={ledger} />;
  return (
    <Screen title="Transaction">
      {error ? <Failure error={error} /> : null}
      {!error && (!data || arriving) && <Loading />}
      {data && !arriving && (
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
