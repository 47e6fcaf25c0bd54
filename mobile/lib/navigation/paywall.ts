import { router, type Href } from 'expo-router';

/** What the user was trying to do. The paywall opens with it. */
export type ProFeature = 'ledgers' | 'budgets' | 'bank' | 'sharing' | 'flow' | 'locked' | 'restore';

export function paywallHref(feature?: ProFeature): Href {
  return { pathname: '/paywall', params: feature ? { feature } : {} };
}

export function openPaywall(feature?: ProFeature): void {
  router.push(paywallHref(feature));
}
