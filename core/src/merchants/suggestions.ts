import * as z from 'zod';
import { textField } from '../model/fields';
import { foldText } from '../text/fold';
import { NO_MERCHANT, type TransactionMerchant } from './choices';
import { writtenKeyOf } from './keys';

/** What a merchant field holds: its text, and the merchant that this names, if it is a known one. */
export interface TypedMerchant {
  text: string;
  picked: TransactionMerchant | null;
}

export function merchantFieldsIn(row: TransactionMerchant): TransactionMerchant {
  const { merchantKey, merchantName, merchantLogoUrl, purpose } = row;
  return { merchantKey, merchantName, merchantLogoUrl, purpose };
}

export const typedMerchantField = z.custom<TypedMerchant>().transform(({ text, picked }, context) => {
  if (picked) return picked;
  const { data: name, error } = textField(80).safeParse(text);
  for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
  return name ? { ...NO_MERCHANT, merchantKey: writtenKeyOf(name), merchantName: name } : NO_MERCHANT;
});

/** Those whose name starts with the text come first, then those with a word that does. Ties keep their order. */
export function merchantsMatching<T extends { merchantName: string }>(
  merchants: readonly T[],
  text: string,
): T[] {
  const typed = foldText(text.trim());
  const key = writtenKeyOf(typed);
  const leading = merchants.filter(
    ({ merchantName }) => !typed || writtenKeyOf(merchantName).startsWith(key),
  );
  const others = merchants.filter(({ merchantName }) => foldText(merchantName).includes(` ${typed}`));
  return [...new Set([...leading, ...others])];
}
