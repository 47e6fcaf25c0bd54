import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { cleanText } from './cleanText';
import { loadAccounts } from './evidence';
import { loadHistory } from './history';
import { importFeed } from './importFeed';
import { matchFile } from './matchFile';
import type { AccountRelations, Matching } from './matching';
import type { KnownAccounts, LedgerView } from './payments';
import { planRows, type Plan } from './plan';
import { describerFor, MAX_BANK_TEXT } from './transactions';
import type { ImportRequest, ImportResult, IncomingRow } from './types';
import { writePlan } from './writePlan';

async function tidied(rows: readonly IncomingRow[]): Promise<IncomingRow[]> {
  const tidy = (row: IncomingRow): IncomingRow => ({
    ...row,
    // Some banks leave their web page's escape in CSV files and feeds.
    text: cleanText(row.text.replaceAll('&amp;', '&'), MAX_BANK_TEXT),
    externalId: row.externalId && cleanText(row.externalId, 500),
    bankCode: row.bankCode && cleanText(row.bankCode, 60),
  });
  const all: IncomingRow[] = [];
  for await (const batch of inBatches(rows)) all.push(...batch.map(tidy));
  return all;
}

export interface FilePlan extends Plan {
  /** The rows that the ledger seems to have, each with its transaction. Those that the user keeps are among them. */
  matched: Matching['matched'];
}

/** What importing a file's rows would do. It writes nothing. */
export async function planFile(
  view: LedgerView,
  lines: readonly IncomingRow[],
  {
    batchId,
    accounts,
    relations,
  }: { batchId: string; accounts: KnownAccounts; relations?: AccountRelations },
): Promise<FilePlan> {
  const all = await tidied(lines);
  const history = await loadHistory(view.tx, view.ledger, all);
  const { added, matched } = await matchFile(all, { ...history, relations });
  const rows = [...added, ...[...matched.keys()].filter(({ answer }) => answer === 'keep')];
  const describe = await describerFor(view, rows);
  const { transactions: earlier, typed } = history;
  return { ...(await planRows(view, describe, { accounts, batchId, rows, earlier, typed })), matched };
}

/** Imports a sync, or rows whose accounts exist. It is all or nothing, as the caller's write is. */
export async function importRows(write: LedgerWrite, request: ImportRequest): Promise<ImportResult> {
  const { origin } = request;
  if (origin.kind === 'feed')
    return importFeed(write, { ...request, rows: await tidied(request.rows) }, origin);
  const accounts = await loadAccounts(write);
  const plan = await planFile(write, request.rows, { batchId: origin.batchId, accounts });
  return writePlan(write, request, plan, request.rows.length);
}
