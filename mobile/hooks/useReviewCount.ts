import { countMatching } from '@/lib/db/transactionQueries';
import { useLedgerQuery } from './useLedgerQuery';

/** How many imports wait in the review tray. Undefined while it loads. */
export function useReviewCount(ledgerId: string): number | undefined {
  return useLedgerQuery(
    ledgerId,
    ['reviewCount'],
    (scope) => countMatching(scope, { status: 'needs_review' }),
    { ahead: true, minor: true },
  ).data;
}
