import { isAnyOf } from '../../platform/db/sql';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { loadRows } from '../../writes/store';
import { transactions } from '../transactions/tables';
import { rememberIds, transactionIdsByRef } from './externalIds';
import { loadAccounts } from './evidence';
import { loadHistory } from './history';
import { matchFeed } from './matchFeed';
import type { KnownTransaction } from './matching';
import { planRows } from './plan';
import { withdrawTransactions } from './removal';
import { describerFor, describeRow, refreshedTransaction, type DescribedRow } from './transactions';
import type { FeedOrigin, ImportRequest, ImportResult, IncomingRow } from './types';
import { writePlan } from './writePlan';

function hasChanged(row: IncomingRow, transaction: KnownTransaction, { linkId }: FeedOrigin): boolean {
  const isStaleHold =
    row.pending && !transaction.pending && transaction.linkId === linkId && !transaction.withdrawn;
  if (isStaleHold) return false;
  const fields = ['externalId', 'accountId', 'date', 'amountMinor', 'text'] as const;
  const differs = fields.some((field) => row[field] !== transaction[field]);
  return (
    differs || transaction.withdrawn || transaction.linkId !== linkId || (transaction.pending && !row.pending)
  );
}

export async function importFeed(
  write: LedgerWrite,
  request: ImportRequest,
  origin: FeedOrigin,
): Promise<ImportResult> {
  const { rows } = request;
  const idByRef = await transactionIdsByRef(write, rows, origin);
  const history = await loadHistory(write.tx, write.ledger, rows, {
    origin,
    namedIds: [...idByRef.values()],
  });
  const imported = new Map(
    history.transactions.flatMap((transaction) =>
      transaction.imported ? [[transaction.id, transaction]] : [],
    ),
  );
  const transactionByRef = new Map<string, KnownTransaction>();
  for (const [ref, id] of idByRef)
    if (imported.has(id)) transactionByRef.set(ref, imported.get(id) as KnownTransaction);
  const matching = await matchFeed(rows, origin, history, transactionByRef);

  const describe = await describerFor(write, rows);
  const matches = [...matching.matched].map(([row, transaction]) => ({
    id: transaction.id,
    row,
    transaction,
  }));
  const changed = matches
    .filter(({ row, transaction }) => hasChanged(row, transaction, origin))
    .map(({ id, row }) => describeRow(describe, row, id));
  const stored = await loadRows(
    write.tx,
    'transaction',
    write.ledger.id,
    changed.map(({ id }) => id),
  );
  const patches = changed.flatMap((described) => {
    const before = stored.get(described.id);
    return before ? refreshedTransaction(write, request, before, described) : [];
  });
  await write.put('transaction', patches, { stamp: false });
  const withdrawnIds = matching.withdrawn.map(({ id }) => id);
  if (withdrawnIds.length > 0) await withdrawTransactions(write, isAnyOf(transactions.id, withdrawnIds));

  const touched = new Set([...stored.keys(), ...withdrawnIds]);
  const hasJustPosted = ({ id, row }: DescribedRow): boolean => {
    const before = imported.get(id);
    return before !== undefined && before.pending && before.mayPair && !row.pending;
  };
  const plan = await planRows(write, describe, {
    accounts: await loadAccounts(write),
    batchId: null,
    rows: matching.added,
    posted: changed.filter(hasJustPosted),
    earlier: history.transactions.filter((transaction) => !touched.has(transaction.id)),
    typed: history.typed,
  });
  const result = await writePlan(write, request, plan, rows.length);
  await rememberIds(write, [...matches, ...plan.added], idByRef);
  return result;
}
