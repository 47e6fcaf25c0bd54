import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger, User } from '@cashflow/core/model/rows';
import { defaultLedgerOf, inUserOrder } from '@cashflow/core/plans/access';
import { buildBook, type LedgerBook } from '@/lib/db/book';
import type { Notice } from './notices';
import type { QueuedOperation } from './queue';
import type { PullProgress } from './recordCache';
import type { Replica } from './replica';

export interface SyncProblem {
  offline: boolean;
  message: string;
  /** The server does not know this device's session, so its database is new or was restored. */
  needsSignIn?: boolean;
  /** The server may lack some of what the device has synced. */
  holdsOnlyCopy?: boolean;
}

export interface DeviceState {
  user: User;
  /** In the user's order, archived ones included. */
  ledgers: Ledger[];
  /** False on a new device, until the server has said which ledgers there are. */
  ledgersKnown: boolean;
  /** The last one stays here after it is gone, for the screens that are closing. */
  currentLedger: Ledger | null;
  books: Record<string, LedgerBook>;
  progress: Record<string, PullProgress | undefined>;
  queue: QueuedOperation[];
  /** The transactions with an edit that the server has not confirmed. */
  unsyncedTransactionIds: ReadonlySet<string>;
  /** Why the last sync stopped short; null when it did not. */
  syncProblem: SyncProblem | null;
  notices: Notice[];
}

export type CopyState = Pick<
  DeviceState,
  'user' | 'ledgers' | 'ledgersKnown' | 'books' | 'progress' | 'notices'
>;

export const LISTING = { kind: 'listing', id: '', ledgerId: '' } as const;

function unlessSame<T>(list: T[], previous?: T[]): T[] {
  return previous?.length === list.length && list.every((item, place) => item === previous[place])
    ? previous
    : list;
}

/** What the screens see of the copy. Parts that did not change keep their identity, so they do not render again. */
export function describeCopy(
  { cache, user }: Replica,
  previous?: CopyState,
  changedBooks?: ReadonlySet<string>,
): CopyState {
  const live = cache
    .ledgerIds()
    .flatMap((id) => cache.one('ledger', id) ?? [])
    .filter(({ deletedAt }) => !deletedAt);
  const ledgers = inUserOrder(live, user);
  const notices = cache.all('', 'notice');
  const bookOf = (id: string): LedgerBook =>
    (!changedBooks?.has(id) && previous?.books[id]) || buildBook((kind) => cache.all(id, kind));
  return {
    user,
    ledgers: unlessSame(ledgers, previous?.ledgers),
    notices: unlessSame(notices, previous?.notices),
    ledgersKnown: cache.get(LISTING) === true,
    books: Object.fromEntries(ledgers.map(({ id }) => [id, bookOf(id)])),
    progress: Object.fromEntries(ledgers.map(({ id }) => [id, cache.one('progress', id)])),
  };
}

/** The user's default, for widgets and for a device that has not chosen a ledger. */
export function preferredLedger({ ledgers, user }: Pick<CopyState, 'ledgers' | 'user'>): Ledger | undefined {
  return defaultLedgerOf(ledgers, user);
}

export function holdsAllSince(progress: PullProgress | undefined, date: CalendarDate): boolean {
  if (!progress?.hasMore) return true;
  return progress.completeFrom !== null && date >= progress.completeFrom;
}
