import { mayAddLedger } from '@cashflow/core/plans/limits';
import { router } from 'expo-router';
import { newLedgerHref, openPaywall } from '@/lib/navigation/paywall';
import { useLedgers, useUser } from './useLedgers';

export function useMayAddLedger(): boolean {
  const owned = useLedgers().filter(({ role }) => role === 'owner');
  return mayAddLedger(useUser().isPro, owned.length);
}

/** Opens the form for a new ledger, on a template if one is named, or the paywall at the free plan's limit. */
export function useNewLedger(): (start?: string) => void {
  const allowed = useMayAddLedger();
  return (start) => (allowed ? router.push(newLedgerHref(start)) : openPaywall('ledgers', start));
}
