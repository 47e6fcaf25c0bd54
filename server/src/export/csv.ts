import { Readable } from 'node:stream';
import { signedAmount } from '@cashflow/core/entries/totals';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { stringify } from 'csv-stringify/sync';
import JSZip from 'jszip';
import { joinNames } from './csvText';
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

type CsvRow = Record<string, unknown>;

/** `header` also writes a byte order mark, which tells spreadsheets that the text is UTF-8. */
function linesOf(entity: Entity, given: readonly object[], header: boolean): Buffer {
  const [columns, rows] = [columnsOf(entity), given as CsvRow[]];
  const records = rows.map((row) => columns.map((column) => row[column]));
  const text = stringify(records, {
    ...(header && { header, columns, bom: true }),
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split at these too.
    quoted_match: /[;\t\r\n]/,
    cast: {
      boolean: String,
      object: (names) => joinNames(Object.values(names) as string[]),
      // An amount stays a number up to here, since text that starts with a minus is escaped.
      number: (value, { index, records: line }) =>
        columns[index] === 'amount' ? toDecimalText(value, rows[line]?.currency as string) : String(value),
    },
  });
  return Buffer.from(text);
}

async function* transactionLines(
  { ledgers }: Snapshot,
  batches: AsyncIterable<ExportedEntry[]>,
): AsyncGenerator<Buffer> {
  const byId = new Map(ledgers.map((ledger) => [ledger.id, ledger]));
  yield linesOf('transactions', [], true);
  for await (const batch of batches) {
    const rows = batch.map((entry) => {
      const { name, currency } = byId.get(entry.ledgerId) ?? {};
      return Object.assign(entry, { ledger: name, currency, amount: signedAmount(entry) });
    });
    yield linesOf('transactions', rows, false);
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
    zip.file(`${entity}.csv`, linesOf(entity, rows, true));
  }
  return zip.generateNodeStream({
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}
