import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { appActivity } from '@/lib/platform/appActivity';
import { startSession, stillSignedIn } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { showSnapshot } from './homeScreen';
import { createPublisher } from './publisher';

const TASK = 'refresh-widgets';
const SHORTEST_INTERVAL_MINUTES = 15;

const publisher = createPublisher({ session: useSession, appActivity, show: showSnapshot, now: Date.now });
publisher.follow();

defineTask(TASK, async () => {
  await startSession();
  if (await stillSignedIn()) await useSession.getState().device?.sync();
  // The sync may have found that the session is over.
  await stillSignedIn();
  await publisher.refresh();
  return BackgroundTaskResult.Success;
});

useSession.subscribe(({ status }, before) => {
  if (status === before.status || (status !== 'signedIn' && status !== 'signedOut')) return;
  // Where the system forbids background work, widgets still refresh whenever the app runs.
  refreshInBackground(status === 'signedIn').catch(() => undefined);
});

async function refreshInBackground(wanted: boolean): Promise<void> {
  if (wanted === (await isTaskRegisteredAsync(TASK))) return;
  if (wanted) await registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK);
}
