import { followForwarding } from '@cashflow/core/model/forwarding';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { conflict } from '../errors';
import type { Feature } from '../services';
import { tables } from '../writes/kinds';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { CATEGORISED_KINDS } from '../writes/references';
import { addListRoute, addRowRoutes } from '../writes/rowRoutes';
import { becameDeleted, type Edit } from '../writes/types';
import { categories as categoryTable } from './tables';

async function isInUse({ tx, ledger }: LedgerWrite, categoryId: string): Promise<boolean> {
  for (const table of [tables.transaction, tables.rule]) {
    const uses = and(
      eq(table.ledgerId, ledger.id),
      eq(table.categoryId, categoryId),
      isNull(table.deletedAt),
    );
    if ((await tx.select({ id: table.id }).from(table).where(uses).limit(1)).length > 0) return true;
  }
  return false;
}

async function keepKindsInUse(write: LedgerWrite, edits: Edit<'category'>[]): Promise<void> {
  for (const { before, after } of edits) {
    if (before && before.kind !== after.kind && (await isInUse(write, after.id))) {
      throw conflict(`${after.name} has transactions, so it must stay an ${before.kind} category.`);
    }
  }
}

async function handOverDeleted(write: LedgerWrite, edits: Edit<'category'>[]): Promise<void> {
  const deleted = edits.filter((edit) => edit.before && becameDeleted(edit));
  if (deleted.length === 0) return;
  const all = await write.tx.select().from(categoryTable).where(eq(categoryTable.ledgerId, write.ledger.id));
  const byId = new Map(all.map((category) => [category.id, category]));

  for (const { after: category } of deleted) {
    const heir = followForwarding(byId, category.id);
    if (heir && heir.kind !== category.kind) {
      throw conflict(`Replace ${category.name} with another ${category.kind} category.`);
    }
    if (!heir && (await isInUse(write, category.id))) {
      throw conflict(`${category.name} has transactions. Choose a category to replace it.`);
    }
    for (const kind of CATEGORISED_KINDS) {
      await write.update(kind, { categoryId: heir?.id ?? null }, eq(tables[kind].categoryId, category.id));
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
