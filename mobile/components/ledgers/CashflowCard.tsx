import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';

interface Props {
  title: string;
  currency: string;
  /** Undefined while it loads. */
  cashflow: Cashflow | undefined;
  wash?: string;
}

/** A net figure, with the income and the expense behind it. */
export function CashflowCard({ title, currency, cashflow, wash }: Props): ReactNode {
  const part = (label: string, amountMinor: number): ReactNode => (
    <View style={styles.part}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Money amountMinor={amountMinor} currency={currency} />
    </View>
  );
  return (
    <Card role="group" aria-label={title} wash={wash}>
      <View>
        <Text variant="label" tone="muted">
          {title}
        </Text>
        {cashflow && (
          <Money
            signed
            tone="sign"
            variant={hasLargeText() ? 'title' : 'figure'}
            amountMinor={cashflow.netMinor}
            currency={currency}
          />
        )}
      </View>
      {cashflow ? (
        <View style={styles.parts}>
          {part('Income', cashflow.incomeMinor)}
          {part('Expense', cashflow.expenseMinor)}
        </View>
      ) : (
        <Skeleton height={68} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  part: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
