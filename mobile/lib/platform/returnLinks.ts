import { APPLE_RETURN } from './appleReturn';

export const BANK_RETURN_URL = 'cashflow://bank';

/** The link that ends a visit to Apple's or a bank's page. The call that opened the page is waiting for it. */
export function isReturnLink(link: string): boolean {
  return [APPLE_RETURN.url(), BANK_RETURN_URL].includes(link.replace(/[?#].*/, ''));
}
