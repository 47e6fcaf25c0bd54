import type { RowKind } from '@cashflow/core/model/rows';
import { changeAll, type Operation } from '@cashflow/core/sync/operations';
import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { forClient, ledgersOf } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { actAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import type { Services } from '../../platform/services';
import { applyChanges } from '../../writes/applyChanges';
import { tables } from '../../writes/kinds';
import { objectText, readRowsText } from '../../writes/readRows';
import { readUser } from '../auth/users';
import { outrankedMoves } from './moves';
import { appliedOperations } from './tables';

/** Applies an operation unless it has been already. Returns an `OperationReply` as JSON text. */
export function applyOperation(services: Services, userId: string, operation: Operation): Promise<string> {
  return services.db.transaction(async (tx) => {
    // A concurrent copy of the operation waits here until this one commits or fails.
    const [isFirst] = await tx
      .insert(appliedOperations)
      .values({ userId, id: operation.id, appliedAt: services.now().toISOString() })
      .onConflictDoNothing()
      .returning({ id: appliedOperations.id })
      .prepare('claim operation')
      .execute();
    if (isFirst) {
      await applyChanges(services, tx, { userId, at: operation.at }, operation.changes);
      await completeMoves(services, tx, userId, operation);
    }
    await actAsUser(tx, userId, services.now());
    return objectText({ rows: objectText(await readNamedRows(services, tx, userId, operation)) });
  });
}

/** The copy of a moved transaction is stored, so its original must go, whatever was done to it since. */
async function completeMoves(
  services: Services,
  tx: Db,
  userId: string,
  { changes }: Operation,
): Promise<void> {
  const deletedAt = services.now().toISOString();
  for (const { ledgerId, rows } of await outrankedMoves(tx, changes)) {
    const departures = rows.map((row) => ({ ...row, deletedAt }));
    await applyChanges(services, tx, { userId }, [changeAll('transaction', ledgerId, departures)]);
  }
}

async function readNamedRows(
  services: Services,
  tx: Db,
  userId: string,
  { changes }: Operation,
): Promise<Record<string, string>> {
  const names = (kind: RowKind): boolean => changes.some((change) => change.kind === kind);
  const idsOf = (kind: RowKind): string[] =>
    changes.flatMap((change) => (change.kind === kind ? change.rows.map(({ id }) => id) : []));

  const rows = await readRowsText(
    tx,
    LEDGER_KINDS.filter(names).map((kind) => [kind, isAnyOf(tables[kind].id, idsOf(kind))]),
  );
  if (names('user')) rows.user = JSON.stringify([await readUser(services, tx, userId)]);
  if (names('ledger')) {
    const named = await ledgersOf(services, tx, userId, isAnyOf(ledgers.id, idsOf('ledger')));
    rows.ledger = JSON.stringify(named.map(forClient));
  }
  return rows;
}
