import { sharesOf } from '@cashflow/core/transactions/parts';
import { signedAmount } from '@cashflow/core/transactions/totals';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { memberName } from '@cashflow/core/sharing/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceState } from '@/hooks/useDevice';
import { useBook, useLedger } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { dateLabel } from '@/lib/locale/dates';
import { foreignLabel, moneyLabel } from '@/lib/locale/money';
import { ROW, SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';
import { transactionWords, stateLabel } from '@/lib/transactions/wording';
import { TransactionAvatar } from './TransactionAvatar';

interface Props {
  transaction: Transaction;
  ledger: Ledger;
  /** Opens the transaction unless given. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** For a list whose rows all share one state, such as the review tray. */
  hideState?: boolean;
  /** In one category's list, a split shows that category's share. Null is Uncategorised. */
  shareOf?: string | null;
  /** For a list that has no heading for each day. */
  dated?: boolean;
}

export function openTransaction({ id }: Transaction): void {
  router.navigate(`/transaction/${id}`);
}

export function TransactionLine({
  transaction,
  ledger,
  onPress,
  onLongPress,
  selected,
  hideState,
  shareOf,
  dated,
}: Props): ReactNode {
  const styles = useStyles();
  const book = useBook(ledger.id);
  const unsynced = useDeviceState(({ unsyncedTransactionIds }) => unsyncedTransactionIds.has(transaction.id));
  const merchantName = useMerchantName(transaction);
  const otherLedger = useLedger(transaction.otherLedgerId);
  const { title, detail: filing } = transactionWords(
    { ...transaction, merchantName },
    book,
    otherLedger?.name,
  );
  const shown = { ...transaction, ...sharesOf(transaction).find(({ categoryId }) => categoryId === shareOf) };
  const isPart = shown.amountMinor < transaction.amountMinor;
  const byOther = useDeviceState(
    ({ user }) => transaction.createdBy !== null && transaction.createdBy !== user.id,
  );
  const detail = [
    dated && dateLabel(transaction.date),
    foreignLabel(transaction, ledger.currency),
    isPart && `Part of ${moneyLabel(transaction.amountMinor, ledger.currency)}`,
    filing,
    byOther && `by ${memberName(ledger, transaction.createdBy)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const state = hideState ? null : stateLabel(transaction);
  const amount = moneyLabel(signedAmount(shown), ledger.currency, { signed: true });

  return (
    <Touchable
      feedback="shade"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={[title, amount, detail, state, unsynced && 'Not synced'].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => openTransaction(transaction))}
      onLongPress={onLongPress}
      style={[styles.row, selected && styles.selected]}
    >
      {selected !== undefined && (
        <Icon name={selected ? 'check-circle' : 'circle-outline'} tone={selected ? 'accent' : 'muted'} />
      )}
      <TransactionAvatar transaction={shown} />
      <View style={styles.body}>
        <View style={styles.headline}>
          <Text variant="strong" tone={transaction.isTransfer ? 'muted' : 'text'} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="strong"
            weight="bold"
            tabular
            tone={state ? 'muted' : transaction.type === 'income' ? 'income' : 'text'}
            style={styles.amount}
          >
            {amount}
          </Text>
        </View>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}

        {state || unsynced ? (
          <View style={styles.badges}>
            {state ? <Badge label={state} tone={state === 'Pending' ? 'warning' : 'muted'} /> : null}
            {unsynced && <Badge label="Not synced" icon="cloud-off-outline" />}
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...ROW, userSelect: 'none' },
  selected: { backgroundColor: colors.pressed },
  body: { flex: 1, gap: 2 },
  // A long amount, or large text, moves the amount under the title.
  // The title must not shrink, or a phone's layout ignores its basis.
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.between, rowGap: 2 },
  title: { flexGrow: 1, flexBasis: hasLargeText() ? '100%' : 96 },
  amount: hasLargeText() ? {} : { marginLeft: 'auto' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
}));
