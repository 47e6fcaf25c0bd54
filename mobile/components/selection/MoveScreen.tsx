import { canMove, CANNOT_MOVE } from '@cashflow/core/ledgers/movePreview';
import { useState, type ReactNode } from 'react';
import { useWritableLedgers } from '@/components/ledgers/LedgerPill';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useNewLedger } from '@/hooks/useNewLedger';
import { transactionsWithIds } from '@/lib/db/transactionQueries';
import { useMoveSubject, type MoveSubject } from '@/lib/navigation/move';
import { MoveForm } from './MoveForm';

const TITLE = 'Move transactions';

export function MoveScreen(): ReactNode {
  const [subject] = useState(() => useMoveSubject.getState().subject);
  if (subject) return <Loaded subject={subject} />;
  return (
    <Screen title={TITLE}>
      <Empty
        icon="checkbox-multiple-marked-outline"
        title="Nothing selected"
        message="Select transactions in the list, then choose Move."
      />
    </Screen>
  );
}

function Loaded({ subject }: { subject: MoveSubject }): ReactNode {
  const { ledgerId, transactionIds } = subject;
  const newLedger = useNewLedger();
  const writable = useWritableLedgers();
  const from = writable.find(({ id }) => id === ledgerId);
  const [first, ...others] = writable.filter(({ id }) => id !== ledgerId);
  const { data, error } = useLedgerQuery(ledgerId, ['transactionsWithIds', transactionIds], (scope) =>
    transactionsWithIds(scope, transactionIds),
  );
  // The form stays as it is while the move takes its transactions away.
  const [chosen, setChosen] = useState(data);
  if (data && data !== chosen && (data.length > 0 || !chosen)) setChosen(data);
  const transactions = chosen?.filter(canMove) ?? [];

  if (chosen && from && first && transactions.length > 0) {
    return (
      <MoveForm
        subject={subject}
        from={from}
        targets={[first, ...others]}
        transactions={transactions}
        staying={chosen.length - transactions.length}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      {error ? (
        <Failure error={error} />
      ) : !chosen ? (
        <Loading />
      ) : !first ? (
        <Empty
          icon="folder-move-outline"
          title="No ledger to move to"
          message="You need a second ledger that you can edit."
          action={{ label: 'New ledger', onPress: () => newLedger() }}
        />
      ) : (
        <Empty
          icon="clock-outline"
          title="Nothing can be moved"
          message={from ? CANNOT_MOVE : 'This ledger is read-only.'}
        />
      )}
    </Screen>
  );
}
