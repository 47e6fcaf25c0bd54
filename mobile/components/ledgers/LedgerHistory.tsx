import { sumCashflows, type HistoryMonth, type HistoryYear } from '@cashflow/core/ledgers/history';
import { rhythmOf } from '@cashflow/core/ledgers/rhythm';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ceilingOf } from '@/components/charts/valueAxis';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { ADD_TRANSACTION } from '@/components/transactions/NoTransactionsYet';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Money } from '@/components/ui/Money';
import { Empty, Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { ledgerHistory } from '@/lib/db/ledgerQueries';
import { dateLabel } from '@/lib/locale/dates';
import { headlineOf } from '@/lib/locale/ledgerWords';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { CashflowCard } from './CashflowCard';
import { HistoryRow } from './HistoryRow';
import { LedgerPill } from './LedgerPill';

interface Line {
  year: HistoryYear;
  /** Absent on the year's heading. */
  month?: HistoryMonth;
}

export function LedgerHistory(): ReactNode {
  const ledger = useCurrentLedger();
  const { currency } = ledger;
  const today = useToday(ledger);
  const readOnly = useReadOnlyReason(ledger);
  const until = ledger.archivedAt ? null : today;
  const cuts = { ...rhythmOf(ledger), isBusiness: ledger.isBusiness };
  const { word, field, signed } = headlineOf(ledger);
  const { data: years, error } = useLedgerQuery(ledger.id, ['history', cuts, until], (scope) =>
    ledgerHistory(scope, cuts, until),
  );
  const months = years?.flatMap((year) => year.months) ?? [];
  const largestMinor = Math.max(
    1,
    ceilingOf(months.flatMap((month) => [month.incomeMinor, month.expenseMinor])),
  );
  const first = months.findLast(({ count }) => count > 0);
  const lines = years?.flatMap((year): Line[] => [
    { year },
    ...year.months.filter(({ start }) => start >= (first?.start ?? '')).map((month) => ({ year, month })),
  ]);

  return (
    <ListScreen<Line>
      title="History"
      accessory={<LedgerPill />}
      list={{
        data: lines,
        keyExtractor: ({ year, month }) => month?.start ?? year.year,
        getItemType: ({ month }) => (month ? 'month' : 'year'),
        renderItem: ({ item: { year, month }, index }) =>
          month ? (
            <GroupSlice first={!lines?.[index - 1]?.month} last={!lines?.[index + 1]?.month}>
              <HistoryRow month={month} ledger={ledger} largestMinor={largestMinor} today={today} />
            </GroupSlice>
          ) : (
            <View style={[styles.year, index > 0 && styles.laterYear]}>
              <Text variant="heading" role="heading" aria-level={2}>
                {year.year}
              </Text>
              <Money signed={signed} tone="muted" amountMinor={year[field]} currency={currency} />
            </View>
          ),
      }}
    >
      <SyncBanners ledgerId={ledger.id} />
      {error ? (
        <Failure error={error} />
      ) : years?.length === 0 ? (
        <Empty
          icon="history"
          title="No history yet"
          message="Add a transaction, and its month appears here."
          action={readOnly ? undefined : ADD_TRANSACTION}
        />
      ) : (
        <CashflowCard
          title={first ? `${word} since ${dateLabel(first.start, 'monthYear')}` : word}
          ledger={ledger}
          wash={ledger.color}
          currency={currency}
          cashflow={years && sumCashflows(years)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  year: {
    ...WRAPPING_ROW,
    justifyContent: 'space-between',
    columnGap: SPACE.between,
    paddingLeft: 4,
    paddingRight: SPACE.rowX,
    paddingVertical: SPACE.tight,
  },
  laterYear: { paddingTop: 20 },
});
