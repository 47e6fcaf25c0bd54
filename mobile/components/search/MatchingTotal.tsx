import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { countMatching, sumMatching } from '@/lib/db/transactionQueries';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';

/** How many transactions the whole filter matches, and what those that count add up to. */
export function MatchingTotal({
  ledger,
  filter: listed,
}: {
  ledger: Ledger;
  filter: TransactionFilter;
}): ReactNode {
  // A search's total reads the whole ledger. Asked for after the list's page, it runs while the rows are drawn.
  const filter = { ...listed, search: useDeferredValue(listed.search) };
  const { data, error } = useLedgerQuery(
    ledger.id,
    ['matchingTotal', filter],
    async (scope) => ({
      ...(await sumMatching(scope, filter)),
      uncounted:
        filter.status === 'posted'
          ? 0
          : await countMatching(scope, { ...filter, status: filter.status ?? 'pending' }),
    }),
    { keepPrevious: true },
  );
  if (!data) return !error && <Skeleton height={66} />;
  const { count, uncounted, incomeMinor, expenseMinor, netMinor } = data;
  if (count + uncounted === 0) return null;

  const notes = [
    incomeMinor > 0 &&
      expenseMinor > 0 &&
      `${moneyLabel(incomeMinor, ledger.currency)} in · ${moneyLabel(expenseMinor, ledger.currency)} out`,
    uncounted > 0 &&
      (count === 0 ? 'Not counted in totals' : `${uncounted.toLocaleString()} pending, not counted`),
  ].filter(Boolean);
  return (
    <Card role="status" aria-label="Total" wash={ledger.color} style={styles.card}>
      <View style={styles.line}>
        <Text variant="strong">{countOf(count + uncounted, 'transaction')}</Text>
        {count > 0 && (
          <Money variant="heading" tone="sign" signed amountMinor={netMinor} currency={ledger.currency} />
        )}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join('\n')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACE.rowX, paddingVertical: SPACE.rowY },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
  },
});
