import type { AddressInfo } from 'node:net';
import { features } from './features/all';
import { backUpBeforeUpgrade } from './features/backup/automatic';
import { answerBackupCommands } from './features/backup/whileServing';
import { openDatabase, type Database } from './platform/db/database';
import { SetupError } from './platform/errors';
import { createApi, mountFeatures } from './platform/http/api';
import { JobQueue } from './platform/jobs/queue';
import { createMailer, type Mailer } from './platform/mail/mailer';
import type { Api, Services } from './platform/services';
import type { Settings } from './platform/settings';
import { discardDeadDrafts } from './writes/draftWrite';

export interface ServerOptions {
  /** Defaults to the one that the settings name. The server closes it. */
  database?: Database;
  mailer?: Mailer;
  now?: () => Date;
  /** False leaves jobs in their queue. */
  workers?: boolean;
}

export interface RunningServer {
  url: string;
  api: Api;
  services: Services;
  close: () => Promise<void>;
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const mailer = options.mailer ?? createMailer(settings);
  const database = options.database ?? (await openDatabase(settings, backUpBeforeUpgrade(settings)));
  const api = createApi(settings);
  const jobs = new JobQueue(
    database,
    features.flatMap((feature) => feature.jobs ?? []),
    api.log,
  );
  const now = options.now ?? ((): Date => new Date());
  const services: Services = {
    settings,
    db: database.db,
    database,
    jobs,
    mailer,
    log: api.log,
    features,
    now,
  };

  let closed: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closed ??= api
      .close()
      .then(() => jobs.stop())
      .finally(() => database.close()));

  try {
    answerBackupCommands(database);
    await database.inTurn(() => jobs.start());
    await discardDeadDrafts(services);
    await mountFeatures(api, services);
    await listen(api, settings);
    if (options.workers ?? true) await jobs.work(services);
  } catch (error) {
    await close();
    throw error;
  }
  return { url: localUrl(api), api, services, close };
}

async function listen(api: Api, { host, port }: Settings): Promise<void> {
  await api.ready();
  try {
    await api.listen({ host, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port} (${code}). Check HOST and PORT.`,
    );
  }
}

function localUrl(api: Api): string {
  const { address, port } = api.server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}
