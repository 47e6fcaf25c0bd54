import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useDeviceState } from '@/hooks/useDevice';
import { useUser } from '@/hooks/useLedgers';
import { useSession } from '@/lib/session/store';
import { SignInScreen } from './SignInScreen';

/** For a session that has expired or that the server does not know, and for a change of server. Otherwise it leads to Home. */
export function SignInAgainScreen(): ReactNode {
  const { expired, changingServer } = useSession();
  const isUnknown = useDeviceState(({ syncProblem }) => syncProblem?.needsSignIn === true);
  const needed = expired || changingServer || isUnknown;
  const { email } = useUser();
  useFocusEffect(
    useCallback(() => {
      if (!needed) router.dismissTo('/');
    }, [needed]),
  );
  useEffect(() => () => useSession.setState({ changingServer: false }), []);
  return needed && <SignInScreen knownEmail={email ?? undefined} />;
}
