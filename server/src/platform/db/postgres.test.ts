import { expect, test } from 'vitest';
import { createPostgresDatabase, postgresUrl } from '../../testing/databases';
import { openPostgres } from './postgres';

test.runIf(postgresUrl)('refuses a server whose dates it would misread', async ({ onTestFinished }) => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const dayFirst = new URL(url);
  dayFirst.searchParams.set('options', '-c DateStyle=SQL,DMY');
  await expect(openPostgres(dayFirst.href)).rejects.toThrow('SET DateStyle = ISO');
});
