import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { tagUse } from '@/lib/db/ledgerQueries';

/** By tag id, how many transactions carry it. Undefined while it loads. */
export function useTagUse(ledgerId: string): Record<string, number> | undefined {
  return useLedgerQuery(ledgerId, ['tagUse'], tagUse).data;
}
