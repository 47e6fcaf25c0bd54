import { ApiError, type Api } from '@/lib/api/client';
import { logAs } from '@/lib/feedback/errorLog';
import { sessionState } from '@/lib/sync/failures';

const UNCONFIRMED =
  'The server did not answer, so the account may or may not be deleted. This device will sign out by itself if it is.';

/** Resolves once the account is gone, also when the reply was lost on its way back. */
export async function deleteAccountOnServer(api: Api): Promise<void> {
  try {
    await api.post('/account/deletion', { confirm: 'delete my account' }, { timeoutMs: 120_000 });
  } catch (error) {
    const state = await sessionState(api).catch(logAs('Confirm the account’s deletion'));
    if (state === 'accountDeleted') return;
    throw !state && error instanceof ApiError && error.status === 0 ? new Error(UNCONFIRMED) : error;
  }
}
