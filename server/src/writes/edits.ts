import type { Stamped, LedgerKind } from '@cashflow/core/model/rows';
import { type WritableKind, isWritable } from '@cashflow/core/model/writable';
import { firstVersion, mergeFields, missingFields } from '@cashflow/core/sync/merge';
import { nounOf } from '@cashflow/core/model/allKinds';
import { badInput } from '../platform/errors';
import { byKind, columnsOf, type Stored } from './kinds';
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
  const place = { ledgerId: write.ledger.id, seq: write.ledger.seq };
  // Copying one finished object is many times faster than building each new row key by key.
  const template = {
    ...blankRow(kind),
    ...('createdBy' in columnsOf(kind) && { createdBy: write.userId }),
    ...(isWritable(kind) && firstVersion<WritableKind>(kind, { id: '' }, Math.min(at, now))),
  };

  const create = (patch: Patch<K>): object => {
    if (isWritable(kind)) requireFields(kind, patch);
    return withFields(template, patch);
  };
  const update = (row: object, patch: Patch<K>): object =>
    isWritable(kind) && stamp ? mergeFields(row as Stamped, patch, at, now) : withFields(row, patch);

  const edits = new Map<string, Edit<K>>();
  for (const patch of patches) {
    const before = existing.get(patch.id) ?? null;
    const current = edits.get(patch.id)?.after ?? before;
    const after = Object.assign(current ? update(current, patch) : create(patch), place) as Stored<K>;
    edits.set(patch.id, { before, after });
  }
  return [...edits.values()];
}

function withFields(row: object, fields: Record<string, unknown>): object {
  const copy: Record<string, unknown> = { ...row };
  for (const name in fields) if (fields[name] !== undefined) copy[name] = fields[name];
  return copy;
}

/** Rows reach the database as JSON, where a missing key means null and not the column's default. */
const blankRow = byKind((kind) =>
  Object.fromEntries(Object.entries(columnsOf(kind)).map(([name, column]) => [name, column.default ?? null])),
);
