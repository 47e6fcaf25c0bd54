import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logAs } from '@/lib/feedback/errorLog';
import { appActivity } from '@/lib/platform/appActivity';
import { scheduleInBackground } from '@/lib/platform/backgroundSchedule';
import { startSession, stillSignedIn } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { showSnapshot } from './homeScreen';
import { createPublisher } from './publisher';

const TASK = 'refresh-widgets';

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
  scheduleInBackground(TASK, status === 'signedIn').catch(logAs('Schedule widget updates'));
});
