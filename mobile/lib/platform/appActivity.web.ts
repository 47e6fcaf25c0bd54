import { defer, fromEvent, map, merge, startWith, type Observable } from 'rxjs';

/** A hidden tab stays live, so that it can raise alerts. It starts afresh when the network or the tab returns. */
export const appActivity: Observable<boolean> = defer(() =>
  merge(fromEvent(window, 'online'), fromEvent(document, 'visibilitychange')).pipe(
    map(() => true),
    startWith(true),
  ),
);
