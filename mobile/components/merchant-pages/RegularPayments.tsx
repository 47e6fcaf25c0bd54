import type { Ledger } from '@cashflow/core/model/rows';
import { yearlyCostOf } from '@cashflow/core/merchants/regularPayments';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GroupSlice } from '@/components/ui/Group';
import { HeroMoney } from '@/components/ui/Money';
import { ListScreen } from '@/components/ui/ListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty, Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { MerchantPayment } from '@/lib/db/regularPaymentQueries';
import { moneyLabel } from '@/lib/locale/money';
import { RegularPaymentRow } from './RegularPaymentRow';
import { useRegularPayments } from './useRegularPayments';
import type { MerchantsViewProps } from './viewProps';

const NONE = (
  <Empty
    icon="calendar-sync"
    title="No regular payments"
    message="Bills and subscriptions that are still being paid appear here, after three payments or two yearly ones."
  />
);

export function RegularPayments({ ledger, frame, children }: MerchantsViewProps): ReactNode {
  const { data, error } = useRegularPayments(ledger);
  const payments = data ?? [];
  return (
    <ListScreen
      {...frame}
      list={{
        data: payments,
        ListEmptyComponent: error ? <Failure error={error} /> : data ? NONE : <Skeleton height={320} />,
        renderItem: ({ item, index }) => (
          <GroupSlice first={index === 0} last={index === payments.length - 1}>
            <RegularPaymentRow ledger={ledger} payment={item} />
          </GroupSlice>
        ),
      }}
    >
      {children}
      {payments.length > 0 && <YearlyCost ledger={ledger} payments={payments} />}
    </ListScreen>
  );
}

function YearlyCost({ ledger, payments }: { ledger: Ledger; payments: MerchantPayment[] }): ReactNode {
  const { yearlyMinor, monthlyMinor, risenMinor } = yearlyCostOf(payments);
  const rises = payments.filter(({ rise }) => rise).length;
  const about = (amountMinor: number): string => moneyLabel(amountMinor, ledger.currency, { whole: true });
  return (
    <Card wash={ledger.color}>
      <View role="group" aria-label="Yearly cost" style={styles.words}>
        <HeroMoney align="center" amountMinor={yearlyMinor} currency={ledger.currency} />
        <Text variant="caption" tone="muted" align="center">
          a year, in {countOf(payments.length, 'regular payment')}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          About {about(monthlyMinor)} a month
        </Text>
        {rises > 0 && (
          <Text variant="label" tone="warning" align="center">
            {countOf(rises, 'price has', 'prices have')} risen, by {about(risenMinor)} a year
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: 4 } });
