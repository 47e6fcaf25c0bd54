import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { BringBackReply } from '@cashflow/core/sharing/members';
import { countOf } from '@cashflow/core/text/plural';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Button } from '@/components/ui/Button';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Money } from '@/components/ui/Money';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useBook, useCurrentLedger, useReadOnlyReason, useUser } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { useServerAction } from '@/hooks/useServerAction';
import { movedTransactions, recentMovesOut, type MoveOut } from '@/lib/db/memberQueries';
import { RECENT_DAYS } from '@/lib/db/recoveryQueries';
import type { LedgerScope } from '@/lib/db/scope';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { dateLabel, instantLabel } from '@/lib/locale/dates';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { transactionWords } from '@/lib/transactions/wording';
import { seenKey, useSeenMoves, whoMoved } from './useMovesOut';

/** A move's heading, or one of its transactions. */
interface Item {
  move: MoveOut;
  transaction?: Transaction;
}

async function itemsOf(scope: LedgerScope): Promise<Item[]> {
  const moves = await recentMovesOut(scope, Date.now());
  const rows = await Promise.all(moves.map((move) => movedTransactions(scope, move)));
  return moves.flatMap((move, place) => [
    { move },
    ...(rows[place] ?? []).map((transaction) => ({ move, transaction })),
  ]);
}

export function MovedOutScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const key = seenKey(useUser().id, ledger);
  const { data: items, error } = useLedgerQuery(ledger.id, ['movedOut'], itemsOf);
  const latest = items?.[0]?.move.movedAt;
  useEffect(() => {
    if (latest) useSeenMoves.setState({ [key]: latest });
  }, [key, latest]);

  return (
    <ListScreen<Item>
      title="Moved out"
      accessory={<LedgerPill />}
      list={{
        data: items,
        keyExtractor: ({ move, transaction }) => transaction?.id ?? move.movedBy + move.movedAt,
        getItemType: ({ transaction }) => (transaction ? 'transaction' : 'move'),
        renderItem: ({ item: { move, transaction }, index }) =>
          transaction ? (
            <GroupSlice first={!items?.[index - 1]?.transaction} last={!items?.[index + 1]?.transaction}>
              <MovedRow ledger={ledger} transaction={transaction} />
            </GroupSlice>
          ) : (
            <MoveHeading ledger={ledger} move={move} />
          ),
        ListEmptyComponent: error ? (
          <Failure error={error} />
        ) : items ? (
          <Empty
            icon="folder-move-outline"
            title="Nothing moved out lately"
            message={`Transactions that are moved from ${ledger.name} to another ledger are listed here for ${RECENT_DAYS} days.`}
          />
        ) : (
          <Loading />
        ),
      }}
    >
      {latest && (
        <Note>{`These no longer count in ${ledger.name}. ${ledger.role === 'owner' ? 'You' : 'Its owner'} can bring them back.`}</Note>
      )}
    </ListScreen>
  );
}

function MoveHeading({ ledger, move }: { ledger: Ledger; move: MoveOut }): ReactNode {
  const user = useUser();
  const mayBringBack = useReadOnlyReason(ledger) === null && ledger.role === 'owner';
  const { busy, run } = useServerAction();

  async function bringBack(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Bring back ${countOf(move.ids.length, 'transaction')}?`,
      message: `They count in ${ledger.name} again, as they were. If you can edit the ledger that they went to, they leave it. Otherwise it keeps its copies.`,
      confirmLabel: 'Bring back',
    });
    if (!agreed) return;
    await run(async (api) => {
      const { restored } = await api.post<BringBackReply>(`/ledgers/${ledger.id}/bring-back`, {
        ids: move.ids,
      });
      showToast(restored > 0 ? `${countOf(restored, 'transaction')} brought back` : 'They are back already');
    });
  }

  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="strong" role="heading" aria-level={2}>
          {whoMoved([move], ledger, user.id)}
        </Text>
        <Text variant="caption" tone="muted">
          {instantLabel(move.movedAt)}
        </Text>
      </View>
      {mayBringBack && <Button compact kind="tonal" label="Bring back" busy={busy} onPress={bringBack} />}
    </View>
  );
}

function MovedRow({ ledger, transaction }: { ledger: Ledger; transaction: Transaction }): ReactNode {
  const merchantName = useMerchantName(transaction);
  const { title, detail } = transactionWords({ ...transaction, merchantName }, useBook(ledger.id));
  return (
    <Row
      title={title}
      subtitle={[dateLabel(transaction.date), detail].filter(Boolean).join(' · ')}
      value={<Money signed amountMinor={signedAmount(transaction)} currency={ledger.currency} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    ...WRAPPING_ROW,
    gap: SPACE.tight,
    paddingLeft: 4,
    paddingTop: SPACE.between,
    paddingBottom: SPACE.tight,
  },
  words: { flexGrow: 1, flexBasis: 150 },
});
