import { followForwarding } from '@cashflow/core/model/forwarding';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { conflict } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { handOver } from '../../writes/handOver';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { loadForwarding } from '../../writes/references';
import { addListRoute, addRowRoutes } from '../../writes/rowRoutes';
import { becameDeleted, becameLive, type Edit } from '../../writes/types';
import { tags as tagTable } from './tables';

/** Two offline devices may each create "trip". The second is stored as deleted, and forwards to the first. */
async function keepNamesUnique({ tx, ledger, now }: LedgerWrite, edits: Edit<'tag'>[]): Promise<void> {
  const edited = new Set(edits.map(({ after }) => after.id));
  const stored = await tx
    .select({ id: tagTable.id, name: tagTable.name })
    .from(tagTable)
    .where(and(eq(tagTable.ledgerId, ledger.id), isNull(tagTable.deletedAt)));
  const idByName = new Map(
    stored.filter(({ id }) => !edited.has(id)).map((tag) => [foldText(tag.name), tag.id]),
  );

  const established = edits.filter((edit) => !edit.after.deletedAt && !becameLive(edit));
  for (const edit of [...established, ...edits.filter(becameLive)]) {
    const tag = edit.after;
    const holder = idByName.get(foldText(tag.name));
    if (!holder) idByName.set(foldText(tag.name), tag.id);
    else if (becameLive(edit)) Object.assign(tag, { deletedAt: now.toISOString(), replacedById: holder });
    else throw conflict(`There is already a tag called ${tag.name}. Merge the two instead.`);
  }
}

async function handOverDeleted(write: LedgerWrite, edits: Edit<'tag'>[]): Promise<void> {
  const deleted = edits.filter((edit) => edit.before && becameDeleted(edit));
  if (deleted.length === 0) return;
  const byId = await loadForwarding(write, 'tag');

  for (const { after: tag } of deleted) {
    if (tag.replacedById && !followForwarding(byId, tag.id))
      throw conflict(`The tag that ${tag.name} was to merge into is gone.`);
  }
  await handOver(write, 'tag');
}

export const tags: Feature = {
  routes(api, services) {
    const resource = { kind: 'tag', plural: 'tags' } as const;
    addRowRoutes(api, services, resource);
    addListRoute(api, services, { ...resource, orderBy: sql`lower(name)` });
  },
  hooks: { tag: { before: keepNamesUnique, after: handOverDeleted } },
};
