import type { BankSyncReply } from '@cashflow/core/banks/replies';
import type { Ledger } from '@cashflow/core/model/rows';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { importRows } from '../imports/importRows';
import { saveAccounts } from './accounts';
import { refuseIfPaused, requireConnection, type LiveConnection } from './connections';
import { recordNetWorth } from './netWorth';
import { BankError } from './provider';
import { providersOf } from './providers';
import { readFeed, type Feed } from './readFeed';
import { nextSyncAfter } from './schedule';
import { openState } from './sealedState';
import { feeds } from './tables';

export type SyncedLedger = Pick<Ledger, 'id' | 'currency' | 'timeZone'>;

interface Download extends Feed {
  linkId: string;
  cursorScope: string;
}

async function download(
  services: Services,
  ledger: SyncedLedger,
  connection: LiveConnection,
): Promise<Download> {
  const provider = providersOf(services).find(({ id }) => id === connection.provider);
  if (!provider) throw new BankError('error', 'This bank feed is turned off on the server.');
  const state = await openState(services, provider, connection.feed.state);
  if (!state)
    throw new BankError('needs_reauth', 'The server’s key has changed, so this bank must be reconnected.');

  // Under another currency other accounts belong to the ledger, and their past rows are wanted.
  const cursorScope = `${state.linkId} ${ledger.currency}`;
  const cursor = connection.feed.cursorScope === cursorScope ? connection.feed.cursor : null;
  const feed = await readFeed(provider, state, cursor, { now: services.now(), timeZone: ledger.timeZone });
  return { ...feed, linkId: state.linkId, cursorScope };
}

async function store(write: LedgerWrite, connection: LiveConnection, feed: Download): Promise<number> {
  const ids = await saveAccounts(write, connection, feed);
  for (const { id, currency } of feed.accounts) if (currency !== write.ledger.currency) ids.delete(id);
  const inLedger = <T extends { accountId: string }>(items: readonly T[]): T[] =>
    items.flatMap((item) => {
      const accountId = ids.get(item.accountId);
      return accountId ? { ...item, accountId } : [];
    });

  const { linkId, cursor, cursorScope } = feed;
  const { added } = await importRows(write, {
    origin: { kind: 'feed', linkId, removed: inLedger(feed.removed), listings: inLedger(feed.listings) },
    rows: inLedger(feed.rows),
    createdBy: write.ledger.ownerId,
  });
  await recordNetWorth(write);
  await write.tx.update(feeds).set({ cursor, cursorScope }).where(eq(feeds.connectionId, connection.id));
  return added;
}

/** Records an attempt, with the feed if one was read. Null when something else wrote the connection first. */
function settle(
  services: Services,
  ledger: SyncedLedger,
  connection: LiveConnection,
  { feed, problem = feed?.problem }: { feed?: Download; problem?: BankError },
): Promise<BankSyncReply | null> {
  return writeLedger(services, { ledgerId: ledger.id }, async (write) => {
    refuseIfPaused(write.ledger);
    if (write.ledger.currency !== ledger.currency) return null;
    const { version, failures: before } = connection.feed;
    // Asking again sooner helps neither a bank that answered nor one that wants a sign-in.
    const failures = !feed && problem?.status === 'error' ? before + 1 : 0;
    const claimed = await write.tx
      .update(feeds)
      .set({ version: version + 1, failures, nextSyncAt: nextSyncAfter(write.now, failures) })
      .where(and(eq(feeds.connectionId, connection.id), eq(feeds.version, version)))
      .returning({ id: feeds.connectionId });
    if (claimed.length === 0) return null;

    const added = feed ? await store(write, connection, feed) : 0;
    const outcome = { status: problem?.status ?? 'active', statusMessage: problem?.message ?? null } as const;
    const lastSyncAt = feed && write.now.toISOString();
    await write.put('connection', [{ id: connection.id, ...outcome, lastSyncAt }]);
    return { added, ...outcome };
  });
}

function problemOf({ log }: Services, err: unknown): BankError {
  if (err instanceof BankError) return err;
  log.error({ err }, 'A bank sync failed');
  return new BankError('error', 'The sync could not be finished.');
}

/** Reads the bank outside any transaction, then stores all of it in one. A failure changes only the status. */
export async function syncConnection(
  services: Services,
  ledger: SyncedLedger,
  connectionId: string,
): Promise<BankSyncReply> {
  const connection = await requireConnection(services.db, connectionId, ledger.id);
  let reply: BankSyncReply | null;
  try {
    reply = await settle(services, ledger, connection, {
      feed: await download(services, ledger, connection),
    });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    reply = await settle(services, ledger, connection, { problem: problemOf(services, error) });
  }
  if (reply) return reply;
  const { status, statusMessage } = await requireConnection(services.db, connectionId);
  return { added: 0, status, statusMessage };
}
