import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { LEDGER_TEMPLATES } from '@cashflow/core/ledgers/templates';
import { sortingProgress } from '@cashflow/core/sorting/progress';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/lib/db/sortingQueries';
import { syncedDevice, transactionsOn } from './devices';

const server = await serverForFile();

async function importInto(template: keyof typeof LEDGER_TEMPLATES, ...files: string[]) {
  const user = await server.signIn();
  const ledger = { id: randomUUID(), name: 'Mine', currency: 'GBP', timeZone: 'Europe/London' };
  await user.write(...newLedgerChanges(ledger, randomUUID, LEDGER_TEMPLATES[template].categories));
  for (const file of files) {
    const body = readFileSync(new URL(`../../server/fixtures/household/${file}`, import.meta.url));
    const reply = await user.fetch(`/ledgers/${ledger.id}/statements`, {
      method: 'POST',
      headers: { 'content-type': 'text/csv' },
      body,
    });
    expect(reply.status).toBe(200);
  }
  return { device: await syncedDevice(user), ledgerId: ledger.id };
}

test.each(['everyday', 'household'] as const)(
  'the %s template files nineteen twentieths of a household’s spending unaided',
  async (template) => {
    const { device, ledgerId } = await importInto(template, 'current-18m.csv', 'card-18m.csv');
    const progress = sortingProgress(await allTimeTotals(device.scope(ledgerId)), 'expense');
    expect(progress.uncategorisedPercent).toBeLessThanOrEqual(5);
  },
);

test('the side business template files most of a business account', async () => {
  const { device, ledgerId } = await importInto('business', 'business.csv');
  const rows = await transactionsOn(device, ledgerId);
  expect(rows).toHaveLength(74);
  expect(rows.filter(({ categoryId }) => categoryId).length).toBeGreaterThan(rows.length / 2);
});
