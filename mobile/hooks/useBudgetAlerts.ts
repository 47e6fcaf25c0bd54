import type { Usage } from '@cashflow/core/budgets/history';
import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import { reachesAlert, staysDismissed } from '@cashflow/core/budgets/threshold';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { checkInBackground } from '@/lib/alerts/backgroundCheck';
import { deliverDeviceAlerts } from '@/lib/alerts/deviceAlerts';
import { logAs } from '@/lib/feedback/errorLog';
import { showError, showToast } from '@/lib/feedback/toast';
import { push } from '@/lib/platform/push';
import { useDevice, useDeviceState } from './useDevice';
import { useCurrentLedger, useUser } from './useLedgers';
import { usePushPermission } from './usePushPermission';

/** Whether any budget in any of the user's ledgers has an alert percentage. */
export function useHasBudgetAlerts(): boolean {
  return useDeviceState(({ books }) =>
    Object.values(books).some(({ rows }) => rows.budget.some(({ alertPercent }) => alertPercent !== null)),
  );
}

/** Raises alerts as they sync, whichever screen and ledger is open. Mounted once. */
export function useAlertDelivery(): void {
  const device = useDevice();
  const { notificationsEnabled } = useUser();
  const granted = usePushPermission() === 'granted';
  const wanted = useHasBudgetAlerts() && notificationsEnabled && granted;

  useEffect(() => {
    const openBudgets = (ledgerId: string): void => {
      device.chooseLedger(ledgerId);
      router.navigate('/budgets');
    };
    const deliver = async (): Promise<void> => {
      const [alert, ...others] = await deliverDeviceAlerts(device);
      if (!alert) return;
      const text = others.length > 0 ? `${alert.title}, and ${others.length} more` : alert.title;
      showToast(text, { label: 'View', onPress: () => openBudgets(alert.ledgerId) });
    };
    const check = (): void => void deliver().catch(showError);
    check();
    const stopWatching = device.store.subscribe((state, before) => {
      if (state.books !== before.books) check();
    });
    const stopListening = push.register(openBudgets);
    return () => {
      stopWatching();
      stopListening();
    };
  }, [device]);

  useEffect(() => {
    // Where the system forbids background work, alerts still come on the next open.
    checkInBackground(wanted).catch(logAs('Schedule alert checks'));
  }, [wanted]);
}

type Dismissals = Record<string, Usage & { periodStart: string }>;

/**
 * The budgets that have reached their alert and have not been dismissed on this device. It follows the device's
 * own figures and not the server's one alert a period, so it works offline, and again after a correction.
 */
export function useOpenAlerts(current: readonly BudgetProgress[] | undefined): {
  open: BudgetProgress[];
  dismiss: () => void;
} {
  const user = useUser();
  const key = `alerts/${user.id}/dismissed/${useCurrentLedger().id}`;
  const cache = useQueryClient();
  const { data: dismissals } = useQuery({
    queryKey: [key],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '{}') as Dismissals,
  });
  const keep = useCallback(
    (kept: Dismissals) => {
      cache.setQueryData([key], kept);
      AsyncStorage.setItem(key, JSON.stringify(kept)).catch(showError);
    },
    [cache, key],
  );

  const reached = useMemo(
    () => current?.filter(({ budget, period }) => reachesAlert(period, budget.alertPercent)),
    [current],
  );
  // A dismissal that has lapsed is forgotten, so that it cannot hide the next overspend.
  useEffect(() => {
    if (!reached || !dismissals) return;
    const held = Object.entries(dismissals).filter(([id]) =>
      reached.some((each) => each.budget.id === id && isDismissed(each, dismissals)),
    );
    if (held.length < Object.keys(dismissals).length) keep(Object.fromEntries(held));
  }, [reached, dismissals, keep]);

  return {
    open:
      reached && dismissals && user.notificationsEnabled
        ? reached.filter((each) => !isDismissed(each, dismissals))
        : [],
    dismiss() {
      const figures = (reached ?? []).map(({ budget, period: { start, spentMinor, availableMinor } }) => [
        budget.id,
        { periodStart: start, spentMinor, availableMinor },
      ]);
      keep(Object.fromEntries(figures) as Dismissals);
    },
  };
}

function isDismissed({ budget, period }: BudgetProgress, dismissals: Dismissals): boolean {
  const dismissal = dismissals[budget.id];
  return dismissal?.periodStart === period.start && staysDismissed(dismissal, period);
}
