import { EXPORT_TOO_LARGE, MAX_EXPORT_BYTES } from '@cashflow/core/export/formats';
import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import type { Ledger, LedgerKind } from '@cashflow/core/model/rows';
import type { RowPatch } from '@cashflow/core/sync/operations';
import { forClient, requireLedger } from '../../platform/access/ledgerAccess';
import { acceptFiles, gateUploads } from '../../platform/http/uploads';
import type { Feature, Services } from '../../platform/services';
import { lockUser } from '../../writes/applyChanges';
import { writeInSteps } from '../../writes/inSteps';
import { writeLedger } from '../../writes/ledgerWrite';
import { createHiddenLedger, requireRoom, revealLedger } from '../ledgers/ledgerRow';
import { eraseLedger } from '../ledgers/purge';
import { readExport } from './readExport';
import { renumber, type NewLedger } from './renumber';

/** These set jobs and alerts going, so they are written once the transactions are in. */
const LAST: LedgerKind[] = ['rule', 'budget', 'budgetRevision', 'budgetAlert'];
// A merchant's choice would otherwise refile the transactions that came before it.
const FIRST: LedgerKind[] = [
  ...LEDGER_KINDS.filter((kind) => !LAST.includes(kind) && kind !== 'transaction'),
  'transaction',
];

/** The ledgers are filled in steps while no one can see them, and then all appear at once. */
async function storeLedgers(services: Services, userId: string, made: NewLedger[]): Promise<Ledger[]> {
  const { db } = services;
  try {
    for (const { ledger, rows } of made) {
      await createHiddenLedger(services, db, userId, ledger as RowPatch<'ledger'>);
      for (const kind of FIRST)
        await writeInSteps(services, ledger.id, rows[kind], (write, batch) => write.add(kind, batch));
    }
    return await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const revealed: Ledger[] = [];
      for (const { ledger, rows } of made) {
        await revealLedger(services, tx, userId, ledger.id);
        await writeLedger(services, { ledgerId: ledger.id, tx }, async (write) => {
          for (const kind of LAST) await write.add(kind, rows[kind]);
        });
        revealed.push(
          forClient(await requireLedger(services, tx, { ledgerId: ledger.id, userId, need: 'read' })),
        );
      }
      return revealed;
    });
  } catch (error) {
    for (const { ledger } of made) await eraseLedger(db, ledger.id);
    throw error;
  }
}

export const ledgerImport: Feature = {
  routes(api, services) {
    acceptFiles(api);
    const gate = gateUploads({
      maxBytes: MAX_EXPORT_BYTES,
      tooLargeMessage: EXPORT_TOO_LARGE,
      perMinute: 30,
      check: ({ userId }) => requireRoom(services, services.db, userId),
    });
    api.post(
      '/ledgers/import',
      { ...gate.options, schema: { summary: 'Make new ledgers from the bytes of an export, JSON or zip' } },
      ({ userId, body }) => {
        const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
        return gate.inTurn(bytes, async () => {
          const exported = await readExport(bytes);
          await requireRoom(services, services.db, userId, exported.ledger.length);
          return { ledgers: await storeLedgers(services, userId, await renumber(exported, userId)) };
        });
      },
    );
  },
};
