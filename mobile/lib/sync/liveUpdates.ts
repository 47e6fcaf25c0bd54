import { createParser } from 'eventsource-parser';
import {
  distinctUntilChanged,
  EMPTY,
  interval,
  map,
  merge,
  Observable,
  of,
  repeat,
  catchError,
  share,
  startWith,
  switchMap,
  timeout,
  filter,
  type Subscription,
} from 'rxjs';
import type { Api } from '@/lib/api/client';
import type { Device } from './device';
import { observe } from './observe';

const POLL_MS = 5_000;
// The stream covers one ledger. This slower poll finds changes in the others, and new memberships.
const POLL_BESIDE_STREAM_MS = 30_000;
const SILENCE_MS = 70_000;

type StreamSignal = 'event' | 'heartbeat' | 'closed';

function ledgerStream(api: Api, ledgerId: string): Observable<StreamSignal> {
  return new Observable<StreamSignal>((subscriber) => {
    const abort = new AbortController();
    const parser = createParser({
      onEvent: () => subscriber.next('event'),
      onComment: () => subscriber.next('heartbeat'),
    });
    const read = async (): Promise<void> => {
      const reader = (await api.stream(`/ledgers/${ledgerId}/events`, abort.signal)).body?.getReader();
      const decoder = new TextDecoder();
      for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    };
    // However it ends, the answer is the same: poll, and open it again.
    const end = (): void => subscriber.error(new Error('The event stream ended.'));
    read().then(end, end);
    return () => abort.abort();
  }).pipe(
    timeout({ each: SILENCE_MS }),
    catchError(() => of<StreamSignal>('closed')),
    repeat({ delay: POLL_MS }),
  );
}

function reasonsToSync(device: Device): Observable<unknown> {
  // A ledger made offline has no stream until the server knows it, which its first pull shows.
  const streamedId = observe(device.store, ({ currentLedger, progress }) =>
    currentLedger && progress[currentLedger.id] ? currentLedger.id : null,
  );
  const signals = streamedId.pipe(
    switchMap((id) => (id ? ledgerStream(device.api, id) : of<StreamSignal>('closed'))),
    share(),
  );
  const streamPolls = signals.pipe(
    map((signal) => (signal === 'closed' ? POLL_MS : POLL_BESIDE_STREAM_MS)),
    startWith(POLL_MS),
    distinctUntilChanged(),
    switchMap((period) => interval(period)),
  );
  const retries = observe(device.store, ({ syncProblem }) => syncProblem !== null).pipe(
    switchMap((failing) => (failing ? interval(POLL_MS) : EMPTY)),
  );
  // A stream that closes may mean that access was lost, so that is checked at once too.
  const news = signals.pipe(
    filter((signal) => signal !== 'heartbeat'),
    distinctUntilChanged((before, signal) => before === 'closed' && signal === 'closed'),
  );
  return merge(of('start'), streamPolls, retries, news);
}

/** Keeps the device in step while the app is in use. Each `true` starts afresh, so it also serves for "back online". */
export function followServer(device: Device, inUse: Observable<boolean>): Subscription {
  return inUse
    .pipe(switchMap((active) => (active ? reasonsToSync(device) : EMPTY)))
    .subscribe(() => void device.sync());
}
