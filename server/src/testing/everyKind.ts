import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { change } from '@cashflow/core/sync/operations';
import { getTableName, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { listTables } from '../features/backup/catalogue';
import type { Db } from '../platform/db/database';
import { tables } from '../writes/kinds';
import { writeLedger } from '../writes/ledgerWrite';
import type { TestUser } from './client';
import type { TestServer } from './server';

/** A ledger with a row of every kind. All of its text holds `word`. */
export async function seedEveryKind(server: TestServer, owner: TestUser, word: string) {
  const ledger = await owner.createLedger({ name: word });
  const ids = Object.fromEntries(Object.keys(tables).map((kind) => [kind, randomUUID() as string])) as Record<
    LedgerKind,
    string
  >;
  const now = server.services.now();
  const date = '2025-03-01';
  const categoryId = ids.category;
  const transaction = {
    amountMinor: 1250,
    type: 'expense' as const,
    categoryId,
    note: word,
    tagIds: [ids.tag],
  };
  const budget = newBudgetChanges(
    {
      id: ids.budget,
      ledgerId: ledger.id,
      categoryId,
      limitMinor: 10_000,
      period: 'monthly',
      anchorDate: date,
    },
    { today: date, now: now.toISOString() },
  );
  ids.budgetRevision = budget.find(({ kind }) => kind === 'budgetRevision')!.rows[0]!.id;

  await owner.write(
    change('category', ledger.id, { id: categoryId, name: word, kind: 'expense' }),
    change('tag', ledger.id, { id: ids.tag, name: word }),
    change('transaction', ledger.id, { id: ids.transaction, ...transaction, date }),
    change('rule', ledger.id, {
      id: ids.rule,
      ...transaction,
      frequency: 'monthly',
      nextRun: '2099-01-01',
      anchorDay: 1,
    }),
    change('merchantChoice', ledger.id, {
      id: ids.merchantChoice,
      merchantKey: word,
      name: word,
      categoryId,
    }),
    ...budget,
  );
  await writeLedger(server.services, { ledgerId: ledger.id }, async (write) => {
    const time = now.toISOString();
    await write.add('connection', [
      { id: ids.connection, provider: 'sandbox', institutionName: word, status: 'disconnected' },
    ]);
    await write.add('account', [
      {
        id: ids.account,
        connectionId: ids.connection,
        name: word,
        kind: 'depository',
        currency: 'EUR',
        balanceMinor: 50_000,
        updatedAt: time,
      },
    ]);
    await write.add('netWorthSnapshot', [
      { id: ids.netWorthSnapshot, date, assetsMinor: 50_000, liabilitiesMinor: 0 },
    ]);
    await write.add('budgetAlert', [
      {
        id: ids.budgetAlert,
        budgetId: ids.budget,
        periodStart: date,
        periodEnd: '2025-03-31',
        spentMinor: 8_500,
        limitMinor: 10_000,
        recipientIds: [owner.id],
        sentAt: time,
      },
    ]);
  });
  await server.drainJobs();
  return { ledger, ids };
}

export const syncedTableNames = Object.values(tables).map((table) => getTableName(table));

/** Every row of every table, or with `ledgerId` only that ledger's, in a fixed order. */
export async function dumpTables(db: Db, ledgerId?: string) {
  const dump: Record<string, Record<string, unknown>[]> = {};
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    for (const { name, columns } of await listTables(tx)) {
      const key = name === 'ledgers' ? 'id' : 'ledgerId';
      if (ledgerId && !columns.includes(key)) continue;
      const { rows } = await tx.execute<{ row: Record<string, unknown> }>(sql`
        select to_jsonb(stored) as row from ${sql.identifier(name)} stored
        ${ledgerId ? sql`where ${sql.identifier(key)} = ${ledgerId}` : undefined}
        order by to_jsonb(stored)::text collate "C"`);
      dump[name] = rows.map(({ row }) => row);
    }
  });
  return dump;
}
