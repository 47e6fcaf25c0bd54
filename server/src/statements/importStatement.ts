import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementResult } from '@cashflow/core/statements/replies';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../errors';
import { accountForFile } from '../imports/fileAccount';
import { importRows } from '../imports/importRows';
import type { ImportRequest } from '../imports/types';
import { undoImport } from '../imports/undoImport';
import type { Services } from '../services';
import { writeLedger } from '../writes/ledgerWrite';
import { incomingRows } from './incoming';
import { rememberChoices } from './memory';
import type { Statement } from './reader/types';
import { statementImports } from './tables';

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
  return writeLedger(services, { ledgerId, userId }, async (write) => {
    const { tx } = write;
    if (write.ledger.currency !== ledger.currency)
      throw conflict("The ledger's currency has just changed. Import the file again.");
    const id = randomUUID();
    const rows = await incomingRows(tx, ledgerId, statement.rows, (account) =>
      accountForFile(write, account),
    );
    const origin = { kind: 'file', batchId: id } as const;
    const { added, transfers } = await importRows(write, { origin, rows, createdBy: userId, onProgress });

    const { memory, skipped, notices } = statement;
    if (memory && statement.rows.length > 0)
      await rememberChoices(tx, ledgerId, memory.shape, memory.choices);
    if (added > 0)
      await tx
        .insert(statementImports)
        .values({ id, ledgerId, fileName, added, createdAt: write.now.toISOString() });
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

/** Resolves to the number of transactions removed. */
export function undoStatement(
  services: Services,
  target: { ledgerId: string; userId: string },
  importId: string,
): Promise<number> {
  return writeLedger(services, target, async (write) => {
    const [past] = await write.tx
      .delete(statementImports)
      .where(and(eq(statementImports.id, importId), eq(statementImports.ledgerId, target.ledgerId)))
      .returning();
    if (!past) throw notFound('import');
    return undoImport(write, importId);
  });
}
