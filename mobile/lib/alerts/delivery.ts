import { percentUsed, type Usage } from '@cashflow/core/budgets/history';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { BudgetAlert, Ledger } from '@cashflow/core/model/rows';
import { formatMoney } from '@cashflow/core/money/format';
import { budgetLook } from '@/lib/budgets/look';
import type { LedgerBook } from '@/lib/db/book';
import { budgetsOf } from '@/lib/db/budgetHistory';
import { createTaskLine } from '@/lib/db/taskLine';
import { logError } from '@/lib/feedback/errorLog';
import type { Push, PushAlert } from '@/lib/platform/pushTypes';
import type { Device } from '@/lib/sync/device';
import type { KeyValueStorage } from '@/lib/sync/queue';

export interface DeliveryParts {
  device: Pick<Device, 'store'>;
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
 * Notifies of each alert that the backend addressed to this user, once on this device and only while its
 * period lasts. Returns the new ones that could not be shown that way, for the app to show itself.
 */
export function deliverAlerts({ device, push, storage, locale, now }: DeliveryParts): Promise<PushAlert[]> {
  return inTurn(async () => {
    const { user, ledgers, books } = device.store.getState();
    if (!user.notificationsEnabled) return [];
    const due = ledgers.flatMap((ledger) => {
      const book = books[ledger.id];
      const today = dateInZone(now, ledger.timeZone);
      if (!book) return [];
      return book.rows.budgetAlert
        .filter(({ periodEnd, recipientIds }) => today <= periodEnd && recipientIds.includes(user.id))
        .flatMap((alert) => describe(alert, ledger, book, locale) ?? []);
    });
    if (due.length === 0) return [];

    const keyOf = ({ id }: PushAlert): string => `alerts/${user.id}/delivered/${id}`;
    const marks = new Map(await storage.multiGet(due.map(keyOf)));
    const unshown: PushAlert[] = [];
    for (const alert of due.filter((each) => !marks.get(keyOf(each)))) {
      if (!(await tryToShow(push, alert))) unshown.push(alert);
      await storage.multiSet([[keyOf(alert), 'yes']]);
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

/** Null when the budget has been deleted since. */
function describe(alert: BudgetAlert, ledger: Ledger, book: LedgerBook, locale: string): PushAlert | null {
  const budget = budgetsOf(book).find(({ id }) => id === alert.budgetId);
  if (!budget) return null;
  const { name } = budgetLook(book, budget.categoryId);
  const money = (amountMinor: number): string => formatMoney(amountMinor, ledger.currency, locale);
  // Rollover can leave no limit to measure against.
  const outOf = alert.limitMinor > 0 ? ` of ${money(alert.limitMinor)}` : '';
  return {
    id: alert.id,
    ledgerId: ledger.id,
    title: alertTitle(name, { spentMinor: alert.spentMinor, availableMinor: alert.limitMinor }),
    body: `${money(alert.spentMinor)}${outOf} spent in ${ledger.name}.`,
  };
}
