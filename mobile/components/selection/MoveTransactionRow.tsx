import { canMove } from '@cashflow/core/ledgers/movePreview';
import type { Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useWritableLedgers } from '@/components/ledgers/LedgerPill';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { openMove } from '@/lib/navigation/move';

/** For a transaction's form, which it replaces: the transaction will not be there to come back to. */
export function MoveTransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const ledgers = useWritableLedgers();
  const { id, ledgerId } = transaction;
  if (!canMove(transaction) || ledgers.length < 2 || !ledgers.some((ledger) => ledger.id === ledgerId))
    return null;
  return (
    <Group>
      <Row
        icon="folder-move-outline"
        title="Move to another ledger"
        onPress={() => openMove({ ledgerId, transactionIds: [id] }, 'replace')}
      />
    </Group>
  );
}
