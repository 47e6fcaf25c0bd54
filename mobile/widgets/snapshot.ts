import { plusDays } from '@cashflow/core/calendar/dates';
import { dayStartInZone } from '@cashflow/core/calendar/dayStart';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Ledger } from '@cashflow/core/model/rows';
import { unlessSyncing, type LedgerScope } from '@/lib/db/scope';
import type { Device } from '@/lib/sync/device';
import { preferredLedger } from '@/lib/sync/state';
import { budgetProgress } from './faces/budgetProgress';
import { calendarHeatmap } from './faces/calendarHeatmap';
import { monthChart } from './faces/monthChart';
import { monthSummary } from './faces/monthSummary';
import { todaySpend } from './faces/todaySpend';
import { weekPattern } from './faces/weekPattern';
import { loadFigures, type Figures } from './figures';
import { frameOf, noticeFrame, outOfDateFrame, type Snapshot } from './frames';
import { widgetLink } from './links';
import type { Face, WidgetName } from './parts';

/** Today and the next two. The longer the app has not run, the likelier that others have added transactions. */
const DAYS_COVERED = 3;

const FACES: Record<WidgetName, (figures: Figures) => Face> = {
  TodaySpend: todaySpend,
  MonthChart: monthChart,
  WeekPattern: weekPattern,
  BudgetProgress: budgetProgress,
  CalendarHeatmap: calendarHeatmap,
  MonthSummary: monthSummary,
};

/** The snapshot of the default ledger. Without a device, one that holds nothing of the user's. */
export async function takeSnapshot(
  device: Pick<Device, 'store' | 'scope'> | null,
  now: number,
): Promise<Snapshot> {
  if (!device) return [noticeFrame('Signed out', 'Tap to sign in')];
  const syncing = (): Snapshot => [noticeFrame('Still syncing', 'Open Cashflow to finish')];
  const state = device.store.getState();
  const ledger = preferredLedger(state);
  if (!ledger) return state.ledgersKnown ? [noticeFrame('No ledger yet', 'Tap to create one')] : syncing();
  return (await unlessSyncing(comingDays(device.scope(ledger.id), ledger, now))) ?? syncing();
}

// A widget cannot read the database at midnight, so each coming day is worked out now.
async function comingDays(scope: LedgerScope, ledger: Ledger, now: number): Promise<Snapshot> {
  const today = dateInZone(now, ledger.timeZone);
  const frames: Snapshot = [];
  for (let offset = 0; offset < DAYS_COVERED; offset++) {
    const date = plusDays(today, offset);
    const figures = await loadFigures(scope, ledger, date);
    frames.push(frameOf(dayStartInZone(date, ledger.timeZone), (name) => FACES[name](figures)));
  }
  const end = dayStartInZone(plusDays(today, DAYS_COVERED), ledger.timeZone);
  return [...frames, outOfDateFrame(end, widgetLink(ledger.id, ''))];
}
