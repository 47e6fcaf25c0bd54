import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionScreen } from '@/components/merchants/CorrectionScreen';

export default function CorrectionRoute(): ReactNode {
  return <CorrectionScreen merchantKey={useLocalSearchParams<{ key?: string }>().key ?? ''} />;
}
