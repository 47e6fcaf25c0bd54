import envPaths from 'env-paths';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { SetupError } from './errors';

const flag = z.stringbool('must be true or false').optional();
const port = 'must be a port number';

// Only a shell expands ~, and settings also come from service and environment files.
const folder = z.string().transform((path) => path.replace(/^~(?=$|[\\/])/, homedir));

// The app and the links that are mailed all start from the root.
const origin = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, as in https://money.example.com')
  .transform((url) => url.origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((range) => proxy.safeParse(range.trim()).success),
    "must be your proxy's addresses or ranges, as in 127.0.0.1,10.0.0.0/8",
  );

const environment = z.object({
  PORT: z.coerce.number(port).int(port).min(0, port).max(65_535, port).default(4280),
  HOST: z.string().default('127.0.0.1'),
  CASHFLOW_DATA_DIR: folder.default(() => envPaths('cashflow', { suffix: '' }).data),
  CASHFLOW_BACKUP_DIR: folder.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// address, with any # / or ? in its password percent-encoded',
    })
    .optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: proxies.optional(),
  CASHFLOW_LOCAL_BILLING: flag,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Environment = Record<string, string | undefined>;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Where the automatic backups go. */
  backupDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** Set in hosted mode only. It has no trailing slash. */
  publicUrl?: string;
  trustedProxies?: string;
  localBilling: boolean;
  logLevel: string;
  /** For features that read settings of their own, with `parseSettings`. */
  env: Environment;
}

/** Space around a value is dropped, and an empty variable counts as unset. */
export function parseSettings<T>(schema: z.ZodType<T>, env: Environment): T {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim()]);
  const parsed = schema.safeParse(Object.fromEntries(trimmed.filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SetupError(`Check the settings. ${problems.join('; ')}.`);
}

export function readSettings(env: Environment): Settings {
  const given = parseSettings(environment, env);
  return {
    port: given.PORT,
    host: given.HOST,
    dataDir: resolve(given.CASHFLOW_DATA_DIR),
    backupDir: resolve(given.CASHFLOW_BACKUP_DIR ?? join(given.CASHFLOW_DATA_DIR, 'backups')),
    databaseUrl: given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom:
      given.MAIL_FROM ?? `Cashflow <cashflow@${new URL(given.PUBLIC_URL ?? 'http://localhost').hostname}>`,
    publicUrl: given.PUBLIC_URL,
    trustedProxies: given.TRUST_PROXY,
    localBilling: given.CASHFLOW_LOCAL_BILLING ?? !given.PUBLIC_URL,
    logLevel: given.LOG_LEVEL,
    env,
  };
}
