import type { Ledger } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { showError, showToast } from '@/components/ui/toast';
import { preferredLedger } from '@/lib/sync/state';
import { useDevice } from './useDevice';
import { useUser } from './useLedgers';

export interface LedgerActions {
  setArchived(ledger: Ledger, archived: boolean): void;
  makeDefault(ledger: Ledger): void;
  setOrder(ledgerIds: string[]): void;
}

/** One-tap changes. Each works offline and reports its own failure. */
export function useLedgerActions(): LedgerActions {
  const device = useDevice();
  const user = useUser();
  return {
    setArchived({ id, name }, archived) {
      const changes = [change('ledger', id, { id, archivedAt: archived ? new Date().toISOString() : null })];
      // The default is the ledger that stays editable without Pro, so an archived one hands that on.
      const state = device.store.getState();
      const heir = state.ledgers.find(
        (other) => other.id !== id && other.role === 'owner' && !other.archivedAt,
      );
      if (archived && heir && preferredLedger(state)?.id === id) {
        changes.push(change('user', null, { id: user.id, defaultLedgerId: heir.id }));
      }
      device
        .write(changes)
        .then(() => showToast(archived ? `${name} is archived` : `${name} is back`), showError);
    },
    makeDefault({ id, name }) {
      device
        .write([change('user', null, { id: user.id, defaultLedgerId: id })])
        .then(() => showToast(`${name} is now your default ledger`), showError);
    },
    setOrder(ledgerOrder) {
      device.write([change('user', null, { id: user.id, ledgerOrder })]).catch(showError);
    },
  };
}
