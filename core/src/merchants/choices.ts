import { v5 } from 'uuid';
import type { MerchantChoice, Transaction } from '../model/rows';
import { change, type Change } from '../sync/operations';
import { logoPathOf } from './catalogue';

const NAMESPACE = 'b3c1a7de-42f6-4d0b-8a6e-97c5d2f0e318';

export type Correction = Pick<MerchantChoice, 'catalogueId' | 'name' | 'useCategoryIcon' | 'categoryId'>;
export type TransactionMerchant = Pick<Transaction, 'merchantKey' | 'merchantName' | 'merchantLogoUrl'>;

export const NO_CORRECTION: Correction = {
  catalogueId: null,
  name: null,
  useCategoryIcon: false,
  categoryId: null,
};

/** Two devices that correct the same merchant write the same row, and their fields merge. */
function merchantChoiceId(ledgerId: string, merchantKey: string): string {
  return v5(`${ledgerId} ${merchantKey}`, NAMESPACE);
}

export function correctionChange(
  ledgerId: string,
  merchantKey: string,
  fields: Partial<Correction & Pick<MerchantChoice, 'isTransfer'>>,
): Change {
  const id = merchantChoiceId(ledgerId, merchantKey);
  return change('merchantChoice', ledgerId, { id, merchantKey, deletedAt: null, ...fields });
}

export function isCorrected({ catalogueId, name, useCategoryIcon, categoryId }: Correction): boolean {
  return useCategoryIcon || catalogueId !== null || name !== null || categoryId !== null;
}

/** The logo to draw, or null for the category icon. It does not know of the ledger's switch. */
export function correctedLogo(logoUrl: string | null, correction: Correction = NO_CORRECTION): string | null {
  if (correction.useCategoryIcon) return null;
  return correction.catalogueId === null ? logoUrl : logoPathOf(correction.catalogueId);
}
