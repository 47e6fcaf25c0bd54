import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionLine } from '@/components/transactions/TransactionLine';
import { Button } from '@/components/ui/Button';
import { GroupSlice } from '@/components/ui/Group';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { SPACE } from '@/lib/theme/tokens';
import { useReviewActions } from './useReviewActions';

interface Props {
  ledger: Ledger;
  transaction: Transaction;
  first: boolean;
  last: boolean;
}

export function ReviewItem({ ledger, transaction, first, last }: Props): ReactNode {
  const { accept, dismiss } = useReviewActions(ledger.id);
  const readOnly = useReadOnlyReason(ledger);
  const name = useMerchantName(transaction) || transaction.note || 'transaction';
  return (
    <View style={last && styles.lastOfDay}>
      <GroupSlice first={first} last={last}>
        <TransactionLine transaction={transaction} ledger={ledger} hideState />
        {!readOnly && (
          <View style={styles.actions}>
            <Button
              compact
              kind="text"
              label="Dismiss"
              aria-label={`Dismiss ${name}`}
              onPress={() => dismiss(transaction)}
            />
            <Button
              compact
              kind="tonal"
              icon="check"
              label="Accept"
              aria-label={`Accept ${name}`}
              onPress={() => accept(transaction)}
            />
          </View>
        )}
      </GroupSlice>
    </View>
  );
}

const styles = StyleSheet.create({
  lastOfDay: { paddingBottom: SPACE.between },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.rowX,
    paddingBottom: SPACE.rowY,
  },
});
