import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit, Patch } from '../../writes/types';
import { transactions } from '../transactions/tables';
import { merchantDescriber, type Description } from './describer';

const MERCHANT_FIELDS = ['merchantKey', 'merchantName', 'merchantLogoUrl'] as const;

type ChoiceEdit = Edit<'merchantChoice'>;
type StoredImport = { bankText: string } & Pick<
  Stored<'transaction'>,
  'id' | 'type' | 'isTransfer' | 'categoryId' | 'stamps' | (typeof MERCHANT_FIELDS)[number]
>;

/** Deleted ones too, since a deletion can be undone. */
function storedImports({ tx, ledger }: LedgerWrite, where: SQL | undefined): Promise<StoredImport[]> {
  const { id, type, isTransfer, categoryId, stamps, merchantKey, merchantName, merchantLogoUrl } =
    transactions;
  const bankText = sql<string>`${transactions.bankText}`;
  return tx
    .select({
      id,
      type,
      isTransfer,
      categoryId,
      stamps,
      merchantKey,
      merchantName,
      merchantLogoUrl,
      bankText,
    })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledger.id), isNotNull(bankText), where));
}

function takesCategory(
  transaction: StoredImport,
  description: Description,
  edit: ChoiceEdit | undefined,
): boolean {
  if (transaction.isTransfer) return false;
  if (transaction.categoryId === null || transaction.categoryId === edit?.before?.categoryId) return true;
  // A transaction that a user moved here has lost its stamps, so an unusual category is taken to be theirs.
  const isMoved = transaction.stamps['*'] > 0;
  if (isMoved && transaction.categoryId !== description.suggestedCategoryId) return false;
  const isOtherMerchant = edit !== undefined && (edit.before?.catalogueId ?? null) !== edit.after.catalogueId;
  return description.isUsualCategory || isOtherMerchant;
}

/**
 * Brings stored imports in line with the catalogue and the ledger's choices: those of the edited choices'
 * merchants, or all. A field with a stamp of its own is a user's and is left alone; nothing here is stamped.
 */
export async function redescribe(write: LedgerWrite, edits?: ChoiceEdit[]): Promise<void> {
  const describe = await merchantDescriber(write);
  const editOf = new Map(edits?.map((edit) => [edit.after.merchantKey, edit]));
  const stored = await storedImports(write, edits && inArray(transactions.merchantKey, [...editOf.keys()]));

  const patches = stored.flatMap((transaction): Patch<'transaction'>[] => {
    const description = describe(transaction.bankText, transaction.type);
    const fields = takesCategory(transaction, description, editOf.get(transaction.merchantKey ?? ''))
      ? ([...MERCHANT_FIELDS, 'categoryId'] as const)
      : MERCHANT_FIELDS;
    const stale = fields.filter(
      (field) => !(field in transaction.stamps) && transaction[field] !== description[field],
    );
    if (stale.length === 0) return [];
    return [{ id: transaction.id, ...Object.fromEntries(stale.map((field) => [field, description[field]])) }];
  });
  await write.put('transaction', patches, { stamp: false });
}
