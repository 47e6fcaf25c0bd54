import type { ReactNode } from 'react';
import { LedgerForm } from '@/components/ledgers/LedgerForm';
import { useSignOut } from '@/hooks/useSignOut';

export function FirstLedgerScreen(): ReactNode {
  const signOut = useSignOut();
  return <LedgerForm first={{ leave: { icon: 'logout', label: 'Sign out', onPress: signOut } }} />;
}
