import type { Ledger } from '@cashflow/core/model/rows';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { cashflowWords, headlineOf } from '@/lib/locale/ledgerWords';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';

interface Props {
  title: string;
  currency: string;
  /** Undefined while it loads. */
  cashflow: Cashflow | undefined;
  wash?: string;
  /** Given for one ledger's figures, which then read as that ledger does. */
  ledger?: Pick<Ledger, 'rhythm' | 'isBusiness'>;
}

const EVERYDAY = { rhythm: 'month', isBusiness: false } as const;

/** A net figure, with the income and the expense behind it. */
export function CashflowCard({ title, currency, cashflow, wash, ledger = EVERYDAY }: Props): ReactNode {
  const words = cashflowWords(ledger);
  const { field, signed } = headlineOf(ledger);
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
            signed={signed}
            tone={signed ? 'sign' : 'text'}
            variant={hasLargeText() ? 'title' : 'figure'}
            amountMinor={cashflow[field]}
            currency={currency}
          />
        )}
      </View>
      {cashflow ? (
        <View style={styles.parts}>
          {part(words.income, cashflow.incomeMinor)}
          {signed ? part(words.expense, cashflow.expenseMinor) : part(words.net, cashflow.netMinor)}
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
