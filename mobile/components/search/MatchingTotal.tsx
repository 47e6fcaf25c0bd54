import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import type { LedgerScope } from '@/lib/db/scope';
import { listsTransfers, type TransactionFilter } from '@/lib/db/transactionFilter';
import { countMatching, sumMatching } from '@/lib/db/transactionQueries';
import { movedSum } from '@/lib/db/transferQueries';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';

type Figures = Cashflow & Record<'count' | 'uncounted' | 'transfers' | 'movedMinor', number>;

async function figuresOf(scope: LedgerScope, filter: TransactionFilter): Promise<Figures> {
  const { status = 'pending' } = filter;
  const listsUncounted = status !== 'posted' && status !== 'transfer';
  const [sum, uncounted, transfers] = await Promise.all([
    sumMatching(scope, filter),
    listsUncounted ? countMatching(scope, { ...filter, status }) : 0,
    listsTransfers(filter) ? countMatching(scope, { ...filter, status: 'transfer' }) : 0,
  ]);
  return { ...sum, uncounted, transfers, movedMinor: transfers && (await movedSum(scope, filter)) };
}

export function useMatchingFigures(ledgerId: string, filter: TransactionFilter): LedgerResult<Figures> {
  return useLedgerQuery(ledgerId, ['matchingTotal', filter], (scope) => figuresOf(scope, filter), {
    keepPrevious: true,
  });
}

/** How many transactions the whole filter matches, and what those that count add up to. */
export function MatchingTotal({
  ledger,
  filter: listed,
  onShare,
}: {
  ledger: Ledger;
  filter: TransactionFilter;
  onShare: () => void;
}): ReactNode {
  // A search's total reads all of its matches. Asked for after the list's page, it runs while the rows are drawn.
  const filter = { ...listed, search: useDeferredValue(listed.search) };
  const { data, error } = useMatchingFigures(ledger.id, filter);
  if (!data) return !error && <Skeleton height={66} />;
  const { count, uncounted, transfers, movedMinor, incomeMinor, expenseMinor, netMinor } = data;
  const rows = count + uncounted + transfers;
  if (rows === 0) return null;

  const notes = [
    incomeMinor !== 0 &&
      expenseMinor !== 0 &&
      `${moneyLabel(incomeMinor, ledger.currency)} in · ${moneyLabel(expenseMinor, ledger.currency)} out`,
    uncounted > 0 &&
      (uncounted === rows ? 'Not counted in totals' : `${uncounted.toLocaleString()} pending, not counted`),
    transfers > 0 && `${moneyLabel(movedMinor, ledger.currency)} moved in ${countOf(transfers, 'transfer')}`,
  ].filter(Boolean);
  return (
    <Card wash={ledger.color} style={styles.card}>
      <View role="status" aria-label="Total" style={styles.figures}>
        <View style={styles.line}>
          <Text variant="strong">{countOf(rows, 'transaction')}</Text>
          {count > 0 && (
            <Money variant="heading" tone="sign" signed amountMinor={netMinor} currency={ledger.currency} />
          )}
        </View>
        {notes.length > 0 && (
          <Text variant="caption" tone="muted">
            {notes.join('\n')}
          </Text>
        )}
      </View>
      <IconButton icon="export-variant" tone="muted" label="Share as a spreadsheet" onPress={onShare} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingLeft: SPACE.rowX,
    paddingRight: 2,
    paddingVertical: 0,
  },
  figures: { flex: 1, gap: 2, paddingVertical: SPACE.rowY },
  line: { ...WRAPPING_ROW, justifyContent: 'space-between', columnGap: SPACE.tight },
});
