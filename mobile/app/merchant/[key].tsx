import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MerchantScreen } from '@/components/merchant-pages/MerchantScreen';

export default function MerchantRoute(): ReactNode {
  return <MerchantScreen askedKey={useLocalSearchParams<{ key: string }>().key} />;
}
