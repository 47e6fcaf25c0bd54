import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { resolveTags, typedTagsField, type TypedTags } from '@cashflow/core/transactions/tagging';
import type { Transaction } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { change, type Change } from '@cashflow/core/sync/operations';
import * as z from 'zod';
import type { LedgerBook } from '@/lib/db/book';
import { changedFields } from '@/lib/sync/changedFields';

type Plain = Pick<Transaction, 'type' | 'categoryId' | 'date' | 'note' | 'accountId'>;
/** What the transaction form holds. */
export type TransactionDraft = Plain & { amount: string; tags: TypedTags };
export type TransactionValues = Plain & { amount: number; tags: string[] };

export function transactionSchema(
  amount: z.ZodType<number, string>,
): z.ZodType<TransactionValues, TransactionDraft> {
  return writableSchemas.transaction
    .pick({ type: true, categoryId: true, date: true, note: true, accountId: true })
    .extend({ amount, tags: typedTagsField });
}

export function blankDraft(date: CalendarDate): TransactionDraft {
  return {
    amount: '',
    type: 'expense',
    categoryId: null,
    date,
    note: '',
    accountId: null,
    tags: { names: [], draft: '' },
  };
}

export function tagNamesOf({ tagIds }: Pick<Transaction, 'tagIds'>, book: LedgerBook): string[] {
  return tagIds.flatMap((id) => book.tagsById.get(id)?.name ?? []);
}

export function draftOf(transaction: Transaction, amount: string, book: LedgerBook): TransactionDraft {
  const { type, categoryId, date, note, accountId } = transaction;
  return {
    amount,
    type,
    categoryId,
    date,
    note,
    accountId,
    tags: { names: tagNamesOf(transaction, book), draft: '' },
  };
}

interface Target {
  id: string;
  ledgerId: string;
  book: LedgerBook;
  newId: () => string;
  /** What the form opened with. Only the fields that differ are written, so other people's edits survive. */
  before?: TransactionValues;
}

export function transactionChanges(
  values: TransactionValues,
  { id, ledgerId, book, newId, before }: Target,
): Change[] {
  const changed = before ? changedFields(before, values) : values;
  if (Object.keys(changed).length === 0) return [];
  const { amount, tags, ...plain } = changed;
  const tagging = tags && resolveTags(tags, ledgerId, book.rows.tag, newId);
  const fields = {
    ...plain,
    ...(amount && { amountMinor: amount }),
    ...(tagging && { tagIds: tagging.tagIds }),
  };
  return [...(tagging?.changes ?? []), change('transaction', ledgerId, { id, ...fields })];
}
