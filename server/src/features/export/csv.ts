import { Readable } from 'node:stream';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { stringify } from 'csv-stringify/sync';
import JSZip from 'jszip';
import { nounOf } from '../../writes/kinds';
import { joinNames } from './csvText';
import type { ExportedTransaction } from './transactions';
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
  budgetRevisions:
    'id ledgerId budgetId effectiveFrom scope limitMinor period customDays anchorDate active createdAt',
  budgetAlerts: 'id ledgerId budgetId periodStart periodEnd spentMinor limitMinor sentAt',
  rules: 'id ledgerId amountMinor type categoryId note tagIds frequency interval nextRun anchorDay endDate',
  merchantChoices: 'id ledgerId merchantKey catalogueId name useCategoryIcon categoryId',
  connections: 'id ledgerId provider institutionName status lastSyncAt',
  accounts: 'id ledgerId connectionId name kind currency balanceMinor updatedAt',
  netWorthSnapshots: 'ledgerId date assetsMinor liabilitiesMinor',
  transactions: `date ledger amount currency type category merchantName note tags account status bankText amountMinor
    source reviewState isTransfer id ledgerId categoryId tagIds accountId externalId recurringId createdBy updatedAt`,
};
type Entity = keyof typeof COLUMNS;

const columnsOf = (entity: Entity): string[] => COLUMNS[entity].split(/\s+/);

type Fields = Record<string, unknown>;

/** The byte order mark that comes with a header tells spreadsheets that the text is UTF-8. */
function csvOf(columns: string[], records: unknown[][], header: boolean): Buffer {
  const [amountAt, currencyAt] = [columns.indexOf('amount'), columns.indexOf('currency')];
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
        index === amountAt ? toDecimalText(value, records[line]?.[currencyAt] as string) : String(value),
    },
  });
  return Buffer.from(text);
}

async function* transactionLines(
  { lists }: Snapshot,
  batches: AsyncIterable<ExportedTransaction[]>,
): AsyncGenerator<Buffer> {
  const columns = columnsOf('transactions');
  const ledgers = new Map(lists.ledgers.map((ledger) => [ledger.id, ledger]));
  function recordOf(transaction: ExportedTransaction): unknown[] {
    const ledger = ledgers.get(transaction.ledgerId);
    const more: Fields = {
      ledger: ledger?.name,
      currency: ledger?.currency,
      amount: signedAmount(transaction),
    };
    return columns.map((column) => more[column] ?? (transaction as Fields)[column]);
  }
  yield csvOf(columns, [], true);
  for await (const batch of batches) yield csvOf(columns, batch.map(recordOf), false);
}

/** A zip with one CSV file for each entity. */
export function csvExport(
  snapshot: Snapshot,
  batches: AsyncIterable<ExportedTransaction[]>,
): NodeJS.ReadableStream {
  const small: Record<Exclude<Entity, 'transactions'>, object[]> = {
    user: [snapshot.user],
    ...snapshot.lists,
  };
  const zip = new JSZip();
  zip.file('transactions.csv', Readable.from(transactionLines(snapshot, batches), { objectMode: false }));
  for (const [entity, rows] of Object.entries(small) as [Entity, Fields[]][]) {
    const columns = columnsOf(entity);
    const records = rows.map((row) => columns.map((column) => row[column]));
    zip.file(`${nounOf(entity).replaceAll(' ', '_')}.csv`, csvOf(columns, records, true));
  }
  return zip.generateNodeStream({
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}
