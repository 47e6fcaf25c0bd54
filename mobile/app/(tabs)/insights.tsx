import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function InsightsTab(): ReactNode {
  return <Screen title="Insights" />;
}
