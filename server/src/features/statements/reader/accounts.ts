import { foldText } from '@cashflow/core/text/fold';
import type { FileAccount } from './types';

/** A bank's formats punctuate one number differently, and only its end is fit to show. */
export function numberedAccount(number: string, label: string, kind: FileAccount['kind']): FileAccount {
  const plain = number.replace(/[^\p{L}\d]/gu, '');
  return { key: foldText(plain), name: `${label} ••${plain.slice(-4)}`, kind, numbered: true };
}

export const isAccountNumber = (text: string): boolean =>
  /^([A-Z]{2}\d\d ?[A-Z]{0,4})?\W*(\d\W*){5,}$/.test(text);

export function namedAccount(name: string): FileAccount | null {
  if (!name) return null;
  return isAccountNumber(name)
    ? numberedAccount(name, 'Account', 'depository')
    : { key: foldText(name), name, kind: 'depository' };
}
