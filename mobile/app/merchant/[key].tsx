import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MerchantScreen } from '@/components/merchants/MerchantScreen';

export default function MerchantRoute(): ReactNode {
  return <MerchantScreen merchantKey={useLocalSearchParams<{ key: string }>().key} />;
}
