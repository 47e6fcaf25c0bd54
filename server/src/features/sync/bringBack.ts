import { idField } from '@cashflow/core/model/fields';
import type { BringBackReply } from '@cashflow/core/sharing/members';
import { MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { checkAccess, ledgersOf, requireLedger } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { lockUser } from '../../writes/applyChanges';
import { beginWrite, type LedgerWrite } from '../../writes/ledgerWrite';
import { transactions } from '../transactions/tables';
import { MAX_HOPS, partFromCopies } from './moves';

interface Request {
  userId: string;
  ledgerId: string;
  ids: string[];
}

/** A row that was moved out, and the live row that it has become, if there is one. */
interface Departure {
  id: string;
  copy?: { id: string; ledgerId: string };
}

async function departuresAmong(tx: Db, { ledgerId, ids }: Request): Promise<Departure[]> {
  const { id, movedToId, deletedAt, movedBy } = transactions;
  const moved = await tx
    .select({ id, movedToId })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledgerId), isAnyOf(id, ids), isNotNull(movedBy)));
  const departures = moved.map((row): Departure => ({ id: row.id }));
  let sought = new Map(moved.map((row, place) => [row.movedToId as string, departures[place] as Departure]));
  for (let hop = 0; sought.size > 0 && hop < MAX_HOPS; hop++) {
    const copies = await tx
      .select({ id, movedToId, deletedAt, ledgerId: transactions.ledgerId })
      .from(transactions)
      .where(isAnyOf(id, [...sought.keys()]));
    const further = new Map<string, Departure>();
    for (const copy of copies) {
      const departure = sought.get(copy.id) as Departure;
      if (!copy.deletedAt) departure.copy = copy;
      else if (copy.movedToId) further.set(copy.movedToId, departure);
    }
    sought = further;
  }
  return departures;
}

/** A copy goes if the owner may write to its ledger. Any other is someone else's, and stays as it is. */
async function bringBack(services: Services, tx: Db, request: Request): Promise<BringBackReply> {
  const { userId, ledgerId } = request;
  checkAccess(await requireLedger(services, tx, { ledgerId, userId, need: 'own' }), 'write');
  await lockUser(tx, userId);
  const holders = new Set((await departuresAmong(tx, request)).map(({ copy }) => copy?.ledgerId));
  const reachable = (await ledgersOf(services, tx, userId, isNull(ledgers.deletedAt)))
    .filter(({ id, role, locked }) => id === ledgerId || (holders.has(id) && role !== 'viewer' && !locked))
    .map(({ id }) => id);
  const writes = new Map<string, LedgerWrite>();
  // Ledgers are locked in the order of their ids, as everywhere.
  for (const id of reachable.sort()) writes.set(id, await beginWrite(services, tx, { ledgerId: id, userId }));
  const home = writes.get(ledgerId) as LedgerWrite;

  // Read again, now that nobody can move them.
  const departures = await departuresAmong(tx, request);
  const away = departures.filter(({ copy }) => copy?.ledgerId !== ledgerId);
  const alreadyBack = departures.filter(({ copy }) => copy?.ledgerId === ledgerId).map(({ id }) => id);
  await home.update('transaction', { movedBy: null }, isAnyOf(transactions.id, alreadyBack));
  await home.put(
    'transaction',
    away.map(({ id }) => ({ id, deletedAt: null })),
  );
  for (const [holderId, write] of writes) {
    const deletedAt = write.now.toISOString();
    const copies = away.flatMap(({ id, copy }) =>
      copy?.ledgerId === holderId ? { id: copy.id, deletedAt, movedToId: id } : [],
    );
    await write.put('transaction', copies);
  }
  const parted = new Set(away.flatMap(({ id, copy }) => (copy && !writes.has(copy.ledgerId) ? id : [])));
  partFromCopies(home, parted);
  for (const write of writes.values()) await write.finish();
  return { restored: away.length, copiesLeft: parted.size };
}

export function addBringBackRoute(api: Api, services: Services): void {
  api.post(
    '/ledgers/:id/bring-back',
    {
      bodyLimit: 64 * MAX_TRANSACTIONS_PER_ACTION,
      schema: {
        summary: 'For the owner: restore transactions that were moved to another ledger',
        params: idParams,
        body: z.object({ ids: z.array(idField).min(1).max(MAX_TRANSACTIONS_PER_ACTION) }),
      },
    },
    ({ userId, params, body }) =>
      services.db.transaction((tx) =>
        bringBack(services, tx, { userId, ledgerId: params.id, ids: body.ids }),
      ),
  );
}
