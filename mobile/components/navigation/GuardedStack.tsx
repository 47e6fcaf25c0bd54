import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { resumeLedgerQueries } from '@/lib/session/queryCache';
import { FollowingLink, LedgerGuard, SessionGuard } from './guards';
import { useSignInLink } from './useSignInLink';

const ROUTES_WITHOUT_LEDGER = ['profile/index', 'profile/delete', 'invite/[token]', 'sign-in', 'unsynced'];

export function GuardedStack(): ReactNode {
  return (
    <FollowingLink value={useSignInLink()}>
      <Stack
        // iOS 26 goes back on a swipe from anywhere, which is also how a chart is read.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenListeners={{ focus: resumeLedgerQueries }}
        screenLayout={({ route, children }) => {
          // Each tab is guarded instead. Without their navigator, the address would forget which was asked for.
          if (route.name === '(tabs)') return children;
          const Guard = ROUTES_WITHOUT_LEDGER.includes(route.name) ? SessionGuard : LedgerGuard;
          return <Guard>{children}</Guard>;
        }}
      />
    </FollowingLink>
  );
}
