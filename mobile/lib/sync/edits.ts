import { fieldsOf, kinds } from '@cashflow/core/model/allKinds';
import type { RowKind, Rows, Stamped, User } from '@cashflow/core/model/rows';
import { WRITABLE_KINDS, type WritableKind } from '@cashflow/core/model/writable';
import { relabelRow } from '@cashflow/core/sync/relabel';
import { firstVersion, mergeFields, missingFields } from '@cashflow/core/sync/merge';
import type { Operation } from '@cashflow/core/sync/operations';
import type { RowAddress } from '@/lib/db/keyedRows';

export type AnyRow = Rows[RowKind];

interface Edit {
  at: number;
  currency: string | undefined;
  fields: { id: string } & Record<string, unknown>;
}

/** A row and the queued edits to it, oldest first. */
export interface EditedRow extends RowAddress<WritableKind> {
  edits: Edit[];
}

export const keyOf = ({ kind, id }: Pick<RowAddress, 'kind' | 'id'>): string => `${kind} ${id}`;

/** A patch that sets these fields to what the row holds. */
export function patchOf(row: { id: string }, fields: Iterable<string>): Edit['fields'] {
  const values: Edit['fields'] = row;
  return { ...Object.fromEntries([...fields].map((field) => [field, values[field]])), id: row.id };
}

export function editsByRow(operations: readonly Operation[]): Map<string, EditedRow> {
  const rows = new Map<string, EditedRow>();
  for (const { at, changes } of operations) {
    for (const { kind, ledgerId, currency, rows: patches } of changes) {
      for (const fields of patches) {
        const key = keyOf({ kind, id: fields.id });
        const row = rows.get(key) ?? { kind, id: fields.id, ledgerId: ledgerId ?? '', edits: [] };
        row.edits.push({ at, currency, fields });
        rows.set(key, row);
      }
    }
  }
  return rows;
}

/** The defaults of the fields that no device writes. */
const SERVER_DEFAULTS = new Map(
  WRITABLE_KINDS.map((kind) => {
    const fields = fieldsOf(kind, (field) => field.writer && 'default' in field);
    return [kind, Object.fromEntries(fields.map(([name, field]) => [name, field.default]))];
  }),
);

/** What the server will add to a row that this user creates. */
function serverFields({ kind, ledgerId }: EditedRow, user: User): object {
  if (kind === 'ledger') return { ownerId: user.id, role: 'owner', ownerIsPro: user.isPro, locked: false };
  return { ledgerId, ...('createdBy' in kinds[kind] && { createdBy: user.id }) };
}

/** The row as it will be once the server has taken the queued edits. */
export function replayEdits(
  fromServer: AnyRow | null,
  edited: EditedRow,
  user: User,
  currency: string | undefined,
): AnyRow | null {
  let row = fromServer as Stamped | null;
  for (const edit of edited.edits) {
    const relabelled = relabelRow(edited.kind, edit.fields, edit.currency, currency);
    // The server refuses such an edit too.
    if ('refusal' in relabelled) continue;
    const fields = relabelled.row;
    if (row) row = mergeFields(row, fields, edit.at);
    else if (missingFields(edited.kind, fields).length === 0) {
      const first = firstVersion(edited.kind, fields, edit.at);
      row = Object.assign(first, SERVER_DEFAULTS.get(edited.kind), serverFields(edited, user));
    }
  }
  return row as AnyRow | null;
}
