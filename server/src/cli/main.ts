import { parseArgs } from 'node:util';
import manifest from '../../../package.json' with { type: 'json' };
import { databaseFailureOf } from '../platform/db/failures';
import { SetupError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import { backup, grantProTo, restore } from './operator';
import { serve } from './serve';

const USAGE = `Usage: cashflow COMMAND

  serve                      Run the API, the jobs and the web app
  backup [FILE]              Write every account's data to one file
  restore FILE [--replace]   Load a backup. --replace allows overwriting existing data
          [--undo]           Devices drop what was done since the backup, instead of sending it back
  grant-pro EMAIL [--days N] Give an account Pro, for good or for N days
  grant-pro EMAIL --revoke   End an account's Pro

Settings come from the environment: PORT, HOST, CASHFLOW_DATA_DIR, DATABASE_URL, SMTP_URL, PUBLIC_URL.`;

const OPTIONS = {
  replace: { type: 'boolean' },
  undo: { type: 'boolean' },
  revoke: { type: 'boolean' },
  days: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
} as const;

async function runCommand(): Promise<string | undefined> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.version) return manifest.version;
  if (values.help) return USAGE;
  const [command, argument, ...extra] = positionals;
  if (extra.length > 0) throw new SetupError(USAGE);
  const settings = readSettings(process.env);
  if (command === 'serve' && !argument) return serve(settings);
  if (command === 'backup') return backup(settings, argument);
  if (command === 'restore' && argument) return restore(settings, argument, values);
  if (command === 'grant-pro' && argument) return grantProTo(settings, argument, values);
  throw new SetupError(USAGE);
}

/** Undefined for a fault of the program's own, whose stack is worth showing. */
function explain(error: NodeJS.ErrnoException): string | undefined {
  if (error.code?.startsWith('ERR_PARSE_ARGS')) return USAGE;
  // A failed query's own message lists its values, which in a restore are people's records.
  const failure = databaseFailureOf(error);
  if (failure) return `The database failed: ${failure.message}.`;
  return error instanceof SetupError ? error.message : undefined;
}

try {
  const outcome = await runCommand();
  if (outcome) console.log(outcome);
} catch (error) {
  console.error(explain(error as Error) ?? error);
  process.exit(1);
}
