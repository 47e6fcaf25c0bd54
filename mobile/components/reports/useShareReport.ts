import type { Ledger } from '@cashflow/core/model/rows';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { useToday } from '@/hooks/useToday';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { showError } from '@/lib/feedback/toast';
import { shareFile } from '@/lib/platform/shareFile';
import { reportSheets } from '@/lib/reports/reportSheets';
import { reportFileName } from '@/lib/reports/fileName';
import { WORKBOOK_TYPE, workbookBytes } from '@/lib/reports/workbook';

interface Sharing {
  busy: boolean;
  /** `conditions` are the filter's parts in words, other than its dates. It reports its own failure. */
  share(filter: TransactionFilter, conditions?: string[]): void;
}

/** Makes a spreadsheet from the device's own copy, so it needs no connection. */
export function useShareReport(ledger: Ledger): Sharing {
  const device = useDevice();
  const today = useToday(ledger);
  const { isPending, mutate } = useMutation({
    networkMode: 'always',
    async mutationFn(request: { filter: TransactionFilter; conditions: string[] }) {
      const sheets = await reportSheets(device.scope(ledger.id), { ...request, ledger, today });
      const name = reportFileName(ledger.name, request.filter);
      await shareFile({ name, mimeType: WORKBOOK_TYPE, bytes: await workbookBytes(sheets) });
    },
    onError: (error) => showError(error),
  });
  return { busy: isPending, share: (filter, conditions = []) => isPending || mutate({ filter, conditions }) };
}
