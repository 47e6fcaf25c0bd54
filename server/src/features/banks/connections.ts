import type { Ledger } from '@cashflow/core/model/rows';
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { conflict, needsPro, notFound } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { accounts, connections } from '../accounts/tables';
import { forgetTransactions, withdrawTransactions } from '../imports/removal';
import { transactions } from '../transactions/tables';
import { recordNetWorth } from './netWorth';
import type { BankProvider, LinkState } from './provider';
import { openState, sealState } from './sealedState';
import { feeds, linkSessions } from './tables';

const MAX_CONNECTIONS_PER_LEDGER = 20;

export type LiveConnection = typeof connections.$inferSelect & { feed: typeof feeds.$inferSelect };

function liveConnections(tx: Db, where: SQL | undefined): Promise<LiveConnection[]> {
  return tx
    .select({ ...getTableColumns(connections), feed: feeds })
    .from(connections)
    .innerJoin(feeds, eq(feeds.connectionId, connections.id))
    .where(where);
}

export async function requireConnection(tx: Db, id: string, ledgerId?: string): Promise<LiveConnection> {
  const [connection] = await liveConnections(tx, eq(connections.id, id));
  if (!connection || (ledgerId && connection.ledgerId !== ledgerId)) throw notFound('bank connection');
  return connection;
}

export function refuseIfPaused(ledger: Pick<Ledger, 'ownerIsPro' | 'archivedAt' | 'deletedAt'>): void {
  if (ledger.deletedAt) throw notFound('ledger');
  if (!ledger.ownerIsPro) throw needsPro('Bank sync needs Pro.');
  if (ledger.archivedAt) throw conflict('Bank sync is paused while the ledger is archived.');
}

/** The connection that a new link repeats, if any. */
async function sameLogin(
  write: LedgerWrite,
  provider: BankProvider,
  state: LinkState,
): Promise<string | undefined> {
  const live = await liveConnections(write.tx, eq(connections.ledgerId, write.ledger.id));
  for (const connection of live.filter((candidate) => candidate.provider === provider.id)) {
    const held = await openState(write.services, provider, connection.feed.state);
    if (held && provider.isSameLogin(held, state)) return connection.id;
  }
  if (live.length < MAX_CONNECTIONS_PER_LEDGER) return undefined;
  throw conflict(`A ledger can have at most ${MAX_CONNECTIONS_PER_LEDGER} bank connections.`);
}

/** Creates or updates a connection, and makes its sync due. */
export async function saveConnection(
  write: LedgerWrite,
  provider: BankProvider,
  state: LinkState,
  connectionId?: string | null,
): Promise<string> {
  const existingId = connectionId
    ? (await requireConnection(write.tx, connectionId, write.ledger.id)).id
    : await sameLogin(write, provider, state);
  const id = existingId ?? randomUUID();
  const named = { id, provider: provider.id, institutionName: state.institutionName };
  await write.put('connection', [existingId ? named : { ...named, status: 'active' }]);

  const feed = {
    state: await sealState(write.services, provider, state),
    nextSyncAt: write.now.toISOString(),
  };
  await write.tx
    .insert(feeds)
    .values({ connectionId: id, ...feed })
    .onConflictDoUpdate({
      target: feeds.connectionId,
      set: { ...feed, failures: 0, version: sql`${feeds.version} + 1` },
    });
  return id;
}

/** Erases the credentials. Its accounts are remembered, so that linking again imports nothing twice. */
export async function disconnect(write: LedgerWrite, id: string, removeTransactions: boolean): Promise<void> {
  const { tx, ledger } = write;
  const now = write.now.toISOString();
  await tx.delete(feeds).where(eq(feeds.connectionId, id));
  await tx.delete(linkSessions).where(eq(linkSessions.connectionId, id));
  await write.put('connection', [{ id, status: 'disconnected', statusMessage: null }]);

  const ofConnection = and(eq(accounts.ledgerId, ledger.id), eq(accounts.connectionId, id));
  const accountIds = (await tx.select({ id: accounts.id }).from(accounts).where(ofConnection)).map(
    (a) => a.id,
  );
  const fed = and(isNotNull(transactions.linkId), isAnyOf(transactions.bankAccountId, accountIds));
  await withdrawTransactions(write, and(fed, eq(transactions.bankState, 'pending')));
  if (removeTransactions) {
    // What a statement file brought before the feed listed it goes back to being the file's.
    await write.update('transaction', { linkId: null }, and(fed, isNotNull(transactions.batchId)));
    await forgetTransactions(write, fed);
  }
  await write.update(
    'account',
    { balanceMinor: null, ...(removeTransactions && { deletedAt: now }) },
    ofConnection,
  );

  if ((await liveConnections(tx, eq(connections.ledgerId, ledger.id))).length > 0)
    await recordNetWorth(write);
  else if (removeTransactions) await write.update('netWorthSnapshot', { deletedAt: now });
}
