import type { User } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/sync/operations';
import { asyncScheduler, groupBy, merge, mergeMap, Subject, throttleTime, type Observable } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/lib/api/client';
import { EMPTY_BOOK } from '@/lib/db/book';
import type { Connection } from '@/lib/db/connection';
import type { LedgerScope } from '@/lib/db/scope';
import { logAs } from '@/lib/feedback/errorLog';
import { LocalCopy } from './localCopy';
import { noticeNote, type Notice } from './notices';
import { openQueueStore, type KeyValueStorage, type QueuedOperation } from './queue';
import { describeCopy, holdsAllSince, preferredLedger, type CopyState, type DeviceState } from './state';
import { Syncer, type SyncHooks } from './syncer';

export interface DeviceParts extends Pick<
  SyncHooks,
  'now' | 'newId' | 'onSessionEnded' | 'onSessionExtended'
> {
  connection: Connection;
  storage: KeyValueStorage;
  api: Api;
  user: User;
}

/** One user's data on one device. It knows nothing of React or of the platform. */
export interface Device {
  api: Api;
  store: StoreApi<DeviceState>;
  /** The id of each ledger whose rows changed, after the change can be read. */
  ledgerChanges: Observable<string>;
  /** Its queries stop when the signal fires. */
  scope(ledgerId: string, signal?: AbortSignal): LedgerScope;
  chooseLedger(ledgerId: string): void;
  /** Saves one action, all or nothing, and starts sending it. Rejects with a message for the user. */
  write(changes: readonly Change[]): Promise<void>;
  retry(refused: QueuedOperation): Promise<void>;
  discard(queued: QueuedOperation): Promise<void>;
  dismiss(notice: Notice): Promise<void>;
  sync(): Promise<void>;
  stop(): Promise<void>;
}

/** Reading a screen again after each page of a long pull would slow both. */
const PAGES_SHOWN_EVERY_MS = 1_000;

const chosenLedgerKey = (userId: string): string => `ledger/${userId}`;

/** A form that is saved unchanged gives a row with only its id. */
const setsAnything = ({ rows }: Change): boolean => rows.some((row) => Object.keys(row).length > 1);

export async function openDevice(parts: DeviceParts): Promise<Device> {
  const { connection, storage, api, user } = parts;
  const [copy, [stored]] = await Promise.all([
    LocalCopy.open(connection, openQueueStore(storage, user.id), user),
    storage.multiGet([chosenLedgerKey(user.id)]),
  ]);
  let chosenId = stored?.[1];

  function describe(shown: CopyState, previous?: DeviceState): Omit<DeviceState, 'syncProblem'> {
    const currentLedger =
      shown.ledgers.find(({ id }) => id === chosenId) ??
      preferredLedger(shown) ??
      previous?.currentLedger ??
      null;
    // Once a ledger is on screen, a new default chosen elsewhere must not swap it.
    chosenId = currentLedger?.id ?? chosenId;
    const unsyncedTransactionIds =
      previous?.queue === copy.queue
        ? previous.unsyncedTransactionIds
        : new Set(
            [...copy.pending.values()].filter(({ kind }) => kind === 'transaction').map(({ id }) => id),
          );
    return { ...shown, currentLedger, queue: copy.queue, unsyncedTransactionIds };
  }

  const store = createStore<DeviceState>(() => ({
    ...describe(describeCopy(copy.replica)),
    syncProblem: null,
  }));
  const changes = new Subject<string>();
  const pages = new Subject<string>();
  copy.onChange = ({ ledgerIds, bookIds }, isMidPull) => {
    store.setState((state) => describe(describeCopy(copy.replica, state, bookIds), state));
    for (const ledgerId of ledgerIds) if (ledgerId) (isMidPull ? pages : changes).next(ledgerId);
  };
  const pacedPages = pages.pipe(
    groupBy((ledgerId) => ledgerId),
    mergeMap(throttleTime(PAGES_SHOWN_EVERY_MS, asyncScheduler, { leading: true, trailing: true })),
  );

  const syncer = new Syncer(copy, api, {
    ...parts,
    currentLedgerId: () => store.getState().currentLedger?.id,
    onProblem(syncProblem) {
      if (syncProblem?.message !== store.getState().syncProblem?.message) store.setState({ syncProblem });
    },
  });

  return {
    api,
    store,
    ledgerChanges: merge(changes, pacedPages),
    scope(ledgerId, signal) {
      const { ledgers, books, progress } = store.getState();
      return {
        db: signal ? connection.until(signal) : connection.db,
        ledgerId,
        currency: ledgers.find(({ id }) => id === ledgerId)?.currency,
        book: books[ledgerId] ?? EMPTY_BOOK,
        holdsAllSince: (date) => holdsAllSince(progress[ledgerId], date),
      };
    },
    chooseLedger(ledgerId) {
      chosenId = ledgerId;
      store.setState((state) => describe(state, state));
      // Forgetting the choice costs one tap, so a full disk need not be reported here.
      storage.multiSet([[chosenLedgerKey(user.id), ledgerId]]).catch(logAs('Save the chosen ledger'));
    },
    async write(changes) {
      const filled = changes.filter(setsAnything);
      if (filled.length === 0) return;
      await copy.write(parts.newId(), parts.now(), filled);
      void syncer.sync();
    },
    async retry(refused) {
      await copy.setRefusal(refused, null);
      await syncer.sync();
    },
    discard: (queued) => copy.finish(queued),
    dismiss: ({ id }) => copy.note([noticeNote(id, null)]),
    sync: () => syncer.sync(),
    async stop() {
      syncer.stop();
      await copy.idle();
    },
  };
}
