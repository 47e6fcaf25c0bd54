import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function BudgetsTab(): ReactNode {
  return <Screen title="Budgets" />;
}
