import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import type { MerchantPayment } from '@/lib/db/regularPaymentQueries';
import { openMerchant } from '@/lib/merchants/links';
import { ROW, SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { nextLabel, priceLabel, riseLabel } from './regularWording';

interface Props {
  ledger: Ledger;
  payment: MerchantPayment;
  /** On the merchant's own page, which has its name and logo already. */
  onOwnPage?: boolean;
}

export function RegularPaymentRow({ ledger, payment, onOwnPage }: Props): ReactNode {
  const today = useToday(ledger);
  const rise = riseLabel(payment, ledger.currency);
  const content = (
    <>
      {onOwnPage ? <IconCircle icon="calendar-sync" /> : <TransactionAvatar transaction={payment} />}
      <View style={styles.body}>
        <View style={styles.headline}>
          <Text variant="strong" style={styles.title}>
            {onOwnPage ? 'Regular' : payment.merchantName}
          </Text>
          <Text variant="caption" tone="muted">
            <Money whole amountMinor={payment.yearlyMinor} currency={ledger.currency} /> a year
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {priceLabel(payment, ledger.currency)} · {nextLabel(payment, today).replaceAll(' ', '\u00a0')}
        </Text>
        {rise ? (
          <View style={styles.rise}>
            <Badge tone="warning" icon="arrow-up" label={rise} />
          </View>
        ) : null}
      </View>
    </>
  );
  if (onOwnPage) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="shade" onPress={() => openMerchant(payment.merchantKey)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: ROW,
  body: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.tight },
  title: { flexGrow: 1, flexBasis: hasLargeText() ? '100%' : 90 },
  rise: { flexDirection: 'row', marginTop: 2 },
});
