import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMerchantName } from '@/hooks/useMerchants';
import type { UnsortedMerchant } from '@/lib/db/sortingQueries';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { captionHeight, hasLargeText } from '@/lib/theme/typography';
import { SPACE } from '@/lib/theme/tokens';
import { transactionsHref } from '@/lib/transactions/filterParams';

/** Banks put their own words first, so one line often ends before the telling ones. */
const BANK_TEXT_LINES = 2;

function datesLabel({ start, end }: UnsortedMerchant['dates']): string {
  if (start === end) return dateLabel(start);
  return [...new Set([start, end].map((date) => dateLabel(date, 'shortMonthYear')))].join(' – ');
}

/** The merchant that is being sorted. Its height is fixed, so that the choices below stay in place. */
export function UnsortedCard({
  ledger,
  merchant,
}: {
  ledger: Ledger;
  merchant: UnsortedMerchant;
}): ReactNode {
  const { key, type, sample, count, amountMinor } = merchant;
  const name = useMerchantName(sample) ?? key;
  const numberOfLines = hasLargeText() ? undefined : 1;
  const size =
    count > 1
      ? `, about ${moneyLabel(Math.round(amountMinor / count), ledger.currency, { whole: true })} each`
      : '';
  return (
    <Card flush wash={ledger.color}>
      <Touchable
        feedback="shade"
        testID="unsorted-merchant"
        aria-live="polite"
        style={styles.content}
        onPress={() => router.push(transactionsHref({ merchantKey: key, type, categoryId: null }))}
      >
        <View style={styles.line}>
          <TransactionAvatar transaction={sample} size={52} />
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={numberOfLines}>
              {name}
            </Text>
            <Money
              variant="title"
              amountMinor={amountMinor}
              currency={ledger.currency}
              tone={type === 'income' ? 'income' : 'text'}
            />
          </View>
          <Icon name="chevron-right" size={20} tone="muted" />
        </View>
        <View style={styles.details}>
          <Text variant="caption" numberOfLines={numberOfLines}>
            {countOf(count, 'transaction')}
            {size}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={numberOfLines}>
            {datesLabel(merchant.dates)}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={numberOfLines && BANK_TEXT_LINES}
            style={styles.bankText}
          >
            {sample.bankText ?? (sample.note || 'Typed by hand')}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.card, gap: SPACE.between },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  words: { flex: 1 },
  details: { gap: 2 },
  bankText: { minHeight: captionHeight(BANK_TEXT_LINES) },
});
