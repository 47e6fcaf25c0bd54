import type { User } from '@cashflow/core/model/rows';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Subscription } from 'rxjs';
import { createApi } from '@/lib/api/client';
import { connect, type Connection } from '@/lib/db/connection';
import { openExpoDriver } from '@/lib/db/expoDriver';
import { eraseEverything } from '@/lib/db/keyedRows';
import { createTaskLine } from '@/lib/db/taskLine';
import { logAs, logError } from '@/lib/feedback/errorLog';
import { appActivity } from '@/lib/platform/appActivity';
import { askToKeepStorage } from '@/lib/platform/browserStorage';
import { claimDatabase } from '@/lib/platform/databaseClaim';
import { clearLeftovers } from '@/lib/platform/leftovers';
import { platformFetch } from '@/lib/platform/network';
import { openDevice } from '@/lib/sync/device';
import { sessionState } from '@/lib/sync/failures';
import { handOverCopy, keptCopyOf } from '@/lib/sync/handOver';
import { followServer } from '@/lib/sync/liveUpdates';
import { queryCache, refreshLedgerQueries } from './queryCache';
import { forgetSession, loadServerUrl, loadSession, saveSession, type SavedSession } from './savedSession';
import { useSession } from './store';

export const SESSION_ENDS = {
  ended: {
    notice: 'Your session has ended. Sign in again; anything not yet synced will be sent then.',
    dropQueue: false,
  },
  accountDeleted: { notice: 'Your account has been deleted.', dropQueue: true },
};

const inTurn = createTaskLine();
let database: Promise<Connection> | undefined;
let started: Promise<void> | undefined;
let following: Subscription | undefined;

function openConnection(): Promise<Connection> {
  database ??= claimDatabase(openExpoDriver, () => useSession.setState({ status: 'otherTab' })).then(connect);
  return database;
}

async function dropStoredValues(userId: string): Promise<void> {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId)));
}

async function enter(session: SavedSession): Promise<void> {
  if (session.former) return offerCopy(session, session.former);
  askToKeepStorage().catch(logAs('Ask for lasting storage'));
  let { expiresAt } = session;
  const device = await openDevice({
    connection: await openConnection(),
    storage: AsyncStorage,
    api: createApi({ ...session, fetch: platformFetch }),
    user: session.user,
    now: Date.now,
    newId: randomUUID,
    onSessionEnded: (reason) => void endSession(SESSION_ENDS[reason]),
    onSessionExtended(until) {
      if (useSession.getState().expired) useSession.setState({ expired: false });
      if (until.slice(0, 10) === expiresAt.slice(0, 10)) return;
      expiresAt = until;
      void inTurn(async () => {
        if (await loadSession()) await saveSession({ ...session, expiresAt });
      });
    },
  });
  queryCache.clear();
  useSession.setState({
    status: 'signedIn',
    notice: null,
    changingServer: false,
    offer: null,
    device,
    expired: Date.parse(expiresAt) < Date.now(),
  });
  following = followServer(device, appActivity);
  following.add(device.ledgerChanges.subscribe(refreshLedgerQueries));
}

async function offerCopy(session: SavedSession, former: User): Promise<void> {
  const kept = await keptCopyOf({ connection: await openConnection(), storage: AsyncStorage }, former);
  if (!kept) return settleCopy(session, former, true);
  useSession.setState({ status: 'offering', offer: { ...kept, from: former.email, to: session.user.email } });
}

/** A copy that is not handed over is erased when the device opens under the new account. */
async function settleCopy(saved: SavedSession, former: User, upload: boolean): Promise<void> {
  const session = { ...saved, former: undefined };
  if (upload)
    await handOverCopy({ connection: await openConnection(), storage: AsyncStorage }, former, session.user);
  await dropStoredValues(former.id);
  await saveSession(session);
  await enter(session);
}

export function answerOffer(upload: boolean): Promise<void> {
  return inTurn(async () => {
    const session = await loadSession();
    if (session?.former) await settleCopy(session, session.former, upload);
  });
}

/** Leaves the offer open, for whoever signs in next. */
export function signInAsAnother(): void {
  useSession.setState({ status: 'signedOut', notice: null });
}

/** The account whose copy the device holds, if the server that is now being signed in to does not have it. */
async function formerAccount({ user, serverUrl }: SavedSession): Promise<User | undefined> {
  const previous = await loadSession();
  const holder = previous?.former ?? previous?.user;
  if (!previous || holder?.id === user.id) return undefined;
  if (previous.former || previous.serverUrl !== serverUrl) return holder;
  const state = await sessionState(createApi({ ...previous, fetch: platformFetch })).catch(
    logAs('Check the last session'),
  );
  return state === undefined || state === 'unknown' ? holder : undefined;
}

async function leave(): Promise<void> {
  following?.unsubscribe();
  await useSession.getState().device?.stop();
}

/** Opens the saved session, if there is one. The app and the background task both call it; it runs once. */
export function startSession(): Promise<void> {
  started ??= inTurn(async () => {
    try {
      await openConnection();
      const [session, serverUrl] = await Promise.all([loadSession(), loadServerUrl()]);
      useSession.setState({ serverUrl });
      if (session) await enter(session);
      else useSession.setState({ status: 'signedOut' });
    } catch (error) {
      logError('Start the app', error);
      useSession.setState({
        status: 'failed',
        notice: error instanceof Error ? error.message : String(error),
      });
    }
  });
  return started;
}

export function beginSession(signedIn: SavedSession): Promise<void> {
  return inTurn(async () => {
    const session = { ...signedIn, former: await formerAccount(signedIn) };
    await leave();
    await saveSession(session);
    await enter(session);
  });
}

/** Clears the user's data from the device. Unsynced writes go only with `dropQueue`, which needs the user's consent. */
export function endSession({
  notice,
  dropQueue,
}: {
  notice: string | null;
  dropQueue: boolean;
}): Promise<void> {
  return inTurn(async () => {
    const { device } = useSession.getState();
    await leave();
    await forgetSession();
    if (device && dropQueue) await dropStoredValues(device.store.getState().user.id);
    await eraseEverything((await openConnection()).db);
    await clearLeftovers();
    useSession.setState({ status: 'signedOut', notice, expired: false });
    queryCache.clear();
  });
}

/** Answers once any sign-in or sign-out under way has ended. */
export function stillSignedIn(): Promise<boolean> {
  return inTurn(async () => useSession.getState().status === 'signedIn');
}
