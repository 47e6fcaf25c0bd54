import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { checkInBackground } from '@/lib/alerts/backgroundCheck';
import { deliverDeviceAlerts } from '@/lib/alerts/deviceAlerts';
import { logAs } from '@/lib/feedback/errorLog';
import { showError, showToast } from '@/lib/feedback/toast';
import { push } from '@/lib/platform/push';
import { useDevice, useDeviceState } from './useDevice';
import { useCurrentLedger, useRecords, useUser } from './useLedgers';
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

/** The budgets whose alert has been raised, still holds, and has not been dismissed on this device. */
export function useOpenAlerts(current: readonly BudgetProgress[]): {
  open: (BudgetProgress & { alertId: string })[];
  dismiss: (alertIds: readonly string[]) => void;
} {
  const user = useUser();
  const alerts = useRecords(useCurrentLedger().id, 'budgetAlert');
  const cache = useQueryClient();
  const prefix = `alerts/${user.id}/dismissed/`;
  const { data: dismissedKeys } = useQuery({
    queryKey: [prefix],
    queryFn: async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  });

  const open = current.flatMap(({ budget, period }) => {
    const alert = alerts.find((each) => each.budgetId === budget.id && each.periodStart === period.start);
    if (!alert?.recipientIds.includes(user.id) || !reachesAlert(period, budget.alertPercent)) return [];
    return dismissedKeys?.includes(prefix + alert.id) === false ? { budget, period, alertId: alert.id } : [];
  });
  return {
    open: user.notificationsEnabled ? open : [],
    dismiss(alertIds) {
      AsyncStorage.multiSet(alertIds.map((id) => [prefix + id, 'yes']))
        .then(() => cache.invalidateQueries({ queryKey: [prefix] }))
        .catch(showError);
    },
  };
}
