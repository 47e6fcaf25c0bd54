import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import { MAX_TAGS_PER_TRANSACTION } from '@cashflow/core/model/fields';
import type { Direction } from '@cashflow/core/model/rows';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import { badInput } from '../../platform/errors';
import { tables } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import { cleanText } from './cleanText';
import type { IncomingRow } from './types';

const MAX_NEW = { categories: 300, tags: 2000 };
const COLORS = Object.values(PALETTE);

export const typeOf = ({ amountMinor }: IncomingRow): Direction => (amountMinor > 0 ? 'income' : 'expense');

export interface Labels {
  /** The category that the file names for a row. */
  categoryOf(row: IncomingRow): string | null;
  tagsOf(row: IncomingRow): string[];
}

function refuseTooMany(what: keyof typeof MAX_NEW, created: readonly unknown[]): void {
  if (created.length < MAX_NEW[what]) return;
  throw badInput(`This would add more than ${MAX_NEW[what]} ${what}. Check which column holds the ${what}.`);
}

/** Finds the categories and tags that rows name, and creates those that the ledger lacks. */
export async function prepareLabels(write: LedgerWrite, rows: readonly IncomingRow[]): Promise<Labels> {
  const { tx, ledger } = write;
  const { category, tag } = tables;
  const categories = rows.some(({ categoryName }) => categoryName)
    ? await tx
        .select()
        .from(category)
        .where(and(eq(category.ledgerId, ledger.id), isNull(category.deletedAt)))
    : [];
  const tags = rows.some(({ tagNames }) => tagNames?.length)
    ? await tx
        .select({ id: tag.id, name: tag.name })
        .from(tag)
        .where(and(eq(tag.ledgerId, ledger.id), isNull(tag.deletedAt)))
    : [];

  const keyOf = (kind: Direction, name: string): string => `${kind} ${foldText(name)}`;
  const own = new Map(categories.map(({ id, kind, name }) => [keyOf(kind, name), id]));
  const categoryIds = new Map(own);
  const tagIds = new Map(tags.map(({ id, name }) => [foldText(name), id]));
  const newCategories: Patch<'category'>[] = [];
  const newTags: Patch<'tag'>[] = [];
  const firstPosition = categories.reduce((next, { position }) => Math.max(next, position + 1), 0);

  function categoryId(kind: Direction, name: string): string | null {
    if (!name) return null;
    const found = categoryIds.get(keyOf(kind, name));
    if (found) return found;
    // Other apps file a refund under what was bought.
    const refunds = kind === 'income' && own.has(keyOf('expense', name)) && own.get(keyOf(kind, 'Refunds'));
    if (refunds) return refunds;
    refuseTooMany('categories', newCategories);
    const [id, position] = [randomUUID(), firstPosition + newCategories.length];
    newCategories.push({ id, name, kind, position, color: COLORS[position % COLORS.length] });
    categoryIds.set(keyOf(kind, name), id);
    return id;
  }

  const asWritten = { income: new Map<string, string | null>(), expense: new Map<string, string | null>() };
  function categoryOf(row: IncomingRow): string | null {
    const [kind, name] = [typeOf(row), row.categoryName ?? ''];
    if (!asWritten[kind].has(name))
      asWritten[kind].set(name, categoryId(kind, cleanText(name, MAX_CATEGORY_NAME)));
    return asWritten[kind].get(name) ?? null;
  }

  function tagId(name: string): string {
    const found = tagIds.get(foldText(name));
    if (found) return found;
    refuseTooMany('tags', newTags);
    const id = randomUUID();
    newTags.push({ id, name });
    tagIds.set(foldText(name), id);
    return id;
  }

  function tagsOf({ tagNames = [] }: IncomingRow): string[] {
    const names = tagNames.map((name) => cleanText(name, 24)).filter(Boolean);
    return [...new Set(names.slice(0, MAX_TAGS_PER_TRANSACTION).map(tagId))];
  }

  for (const row of rows) {
    categoryOf(row);
    if (row.tagNames?.length) tagsOf(row);
  }
  await write.add('category', newCategories);
  await write.add('tag', newTags);

  return { categoryOf, tagsOf };
}
