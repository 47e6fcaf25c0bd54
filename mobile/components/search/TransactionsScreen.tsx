import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { ADD_TRANSACTION, NoTransactionsYet } from '@/components/transactions/NoTransactionsYet';
import { useTransactionList } from '@/components/transactions/useTransactionList';
import { ListScreen } from '@/components/ui/ListScreen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Empty } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useTransactionSelection } from '@/hooks/useTransactionSelection';
import { isListed } from '@/lib/db/listQueries';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { showError, showToast } from '@/lib/feedback/toast';
import { openNewTransaction } from '@/lib/navigation/newTransaction';
import { filterFromParams, NO_FILTER, paramsFromFilter } from '@/lib/transactions/filterParams';
import { FilterBar } from './FilterBar';
import { MatchingTotal } from './MatchingTotal';

const narrow = (parts: TransactionFilter): void => router.setParams(paramsFromFilter(parts));

export function TransactionsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const params = useLocalSearchParams();
  const [search, setSearch] = useState(typeof params.q === 'string' ? params.q : '');
  const chosen = filterFromParams(params, useBook(ledger.id));
  const filter = { ...chosen, search: search.trim() || undefined };
  const selection = useTransactionSelection(ledger.id, filter);

  function showAll(): void {
    setSearch('');
    narrow(NO_FILTER);
  }
  const empty = Object.values(filter).some((part) => part !== undefined) ? (
    <Empty
      icon="magnify"
      title="No matching transactions"
      message="Try other words, or fewer filters."
      action={{ label: 'Show all', onPress: showAll }}
    />
  ) : (
    <NoTransactionsYet ledger={ledger} />
  );
  const list = useTransactionList(ledger, filter, { empty, selection });

  const device = useDevice();
  async function sayIfHidden(id: string, ledgerId: string): Promise<void> {
    if (ledgerId === ledger.id && !(await isListed(device.scope(ledgerId), filter, id)))
      showToast('Saved, but these filters hide it', { label: 'Show all', onPress: showAll });
  }
  const add = {
    ...ADD_TRANSACTION,
    onPress: () => openNewTransaction({ onAdded: (...added) => void sayIfHidden(...added).catch(showError) }),
  };

  const selecting = writable && selection.ids !== null;
  const idle = writable && !selecting;

  return (
    <ListScreen
      title="Transactions"
      accessory={<LedgerPill />}
      actions={[
        idle &&
          Boolean(list.data?.length) && { icon: 'playlist-check', label: 'Select', onPress: selection.start },
      ]}
      add={idle && add}
      footer={selecting && <SelectionBar selection={selection} />}
      list={list}
    >
      <SearchBox label="Search notes and merchants" value={search} onChange={setSearch} />
      <FilterBar ledger={ledger} filter={chosen} onChange={narrow} />
      <SyncBanners ledgerId={ledger.id} />
      <MatchingTotal ledger={ledger} filter={filter} />
    </ListScreen>
  );
}
