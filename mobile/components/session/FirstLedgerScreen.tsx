import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerForm } from '@/components/ledgers/LedgerForm';

const ACCOUNT = { icon: 'account-outline', label: 'Account', onPress: () => router.push('/profile') };

export function FirstLedgerScreen(): ReactNode {
  return <LedgerForm first={{ leave: ACCOUNT }} />;
}
