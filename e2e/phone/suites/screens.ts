import { screen } from '@testing-library/react-native/pure';
import { store } from 'expo-router/build/global-state/router-store';
import { routeFiles, scrollDown, see, visit } from '../support/app';
import { seeded } from '../support/server';

interface Visit {
  /** The route's own address, unless it takes parameters. */
  href?: () => string;
  ledger?: 'Banked';
  texts?: (string | RegExp)[];
  /** What a screen reader calls its chips. */
  chips?: (string | RegExp)[];
  /** What its inputs hold. */
  values?: string[];
  charts?: string[];
}

/** By file in mobile/app. */
const VISITS: Record<string, Visit> = {
  '(tabs)/index': { href: () => '/', texts: ['+€1,957.50', 'Market', /friend invited you/] },
  '(tabs)/budgets': { texts: [/€257\.50 left/, /€18\.39 a day/] },
  '(tabs)/insights': { texts: ['€2,000.00', '−30%'], charts: ['Expenses, running total'] },
  '+not-found': { href: () => '/nowhere', texts: ['This link leads nowhere'] },
  'profile/index': { href: () => '/profile', texts: ['owner@example.com'], values: ['owner'] },
  'profile/delete': { texts: [/will lose access/, 'Banked'] },
  accounts: { ledger: 'Banked', texts: ['Everyday account', 'Savings'], charts: ['Net worth over time'] },
  bank: { ledger: 'Banked', texts: ['Sandbox Bank', 'Connected'] },
  'budget/[id]': { href: () => `/budget/${seeded.ids.budget}`, texts: ['€61.00'], values: ['80'] },
  'budget/history': { texts: ['Groceries', /A period fills/] },
  'budget/suggested': { texts: [/Nothing to suggest|Would have held/] },
  'budget/new': { texts: ['Mar 1, 2026'] },
  'category/[id]': {
    href: () => `/category/${seeded.ids.category}`,
    texts: [/€42\.50/, /30%/],
    charts: ['Groceries by month'],
  },
  credits: { texts: ['Simple Icons'] },
  'transaction/[id]': {
    href: () => `/transaction/${seeded.ids.transaction}`,
    chips: ['Remove tag weekend'],
    values: ['42.50', 'Market'],
  },
  'transaction/new': { texts: ['Eating out'], chips: ['Date, Mar 18, 2026'] },
  import: { texts: ['Choose a file'] },
  'invite/[token]': { href: () => `/invite/${seeded.invite}`, texts: ['friend invited you to Allotment'] },
  'ledger/categories': { texts: ['Groceries', 'Travel'] },
  'ledger/category/[id]': { href: () => `/ledger/category/${seeded.ids.category}`, values: ['Groceries'] },
  'ledger/category/delete': {
    href: () => `/ledger/category/delete?id=${seeded.ids.category}`,
    texts: [/2 transactions/],
  },
  'ledger/category/new': { texts: ['New category'], chips: ['Ledger, Home · Shared'] },
  'ledger/delete': { texts: [/3 transactions/] },
  'ledger/deleted': { texts: ['Nothing deleted lately'] },
  'ledger/edit': { texts: ['UTC'], values: ['Home'] },
  'ledger/transfers': { texts: ['No money between ledgers yet'] },
  'ledger/history': { texts: ['+€1,896.50', '−€61.00'] },
  'ledger/invite': { texts: ['Editor', /This server sends no mail/] },
  'ledger/members': { texts: ['owner (you)'], chips: [/^Role of /] },
  'ledger/moved': { texts: ['Nothing moved out lately'] },
  'ledger/report': { texts: ['+€1,896.50', 'Groceries', 'Share as a spreadsheet'] },
  'ledger/settings': { texts: [/EUR · Owner/] },
  'ledger/tag/[id]': { href: () => `/ledger/tag/${seeded.ids.tag}`, values: ['weekend'] },
  'ledger/tags': { texts: ['weekend', '1 transaction'] },
  'ledgers/index': { href: () => '/ledgers', texts: ['Banked', '+€1,957.50'] },
  'ledgers/new': { texts: ['America/New York'], chips: ['Side business'] },
  'merchant/[key]': { href: () => '/merchant/netflix', ledger: 'Banked', texts: ['Netflix'] },
  'merchant/correct': {
    href: () => '/merchant/correct?key=netflix',
    ledger: 'Banked',
    texts: [/NETFLIX\.COM/],
  },
  merchants: { texts: ['Regular', 'No merchants in this period'] },
  move: { texts: ['Nothing selected'] },
  paywall: { texts: [/You have Pro/] },
  'recurring/index': { href: () => '/recurring', texts: ['Rent', '−€900.00'] },
  'recurring/[id]': { href: () => `/recurring/${seeded.ids.rule}`, texts: ['Apr 1, 2026'], values: ['Rent'] },
  offers: { texts: ['Nothing to correct'] },
  review: { ledger: 'Banked', texts: ['Netflix', '−€12.99'] },
  sort: { texts: ['All sorted', 'Nothing here is uncategorised.'] },
  settings: { texts: ['owner@example.com', 'All sent'] },
  transactions: { texts: ['+€1,896.50', 'Bakery', '−€61.00'] },
  unsynced: { texts: ['Everything is synced'] },
};

/** Layouts and the link handler draw no screen of their own, and signing in has its own test. */
const COVERED_ELSEWHERE = /_layout$|^\+native-intent$|^sign-in$/;

test('every route has a visit', () => {
  const routes = routeFiles.keys().map((file) => file.replace(/^\.\/|\.tsx?$/g, ''));
  expect(Object.keys(VISITS).sort()).toEqual(routes.filter((route) => !COVERED_ELSEWHERE.test(route)).sort());
});

test.each(Object.entries(VISITS))('%s shows its content', async (route, visited) => {
  const { href, ledger, texts = [], chips = [], values = [], charts = [] } = visited;
  visit(href?.() ?? `/${route}`, ledger);
  for (const text of texts) await see(text);
  for (const name of chips) await screen.findByLabelText(name);
  for (const value of values) await screen.findByDisplayValue(value);
  for (const name of charts) await screen.findByRole('img', { name });
  expect(store.getRouteInfo().segments.join('/')).toBe(route.replace(/\/index$/, ''));
  await scrollDown();
});
