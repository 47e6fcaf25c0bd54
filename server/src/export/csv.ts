import { Readable } from 'node:stream';
import { signedAmount } from '@cashflow/core/entries/totals';
import { toDecimalText } from '@cashflow/core/money/amounts';
import JSZip from 'jszip';
import { joinNames, textCell } from './csvText';
import type { ExportedEntry } from './entries';
import type { Snapshot } from './snapshot';

const COLUMNS = {
  user: 'id email displayName notificationsEnabled defaultLedgerId ledgerOrder isPro proExpiresAt createdAt',
  ledgers:
    'id name currency timeZone icon color importMode showMerchantLogos ownerId role archivedAt createdAt',
  members: 'ledgerId userId displayName role joinedAt',
  invites: 'id ledgerId email role status expiresAt',
  categories: 'id ledgerId name kind icon color position archived',
  tags: 'id ledgerId name',
  budgets: 'id ledgerId categoryId limitMinor period customDays anchorDate alertPercent rollover active',
  budget_revisions:
    'id ledgerId budgetId effectiveFrom scope limitMinor period customDays anchorDate active createdAt',
  budget_alerts: 'id ledgerId budgetId periodStart periodEnd spentMinor limitMinor sentAt',
  rules: 'id ledgerId amountMinor type categoryId note tagIds frequency interval nextRun anchorDay endDate',
  merchant_choices: 'id ledgerId merchantKey catalogueId name useCategoryIcon categoryId',
  connections: 'id ledgerId provider institutionName status lastSyncAt',
  accounts: 'id ledgerId connectionId name kind currency balanceMinor updatedAt',
  net_worth_snapshots: 'ledgerId date assetsMinor liabilitiesMinor',
  transactions: `date ledger amount currency type category merchantName note tags account status bankText amountMinor
    source reviewState isTransfer id ledgerId categoryId tagIds accountId externalId recurringId createdBy updatedAt`,
};
type Entity = keyof typeof COLUMNS;

const columnsOf = (entity: Entity): string[] => COLUMNS[entity].split(/\s+/);

function cellOf(value: unknown, column: string): string {
  if (value === null || value === undefined) return '';
  // A negative number is no formula, and must stay a number.
  if (typeof value === 'number' || column === 'amount') return String(value);
  return textCell(Array.isArray(value) ? joinNames(value) : String(value));
}

function linesOf(entity: Entity, rows: readonly object[]): string {
  const columns = columnsOf(entity);
  const lineOf = (row: object): string =>
    columns.map((column) => cellOf((row as Record<string, unknown>)[column], column)).join(',');
  return rows.map((row) => `${lineOf(row)}\r\n`).join('');
}

/** The byte order mark tells spreadsheets that the text is UTF-8. */
const headerOf = (entity: Entity): string => `\ufeff${columnsOf(entity).join(',')}\r\n`;

async function* transactionLines(
  { ledgers }: Snapshot,
  batches: AsyncIterable<ExportedEntry[]>,
): AsyncGenerator<Buffer> {
  const byId = new Map(ledgers.map((ledger) => [ledger.id, ledger]));
  yield Buffer.from(headerOf('transactions'));
  for await (const batch of batches) {
    const rows = batch.map((entry) => {
      const { name, currency = '' } = byId.get(entry.ledgerId) ?? {};
      return Object.assign(entry, {
        ledger: name,
        currency,
        amount: toDecimalText(signedAmount(entry), currency),
      });
    });
    yield Buffer.from(linesOf('transactions', rows));
  }
}

/** A zip with one CSV file for each entity. */
export function csvExport(
  snapshot: Snapshot,
  batches: AsyncIterable<ExportedEntry[]>,
): NodeJS.ReadableStream {
  const { user, ledgers, members, invites, budgets, records } = snapshot;
  const small: Record<Exclude<Entity, 'transactions'>, object[]> = {
    user: [user],
    ledgers,
    members,
    invites,
    categories: records.category,
    tags: records.tag,
    budgets,
    budget_revisions: records.budgetRevision,
    budget_alerts: records.budgetAlert,
    rules: records.rule,
    merchant_choices: records.merchantChoice,
    connections: records.connection,
    accounts: records.account,
    net_worth_snapshots: records.netWorthSnapshot,
  };
  const zip = new JSZip();
  zip.file('transactions.csv', Readable.from(transactionLines(snapshot, batches), { objectMode: false }));
  for (const [entity, rows] of Object.entries(small) as [Entity, object[]][]) {
    zip.file(`${entity}.csv`, Buffer.from(headerOf(entity) + linesOf(entity, rows)));
  }
  return zip.generateNodeStream({
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}
