import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MerchantScreen } from '@/components/merchant-pages/MerchantScreen';

export default function MerchantRoute(): ReactNode {
  const { key, type } = useLocalSearchParams<{ key: string; type?: string }>();
  return <MerchantScreen askedKey={key} askedType={type === 'income' ? type : 'expense'} />;
}
