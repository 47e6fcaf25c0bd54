import type { User } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/sync/operations';
import type { Connection } from '@/lib/db/connection';
import { LocalCopy } from './localCopy';
import { openQueueStore, type KeyValueStorage } from './queue';
import { Replica } from './replica';
import { serverNote } from './serverNote';
import { describeCopy } from './state';

// A server that lost its database gives the same person a new account, with a new id. The copy and the queue that
// the device kept under the old id can then be handed over to the new one, whose first sync uploads them.

interface Stores {
  connection: Connection;
  storage: KeyValueStorage;
}

export interface KeptCopy {
  ledgers: { id: string; name: string; isOwn: boolean; transactions: number }[];
  waiting: number;
}

/** What the device holds for an account that the server does not know. Undefined when that is nothing. */
export async function keptCopyOf(
  { connection, storage }: Stores,
  former: User,
): Promise<KeptCopy | undefined> {
  // Opening it under another name would erase it.
  if (!(await Replica.load(connection, former)).storedUser) return undefined;
  const { replica, queue } = await LocalCopy.open(connection, openQueueStore(storage, former.id), former);
  const ledgers = [];
  for (const { id, name, role } of describeCopy(replica).ledgers)
    ledgers.push({ id, name, isOwn: role === 'owner', transactions: await replica.countTransactions(id) });
  return ledgers.length + queue.length > 0 ? { ledgers, waiting: queue.length } : undefined;
}

/** If the app is closed halfway, running this again completes it. */
export async function handOverCopy({ connection, storage }: Stores, former: User, user: User): Promise<void> {
  const [from, to] = [openQueueStore(storage, former.id), openQueueStore(storage, user.id)];
  const [moving, waiting] = [(await from.load()).queue, (await to.load()).queue];
  const asNewUser = (change: Change): Change =>
    change.kind === 'user'
      ? { ...change, rows: change.rows.map((row) => ({ ...row, id: user.id })) }
      : change;
  let place = waiting.at(-1)?.place ?? 0;
  for (const { operation, about } of moving) {
    if (waiting.some((queued) => queued.operation.id === operation.id)) continue;
    const changes = operation.changes.map(asNewUser);
    await to.add({ place: ++place, operation: { ...operation, changes }, about, refusal: null });
  }
  // What the old server refused stays refused: it changes nothing until the user retries it.
  for (const queued of (await to.load()).queue) {
    const refusal = moving.find(({ operation }) => operation.id === queued.operation.id)?.refusal;
    if (refusal) await to.saveRefusal({ ...queued, refusal });
  }

  const replica = await Replica.load(connection, former);
  if (!replica.storedUser) return;
  await replica.renameUser(user, [
    serverNote({ ...replica.server, restores: null, formerUserId: former.id }),
  ]);
}
