import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupSlice } from '@/components/ui/Group';
import { useDeleteTransaction } from '@/hooks/useDeleteTransaction';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import type { TransactionSelection } from '@/hooks/useTransactionSelection';
import { showError } from '@/lib/feedback/toast';
import { SPACE } from '@/lib/theme/tokens';
import type { DayItem } from '@/lib/transactions/dayItems';
import { DayHeading } from './DayHeading';
import { SwipeToDelete } from './SwipeToDelete';
import { TransactionLine } from './TransactionLine';

/** One line of a list grouped by day: a heading, or a row that can be swiped away or selected. */
export function DayItemView({
  item,
  ledger,
  selection,
  shareOf,
}: {
  item: DayItem;
  ledger: Ledger;
  selection?: Pick<TransactionSelection, 'ids' | 'toggle'>;
  shareOf?: string | null;
}): ReactNode {
  if (item.kind === 'day') return <DayHeading ledger={ledger} date={item.date} netMinor={item.netMinor} />;
  const { transaction, first, last } = item;
  return (
    <ListedTransaction
      transaction={transaction}
      first={first}
      last={last}
      ledger={ledger}
      selected={selection?.ids?.has(transaction.id)}
      onToggle={selection?.toggle}
      shareOf={shareOf}
    />
  );
}

interface TransactionProps {
  transaction: Transaction;
  ledger: Ledger;
  first: boolean;
  last: boolean;
  selected?: boolean;
  onToggle?: (id: string) => void;
  shareOf?: string | null;
}

// Each query makes new objects, also of the transactions that have not changed.
const ListedTransaction = memo(function ListedTransaction({
  transaction,
  ledger,
  first,
  last,
  selected,
  onToggle,
  shareOf,
}: TransactionProps) {
  const writable = useReadOnlyReason(ledger) === null;
  const deleteTransaction = useDeleteTransaction();
  const remove = (): void => void deleteTransaction(transaction).catch(showError);
  const toggle = writable && onToggle ? () => onToggle(transaction.id) : undefined;
  const selecting = selected !== undefined;
  return (
    <GroupSlice first={first} last={last} style={last && styles.lastOfDay}>
      <SwipeToDelete enabled={writable && !selecting} onDelete={remove}>
        <TransactionLine
          transaction={transaction}
          ledger={ledger}
          selected={selected}
          shareOf={shareOf}
          onPress={selecting ? toggle : undefined}
          onLongPress={toggle}
        />
      </SwipeToDelete>
    </GroupSlice>
  );
}, isEqual);

const styles = StyleSheet.create({ lastOfDay: { marginBottom: SPACE.between } });
