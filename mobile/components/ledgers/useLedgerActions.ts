import { dateInZone } from '@cashflow/core/calendar/zones';
import { handOnDefault, missedRuns } from '@cashflow/core/ledgers/puttingAway';
import type { Ledger } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { useDevice } from '@/hooks/useDevice';
import { useUser } from '@/hooks/useLedgers';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError, showToast } from '@/lib/feedback/toast';

export interface LedgerActions {
  setArchived(ledger: Ledger, archived: boolean): void;
  makeDefault(ledger: Ledger): void;
  setOrder(ledgerIds: string[]): void;
}

/** One-tap changes. Each works offline and reports its own failure. */
export function useLedgerActions(): LedgerActions {
  const device = useDevice();
  const user = useUser();

  async function archive({ id, name }: Ledger): Promise<void> {
    await device.write([
      change('ledger', id, { id, archivedAt: new Date().toISOString() }),
      ...handOnDefault(id, device.store.getState().ledgers, user),
    ]);
    showToast(`${name} is archived`);
  }

  async function bringBack({ id, name, timeZone, locked }: Ledger): Promise<void> {
    const missed = missedRuns(id, device.scope(id).book.rows.rule, dateInZone(new Date(), timeZone));
    // The rules of a locked ledger cannot be changed.
    const skips =
      missed.count > 0 &&
      !locked &&
      (await askToConfirm({
        title: 'Skip what was missed?',
        message: `${countOf(missed.count, 'recurring transaction')} fell due while ${name} was archived.`,
        confirmLabel: 'Skip',
        cancelLabel: 'Catch up',
      }));
    await device.write([change('ledger', id, { id, archivedAt: null }), ...(skips ? [missed.skip] : [])]);
    showToast(`${name} is back`);
  }

  return {
    setArchived(ledger, archived) {
      (archived ? archive : bringBack)(ledger).catch(showError);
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
