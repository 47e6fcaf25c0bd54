import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { backUpDaily } from './automatic';
import { checkBackup, rowCountsOf } from './file';
import { backupsToKeep } from './thinning';

const folder = mkdtempSync(join(tmpdir(), 'cashflow-backups-'));
afterAll(() => rmSync(folder, { recursive: true }));
const server = await serverForFile({ env: { CASHFLOW_BACKUP_DIR: folder } });

async function namesAfterRunAt(time: string) {
  server.setNow(time);
  await server.runJob(backUpDaily);
  return readdirSync(folder).sort();
}

test('one is written when there is none, when accounts first exist, and when a day has passed', async () => {
  expect(await namesAfterRunAt('2025-03-01T08:00:00Z')).toEqual(['daily-2025-03-01T080000.backup']);
  expect(await namesAfterRunAt('2025-03-03T08:00:00Z')).toHaveLength(1);

  await (await server.signIn()).createLedger();
  expect(await namesAfterRunAt('2025-03-03T08:10:00Z')).toEqual(['daily-2025-03-03T081000.backup']);
  expect(await namesAfterRunAt('2025-03-04T08:00:00Z')).toHaveLength(1);
  const [, newest] = await namesAfterRunAt('2025-03-04T08:10:00Z');
  expect(rowCountsOf(await checkBackup(join(folder, newest!)))).toMatchObject({ users: 1, ledgers: 1 });
});

test("a clock that ran ahead neither removes backups nor stops them, and the operator's files stay", async () => {
  writeFileSync(join(folder, 'mine.backup'), '');
  writeFileSync(join(folder, 'daily-2025-03-04T090000.backup.partial'), '');
  await namesAfterRunAt('2026-03-05T08:00:00Z');
  expect(await namesAfterRunAt('2025-03-05T09:00:00Z')).toEqual([
    'daily-2025-03-03T081000.backup',
    'daily-2025-03-04T081000.backup',
    'daily-2025-03-05T090000.backup',
    'daily-2026-03-05T080000.backup',
    'mine.backup',
  ]);
});

test('a failure is reported, and does not fail the job', async ({ onTestFinished }) => {
  const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const settings = { ...server.services.settings, backupDir: join(folder, 'mine.backup', 'inside') };
  await backUpDaily.run({ ...server.services, settings });
  expect(printed).toHaveBeenCalledWith(expect.stringContaining(`backup to ${settings.backupDir} failed`));
});

test('a year of daily backups thins to a week of days, then weeks, then months', () => {
  let kept: { madeAt: Date }[] = [];
  for (let day = 1; day <= 365; day++) {
    const all = [{ madeAt: new Date(Date.UTC(2025, 0, day)) }, ...kept];
    kept = all.filter((backup) => backupsToKeep(all).includes(backup));
  }
  expect(kept.map(({ madeAt }) => madeAt.toISOString().slice(5, 10)).join(' ')).toBe(
    '12-31 12-30 12-29 12-28 12-27 12-26 12-25 12-24 12-17 12-10 11-30 10-31 09-30 08-31 07-31',
  );
});
