import { dateField, directionField } from '@cashflow/core/model/fields';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Href } from 'expo-router';
import * as z from 'zod';
import type { LedgerBook } from '@/lib/db/book';
import type { TransactionFilter } from '@/lib/db/transactionFilter';

/** Stands for Uncategorised, or for no merchant, in an address. */
export const NO_CATEGORY_PARAM = 'none';

const lenient = <T extends z.ZodType>(field: T): z.ZodCatch<z.ZodOptional<T>> =>
  field.optional().catch(undefined);
const text = lenient(z.string().min(1));
const paramsSchema = z.object({
  from: lenient(dateField),
  to: lenient(dateField),
  type: lenient(directionField),
  status: lenient(z.enum(['posted', 'pending', 'needs_review', 'dismissed', 'transfer'])),
  categoryId: text,
  tagId: text,
  accountId: text,
  merchantKey: text,
  createdBy: text,
});

/** Names every part, so that it clears them all. */
export const NO_FILTER: TransactionFilter = Object.fromEntries(
  Object.keys(paramsSchema.shape).map((name) => [name, undefined]),
);

/** The filter that an address asks for. Malformed values, and ids from another ledger, are left out. */
export function filterFromParams(params: object, book: LedgerBook): TransactionFilter {
  const { categoryId = null, tagId = null, accountId, merchantKey, ...rest } = paramsSchema.parse(params);
  return {
    ...rest,
    merchantKey: merchantKey === NO_CATEGORY_PARAM ? null : merchantKey,
    categoryId:
      categoryId === NO_CATEGORY_PARAM ? null : followForwarding(book.categoriesById, categoryId)?.id,
    tagId: followForwarding(book.tagsById, tagId)?.id,
    accountId: book.rows.account.find(({ id }) => id === accountId)?.id,
  };
}

/** A part that is undefined stays so, which takes it out of the address. */
export function paramsFromFilter(filter: TransactionFilter): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(filter).map(([name, value]) => [
      name === 'search' ? 'q' : name,
      value === null ? NO_CATEGORY_PARAM : value,
    ]),
  );
}

export function transactionsHref(filter: TransactionFilter): Href {
  return { pathname: '/transactions', params: paramsFromFilter(filter) };
}
