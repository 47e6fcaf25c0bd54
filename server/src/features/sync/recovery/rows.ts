import type { RecoveryReply } from '@cashflow/core/api/recovery';
import { fieldNames } from '@cashflow/core/model/allKinds';
import type { LedgerKind, Stamped } from '@cashflow/core/model/rows';
import { isWritable } from '@cashflow/core/model/writable';
import { newerFields } from '@cashflow/core/sync/recover';
import { relabelRow } from '@cashflow/core/sync/relabel';
import { eq } from 'drizzle-orm';
import { memberships } from '../../../platform/access/ledgerTables';
import { badInput, conflict, type ApiError } from '../../../platform/errors';
import type { Stored } from '../../../writes/kinds';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { loadRows } from '../../../writes/store';
import type { Patch } from '../../../writes/types';
import { attempt } from './attempt';
import { capStamps, HELD_ROW_SCHEMAS } from './heldRows';
import { recoverAccounts, recoverImports } from './imports';
import { rejoin } from './joins';

type Row = Stamped & { deletedAt: string | null; createdBy?: string | null };

/** Each refusal costs several tries, while other users may be waiting. Past this, a refusal covers its whole batch. */
const MAX_TRIES = 60;

export interface Recovery {
  write: LedgerWrite;
  /** Who sends the rows. */
  userId: string;
  /** The currency that the rows' amounts are in. */
  currency: string;
  reply: RecoveryReply;
}

/** Stores the rows that the server lacks, and the fields of the others that are newer than its own. */
export async function recoverRows(
  recovery: Recovery,
  kind: LedgerKind,
  given: { id: string }[],
): Promise<void> {
  const { write, reply } = recovery;
  const refuse = (rows: readonly { id: string }[], { status, message }: ApiError): void =>
    void reply.refused.push(...rows.map(({ id }) => ({ kind, id, status, message })));

  const rows: Row[] = [];
  for (const row of given) {
    const read = readRow(recovery, kind, row);
    if (read instanceof Error) refuse([row], read);
    else rows.push(read);
  }

  let tries = 0;
  // Halving finds the rows that a rule refuses, so that they do not keep the others out.
  async function store(batch: Row[]): Promise<void> {
    let count = 0;
    const refusal = await attempt(write.tx, async () => (count = await merge(recovery, kind, batch)));
    if (!refusal) {
      if (count > 0) reply.putBack[kind] = (reply.putBack[kind] ?? 0) + count;
    } else if (batch.length === 1 || ++tries > MAX_TRIES) refuse(batch, refusal);
    else
      for (const half of [batch.slice(0, batch.length >> 1), batch.slice(batch.length >> 1)])
        await store(half);
  }
  if (rows.length > 0) await store(rows);
}

function readRow({ write, currency }: Recovery, kind: LedgerKind, given: object): Row | ApiError {
  const parsed = HELD_ROW_SCHEMAS.get(kind)?.safeParse(given);
  if (!parsed?.success) return badInput(parsed?.error.issues[0]?.message ?? 'That cannot be read.');
  const relabelled = relabelRow(kind, parsed.data as unknown as Row, currency, write.ledger.currency);
  if ('refusal' in relabelled) return conflict(relabelled.refusal);
  if (isWritable(kind)) capStamps(relabelled.row.stamps, write.now);
  return relabelled.row;
}

/** Gives how many rows a user would see the difference in. */
async function merge(recovery: Recovery, kind: LedgerKind, rows: readonly Row[]): Promise<number> {
  const { write } = recovery;
  const ids = rows.map(({ id }) => id);
  const stored = (await loadRows(write.tx, kind, write.ledger.id, ids)) as unknown as Map<string, Row>;
  const fields = fieldNames(kind).filter((field) => field !== 'createdBy');
  const missing = await withAuthors(
    recovery,
    rows.filter(({ id }) => !stored.has(id)),
  );
  const newer = rows.flatMap((row) => {
    const before = stored.get(row.id);
    const patch = before && isWritable(kind) && newerFields(before, row, fields);
    return patch ? { ...patch, id: row.id } : [];
  });

  let patches = [...missing, ...newer] as Patch<LedgerKind>[];
  if (kind === 'account') patches = await recoverAccounts(write, patches as Patch<'account'>[]);
  if (kind === 'transaction') patches = await recoverImports(write, missing as never, newer);
  // A transaction's hooks react to what a user does, by joining or recognising it. These rows are the outcome of that.
  const saved = await write.put(kind, patches, { stamp: false, hooks: kind !== 'transaction' });
  if (kind === 'transaction') {
    const added = new Set(missing.map(({ id }) => id));
    await rejoin(
      write,
      (saved as Stored<'transaction'>[]).filter(({ id }) => added.has(id)),
    );
  }
  const held = new Set(ids);
  const wasLive = (id: string): boolean => stored.get(id)?.deletedAt === null;
  return saved.filter(({ id, deletedAt }) => held.has(id) && (!deletedAt || wasLive(id))).length;
}

/** A row can only name a member as its author. Devices are not told who made a rule, so the sender takes it. */
async function withAuthors({ write, userId }: Recovery, rows: Row[]): Promise<Row[]> {
  if (rows.length === 0) return rows;
  const members = await write.tx
    .select({ id: memberships.userId })
    .from(memberships)
    .where(eq(memberships.ledgerId, write.ledger.id));
  const known = new Set<unknown>(members.map(({ id }) => id));
  return rows.map(({ createdBy = userId, ...row }) => ({
    ...row,
    createdBy: known.has(createdBy) ? createdBy : null,
  }));
}
