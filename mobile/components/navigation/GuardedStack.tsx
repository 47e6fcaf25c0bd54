import { Stack, useIsFocused } from 'expo-router';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { FirstLedgerScreen } from '@/components/session/FirstLedgerScreen';
import { KeptCopyScreen } from '@/components/session/KeptCopyScreen';
import { SignInScreen } from '@/components/session/SignInScreen';
import { FetchingLedgers, OpenInOtherTab, Starting, StartFailed } from '@/components/session/StartScreens';
import { useDeviceState } from '@/hooks/useDevice';
import { resumeLedgerQueries } from '@/lib/session/queryCache';
import { useSession } from '@/lib/session/store';
import { useSignInLink } from './useSignInLink';

const ROUTES_WITHOUT_LEDGER = ['profile/index', 'profile/delete', 'invite/[token]', 'sign-in', 'unsynced'];

/** Sign-in and the first ledger stand in for a screen rather than redirect, so a link opens once they are done. */
export function GuardedStack(): ReactNode {
  const followingLink = useSignInLink();
  return (
    <Stack
      // iOS 26 goes back on a swipe from anywhere, which is also how a chart is read.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenListeners={{ focus: resumeLedgerQueries }}
      screenLayout={({ route, children }) => (
        <SessionGuard followingLink={followingLink}>
          {ROUTES_WITHOUT_LEDGER.includes(route.name) ? children : <LedgerGuard>{children}</LedgerGuard>}
        </SessionGuard>
      )}
    />
  );
}

function SessionGuard({ followingLink, children }: PropsWithChildren<{ followingLink: boolean }>): ReactNode {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.device?.store.getState().user.id);
  if (status === 'otherTab') return <OpenInOtherTab />;
  if (status === 'failed') return <StartFailed />;
  if (status === 'offering')
    return (
      <OnTop>
        <KeptCopyScreen />
      </OnTop>
    );
  if (status === 'starting' || followingLink) return <Starting />;
  if (status === 'signedIn') return <Fragment key={userId}>{children}</Fragment>;
  return (
    <OnTop>
      <SignInScreen />
    </OnTop>
  );
}

function LedgerGuard({ children }: PropsWithChildren): ReactNode {
  const known = useDeviceState(({ ledgersKnown }) => ledgersKnown);
  const hasLedger = useDeviceState(({ ledgers }) => ledgers.length > 0);
  if (hasLedger) return children;
  return <OnTop>{known ? <FirstLedgerScreen /> : <FetchingLedgers />}</OnTop>;
}

/** Every screen of the stack is guarded, but only the top one shows a stand-in. */
function OnTop({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && children;
}
