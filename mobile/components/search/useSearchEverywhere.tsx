import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LedgerRow } from '@/components/ledgers/LedgerRow';
import { openTransaction, TransactionLine } from '@/components/transactions/TransactionLine';
import { GroupSlice } from '@/components/ui/Group';
import type { ListProps } from '@/components/ui/ListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useEachLedgerQuery } from '@/hooks/useLedgerQuery';
import { useLedgers } from '@/hooks/useLedgers';
import { firstMatches, type Matches } from '@/lib/db/listQueries';
import { moneyLabel } from '@/lib/locale/money';
import { withAlpha } from '@/lib/theme/colors';
import { SPACE } from '@/lib/theme/tokens';

const SHOWN_PER_LEDGER = 4;

/** A ledger's heading, or with `place` one of its matches. */
interface Item {
  ledger: Ledger;
  matches: Matches;
  place?: number;
}

function summaryOf({ count, netMinor }: Matches, { currency }: Ledger): string {
  const counted = countOf(count, 'transaction');
  return netMinor === 0 ? counted : `${counted} · ${moneyLabel(netMinor, currency, { signed: true })}`;
}

/** The `list` of a search through every ledger: a card for each that has matches, with the newest few. */
export function useSearchEverywhere(
  search: string | undefined,
  onShowAll: (ledger: Ledger) => void,
): ListProps<Item> {
  const device = useDevice();
  const ledgers = useLedgers();
  const found = useEachLedgerQuery(
    search ? ledgers.map(({ id }) => id) : [],
    ['firstMatches', search],
    (scope) => firstMatches(scope, { search }, SHOWN_PER_LEDGER),
  );
  const items = ledgers.flatMap((ledger, index): Item[] => {
    const matches = found[index];
    if (!matches?.count) return [];
    return [{ ledger, matches }, ...matches.transactions.map((_, place) => ({ ledger, matches, place }))];
  });

  function renderItem({ item: { ledger, matches, place } }: { item: Item }): ReactElement {
    const transaction = matches.transactions[place ?? -1];
    const last = place === matches.transactions.length - 1;
    return (
      <View style={last && styles.lastOfLedger}>
        <GroupSlice first={!transaction} last={last}>
          {transaction ? (
            <TransactionLine
              dated
              transaction={transaction}
              ledger={ledger}
              onPress={() => {
                device.chooseLedger(ledger.id);
                openTransaction(transaction);
              }}
            />
          ) : (
            <View style={{ backgroundColor: withAlpha(ledger.color, 0.08) }}>
              <LedgerRow
                ledger={ledger}
                subtitle={summaryOf(matches, ledger)}
                onPress={() => onShowAll(ledger)}
              />
            </View>
          )}
        </GroupSlice>
      </View>
    );
  }

  return {
    data: items,
    keyExtractor: ({ ledger, matches, place }) => matches.transactions[place ?? -1]?.id ?? ledger.id,
    getItemType: ({ place }) => (place === undefined ? 'ledger' : 'match'),
    renderItem,
    ListEmptyComponent: found.includes(undefined) ? (
      <Skeleton height={196} />
    ) : (
      <Empty
        icon="magnify"
        title={search ? 'Nothing in any ledger' : 'Search every ledger'}
        message="Try a merchant, a note, a category, a #tag or an amount."
      />
    ),
  };
}

const styles = StyleSheet.create({ lastOfLedger: { paddingBottom: SPACE.between } });
