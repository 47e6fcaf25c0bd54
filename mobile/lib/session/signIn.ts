import type { LedgersReply, SessionReply } from '@cashflow/core/api/replies';
import { createApi, type Api } from '@/lib/api/client';
import { logAs } from '@/lib/feedback/errorLog';
import { platformFetch } from '@/lib/platform/network';
import { beginSession, endSession, startSession, stillSignedIn } from './lifecycle';
import { saveServerUrl } from './savedSession';
import { useSession } from './store';

function chosenServer(): string {
  const { serverUrl } = useSession.getState();
  if (!serverUrl) throw new Error('Enter your server’s address first.');
  return serverUrl;
}

/** For the routes that need no session. */
export function publicApi(serverUrl = chosenServer()): Api {
  return createApi({ serverUrl, fetch: platformFetch });
}

/** `serverUrl` is an origin without a closing slash. */
export async function chooseServer(serverUrl: string): Promise<void> {
  await saveServerUrl(serverUrl);
  useSession.setState({ serverUrl });
}

export async function requestCode(email: string): Promise<void> {
  await publicApi().post('/auth/email/start', { email });
}

/** Signs in through any route that answers with a session. */
export async function signInThrough(path: string, credentials: object): Promise<void> {
  const reply = await publicApi().post<SessionReply>(path, credentials);
  await beginSession({ ...reply, serverUrl: chosenServer() });
}

export function signInWithCode(email: string, code: string): Promise<void> {
  return signInThrough('/auth/email/verify', { email, code });
}

/** For a link that opens signed in. It never replaces a live session, or a stranger's link could swap the account. */
export async function signInWithToken(token: string): Promise<void> {
  await startSession();
  const { status, device } = useSession.getState();
  if (status === 'signedIn') {
    await device?.sync();
    // A session that the server has just ended is cleared first.
    if ((await stillSignedIn()) && !device?.store.getState().syncProblem?.needsSignIn) return;
  }
  const serverUrl = chosenServer();
  const { user, sessionExpiresAt } = await createApi({
    serverUrl,
    token,
    fetch: platformFetch,
  }).get<LedgersReply>('/ledgers');
  await beginSession({ token, user, expiresAt: sessionExpiresAt, serverUrl });
}

/** Drops unsynced writes too, so ask first when the queue is not empty. */
export async function signOut(): Promise<void> {
  // Offline, the token is still forgotten here and runs out on the server.
  useSession.getState().device?.api.post('/auth/sign-out').catch(logAs('Sign out on the server'));
  await endSession({ notice: null, dropQueue: true });
}
