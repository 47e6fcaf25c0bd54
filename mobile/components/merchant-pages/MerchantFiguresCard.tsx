import { monthOf } from '@cashflow/core/calendar/dates';
import type { Direction, Ledger, Transaction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Group';
import { HeroMoney, Money } from '@/components/ui/Money';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { merchantFigures } from '@/lib/db/merchantQueries';
import { dateLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';

const WORDS = {
  expense: { total: 'Spent', refunded: 'Refunded', other: 'Received' },
  income: { total: 'Received', refunded: 'Paid back', other: 'Spent' },
};

interface Props {
  ledger: Ledger;
  merchantKey: string;
  type: Direction;
  typical: Transaction;
}

export function MerchantFiguresCard({ ledger, merchantKey, type, typical }: Props): ReactNode {
  const month = monthOf(useToday(ledger));
  const { data } = useLedgerQuery(ledger.id, ['merchantFigures', merchantKey, type, month], (scope) =>
    merchantFigures(scope, { merchantKey, type }, month),
  );
  const isOnlyMoved = data?.count === 0 && data.movedMinor > 0;
  const figure = (label: string, amountMinor: number): ReactNode => (
    <View role="group" aria-label={label} style={styles.figure}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Money amountMinor={amountMinor} currency={ledger.currency} />
    </View>
  );
  return (
    <Card wash={ledger.color}>
      <View style={styles.hero}>
        <TransactionAvatar transaction={typical} size={72} badge={false} />
        {data ? (
          <View role="group" aria-label={isOnlyMoved ? 'Moved' : WORDS[type].total} style={styles.total}>
            <HeroMoney
              align="center"
              amountMinor={isOnlyMoved ? data.movedMinor : data.totalMinor}
              currency={ledger.currency}
            />
            <Text variant="caption" tone="muted" align="center">
              {data.firstDate
                ? `${WORDS[type].total} in ${countOf(data.count, 'transaction')} since ${dateLabel(data.firstDate, 'dayYear')}`
                : isOnlyMoved
                  ? 'Moved in transfers, which no total counts'
                  : 'Nothing counts yet: pending, unreviewed and dismissed transactions are left out.'}
            </Text>
          </View>
        ) : (
          <Skeleton height={52} width={180} />
        )}
      </View>
      {data?.count ? (
        <>
          <Divider />
          <View style={styles.figures}>
            {figure('This month', data.monthMinor)}
            {data.averageMinor > 0 && figure('Average payment', data.averageMinor)}
            {data.refundedMinor > 0 && figure(WORDS[type].refunded, data.refundedMinor)}
            {data.otherMinor !== 0 && figure(WORDS[type].other, data.otherMinor)}
          </View>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACE.between, paddingTop: 4 },
  total: { gap: 2, maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
