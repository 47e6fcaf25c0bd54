import type { BankConnection, Ledger } from '@cashflow/core/model/rows';
import type { BankSyncReply } from '@cashflow/core/banks/replies';
import { countOf } from '@cashflow/core/text/plural';
import { useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { showError, showToast } from '@/lib/feedback/toast';
import { LINK_OPENED_FROM, openLinkPage } from '@/lib/platform/linkPage';

const SYNC_TIMEOUT_MS = 120_000;

export interface BankActions {
  /** The action that is under way. */
  busy: 'link' | 'sync' | 'disconnect' | null;
  link(target: { provider: string } | { connectionId: string }): Promise<void>;
  syncNow(connection: BankConnection): Promise<void>;
  disconnect(connection: BankConnection, removeTransactions: boolean): Promise<void>;
}

/** These need the server. Each reports its own outcome. */
export function useBankActions(ledger: Ledger): BankActions {
  const device = useDevice();
  const [busy, setBusy] = useState<BankActions['busy']>(null);

  async function run(name: BankActions['busy'], action: () => Promise<void>): Promise<void> {
    setBusy(name);
    await action().catch(showError);
    await device.sync();
    setBusy(null);
  }

  return {
    busy,
    link: (target) =>
      run('link', () =>
        openLinkPage(async () => {
          const request = { ...target, openedFrom: LINK_OPENED_FROM };
          return (await device.api.post<{ url: string }>(`/ledgers/${ledger.id}/bank/link`, request)).url;
        }),
      ),
    syncNow: ({ id }) =>
      run('sync', async () => {
        const options = { timeoutMs: SYNC_TIMEOUT_MS };
        const { added, statusMessage } = await device.api.post<BankSyncReply>(
          `/connections/${id}/sync`,
          {},
          options,
        );
        if (statusMessage) showError(statusMessage);
        else showToast(added === 0 ? 'Up to date' : countOf(added, 'new transaction'));
      }),
    disconnect: ({ id, institutionName }, removeTransactions) =>
      run('disconnect', async () => {
        await device.api.delete(`/connections/${id}?removeTransactions=${removeTransactions}`);
        showToast(`Disconnected ${institutionName}`);
      }),
  };
}
