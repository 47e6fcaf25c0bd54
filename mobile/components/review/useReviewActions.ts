import type { Transaction } from '@cashflow/core/model/rows';
import { changeAll, MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { useDevice } from '@/hooks/useDevice';
import { matchingIds } from '@/lib/db/transactionQueries';
import { showError, showUndo } from '@/lib/feedback/toast';

type Review = Pick<Transaction, 'reviewState'> & Partial<Pick<Transaction, 'isTransfer'>>;

export interface ReviewActions {
  accept(transaction: Transaction): void;
  dismiss(transaction: Transaction): void;
  acceptAll(): Promise<void>;
  /** Brings a dismissed transaction, or one side of a transfer, into the totals. */
  restore(transaction: Transaction): void;
}

export function useReviewActions(ledgerId: string): ReviewActions {
  const device = useDevice();

  async function write(ids: readonly string[], review: Review): Promise<void> {
    for (let start = 0; start < ids.length; start += MAX_TRANSACTIONS_PER_ACTION) {
      const rows = ids.slice(start, start + MAX_TRANSACTIONS_PER_ACTION).map((id) => ({ id, ...review }));
      await device.write([changeAll('transaction', ledgerId, rows)]);
    }
  }

  async function decide(ids: readonly string[], review: Review, before: Review, done: string): Promise<void> {
    await write(ids, review);
    showUndo(done, () => write(ids, before));
  }

  const waiting: Review = { reviewState: 'needs_review' };
  const accepted: Review = { reviewState: 'accepted' };
  return {
    accept: ({ id }) => void decide([id], accepted, waiting, 'Accepted').catch(showError),
    dismiss: ({ id }) =>
      void decide([id], { reviewState: 'dismissed' }, waiting, 'Dismissed').catch(showError),
    async acceptAll() {
      try {
        const ids = await matchingIds(
          device.scope(ledgerId),
          { status: 'needs_review' },
          Number.MAX_SAFE_INTEGER,
        );
        await decide(ids, accepted, waiting, `Accepted ${countOf(ids.length, 'transaction')}`);
      } catch (error) {
        showError(error);
      }
    },
    restore({ id, reviewState, isTransfer }) {
      const restored = { ...accepted, isTransfer: false };
      decide([id], restored, { reviewState, isTransfer }, 'Restored').catch(showError);
    },
  };
}
