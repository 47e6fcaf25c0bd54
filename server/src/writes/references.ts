import { followForwarding, forwardIds } from '@cashflow/core/model/forwarding';
import { eq } from 'drizzle-orm';
import { notFound } from '../platform/errors';
import { tables, type LedgerKind } from './kinds';
import type { LedgerWrite } from './ledgerWrite';
import type { Edit } from './types';

interface Forwarding {
  id: string;
  deletedAt: string | null;
  replacedById: string | null;
}

export async function loadForwarding(
  { tx, ledger }: LedgerWrite,
  kind: 'category' | 'tag',
): Promise<Map<string, Forwarding>> {
  const table = tables[kind];
  const rows = await tx
    .select({ id: table.id, deletedAt: table.deletedAt, replacedById: table.replacedById })
    .from(table)
    .where(eq(table.ledgerId, ledger.id))
    .prepare(`${kind} forwarding`)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** A budget is not among them: it keeps its own category, and core follows the forwarding when it reads. */
export const CATEGORISED_KINDS = ['transaction', 'rule', 'merchantChoice'] as const;
export const TAGGED_KINDS = ['transaction', 'rule'] as const;

/** Points rows that name a deleted category or tag, as an offline device's may, at what replaced it. */
export async function forwardReferences<K extends LedgerKind>(
  write: LedgerWrite,
  kind: K,
  edits: Edit<K>[],
): Promise<void> {
  if (!CATEGORISED_KINDS.some((categorised) => categorised === kind)) return;
  const rows = edits.map(({ after }) => after as { categoryId: string | null; tagIds?: string[] });

  if (rows.some(({ categoryId }) => categoryId)) {
    const categories = await loadForwarding(write, 'category');
    for (const row of rows) {
      if (row.categoryId && !categories.has(row.categoryId)) throw notFound('category');
      row.categoryId = followForwarding(categories, row.categoryId)?.id ?? null;
    }
  }
  if (rows.some(({ tagIds }) => tagIds?.length)) {
    const tags = await loadForwarding(write, 'tag');
    for (const row of rows) {
      if (!row.tagIds?.length) continue;
      if (!row.tagIds.every((id) => tags.has(id))) throw notFound('tag');
      row.tagIds = forwardIds(tags, row.tagIds);
    }
  }
}
