import { setTimeout as delay } from 'node:timers/promises';
import { placeOfData } from '../platform/db/database';
import type { Settings } from '../platform/settings';
import { startServer, type RunningServer } from '../server';

/** Whatever is unfinished by then is rolled back, as after a crash. */
const SHUTDOWN_MS = 10_000;

export async function serve(settings: Settings): Promise<string> {
  const server = await startServer(settings);
  stopOnSignals(server);
  void server.services.database.halted?.then(({ message }) => {
    console.error(`Stopping, because ${settings.dataDir} cannot be written: ${message}. Saved data is safe.`);
    stop(server, 1);
  });
  // pg-boss records a job's end without awaiting it. If the database is away then, the job only runs again.
  process.on('unhandledRejection', (err) => server.api.log.error({ err }, 'A background task failed'));
  return [
    `Cashflow is running at ${settings.publicUrl ?? server.url}`,
    settings.publicUrl && `Listening on ${server.url}`,
    `Data is kept in ${placeOfData(settings)}`,
    `Backups go to ${settings.backupDir}`,
    !settings.smtpUrl && 'Sign-in codes will appear here.',
  ]
    .filter(Boolean)
    .join('\n');
}

export function stopOnSignals(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(server, 0));
}

function stop(server: RunningServer, exitCode: number): void {
  void Promise.race([server.close(), delay(SHUTDOWN_MS)]).finally(() => process.exit(exitCode));
}
