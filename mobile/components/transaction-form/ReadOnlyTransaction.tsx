import { sharesOf } from '@cashflow/core/transactions/parts';
import { signedAmount } from '@cashflow/core/transactions/totals';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Badge } from '@/components/ui/Badge';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBook, useLedger } from '@/hooks/useLedgers';
import { dateLabel } from '@/lib/locale/dates';
import { foreignLabel, moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { NATURE_LABELS, natureOf } from '@/lib/transactions/nature';
import { tagNamesOf } from '@/lib/transactions/transactionDraft';
import { categoryOf, routeLabel, UNCATEGORISED } from '@/lib/transactions/wording';
import { TransactionOrigin } from './TransactionOrigin';

export function ReadOnlyTransaction({
  transaction,
  ledger,
}: {
  transaction: Transaction;
  ledger: Ledger;
}): ReactNode {
  const book = useBook(ledger.id);
  const nature = natureOf(transaction, book);
  const shares = sharesOf(transaction).map((share, _, all) => {
    const name = categoryOf(share, book)?.name ?? UNCATEGORISED;
    return all.length > 1 ? `${name}: ${moneyLabel(share.amountMinor, ledger.currency)}` : name;
  });
  const otherLedger = useLedger(transaction.otherLedgerId);
  const facts = {
    Paid: foreignLabel(transaction, ledger.currency),
    'Between ledgers': transaction.otherLedgerId && routeLabel(transaction, otherLedger?.name),
    Type: nature !== transaction.type && NATURE_LABELS[nature],
    Category: nature !== 'transfer' && shares.join('\n'),
    Date: dateLabel(transaction.date, 'weekdayDayYear'),
    Note: transaction.note,
    Tags: tagNamesOf(transaction, book).join(', '),
    Account: book.rows.account.find(({ id }) => id === transaction.accountId)?.name,
    Ledger: ledger.name,
  };
  return (
    <Screen title="Transaction">
      <View style={styles.hero}>
        {!transaction.merchantName && <TransactionAvatar transaction={transaction} size={64} />}
        <Money
          variant={hasLargeText() ? 'figure' : 'hero'}
          align="center"
          signed
          tone={transaction.type === 'income' ? 'income' : 'text'}
          amountMinor={signedAmount(transaction)}
          currency={ledger.currency}
        />
        <Badge icon="lock-outline" label="Read-only" />
      </View>
      <TransactionOrigin transaction={transaction} ledger={ledger} />
      <Group>
        {Object.entries(facts).map(([label, value]) =>
          value ? (
            <FieldFrame key={label} label={label}>
              <Text selectable variant="input">
                {value}
              </Text>
            </FieldFrame>
          ) : null,
        )}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACE.tight, paddingBottom: SPACE.tight },
});
