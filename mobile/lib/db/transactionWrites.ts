import type { Transaction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './connection';
import { amongJson, jsonRows } from './jsonLists';
import { NewSums, saveSums } from './storedSums';
import { transactions } from './tables';
import { toStored, type StoredTransaction } from './transactionRows';

// Every change to the transactions table goes through here, which keeps `sums` in step with it.

/** The columns that indexes and sums depend on. A change to the others, such as new stamps, costs far less. */
const INDEXED = {
  ledgerId: 'ledger_id',
  date: 'date',
  standing: 'standing',
  type: 'type',
  amountMinor: 'amount_minor',
  categoryId: 'category_id',
  tagIds: 'tag_ids',
  accountId: 'account_id',
  merchantKey: 'merchant_key',
  searchText: 'search_text',
  shares: 'shares',
} as const;
const INDEXED_FIELDS = Object.keys(INDEXED) as (keyof typeof INDEXED)[];

type Held = Pick<StoredTransaction, 'id' | keyof typeof INDEXED> & { rowid: number };

async function readHeld(tx: Db, ids: readonly string[]): Promise<Map<string, Held>> {
  if (ids.length === 0) return new Map();
  const [text] = await tx.get<[string]>(sql`
    select json_group_array(json_array(${sql.raw(Object.values(INDEXED).join())}, id, transactions.rowid))
    from (select value from json_each(${JSON.stringify(ids)}) limit -1) cross join transactions on id = value`);
  const fields = [...INDEXED_FIELDS, 'id', 'rowid'];
  const held = new Map<string, Held>();
  for (const values of JSON.parse(text) as unknown[][]) {
    const row: Record<string, unknown> = {};
    fields.forEach((field, place) => (row[field] = values[place]));
    held.set(row.id as string, row as Held);
  }
  return held;
}

// A row is sent as a list: what finds it, the two columns that no index holds, and then the others.
const UNINDEXED_COLUMNS = ['created_at', 'rest'];
const COLUMNS = [...UNINDEXED_COLUMNS, ...Object.values(INDEXED)];
const valuesFor = (columns: string[]): string => columns.map((_, place) => `value ->> ${place + 1}`).join();

function listed(finder: string | number, row: StoredTransaction): unknown[] {
  const values: unknown[] = [finder, row.createdAt, row.rest];
  for (const field of INDEXED_FIELDS) values.push(row[field]);
  return values;
}

const insert = (rows: unknown[][]): SQL =>
  sql`${sql.raw(`insert into transactions (id, ${COLUMNS.join()}) select value ->> 0, ${valuesFor(COLUMNS)}`)}
    from ${jsonRows(rows)}`;

const update = (columns: string[], rows: unknown[][]): SQL =>
  sql`update transactions set ${sql.raw(`(${columns.join()}) = (${valuesFor(columns)})`)}
    from ${jsonRows(rows)} where transactions.rowid = value ->> 0`;

function statementsFor(batch: readonly Transaction[], held: Map<string, Held>, sums: NewSums): SQL[] {
  const added: unknown[][] = [];
  const changed: unknown[][] = [];
  const restamped: unknown[][] = [];
  for (const transaction of batch) {
    const row = toStored(transaction);
    const before = held.get(row.id);
    if (before && INDEXED_FIELDS.every((field) => before[field] === row[field])) {
      restamped.push([before.rowid, row.createdAt, row.rest]);
      continue;
    }
    if (before?.standing === 'posted') sums.count(before, -1);
    if (row.standing === 'posted') sums.count(row, 1);
    (before ? changed : added).push(listed(before?.rowid ?? row.id, row));
  }
  return [
    ...(added.length > 0 ? [insert(added)] : []),
    ...(changed.length > 0 ? [update(COLUMNS, changed)] : []),
    ...(restamped.length > 0 ? [update(UNINDEXED_COLUMNS, restamped)] : []),
  ];
}

/** SQLite stores one batch on its own thread while the next is made ready. */
const ROWS_PER_BATCH = 1_250;

export interface TransactionWrite {
  saved: readonly Transaction[];
  removedIds: readonly string[];
  /** Whether an id is known not to be stored, which saves looking for it. */
  isNew(id: string): boolean;
}

/** Call it inside a database transaction, and name each transaction once. */
export async function writeTransactions(
  tx: Db,
  { saved, removedIds, isNew }: TransactionWrite,
): Promise<void> {
  const held = await readHeld(tx, [...saved.map(({ id }) => id).filter((id) => !isNew(id)), ...removedIds]);
  const sums = new NewSums();
  for (const id of removedIds) {
    const before = held.get(id);
    if (before?.standing === 'posted') sums.count(before, -1);
  }
  if (removedIds.length > 0) await tx.delete(transactions).where(amongJson(transactions.id, removedIds));

  async function run(statements: SQL[]): Promise<void> {
    for (const statement of statements) await tx.run(statement);
  }
  /** Works while the statements run. A failure of either waits for them, so that none runs after the rollback. */
  async function during<T>(statements: SQL[], work: () => T): Promise<T> {
    const running = run(statements);
    try {
      // By now the first statement has been sent.
      await Promise.resolve();
      return work();
    } finally {
      await running;
    }
  }

  // In date order the indexes' pages end up full. Newest first, as the server sends them, leaves them half empty.
  const oldestFirst = [...saved].sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)));
  // Kept apart, new and held rows take one statement for each batch.
  const ordered = oldestFirst
    .filter(({ id }) => !held.has(id))
    .concat(oldestFirst.filter(({ id }) => held.has(id)));
  let ready: SQL[] = [];
  for (let first = 0; first < ordered.length; first += ROWS_PER_BATCH)
    ready = await during(ready, () =>
      statementsFor(ordered.slice(first, first + ROWS_PER_BATCH), held, sums),
    );
  await saveSums(tx, await during(ready, () => sums.rows()));
}
