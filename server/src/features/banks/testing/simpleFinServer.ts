import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';

export interface ServedTransaction {
  id: string;
  posted: number;
  amount: string;
  description: string;
  transacted_at?: number;
  pending?: boolean;
}

export interface ServedAccount {
  id: string;
  name: string;
  currency: string;
  balance: string;
  /** When the server last heard from the bank. By default it has just done so. */
  'balance-date'?: number;
  transactions: ServedTransaction[];
}

interface ServedError {
  code: string;
  msg: string;
  conn_id?: string;
  account_id?: string;
}

const MAX_WINDOW = 90 * 86_400;
const RECOMMENDED_WINDOW = 45 * 86_400;
export const RANGE_NOTICE = {
  code: 'gen.api',
  msg: 'Requested date range exceeds recommended range of 45 days.',
};
export const PASSWORD = 'p@ss/word';

/** A SimpleFIN server that follows the protocol and what is known of SimpleFIN Bridge, on a free local port. Tests change `bank` as they go. */
export async function startSimpleFinServer() {
  const fresh = () => ({
    version: 2 as 1 | 2,
    accounts: [] as ServedAccount[],
    errors: [] as ServedError[],
    /** Answers `/accounts` with this instead. */
    override: null as { status: number; body?: string; location?: string } | null,
    /** Answers a claim with this instead. */
    claimOverride: null as { status: number; body?: string; location?: string } | null,
    requests: [] as Record<string, string>[],
    hits: 0,
    /** The server's clock, in Unix seconds. */
    now: () => Date.now() / 1000,
  });
  const bank = fresh();
  const unclaimed = new Set<string>();
  const logins = new Set<string>();
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async () => void bank.hits++);

  app.post<{ Params: { token: string } }>('/simplefin/claim/:token', async (request, reply) => {
    if (bank.claimOverride) {
      const { status, body, location = '' } = bank.claimOverride;
      return reply.code(status).header('location', location).send(body);
    }
    if (!unclaimed.delete(request.params.token)) return reply.code(403).send();
    logins.add(`Basic ${btoa(`${request.params.token}:${PASSWORD}`)}`);
    return root.replace('://', `://${request.params.token}:${encodeURIComponent(PASSWORD)}@`);
  });

  app.get<{ Querystring: Record<string, string> }>(
    '/simplefin/accounts',
    async ({ query, headers }, reply) => {
      bank.requests.push({ ...query });
      if (!logins.has(headers.authorization ?? '')) return reply.code(403).send();
      if (bank.override) {
        const { status, body, location = '' } = bank.override;
        return reply.code(status).header('location', location).send(body);
      }
      const start = Number(query['start-date'] ?? 0);
      const end = Math.min(Number(query['end-date'] ?? Infinity), start + MAX_WINDOW);
      const accounts = bank.accounts.map(({ transactions, ...account }) => ({
        'balance-date': Math.floor(bank.now()),
        ...account,
        ...(bank.version === 1
          ? { org: { name: 'Harbour Bank', 'sfin-url': root } }
          : { conn_id: 'harbour' }),
        transactions: query['balances-only']
          ? undefined
          : transactions.filter((row) =>
              row.pending ? query.pending === '1' : row.posted >= start && row.posted < end,
            ),
      }));
      const asked = Number(query['end-date'] ?? bank.now()) - start;
      const errors =
        query['start-date'] && asked > RECOMMENDED_WINDOW ? [RANGE_NOTICE, ...bank.errors] : bank.errors;
      if (bank.version === 1) return { errors: errors.map(({ msg }) => msg), accounts };
      const connections = [{ conn_id: 'harbour', name: 'Harbour Bank', org_id: 'hb', sfin_url: root }];
      return { errlist: errors, connections, accounts };
    },
  );

  const root: string = `${await app.listen({ host: '127.0.0.1', port: 0 })}/simplefin`;
  return {
    root,
    bank,
    reset: () => void Object.assign(bank, fresh()),
    newToken() {
      const token = randomUUID();
      unclaimed.add(token);
      return btoa(`${root}/claim/${token}`);
    },
    close: () => app.close(),
  };
}

export type SimpleFinServer = Awaited<ReturnType<typeof startSimpleFinServer>>;
