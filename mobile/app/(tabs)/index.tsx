import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function HomeTab(): ReactNode {
  return <Screen title="Home" />;
}
