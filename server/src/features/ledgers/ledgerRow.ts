import { MAX_LEDGERS_PER_USER } from '@cashflow/core/model/kinds/user';
import { mayAddLedger } from '@cashflow/core/plans/limits';
import { firstVersion, mergeFields } from '@cashflow/core/sync/merge';
import type { RowPatch } from '@cashflow/core/sync/operations';
import { relabelRow } from '@cashflow/core/sync/relabel';
import { and, eq, isNull, max } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { checkAccess, type OpenLedger } from '../../platform/access/ledgerAccess';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { actAsServer, actAsUser } from '../../platform/db/security';
import { conflict, needsPro, notFound } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { requireFields } from '../../writes/edits';
import { beginWrite } from '../../writes/ledgerWrite';
import { type Author, becameDeleted, becameLive } from '../../writes/types';
import { readUser } from '../auth/users';
import { relabelLedger } from './currency';
import { restorableSince } from './purge';

/** What a lapsed owner can still do to a locked ledger: put it away. */
const ALLOWED_WHEN_LOCKED = ['id', 'deletedAt', 'archivedAt'];

/** Creates a ledger or changes its own fields. The caller holds the user's lock, which guards the limits. */
export async function writeLedgerRow(
  services: Services,
  tx: Db,
  { userId, at }: Required<Author>,
  patch: RowPatch<'ledger'>,
  enteredIn?: string,
): Promise<void> {
  if ((await tx.$count(ledgers, eq(ledgers.id, patch.id))) === 0) {
    return createLedger(services, tx, { userId, at }, patch);
  }
  const write = await beginWrite(services, tx, { ledgerId: patch.id, userId, need: 'recover' });
  const before = write.ledger as OpenLedger;
  const merge = (row: OpenLedger, fields: object): OpenLedger =>
    mergeFields(row, fields, at, write.now.getTime());
  const { currency } = merge(before, patch);
  const after = merge(relabelled(before, before.currency, currency), relabelled(patch, enteredIn, currency));

  if (before.deletedAt && (patch.deletedAt === undefined || before.deletedAt < restorableSince(write.now))) {
    throw notFound('ledger');
  }
  if (Object.keys(patch).some((field) => !ALLOWED_WHEN_LOCKED.includes(field))) checkAccess(before, 'write');
  if (becameLive({ before, after })) await requireRoom(services, tx, userId);
  // The days until the purge run on the server's clock, whatever the device's said.
  after.deletedAt &&= becameDeleted({ before, after }) ? write.now.toISOString() : before.deletedAt;
  if (after.currency !== before.currency) {
    await relabelLedger(write, after.currency);
    after.epoch = randomUUID();
  }

  const { id, ownerId, seq, hasDraft, role, ownerIsPro, locked, ...fields } = after;
  await actAsUser(tx, userId, write.now);
  await tx.update(ledgers).set(fields).where(eq(ledgers.id, id));
  await actAsServer(tx);
  Object.assign(write.ledger, fields);
  await write.finish();
}

/** The ledger's own amounts read the same in a new currency, like those of its rows. */
function relabelled<Row extends object>(row: Row, from: string | undefined, to: string): Row {
  const result = relabelRow('ledger', row, from, to);
  if ('refusal' in result)
    throw conflict(`The total budget cannot be kept as it reads in ${to}. Change it first.`);
  return result.row;
}

async function createLedger(
  services: Services,
  tx: Db,
  { userId, at }: Required<Author>,
  patch: RowPatch<'ledger'>,
): Promise<void> {
  requireFields('ledger', patch);
  const row = firstVersion('ledger', patch, Math.min(at, services.now().getTime()));
  await giveToOwner(services, tx, { userId, ledgerId: patch.id, at }, (fields) =>
    tx.insert(ledgers).values({ ...row, ...fields, ownerId: userId }),
  );
}

/** A ledger with no member, which no one can open. It counts as deleted, so one that is left so is purged. */
export async function createHiddenLedger(
  { now }: Services,
  tx: Db,
  ownerId: string,
  patch: RowPatch<'ledger'>,
): Promise<void> {
  const row = firstVersion('ledger', patch, now().getTime());
  await tx
    .insert(ledgers)
    .values({ ...row, createdAt: new Date(0).toISOString(), ownerId, deletedAt: now().toISOString() });
}

/** The caller holds the user's lock. */
export function revealLedger(services: Services, tx: Db, userId: string, ledgerId: string): Promise<void> {
  return giveToOwner(services, tx, { userId, ledgerId, at: Infinity }, (fields) =>
    tx.update(ledgers).set(fields).where(eq(ledgers.id, ledgerId)),
  );
}

/** Makes a ledger the user's newest, if their plan has room. `save` stores it with the fields that say so. */
async function giveToOwner(
  services: Services,
  tx: Db,
  { userId, ledgerId, at }: Required<Author> & { ledgerId: string },
  save: (fields: { createdAt: string; deletedAt: null }) => PromiseLike<unknown>,
): Promise<void> {
  await requireRoom(services, tx, userId);
  const now = services.now();
  const createdAt = await afterOwnLedgers(tx, userId, new Date(Math.min(at, now.getTime())).toISOString());
  await save({ createdAt, deletedAt: null });
  await tx.insert(memberships).values({ ledgerId, userId, role: 'owner', joinedAt: now.toISOString() });
}

/** The oldest ledger is the default, so neither a tie nor a device's slow clock may put a new one first. */
async function afterOwnLedgers(tx: Db, userId: string, time: string): Promise<string> {
  const [{ newest } = {}] = await tx
    .select({ newest: max(ledgers.createdAt) })
    .from(ledgers)
    .where(eq(ledgers.ownerId, userId));
  return newest && newest >= time ? new Date(Date.parse(newest) + 1).toISOString() : time;
}

export async function requireRoom(services: Services, tx: Db, userId: string, added = 1): Promise<void> {
  const isOwn = and(eq(ledgers.ownerId, userId), isNull(ledgers.deletedAt));
  const beforeTheLast = (await tx.$count(ledgers, isOwn)) + added - 1;
  const { isPro } = await readUser(services, tx, userId);
  if (!mayAddLedger(isPro, beforeTheLast))
    throw needsPro('The free plan has one ledger. Pro has as many as you need.');
  if (beforeTheLast >= MAX_LEDGERS_PER_USER) {
    throw conflict(`An account can own ${MAX_LEDGERS_PER_USER} ledgers. Delete one to add another.`);
  }
}
