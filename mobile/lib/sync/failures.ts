import type { SessionStateReply } from '@cashflow/core/api/recovery';
import { ApiError, type Api } from '@/lib/api/client';
import { logError } from '@/lib/feedback/errorLog';
import type { SyncProblem } from './state';

export type SessionEnd = 'ended' | 'accountDeleted';

export const SERVER_OUTDATED: SyncProblem = {
  offline: false,
  message:
    'Your server needs upgrading to this version of Cashflow. Until then, changes wait on this device.',
};

const UNKNOWN_SESSION: SyncProblem = {
  offline: false,
  needsSignIn: true,
  holdsOnlyCopy: true,
  message:
    'The server does not know this device. It may have lost its data. Yours is kept here: sign in to send it back.',
};

/** Whether the server judged the request itself, so that sending it again would get the same answer. */
export const isRefusal = ({ status, code }: ApiError): boolean =>
  status >= 400 && status < 500 && ![401, 408, 426, 429].includes(status) && code !== 'restored';

/** Cashflow 0.1.0 lacks the route. Taking its answer for `unknown` loses nothing. */
export function sessionState(api: Api): Promise<SessionStateReply['state']> {
  return api.get<SessionStateReply>('/auth/session').then(
    ({ state }) => state,
    (error: unknown) => {
      if (error instanceof ApiError && error.status === 404) return 'unknown';
      throw error;
    },
  );
}

function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof ApiError) || error.code !== 'unreachable') logError('Sync', error);
  if (error instanceof ApiError) return { offline: error.status === 0, message: error.message };
  const isFull = /SQLITE_FULL|disk is full|QuotaExceeded/i.test(`${error} ${(error as Error | null)?.cause}`);
  return {
    offline: false,
    message: isFull
      ? 'This device could not store what it synced. Free some space.'
      : 'Syncing hit an unexpected error, and will be tried again. The error log in Settings has the details.',
  };
}

/** What to tell the user about a sync that failed, or why their session is over. It never rejects. */
export async function explainFailure(error: unknown, api: Api): Promise<SyncProblem | SessionEnd> {
  if (!(error instanceof ApiError) || error.status !== 401) return problemOf(error);
  return sessionState(api).then((state) => {
    if (state === 'live') return problemOf(error);
    return state === 'unknown' ? UNKNOWN_SESSION : state;
  }, problemOf);
}
