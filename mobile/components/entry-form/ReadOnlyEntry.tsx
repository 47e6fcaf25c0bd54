import { signedAmount } from '@cashflow/core/entries/totals';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryAvatar } from '@/components/entries/EntryAvatar';
import { categoryOf, UNCATEGORISED } from '@/components/entries/entryWords';
import { Badge } from '@/components/ui/Badge';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBook } from '@/hooks/useLedgers';
import { tagNamesOf } from '@/lib/entries/entryDraft';
import { dateLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { EntryOrigin } from './EntryOrigin';

export function ReadOnlyEntry({ entry, ledger }: { entry: Transaction; ledger: Ledger }): ReactNode {
  const book = useBook(ledger.id);
  const category = categoryOf(entry, book);
  const facts = {
    Category: category?.name ?? UNCATEGORISED,
    Date: dateLabel(entry.date, 'weekdayDayYear'),
    Note: entry.note,
    Tags: tagNamesOf(entry, book).join(', '),
    Account: book.rows.account.find(({ id }) => id === entry.accountId)?.name,
    Ledger: ledger.name,
  };
  return (
    <Screen title="Transaction">
      <View style={styles.hero}>
        {!entry.merchantName && <EntryAvatar entry={entry} size={64} />}
        <Money
          variant={hasLargeText() ? 'figure' : 'hero'}
          align="center"
          signed
          tone={entry.type === 'income' ? 'income' : 'text'}
          amountMinor={signedAmount(entry)}
          currency={ledger.currency}
        />
        <Badge icon="lock-outline" label="Read-only" />
      </View>
      <EntryOrigin entry={entry} ledger={ledger} />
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
