import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '@/lib/api/client';
import { showError } from '@/lib/feedback/toast';
import { signInWithToken } from '@/lib/session/signIn';

/** Signs in with a link's `?token=`, then takes the token out of the address. True until then. */
export function useSignInLink(): boolean {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const { token, ...params } = Object.fromEntries(
    Object.entries(useGlobalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`)),
  );
  const carryOn = useEffectEvent(() => router.replace({ pathname, params }));

  useEffect(() => {
    if (typeof token !== 'string') return;
    signInWithToken(token)
      .catch((error) =>
        showError(
          error instanceof ApiError && error.status === 401 ? 'That sign-in link is no longer valid.' : error,
        ),
      )
      .finally(() => carryOn());
  }, [token]);
  return typeof token === 'string';
}
