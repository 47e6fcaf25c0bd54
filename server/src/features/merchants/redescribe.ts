import { isChosenCategory } from '@cashflow/core/merchants/choices';
import { catalogueIdOf } from '@cashflow/core/merchants/keys';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Stored } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit, Patch } from '../../writes/types';
import { transactions } from '../transactions/tables';
import { carryChoices } from './carryChoices';
import { merchantFieldsOf } from './describer';
import { ledgerMerchants, type Description, type Identity, type LedgerMerchants } from './ledgerMerchants';
import { ledgerRecogniser } from './ledgerRecogniser';
import type { Recognition } from './recognition/recogniser';
import { catalogueOf } from './serverCatalogue';

// Stored imports follow the catalogue and the ledger's choices. A field with a stamp of its own is a user's and
// is left alone, and nothing here is stamped.

type ChoiceEdit = Edit<'merchantChoice'>;

const { id, type, isTransfer, categoryId, stamps, merchantKey, merchantName, merchantLogoUrl, purpose } =
  transactions;
const COLUMNS = {
  id,
  type,
  isTransfer,
  categoryId,
  stamps,
  merchantKey,
  merchantName,
  merchantLogoUrl,
  purpose,
  bankCode: transactions.bankCode,
};

type StoredImport = { bankText: string } & Pick<Stored<'transaction'>, keyof typeof COLUMNS>;

/** Deleted ones too, since a deletion can be undone. */
function storedImports({ tx, ledger }: LedgerWrite, where?: SQL): Promise<StoredImport[]> {
  return tx
    .select({ ...COLUMNS, bankText: sql<string>`${transactions.bankText}` })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledger.id), isNotNull(transactions.bankText), where));
}

const soldBy = ({ services }: LedgerWrite, catalogueId: string | null): Purpose | null =>
  catalogueOf(services).merchants.get(catalogueId ?? '')?.purpose ?? null;

function storedIdentity(write: LedgerWrite, transaction: StoredImport): Identity {
  const { merchantKey: key, merchantName: name, purpose } = transaction;
  const catalogueId = key && catalogueIdOf(key);
  return { key, name, catalogueId, purpose: purpose ?? soldBy(write, catalogueId) };
}

/** A transaction that was moved here has lost its stamps, so whatever is unusual in it is taken to be the user's. */
const isMoved = (transaction: StoredImport): boolean => transaction.stamps['*'] > 0;

function hasChosenMerchant(transaction: StoredImport, { merchant, written }: Recognition): boolean {
  if ('merchantKey' in transaction.stamps) return true;
  const recognisedKeys = [merchant?.id, written?.key ?? null];
  return isMoved(transaction) && !recognisedKeys.includes(transaction.merchantKey);
}

const changesMerchant = ({ before, after }: ChoiceEdit): boolean =>
  (before?.catalogueId ?? null) !== after.catalogueId;
const changesLook = (edit: ChoiceEdit): boolean =>
  changesMerchant(edit) ||
  (edit.before?.name ?? null) !== edit.after.name ||
  (edit.before?.mergedInto ?? null) !== edit.after.mergedInto ||
  (edit.before?.deletedAt ?? null) !== edit.after.deletedAt;

function takesCategory(transaction: StoredImport, description: Description, edit?: ChoiceEdit): boolean {
  if (transaction.isTransfer) return false;
  if (transaction.categoryId === null || transaction.categoryId === edit?.before?.categoryId) return true;
  if (isChosenCategory(transaction) && transaction.categoryId !== description.suggestedCategoryId)
    return false;
  return description.isUsualCategory || (edit !== undefined && changesMerchant(edit));
}

function stalePatch(
  write: LedgerWrite,
  { describe, kindOf }: LedgerMerchants,
  [transaction, identity]: [StoredImport, Identity],
  edit?: ChoiceEdit,
): Patch<'transaction'>[] {
  const description = describe(identity, transaction.type);
  const fresh: Partial<StoredImport> = merchantFieldsOf(description);

  // A refund stays one, and follows the merchant's purchases. Nothing here turns a transaction into one.
  const side = kindOf(transaction.categoryId) ?? transaction.type;
  const isRefund = side !== transaction.type;
  const filing = isRefund
    ? describe({ ...identity, purpose: soldBy(write, identity.catalogueId) }, side)
    : description;
  // A habit fills gaps, and never refiles the past.
  const isSettled = transaction.categoryId !== null && !filing.isUsualCategory;
  const target = isSettled ? filing.suggestedCategoryId : filing.categoryId;
  const fits = target === null ? !isRefund : kindOf(target) === side;
  if (fits && takesCategory(transaction, filing, edit)) fresh.categoryId = target;

  const stale = Object.entries(fresh).filter(
    ([field, value]) => !(field in transaction.stamps) && transaction[field as keyof StoredImport] !== value,
  );
  return stale.length === 0 ? [] : [{ id: transaction.id, ...Object.fromEntries(stale) }];
}

/** Applies edited choices to their merchants' stored imports, which keep their keys. */
export async function applyChoices(write: LedgerWrite, edits: ChoiceEdit[]): Promise<void> {
  const editOf = new Map(edits.map((edit) => [edit.after.merchantKey, edit]));
  const merchants = await ledgerMerchants(write, [...editOf.keys()]);
  const { mainKey, keysOf } = merchants.book;
  const stored = await storedImports(write, inArray(merchantKey, [...editOf.keys()].flatMap(keysOf)));
  // Only the bank's text still has the name that a correction replaced.
  const recognise = edits.some(changesLook) ? await ledgerRecogniser(write, stored) : null;

  function identityOf(transaction: StoredImport): Identity {
    const recognition = recognise?.(transaction);
    if (!recognition || hasChosenMerchant(transaction, recognition))
      return storedIdentity(write, transaction);
    return { ...merchants.identify(recognition), key: transaction.merchantKey };
  }
  const patches = stored.flatMap((transaction) => {
    const key = transaction.merchantKey ?? '';
    const edit = editOf.get(key) ?? editOf.get(mainKey(key));
    const [patch] = stalePatch(write, merchants, [transaction, identityOf(transaction)], edit);
    if (!patch || recognise) return patch ?? [];
    return 'categoryId' in patch ? { id: patch.id, categoryId: patch.categoryId } : [];
  });
  await write.put('transaction', patches, { stamp: false });
}

/** Recognises all of a ledger's imports again. */
export async function redescribe(write: LedgerWrite): Promise<void> {
  const stored = await storedImports(write);
  const recognise = await ledgerRecogniser(write, stored);
  const { identify, book } = await ledgerMerchants(write, []);
  const identified = stored.map((transaction): [StoredImport, Identity] => {
    const recognition = recognise(transaction);
    const isChosen = hasChosenMerchant(transaction, recognition);
    return [transaction, isChosen ? storedIdentity(write, transaction) : identify(recognition)];
  });
  const moves = identified.map(([transaction, { key }]) => ({ from: transaction.merchantKey, to: key }));
  await carryChoices(write, book, moves);

  const merchants = await ledgerMerchants(write);
  const patches = identified.flatMap((pair) => stalePatch(write, merchants, pair));
  await write.put('transaction', patches, { stamp: false });
}
