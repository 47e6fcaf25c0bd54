import type { ChangesReply, OperationReply, SessionReply } from '@cashflow/core/api/replies';
import type { Category, Ledger, RowKind, Rows, Transaction } from '@cashflow/core/model/rows';
import type { WritableFields } from '@cashflow/core/model/writable';
import { changeAll, type Change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read into replies freely
type Json = any;

export type TransactionDraft = Partial<WritableFields['transaction']> & { id?: string };

export interface TestLedger extends Ledger {
  categories: Category[];
  /** The id of the category with this name. */
  category: (name: string) => string;
}

/** Calls the API over HTTP. `send` returns any reply; the other methods throw unless it succeeded. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  fetch(path: string, init: RequestInit = {}) {
    const session: Record<string, string> = this.token ? { authorization: `Bearer ${this.token}` } : {};
    return fetch(this.url + path, { ...init, headers: { ...session, ...init.headers } });
  }

  async send<T = Json>(method: string, path: string, body?: unknown) {
    const json = { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.fetch(path, { method, ...(body === undefined ? {} : json) });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson ? JSON.parse(text) : text) as T,
    };
  }

  get = <T = Json>(path: string) => this.expectOk<T>('GET', path);
  put = <T = Json>(path: string, body: unknown) => this.expectOk<T>('PUT', path, body);
  post = <T = Json>(path: string, body?: unknown) => this.expectOk<T>('POST', path, body);
  delete = <T = Json>(path: string) => this.expectOk<T>('DELETE', path);

  private async expectOk<T>(method: string, path: string, body?: unknown) {
    const reply = await this.send<T>(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}

export class TestUser extends TestClient {
  readonly id: string;
  readonly email: string;
  declare readonly token: string;

  constructor(
    url: string,
    readonly session: SessionReply,
    private readonly now: () => Date = () => new Date(),
  ) {
    super(url, session.token);
    this.id = session.user.id;
    this.email = session.user.email ?? '';
  }

  /** An operation made now, for `send('POST', '/operations', ...)`. */
  operation(...changes: Change[]) {
    return { id: randomUUID(), at: this.now().getTime(), changes };
  }

  async write(...changes: Change[]) {
    return (await this.post<OperationReply>('/operations', this.operation(...changes))).rows;
  }

  /** "Home" in EUR, with the default categories. */
  async createLedger(fields: Partial<WritableFields['ledger']> = {}): Promise<TestLedger> {
    const ledger = await this.put<Ledger>(`/ledgers/${randomUUID()}`, {
      name: 'Home',
      currency: 'EUR',
      ...fields,
    });
    const { categories } = await this.get<{ categories: Category[] }>(`/ledgers/${ledger.id}/categories`);
    const category = (name: string) => {
      const found = categories.find((candidate) => candidate.name === name);
      if (!found) throw new Error(`No category is called ${name}`);
      return found.id;
    };
    return { ...ledger, categories, category };
  }

  /** Expenses of 10.00 dated today in UTC, unless they say otherwise. Returns them in the order given. */
  async addTransactions(ledgerId: string, drafts: TransactionDraft[]) {
    const date = this.now().toISOString().slice(0, 10);
    const base = { amountMinor: 1000, type: 'expense', date } as const;
    const rows = drafts.map((draft) => ({ id: randomUUID(), ...base, ...draft }));
    const saved = new Map<string, Transaction>();
    for (let start = 0; start < rows.length; start += 10_000) {
      const reply = await this.write(changeAll('transaction', ledgerId, rows.slice(start, start + 10_000)));
      for (const row of reply.transaction ?? []) saved.set(row.id, row);
    }
    return rows.map(({ id }) => saved.get(id) as Transaction);
  }

  async addTransaction(ledgerId: string, draft: TransactionDraft = {}) {
    return (await this.addTransactions(ledgerId, [draft]))[0] as Transaction;
  }

  /** Every row of one kind that a new device would get, deleted ones included. */
  async rows<K extends RowKind>(ledgerId: string, kind: K) {
    const byId = new Map<string, Rows[K]>();
    for (let since = '', hasMore = true; hasMore;) {
      const page = await this.get<ChangesReply>(`/ledgers/${ledgerId}/changes?since=${since}`);
      for (const row of (page.rows[kind] ?? []) as Rows[K][]) byId.set(row.id, row);
      ({ cursor: since, hasMore } = page);
    }
    return [...byId.values()];
  }
}
