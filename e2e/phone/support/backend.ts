// The real server with one seeded account, in a process of its own. It talks to the tests through messages.
import { change } from '@cashflow/core/sync/operations';
import { linkSandboxBank } from '@cashflow/server/features/banks/sandbox/demo';
import { startTestServer } from '@cashflow/server/testing/server';
import { randomUUID } from 'node:crypto';

export type Seeded = Awaited<ReturnType<typeof seed>>;
export type Requests = typeof requests;

const server = await startTestServer({ now: process.argv[2] });
const user = await server.signIn({ email: 'owner@example.com', pro: true });
const home = await user.createLedger();
const groceries = home.category('Groceries');

async function seed() {
  const [tagId, budgetId, ruleId] = [randomUUID(), randomUUID(), randomUUID()];
  await user.write(change('tag', home.id, { id: tagId, name: 'weekend' }));
  const [transaction] = await user.addTransactions(home.id, [
    { note: 'Market', amountMinor: 4250, categoryId: groceries, tagIds: [tagId] },
    { note: 'Bakery', amountMinor: 6100, categoryId: groceries, date: '2026-02-10' },
    { note: 'Pay', amountMinor: 200_000, categoryId: home.category('Salary'), type: 'income' },
  ]);
  await user.put(`/budgets/${budgetId}`, {
    ledgerId: home.id,
    categoryId: groceries,
    limitMinor: 30_000,
    period: 'monthly',
    anchorDate: '2026-02-01',
    alertPercent: 80,
  });
  await user.write(
    change('rule', home.id, {
      id: ruleId,
      note: 'Rent',
      type: 'expense',
      amountMinor: 90_000,
      categoryId: home.category('Housing'),
      frequency: 'monthly',
      anchorDay: 1,
      nextRun: '2026-04-01',
    }),
  );
  await server.addMember(home.id, 'editor');

  const banked = await user.createLedger({ name: 'Banked', importMode: 'review' });
  const payment = { id: 'film', date: '2026-03-16', amountMinor: -1299, text: 'NETFLIX.COM' };
  await linkSandboxBank(server.services, banked.id, 5, {
    seed: 'phone',
    script: [{ add: { ...payment, account: 'current' } }],
  });
  await user.write(change('user', null, { id: user.id, defaultLedgerId: home.id }));

  const friend = await server.signIn({ email: 'friend@example.com', pro: true });
  const theirs = await friend.createLedger({ name: 'Allotment' });
  await friend.post(`/ledgers/${theirs.id}/invites`, { email: user.email, role: 'viewer' });

  return {
    url: server.url,
    email: user.email,
    ledgers: { Home: home.id, Banked: banked.id },
    ids: { transaction: transaction!.id, category: groceries, tag: tagId, budget: budgetId, rule: ruleId },
    invite: /\/invite\/(\S+)/.exec(server.mail.at(-1)!.text)![1]!,
  };
}

const requests = {
  mailedCode: async () => server.codeFor(user.email),
  transactions: () => user.rows(home.id, 'transaction'),
  async buyGroceries(amountMinor: number) {
    await user.addTransaction(home.id, { amountMinor, categoryId: groceries });
    await server.drainJobs();
  },
};

process.on('message', async ([name, argument]: [keyof Requests, number]) =>
  process.send!({ reply: await requests[name](argument) }),
);
process.on('disconnect', () => void server.close().then(() => process.exit()));
process.send!({ reply: await seed() });
