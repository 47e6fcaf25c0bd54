import { monthOf } from '@cashflow/core/calendar/dates';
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
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { useMatchingSum } from './useMatchingSum';

const FIGURES = [
  { label: 'Income', field: 'incomeMinor', type: 'income' },
  { label: 'Expense', field: 'expenseMinor', type: 'expense' },
  { label: 'Net', field: 'netMinor', type: undefined },
] as const;

/** This month's income, expense and net. Each opens the transactions behind it. */
export function MonthFigures({ ledger }: { ledger: Ledger }): ReactNode {
  const { start, end } = monthOf(useToday(ledger));
  const month = { from: start, to: end, status: 'posted' } as const;
  const sum = useMatchingSum(ledger.id, month);
  return (
    <Card flush wash={ledger.color} style={styles.card}>
      {FIGURES.map(({ label, field, type }) => (
        <Touchable
          key={label}
          feedback="shade"
          aria-label={`${label}, ${sum ? moneyLabel(sum[field], ledger.currency, { signed: !type }) : 'loading'} this month`}
          onPress={() => router.navigate(transactionsHref({ ...month, type }))}
          style={styles.figure}
        >
          <Text variant="label" tone="muted">
            {label}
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
