import type { Transaction } from '@cashflow/core/model/rows';
import { changeAll } from '@cashflow/core/sync/operations';
import { isJoinable, joinPatches, partPatches } from '@cashflow/core/transactions/joins';
import { useDevice } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useBook } from '@/hooks/useLedgers';
import { transactionsWithIds } from '@/lib/db/transactionQueries';
import { showError, showUndo } from '@/lib/feedback/toast';
import { joinSentence } from '@/lib/transactions/joinWording';
import { transactionWords } from '@/lib/transactions/wording';

/** The typed row that a bank's row in the tray waits to join, while that is still possible. */
export function useProposedJoin(bank: Transaction): { typed: Transaction; sentence: string } | null {
  const { ledgerId, mayJoin, reviewState, joinIsUnsure } = bank;
  const book = useBook(ledgerId);
  const waits = mayJoin !== null && reviewState === 'needs_review';
  const { data } = useLedgerQuery(
    ledgerId,
    ['transaction', mayJoin],
    (scope) => transactionsWithIds(scope, [mayJoin ?? '']),
    { enabled: waits },
  );
  const typed = data?.[0];
  if (!waits || !typed || !isJoinable(bank, typed)) return null;
  return { typed, sentence: joinSentence(transactionWords(typed, book).title, typed.date, joinIsUnsure) };
}

/** Parts a typed row from the bank's, and offers to take that back. */
export function usePartJoin(): (typed: Transaction) => void {
  const device = useDevice();
  async function part({ id, ledgerId, joinedWith }: Transaction): Promise<void> {
    if (!joinedWith) return;
    await device.write([changeAll('transaction', ledgerId, partPatches(joinedWith, id))]);
    showUndo('Parted. Both count now.', () =>
      device.write([
        changeAll('transaction', ledgerId, joinPatches(joinedWith, id, new Date().toISOString())),
      ]),
    );
  }
  return (typed) => void part(typed).catch(showError);
}
