import { auditTime, EMPTY, filter, merge, switchMap, type Observable, type Subscription } from 'rxjs';
import type { StoreApi } from 'zustand';
import { createTaskLine } from '@/lib/db/taskLine';
import { logAs } from '@/lib/feedback/errorLog';
import type { SessionState } from '@/lib/session/store';
import type { Device } from '@/lib/sync/device';
import { observe } from '@/lib/sync/observe';
import { preferredLedger } from '@/lib/sync/state';
import type { Snapshot } from './frames';
import { takeSnapshot } from './snapshot';

/** The screens reload first, and a burst of changes makes one snapshot. */
const SETTLE_MS = 1_000;

export interface PublisherParts {
  session: StoreApi<SessionState>;
  appActivity: Observable<boolean>;
  show(snapshot: Snapshot): Promise<void>;
  now(): number;
}

export interface Publisher {
  /** Brings the widgets up to date. */
  refresh(): Promise<void>;
  /** Does so after every change. */
  follow(): Subscription;
}

export function createPublisher({ session, appActivity, show, now }: PublisherParts): Publisher {
  const inTurn = createTaskLine();
  let shown: string | undefined;

  // Undefined while the app cannot tell who is signed in, and then the widgets keep what they have.
  const signedInDevice = ({ status, device }: SessionState): Device | null | undefined =>
    status === 'signedIn' ? device : status === 'signedOut' ? null : undefined;

  const refresh = (): Promise<void> =>
    inTurn(async () => {
      const device = signedInDevice(session.getState());
      if (device === undefined) return;
      const snapshot = await takeSnapshot(device, now());
      // The system rations redraws, so none is spent on a snapshot that changes nothing.
      const text = JSON.stringify(snapshot);
      if (text === shown) return;
      await show(snapshot);
      shown = text;
    });

  function follow(): Subscription {
    const devices = observe(session, signedInDevice);
    const changes = devices.pipe(switchMap((device) => (device ? changesOfDefaultLedger(device) : EMPTY)));
    const settled = merge(changes, appActivity.pipe(filter(Boolean))).pipe(auditTime(SETTLE_MS));
    // These cannot wait: the home screen is about to be seen, and timers stop in the background.
    const urgent = merge(
      devices.pipe(filter((device) => device === null)),
      appActivity.pipe(filter((active) => !active)),
    );
    // A failure leaves the last snapshot, which runs out by itself, and the next change tries again.
    return merge(settled, urgent).subscribe(() => void refresh().catch(logAs('Update widgets')));
  }

  return { refresh, follow };
}

function changesOfDefaultLedger({ store, ledgerChanges }: Device): Observable<unknown> {
  return merge(
    observe(store, (state) => preferredLedger(state) ?? state.ledgersKnown),
    ledgerChanges.pipe(filter((id) => id === preferredLedger(store.getState())?.id)),
  );
}
