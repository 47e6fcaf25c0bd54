import type { Stamped } from '@cashflow/core/model/rows';
import type { WritableKind } from '@cashflow/core/model/writable';
import { firstVersion, mergeFields, missingFields } from '@cashflow/core/sync/merge';
import { badInput } from '../errors';
import { columnsOf, isWritable, nounOf, type LedgerKind, type Stored } from './kinds';
import type { LedgerWrite } from './ledgerWrite';
import type { Edit, Patch, WriteOptions } from './types';

export function requireFields(kind: WritableKind, fields: object): void {
  const missing = missingFields(kind, fields);
  if (missing.length > 0) throw badInput(`A new ${nounOf(kind)} needs ${missing.join(', ')}.`);
}

/** What each row becomes. A row that is named twice gets one edit with both patches. */
export function planEdits<K extends LedgerKind>(
  write: LedgerWrite,
  kind: K,
  patches: readonly Patch<K>[],
  existing: ReadonlyMap<string, Stored<K>>,
  { at = Infinity, stamp = true }: WriteOptions,
): Edit<K>[] {
  const now = write.now.getTime();
  const blank = blankRow(kind, write.userId);
  const place = { ledgerId: write.ledger.id, seq: write.ledger.seq };

  const create = (patch: Patch<K>): object => {
    if (!isWritable(kind)) return { ...blank, ...named(patch) };
    requireFields(kind, patch);
    return { ...blank, ...firstVersion<WritableKind>(kind, patch as { id: string }, Math.min(at, now)) };
  };
  const update = (row: object, patch: Patch<K>): object =>
    isWritable(kind) && stamp ? mergeFields(row as Stamped, patch, at, now) : { ...row, ...named(patch) };

  const edits = new Map<string, Edit<K>>();
  for (const patch of patches) {
    const before = existing.get(patch.id) ?? null;
    const current = edits.get(patch.id)?.after ?? before;
    const after = Object.assign(current ? update(current, patch) : create(patch), place) as Stored<K>;
    edits.set(patch.id, { before, after });
  }
  return [...edits.values()];
}

function named(patch: object): object {
  return Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined));
}

/** Rows reach the database as JSON, where a missing key means null and not the column's default. */
function blankRow(kind: LedgerKind, userId: string | null): object {
  const blank: Record<string, unknown> = {};
  for (const [name, column] of Object.entries(columnsOf(kind))) {
    blank[name] = name === 'createdBy' ? userId : (column.default ?? null);
  }
  return blank;
}
