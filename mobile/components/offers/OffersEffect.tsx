import type { Ledger } from '@cashflow/core/model/rows';
import { effectOf, type Offer } from '@cashflow/core/statements/offers';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';

/** What accepting these offers would do to the ledger's totals. */
export function OffersEffect({ ledger, offers }: { ledger: Ledger; offers: readonly Offer[] }): ReactNode {
  const { incomeMinor, expenseMinor } = effectOf(offers);
  return (
    <Card wash={ledger.color}>
      <View>
        <Text variant="title">{countOf(offers.length, 'likely correction')}</Text>
        <Text variant="caption" tone="muted">
          Nothing changes until you accept. Over all time, your totals would move by:
        </Text>
      </View>
      <View style={styles.sides}>
        {Object.entries({ Income: incomeMinor, Expenses: expenseMinor }).map(([label, amountMinor]) => (
          <View key={label} style={styles.side}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Money signed variant="title" currency={ledger.currency} amountMinor={amountMinor} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  side: { flexGrow: 1 },
});
