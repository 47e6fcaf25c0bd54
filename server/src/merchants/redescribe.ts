import type { Transaction } from '@cashflow/core/model/rows';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { transactions } from '../transactions/tables';
import type { LedgerWrite } from '../writes/ledgerWrite';
import type { Edit, Patch } from '../writes/types';
import { merchantDescriber } from './describer';

const MERCHANT_FIELDS = ['merchantKey', 'merchantName', 'merchantLogoUrl'] as const;

interface Scope {
  /** Every merchant when left out. */
  merchantKeys?: string[];
  /** Whether a category that nobody chose gives way to a new suggestion. An empty one always does. */
  isOutdated?: (entry: Pick<Transaction, 'merchantKey' | 'categoryId'>) => boolean;
}

/**
 * Brings stored imports in line with the catalogue and the ledger's choices.
 * A field with a stamp of its own was set by a user and is left alone; what is written here gets no stamp.
 */
export async function redescribe(
  write: LedgerWrite,
  { merchantKeys, isOutdated }: Scope = {},
): Promise<void> {
  const describe = await merchantDescriber(write);
  const { id, type, bankText, categoryId, merchantKey, merchantName, merchantLogoUrl, stamps } = transactions;
  // Deleted entries too, since a deletion can be undone.
  const entries = await write.tx
    .select({
      id,
      type,
      bankText: sql<string>`${bankText}`,
      categoryId,
      merchantKey,
      merchantName,
      merchantLogoUrl,
      stamps,
      isTransfer: transactions.isTransfer,
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.ledgerId, write.ledger.id),
        isNotNull(bankText),
        merchantKeys && inArray(merchantKey, merchantKeys),
      ),
    );

  const patches = entries.flatMap((entry) => {
    const description = describe(entry.bankText, entry.type);
    const mayCategorise =
      !entry.isTransfer && (description.isUsualCategory || entry.categoryId === null || isOutdated?.(entry));
    const stale = [...MERCHANT_FIELDS, ...(mayCategorise ? (['categoryId'] as const) : [])].filter(
      (field) => !(field in entry.stamps) && entry[field] !== description[field],
    );
    const patch: Patch<'transaction'> = {
      id: entry.id,
      ...Object.fromEntries(stale.map((field) => [field, description[field]])),
    };
    return stale.length > 0 ? [patch] : [];
  });
  await write.put('transaction', patches, { stamp: false });
}

/** A changed choice reaches the merchant's past entries in the same transaction. */
export function applyChoices(write: LedgerWrite, edits: Edit<'merchantChoice'>[]): Promise<void> {
  const byKey = new Map<string | null, Edit<'merchantChoice'>>(
    edits.map((edit) => [edit.after.merchantKey, edit]),
  );
  return redescribe(write, {
    merchantKeys: edits.map(({ after }) => after.merchantKey),
    isOutdated({ merchantKey, categoryId }) {
      const { before, after } = byKey.get(merchantKey) ?? {};
      const isOtherMerchant = (before?.catalogueId ?? null) !== after?.catalogueId;
      return isOtherMerchant || categoryId === before?.categoryId;
    },
  });
}
