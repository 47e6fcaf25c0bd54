import * as z from 'zod';
import { parseSettings, type Settings } from '../../platform/settings';

const MIN_KEY_LENGTH = 32;
const NEEDS_KEY =
  `must be at least ${MIN_KEY_LENGTH} random characters, to encrypt bank credentials ` +
  '(make them with `openssl rand -base64 32`, and keep them with your backups)';

const isLoopback = ({ hostname }: URL): boolean => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);

const serverAddress = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address' })
  .transform((text) => new URL(text))
  .refine((url) => url.protocol === 'https:' || isLoopback(url), 'must be an https:// address');

const environment = z
  .object({
    CASHFLOW_SANDBOX_BANK: z.stringbool('must be true or false').optional(),
    SIMPLEFIN_URL: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.tuple([serverAddress], serverAddress))
      .optional(),
    CASHFLOW_SECRET_KEY: z.string().min(MIN_KEY_LENGTH, NEEDS_KEY).optional(),
  })
  .refine((given) => !given.SIMPLEFIN_URL || given.CASHFLOW_SECRET_KEY, {
    path: ['CASHFLOW_SECRET_KEY'],
    error: NEEDS_KEY,
  });

interface BankSettings {
  sandbox: boolean;
  simpleFinServers?: [URL, ...URL[]];
  secretKey?: string;
}

export function bankSettings({ env, publicUrl }: Settings): BankSettings {
  const given = parseSettings(environment, env);
  return {
    sandbox: given.CASHFLOW_SANDBOX_BANK ?? !publicUrl,
    simpleFinServers: given.SIMPLEFIN_URL,
    secretKey: given.CASHFLOW_SECRET_KEY,
  };
}
