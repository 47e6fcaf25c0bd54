import { and, isNull, type SQL } from 'drizzle-orm';
import { isProAt } from '../../platform/access/entitlements';
import { ledgers } from '../../platform/access/ledgerTables';

const MINUTE_MS = 60_000;
const INTERVAL_MINUTES = 6 * 60;
const FIRST_RETRY_MINUTES = 15;

/** SQL for a ledger whose banks are not paused. */
export function isSyncing(now: Date): SQL | undefined {
  return and(isProAt(ledgers.ownerId, now), isNull(ledgers.archivedAt), isNull(ledgers.deletedAt));
}

/** After a failure the wait starts short, and doubles until it is the usual one. */
export function nextSyncAfter(now: Date, failures: number): string {
  const retry = failures === 0 ? Infinity : FIRST_RETRY_MINUTES * 2 ** (failures - 1);
  return new Date(now.getTime() + Math.min(retry, INTERVAL_MINUTES) * MINUTE_MS).toISOString();
}
