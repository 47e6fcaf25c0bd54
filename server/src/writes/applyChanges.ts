import { amountFieldOf } from '@cashflow/core/model/writable';
import { MAX_AMOUNT_MINOR, relabelAmount, toDecimalText } from '@cashflow/core/money/amounts';
import type { Change } from '@cashflow/core/sync/operations';
import { and, eq } from 'drizzle-orm';
import { lockUser, writeUser } from '../features/auth/users';
import type { Db } from '../platform/db/database';
import { isAnyOf } from '../platform/db/sql';
import { badInput, conflict } from '../platform/errors';
import { writeLedgerRow } from '../features/ledgers/ledgerRow';
import { ledgers, memberships } from '../features/ledgers/tables';
import type { Services } from '../services';
import { beginWrite, type LedgerWrite } from './ledgerWrite';

export interface Author {
  userId: string;
  /** When the changes were made, in epoch milliseconds. By default they outrank every earlier one. */
  at?: number;
}

/** A user's changes, in order, inside the caller's transaction. */
export async function applyChanges(
  services: Services,
  tx: Db,
  { userId, at = Infinity }: Author,
  changes: readonly Change[],
): Promise<void> {
  await takeLocks(tx, userId, changes);
  const open = new Map<string, LedgerWrite>();
  const finishOpen = async (): Promise<void> => {
    for (const write of open.values()) await write.finish();
    open.clear();
  };

  for (const change of changes) {
    if (change.kind === 'user' || change.kind === 'ledger') {
      // These can alter what the user may do, so later changes check their access afresh.
      await finishOpen();
      for (const row of change.rows) {
        if (change.kind === 'user') await writeUser(services, tx, { userId, at }, row);
        else if (row.id === change.ledgerId) await writeLedgerRow(services, tx, { userId, at }, row);
        else throw badInput("A ledger's change must have that ledger's id as its ledgerId.");
      }
      continue;
    }
    const ledgerId = change.ledgerId as string;
    const write = open.get(ledgerId) ?? (await beginWrite(services, tx, { ledgerId, userId }));
    open.set(ledgerId, write);
    await write.put(change.kind, inCurrency(change, write.ledger.currency), { at });
  }
  await finishOpen();
}

/** Always the user first, then ledgers by id, so that two operations cannot deadlock. */
async function takeLocks(tx: Db, userId: string, changes: readonly Change[]): Promise<void> {
  if (changes.some(({ kind }) => kind === 'user' || kind === 'ledger')) await lockUser(tx, userId);
  const ledgerIds = [...new Set(changes.flatMap(({ ledgerId }) => ledgerId ?? []))];
  if (ledgerIds.length < 2) return;
  await tx
    .select({ id: ledgers.id })
    .from(ledgers)
    .innerJoin(memberships, eq(memberships.ledgerId, ledgers.id))
    .where(and(isAnyOf(ledgers.id, ledgerIds), eq(memberships.userId, userId)))
    .orderBy(ledgers.id)
    .for('no key update', { of: ledgers });
}

/** The change's rows, relabelled if the ledger's currency has changed since they were queued. */
function inCurrency({ kind, rows, currency: queuedIn }: Change, currency: string): { id: string }[] {
  const field = amountFieldOf[kind];
  if (!field || !queuedIn || queuedIn === currency) return rows;
  return rows.map((row) => {
    const amount = (row as Record<string, unknown>)[field];
    if (typeof amount !== 'number') return row;
    const relabelled = relabelAmount(amount, queuedIn, currency);
    if (relabelled === null || relabelled > MAX_AMOUNT_MINOR) {
      const figure = `${queuedIn} ${toDecimalText(amount, queuedIn)}`;
      throw conflict(`This ledger now uses ${currency}, which cannot hold ${figure}. Enter it again.`);
    }
    return { ...row, [field]: relabelled };
  });
}
