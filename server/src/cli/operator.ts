import { DAY_MS } from '@cashflow/core/calendar/dates';
import { emailField, wholeField } from '@cashflow/core/model/fields';
import { countOf } from '@cashflow/core/text/plural';
import { eq } from 'drizzle-orm';
import { resolve } from 'node:path';
import { userWithEmail } from '../features/auth/users';
import { backUpBeforeUpgrade } from '../features/backup/automatic';
import { timeInName, type RowCounts } from '../features/backup/file';
import { restoreBackup, type RestoreOptions } from '../features/backup/restore';
import { snapshotFrom } from '../features/backup/whileServing';
import { saveSnapshot, writeBackup } from '../features/backup/write';
import { endPro, grantPro } from '../platform/access/entitlements';
import { users } from '../platform/access/userTables';
import { openDatabase, placeOfData, type Db } from '../platform/db/database';
import { hasEmbeddedData } from '../platform/db/embedded';
import { callHolder } from '../platform/db/folderSocket';
import { SetupError } from '../platform/errors';
import type { Settings } from '../platform/settings';

const FOR_GOOD = '2199-12-31T00:00:00.000Z';

async function withDatabase<T>(settings: Settings, work: (db: Db) => Promise<T>): Promise<T> {
  const database = await openDatabase(settings, backUpBeforeUpgrade(settings));
  return work(database.db).finally(database.close);
}

function describe({ users: accounts = 0, ledgers = 0, transactions = 0 }: RowCounts): string {
  return `${countOf(accounts, 'account')}, ${countOf(ledgers, 'ledger')} and ${countOf(transactions, 'transaction')}`;
}

export async function backup(settings: Settings, file?: string): Promise<string> {
  if (!settings.databaseUrl && !hasEmbeddedData(settings.dataDir)) {
    throw new SetupError(`There is no data in ${settings.dataDir}. Check CASHFLOW_DATA_DIR or DATABASE_URL.`);
  }
  const path = resolve(file ?? `cashflow-${timeInName(new Date())}.backup`);
  const server = settings.databaseUrl ? undefined : await callHolder(settings.dataDir);
  const saved = await (server
    ? saveSnapshot(snapshotFrom(server), path)
    : withDatabase(settings, (db) => writeBackup(db, path)));
  return `Saved ${describe(saved)} from ${placeOfData(settings)} to ${path}`;
}

export async function restore(
  settings: Settings,
  file: string,
  { replace = false, undo = false }: Partial<RestoreOptions>,
): Promise<string> {
  const restored = await withDatabase(settings, (db) => restoreBackup(db, file, { replace, undo }));
  const devices = undo ? 'drop' : 'send back';
  return `Restored ${describe(restored)} to ${placeOfData(settings)}\nDevices will ${devices} what was done since the backup.`;
}

export async function grantProTo(
  settings: Settings,
  address: string,
  { days, revoke }: { days?: string; revoke?: boolean },
): Promise<string> {
  const { data: email } = emailField.safeParse(address);
  if (!email) throw new SetupError(`${address} is not an email address.`);
  const term = wholeField(1, 36_500)
    .optional()
    .safeParse(days && Number(days));
  if (!term.success) throw new SetupError('--days takes a whole number from 1 to 36500.');
  const expiresAt = term.data ? new Date(Date.now() + term.data * DAY_MS).toISOString() : FOR_GOOD;

  return withDatabase(settings, (db) =>
    db.transaction(async (tx) => {
      const isNew = (await tx.$count(users, eq(users.email, email))) === 0;
      if (isNew && revoke) throw new SetupError(`${email} has no account in ${placeOfData(settings)}.`);
      const userId = await userWithEmail({ now: () => new Date() }, tx, email);
      await endPro(tx, userId);
      if (revoke) return `${email} is on the free plan.`;
      await grantPro(tx, userId, { productId: 'pro.granted', expiresAt, source: 'operator' });
      const granted = `${email} has Pro${term.data ? ` until ${expiresAt.slice(0, 10)}` : ''}.`;
      return isNew ? `${granted} It had no account in ${placeOfData(settings)}, so one was made.` : granted;
    }),
  );
}
