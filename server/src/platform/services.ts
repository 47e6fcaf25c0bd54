import type { ServerConfig } from '@cashflow/core/api/replies';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Database, Db } from './db/database';
import type { JobFor, JobQueue } from './jobs/queue';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What routes, jobs and hooks work with. */
export interface Services {
  settings: Settings;
  /** Unrestricted. Inside a transaction use the transaction: the embedded database has one connection. */
  db: Db;
  database: Database;
  jobs: JobQueue<Services>;
  mailer: Mailer;
  log: FastifyBaseLogger;
  features: readonly Feature[];
  now: () => Date;
}

export type Job<Data extends object | void = void> = JobFor<Services, Data>;

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What one feature adds to the server. The write engine adds `hooks` and `rowWriters` to this. */
export interface Feature {
  /** Runs in a Fastify scope of its own, so its body parsers and hooks touch no other feature. */
  routes?: (api: Api, services: Services) => void | Promise<void>;
  jobs?: readonly Job<never>[];
  /** What the feature adds to `GET /config`. */
  offers?: (services: Services) => Partial<ServerConfig>;
}
