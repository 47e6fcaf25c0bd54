import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionLine } from '@/components/transactions/TransactionLine';
import { GroupSlice } from '@/components/ui/Group';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { SPACE } from '@/lib/theme/tokens';
import { Decision } from './Decision';
import { Remark } from './Remark';
import { useProposedJoin } from './useJoins';
import { useReviewActions } from './useReviewActions';

interface Props {
  ledger: Ledger;
  transaction: Transaction;
  first: boolean;
  last: boolean;
  /** Shared by the list's rows, so that a double tap decides one of them. */
  once: (action: () => void) => void;
}

export function ReviewItem({ ledger, transaction, first, last, once }: Props): ReactNode {
  const { accept, dismiss, join, keepApart } = useReviewActions(ledger.id);
  const readOnly = useReadOnlyReason(ledger);
  const name = useMerchantName(transaction) || transaction.note || 'transaction';
  const proposed = useProposedJoin(transaction);
  const [no, yes] = proposed
    ? [
        { label: 'Keep both', onPress: () => once(() => keepApart(transaction, name)) },
        { label: 'Join', onPress: () => once(() => join(transaction, proposed.typed, name)) },
      ]
    : [
        { label: 'Dismiss', onPress: () => once(() => dismiss(transaction, name)) },
        { label: 'Accept', onPress: () => once(() => accept(transaction, name)) },
      ];
  return (
    <View style={last && styles.lastOfDay}>
      <GroupSlice first={first} last={last}>
        <TransactionLine transaction={transaction} ledger={ledger} hideState />
        {proposed && <Remark icon="link-variant" text={proposed.sentence} asks={transaction.joinIsUnsure} />}
        {!readOnly && <Decision about={name} no={no} yes={yes} />}
      </GroupSlice>
    </View>
  );
}

const styles = StyleSheet.create({ lastOfDay: { paddingBottom: SPACE.between } });
