import { useIsFocused } from 'expo-router';
import { createContext, Fragment, use, type PropsWithChildren, type ReactNode } from 'react';
import { FirstLedgerScreen } from '@/components/session/FirstLedgerScreen';
import { KeptCopyScreen } from '@/components/session/KeptCopyScreen';
import { SignInScreen } from '@/components/session/SignInScreen';
import { FetchingLedgers, OpenInOtherTab, Starting, StartFailed } from '@/components/session/StartScreens';
import { useDeviceState } from '@/hooks/useDevice';
import { useSession } from '@/lib/session/store';

// Sign-in and the first ledger stand in for a screen rather than redirect, so a link opens once they are done.

/** Whether a link's token is being exchanged for a session. */
export const FollowingLink = createContext(false);

export function SessionGuard({ children }: PropsWithChildren): ReactNode {
  const followingLink = use(FollowingLink);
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

/** For a screen that shows a ledger. */
export function LedgerGuard({ children }: PropsWithChildren): ReactNode {
  return (
    <SessionGuard>
      <WithLedger>{children}</WithLedger>
    </SessionGuard>
  );
}

function WithLedger({ children }: PropsWithChildren): ReactNode {
  const known = useDeviceState(({ ledgersKnown }) => ledgersKnown);
  const hasLedger = useDeviceState(({ ledgers }) => ledgers.length > 0);
  if (hasLedger) return children;
  return <OnTop>{known ? <FirstLedgerScreen /> : <FetchingLedgers />}</OnTop>;
}

/** Draws nothing while a guard stands in for the screen. */
export function PastGuards({ children }: PropsWithChildren): ReactNode {
  const followingLink = use(FollowingLink);
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  return isSignedIn && !followingLink && <IfAnyLedger>{children}</IfAnyLedger>;
}

function IfAnyLedger({ children }: PropsWithChildren): ReactNode {
  return useDeviceState(({ ledgers }) => ledgers.length > 0) && children;
}

/** Every screen is guarded, but only the top one shows a stand-in. */
function OnTop({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && children;
}
