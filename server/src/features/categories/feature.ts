import { kindsReferringTo, referencesOf } from '@cashflow/core/model/derived';
import { followForwarding } from '@cashflow/core/model/forwarding';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../platform/db/sql';
import { conflict } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { columnsOf, tables, type Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { addListRoute, addRowRoutes } from '../../writes/rowRoutes';
import { becameDeleted, type Edit } from '../../writes/types';
import { categories as categoryTable } from './tables';

type Category = Stored<'category'>;

/** One of these that a transaction or a rule has, if any. The ledger is read once, however many they are. */
async function oneInUse({ tx, ledger }: LedgerWrite, candidates: Category[]): Promise<Category | undefined> {
  if (candidates.length === 0) return undefined;
  const ids = candidates.map(({ id }) => id);
  for (const table of [tables.transaction, tables.rule]) {
    const uses = and(eq(table.ledgerId, ledger.id), isAnyOf(table.categoryId, ids), isNull(table.deletedAt));
    const [use] = await tx.select({ categoryId: table.categoryId }).from(table).where(uses).limit(1);
    if (use) return candidates.find(({ id }) => id === use.categoryId);
  }
  return undefined;
}

async function keepKindsInUse(write: LedgerWrite, edits: Edit<'category'>[]): Promise<void> {
  const switched = edits.flatMap(({ before, after }) => (before && before.kind !== after.kind ? before : []));
  const used = await oneInUse(write, switched);
  if (used) throw conflict(`${used.name} has transactions, so it must stay an ${used.kind} category.`);
}

async function handOverDeleted(write: LedgerWrite, edits: Edit<'category'>[]): Promise<void> {
  const deleted = edits.filter((edit) => edit.before && becameDeleted(edit));
  if (deleted.length === 0) return;
  const all = await write.tx.select().from(categoryTable).where(eq(categoryTable.ledgerId, write.ledger.id));
  const byId = new Map(all.map((category) => [category.id, category]));

  const byHeir = new Map<string | null, Category[]>();
  for (const { after: category } of deleted) {
    const heir = followForwarding(byId, category.id);
    if (heir && heir.kind !== category.kind) {
      throw conflict(`Replace ${category.name} with another ${category.kind} category.`);
    }
    const heirId = heir?.id ?? null;
    byHeir.set(heirId, [...(byHeir.get(heirId) ?? []), category]);
  }
  const used = await oneInUse(write, byHeir.get(null) ?? []);
  if (used) throw conflict(`${used.name} has transactions. Choose a category to replace it.`);

  for (const [categoryId, replaced] of byHeir) {
    const ids = replaced.map(({ id }) => id);
    for (const kind of kindsReferringTo('category')) {
      for (const { field } of referencesOf(kind, 'category'))
        await write.update(kind, { [field]: categoryId }, isAnyOf(columnsOf(kind)[field] as PgColumn, ids));
    }
  }
}

export const categories: Feature = {
  routes(api, services) {
    const resource = { kind: 'category', plural: 'categories' } as const;
    addRowRoutes(api, services, resource);
    addListRoute(api, services, { ...resource, orderBy: sql`position, name` });
  },
  hooks: { category: { before: keepKindsInUse, after: handOverDeleted } },
};
