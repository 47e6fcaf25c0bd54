import type { Direction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';

/** `type` says which total its page leads with, if the merchant has both spending and income. */
export function openMerchant(key: string, type: Direction = 'expense'): void {
  router.push({ pathname: '/merchant/[key]', params: type === 'income' ? { key, type } : { key } });
}
