import { budgetFields } from '@cashflow/core/budgets/fields';
import { budgetTimelines } from '@cashflow/core/budgets/timeline';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Ledger, RecordKind, RecordRows } from '@cashflow/core/model/rows';
import { eq, isNull, sql } from 'drizzle-orm';
import { users } from '../auth/tables';
import { readUser } from '../auth/users';
import type { Db } from '../../platform/db/database';
import { actAsServer, readAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import { forClient, ledgersOf } from '../ledgers/access';
import { ledgers as ledgerTable, memberships } from '../ledgers/tables';
import type { Services } from '../../services';
import { invites } from '../sharing/tables';
import { transactionIdsWhere } from '../transactions/ids';
import { transactions } from '../transactions/tables';
import { tables, type SyncedTable } from '../../writes/kinds';
import { readRows } from '../../writes/readRows';

type Live<T> = Omit<T, 'stamps' | 'deletedAt'>;

/** Everything but the transactions, which are too many to hold, as it was at one moment. */
export interface Snapshot {
  userId: string;
  exportedAt: string;
  user: object;
  lists: {
    ledgers: Live<Ledger>[];
    members: object[];
    /** Only for the user's own ledgers. */
    invites: object[];
    categories: Live<RecordRows['category']>[];
    tags: Live<RecordRows['tag']>[];
    budgets: object[];
    budgetRevisions: object[];
    budgetAlerts: object[];
    rules: Live<RecordRows['rule']>[];
    merchantChoices: object[];
    connections: object[];
    accounts: Live<RecordRows['account']>[];
    netWorthSnapshots: object[];
  };
  /** By ledger, oldest first. */
  transactionIds: string[];
}

const forExport = <T extends object>(row: T): Live<T> => {
  const { stamps, deletedAt, ...fields } = row as T & { stamps?: unknown; deletedAt?: unknown };
  return fields as Live<T>;
};

async function invitesTo(tx: Db, owned: Ledger[], now: Date): Promise<object[]> {
  const sent = await tx
    .select()
    .from(invites)
    .where(
      isAnyOf(
        invites.ledgerId,
        owned.map(({ id }) => id),
      ),
    );
  return sent.map(({ id, ledgerId, email, role, status, expiresAt }) => {
    const hasExpired = status === 'pending' && expiresAt <= now.toISOString();
    return { id, ledgerId, email, role, status: hasExpired ? 'expired' : status, expiresAt };
  });
}

export function takeSnapshot(services: Services, userId: string): Promise<Snapshot> {
  const now = services.now();
  return readAsUser(services, userId, async (tx) => {
    const ledgers = (await ledgersOf(services, tx, userId, isNull(ledgerTable.deletedAt))).map(forClient);
    const ledgerIds = ledgers.map(({ id }) => id);
    const all = <K extends RecordKind>(kind: K): Promise<RecordRows[K][]> => {
      const { ledgerId, id }: SyncedTable = tables[kind];
      return readRows(tx, kind, isAnyOf(ledgerId, ledgerIds), sql`${ledgerId}, ${id}`) as Promise<
        RecordRows[K][]
      >;
    };
    const live = <T extends { deletedAt: string | null }>(rows: T[]): Live<T>[] =>
      rows.filter(({ deletedAt }) => !deletedAt).map(forExport);

    const [categories, budgets, revisions] = [
      await all('category'),
      await all('budget'),
      await all('budgetRevision'),
    ];
    const timelines = budgetTimelines({ budgets, revisions, categories });
    const records = {
      categories: live(categories),
      tags: live(await all('tag')),
      budgets: ledgers.flatMap(({ id, timeZone }) =>
        timelines
          .filter((budget) => budget.ledgerId === id)
          .map((budget) => ({
            id: budget.id,
            ledgerId: id,
            ...budgetFields(budget, dateInZone(now, timeZone)),
          })),
      ),
      budgetRevisions: live(revisions).filter(({ budgetId }) => timelines.some(({ id }) => id === budgetId)),
      budgetAlerts: live(await all('budgetAlert')),
      rules: live(await all('rule')),
      merchantChoices: live(await all('merchantChoice')),
      connections: live(await all('connection')),
      accounts: live(await all('account')),
      netWorthSnapshots: live(await all('netWorthSnapshot')),
    };
    const idsByLedger: string[][] = [];
    for (const ledgerId of ledgerIds)
      idsByLedger.push(
        await transactionIdsWhere(tx, ledgerId, isNull(transactions.deletedAt), sql`date, id`),
      );

    // Row-level security hides invites and other members' names.
    await actAsServer(tx);
    const { ledgerId, role, joinedAt } = memberships;
    const members = await tx
      .select({ ledgerId, userId: users.id, displayName: users.displayName, role, joinedAt })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isAnyOf(ledgerId, ledgerIds));

    const owned = ledgers.filter(({ role }) => role === 'owner');
    return {
      userId,
      exportedAt: now.toISOString(),
      user: forExport(await readUser(services, tx, userId)),
      lists: {
        ledgers: ledgers.map(forExport),
        members,
        invites: await invitesTo(tx, owned, now),
        ...records,
      },
      transactionIds: idsByLedger.flat(),
    };
  });
}
