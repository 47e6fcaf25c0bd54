import type { Db } from '../db/database';
import { merchantDescriber } from '../merchants/describer';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { addRows } from './addRows';
import { cleanText } from './cleanText';
import { loadHistory, type LedgerMoney } from './history';
import { importFeed } from './importFeed';
import { matchFile } from './matchFile';
import type { ImportRequest, ImportResult, IncomingRow } from './types';

function tidied(rows: readonly IncomingRow[]): IncomingRow[] {
  const idText = (id: string): string => cleanText(id, 500);
  return rows.map((row) => ({
    ...row,
    text: cleanText(row.text, 500),
    externalId: row.externalId && idText(row.externalId),
    replacesExternalId: row.replacesExternalId && idText(row.replacesExternalId),
  }));
}

/** The one way in for bank syncs and statement files. It is all or nothing, as the caller's write is. */
export async function importRows(write: LedgerWrite, request: ImportRequest): Promise<ImportResult> {
  const rows = tidied(request.rows);
  if (request.origin.kind === 'feed') return importFeed(write, { ...request, rows }, request.origin);
  const history = await loadHistory(write.tx, write.ledger, rows);
  const { added } = matchFile(rows, history);
  const describe = await merchantDescriber(write);
  return (await addRows(write, request, describe, { rows: added, earlier: history.entries })).result;
}

/** How many rows of a file `importRows` would leave out. It writes nothing. */
export async function countDuplicates(
  tx: Db,
  ledger: LedgerMoney,
  rows: readonly IncomingRow[],
): Promise<number> {
  const lines = tidied(rows);
  return lines.length - matchFile(lines, await loadHistory(tx, ledger, lines)).added.length;
}
