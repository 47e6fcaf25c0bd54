import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { APPLE_RETURN } from '@/lib/platform/appleReturn';
import { publicApi, signInThrough } from './signIn';

/** Apple posts its answer to our server, which sends the one-time code on to the app. Resolves quietly if cancelled. */
export async function signInWithApple(): Promise<void> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    // The server names the real client and callback to Apple.
    clientId: 'cashflow',
    redirectUri: APPLE_RETURN.url(),
    usePKCE: false,
    extraParams: {
      from: APPLE_RETURN.from,
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  const result = await request.promptAsync({ authorizationEndpoint: publicApi().url('/auth/apple/start') });
  if (result.type === 'success') {
    await signInThrough('/auth/apple', {
      authorizationCode: result.params.code,
      name: result.params.name,
      nonce,
    });
  } else if (result.type === 'error' && result.params.error !== 'user_cancelled_authorize') {
    throw new Error('Apple did not complete the sign-in. Try again.');
  }
}
