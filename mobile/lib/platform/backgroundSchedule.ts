import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { isTaskRegisteredAsync } from 'expo-task-manager';

const SHORTEST_INTERVAL_MINUTES = 15;

/** Whether the system should wake the app now and then to run a task. It decides when. */
export async function scheduleInBackground(task: string, wanted: boolean): Promise<void> {
  if (wanted === (await isTaskRegisteredAsync(task))) return;
  if (wanted) await registerTaskAsync(task, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  else await unregisterTaskAsync(task);
}
