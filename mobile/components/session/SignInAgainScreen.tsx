import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useUser } from '@/hooks/useLedgers';
import { useSession } from '@/lib/session/store';
import { SignInScreen } from './SignInScreen';

/** For a session that has expired. With a live one it leads to Home. */
export function SignInAgainScreen(): ReactNode {
  const expired = useSession((session) => session.expired);
  const { email } = useUser();
  useFocusEffect(
    useCallback(() => {
      if (!expired) router.dismissTo('/');
    }, [expired]),
  );
  return expired && <SignInScreen knownEmail={email ?? undefined} />;
}
