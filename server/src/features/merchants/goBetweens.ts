import type { Merchant } from './merchantList';
import { afterBankWording } from './recognition/wrapping';

const PAPER_OR_WIRE = /^(?:che(?:ck|que)|chq|scheck|wire|(?:\w+ )*draft)$/i;

/** Cheques, wallets and transfers that name nobody gather under one merchant, whoever was paid. */
export function isGoBetween(merchant: Merchant | undefined, name: string | null): boolean {
  if (merchant) return merchant.purpose === null;
  return name !== null && (PAPER_OR_WIRE.test(name) || afterBankWording(name).named === '');
}
