import { idsAt, mapIds, referencesOf } from '@cashflow/core/model/derived';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { SeenLists } from '@cashflow/core/sync/lists';
import { eq } from 'drizzle-orm';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { notFound } from '../platform/errors';
import { tables } from './kinds';
import type { LedgerWrite } from './ledgerWrite';
import type { Edit } from './types';

interface Forwarding {
  id: string;
  deletedAt: string | null;
  replacedById: string | null;
  unlessUsed: boolean | null;
}

export async function loadForwarding(
  { tx, ledger }: LedgerWrite,
  kind: 'category' | 'tag',
): Promise<Map<string, Forwarding>> {
  const table = tables[kind];
  const rows = await tx
    .select({
      id: table.id,
      deletedAt: table.deletedAt,
      replacedById: table.replacedById,
      unlessUsed: table.unlessUsed,
    })
    .from(table)
    .where(eq(table.ledgerId, ledger.id))
    .prepare(`${kind} forwarding`)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Points rows that name a deleted category or tag, as an offline device's may, at what replaced it.
 * One that was deleted `unlessUsed` comes back instead.
 */
export async function forwardReferences<K extends LedgerKind>(
  write: LedgerWrite,
  kind: K,
  edits: Edit<K>[],
): Promise<void> {
  for (const target of ['category', 'tag'] as const) {
    const places = referencesOf(kind, target);
    const named = new Set(edits.flatMap(({ after }) => idsAt(after, places)));
    if (named.size === 0) continue;
    let byId = await loadForwarding(write, target);
    if ([...named].some((id) => !byId.has(id))) throw notFound(target);
    const withdrawn = [...named].filter((id) => byId.get(id)?.unlessUsed);
    if (withdrawn.length > 0) {
      const used = new Set(edits.flatMap(({ after }) => (after.deletedAt ? [] : idsAt(after, places))));
      const revived = withdrawn.filter((id) => used.has(id)).map((id) => ({ id, deletedAt: null }));
      await write.put(target, revived);
      byId = await loadForwarding(write, target);
    }
    // Copying every row is a good part of a large import. A list of tags may still have repeats to drop.
    if (target === 'category' && [...named].every((id) => followForwarding(byId, id)?.id === id)) continue;
    for (const edit of edits)
      edit.after = mapIds(edit.after, places, (id) => followForwarding(byId, id)?.id ?? null);
  }
}

/** Tags merge by id, so those that an author saw or wrote must first go by the ids that they have now. */
export async function forwardSeenTags<Row extends { seen?: SeenLists }>(
  write: LedgerWrite,
  kind: LedgerKind,
  patches: Row[],
): Promise<Row[]> {
  const places = referencesOf(kind, 'tag');
  if (!patches.some(({ seen }) => seen && idsAt(seen, places).length > 0)) return patches;
  const byId = await loadForwarding(write, 'tag');
  const forward = <T extends object>(row: T): T =>
    mapIds(row, places, (id) => followForwarding(byId, id)?.id ?? id);
  return patches.map((patch) => (patch.seen ? { ...forward(patch), seen: forward(patch.seen) } : patch));
}
