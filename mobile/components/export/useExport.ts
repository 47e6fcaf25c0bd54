import { EXPORT_TYPES, exportFileName, type ExportFormat } from '@cashflow/core/export/formats';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { deviceTimeZone } from '@/lib/locale/device';
import { shareFile } from '@/lib/platform/shareFile';

const EXPORT_TIMEOUT_MS = 300_000;

/** Hands the export to the user, and resolves to the number of unsynced changes that it lacks. */
export function useExport(ledgerId?: string): UseMutationResult<number, Error, ExportFormat> {
  const device = useDevice();
  return useMutation({
    networkMode: 'always',
    async mutationFn(format) {
      await device.sync();
      const unsynced = device.store.getState().queue.length;
      const path = `/export?format=${format}${ledgerId ? `&ledgerId=${ledgerId}` : ''}`;
      const bytes = await device.api.download(path, { timeoutMs: EXPORT_TIMEOUT_MS });
      const name = exportFileName(format, dateInZone(Date.now(), deviceTimeZone()));
      await shareFile({ name, mimeType: EXPORT_TYPES[format].mimeType, bytes });
      return unsynced;
    },
  });
}
