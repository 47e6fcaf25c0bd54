import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { resolveTags, typedTagsField, type TypedTags } from '@cashflow/core/entries/tagging';
import type { Transaction } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { change, type Change } from '@cashflow/core/sync/operations';
import * as z from 'zod';
import type { LedgerBook } from '@/lib/sync/book';
import { changedFields } from '@/lib/sync/changedFields';

type Plain = Pick<Transaction, 'type' | 'categoryId' | 'date' | 'note' | 'accountId'>;
/** What the entry form holds. */
export type EntryDraft = Plain & { amount: string; tags: TypedTags };
export type EntryValues = Plain & { amount: number; tags: string[] };

export function entrySchema(amount: z.ZodType<number, string>): z.ZodType<EntryValues, EntryDraft> {
  return writableSchemas.transaction
    .pick({ type: true, categoryId: true, date: true, note: true, accountId: true })
    .extend({ amount, tags: typedTagsField });
}

export function blankDraft(date: CalendarDate): EntryDraft {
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

export function draftOf(entry: Transaction, amount: string, book: LedgerBook): EntryDraft {
  const { type, categoryId, date, note, accountId } = entry;
  return {
    amount,
    type,
    categoryId,
    date,
    note,
    accountId,
    tags: { names: tagNamesOf(entry, book), draft: '' },
  };
}

interface Target {
  id: string;
  ledgerId: string;
  book: LedgerBook;
  newId: () => string;
  /** What the form opened with. Only the fields that differ are written, so other people's edits survive. */
  before?: EntryValues;
}

export function entryChanges(values: EntryValues, { id, ledgerId, book, newId, before }: Target): Change[] {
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
