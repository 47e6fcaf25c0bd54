import type { StatementPreview, StatementResult } from '@cashflow/core/statements/replies';
import { linesOf } from '@cashflow/core/transactions/counting';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { readFileSync } from 'node:fs';
import type { TestUser } from '../../../testing/client';

type Query = Record<string, string>;

export const csv = (...rows: string[]): string => ['Date,Description,Amount', ...rows].join('\n');

export const householdFile = (name: string): Buffer =>
  readFileSync(new URL(`../../../../fixtures/household/${name}`, import.meta.url));

/** A new ledger in pounds, with ways to import into it and to read what counts. */
export async function importingLedger(user: TestUser, fields: Parameters<TestUser['createLedger']>[0] = {}) {
  const ledger = await user.createLedger({ currency: 'GBP', ...fields });
  const path = `/ledgers/${ledger.id}/statements`;
  async function post<T>(suffix: string, file: string | Buffer, query: Query): Promise<T> {
    const response = await user.fetch(`${path}${suffix}?${new URLSearchParams(query)}`, {
      method: 'POST',
      body: file,
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as T;
  }
  const rows = async () =>
    (await user.rows(ledger.id, 'transaction'))
      .filter(({ deletedAt }) => !deletedAt)
      .sort((a, b) => a.date.localeCompare(b.date) || a.type.localeCompare(b.type));
  const send = (file: string | Buffer, query: Query = {}) => post<StatementResult>('', file, query);

  return {
    ledger,
    rows,
    send,
    preview: (file: string | Buffer, query: Query = {}) => post<StatementPreview>('/preview', file, query),
    /** Imports signed rows into the account of this name. */
    into: (accountName: string, ...lines: string[]) =>
      send(csv(...lines), { accountName, spending: 'negative' }),
    undo: (id: string | null) => user.post<{ removed: number }>(`${path}/${id}/undo`),
    accounts: async () => (await user.get(`/ledgers/${ledger.id}/accounts`)).accounts,
    /** Income and expense, in whole units, of the dates that start with `period`. */
    async totals(period = '') {
      const categories = new Map((await user.rows(ledger.id, 'category')).map((one) => [one.id, one]));
      const lines = (await rows())
        .filter(({ date }) => date.startsWith(period))
        .flatMap((row) => linesOf(row, (id) => categories.get(id ?? '')));
      const { incomeMinor, expenseMinor } = cashflowOf(lines);
      return { income: incomeMinor / 100, expense: expenseMinor / 100 };
    },
  };
}
