import { router } from 'expo-router';

export function openMerchant(key: string): void {
  router.push({ pathname: '/merchant/[key]', params: { key } });
}
