import { isAnyOf } from '../db/sql';
import { merchantDescriber } from '../merchants/describer';
import { transactions } from '../transactions/tables';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { loadRows } from '../writes/store';
import { addRows } from './addRows';
import { describeRow, refreshedEntry } from './entries';
import { rememberIds, transactionIdsByRef } from './externalIds';
import { loadHistory } from './history';
import { matchFeed } from './matchFeed';
import type { KnownEntry } from './matching';
import { withdrawEntries } from './removal';
import type { FeedOrigin, ImportRequest, ImportResult, IncomingRow } from './types';

function hasChanged(row: IncomingRow, entry: KnownEntry, { linkId }: FeedOrigin): boolean {
  const isStaleHold = row.pending && !entry.pending && entry.linkId === linkId && !entry.withdrawn;
  if (isStaleHold) return false;
  const fields = ['externalId', 'accountId', 'date', 'amountMinor', 'text'] as const;
  const differs = fields.some((field) => row[field] !== entry[field]);
  return differs || entry.withdrawn || entry.linkId !== linkId || (entry.pending && !row.pending);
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
  const imported = new Map(history.entries.flatMap((entry) => (entry.imported ? [[entry.id, entry]] : [])));
  const entryByRef = new Map<string, KnownEntry>();
  for (const [ref, id] of idByRef) if (imported.has(id)) entryByRef.set(ref, imported.get(id) as KnownEntry);
  const matching = await matchFeed(rows, origin, history, entryByRef);

  const describe = await merchantDescriber(write);
  const matches = [...matching.matched].map(([row, entry]) => ({ id: entry.id, row, entry }));
  const changed = matches
    .filter(({ row, entry }) => hasChanged(row, entry, origin))
    .map(({ id, row }) => describeRow(describe, row, id));
  const stored = await loadRows(
    write.tx,
    'transaction',
    write.ledger.id,
    changed.map(({ id }) => id),
  );
  const patches = changed.flatMap((described) => {
    const before = stored.get(described.id);
    return before ? refreshedEntry(write, request, before, described) : [];
  });
  await write.put('transaction', patches, { stamp: false });
  const withdrawnIds = matching.withdrawn.map(({ id }) => id);
  if (withdrawnIds.length > 0) await withdrawEntries(write, isAnyOf(transactions.id, withdrawnIds));

  const touched = new Set([...stored.keys(), ...withdrawnIds]);
  const { added, result } = await addRows(write, request, describe, {
    rows: matching.added,
    posted: changed.filter(({ id }) => imported.get(id)?.mayPair),
    earlier: history.entries.filter((entry) => !touched.has(entry.id)),
  });
  await rememberIds(write, [...matches, ...added], idByRef);
  return result;
}
