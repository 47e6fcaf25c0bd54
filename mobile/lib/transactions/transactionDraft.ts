import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { TransactionMerchant } from '@cashflow/core/merchants/choices';
import {
  merchantFieldsIn,
  typedMerchantField,
  type TypedMerchant,
} from '@cashflow/core/merchants/suggestions';
import type { Transaction } from '@cashflow/core/model/rows';
import { toTypedAmount, typedAmountField } from '@cashflow/core/model/typedAmount';
import { writableSchemas } from '@cashflow/core/model/writable';
import { change, type Change } from '@cashflow/core/sync/operations';
import { fittedParts, PARTS_TOO_LARGE, restOf, type Part } from '@cashflow/core/transactions/parts';
import { NOT_TRANSFER_STATES, TRANSFER_STATES } from '@cashflow/core/transactions/status';
import { resolveTags, seenTags, typedTagsField, type TypedTags } from '@cashflow/core/transactions/tagging';
import * as z from 'zod';
import type { LedgerBook } from '@/lib/db/book';
import { changedFields } from '@/lib/sync/changedFields';
import {
  foreignDraftOf,
  foreignField,
  foreignFieldsOf,
  NOT_FOREIGN,
  type ForeignDraft,
  type ForeignFields,
  type Typing,
} from './foreignDraft';
import { linkValuesOf, NO_LINK, readLink, type LinkDraft, type LinkValues } from './linkDraft';
import { natureOf, type Nature } from './nature';

type Plain = Pick<Transaction, 'type' | 'categoryId' | 'date' | 'note' | 'accountId'> & { nature: Nature };
export type TypedPart = { categoryId: string | null; amount: string };
/** What the transaction form holds. */
export type TransactionDraft = Plain & {
  amount: string;
  tags: TypedTags;
  parts: TypedPart[];
  merchant: TypedMerchant;
  foreign: ForeignDraft;
  link: LinkDraft;
};
export type TransactionValues = Plain & {
  amount: number;
  tags: string[];
  parts: Part[];
  merchant: TransactionMerchant;
  foreign: ForeignFields;
  link: LinkValues;
};

export function transactionSchema({
  currency,
  locale,
}: Typing): z.ZodType<TransactionValues, TransactionDraft> {
  const amount = typedAmountField(currency, locale);
  const part = z
    .object({ categoryId: z.string().nullable(), amount })
    .transform(({ categoryId, amount: amountMinor }) => ({ categoryId, amountMinor }));
  return writableSchemas.transaction
    .pick({ type: true, categoryId: true, date: true, note: true, accountId: true })
    .extend({
      nature: z.custom<Nature>(),
      amount,
      tags: typedTagsField,
      parts: z.array(part),
      merchant: typedMerchantField,
      foreign: foreignField(locale),
      link: z.custom<LinkDraft>(),
    })
    .superRefine(({ nature, categoryId, amount: amountMinor, parts }, context) => {
      const refuse = (message: string, ...path: (string | number)[]): void =>
        context.addIssue({ code: 'custom', message, path });
      if (nature === 'refund' && !categoryId)
        refuse('Choose the category that the money comes back to', 'categoryId');
      if (nature !== 'transfer' && parts.length > 0 && restOf({ amountMinor, parts }) < 0)
        refuse(PARTS_TOO_LARGE, 'parts', parts.length - 1, 'amount');
    })
    .transform((values, context) => ({
      ...values,
      link: readLink(values.nature === 'transfer' ? values.link : NO_LINK, locale, context),
    }));
}

export function blankDraft(date: CalendarDate): TransactionDraft {
  return {
    amount: '',
    nature: 'expense',
    type: 'expense',
    categoryId: null,
    parts: [],
    date,
    note: '',
    accountId: null,
    tags: { names: [], draft: '' },
    merchant: { text: '', picked: null },
    foreign: NOT_FOREIGN,
    link: NO_LINK,
  };
}

export function tagNamesOf({ tagIds }: Pick<Transaction, 'tagIds'>, book: LedgerBook): string[] {
  return tagIds.flatMap((id) => book.tagsById.get(id)?.name ?? []);
}

export function valuesOf(transaction: Transaction, book: LedgerBook): TransactionValues {
  const { amountMinor: amount, type, categoryId, parts, date, note, accountId } = transaction;
  // Money from another ledger is a transfer to the form, also where it counts as income.
  const nature = transaction.otherLedgerId ? 'transfer' : natureOf(transaction, book);
  return {
    amount,
    nature,
    type,
    categoryId,
    parts,
    date,
    note,
    accountId,
    tags: tagNamesOf(transaction, book),
    merchant: merchantFieldsIn(transaction),
    foreign: foreignFieldsOf(transaction),
    link: linkValuesOf(transaction),
  };
}

export function draftOf(transaction: Transaction, typing: Typing, book: LedgerBook): TransactionDraft {
  const values = valuesOf(transaction, book);
  const asTyped = (amountMinor: number): string => toTypedAmount(amountMinor, typing.currency, typing.locale);
  return {
    ...values,
    foreign: foreignDraftOf(transaction, typing),
    link: { ...NO_LINK, ledgerId: transaction.otherLedgerId },
    amount: asTyped(values.amount),
    parts: fittedParts(transaction).map(({ categoryId, amountMinor }) => ({
      categoryId,
      amount: asTyped(amountMinor),
    })),
    tags: { names: values.tags, draft: '' },
    merchant: {
      text: book.merchants.correctionOf(transaction.merchantKey).name ?? transaction.merchantName ?? '',
      picked: values.merchant,
    },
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

/** Whether the form made it a transfer, or made it count again. Undefined when it did neither. */
export function transferChange(
  { nature }: Pick<Plain, 'nature'>,
  before?: Pick<Plain, 'nature'>,
): boolean | undefined {
  const isTransfer = nature === 'transfer';
  return isTransfer === (before?.nature === 'transfer') ? undefined : isTransfer;
}

export function transactionChanges(
  values: TransactionValues,
  { id, ledgerId, book, newId, before }: Target,
): Change[] {
  const { amount, tags, nature, merchant, foreign, link, ...plain } = before
    ? changedFields(before, values)
    : values;
  const tagging = tags && resolveTags(tags, ledgerId, book.rows.tag, newId);
  const isTransfer = transferChange(values, before);
  const fields = {
    ...plain,
    ...((before ?? merchant?.merchantKey) && merchant),
    ...(amount && { amountMinor: amount }),
    ...(foreign && (before ?? foreign.foreignCurrency) && { ...foreign, amountMinor: values.amount }),
    ...(tagging && { tagIds: tagging.tagIds }),
    ...(tagging && before && seenTags(before.tags, book.rows.tag)),
    ...(isTransfer !== undefined && (isTransfer ? TRANSFER_STATES : NOT_TRANSFER_STATES)),
  };
  if (Object.keys(fields).length === 0) return [];
  return [...(tagging?.changes ?? []), change('transaction', ledgerId, { id, ...fields })];
}
