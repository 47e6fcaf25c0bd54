import { DAY_MS } from '@cashflow/core/calendar/dates';
import { lt } from 'drizzle-orm';
import { sessions } from '../../platform/access/userTables';
import { rateCounts } from '../../platform/http/tables';
import { believedTime } from '../../platform/jobs/believedTime';
import type { Job, Feature } from '../../platform/services';
import { signInCodes } from '../auth/tables';
import { appliedOperations } from '../sync/tables';

const OPERATION_MEMORY_MS = 180 * DAY_MS;

/** The embedded database has no background processes to vacuum it and to recycle its log. */
export const tidyEmbedded: Job = {
  name: 'tidy-embedded',
  cron: '*/10 * * * *',
  waitsAtStart: true,
  async run({ database }) {
    if (!database.embedded) return;
    const { rows } = await database.run(
      `select relid::regclass::text as name from pg_stat_user_tables where schemaname not like 'pg_temp%'`,
    );
    for (const { name } of rows as { name: string }[]) {
      await database.run(`vacuum (analyze) ${name}`);
      await new Promise(setImmediate);
    }
    await database.run('checkpoint');
  },
};

export const forgetExpired: Job = {
  name: 'forget-expired',
  cron: '17 * * * *',
  async run({ db, now }) {
    const time = await believedTime(db, now());
    const present = time.toISOString();
    const longAgo = new Date(time.getTime() - OPERATION_MEMORY_MS).toISOString();
    await db.delete(sessions).where(lt(sessions.expiresAt, present));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, present));
    await db.delete(rateCounts).where(lt(rateCounts.expiresAt, present));
    await db.delete(appliedOperations).where(lt(appliedOperations.appliedAt, longAgo));
  },
};

export const upkeep: Feature = { jobs: [tidyEmbedded, forgetExpired] };
