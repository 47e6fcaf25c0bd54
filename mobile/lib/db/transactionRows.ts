import { sharesOf } from '@cashflow/core/transactions/parts';
import { statusOf } from '@cashflow/core/transactions/status';
import { defaultsOf } from '@cashflow/core/model/derived';
import type { Transaction } from '@cashflow/core/model/rows';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { foldText } from '@cashflow/core/text/fold';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './connection';
import { withoutDefaults } from './defaults';
import { amongJson, jsonListOf } from './jsonLists';
import { transactions, NO_CATEGORY, SPLIT, type Standing } from './tables';

function standingOf(transaction: Transaction): Standing {
  if (transaction.deletedAt) return 'deleted';
  const status = statusOf(transaction);
  return status === 'dismissed' && transaction.isTransfer ? 'transfer' : status;
}

function storedShares(transaction: Transaction): Record<string, number> {
  return Object.fromEntries(
    sharesOf(transaction).map((share) => [share.categoryId ?? NO_CATEGORY, share.amountMinor]),
  );
}

function searchTextOf({
  note,
  merchantName,
  bankText,
  foreignAmountMinor,
  foreignCurrency,
}: Transaction): string {
  const paid =
    foreignAmountMinor &&
    foreignCurrency &&
    `${toDecimalText(foreignAmountMinor, foreignCurrency)} ${foreignCurrency}`;
  return foldText([note, merchantName, bankText, paid].filter(Boolean).join(' '));
}

/** A row of the table. `rest` is sent to SQLite as it is, and the other JSON columns as text. */
export type StoredTransaction = Omit<typeof transactions.$inferSelect, 'rest'> & {
  rest: Record<string, unknown>;
};

/** The fields that have a column of their own, and the status, which the server derives. */
const NOT_IN_REST = new Set(
  'id ledgerId date createdAt type amountMinor categoryId tagIds accountId merchantKey status'.split(' '),
);

export function toStored(transaction: Transaction): StoredTransaction {
  const { createdAt, categoryId, tagIds } = transaction;
  const rest = withoutDefaults('transaction', transaction, NOT_IN_REST);
  if (rest.updatedAt === createdAt) rest.updatedAt = undefined;
  // A row that 0.1.0 queued or sent has no `parts`.
  const isSplit = Boolean(transaction.parts?.length);
  if (isSplit) rest.categoryId = categoryId;
  return {
    id: transaction.id,
    ledgerId: transaction.ledgerId,
    date: transaction.date,
    createdAt,
    standing: standingOf(transaction),
    type: transaction.type,
    amountMinor: transaction.amountMinor,
    categoryId: isSplit ? SPLIT : (categoryId ?? NO_CATEGORY),
    tagIds: tagIds.length > 0 ? JSON.stringify(tagIds) : '[]',
    accountId: transaction.accountId,
    merchantKey: transaction.merchantKey,
    searchText: searchTextOf(transaction),
    rest,
    shares: isSplit ? JSON.stringify(storedShares(transaction)) : null,
  };
}

type PackedTransaction = [
  columns: [
    id: string,
    ledgerId: string,
    date: string,
    createdAt: string,
    type: Transaction['type'],
    amountMinor: number,
    categoryId: string,
    accountId: string | null,
    merchantKey: string | null,
  ],
  tagIds: string[],
  rest: Partial<Transaction>,
];

/** Whole transactions cross to JavaScript as one text, which is far cheaper than cells. */
export const PACKED_TRANSACTIONS = jsonListOf(
  sql.raw(`concat('[',
  json_array(id, ledger_id, date, created_at, type, amount_minor, category_id, account_id, merchant_key),
  ',', tag_ids, ',', rest, ']')`),
);

// Copying an object that already has every field is several times quicker than adding the fields one by one.
const BLANK = {
  ...{ id: '', ledgerId: '', date: '', createdAt: '', updatedAt: '', type: '', amountMinor: 0, stamps: {} },
  ...defaultsOf('transaction'),
} as unknown as Transaction;

function unpack({ 0: columns, 1: tagIds, 2: rest }: PackedTransaction): Transaction {
  const transaction = Object.assign({ ...BLANK }, rest);
  transaction.id = columns[0];
  transaction.ledgerId = columns[1];
  transaction.date = columns[2];
  transaction.createdAt = columns[3];
  transaction.updatedAt ||= columns[3];
  transaction.type = columns[4];
  transaction.amountMinor = columns[5];
  if (columns[6] !== SPLIT) transaction.categoryId = columns[6] || null;
  transaction.accountId = columns[7];
  transaction.merchantKey = columns[8];
  transaction.tagIds = tagIds;
  return transaction;
}

export function unpackTransactions(text: string): Transaction[] {
  return (JSON.parse(text) as PackedTransaction[]).map(unpack);
}

/** Whole transactions for a selection from the table. */
export async function readTransactions(db: Db, selection: SQL): Promise<Transaction[]> {
  const [text] = await db.get<[string]>(sql`select ${PACKED_TRANSACTIONS} from (${selection})`);
  return unpackTransactions(text);
}

export async function readTransactionsById(db: Db, ids: readonly string[]): Promise<Transaction[]> {
  return ids.length === 0
    ? []
    : readTransactions(db, sql`select * from transactions where ${amongJson(transactions.id, ids)}`);
}

/** For the rows that a grouping query has picked out, by their `rowid`. */
export async function readTransactionsAt(
  db: Db,
  rowids: readonly number[],
): Promise<Map<number, Transaction>> {
  const [places, text] = await db.get<[string, string]>(sql`
    select json_group_array(rowid), ${PACKED_TRANSACTIONS} from transactions
    where rowid in (select value from json_each(${JSON.stringify(rowids)}))`);
  const found = unpackTransactions(text);
  return new Map(
    (JSON.parse(places) as number[]).map((rowid, place) => [rowid, found[place] as Transaction]),
  );
}
