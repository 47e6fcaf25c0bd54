import { ENCODING_LABELS, type TextEncoding } from '@cashflow/core/statements/choices';
import { decodeText, encodingOf } from '../../../platform/decodeText';
import type { ReadOptions } from './types';

/** A short statement has too few letters to tell code pages apart, but its currency says where it is from. */
const CURRENCIES_BY_CODE_PAGE: Partial<Record<TextEncoding, string>> = {
  'windows-1250': 'PLN CZK HUF RON BAM RSD ALL',
  'windows-1251': 'RUB UAH BYN BGN KZT KGS MKD MNT',
  'windows-1254': 'TRY AZN',
  'windows-1255': 'ILS',
  'windows-1256': 'AED SAR EGP QAR KWD BHD OMR JOD IQD',
  cp874: 'THB',
  cp932: 'JPY',
  gb18030: 'CNY',
  big5: 'TWD HKD MOP',
  cp949: 'KRW',
};

/** The encoding is null for plain English letters, where no choice of it would change anything. */
export function textOfFile(
  bytes: Buffer,
  { currency, choices }: ReadOptions,
): { text: string; encoding: TextEncoding | null } {
  const [legacy = 'windows-1252'] =
    Object.entries(CURRENCIES_BY_CODE_PAGE).find(([, codes]) => codes.includes(currency)) ?? [];
  const name = choices?.encoding ?? encodingOf(bytes, legacy);
  const shown =
    name === 'ascii' ? null : name in ENCODING_LABELS ? name : name === 'utf-16' ? 'utf-16-le' : legacy;
  return { text: decodeText(bytes, name), encoding: shown as TextEncoding | null };
}
