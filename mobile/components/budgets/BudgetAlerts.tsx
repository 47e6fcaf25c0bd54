import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useOpenAlerts } from '@/hooks/useBudgetAlerts';
import { useBudgetLook, useCurrentProgress } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { usePushPermission } from '@/hooks/usePushPermission';
import { alertTitle } from '@/lib/alerts/delivery';
import { percentLabel, spentLabel } from '@/lib/budgets/wording';

/** One banner for this ledger's open alerts, however many there are. */
export function BudgetAlerts(): ReactNode {
  const ledger = useCurrentLedger();
  const lookOf = useBudgetLook();
  const { open, dismiss } = useOpenAlerts(useCurrentProgress().data);
  const denied = usePushPermission() === 'denied';
  const named = open.map((alert) => ({
    ...alert,
    name: lookOf(alert.budget.categoryId).name,
  }));
  const [first] = named;
  if (!first) return null;

  const single = named.length === 1;
  const figures = single
    ? spentLabel(first.period, ledger.currency)
    : named.map(({ name, period }) => `${name} ${percentLabel(period)}`.trim()).join(', ');
  return (
    <Banner
      tone="warning"
      icon="bell-ring-outline"
      title={single ? alertTitle(first.name, first.period) : `${named.length} budget alerts`}
      message={denied ? `${figures}. Notifications are blocked; see Settings.` : `${figures}.`}
      action={{ label: 'Dismiss', onPress: dismiss }}
    />
  );
}
