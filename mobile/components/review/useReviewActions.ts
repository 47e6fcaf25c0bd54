import type { Transaction } from '@cashflow/core/model/rows';
import { changeAll, MAX_TRANSACTIONS_PER_ACTION, type RowPatch } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { joinPatches, KEPT_APART, partPatches } from '@cashflow/core/transactions/joins';
import { useDevice } from '@/hooks/useDevice';
import { proposedJoins } from '@/lib/db/joinQueries';
import { matchingIds } from '@/lib/db/transactionQueries';
import { showError, showToast, showUndo } from '@/lib/feedback/toast';

type Patch = RowPatch<'transaction'>;

/** `name` is what the toast calls the row. */
export interface ReviewActions {
  accept(transaction: Transaction, name: string): void;
  dismiss(transaction: Transaction, name: string): void;
  join(bank: Transaction, typed: Transaction, name: string): void;
  keepApart(bank: Transaction, name: string): void;
  /** Leaves the rows that ask a question. */
  acceptAll(): Promise<void>;
  /** Brings a dismissed transaction into the totals. */
  restore(transaction: Transaction): void;
}

const WAITING = { reviewState: 'needs_review' } as const;
const ACCEPTED = { reviewState: 'accepted' } as const;

export function useReviewActions(ledgerId: string): ReviewActions {
  const device = useDevice();

  async function write(patches: Patch[]): Promise<void> {
    for (let start = 0; start < patches.length; start += MAX_TRANSACTIONS_PER_ACTION) {
      const rows = patches.slice(start, start + MAX_TRANSACTIONS_PER_ACTION);
      await device.write([changeAll('transaction', ledgerId, rows)]);
    }
  }

  function decide(patches: Patch[], undo: Patch[], done: string): Promise<void> {
    return write(patches).then(() => showUndo(done, () => write(undo)), showError);
  }

  async function acceptAll(): Promise<void> {
    const scope = device.scope(ledgerId);
    const proposed = await proposedJoins(scope);
    const apart = new Set(proposed.map(({ bank }) => bank.id));
    const ids = (await matchingIds(scope, { status: 'needs_review' }, Number.MAX_SAFE_INTEGER)).filter(
      (id) => !apart.has(id),
    );
    const joins = proposed.filter(({ bank }) => !bank.joinIsUnsure);
    if (ids.length + joins.length === 0) return showToast('Each of these needs an answer of its own');
    const now = new Date().toISOString();
    await decide(
      [
        ...joins.flatMap(({ bank, typed }) => joinPatches(bank.id, typed.id, now)),
        ...ids.map((id) => ({ id, ...ACCEPTED })),
      ],
      [
        ...joins.flatMap(({ bank, typed }) => partPatches(bank.id, typed.id, { waits: true })),
        ...ids.map((id) => ({ id, ...WAITING })),
      ],
      `Accepted ${countOf(ids.length + joins.length, 'transaction')}`,
    );
  }

  return {
    accept: ({ id }, name) => void decide([{ id, ...ACCEPTED }], [{ id, ...WAITING }], `Accepted ${name}`),
    dismiss: ({ id }, name) =>
      void decide([{ id, reviewState: 'dismissed' }], [{ id, ...WAITING }], `Dismissed ${name}`),
    join: (bank, typed, name) =>
      void decide(
        joinPatches(bank.id, typed.id, new Date().toISOString()),
        partPatches(bank.id, typed.id, { waits: true }),
        `Joined ${name}`,
      ),
    keepApart: ({ id, mayJoin }, name) =>
      void decide([{ id, ...KEPT_APART }], [{ id, mayJoin, ...WAITING }], `Kept ${name} as well`),
    acceptAll: () => acceptAll().catch(showError),
    restore: ({ id, reviewState }) => void decide([{ id, ...ACCEPTED }], [{ id, reviewState }], 'Restored'),
  };
}
