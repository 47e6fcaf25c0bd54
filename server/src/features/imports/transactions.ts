import type { Transaction } from '@cashflow/core/model/rows';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { v7 as timeOrderedId } from 'uuid';
import type { Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import {
  merchantDescriber,
  merchantFieldsOf,
  type Describer,
  type Description,
} from '../merchants/describer';
import { sampleOf } from '../merchants/ledgerRecogniser';
import { cleanText } from './cleanText';
import { typeOf, type Labels } from './labels';
import type { LedgerView } from './payments';
import type { ImportSource, IncomingRow } from './types';

export const MAX_BANK_TEXT = 500;

export type TransactionPatch = Patch<'transaction'>;

export interface DescribedRow {
  /** The transaction that the row is, or will be. */
  id: string;
  row: IncomingRow;
  description: Description;
}

export function reviewStateIn({ ledger }: LedgerWrite): Transaction['reviewState'] {
  return ledger.importMode === 'review' ? 'needs_review' : 'accepted';
}

/** A describer that has learnt the bank's wording from these rows. */
export function describerFor(view: LedgerView, rows: readonly IncomingRow[]): Promise<Describer> {
  const lines = sampleOf(rows).map((row) => ({
    bankText: bankTextOf(row) ?? '',
    type: typeOf(row),
    bankCode: row.bankCode,
  }));
  return merchantDescriber(view, lines);
}

/** Without an `id`, the row is a new transaction. */
export function describeRow(describe: Describer, row: IncomingRow, id = timeOrderedId()): DescribedRow {
  return { id, row, description: describe(bankTextOf(row) ?? '', typeOf(row), row.bankCode) };
}

/** The further text follows on a line of its own, so that the first line stays the bank's words for the payee. */
function bankTextOf({ text, details }: IncomingRow): string | null {
  const rest = cleanText(details ?? '', Math.max(0, MAX_BANK_TEXT - text.length - 1));
  return rest ? `${text}\n${rest}` : text || null;
}

/** The fields that follow the bank. */
function bankFields(
  { ledger }: LedgerWrite,
  { origin }: ImportSource,
  { id, row, description }: DescribedRow,
): TransactionPatch {
  return {
    id,
    amountMinor: Math.abs(row.amountMinor),
    type: typeOf(row),
    date: row.date,
    accountId: row.accountId,
    bankState: row.pending ? 'pending' : 'posted',
    bankText: bankTextOf(row),
    bankCode: row.bankCode ?? null,
    externalId: row.externalId,
    bankDate: row.date,
    bankAmount: row.amountMinor / 10 ** decimalsOf(ledger.currency),
    bankAccountId: row.accountId,
    transferHint: row.transferHint ?? null,
    linkId: origin.kind === 'feed' ? origin.linkId : null,
    categoryId: description.categoryId,
    ...merchantFieldsOf(description),
  };
}

// What a file says was once a person's choice, so a stamp keeps recognition from replacing it. Rows share
// these objects, which lets a batch send each to the database once.
const STAMPS = {
  category: { '*': 0, categoryId: 0 },
  merchant: { '*': 0, merchantName: 0 },
  both: { '*': 0, categoryId: 0, merchantName: 0 },
};

/** Where a file only agrees with recognition, the transaction goes on following the merchant's corrections. */
const unlessSame = (inFile: string | null, recognised?: string | null): string | null =>
  inFile === recognised ? null : inFile;

/** The category that a new row gets, unless it is a refund. */
export function categoryOfNew({ row, description }: DescribedRow, labels: Labels): string | null {
  return (description.isUsualCategory ? null : labels.categoryOf(row)) ?? description.categoryId;
}

/** Write its transactions with `at: 0`, so that any edit by a user outranks them. */
export function transactionMaker(
  write: LedgerWrite,
  request: ImportSource,
  labels: Labels,
): (described: DescribedRow) => TransactionPatch {
  const now = write.now.toISOString();
  const { origin, createdBy } = request;
  return (described) => {
    const { row } = described;
    const transaction = bankFields(write, request, described);
    transaction.source = 'import';
    transaction.reviewState = row.setAside ? 'dismissed' : reviewStateIn(write);
    transaction.fromApp = row.fromApp ?? null;
    transaction.note = row.note ? cleanText(row.note, 200) : '';
    transaction.tagIds = row.tagNames?.length ? labels.tagsOf(row) : undefined;
    if (row.foreign) Object.assign(transaction, row.foreign);
    if (row.parts) transaction.parts = labels.partsOf(row);
    transaction.batchId = origin.kind === 'file' ? origin.batchId : null;
    transaction.createdBy = createdBy;
    transaction.createdAt = transaction.updatedAt = now;

    const categoryId = unlessSame(categoryOfNew(described, labels), transaction.categoryId);
    const merchantName =
      row.merchantName && unlessSame(cleanText(row.merchantName, 80), transaction.merchantName);
    if (categoryId) transaction.categoryId = categoryId;
    if (merchantName) transaction.merchantName = merchantName;
    if (categoryId || merchantName)
      transaction.stamps = STAMPS[categoryId ? (merchantName ? 'both' : 'category') : 'merchant'];
    return transaction;
  };
}

/** Brings a stored transaction up to date with its bank, except in the fields that a user has set. */
export function refreshedTransaction(
  write: LedgerWrite,
  request: ImportSource,
  stored: Stored<'transaction'>,
  described: DescribedRow,
): TransactionPatch {
  const transaction = bankFields(write, request, described);
  if (stored.bankState === 'posted') delete transaction.bankState;
  else if (transaction.bankState === 'posted' && !stored.isTransfer)
    transaction.reviewState = reviewStateIn(write);

  const isSameKind = transaction.type === stored.type;
  const isSameMerchant = transaction.merchantKey === stored.merchantKey;
  if (isSameKind && stored.categoryId && (isSameMerchant || !transaction.categoryId))
    delete transaction.categoryId;
  if (!isSameKind && 'type' in stored.stamps) delete transaction.categoryId;
  for (const field of Object.keys(stored.stamps)) delete transaction[field as keyof TransactionPatch];

  const deletedAt = stored.deletedByBank ? null : stored.deletedAt;
  return {
    ...transaction,
    withdrawnAt: null,
    deletedByBank: null,
    deletedAt,
    updatedAt: write.now.toISOString(),
  };
}
