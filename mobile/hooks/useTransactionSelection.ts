import { MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { useCallback, useState } from 'react';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { matchingIds } from '@/lib/db/transactionQueries';
import { showError } from '@/lib/feedback/toast';
import { holdsAllSince } from '@/lib/sync/state';
import { useDevice } from './useDevice';

export interface TransactionSelection {
  ledgerId: string;
  /** Null while the list is not selecting. */
  ids: ReadonlySet<string> | null;
  start(): void;
  /** Starts selecting too, when the list is not yet. */
  toggle(transactionId: string): void;
  /** Every transaction that matches the filter, also those not scrolled to. */
  selectAll(): void;
  end(): void;
}

/** A selection belongs to one ledger and one filter, so an action never touches a transaction that is not listed. */
export function useTransactionSelection(ledgerId: string, filter: TransactionFilter): TransactionSelection {
  const device = useDevice();
  const listKey = JSON.stringify([ledgerId, filter]);
  const [held, setHeld] = useState<{ listKey: string; ids: ReadonlySet<string> | null }>({
    listKey,
    ids: null,
  });
  if (held.listKey !== listKey) setHeld({ listKey, ids: null });
  const ids = held.listKey === listKey ? held.ids : null;
  const end = (): void => setHeld({ listKey, ids: null });

  // Stable, so that ticking a row or typing a search does not render every row again.
  const toggle = useCallback(
    (transactionId: string) =>
      setHeld((last) => {
        const next = new Set(last.ids);
        if (!next.delete(transactionId)) next.add(transactionId);
        return { ...last, ids: next };
      }),
    [],
  );

  async function selectAll(): Promise<void> {
    if (!holdsAllSince(device.store.getState().progress[ledgerId], filter.from ?? '')) {
      throw new Error('Older transactions are still syncing. Try again in a moment.');
    }
    const all = await matchingIds(device.scope(ledgerId), filter, MAX_TRANSACTIONS_PER_ACTION + 1);
    if (all.length > MAX_TRANSACTIONS_PER_ACTION) {
      throw new Error(
        `Up to ${MAX_TRANSACTIONS_PER_ACTION.toLocaleString()} can be selected at once. Narrow the dates first.`,
      );
    }
    setHeld({ listKey, ids: new Set(all) });
  }

  return {
    ledgerId,
    ids,
    end,
    start: () => setHeld({ listKey, ids: new Set() }),
    selectAll: () => void selectAll().catch(showError),
    toggle,
  };
}
