import { netOf, netWorthOf } from '@cashflow/core/banks/netWorth';
import type { Account, Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { HeroMoney, Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';

export function NetWorthSummary({ ledger, accounts }: { ledger: Ledger; accounts: Account[] }): ReactNode {
  const { currency } = ledger;
  const worth = netWorthOf(accounts, currency);
  const figure = (label: string, amountMinor: number, Amount = Money): ReactNode => (
    <View accessible style={styles.figure}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Amount amountMinor={amountMinor} currency={currency} />
    </View>
  );
  return (
    <Card wash={ledger.color}>
      {figure('Net worth', netOf(worth), HeroMoney)}
      <View style={styles.parts}>
        {figure('Assets', worth.assetsMinor)}
        {figure('Owed', worth.liabilitiesMinor)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
