import { seedDemo } from '@cashflow/server/demo/seed';
import { TestUser } from '@cashflow/server/testing/client';
import type { TestServer } from '@cashflow/server/testing/server';

export interface Stop {
  /** The route's file in mobile/app, without its ending. */
  route: string;
  /** Where the address is not the route's name. */
  path?: string;
  /** The heading of the screen, or of the sheet that `taps` opens. */
  title: string;
  /** The names of the buttons to press there, in order. */
  taps?: RegExp[];
}

/** The demo, with long notes, a member, a pending invite, and an invite from someone else. */
export async function seedTour(server: TestServer) {
  const user = new TestUser(server.url, await seedDemo(server.services));
  const { ledgers } = await user.get<{ ledgers: { id: string; name: string }[] }>('/ledgers');
  const home = ledgers.find(({ name }) => name === 'Home')!;
  await server.addMember(home.id, 'editor');
  await user.post(`/ledgers/${home.id}/invites`, { email: 'sam@example.com', role: 'viewer' });
  await user.addTransactions(home.id, [
    { note: 'Donaudampfschifffahrtsgesellschaft', amountMinor: 1_234_567, type: 'income' },
    { note: 'Drinks, candles and paper plates for the party on Saturday night', amountMinor: 12_345 },
  ]);
  const friend = await server.signIn({ pro: true });
  const trip = await friend.createLedger({ name: 'Road trip' });
  await friend.post(`/ledgers/${trip.id}/invites`, { email: user.email, role: 'editor' });
  const [invitePath] = /\/invite\/\S+/.exec(server.mail.at(-1)!.text)!;

  const transaction = (await user.rows(home.id, 'transaction')).find(
    (row) => row.merchantKey === 'kaufland',
  )!;
  const budget = (await user.rows(home.id, 'budget')).find(
    (row) => row.categoryId === transaction.categoryId,
  )!;
  const [rule] = await user.rows(home.id, 'rule');
  const [tag] = await user.rows(home.id, 'tag');

  const stops: Stop[] = [
    { route: '(tabs)/index', path: '/', title: 'Recent' },
    { route: '(tabs)/budgets', path: '/budgets', title: 'Budgets' },
    { route: '(tabs)/budgets', path: '/budgets', taps: [/^Switch ledger/], title: 'Ledgers' },
    { route: '(tabs)/insights', path: '/insights', title: 'Money flow' },
    { route: 'category/[id]', path: `/category/${transaction.categoryId}`, title: 'Groceries' },
    { route: 'budget/new', title: 'New budget' },
    { route: 'budget/history', title: 'Budget history' },
    { route: 'budget/suggested', title: 'Suggested budgets' },
    { route: 'budget/[id]', path: `/budget/${budget.id}`, title: 'Edit budget' },
    { route: 'transactions', title: 'Transactions' },
    { route: 'transactions', taps: [/^Filters/], title: 'Filters' },
    { route: 'transaction/new', title: 'Add transaction' },
    { route: 'transaction/[id]', path: `/transaction/${transaction.id}`, title: 'Edit transaction' },
    { route: 'move', path: `/transaction/${transaction.id}`, taps: [/^Move to another/], title: 'Move' },
    { route: 'sort', title: 'Sort' },
    { route: 'merchants', title: 'Merchants' },
    { route: 'merchants', path: '/merchants?view=regular', title: 'Merchants' },
    { route: 'merchant/[key]', path: '/merchant/kaufland', title: 'Kaufland' },
    { route: 'merchant/correct', path: '/merchant/correct?key=kaufland', title: 'Edit merchant' },
    { route: 'bank', title: 'Bank connections' },
    { route: 'bank', taps: [/^Disconnect/], title: 'Disconnect' },
    { route: 'review', title: 'Review tray' },
    { route: 'offers', title: 'Check your totals' },
    { route: 'accounts', title: 'net worth' },
    { route: 'import', title: 'Import' },
    { route: 'credits', title: 'Logo credits' },
    { route: 'recurring/index', path: '/recurring', title: 'Recurring' },
    { route: 'recurring/[id]', path: `/recurring/${rule!.id}`, title: 'Edit recurring' },
    { route: 'ledgers/index', path: '/ledgers', title: 'All ledgers' },
    { route: 'ledgers/new', title: 'New ledger' },
    { route: 'ledger/settings', title: 'Ledger settings' },
    { route: 'ledger/edit', title: 'Edit ledger' },
    { route: 'ledger/delete', title: 'Delete ledger' },
    { route: 'ledger/history', title: 'History' },
    { route: 'ledger/transfers', title: 'Between ledgers' },
    { route: 'ledger/report', title: 'Report' },
    { route: 'ledger/moved', title: 'Moved out' },
    { route: 'ledger/categories', title: 'Categories' },
    { route: 'ledger/category/new', title: 'New category' },
    {
      route: 'ledger/category/[id]',
      path: `/ledger/category/${transaction.categoryId}`,
      title: 'Edit category',
    },
    {
      route: 'ledger/category/delete',
      path: `/ledger/category/delete?id=${transaction.categoryId}`,
      title: 'Delete',
    },
    { route: 'ledger/deleted', title: 'Recently deleted' },
    { route: 'ledger/tags', title: 'Tags' },
    { route: 'ledger/tag/[id]', path: `/ledger/tag/${tag!.id}`, title: 'Edit tag' },
    { route: 'ledger/members', title: 'Pending invites' },
    { route: 'ledger/invite', title: 'Invite' },
    { route: 'invite/[token]', path: invitePath, title: 'Invite' },
    { route: 'paywall', title: 'Pro' },
    { route: 'settings', title: 'Settings' },
    { route: 'unsynced', title: 'Sync' },
    { route: 'profile/index', path: '/profile', title: 'Account' },
    { route: 'profile/delete', title: 'Delete account' },
    { route: '+not-found', path: '/nowhere', title: 'Not found' },
  ];
  return { user, stops };
}
