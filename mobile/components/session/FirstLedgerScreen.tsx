import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerForm } from '@/components/ledgers/LedgerForm';

const ACCOUNT = { icon: 'account-outline', label: 'Account', onPress: () => router.push('/account') };

export function FirstLedgerScreen(): ReactNode {
  return <LedgerForm first={{ leave: ACCOUNT }} />;
}
