import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, type PgPolicy } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { planned } from './planned';

/**
 * The role that requests run as. Every database has it and its owner may assume it, so a hosted
 * PostgreSQL needs no CREATE ROLE. It owns no table, so row-level security binds it.
 */
const USER_ROLE = 'pg_database_owner';

// These read the functions in migrations/0000_access.sql, once a statement and not once a row.
export const isActingUser = (column: string): SQL => sql.raw(`"${column}" = (select acting_user())`);
export const inReadableLedger = sql.raw(`"ledgerId" in (select readable_ledgers())`);
const inWritableLedger = sql.raw(`"ledgerId" in (select writable_ledgers())`);

export function allow(command: 'select' | 'insert' | 'update', condition: SQL): PgPolicy {
  const clause = command === 'insert' ? { withCheck: condition } : { using: condition };
  return pgPolicy(`may_${command}`, { to: USER_ROLE, for: command, ...clause });
}

/** Row-level security for a table with a `ledgerId`. Its members read it; nobody deletes from it. */
export function ledgerPolicies(writtenBy: 'editors' | 'server'): PgPolicy[] {
  const read = allow('select', inReadableLedger);
  if (writtenBy === 'server') return [read];
  return [read, allow('insert', inWritableLedger), allow('update', inWritableLedger)];
}

/** Keeps users from seeing the rows of a bulk write until it is published. See `writeLedgerInBulk`. */
export function hideDrafts(): PgPolicy {
  const using = sql.raw(`("ledgerId", seq) not in (select id, seq + 1 from ledgers where "hasDraft")`);
  return pgPolicy('hide_drafts', { as: 'restrictive', to: USER_ROLE, for: 'select', using });
}

const setUser = planned<{ userId: string; now: string }>(
  ({ userId, now }) => sql`select set_config('role', ${USER_ROLE}, true),
    set_config('cashflow.user', ${userId}, true), set_config('cashflow.now', ${now}, true)`,
);

/** From here to the end of the transaction, or to `actAsServer`, the database enforces this user's access. */
export async function actAsUser(tx: Db, userId: string, now: Date): Promise<void> {
  await setUser(tx, { userId, now: now.toISOString() });
}

export async function actAsServer(tx: Db): Promise<void> {
  await tx.execute(sql`set local role none`);
}

/** Reads one consistent snapshot, of only what the user may see. */
export function readAsUser<T>(
  { db, now }: { db: Db; now: () => Date },
  userId: string,
  read: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction(
    async (tx) => {
      await actAsUser(tx, userId, now());
      return read(tx);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
