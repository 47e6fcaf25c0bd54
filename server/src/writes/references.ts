import { idsAt, mapIds, referencesOf } from '@cashflow/core/model/derived';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { SeenLists } from '@cashflow/core/sync/lists';
import { sql } from 'drizzle-orm';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { planned } from '../platform/db/planned';
import { notFound } from '../platform/errors';
import { byKind, tables } from './kinds';
import type { LedgerWrite } from './ledgerWrite';
import type { Edit } from './types';

interface Forwarding {
  id: string;
  /** Only for telling whether it is deleted: this is the database's own text. */
  deletedAt: string | null;
  replacedById: string | null;
  unlessUsed: boolean | null;
}

const forwardingOf = byKind((kind) =>
  planned<{ ledgerId: string }, Forwarding>(
    ({ ledgerId }) =>
      sql`select id, "deletedAt", "replacedById", "unlessUsed" from ${tables[kind]} where "ledgerId" = ${ledgerId}`,
  ),
);

const placesIn = byKind((kind) => ({
  category: referencesOf(kind, 'category'),
  tag: referencesOf(kind, 'tag'),
}));

export async function loadForwarding(
  { tx, ledger }: LedgerWrite,
  kind: 'category' | 'tag',
): Promise<Map<string, Forwarding>> {
  const rows = await forwardingOf(kind)(tx, { ledgerId: ledger.id });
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
    const places = placesIn(kind)[target];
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
  const places = placesIn(kind).tag;
  if (!patches.some(({ seen }) => seen && idsAt(seen, places).length > 0)) return patches;
  const byId = await loadForwarding(write, 'tag');
  const forward = <T extends object>(row: T): T =>
    mapIds(row, places, (id) => followForwarding(byId, id)?.id ?? id);
  return patches.map((patch) => (patch.seen ? { ...forward(patch), seen: forward(patch.seen) } : patch));
}
