import { router, type Href } from 'expo-router';

/** What the user was trying to do. The paywall opens with it. */
export type ProFeature = 'ledgers' | 'budgets' | 'bank' | 'sharing' | 'flow' | 'locked' | 'restore';

/** `start` is the template that a new ledger opens on after the purchase. */
export function paywallHref(feature?: ProFeature, start?: string): Href {
  return { pathname: '/paywall', params: { ...(feature && { feature }), ...(start && { start }) } };
}

export function openPaywall(feature?: ProFeature, start?: string): void {
  router.push(paywallHref(feature, start));
}

export function newLedgerHref(start?: string): Href {
  return { pathname: '/ledgers/new', params: start ? { start } : {} };
}
