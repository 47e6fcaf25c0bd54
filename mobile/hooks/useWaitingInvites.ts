import type { InviteOffer } from '@cashflow/core/sharing/members';
import { useServerQuery } from './useServerQuery';

/** The pending invites to the user's address. Offline there are none to answer. */
export function useWaitingInvites(): InviteOffer[] {
  return useServerQuery<{ invites: InviteOffer[] }>('/invites').data?.invites ?? [];
}
