import { percentUsed, type Usage } from '@cashflow/core/budgets/history';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { BudgetAlert, Ledger } from '@cashflow/core/model/rows';
import { formatMoney } from '@cashflow/core/money/format';
import { budgetLook } from '@/lib/budgets/look';
import { loadCurrentProgress } from '@/lib/db/budgetHistory';
import { unlessSyncing } from '@/lib/db/scope';
import { createTaskLine } from '@/lib/db/taskLine';
import { logError } from '@/lib/feedback/errorLog';
import type { Push, PushAlert } from '@/lib/platform/pushTypes';
import type { Device } from '@/lib/sync/device';
import type { KeyValueStorage } from '@/lib/sync/queue';

export interface DeliveryParts {
  device: Pick<Device, 'store' | 'scope'>;
  push: Pick<Push, 'permission' | 'show'>;
  storage: KeyValueStorage;
  locale: string;
  now: number;
}

// The open app and the background task may both be delivering.
const inTurn = createTaskLine();

export function alertTitle(categoryName: string, usage: Usage): string {
  if (usage.spentMinor > usage.availableMinor) return `${categoryName} is over budget`;
  return `${categoryName} budget at ${percentUsed(usage)}%`;
}

/**
 * Notifies of each alert that the backend addressed to this user, once on this device and only while it is
 * still true. Returns the new ones that could not be shown that way, for the app to show itself.
 */
export function deliverAlerts(parts: DeliveryParts): Promise<PushAlert[]> {
  const { device, push, storage, now } = parts;
  return inTurn(async () => {
    const { user, ledgers, books } = device.store.getState();
    if (!user.notificationsEnabled) return [];
    const due = ledgers.flatMap((ledger) => {
      const today = dateInZone(now, ledger.timeZone);
      return (books[ledger.id]?.rows.budgetAlert ?? [])
        .filter(({ periodEnd, recipientIds }) => today <= periodEnd && recipientIds.includes(user.id))
        .map((raised) => ({ raised, ledger, key: `alerts/${user.id}/delivered/${raised.id}` }));
    });
    if (due.length === 0) return [];

    const marks = new Map(await storage.multiGet(due.map(({ key }) => key)));
    const unshown: PushAlert[] = [];
    for (const { raised, ledger, key } of due.filter(({ key }) => !marks.get(key))) {
      const alert = await describe(raised, ledger, parts);
      if (!alert) continue;
      if (!(await tryToShow(push, alert))) unshown.push(alert);
      await storage.multiSet([[key, 'yes']]);
    }
    return unshown;
  });
}

async function tryToShow(push: DeliveryParts['push'], alert: PushAlert): Promise<boolean> {
  try {
    if ((await push.permission()) !== 'granted') return false;
    await push.show(alert);
    return true;
  } catch (error) {
    logError('Show an alert', error);
    // Chrome on Android grants the permission and then refuses notifications until the service worker is ready.
    return false;
  }
}

/**
 * The alert with today's figures, since it may have been raised days ago. Null when a refund or a new limit has
 * made it untrue, when the budget is gone, and while the period's transactions are still arriving.
 */
async function describe(
  raised: BudgetAlert,
  ledger: Ledger,
  { device, locale, now }: DeliveryParts,
): Promise<PushAlert | null> {
  const scope = device.scope(ledger.id);
  const progress = await unlessSyncing(loadCurrentProgress(scope, dateInZone(now, ledger.timeZone)));
  const { budget, period } = progress?.find((each) => each.budget.id === raised.budgetId) ?? {};
  if (!budget || !period || !reachesAlert(period, budget.alertPercent)) return null;
  const money = (amountMinor: number): string => formatMoney(amountMinor, ledger.currency, locale);
  // Rollover can leave no limit to measure against.
  const outOf = period.availableMinor > 0 ? ` of ${money(period.availableMinor)}` : '';
  return {
    id: raised.id,
    ledgerId: ledger.id,
    title: alertTitle(budgetLook(scope.book, budget.categoryId).name, period),
    body: `${money(period.spentMinor)}${outOf} spent in ${ledger.name}.`,
  };
}
