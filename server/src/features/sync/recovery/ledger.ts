import { DAY_MS } from '@cashflow/core/calendar/dates';
import { fieldNames } from '@cashflow/core/model/allKinds';
import { MAX_LEDGERS_PER_USER } from '@cashflow/core/model/kinds/user';
import type { Ledger } from '@cashflow/core/model/rows';
import { newerFields } from '@cashflow/core/sync/recover';
import { and, eq, isNull, min } from 'drizzle-orm';
import { ledgersOf, requireLedger } from '../../../platform/access/ledgerAccess';
import { ledgers, memberships } from '../../../platform/access/ledgerTables';
import { readRestores } from '../../../platform/access/restores';
import { users } from '../../../platform/access/userTables';
import type { Db } from '../../../platform/db/database';
import { conflict, notFound } from '../../../platform/errors';
import type { Services } from '../../../platform/services';
import { lockUser } from '../../../writes/applyChanges';
import { beginWrite, type LedgerWrite } from '../../../writes/ledgerWrite';
import { writeLedgerRow } from '../../ledgers/ledgerRow';
import { attempt } from './attempt';

const GRACE_MS = 30 * DAY_MS;
const LEDGER_FIELDS = fieldNames('ledger', ({ writer }) => !writer);

/** When the database was restored, or else when it got its first account. */
export async function inServiceSince(tx: Db): Promise<string> {
  const [{ opened } = {}] = await tx.select({ opened: min(users.createdAt) }).from(users);
  return (await readRestores(tx)).restoredAt ?? opened ?? new Date(0).toISOString();
}

/** A purchase of Pro can be lost with the data. So for a while, a new or restored database waives the plan's limits. */
async function waivesLimits({ now }: Services, tx: Db): Promise<boolean> {
  return now().getTime() - Date.parse(await inServiceSince(tx)) < GRACE_MS;
}

async function recreate(
  services: Services,
  tx: Db,
  userId: string,
  held: Ledger,
  waived: boolean,
): Promise<void> {
  const { role, ownerIsPro, locked, ...row } = held;
  if (!waived) return writeLedgerRow(services, tx, { userId, at: held.stamps['*'] }, row);
  const owned = await tx.$count(ledgers, and(eq(ledgers.ownerId, userId), isNull(ledgers.deletedAt)));
  if (owned >= MAX_LEDGERS_PER_USER) throw conflict(`An account can own ${MAX_LEDGERS_PER_USER} ledgers.`);
  await tx.insert(ledgers).values({ ...row, ownerId: userId, deletedAt: null });
  await tx.insert(memberships).values({ ledgerId: row.id, userId, role: 'owner', joinedAt: held.createdAt });
}

/** Makes the ledger, or brings its own fields up to date. Only its owner can. Gives whether anything changed. */
export async function recoverLedgerRow(
  services: Services,
  tx: Db,
  userId: string,
  held: Ledger,
): Promise<boolean> {
  await lockUser(tx, userId);
  const isThis = eq(ledgers.id, held.id);
  const [stored] = await ledgersOf(services, tx, userId, isThis);
  if (!stored) {
    if (held.role !== 'owner' || (await tx.$count(ledgers, isThis)) > 0) throw notFound('ledger');
    await recreate(services, tx, userId, held, await waivesLimits(services, tx));
    return true;
  }
  if (stored.role !== 'owner') return false;
  const newer = newerFields<Ledger>(stored, held, LEDGER_FIELDS) ?? {};
  let changed = false;
  // A deleted ledger takes no other edit, so `deletedAt` goes first.
  for (const field of new Set(['deletedAt', ...LEDGER_FIELDS])) {
    const at = held.stamps[field];
    if (!(field in newer) || at === undefined) continue;
    const patch = { id: held.id, [field]: held[field as keyof Ledger] };
    const refusal = await attempt(tx, () => writeLedgerRow(services, tx, { userId, at }, patch));
    changed ||= !refusal;
  }
  return changed;
}

/**
 * A guest recovers with their usual rights. For the owner the server writes, since the ledger may be locked now.
 * Undefined for a ledger that its owner has deleted since.
 */
export async function beginRecovery(
  services: Services,
  tx: Db,
  target: { ledgerId: string; userId: string },
): Promise<{ write: LedgerWrite; isOwner: boolean } | undefined> {
  const [ledger] = await ledgersOf(services, tx, target.userId, eq(ledgers.id, target.ledgerId));
  if (ledger?.deletedAt) return undefined;
  const isOwner = ledger?.role === 'owner';
  const waived = isOwner && (await waivesLimits(services, tx));
  if (isOwner && !waived) await requireLedger(services, tx, { ...target, need: 'write' });
  const write = await beginWrite(services, tx, isOwner ? { ledgerId: target.ledgerId } : target);
  if (waived) write.ledger.ownerIsPro = true;
  return { write, isOwner };
}
