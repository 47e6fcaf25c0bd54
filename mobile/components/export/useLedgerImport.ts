import { EXPORT_TOO_LARGE, MAX_EXPORT_BYTES } from '@cashflow/core/export/formats';
import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDevice } from '@/hooks/useDevice';
import { ApiError } from '@/lib/api/client';
import { showError, showToast } from '@/lib/feedback/toast';
import { openPaywall } from '@/lib/navigation/paywall';
import { pickFile } from '@/lib/platform/pickFile';

const IMPORT_TIMEOUT_MS = 600_000;

/** Asks for an export's file, makes new ledgers of it, and opens the first. */
export function useLedgerImport(): { busy: boolean; start: () => void } {
  const device = useDevice();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn(bytes: Uint8Array<ArrayBuffer>) {
      const options = { bytes, timeoutMs: IMPORT_TIMEOUT_MS };
      const { ledgers } = await device.api.post<{ ledgers: Ledger[] }>('/ledgers/import', undefined, options);
      await device.sync();
      const [first] = ledgers;
      if (!first) return;
      device.chooseLedger(first.id);
      if (router.canDismiss()) router.dismissTo('/');
      showToast(`Imported ${ledgers.length === 1 ? first.name : countOf(ledgers.length, 'ledger')}`);
    },
    onError(error) {
      const hasLedger = device.store.getState().ledgers.length > 0;
      if (hasLedger && error instanceof ApiError && error.status === 402) openPaywall('ledgers');
      else showError(error);
    },
  });
  return {
    busy: isPending,
    start: () =>
      void pickFile(MAX_EXPORT_BYTES, EXPORT_TOO_LARGE).then((file) => file && mutate(file.bytes), showError),
  };
}
