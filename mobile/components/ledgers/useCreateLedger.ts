import { dateInZone } from '@cashflow/core/calendar/zones';
import { copiedLedgerChanges } from '@cashflow/core/ledgers/copyLedger';
import { newLedgerChanges, type LedgerDraft } from '@cashflow/core/ledgers/newLedger';
import { templateOf } from '@cashflow/core/ledgers/templates';
import type { Change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import type { DeviceState } from '@/lib/sync/state';

type Details = Omit<LedgerDraft, 'id'> & { timeZone: string };

function copyOf(sourceId: string, ledger: LedgerDraft & Details, state: DeviceState): Change[] {
  const source = state.ledgers.find(({ id }) => id === sourceId);
  const book = state.books[sourceId];
  if (!source || !book || state.progress[sourceId]?.cursor === null) {
    throw new Error('That ledger is not on this device yet. Try again once it has synced.');
  }
  const now = new Date();
  return copiedLedgerChanges(
    ledger,
    {
      currency: source.currency,
      categories: [...book.categoriesById.values()],
      tags: book.rows.tag,
      budgets: book.rows.budget,
      revisions: book.rows.budgetRevision,
    },
    {
      newId: randomUUID,
      clock: { today: dateInZone(now, ledger.timeZone), now: now.toISOString() },
      ownerIsPro: state.user.isPro,
    },
  );
}

/** Creates a ledger, offline too, and opens it. `start` is a template's id or the id of a ledger to copy. */
export function useCreateLedger(): (details: Details, start: string) => Promise<void> {
  const device = useDevice();
  return async (details, start) => {
    const ledger = { ...details, id: randomUUID() };
    const template = templateOf(start);
    await device.write(
      template
        ? newLedgerChanges(ledger, randomUUID, template.categories)
        : copyOf(start, ledger, device.store.getState()),
    );
    device.chooseLedger(ledger.id);
  };
}
