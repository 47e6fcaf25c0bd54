import type { InviteOffer } from '@cashflow/core/sharing/members';
import { useEffect } from 'react';
import { EMPTY, switchMap, timer } from 'rxjs';
import { useServerQuery } from '@/hooks/useServerQuery';
import { appActivity } from '@/lib/platform/appActivity';

const POLL_MS = 30_000;

/** The pending invites to the user's address. Home stays open for days, so it keeps asking while the app is in use. */
export function useWaitingInvites(): InviteOffer[] {
  const { data, refetch } = useServerQuery<{ invites: InviteOffer[] }>('/invites');
  useEffect(() => {
    const polling = appActivity
      .pipe(switchMap((active) => (active ? timer(0, POLL_MS) : EMPTY)))
      .subscribe(() => void refetch({ cancelRefetch: false }));
    return () => polling.unsubscribe();
  }, [refetch]);
  return data?.invites ?? [];
}
