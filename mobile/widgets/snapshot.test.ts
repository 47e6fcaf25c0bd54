import { randomUUID } from 'node:crypto';
import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { change } from '@cashflow/core/sync/operations';
import { Subject } from 'rxjs';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { useSession } from '@/lib/session/store';
import type { Device } from '@/lib/sync/device';
import { followWidgetLink } from './followLink';
import type { Snapshot } from './frames';
import { widgetLink } from './links';
import type { Part, WidgetName } from './parts';
import { createPublisher } from './publisher';
import { takeSnapshot } from './snapshot';
import { NOON, openEmptyLedger, openFullLedger } from './testing/sampleLedger';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 1 }],
}));
vi.mock('@/lib/session/lifecycle', () => ({ startSession: async () => undefined }));
afterEach(() => void vi.useRealTimers());

const faceOf = (snapshot: Snapshot | undefined, name: WidgetName) => snapshot![0]!.faces[name];
const partOf = <K extends Part['kind']>(parts: Part[], kind: K) =>
  parts.find((part): part is Extract<Part, { kind: K }> => part.kind === kind)!;

async function addLedger(device: Device, name: string) {
  const id = randomUUID();
  await device.write(newLedgerChanges({ id, name, currency: 'JPY' }, randomUUID));
  return id;
}

function follow(device: Device) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  useSession.setState({ status: 'signedIn', device });
  const shown: Snapshot[] = [];
  const appActivity = new Subject<boolean>();
  const show = vi.fn(async (snapshot: Snapshot) => void shown.push(snapshot));
  const publisher = createPublisher({ session: useSession, appActivity, show, now: () => NOON });
  const following = publisher.follow();
  onTestFinished(() => following.unsubscribe());
  const spoken = () => faceOf(shown.at(-1), 'TodaySpend').spoken;
  const shows = (text: string) => expect.poll(spoken, { timeout: 30_000 }).toContain(text);
  return { publisher, appActivity, show, shown, shows };
}

test('bars, meters and shades follow the amounts, from the user’s first weekday', async () => {
  const snapshot = await takeSnapshot((await openFullLedger()).device, NOON);
  const shares = (name: WidgetName) =>
    partOf(faceOf(snapshot, name).parts, 'bars').bars.map(({ share }) => share);
  expect(shares('WeekPattern')).toEqual([0.05, 0.05, 0.375, 0.05, 0.05, 0.05, 1]);
  expect(shares('MonthChart')).toHaveLength(30);
  expect([5, 6, 15].map((day) => shares('MonthChart')[day - 1])).toEqual([1, 0.05, 0.5]);
  expect(faceOf(snapshot, 'BudgetProgress').parts.filter(({ kind }) => kind === 'meter')).toMatchObject([
    { share: 1, tone: 'expenseBar' },
    { share: 0.85, tone: 'incomeBar' },
  ]);
  const [, calendar] = partOf(faceOf(snapshot, 'CalendarHeatmap').parts, 'columns').columns;
  const { rows } = partOf(calendar!, 'tiles');
  expect(rows[1]!.map(({ text }) => text)).toEqual(['', '', '1', '2', '3', '4', '5']);
  const shaded = rows.flat().filter(({ fill }) => fill === 'expenseBar');
  expect(shaded.sort((a, b) => a.opacity - b.opacity).map(({ text }) => text)).toEqual([
    '28',
    '12',
    '15',
    '5',
  ]);
});

test('a ledger that is still syncing shows no partial total', async () => {
  const { device } = await openFullLedger();
  const scope = (id: string) => ({
    ...device.scope(id),
    holdsAllSince: (date: string) => date >= '2025-04-10',
  });
  const text = JSON.stringify(await takeSnapshot({ store: device.store, scope }, NOON));
  expect(text).toContain('Still syncing');
  expect(text).not.toContain('€');
});

test('a viewer is never led to the add form', async () => {
  const { device } = await openEmptyLedger();
  device.store.setState(({ ledgers }) => ({ ledgers: ledgers.map((each) => ({ ...each, role: 'viewer' })) }));
  expect(JSON.stringify(await takeSnapshot(device, NOON))).not.toContain('transaction/new');
});

test('saves do not wait for the widgets, and several make one snapshot', async () => {
  const { device, add } = await openEmptyLedger();
  const { publisher, shown, shows } = follow(device);
  await add({ date: '2025-04-28', amountMinor: 300 });
  await add({ date: '2025-04-28', amountMinor: 400 });
  expect(shown).toEqual([]);
  vi.runOnlyPendingTimers();
  await shows('€7.00 spent');
  await publisher.refresh();
  expect(shown).toHaveLength(1);
});

test('widgets follow the default ledger, not the one on screen', async () => {
  const { device, ledgerId } = await openFullLedger();
  const { id: userId } = device.store.getState().user;
  await device.write([change('user', null, { id: userId, defaultLedgerId: ledgerId })]);
  const { shows } = follow(device);
  const tripId = await addLedger(device, 'Trip');
  device.chooseLedger(tripId);
  vi.runOnlyPendingTimers();
  await shows('Home: €12.50');
  await device.write([change('user', null, { id: userId, defaultLedgerId: tripId })]);
  vi.runOnlyPendingTimers();
  await shows('Trip: ¥0');
});

test('leaving the app and signing out are shown without a wait', async () => {
  const { appActivity, shown, publisher } = follow((await openFullLedger()).device);
  const settle = async () => {
    useSession.setState({ status: 'failed' });
    await publisher.refresh();
  };
  appActivity.next(false);
  await Promise.resolve();
  await settle();
  expect(JSON.stringify(shown)).toContain('€12.50');
  useSession.setState({ status: 'signedOut' });
  await Promise.resolve();
  await settle();
  expect(JSON.stringify(shown.at(-1))).not.toMatch(/€|Home/);
});

test('a snapshot that could not be shown is tried again', async () => {
  const { publisher, show, shown } = follow((await openFullLedger()).device);
  show.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(publisher.refresh()).rejects.toThrow('full');
  await publisher.refresh();
  expect(shown).toHaveLength(1);
});

test('a widget’s link opens its ledger, if the user still has it, and other links pass untouched', async () => {
  const { device, ledgerId } = await openEmptyLedger();
  useSession.setState({ status: 'signedIn', device });
  device.chooseLedger(await addLedger(device, 'Trip'));
  const current = () => device.store.getState().currentLedger!.name;

  expect(await followWidgetLink({ path: widgetLink(randomUUID(), 'budgets') })).toBe('cashflow:///budgets');
  expect(followWidgetLink({ path: 'cashflow://invite/abc' })).toBe('cashflow://invite/abc');
  expect(current()).toBe('Trip');
  const path = widgetLink(ledgerId, 'transactions', { type: 'expense' });
  expect(await followWidgetLink({ path })).toBe('cashflow:///transactions?type=expense');
  expect(current()).toBe('Home');
});

test.each([
  [{ rhythm: 'payday', payday: 12 }, 'Net since Apr 12 · Home: −€112.50', 30],
  [{ rhythm: 'whole' }, 'Spent in all · Home: €232.50', 28],
  [{ isBusiness: true }, 'Profit in April · Home: +€2,267.50. Revenue €2,500.00, costs €232.50', 30],
])('the widgets follow a ledger with %o', async (settings, summary, dayCount) => {
  const { device, ledgerId } = await openFullLedger();
  await device.write([change('ledger', ledgerId, { id: ledgerId, ...settings })]);
  const snapshot = await takeSnapshot(device, NOON);
  expect(faceOf(snapshot, 'MonthSummary').spoken).toContain(summary);
  expect(faceOf(snapshot, 'TodaySpend').spoken).toContain('€12.50 spent on');
  expect(partOf(faceOf(snapshot, 'MonthChart').parts, 'bars').bars).toHaveLength(dayCount);
});
