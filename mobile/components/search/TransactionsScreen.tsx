import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { useShareReport } from '@/components/reports/useShareReport';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { ADD_TRANSACTION, NoTransactionsYet } from '@/components/transactions/NoTransactionsYet';
import { useTransactionList } from '@/components/transactions/useTransactionList';
import { ListScreen, type ListProps } from '@/components/ui/ListScreen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segmented } from '@/components/ui/Segmented';
import { Empty } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useBook, useCurrentLedger, useLedgers, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { useTransactionSelection } from '@/hooks/useTransactionSelection';
import { isListed } from '@/lib/db/listQueries';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { showError, showToast } from '@/lib/feedback/toast';
import { openNewTransaction } from '@/lib/navigation/newTransaction';
import { filterFromParams, NO_FILTER, paramsFromFilter } from '@/lib/transactions/filterParams';
import { FilterBar } from './FilterBar';
import { reportConditions } from './filterWords';
import { MatchingTotal } from './MatchingTotal';
import { useFilterMerchantName } from './useFilterMerchantName';
import { useSearchEverywhere } from './useSearchEverywhere';

const REACHES = [
  { value: 'here', label: 'This ledger' },
  { value: 'everywhere', label: 'All ledgers' },
];
const setReach = (reach: string): void =>
  router.setParams({ everywhere: reach === 'everywhere' ? 'true' : undefined });

const narrow = (parts: TransactionFilter): void => router.setParams(paramsFromFilter(parts));

export function TransactionsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const params = useLocalSearchParams();
  const [search, setSearch] = useState(typeof params.q === 'string' ? params.q : '');
  const book = useBook(ledger.id);
  const chosen = filterFromParams(params, book);
  const filter = { ...chosen, search: search.trim() || undefined };
  const selection = useTransactionSelection(ledger.id, filter);

  function showAll(): void {
    setSearch('');
    narrow(NO_FILTER);
  }
  const isFiltered = Object.values(filter).some((part) => part !== undefined);
  const empty = isFiltered ? (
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

  const hasOthers = useLedgers().length > 1;
  const everywhere = params.everywhere === 'true';
  const matchesEverywhere = useSearchEverywhere(everywhere ? filter.search : undefined, ({ id }) => {
    device.chooseLedger(id);
    narrow(NO_FILTER);
    setReach('here');
  });

  const today = useToday(ledger);
  const { share } = useShareReport(ledger);
  const merchantName = useFilterMerchantName(ledger.id, filter);
  const shareList = (): void => share(filter, reportConditions(filter, ledger, book, today, merchantName));

  const selecting = writable && !everywhere && selection.ids !== null;
  const idle = !selecting && !everywhere;
  const hasRows = idle && Boolean(list.data?.length);
  const isLedgerEmpty = !isFiltered && list.data?.length === 0 && list.ListEmptyComponent === empty;

  return (
    <ListScreen
      title="Transactions"
      accessory={<LedgerPill />}
      actions={[hasRows && writable && { icon: 'playlist-check', label: 'Select', onPress: selection.start }]}
      add={idle && writable && !isLedgerEmpty && add}
      footer={selecting && <SelectionBar selection={selection} />}
      list={(everywhere ? matchesEverywhere : list) as ListProps<unknown>}
    >
      <SearchBox
        label="Search text, #tags, amounts"
        value={search}
        onChange={setSearch}
        autoFocus={everywhere}
      />
      {(everywhere || (hasOthers && filter.search)) && (
        <Segmented
          label="Search in"
          options={REACHES}
          value={everywhere ? 'everywhere' : 'here'}
          onChange={setReach}
        />
      )}
      {!everywhere && <FilterBar ledger={ledger} filter={chosen} onChange={narrow} />}
      <SyncBanners ledgerId={ledger.id} />
      {!everywhere && <MatchingTotal ledger={ledger} filter={filter} onShare={shareList} />}
    </ListScreen>
  );
}
