import { unescape } from 'node:querystring';
import * as z from 'zod';
import { BankError } from '../provider';

const TIMEOUT_MS = 60_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

const decimal = z.string().trim();
const seconds = z.number().min(0).max(4_102_358_400);

const transactionSchema = z.object({
  id: z.string().min(1).max(500),
  posted: seconds,
  amount: decimal,
  description: z.string(),
  transacted_at: seconds.nullish(),
  pending: z.boolean().nullish(),
});

const accountSchema = z.object({
  id: z.string().min(1).max(500),
  name: z.string(),
  currency: z.string(),
  balance: decimal.nullish(),
  'balance-date': seconds.nullish().catch(null),
  conn_id: z.string().nullish(),
  org: z.object({ name: z.string().nullish(), domain: z.string().nullish() }).nullish(),
  // One unreadable row must not cost the user all the others.
  transactions: z.array(transactionSchema.nullable().catch(null)).nullish(),
});

const errorSchema = z.object({
  code: z.string(),
  msg: z.string(),
  conn_id: z.string().nullish(),
  account_id: z.string().nullish(),
});

/** Versions 1 and 2 of the protocol: a server may answer with either. */
const accountSetSchema = z.object({
  accounts: z.array(accountSchema).max(500),
  errors: z.array(z.string()).nullish(),
  errlist: z.array(errorSchema).nullish(),
  connections: z.array(z.object({ conn_id: z.string(), name: z.string() })).nullish(),
});

export type AccountSet = z.infer<typeof accountSetSchema>;
export type WireAccount = z.infer<typeof accountSchema>;
export type WireTransaction = z.infer<typeof transactionSchema>;

const UNREADABLE = 'The SimpleFIN server sent a reply that could not be read.';

function refusal(status: number, forbidden: string): BankError {
  if (status === 403) return new BankError('needs_reauth', forbidden);
  if (status === 402) return new BankError('error', 'The SimpleFIN server is asking for payment.');
  if (status >= 300 && status < 400) {
    return new BankError('error', 'The SimpleFIN server pointed to another address, which is not followed.');
  }
  return new BankError('error', `The SimpleFIN server answered with error ${status}.`);
}

async function send(url: URL, init: RequestInit, forbidden: string): Promise<string> {
  try {
    const reply = await fetch(url, { ...init, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (reply.status !== 200) {
      await reply.body?.cancel();
      throw refusal(reply.status, forbidden);
    }
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of reply.body ?? []) {
      size += chunk.length;
      if (size > MAX_REPLY_BYTES)
        throw new BankError('error', 'The SimpleFIN server sent too large a reply.');
      chunks.push(chunk);
    }
    return Buffer.concat(chunks).toString();
  } catch (error) {
    // The original error may quote the address, and with it the credentials.
    throw error instanceof BankError
      ? error
      : new BankError('error', 'The SimpleFIN server is not answering.');
  }
}

/** Counts a request against an access URL's daily budget, and throws when that is spent. */
export type SpendRequest = (accessUrl: string) => Promise<void>;

/** Speaks to the servers that the operator named, and to no others. */
export class SimpleFinClient {
  constructor(
    private readonly servers: readonly URL[],
    private readonly spendRequest: SpendRequest,
  ) {}

  /** Trades a setup token, which works once, for an access URL. */
  async claim(token: string): Promise<string> {
    const claimUrl = URL.parse(Buffer.from(token, 'base64').toString().trim());
    if (!claimUrl) throw new BankError('error', 'That is not a SimpleFIN setup token. Copy all of it again.');
    const reply = await send(
      this.trusted(claimUrl, 'That token is for another server.'),
      { method: 'POST' },
      'That token is unknown or was already used. If you did not use it, someone else may have: ' +
        'disable it on the SimpleFIN server, then make a new one.',
    );
    const accessUrl = URL.parse(reply.trim());
    if (!accessUrl) throw new BankError('error', UNREADABLE);
    return this.trusted(accessUrl, 'That token leads to another server.').href;
  }

  async accounts(accessUrl: string, query: Record<string, string>): Promise<AccountSet> {
    const access = this.trusted(
      new URL(accessUrl),
      'This connection is to a server that is no longer in use.',
    );
    const url = new URL(`${access.origin}${access.pathname.replace(/\/$/, '')}/accounts`);
    url.search = new URLSearchParams({ version: '2', ...query }).toString();
    await this.spendRequest(accessUrl);
    const login = Buffer.from(unescape(`${access.username}:${access.password}`)).toString('base64');
    const reply = await send(
      url,
      { headers: { authorization: `Basic ${login}` } },
      'Access was revoked on the SimpleFIN server. Reconnect with a new token.',
    );
    try {
      return accountSetSchema.parse(JSON.parse(reply));
    } catch {
      throw new BankError('error', UNREADABLE);
    }
  }

  private trusted(url: URL, problem: string): URL {
    if (this.servers.some(({ origin, protocol }) => origin === url.origin && protocol === url.protocol)) {
      return url;
    }
    const hosts = this.servers.map(({ host }) => host).join(' or ');
    throw new BankError('needs_reauth', `${problem} Use a token from ${hosts}.`);
  }
}
