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

/** A row to write, and what finds it: its id when it is new, and otherwise its rowid. */
type Write = [finder: string | number, row: StoredTransaction];

const UNINDEXED = { createdAt: 'created_at', rest: 'rest' } as const;
const EVERY_COLUMN = { ...UNINDEXED, ...INDEXED };
type Columns = Partial<typeof EVERY_COLUMN>;

/** An import's rows agree in these, and SQLite's time goes with the length of the text that it parses. */
const OFTEN_ALIKE = new Set<string>(['createdAt', 'ledgerId', 'standing', 'type', 'accountId']);

/** The writes as a table, and the values of the columns in it. A field that all rows share is sent once. */
function sent(columns: Columns, writes: readonly Write[]): { names: SQL; values: SQL; table: SQL } {
  const first = (writes[0] as Write)[1];
  const fields = Object.keys(columns) as (keyof Columns)[];
  const alike = fields.filter(
    (field) => OFTEN_ALIKE.has(field) && writes.every(({ 1: row }) => row[field] === first[field]),
  );
  const listed = fields.filter((field) => !alike.includes(field));
  const values = fields.map((field) =>
    alike.includes(field) ? sql`${first[field]}` : sql.raw(`value ->> ${listed.indexOf(field) + 1}`),
  );
  const lists = writes.map(({ 0: finder, 1: row }) => {
    const list: unknown[] = [finder];
    for (let place = 0; place < listed.length; place++) list.push(row[listed[place] as keyof Columns]);
    return list;
  });
  return {
    names: sql.raw(Object.values(columns).join()),
    values: sql.join(values, sql`,`),
    table: jsonRows(lists),
  };
}

function insert(writes: readonly Write[]): SQL {
  const { names, values, table } = sent(EVERY_COLUMN, writes);
  return sql`insert into transactions (id, ${names}) select value ->> 0, ${values} from ${table}`;
}

function update(columns: Columns, writes: readonly Write[]): SQL {
  const { names, values, table } = sent(columns, writes);
  return sql`update transactions set (${names}) = (${values}) from ${table} where transactions.rowid = value ->> 0`;
}

function statementsFor(batch: readonly Transaction[], held: Map<string, Held>, sums: NewSums): SQL[] {
  const added: Write[] = [];
  const changed: Write[] = [];
  const restamped: Write[] = [];
  for (const transaction of batch) {
    const row = toStored(transaction);
    const before = held.get(row.id);
    if (before && INDEXED_FIELDS.every((field) => before[field] === row[field])) {
      restamped.push([before.rowid, row]);
      continue;
    }
    if (before?.standing === 'posted') sums.count(before, -1);
    if (row.standing === 'posted') sums.count(row, 1);
    (before ? changed : added).push([before?.rowid ?? row.id, row]);
  }
  return [
    ...(added.length > 0 ? [insert(added)] : []),
    ...(changed.length > 0 ? [update(EVERY_COLUMN, changed)] : []),
    ...(restamped.length > 0 ? [update(UNINDEXED, restamped)] : []),
  ];
}

// SQLite stores one batch on its own thread while the next is made ready. The first is small, so that it starts soon.
const FIRST_BATCH_ROWS = 1_000;
const BATCH_ROWS = 4_000;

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
  for (let start = 0, end = FIRST_BATCH_ROWS; start < ordered.length; start = end, end += BATCH_ROWS)
    ready = await during(ready, () => statementsFor(ordered.slice(start, end), held, sums));
  await saveSums(tx, await during(ready, () => sums.rows()));
}
