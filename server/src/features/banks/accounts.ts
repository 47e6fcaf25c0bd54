import { and, eq, getTableColumns, isNull, or } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import { accounts, connections } from '../accounts/tables';
import type { LiveConnection } from './connections';
import type { Feed } from './readFeed';

/** Stores a feed's accounts, and gives the ledger's id for each of the provider's. */
export async function saveAccounts(
  write: LedgerWrite,
  connection: LiveConnection,
  feed: Feed,
): Promise<Map<string, string>> {
  const wasDisconnected = and(
    eq(connections.status, 'disconnected'),
    eq(connections.provider, connection.provider),
  );
  const unclaimed = new Set(
    await write.tx
      .select(getTableColumns(accounts))
      .from(accounts)
      .innerJoin(connections, eq(connections.id, accounts.connectionId))
      .where(
        and(eq(accounts.ledgerId, write.ledger.id), or(eq(connections.id, connection.id), wasDisconnected)),
      )
      .orderBy(isNull(accounts.balanceMinor)),
  );

  // An id is only sure within its own connection: another bank may well number its accounts alike.
  const ids = new Map<string, string>();
  for (const [byRef, byFingerprint] of [
    [true, true],
    [true, false],
    [false, true],
  ]) {
    for (const account of feed.accounts.filter(({ id }) => !ids.has(id))) {
      const known = [...unclaimed].find(
        ({ providerRef, fingerprint, connectionId }) =>
          (!byRef || providerRef === account.id) &&
          (byFingerprint ? fingerprint === account.fingerprint : connectionId === connection.id),
      );
      if (known && unclaimed.delete(known)) ids.set(account.id, known.id);
    }
  }

  const patches = feed.accounts.map(({ id: providerRef, ...account }): Patch<'account'> => {
    const id = ids.get(providerRef) ?? randomUUID();
    ids.set(providerRef, id);
    const updatedAt = account.updatedAt ?? write.now.toISOString();
    return { ...account, id, providerRef, connectionId: connection.id, updatedAt, deletedAt: null };
  });
  // A complete reply that leaves an account out says that it is closed.
  const closed = feed.problem ? [] : [...unclaimed].filter(({ balanceMinor }) => balanceMinor !== null);
  await write.put('account', [...patches, ...closed.map(({ id }) => ({ id, balanceMinor: null }))]);
  return ids;
}
