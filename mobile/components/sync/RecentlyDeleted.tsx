import type { Transaction } from '@cashflow/core/model/rows';
import { signedAmount } from '@cashflow/core/transactions/totals';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import { RECENT_DAYS, recentlyDeleted } from '@/lib/db/recoveryQueries';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { transactionWords } from '@/lib/transactions/wording';
import { useSyncActions } from './useSyncActions';

export function RecentlyDeleted(): ReactNode {
  const ledger = useCurrentLedger();
  const { data, error } = useLedgerQuery(ledger.id, ['recentlyDeleted'], (scope) =>
    recentlyDeleted(scope, Date.now()),
  );
  const rows = data ?? [];
  const once = useOncePerTap();
  return (
    <ListScreen
      title="Recently deleted"
      list={{
        data: rows,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <GroupSlice first={index === 0} last={index === rows.length - 1}>
            <DeletedRow transaction={item} once={once} />
          </GroupSlice>
        ),
        ListEmptyComponent: error ? (
          <Failure error={error} />
        ) : data ? (
          <Empty
            icon="delete-restore"
            title="Nothing deleted lately"
            message={`Transactions that are deleted in ${ledger.name} can be restored here for ${RECENT_DAYS} days.`}
          />
        ) : (
          <Loading />
        ),
      }}
    >
      {rows.length > 0 && (
        <Note>{`Deleted in ${ledger.name} in the last ${RECENT_DAYS} days, the latest first.`}</Note>
      )}
    </ListScreen>
  );
}

interface RowProps {
  transaction: Transaction;
  once: (action: () => void) => void;
}

function DeletedRow({ transaction, once }: RowProps): ReactNode {
  const ledger = useCurrentLedger();
  const readOnly = useReadOnlyReason(ledger);
  const { restore } = useSyncActions();
  const merchantName = useMerchantName(transaction);
  const { title, detail } = transactionWords({ ...transaction, merchantName }, useBook(ledger.id));
  const amount = moneyLabel(signedAmount(transaction), ledger.currency, { signed: true });
  return (
    <Row
      title={title}
      subtitle={[amount, dateLabel(transaction.date), detail].filter(Boolean).join(' · ')}
      trailing={
        !readOnly && (
          <Button
            compact
            kind="tonal"
            label="Restore"
            aria-label={`Restore ${title}, ${amount}`}
            onPress={() => once(() => restore(transaction))}
          />
        )
      }
    />
  );
}
