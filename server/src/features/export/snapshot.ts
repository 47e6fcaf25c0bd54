import { budgetFields } from '@cashflow/core/budgets/fields';
import { budgetTimelines } from '@cashflow/core/budgets/timeline';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { listNameOf, type ListName } from '@cashflow/core/export/formats';
import { RECORD_KINDS } from '@cashflow/core/model/allKinds';
import type { Ledger, RecordKind, RecordRows } from '@cashflow/core/model/rows';
import { eq, isNull, sql } from 'drizzle-orm';
import { forClient, ledgersOf, requireLedger } from '../../platform/access/ledgerAccess';
import { ledgers as ledgerTable, memberships } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { actAsServer, readAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import type { Services } from '../../platform/services';
import { tables, type SyncedTable } from '../../writes/kinds';
import { readRows } from '../../writes/readRows';
import { readUser } from '../auth/users';
import { invites } from '../sharing/tables';
import { transactionIdsWhere } from '../transactions/ids';
import { transactions } from '../transactions/tables';

type Live<T> = Omit<T, 'stamps' | 'deletedAt'>;

type RecordLists = { [K in RecordKind as ListName<K>]: Live<RecordRows[K]>[] };

/** Everything but the transactions, which are too many to hold, as it was at one moment. */
export interface Snapshot {
  userId: string;
  exportedAt: string;
  user: object;
  lists: {
    ledgers: Live<Omit<Ledger, 'memberNames'>>[];
    members: object[];
    /** Only for the user's own ledgers. */
    invites: object[];
  } & RecordLists;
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

export function takeSnapshot(services: Services, userId: string, onlyLedgerId?: string): Promise<Snapshot> {
  const now = services.now();
  return readAsUser(services, userId, async (tx) => {
    const chosen = onlyLedgerId
      ? [await requireLedger(services, tx, { ledgerId: onlyLedgerId, userId, need: 'read' })]
      : await ledgersOf(services, tx, userId, isNull(ledgerTable.deletedAt));
    const ledgers = chosen.map(forClient);
    const ledgerIds = ledgers.map(({ id }) => id);
    const all = <K extends RecordKind>(kind: K): Promise<RecordRows[K][]> => {
      const { ledgerId, id }: SyncedTable = tables[kind];
      return readRows(tx, kind, isAnyOf(ledgerId, ledgerIds), sql`${ledgerId}, ${id}`) as Promise<
        RecordRows[K][]
      >;
    };
    const live = <T extends { deletedAt: string | null }>(rows: T[]): Live<T>[] =>
      rows.filter(({ deletedAt }) => !deletedAt).map(forExport);

    const stored = {} as { [K in RecordKind]: RecordRows[K][] };
    for (const kind of RECORD_KINDS) Object.assign(stored, { [kind]: await all(kind) });
    const { category: categories, budget: budgets, budgetRevision: revisions } = stored;
    const timelines = new Map(
      budgetTimelines({ budgets, revisions, categories }).map((one) => [one.id, one]),
    );
    const todays = new Map(ledgers.map(({ id, timeZone }) => [id, dateInZone(now, timeZone)]));
    const records = {
      ...(Object.fromEntries(
        RECORD_KINDS.map((kind) => [listNameOf(kind), live<RecordRows[RecordKind]>(stored[kind])]),
      ) as RecordLists),
      budgets: live(budgets).flatMap((budget) => {
        const timeline = timelines.get(budget.id);
        return timeline
          ? {
              ...budget,
              category: categories.find(({ id }) => id === timeline.categoryId)?.name ?? null,
              ...budgetFields(timeline, todays.get(budget.ledgerId) as CalendarDate),
            }
          : [];
      }),
      budgetRevisions: live(revisions).filter(({ budgetId }) => timelines.has(budgetId)),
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
        ledgers: ledgers.map(({ memberNames, ...ledger }) => forExport(ledger)),
        members,
        invites: await invitesTo(tx, owned, now),
        ...records,
      },
      transactionIds: idsByLedger.flat(),
    };
  });
}
