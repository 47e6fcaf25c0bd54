import type { Db } from '../../platform/db/database';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { merchantDescriber } from '../merchants/describer';
import { addRows } from './addRows';
import { cleanText } from './cleanText';
import { loadHistory, type LedgerMoney } from './history';
import { importFeed } from './importFeed';
import { matchFile } from './matchFile';
import type { ImportRequest, ImportResult, IncomingRow } from './types';

async function tidied(rows: readonly IncomingRow[]): Promise<IncomingRow[]> {
  const tidy = (row: IncomingRow): IncomingRow => ({
    ...row,
    // Some banks leave their web page's escape in CSV files and feeds.
    text: cleanText(row.text.replaceAll('&amp;', '&'), 500),
    externalId: row.externalId && cleanText(row.externalId, 500),
  });
  const all: IncomingRow[] = [];
  for await (const batch of inBatches(rows)) all.push(...batch.map(tidy));
  return all;
}

/** The one way in for bank syncs and statement files. It is all or nothing, as the caller's write is. */
export async function importRows(write: LedgerWrite, request: ImportRequest): Promise<ImportResult> {
  const rows = await tidied(request.rows);
  if (request.origin.kind === 'feed') return importFeed(write, { ...request, rows }, request.origin);
  const history = await loadHistory(write.tx, write.ledger, rows);
  const { added } = await matchFile(rows, history);
  const describe = await merchantDescriber(write);
  return (await addRows(write, request, describe, { rows: added, earlier: history.transactions })).result;
}

/** How many rows of a file `importRows` would leave out. It writes nothing. */
export async function countDuplicates(
  db: Db,
  ledger: LedgerMoney,
  rows: readonly IncomingRow[],
): Promise<number> {
  const lines = await tidied(rows);
  const history = await loadHistory(db, ledger, lines);
  return lines.length - (await matchFile(lines, history)).added.length;
}
