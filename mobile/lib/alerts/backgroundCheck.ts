import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { startSession } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { deliverDeviceAlerts } from './deviceAlerts';

const TASK = 'check-budget-alerts';
const SHORTEST_INTERVAL_MINUTES = 15;

// The system may start the app with no screen, so the entry file imports this module.
defineTask(TASK, async () => {
  await startSession();
  const { status, device } = useSession.getState();
  if (status !== 'signedIn' || !device) return BackgroundTaskResult.Success;
  await device.sync();
  await deliverDeviceAlerts(device);
  return device.store.getState().syncProblem ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
});

/** Whether the system should wake the app now and then to fetch alerts. It decides when. */
export async function checkInBackground(wanted: boolean): Promise<void> {
  if (wanted === (await isTaskRegisteredAsync(TASK))) return;
  if (wanted) await registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK);
}
