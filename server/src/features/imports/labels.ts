import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import { MAX_TAGS_PER_TRANSACTION } from '@cashflow/core/model/fields';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { looksOf } from '@cashflow/core/statements/categoryMatches';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import type { Db } from '../../platform/db/database';
import { badInput } from '../../platform/errors';
import { tables, type Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import { cleanText } from './cleanText';
import type { IncomingRow } from './types';

const MAX_NEW = { categories: 300, tags: 2000 };
const COLORS = Object.values(PALETTE);

/** A category as a file names it. Without a kind, it has the direction of its row. */
export interface CategoryName {
  categoryName?: string;
  categoryKind?: Direction;
}

type Labelled = CategoryName &
  Pick<IncomingRow, 'amountMinor' | 'tagNames'> & { parts?: (CategoryName & { amountMinor: number })[] };

export const typeOf = ({ amountMinor }: Pick<IncomingRow, 'amountMinor'>): Direction =>
  amountMinor > 0 ? 'income' : 'expense';

export interface Labels {
  /** The category that the file names for a row. */
  categoryOf(row: Labelled): string | null;
  partsOf(row: Labelled): Transaction['parts'];
  tagsOf(row: Labelled): string[];
}

export function liveCategories(db: Db, ledgerId: string): Promise<Stored<'category'>[]> {
  const { category } = tables;
  return db
    .select()
    .from(category)
    .where(and(eq(category.ledgerId, ledgerId), isNull(category.deletedAt)))
    .orderBy(category.position);
}

function refuseTooMany(what: keyof typeof MAX_NEW, created: readonly unknown[]): void {
  if (created.length < MAX_NEW[what]) return;
  throw badInput(`This would add more than ${MAX_NEW[what]} ${what}. Check which column holds the ${what}.`);
}

/** Finds the categories and tags that rows name, and creates those that the ledger lacks. */
export async function prepareLabels(write: LedgerWrite, rows: readonly Labelled[]): Promise<Labels> {
  const { tx, ledger } = write;
  const { tag } = tables;
  const categories = rows.some(({ categoryName, parts }) => categoryName || parts)
    ? await liveCategories(tx, ledger.id)
    : [];
  const tags = rows.some(({ tagNames }) => tagNames?.length)
    ? await tx
        .select({ id: tag.id, name: tag.name })
        .from(tag)
        .where(and(eq(tag.ledgerId, ledger.id), isNull(tag.deletedAt)))
    : [];

  const keyOf = (kind: Direction, name: string): string => `${kind} ${foldText(name)}`;
  const categoryIds = new Map(categories.map(({ id, kind, name }) => [keyOf(kind, name), id]));
  const tagIds = new Map(tags.map(({ id, name }) => [foldText(name), id]));
  const newCategories: Patch<'category'>[] = [];
  const newTags: Patch<'tag'>[] = [];
  const firstPosition = categories.reduce((next, { position }) => Math.max(next, position + 1), 0);

  function categoryId(kind: Direction, name: string): string | null {
    if (!name) return null;
    const found = categoryIds.get(keyOf(kind, name));
    if (found) return found;
    refuseTooMany('categories', newCategories);
    const [id, position] = [randomUUID(), firstPosition + newCategories.length];
    newCategories.push({
      id,
      name,
      kind,
      position,
      ...looksOf(name, kind),
      color: COLORS[position % COLORS.length],
    });
    categoryIds.set(keyOf(kind, name), id);
    return id;
  }

  const asWritten = { income: new Map<string, string | null>(), expense: new Map<string, string | null>() };
  function categoryOf(row: Labelled): string | null {
    const [kind, name] = [row.categoryKind ?? typeOf(row), row.categoryName ?? ''];
    if (!asWritten[kind].has(name))
      asWritten[kind].set(name, categoryId(kind, cleanText(name, MAX_CATEGORY_NAME)));
    return asWritten[kind].get(name) ?? null;
  }

  function partsOf({ parts = [], categoryKind, amountMinor }: Labelled): Transaction['parts'] {
    return parts.map((part) => ({
      categoryId: categoryOf({ categoryKind, ...part, amountMinor }),
      amountMinor: part.amountMinor,
    }));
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

  function tagsOf({ tagNames = [] }: Labelled): string[] {
    const names = tagNames.map((name) => cleanText(name, 24)).filter(Boolean);
    return [...new Set(names.slice(0, MAX_TAGS_PER_TRANSACTION).map(tagId))];
  }

  for (const row of rows) {
    categoryOf(row);
    if (row.parts) partsOf(row);
    if (row.tagNames?.length) tagsOf(row);
  }
  await write.add('category', newCategories);
  await write.add('tag', newTags);

  return { categoryOf, partsOf, tagsOf };
}
