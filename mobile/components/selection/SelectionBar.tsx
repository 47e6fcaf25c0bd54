import {
  deleteTransactions,
  recategoriseTransactions,
  type UndoableEdit,
} from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrowserBack } from '@/components/forms/useBrowserLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/hooks/useDevice';
import { useRecords } from '@/hooks/useLedgers';
import type { TransactionSelection } from '@/hooks/useTransactionSelection';
import { useTransferMarks } from '@/hooks/useTransferMarks';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { transactionsWithIds } from '@/lib/db/transactionQueries';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { openMove } from '@/lib/navigation/move';
import { RADIUS, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { categoryChoices } from './categoryChoices';
import { RetagSheet } from './RetagSheet';

const counted = (count: number): string => countOf(count, 'transaction');

const TRANSFER_CHOICES = [
  {
    value: 'mark',
    label: 'Mark as transfers',
    subtitle: 'Money between your own accounts stays out of totals',
    icon: 'swap-horizontal',
  },
  {
    value: 'unmark',
    label: 'Not transfers',
    subtitle: 'They count as income or spending',
    icon: 'plus-minus-variant',
  },
];

/** The footer of a list that is selecting. Going back ends the selection first. */
export function SelectionBar({ selection }: { selection: TransactionSelection }): ReactNode {
  const device = useDevice();
  const write = useUndoableWrite();
  const { ledgerId, end } = selection;
  usePreventRemove(true, end);
  useBrowserBack(useIsFocused());
  const transactionIds = [...(selection.ids ?? [])];
  const categories = useRecords(ledgerId, 'category');
  const [sheet, setSheet] = useState<{
    name: 'category' | 'tags' | 'transfer';
    transactions: Transaction[];
  } | null>(null);
  const transactions = sheet?.transactions ?? [];
  const { mark } = useTransferMarks(ledgerId);

  const withTransactions = (action: (chosen: Transaction[]) => unknown) => (): void =>
    void transactionsWithIds(device.scope(ledgerId), transactionIds).then(action).catch(showError);
  const finish = (edit: UndoableEdit, message: string): Promise<void> => write(edit, message).then(end);

  function recategorise(categoryId: string): void {
    const category = categories.find(({ id }) => id === categoryId);
    if (!category) return;
    const edit = recategoriseTransactions(transactions, category, categories);
    finish(edit, `${counted(edit.count)} changed to ${category.name}`).catch(showError);
  }

  async function remove(chosen: Transaction[]): Promise<void> {
    const title = `Delete ${counted(chosen.length)}?`;
    if (!(await askToConfirm({ title, confirmLabel: 'Delete', destructive: true }))) return;
    await finish(
      deleteTransactions(ledgerId, chosen, new Date().toISOString()),
      `${counted(chosen.length)} deleted`,
    );
  }

  const actions = [
    {
      icon: 'shape-outline',
      label: 'Category',
      onPress: withTransactions((chosen) => setSheet({ name: 'category', transactions: chosen })),
    },
    {
      icon: 'tag-outline',
      label: 'Tags',
      onPress: withTransactions((chosen) => setSheet({ name: 'tags', transactions: chosen })),
    },
    {
      icon: 'swap-horizontal',
      label: 'Transfer',
      onPress: withTransactions((chosen) => setSheet({ name: 'transfer', transactions: chosen })),
    },
    {
      icon: 'folder-move-outline',
      label: 'Move',
      onPress: () => openMove({ ledgerId, transactionIds, onMoved: end }),
    },
    { icon: 'trash-can-outline', label: 'Delete', onPress: withTransactions(remove) },
  ];

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Text variant="strong" role="status" style={styles.count}>
          {`${transactionIds.length.toLocaleString()} selected`}
        </Text>
        <Button compact kind="text" label="Select all" onPress={selection.selectAll} />
        <Button compact kind="tonal" label="Done" onPress={end} />
      </View>
      <View role="toolbar" aria-label="Selected transactions" style={styles.line}>
        {actions.map(({ icon, label, onPress }) => (
          <Touchable
            key={label}
            feedback="shade"
            disabled={transactionIds.length === 0}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} />
            <Text variant="micro">{label}</Text>
          </Touchable>
        ))}
      </View>
      <OptionSheet
        open={sheet?.name === 'category'}
        onClose={() => setSheet(null)}
        title="Change category"
        onChange={recategorise}
        options={categoryChoices(categories, transactions)}
      />
      <OptionSheet
        open={sheet?.name === 'transfer'}
        onClose={() => setSheet(null)}
        title="Transfers"
        options={TRANSFER_CHOICES}
        onChange={(choice) => void mark(transactions, choice === 'mark').then(end, showError)}
      />
      <RetagSheet
        open={sheet?.name === 'tags'}
        onClose={() => setSheet(null)}
        ledgerId={ledgerId}
        transactions={transactions}
        onSave={(edit) => finish(edit, `Tags changed on ${counted(edit.count)}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, marginVertical: -4 },
  line: { ...WRAPPING_ROW, justifyContent: 'flex-end' },
  count: { flexGrow: 1, paddingLeft: 4 },
  action: {
    flexGrow: 1,
    ...(hasLargeText() ? { minWidth: '50%', flexDirection: 'row' } : { minWidth: '20%' }),
    minHeight: TOUCH + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS,
  },
});
