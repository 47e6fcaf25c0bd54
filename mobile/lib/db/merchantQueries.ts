import type { Transaction } from '@cashflow/core/model/rows';
import { findEntries } from './entryQueries';
import type { LedgerScope } from './scope';

const RECENT_ENTRIES = 100;

/** The newest entry of each of the last few merchants that have a logo. */
export async function recentLogoEntries(scope: LedgerScope, count: number): Promise<Transaction[]> {
  const byMerchant = new Map<string | null, Transaction>();
  for (const entry of await findEntries(scope, {}, { limit: RECENT_ENTRIES })) {
    if (entry.merchantLogoUrl && !byMerchant.has(entry.merchantKey)) byMerchant.set(entry.merchantKey, entry);
  }
  return [...byMerchant.values()].slice(0, count);
}
