import { tagUse } from '@/lib/db/ledgerQueries';
import { useLedgerQuery } from './useLedgerQuery';

/** By tag id, how many transactions carry it. Undefined while it loads. */
export function useTagUse(ledgerId: string): Record<string, number> | undefined {
  return useLedgerQuery(ledgerId, ['tagUse'], tagUse).data;
}
