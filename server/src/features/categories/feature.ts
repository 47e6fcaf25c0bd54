import { referencesOf } from '@cashflow/core/model/derived';
import { followForwarding } from '@cashflow/core/model/forwarding';
import { eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../platform/db/sql';
import { conflict } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { handOver, handOverInSteps } from '../../writes/handOver';
import { tables, type Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { anyValueAt, firstValueAt } from '../../writes/placeSql';
import { addListRoute, addRowRoutes } from '../../writes/rowRoutes';
import { becameDeleted, type Edit } from '../../writes/types';
import { categories as categoryTable } from './tables';

type Category = Stored<'category'>;

/** One of these that a transaction or a rule has, if any. */
async function oneInUse({ tx, ledger }: LedgerWrite, candidates: Category[]): Promise<Category | undefined> {
  if (candidates.length === 0) return undefined;
  const ids = candidates.map(({ id }) => id);
  const isCandidate = (id: SQL): SQL => isAnyOf(id, ids);
  for (const kind of ['transaction', 'rule'] as const) {
    for (const place of referencesOf(kind, 'category')) {
      const { rows } = await tx.execute<{ id: string }>(sql`
        select ${firstValueAt(place, 'uuid', isCandidate)} as id from ${tables[kind]}
        where "ledgerId" = ${ledger.id} and "deletedAt" is null and ${anyValueAt(place, 'uuid', isCandidate)} limit 1`);
      if (rows[0]) return candidates.find(({ id }) => id === rows[0]?.id);
    }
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

  const heirless: Category[] = [];
  for (const { after: category } of deleted) {
    const heir = followForwarding(byId, category.id);
    if (!heir) heirless.push(category);
    else if (heir.kind !== category.kind)
      throw conflict(`Replace ${category.name} with another ${category.kind} category.`);
  }
  const used = await oneInUse(write, heirless);
  if (used) throw conflict(`${used.name} has transactions. Choose a category to replace it.`);
  await handOver(write, 'category');
}

export const categories: Feature = {
  routes(api, services) {
    const resource = { kind: 'category', plural: 'categories' } as const;
    addRowRoutes(api, services, resource);
    addListRoute(api, services, { ...resource, orderBy: sql`position, name` });
  },
  jobs: [handOverInSteps],
  hooks: { category: { before: keepKindsInUse, after: handOverDeleted } },
};
