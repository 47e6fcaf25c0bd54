import { v5 } from 'uuid';
import type { MerchantChoice, Transaction } from '../model/rows';
import { change, type Change, type RowPatch } from '../sync/operations';
import { logoPathOf } from './catalogue';
import type { Placer } from './placing';

const NAMESPACE = 'b3c1a7de-42f6-4d0b-8a6e-97c5d2f0e318';

export type Correction = Pick<
  MerchantChoice,
  'catalogueId' | 'name' | 'useCategoryIcon' | 'categoryId' | 'isTransfer' | 'mergedInto'
>;
export type TransactionMerchant = Pick<
  Transaction,
  'merchantKey' | 'merchantName' | 'merchantLogoUrl' | 'purpose'
>;

export const NO_CORRECTION: Correction = {
  catalogueId: null,
  name: null,
  useCategoryIcon: false,
  categoryId: null,
  isTransfer: null,
  mergedInto: null,
};
const CORRECTION_FIELDS = Object.keys(NO_CORRECTION) as (keyof Correction)[];

export const NO_MERCHANT: TransactionMerchant = {
  merchantKey: null,
  merchantName: null,
  merchantLogoUrl: null,
  purpose: null,
};

/** A choice without its row's own fields. */
export function correctionIn(choice: Correction): Correction {
  return Object.fromEntries(CORRECTION_FIELDS.map((field) => [field, choice[field]])) as Correction;
}

/** Its id follows from the merchant, so two devices that correct one merchant write one row, and their fields merge. */
export function correctionPatch(
  ledgerId: string,
  merchantKey: string,
  fields: Partial<Correction>,
): RowPatch<'merchantChoice'> {
  return { id: v5(`${ledgerId} ${merchantKey}`, NAMESPACE), merchantKey, deletedAt: null, ...fields };
}

export function correctionChange(ledgerId: string, merchantKey: string, fields: Partial<Correction>): Change {
  return change('merchantChoice', ledgerId, correctionPatch(ledgerId, merchantKey, fields));
}

export function isCorrected(correction: Correction): boolean {
  return CORRECTION_FIELDS.some((field) => correction[field] !== NO_CORRECTION[field]);
}

/** A person chose its category: by typing it, by changing it, or in the app that it came from. */
export function isChosenCategory({
  categoryId,
  stamps,
}: Pick<Transaction, 'categoryId' | 'stamps'>): boolean {
  return categoryId !== null && ('categoryId' in stamps || stamps['*'] > 0);
}

/** A person chose another category than the suggested one. An undo writes a suggestion back as if it were chosen. */
export const isException = (transaction: Transaction, place: Placer): boolean =>
  isChosenCategory(transaction) && transaction.categoryId !== place(transaction.purpose);

/** The logo to draw, or null for the category icon. It does not know of the ledger's switch. */
export function correctedLogo(logoUrl: string | null, correction: Correction = NO_CORRECTION): string | null {
  if (correction.useCategoryIcon) return null;
  return correction.catalogueId === null ? logoUrl : logoPathOf(correction.catalogueId);
}
