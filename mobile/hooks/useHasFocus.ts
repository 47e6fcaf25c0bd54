import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { resumeLedgerQueries } from '@/lib/session/queryCache';

/**
 * A ledger query's `enabled`: it rests while its screen is covered, and catches up when it is shown.
 * `useIsFocused` would do the same, but render both screens again on every navigation.
 */
export function useHasFocus(): () => boolean {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('focus', resumeLedgerQueries), [navigation]);
  return () => navigation?.isFocused() ?? true;
}
