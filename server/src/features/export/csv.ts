import { Readable } from 'node:stream';
import { listNameOf } from '@cashflow/core/export/formats';
import { RECORD_KINDS, nounOf } from '@cashflow/core/model/allKinds';
import { exportedFields } from '@cashflow/core/model/derived';
import type { RowKind } from '@cashflow/core/model/rows';
import { fittedParts } from '@cashflow/core/transactions/parts';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';
import { joinNames } from './csvText';
import { joinParts } from './partsCell';
import type { Snapshot } from './snapshot';
import type { ExportedTransaction } from './transactions';

// The readable columns of transactions.csv come first, and scripts rely on their places.
const LEADING = `date ledger amount currency type category merchantName note tags account status bankText amountMinor
  source reviewState isTransfer id ledgerId categoryId tagIds accountId externalId recurringId createdBy updatedAt
  categoryKind`;

const leading = (names: string, kind: RowKind): string[] => [
  ...new Set([...names.split(/\s+/), ...exportedFields(kind)]),
];

const COLUMNS = {
  user: exportedFields('user'),
  ledgers: exportedFields('ledger'),
  members: ['ledgerId', 'userId', 'displayName', 'role', 'joinedAt'],
  invites: ['id', 'ledgerId', 'email', 'role', 'status', 'expiresAt'],
  ...Object.fromEntries(RECORD_KINDS.map((kind) => [listNameOf(kind), exportedFields(kind)])),
  // A budget also has the terms that its revisions put in force.
  budgets: leading(
    'id ledgerId categoryId limitMinor period customDays anchorDate alertPercent rollover active category',
    'budget',
  ),
  netWorthSnapshots: leading('ledgerId date assetsMinor liabilitiesMinor', 'netWorthSnapshot'),
  transactions: leading(LEADING, 'transaction'),
} as Record<Entity, string[]>;
type Entity = keyof Snapshot['lists'] | 'user' | 'transactions';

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
  const columns = COLUMNS.transactions;
  const ledgers = new Map(lists.ledgers.map((ledger) => [ledger.id, ledger]));
  const categories = new Map(lists.categories.map((category) => [category.id, category]));
  function recordOf(transaction: ExportedTransaction): unknown[] {
    const ledger = ledgers.get(transaction.ledgerId);
    const more: Fields = {
      ledger: ledger?.name,
      currency: ledger?.currency,
      amount: signedAmount(transaction),
      categoryKind: categories.get(transaction.categoryId ?? '')?.kind,
      parts: joinParts(
        fittedParts(transaction).map(({ categoryId, amountMinor }) => ({
          categoryName: categories.get(categoryId ?? '')?.name ?? '',
          amountMinor,
        })),
        ledger?.currency ?? '',
      ),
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
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const lines = Readable.from(transactionLines(snapshot, batches), { objectMode: false });
  // The library passes on neither a failure of what it reads nor the end of a download that was given up.
  lines.on('error', (error) => output.destroy(error));
  output.on('close', () => lines.destroy());
  zip.addReadStream(lines, 'transactions.csv', { compressionLevel: 1 });
  for (const [entity, rows] of Object.entries(small) as [Entity, Fields[]][]) {
    const columns = COLUMNS[entity];
    const records = rows.map((row) => columns.map((column) => row[column]));
    zip.addBuffer(csvOf(columns, records, true), `${nounOf(entity).replaceAll(' ', '_')}.csv`);
  }
  zip.end();
  return output;
}
