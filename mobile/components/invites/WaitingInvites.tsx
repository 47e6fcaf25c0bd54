import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useWaitingInvites } from './useWaitingInvites';

export function WaitingInvites(): ReactNode {
  return useWaitingInvites().map(({ id, ownerName, ledgerName }) => (
    <Banner
      key={id}
      icon="email-outline"
      message={`${ownerName} invited you to ${ledgerName}.`}
      action={{ label: 'View', onPress: () => router.push(`/invite/${id}`) }}
    />
  ));
}
