import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { COLORS } from '@/lib/theme/colors';
import { WIDGET_NAMES } from './frames';
import { takeSnapshot } from './snapshot';
import {
  androidFiles,
  HOME_SCREENS,
  iosNodes,
  lastPushedToAndroid,
  renderOnIos,
} from './testing/homeScreens';
import type { IosNode } from './testing/iosRuntime';
import { NOON, openEmptyLedger, openFullLedger } from './testing/sampleLedger';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

const [full, empty] = [await openFullLedger(), await openEmptyLedger()];
const fullSnapshot = await takeSnapshot(full.device, NOON);
const emptySnapshot = await takeSnapshot(empty.device, NOON);
const inLedgerZone = (time: string) => Date.parse(`${time}+12:00`);
const WEEKDAYS = [...'MTWTFSS'];
const APRIL = Array.from({ length: 30 }, (_, day) => String(day + 1));
const SPENDING = 'type=expense&status=posted&';

beforeEach(() => void vi.setSystemTime(NOON));
afterAll(() => void vi.useRealTimers());

describe.each(Object.entries(HOME_SCREENS))('on %s', (_platform, { show, see }) => {
  test.each([
    [
      'TodaySpend',
      ['Mon, Apr 28', '€12.50', '2 expenses', 'April · Home', '€232.50'],
      [`transactions?from=2025-04-28&to=2025-04-28&${SPENDING}`],
    ],
    [
      'MonthChart',
      ['Spent in April · Home', '€232.50', 'Most: €120.00 on Apr 5', 'Apr 1', 'Apr 30'],
      ['insights?'],
    ],
    // Four Saturdays have passed since the first transaction.
    ['WeekPattern', ['Costliest day', 'Saturday', '€40.00 on average', ...WEEKDAYS], ['insights?']],
    [
      'BudgetProgress',
      [
        'Budgets · Home',
        'Transport',
        '€10.00 over',
        '€60.00 of €50.00',
        'Groceries',
        '€30.00 left',
        '€170.00 of €200.00',
      ],
      ['budgets?'],
    ],
    [
      'CalendarHeatmap',
      ['April · Home', '€232.50', 'spent', 'Costliest day', '€120.00 on Apr 5', ...WEEKDAYS, ...APRIL],
      [`transactions?from=2025-04-01&to=2025-04-30&${SPENDING}`],
    ],
    [
      'MonthSummary',
      ['Net in April · Home', '+€2,267.50', 'Income', '€2,500.00', 'Expense', '€232.50'],
      ['?', 'transaction/new?'],
    ],
  ] as const)(
    '%s shows its figures in both themes, and leads to its screen',
    async (name, texts, screens) => {
      await show(fullSnapshot);
      for (const scheme of ['light', 'dark'] as const) {
        const seen = await see(name, scheme);
        expect(seen.texts.filter((text) => text !== '+')).toEqual(texts);
        expect(seen.links).toEqual(
          screens.map((screen) => `cashflow:///${screen}widgetLedger=${full.ledgerId}`),
        );
        expect(seen.spoken).toMatch(/Home.*€/);
        const colours = JSON.stringify(seen.tree);
        expect(colours).toContain(COLORS[scheme].card.slice(1));
        expect(colours).not.toContain(COLORS[scheme === 'light' ? 'dark' : 'light'].muted.slice(1));
      }
    },
  );

  test.each([
    ['TodaySpend', ['Mon, Apr 28', '€0.00', 'Nothing spent', 'April · Home', '€0.00'], 'transaction/new'],
    ['MonthChart', ['Home', 'Nothing spent in April', 'Tap to add a transaction'], 'transaction/new'],
    ['WeekPattern', ['Home', 'No pattern yet', 'It starts the day after you spend'], 'insights'],
    ['BudgetProgress', ['Home', 'No running budgets', 'Tap to set one'], 'budgets'],
    ['CalendarHeatmap', ['Home', 'Nothing spent in April', 'Tap to add a transaction'], 'transaction/new'],
    [
      'MonthSummary',
      ['Net in April · Home', '€0.00', 'Income', '€0.00', 'Expense', '€0.00'],
      'transaction/new',
    ],
  ] as const)('%s leads on from an empty ledger', async (name, texts, screen) => {
    await show(emptySnapshot);
    const seen = await see(name);
    expect(seen.texts.filter((text) => text !== '+')).toEqual(texts);
    expect(seen.links.at(-1)).toBe(`cashflow:///${screen}?widgetLedger=${empty.ledgerId}`);
  });

  test('the day turns at the ledger’s midnight with the app closed', async () => {
    await show(fullSnapshot);
    vi.setSystemTime(inLedgerZone('2025-04-28T23:59:59'));
    expect((await see('TodaySpend')).texts.slice(0, 2)).toEqual(['Mon, Apr 28', '€12.50']);
    vi.setSystemTime(inLedgerZone('2025-04-29T00:00:00'));
    expect((await see('TodaySpend')).texts.slice(0, 2)).toEqual(['Tue, Apr 29', '€0.00']);
  });

  test('a new month starts from nothing with the app closed', async () => {
    await show(await takeSnapshot(full.device, inLedgerZone('2025-04-30T20:00:00')));
    vi.setSystemTime(inLedgerZone('2025-05-01T00:00:00'));
    expect((await see('MonthSummary')).spoken).toBe('Net in May · Home: €0.00. Income €0.00, expense €0.00.');
    expect((await see('BudgetProgress')).texts).toEqual(
      expect.arrayContaining(['€200.00 left', '€50.00 left']),
    );
    expect((await see('MonthChart')).texts).toContain('Nothing spent in May');
    expect((await see('CalendarHeatmap')).texts).toContain('Nothing spent in May');
  });

  test.each(WIDGET_NAMES)('%s shows no figure once its snapshot has run out', async (name) => {
    await show(fullSnapshot);
    vi.setSystemTime(inLedgerZone('2025-05-01T00:00:00'));
    expect((await see(name)).texts.slice(1)).toEqual(['Out of date', 'Open Cashflow to refresh']);
  });

  test.each(WIDGET_NAMES)('%s keeps nothing of the user’s after sign-out', async (name) => {
    await show(fullSnapshot);
    await show(await takeSnapshot(null, NOON));
    const seen = await see(name);
    expect(seen.texts.slice(1)).toEqual(['Signed out', 'Tap to sign in']);
    expect(seen.links).toEqual(['cashflow:///']);
  });
});

test('Android redraws at once, and needs no file to draw', async () => {
  await HOME_SCREENS.android.show(fullSnapshot);
  expect(lastPushedToAndroid('TodaySpend').texts).toContain('€12.50');
  androidFiles.clear();
  expect((await HOME_SCREENS.android.see('TodaySpend')).texts).toContain('Open Cashflow to refresh');
});

test('iOS draws its placeholder, which has no props', () => {
  expect(renderOnIos({}, {}).props.text).toBe('Open Cashflow');
});

test('iOS is given only views and modifiers that its widget process knows', async () => {
  const source = (path: string) => {
    const [, library, file] = /^(.+)(\/ios\/.+)$/.exec(path)!;
    const manifest = createRequire(import.meta.url).resolve(`${library}/package.json`);
    return readFileSync(manifest.replace('/package.json', file!), 'utf8');
  };
  const views = source('expo-widgets/ios/Widgets/DynamicView.swift');
  const modifiers =
    source('@expo/ui/ios/Modifiers/ViewModifierRegistry.swift') +
    source('expo-widgets/ios/Widgets/WidgetModifiers.swift');
  await HOME_SCREENS.ios.show(fullSnapshot);
  const seen = await Promise.all(WIDGET_NAMES.map((name) => HOME_SCREENS.ios.see(name)));
  const nodes = seen.flatMap(({ tree }) => iosNodes(tree as IosNode));
  const used = new Set(nodes.flatMap(({ props }) => props.modifiers ?? []).map(({ $type }) => $type));
  expect(nodes.filter(({ type }) => !views.includes(`case "${type}"`))).toEqual([]);
  expect([...used].filter((type) => !modifiers.includes(`register("${type}")`))).toEqual([]);
});
