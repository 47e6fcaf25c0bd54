import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@cashflow/core/calendar/dates';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { databaseFailureOf } from '../../platform/db/failures';
import type { Job } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import { readHeader, rowCountsOf, timeInName } from './file';
import { backupsToKeep } from './thinning';
import { writeBackup } from './write';

const UPGRADES_KEPT = 3;

type Occasion = 'daily' | 'before-upgrade';

interface Found {
  path: string;
  madeAt: Date;
  hasAccounts: boolean;
}

/** Newest first. Files under any other name are the operator's, and are never touched. */
async function backupsIn(folder: string, occasion: Occasion): Promise<Found[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const found: Found[] = [];
  for (const name of (await readdir(folder)).sort().reverse()) {
    const time = new RegExp(
      `^${occasion}-(\\d{4}-\\d\\d-\\d\\dT\\d\\d)(\\d\\d)(\\d\\d)\\.backup(\\.partial)?$`,
    ).exec(name);
    if (!time) continue;
    const path = join(folder, name);
    const header = time[4] ? await rm(path) : await readHeader(path).catch(() => undefined);
    const madeAt = new Date(`${time.slice(1, 4).join(':')}Z`);
    if (header) found.push({ path, madeAt, hasAccounts: Boolean(rowCountsOf(header).users) });
  }
  return found;
}

async function addBackup(db: Db, folder: string, occasion: Occasion, now: Date): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeBackup(db, join(folder, `${occasion}-${timeInName(now)}.backup`));
  const all = await backupsIn(folder, occasion);
  const useful = all.filter(({ hasAccounts }) => hasAccounts);
  if (useful.length === 0) return;
  const kept = occasion === 'daily' ? backupsToKeep(useful) : useful.slice(0, UPGRADES_KEPT);
  for (const old of all) if (!kept.includes(old)) await rm(old.path);
}

/** A backup that fails is reported, and stops nothing else. */
function report({ backupDir }: Settings, error: unknown): void {
  const { message } = databaseFailureOf(error) ?? (error as Error);
  console.error(`The automatic backup to ${backupDir} failed: ${message}`);
}

export function backUpBeforeUpgrade(settings: Settings): (db: Db) => Promise<void> {
  return (db) =>
    addBackup(db, settings.backupDir, 'before-upgrade', new Date()).catch((error) => report(settings, error));
}

async function isDue(db: Db, folder: string, now: Date): Promise<boolean> {
  const earlier = await backupsIn(folder, 'daily');
  // A server that was started on an empty folder must not push out the backups of the data that was lost.
  if ((await db.$count(users)) === 0) return earlier.length === 0;
  return !earlier.some(({ madeAt, hasAccounts }) => {
    const age = now.getTime() - madeAt.getTime();
    return hasAccounts && age >= 0 && age < DAY_MS;
  });
}

export const backUpDaily: Job = {
  name: 'back-up-daily',
  cron: '*/10 * * * *',
  waitsAtStart: true,
  async run({ db, settings, now }) {
    try {
      if (await isDue(db, settings.backupDir, now())) await addBackup(db, settings.backupDir, 'daily', now());
    } catch (error) {
      report(settings, error);
    }
  },
};
