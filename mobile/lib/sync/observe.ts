import { distinctUntilChanged, Observable } from 'rxjs';
import type { StoreApi } from 'zustand/vanilla';

/** A part of a store's state: its present value, and then each new one. */
export function observe<State, T>(store: StoreApi<State>, select: (state: State) => T): Observable<T> {
  return new Observable<T>((subscriber) => {
    subscriber.next(select(store.getState()));
    return store.subscribe((state) => subscriber.next(select(state)));
  }).pipe(distinctUntilChanged());
}
