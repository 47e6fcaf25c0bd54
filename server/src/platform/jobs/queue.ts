import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Database, Db } from '../db/database';

/** A job can run again after a crash or a failure, so running it twice must be harmless. */
export interface JobFor<Services, Data extends object | void = void> {
  name: string;
  /** In UTC. A scheduled job also runs at start-up, to make up for the time the server was off. */
  cron?: string;
  /** For heavy work that can wait: it leaves the first moments after a start to the devices that come back. */
  waitsAtStart?: boolean;
  run: (services: Services, data: Data) => Promise<void>;
}

interface EnqueueOptions {
  /** Queues the job only if this transaction commits. Required inside one. */
  tx?: Db;
  afterSeconds?: number;
}

const QUEUE_OPTIONS = {
  // One waiting job for each key, so a burst of identical requests runs once.
  policy: 'short',
  retryLimit: 3,
  retryDelay: 15,
  retryBackoff: true,
  expireInSeconds: 600,
  retentionMinutes: 7 * 24 * 60,
} as const;

const START_WAIT_MS = 20_000;

// Each worker would ask the database for its own jobs. One query a second for all of them costs far less.
const POLL_MS = 1_000;
const WORKER_OPTIONS = { pollingIntervalSeconds: 60, batchSize: 10 };
const QUEUES_WITH_WORK = `select distinct name from pgboss.job where state < 'active' and start_after < now()`;

// pg-boss waits for the times that it has recorded. Those from a clock that ran ahead would stop it until then.
const FORGET_FUTURE_TIMES = `
  update pgboss.version set cron_on = null, maintained_on = null
    where greatest(cron_on, maintained_on) > now() + interval '1 minute';
  update pgboss.job set created_on = now(), start_after = now(), started_on = least(started_on, now())
    where created_on > now() + interval '1 minute' and state < 'completed'`;

export class JobQueue<Services> {
  private readonly boss: PgBoss;
  private readonly running = new Set<Promise<void>>();
  private readonly workerIds = new Map<string, string>();
  private clockWatch?: NodeJS.Timeout;
  private nextPoll?: NodeJS.Timeout;
  private isStopped = false;
  private readonly report = (err: unknown): void => this.log.error({ err }, 'The job queue failed');

  constructor(
    private readonly database: Database,
    private readonly jobs: readonly JobFor<Services, never>[],
    private readonly log: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: database.run },
      archiveCompletedAfterSeconds: 3_600,
      deleteAfterDays: 1,
    });
    this.boss.on('error', this.report);
  }

  async start(): Promise<void> {
    await this.boss.start();
    const existing = new Set((await this.boss.getQueues()).map(({ name }) => name));
    for (const { name } of this.jobs) {
      if (!existing.has(name)) await this.boss.createQueue(name, { name, ...QUEUE_OPTIONS });
    }
  }

  /** Starts this instance's workers and the schedules. */
  async work(services: Services): Promise<void> {
    await this.forgetFutureTimes();
    this.clockWatch = setInterval(() => void this.forgetFutureTimes(), 60_000).unref();
    for (const job of this.jobs) {
      if (job.cron) {
        await this.boss.schedule(job.name, job.cron);
        await this.boss.send(job.name, {});
      }
    }
    const startedAt = performance.now();
    const poll = async (): Promise<void> => {
      await this.wakeWorkers(services, performance.now() - startedAt < START_WAIT_MS).catch(this.report);
      if (!this.isStopped) this.nextPoll = setTimeout(() => void poll(), POLL_MS);
    };
    await poll();
  }

  async enqueue<Data extends object | void>(
    job: JobFor<Services, Data>,
    data: Data,
    { tx, afterSeconds = 0 }: EnqueueOptions = {},
  ): Promise<void> {
    const db: PgBoss.Db | undefined = tx && {
      executeSql: (sql, params) =>
        tx._.session.prepareQuery({ sql, params }, undefined, undefined, false).execute() as never,
    };
    const singletonKey = JSON.stringify([data, afterSeconds]);
    await this.boss.send(job.name, data ?? {}, { db, singletonKey, startAfter: afterSeconds });
  }

  /** Runs what is waiting and due, and what that queues in turn, without workers. A failure is thrown. */
  async drain(services: Services): Promise<void> {
    for (const job of this.jobs) {
      const [waiting] = await this.boss.fetch(job.name);
      if (!waiting) continue;
      await job.run(services, waiting.data as never);
      await this.boss.complete(job.name, waiting.id);
      return this.drain(services);
    }
  }

  async forgetFutureTimes(): Promise<void> {
    await this.database.run(FORGET_FUTURE_TIMES).catch(this.report);
  }

  async stop(): Promise<void> {
    clearInterval(this.clockWatch);
    clearTimeout(this.nextPoll);
    this.isStopped = true;
    await this.boss.stop({ graceful: false });
    await Promise.all(this.running);
  }

  /** A job's worker is started the first time that there is work for it. */
  private async wakeWorkers(services: Services, isJustStarted: boolean): Promise<void> {
    const { rows } = await this.database.run(QUEUES_WITH_WORK);
    const names = new Set((rows as { name: string }[]).map(({ name }) => name));
    for (const job of this.jobs) {
      if (this.isStopped || !names.has(job.name) || (job.waitsAtStart && isJustStarted)) continue;
      const workerId = this.workerIds.get(job.name);
      const run = (batch: PgBoss.Job<unknown>[]): Promise<void> => this.runBatch(services, job, batch);
      if (workerId) this.boss.notifyWorker(workerId);
      else this.workerIds.set(job.name, await this.boss.work(job.name, WORKER_OPTIONS, run));
    }
  }

  /** One job's failure must not fail the others that were fetched with it. */
  private async runBatch(
    services: Services,
    job: JobFor<Services, never>,
    batch: PgBoss.Job<unknown>[],
  ): Promise<void> {
    const run = (async (): Promise<void> => {
      for (const { id, data } of batch) {
        await job.run(services, data as never).catch((err: unknown) => {
          this.log.error({ err, job: job.name }, 'A job failed');
          return this.boss.fail(job.name, id);
        });
      }
    })();
    const settled = run.catch(() => {}).finally(() => this.running.delete(settled));
    this.running.add(settled);
    await run;
  }
}
