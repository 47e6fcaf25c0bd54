import { currentPeriod } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { cashflowWords, periodPhrase } from '@/lib/locale/ledgerWords';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { useMatchingSum } from './useMatchingSum';

const FIGURES = [
  { word: 'income', field: 'incomeMinor', type: 'income' },
  { word: 'expense', field: 'expenseMinor', type: 'expense' },
  { word: 'net', field: 'netMinor', type: undefined },
] as const;

/** The current period's income, expense and net. Each opens the transactions behind it. */
export function PeriodFigures({ ledger }: { ledger: Ledger }): ReactNode {
  const today = useToday(ledger);
  const words = cashflowWords(ledger);
  const { start, end } = currentPeriod(ledger, today);
  const period = { from: start, to: end, status: 'posted' } as const;
  const sum = useMatchingSum(ledger.id, period);
  return (
    <Card flush wash={ledger.color} style={styles.card}>
      {FIGURES.map(({ word, field, type }) => (
        <Touchable
          key={word}
          feedback="shade"
          aria-label={`${words[word]}, ${sum ? moneyLabel(sum[field], ledger.currency, { signed: !type }) : 'loading'} ${periodPhrase(ledger, today)}`}
          onPress={() => router.navigate(transactionsHref({ ...period, type }))}
          style={styles.figure}
        >
          <Text variant="label" tone="muted">
            {words[word]}
          </Text>
          {sum ? (
            <Money
              amountMinor={sum[field]}
              currency={ledger.currency}
              signed={!type}
              tone={sum[field] === 0 ? 'text' : type}
            />
          ) : (
            <Skeleton height={20} width={64} />
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.rowY,
    paddingHorizontal: SPACE.tight,
  },
});
