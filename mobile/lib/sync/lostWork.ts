import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { idsAt, referencesOf } from '@cashflow/core/model/derived';
import type { LedgerKind, RowsByKind, Stamped, Transaction } from '@cashflow/core/model/rows';
import { isWritable, type WritableKind } from '@cashflow/core/model/writable';
import { stampOf } from '@cashflow/core/sync/merge';
import { changeAll, type Change, type Operation } from '@cashflow/core/sync/operations';
import { keyOf, patchOf, type AnyRow, type EditedRow } from './edits';
import type { LostWork } from './notices';
import type { Replica } from './replica';

type Kind = LedgerKind & WritableKind;
type Row = Stamped & Partial<Transaction> & { ledgerId: string; replacedById?: string | null };
type Patch = { id: string } & Record<string, unknown>;

const KINDS = LEDGER_KINDS.filter((kind): kind is Kind => isWritable(kind));

/** The fields of a tombstone that were edited after the version that its deleter had seen. */
function editedUnseen({ stamps, deletedAsOf }: Row): string[] {
  if (deletedAsOf == null || stamps.deletedAsOf !== stamps.deletedAt) return [];
  return Object.keys(stamps).filter(
    (field) => field !== '*' && stampOf(stamps, field) > deletedAsOf && stamps[field] !== stamps.deletedAt,
  );
}

/** The server also deletes a row that it has merged into another, such as a second tag "trip" or a bank's joined row. */
function livesOn(kind: Kind, { replacedById, mayJoin, stamps }: Row): boolean {
  return Boolean(replacedById ?? mayJoin) || (kind !== 'transaction' && stamps.deletedAt === undefined);
}

/** Among rows from the server, those that are live here and were deleted or moved by someone who missed an edit. */
export async function lostToDeletion(
  replica: Replica,
  pending: ReadonlyMap<string, EditedRow>,
  fromServer: RowsByKind,
): Promise<LostWork[]> {
  const suspects = KINDS.flatMap((kind) =>
    ((fromServer[kind] ?? []) as Row[]).flatMap((row) => {
      if (!row.deletedAt || livesOn(kind, row)) return [];
      const queued = pending
        .get(keyOf({ kind, id: row.id }))
        ?.edits.flatMap(({ fields }) => Object.keys(fields));
      const fields = new Set([...(queued ?? []), ...editedUnseen(row)]);
      const mayWrite = replica.cache.one('ledger', row.ledgerId)?.role !== 'viewer';
      if (fields.size === 0 || fields.has('deletedAt') || !mayWrite) return [];
      fields.delete('seen');
      return { kind, id: row.id, ledgerId: row.ledgerId, row, fields };
    }),
  );
  if (suspects.length === 0) return [];

  const shown = (await replica.shown(suspects)) as Map<string, Row>;
  const notices = new Map<string, LostWork & { patches: Patch[] }>();
  for (const { kind, id, ledgerId, row, fields } of suspects) {
    const here = shown.get(keyOf({ kind, id }));
    if (!here || here.deletedAt) continue;
    const type = row.movedToId ? 'moved' : 'deleted';
    const group = `${type} ${kind} ${ledgerId}`;
    const notice = notices.get(group) ?? {
      type,
      id: `${type} ${id}`,
      ledgerId,
      kind,
      rows: [],
      wayBack: [],
      patches: [],
    };
    notice.rows.push(here as AnyRow);
    notice.patches.push(row.movedToId ? patchOf(here, fields) : { id, deletedAt: null });
    notices.set(group, notice);
  }
  return [...notices.values()].map(({ patches, ...notice }) => ({
    ...notice,
    wayBack: [changeAll(notice.kind, notice.ledgerId, patches)],
  }));
}

/** The rows of an operation that the server stored without a category, because it had been deleted meanwhile. */
export function lostCategories({ id, at, changes }: Operation, stored: RowsByKind): LostWork[] {
  return changes.flatMap(({ kind, ledgerId, currency, rows: patches }, place): LostWork[] => {
    const places = referencesOf(kind, 'category');
    if (!ledgerId || places.length === 0) return [];
    const byId = new Map(((stored[kind] ?? []) as Row[]).map((row) => [row.id, row]));
    const lost = patches.flatMap((patch) => {
      const row = byId.get(patch.id);
      if (!row || row.deletedAt) return [];
      const emptied = places.filter(
        (place) =>
          stampOf(row.stamps, place.field) <= at && idsAt(row, [place]).length < idsAt(patch, [place]).length,
      );
      const kept = idsAt(row, emptied);
      const categoryIds = idsAt(patch, emptied).filter((id) => !kept.includes(id));
      const fields = patchOf(
        patch,
        emptied.map(({ field }) => field),
      );
      return emptied.length > 0 ? { row: row as AnyRow, categoryIds, fields } : [];
    });
    if (lost.length === 0) return [];
    const categories = [...new Set(lost.flatMap(({ categoryIds }) => categoryIds))];
    const wayBack: Change[] = [
      changeAll(
        'category',
        ledgerId,
        categories.map((id) => ({ id, deletedAt: null })),
      ),
      {
        ...changeAll(
          kind,
          ledgerId,
          lost.map(({ fields }) => fields),
        ),
        currency,
      },
    ];
    return [
      {
        type: 'categoryDeleted',
        id: `${id} ${place}`,
        ledgerId,
        kind,
        rows: lost.map(({ row }) => row),
        wayBack,
      },
    ];
  });
}
