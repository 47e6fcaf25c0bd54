import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Ledger } from '@cashflow/core/model/rows';
import { useSyncExternalStore } from 'react';
import { interval, merge, share } from 'rxjs';
import { appActivity } from '@/lib/platform/appActivity';

const clockChecks = merge(interval(30_000), appActivity).pipe(share());

function subscribe(check: () => void): () => void {
  const subscription = clockChecks.subscribe(check);
  return () => subscription.unsubscribe();
}

/** Today in the ledger's time zone. It moves on at midnight, also under an open screen. */
export function useToday({ timeZone }: Pick<Ledger, 'timeZone'>): CalendarDate {
  return useSyncExternalStore(subscribe, () => dateInZone(Date.now(), timeZone));
}
