import type { TestUser } from '../../../testing/client';
import { connectionOf, connectSandbox, openLinkPage } from './linkPage';
import type { ServedAccount, ServedTransaction, SimpleFinServer } from './simpleFinServer';

/** The sandbox's test controls, which every provider's test bank must be able to act out. */
type Happening =
  | 'purchases'
  | 'twins'
  | 'repayment'
  | 'refund'
  | 'foreign'
  | 'hold'
  | 'post'
  | 'postWithTip'
  | 'withdraw'
  | 'postLate'
  | 'outage'
  | 'signOut'
  | 'signIn'
  | 'recover'
  | 'relink';

interface TestBank {
  /** Each happens at the bank, and is followed by a sync. */
  run(...happenings: Happening[]): Promise<void>;
}

type ConnectBank = (user: TestUser, ledgerId: string) => Promise<TestBank>;

export const sandboxBank: ConnectBank = (user, ledgerId) => connectSandbox(user, ledgerId);

export async function connectSimpleFin(server: SimpleFinServer, user: TestUser, ledgerId: string) {
  const page = await openLinkPage(user, ledgerId, { provider: 'simplefin' });
  await page.submit({ action: 'claim', token: server.newToken() });
  return page.submit({ action: 'confirm' });
}

export function simpleFinBank(server: SimpleFinServer, now: () => Date): ConnectBank {
  return async (user, ledgerId) => {
    server.reset();
    const { bank } = server;
    const account = (name: string, balance: string, currency = 'EUR'): ServedAccount => ({
      ...{ id: name, name, balance, currency },
      transactions: [],
    });
    const [current, card] = [account('Everyday checking', '2400.00'), account('Credit card', '-900.00')];
    bank.accounts = [current, card];

    const time = () => now().getTime() / 1000;
    bank.now = time;
    const add = (to: ServedAccount, amount: string, description: string, more?: Partial<ServedTransaction>) =>
      to.transactions.push({ id: crypto.randomUUID(), posted: time(), amount, description, ...more });
    const settle = (amount?: string) => {
      card.transactions = card.transactions.filter(({ pending }) => !pending);
      if (amount) add(card, amount, 'UBER *EATS HELP.UBER.COM');
    };
    const acts: Record<Happening, () => unknown> = {
      purchases: () => [add(card, '-42.10', 'ALDI 72031'), add(card, '-11.99', 'PAYPAL *SPOTIFY 4029357733')],
      twins: () => [1, 2].map(() => add(card, '-3.50', 'STARBUCKS STORE 08815')),
      repayment() {
        add(card, '-100.00', 'IKEA 0324 STORE');
        add(current, '-100.00', 'CREDIT CARD AUTOPAY 4417');
        add(card, '100.00', 'PAYMENT RECEIVED - THANK YOU');
      },
      refund: () => add(card, '25.00', 'IKEA 0324 STORE REFUND'),
      foreign() {
        const travel = account('Travel wallet', '332.00', 'CHF');
        add(travel, '-18.00', 'MUSEUM SHOP 0021');
        bank.accounts.push(travel);
      },
      hold: () =>
        add(card, '-20.00', 'UBER *EATS PENDING', { posted: 0, transacted_at: time(), pending: true }),
      post: () => settle('-20.00'),
      postWithTip: () => settle('-24.00'),
      withdraw: () => settle(),
      postLate: () => settle('-20.00'),
      outage: () => (bank.override = { status: 500 }),
      signOut: () => (bank.override = { status: 403 }),
      signIn: () => (bank.override = null),
      recover: () => (bank.override = null),
      async relink() {
        for (const held of bank.accounts) {
          held.id = crypto.randomUUID();
          for (const transaction of held.transactions) transaction.id = crypto.randomUUID();
        }
        await connectSimpleFin(server, user, ledgerId);
      },
    };

    await connectSimpleFin(server, user, ledgerId);
    return {
      async run(...happenings) {
        for (const happening of happenings) {
          await acts[happening]();
          await user.post(`/connections/${(await connectionOf(user, ledgerId)).id}/sync`);
        }
      },
    };
  };
}
