import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';

/**
 * A ledger query's `enabled`: it waits while its screen is covered, and the navigator resumes it.
 * `useIsFocused` would do the same, but render both screens again on every navigation.
 */
export function useHasFocus(): () => boolean {
  const navigation = use(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}
