import { sharesOf } from '@cashflow/core/transactions/parts';
import { statusOf } from '@cashflow/core/transactions/status';
import { defaultsOf } from '@cashflow/core/model/derived';
import type { Transaction } from '@cashflow/core/model/rows';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { foldText } from '@cashflow/core/text/fold';
import { sql, type SQL } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import type { Db } from './connection';
import { amongJson, jsonRows } from './jsonLists';
import { transactions, NO_CATEGORY, SPLIT, type Standing } from './tables';

const DEFAULTS = defaultsOf('transaction');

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

/** The values of one row, in the table's column order. */
function toColumns(transaction: Transaction & { status?: string }): unknown[] {
  const {
    id,
    ledgerId,
    date,
    createdAt,
    type,
    amountMinor,
    categoryId,
    tagIds,
    accountId,
    merchantKey,
    status,
    ...others
  } = transaction;
  const rest: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(others)) {
    if (!isEqual(value, DEFAULTS[field])) rest[field] = value;
  }
  // A row that 0.1.0 queued or sent has no `parts`.
  const isSplit = Boolean(transaction.parts?.length);
  if (isSplit) rest.categoryId = categoryId;
  return [
    id,
    ledgerId,
    date,
    createdAt,
    standingOf(transaction),
    type,
    amountMinor,
    isSplit ? SPLIT : (categoryId ?? NO_CATEGORY),
    tagIds,
    accountId,
    merchantKey,
    searchTextOf(transaction),
    rest,
    isSplit ? storedShares(transaction) : null,
  ];
}

const COLUMNS =
  'id ledger_id date created_at standing type amount_minor category_id tag_ids account_id merchant_key search_text rest shares'.split(
    ' ',
  );
const SELECT_COLUMNS = sql.raw(COLUMNS.map((_, place) => `value ->> ${place}`).join());
const UPDATE_COLUMNS = sql.raw(
  COLUMNS.slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join(),
);

// The server's answer to a write comes again with the next pull.
const DIFFERS = sql.raw(COLUMNS.map((column) => `${column} is not excluded.${column}`).join(' or '));

export async function saveTransactions(db: Db, rows: readonly Transaction[]): Promise<void> {
  if (rows.length === 0) return;
  // In date order the indexes' pages end up full. Newest first, as the server sends them, leaves them half empty.
  const oldestFirst = [...rows].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  await db.run(sql`insert into transactions select ${SELECT_COLUMNS} from ${jsonRows(oldestFirst.map(toColumns))}
    where true on conflict (id) do update set ${UPDATE_COLUMNS} where ${DIFFERS}`);
}

export async function removeTransactions(db: Db, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.delete(transactions).where(amongJson(transactions.id, ids));
}

type PackedTransaction = [
  string,
  string,
  string,
  string,
  Transaction['type'],
  number,
  string,
  string[],
  string | null,
  string | null,
  Transaction,
];

/** Whole transactions cross to JavaScript as one text, which is far cheaper than cells. */
export const PACKED_TRANSACTIONS = sql`json_group_array(json_array(id, ledger_id, date, created_at, type,
  amount_minor, category_id, json(tag_ids), account_id, merchant_key, json(rest)))`;

export function unpackTransactions(text: string): Transaction[] {
  return (JSON.parse(text) as PackedTransaction[]).map(
    ([id, ledgerId, date, createdAt, type, amountMinor, categoryId, tagIds, accountId, merchantKey, rest]) =>
      Object.assign({}, DEFAULTS, rest, {
        id,
        ledgerId,
        date,
        createdAt,
        type,
        amountMinor,
        categoryId: categoryId === SPLIT ? rest.categoryId : categoryId || null,
        tagIds,
        accountId,
        merchantKey,
      }),
  );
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
