import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logAs } from '@/lib/feedback/errorLog';
import { scheduleInBackground } from '@/lib/platform/backgroundSchedule';
import { startSession } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { deliverDeviceAlerts } from './deviceAlerts';

const TASK = 'check-budget-alerts';

// The system may start the app with no screen, so index.ts imports this module.
defineTask(TASK, async () => {
  await startSession();
  const { status, device } = useSession.getState();
  if (status !== 'signedIn' || !device) return BackgroundTaskResult.Success;
  await device.sync();
  await deliverDeviceAlerts(device);
  return device.store.getState().syncProblem ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
});

/** Whether the system should wake the app now and then to fetch alerts. */
export function checkInBackground(wanted: boolean): Promise<void> {
  return scheduleInBackground(TASK, wanted);
}

useSession.subscribe(({ status }, before) => {
  if (status === 'signedOut' && before.status !== status)
    checkInBackground(false).catch(logAs('Stop alert checks'));
});
