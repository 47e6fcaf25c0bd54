import type { PastImport } from '@cashflow/core/statements/replies';
import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { notFound } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import type { LedgerView } from '../imports/payments';
import { idsAddedBy, undoRows } from '../imports/undoImport';
import { transactions } from '../transactions/tables';
import { statementImports } from './tables';

const LISTED_IMPORTS = 50;

/** The latest first. */
export function pastImports(tx: Db, ledgerId: string, fileHash?: string): Promise<PastImport[]> {
  const { id, fileName, added, joined, createdAt } = statementImports;
  const isOfFile = fileHash ? eq(statementImports.fileHash, fileHash) : undefined;
  return tx
    .select({ id, fileName, added, joined, createdAt })
    .from(statementImports)
    .where(and(eq(statementImports.ledgerId, ledgerId), isOfFile))
    .orderBy(desc(createdAt))
    .limit(LISTED_IMPORTS);
}

export async function earlierImportOf(
  { tx, ledger }: LedgerView,
  fileHash: string,
): Promise<PastImport | null> {
  return (await pastImports(tx, ledger.id, fileHash))[0] ?? null;
}

/** Gives an import's rows to the other imports whose files hold them too. Undoing those then removes them. */
async function handOver({ tx, ledger }: LedgerWrite, importId: string): Promise<void> {
  const others = await tx
    .select({ id: statementImports.id, alsoHolds: statementImports.alsoHolds })
    .from(statementImports)
    .where(
      and(
        eq(statementImports.ledgerId, ledger.id),
        ne(statementImports.id, importId),
        isNotNull(statementImports.alsoHolds),
      ),
    )
    .orderBy(statementImports.createdAt);
  for (const { id, alsoHolds } of others) {
    for await (const batch of inBatches(alsoHolds ?? [])) {
      const taken = await tx
        .update(transactions)
        .set({ batchId: id })
        .where(and(isAnyOf(transactions.id, batch), eq(transactions.batchId, importId)))
        .returning({ isLive: sql<boolean>`"deletedAt" is null` });
      const added = sql`${statementImports.added} + ${taken.filter(({ isLive }) => isLive).length}`;
      if (taken.length > 0)
        await tx.update(statementImports).set({ added }).where(eq(statementImports.id, id));
    }
  }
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
    await handOver(write, importId);
    return idsAddedBy(write, importId);
  });
  let removed = 0;
  for await (const part of inBatches(ids))
    removed += await writeLedger(services, target, (write) => undoRows(write, part));
  await services.db.delete(statementImports).where(isImport);
  return removed;
}
