import { eq } from 'drizzle-orm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { monthTotals } from '../transactions/totalsTables';
import { importingLedger } from './testing/importingLedger';

const server = await serverForFile();

test('a file too large for one transaction reaches the totals that budgets read, also after a restore', async () => {
  const { ledger, into } = await importingLedger(await server.signIn());
  const importOn = (date: string) => into('Current', ...Array(2_501).fill(`${date},Corner Cafe,-2.00`));
  async function days() {
    const stored = await server.db.select().from(monthTotals).where(eq(monthTotals.ledgerId, ledger.id));
    return stored.map(({ upToDay }) => upToDay[12]! - upToDay[11]!);
  }
  await importOn('2025-01-13');
  expect(await days()).toEqual([500_200]);

  const folder = mkdtempSync(join(tmpdir(), 'cashflow-import-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await writeBackup(server.db, join(folder, 'backup'));
  await restoreBackup(server.db, join(folder, 'backup'), { replace: true });
  await importOn('2025-02-13');
  expect(await days()).toEqual([500_200, 500_200]);
});
