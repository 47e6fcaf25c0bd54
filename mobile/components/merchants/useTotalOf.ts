import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { linesOf } from '@cashflow/core/transactions/counting';
import { useBook } from '@/hooks/useLedgers';

/** The total that a transaction counts in, which for a refund is spending. Else the way that its money went. */
export function useTotalOf(transaction: Transaction): Direction {
  const { categoriesById } = useBook(transaction.ledgerId);
  const [line] = linesOf(transaction, (id) => followForwarding(categoriesById, id));
  return line?.type ?? transaction.type;
}
