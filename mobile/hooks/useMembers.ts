import type { MembersReply } from '@cashflow/core/sharing/members';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceState } from './useDevice';
import { useServerQuery } from './useServerQuery';

/** Every change of membership moves the ledger's cursor, so the list follows live. */
export function useMembers(ledgerId: string): UseQueryResult<MembersReply> {
  const query = useServerQuery<MembersReply>(`/ledgers/${ledgerId}/members`);
  const cursor = useDeviceState(({ progress }) => progress[ledgerId]?.cursor);
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [cursor, refetch]);
  return query;
}
