import { merchantBook, type MerchantBook } from '@cashflow/core/merchants/merchantBook';
import { followForwarding, forwardIds } from '@cashflow/core/model/forwarding';
import type { Category, RecordKind, RecordRows, Tag } from '@cashflow/core/model/rows';

/** A ledger's small tables. The lists hold live rows only, with deleted categories and tags forwarded. */
export interface LedgerBook {
  rows: { [K in RecordKind]: RecordRows[K][] };
  /** With the deleted ones, which forward to their replacements. */
  categoriesById: ReadonlyMap<string, Category>;
  tagsById: ReadonlyMap<string, Tag>;
  merchants: MerchantBook;
}

export function buildBook(all: <K extends RecordKind>(kind: K) => RecordRows[K][]): LedgerBook {
  const live = <K extends RecordKind>(kind: K): RecordRows[K][] =>
    all(kind).filter(({ deletedAt }) => !deletedAt);
  const categoriesById = new Map(all('category').map((category) => [category.id, category]));
  const tagsById = new Map(all('tag').map((tag) => [tag.id, tag]));
  const categoryFor = (id: string | null): string | null => followForwarding(categoriesById, id)?.id ?? null;
  const oldestFirst = <T extends { id: string; createdAt: string }>(rows: T[]): T[] =>
    rows.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const merchantChoice = live('merchantChoice').map((choice) => ({
    ...choice,
    categoryId: categoryFor(choice.categoryId),
  }));

  return {
    categoriesById,
    tagsById,
    merchants: merchantBook(merchantChoice),
    rows: {
      category: oldestFirst(live('category')).sort((a, b) => a.position - b.position),
      tag: live('tag').sort((a, b) => a.name.localeCompare(b.name)),
      // A budget keeps the category it was made for; core decides what a deletion does to it.
      budget: oldestFirst(live('budget')),
      budgetRevision: live('budgetRevision'),
      budgetAlert: live('budgetAlert'),
      rule: oldestFirst(live('rule')).map((rule) => ({
        ...rule,
        categoryId: categoryFor(rule.categoryId),
        tagIds: forwardIds(tagsById, rule.tagIds),
      })),
      merchantChoice,
      connection: live('connection').sort((a, b) => a.institutionName.localeCompare(b.institutionName)),
      account: live('account').sort((a, b) => a.name.localeCompare(b.name)),
      netWorthSnapshot: live('netWorthSnapshot').sort((a, b) => (a.date < b.date ? -1 : 1)),
    },
  };
}

export const EMPTY_BOOK = buildBook(() => []);
