import { NEVER_RESTORED } from '@cashflow/core/api/recovery';
import type { LedgersReply } from '@cashflow/core/api/replies';
import type { Ledger } from '@cashflow/core/model/rows';
import { isLostWork, noticeNote } from './notices';
import { progressNote } from './recordCache';
import type { Replica, Settlement } from './replica';
import { serverNote, whatHappened } from './serverNote';
import { LISTING } from './state';

/** What a list of ledgers changes on the device. A ledger that is to be sent back is left exactly as it is. */
export function settlementOf(listing: LedgersReply, replica: Replica): Omit<Settlement, 'pending'> {
  const { cache, server } = replica;
  const { dataVersion = 1, restores = NEVER_RESTORED } = listing;
  const confirmed = cache.ledgerIds().filter((id) => !replica.isUnsent({ kind: 'ledger', id, ledgerId: id }));
  const maySendBack = (id: string): boolean => {
    const ledger = cache.one('ledger', id);
    return ledger !== undefined && ledger.role !== 'viewer' && !ledger.deletedAt;
  };
  const toRecover = {
    nothing: server.toRecover,
    dataLost: confirmed.filter(maySendBack),
    undone: [] as string[],
  }[whatHappened(server, listing, (id) => replica.cursorOf(id))];

  const ledgers = listing.ledgers.filter(({ id }) => !toRecover.includes(id));
  const gone = confirmed.filter(
    (id) => !toRecover.includes(id) && !ledgers.some((ledger) => ledger.id === id),
  );
  const arrivals = ledgers.filter(({ id }) => !cache.one('ledger', id));
  // An upgraded server may have filled in fields of any row, so everything is pulled again.
  const outdated = dataVersion > server.dataVersion ? ledgers : [];
  return {
    clear: gone,
    fromServer: {
      user: [listing.user],
      // A new currency waits for the page that also brings the amounts in it.
      ledger: ledgers.map(({ cursor, ...ledger }) => ({
        ...ledger,
        currency: cache.one('ledger', ledger.id)?.currency ?? ledger.currency,
      })),
    },
    notes: [
      { ...LISTING, body: true },
      serverNote({ ...server, dataVersion, restores, toRecover }),
      ...outdated.flatMap(({ id }) => replica.pullAfresh(id)),
      ...arrivals.map(({ id }) => progressNote(id, { cursor: null, hasMore: true, completeFrom: null })),
      ...cache
        .all('', 'notice')
        .flatMap((notice) =>
          isLostWork(notice) && gone.includes(notice.ledgerId) ? noticeNote(notice.id, null) : [],
        ),
    ],
  };
}

const rightsIn = (ledger?: Ledger): number =>
  !ledger || ledger.deletedAt || ledger.role === 'viewer' || ledger.locked ? 0 : ledger.ownerIsPro ? 2 : 1;

/** Whether the user may now write something that they could not, as after a renewal of Pro. */
export function grantsMore({ user, ledgers }: LedgersReply, { cache, user: before }: Replica): boolean {
  return (
    (user.isPro && !before.isPro) ||
    ledgers.some((ledger) => rightsIn(ledger) > rightsIn(cache.one('ledger', ledger.id)))
  );
}
