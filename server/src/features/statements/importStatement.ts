import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementResult } from '@cashflow/core/statements/replies';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { writeLedgerInBulk } from '../../writes/draftWrite';
import { writeLedger } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { accountForFile } from '../imports/fileAccount';
import { importRows } from '../imports/importRows';
import type { ImportRequest } from '../imports/types';
import { idsAddedBy, undoRows } from '../imports/undoImport';
import { incomingRows } from './incoming';
import { rememberChoices } from './memory';
import type { Statement } from './reader/types';
import { statementImports } from './tables';

const ROWS_IN_ONE_TRANSACTION = 2_500;

interface Upload extends Pick<ImportRequest, 'onProgress'> {
  userId: string;
  /** As it was when the statement was read. */
  ledger: Ledger;
  fileName: string;
  statement: Statement;
}

/** All or nothing. */
export function importStatement(
  services: Services,
  { userId, ledger, fileName, statement, onProgress }: Upload,
): Promise<StatementResult> {
  const ledgerId = ledger.id;
  const inLedger = statement.rows.length > ROWS_IN_ONE_TRANSACTION ? writeLedgerInBulk : writeLedger;
  return inLedger(services, { ledgerId, userId }, async (write) => {
    if (write.ledger.currency !== ledger.currency)
      throw conflict("The ledger's currency has just changed. Import the file again.");
    const id = randomUUID();
    const rows = await incomingRows(write.tx, ledgerId, statement.rows, (account) =>
      accountForFile(write, account),
    );
    const origin = { kind: 'file', batchId: id } as const;
    const { added, transfers } = await importRows(write, { origin, rows, createdBy: userId, onProgress });

    const { memory, skipped, notices } = statement;
    await write.last(async ({ tx }) => {
      if (memory && statement.rows.length > 0)
        await rememberChoices(tx, ledgerId, memory.shape, memory.choices);
      if (added > 0)
        await tx
          .insert(statementImports)
          .values({ id, ledgerId, fileName, added, createdAt: write.now.toISOString() });
    });
    return {
      id: added > 0 ? id : null,
      added,
      duplicates: statement.rows.length - added,
      transfers,
      skipped,
      notices,
    };
  });
}

/**
 * Resolves to the number of transactions removed. A large import goes a part at a time, so as not to hold up
 * other requests. It stays listed until its last part has gone, so an undo that is cut short can be repeated.
 */
export async function undoStatement(
  services: Services,
  target: { ledgerId: string; userId: string },
  importId: string,
): Promise<number> {
  const isImport = and(eq(statementImports.id, importId), eq(statementImports.ledgerId, target.ledgerId));
  const ids = await writeLedger(services, target, async (write) => {
    if ((await write.tx.$count(statementImports, isImport)) === 0) throw notFound('import');
    return idsAddedBy(write, importId);
  });
  let removed = 0;
  for await (const part of inBatches(ids))
    removed += await writeLedger(services, target, (write) => undoRows(write, part));
  await services.db.delete(statementImports).where(isImport);
  return removed;
}
