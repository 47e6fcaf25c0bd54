import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './connection';

// SQLite in a browser has no full-text search, so this is a small index of our own, from each word to its rows.
// It only proposes rows, and every query tests them. So an entry that is out of date does no harm, and none is removed.
// Saving does not wait for it. Rows are added in batches while the device is idle, and searched directly until then.

const ROWS_PER_BATCH = 4_000;
/** Fewer rows than this are as quick to search directly. */
const FEWEST_IN_BATCH = 200;
const MINOR_UNITS_PER_ENTRY = 100;

/** Every digit is indexed as 0, or each of a bank's reference numbers would be a word of its own. */
const withoutDigits = (text: string): string =>
  [...'123456789'].reduce((inner, digit) => `replace(${inner}, '${digit}', '0')`, text);

/** A table of a row's words. Its amount is among them, after a space, which no real word has. */
const wordsOf = (row: string): string =>
  `json_each('[' || replace(json_quote(${withoutDigits(`${row}.search_text`)}), ' ', '","')
    || ', " ' || (${row}.amount_minor / ${MINOR_UNITS_PER_ENTRY}) || '"]')`;

const INDEXED_TO = '(select last_row from search_progress)';
const LAST_ROW = '(select coalesce(max(rowid), 0) from transactions)';

export const SEARCH_TABLES = ['search_words', 'search_rows'];

export const SEARCH_SCHEMA = `
  create table search_words (ledger_id text not null, word text not null, primary key (ledger_id, word)) without rowid;
  create table search_rows (ledger_id text not null, word text not null, rowids text not null);
  create index search_rows_by_word on search_rows (ledger_id, word);
  create table search_progress (last_row integer not null);
  insert into search_progress values (0);
  create trigger list_word after insert on search_rows when new.word not like ' %'
    begin insert into search_words values (new.ledger_id, new.word) on conflict do nothing; end;
  create trigger index_edited after update of search_text, amount_minor on transactions
    when (old.ledger_id, old.search_text, old.amount_minor) <> (new.ledger_id, new.search_text, new.amount_minor)
      and new.rowid <= ${INDEXED_TO}
    begin insert into search_rows select new.ledger_id, value, json_array(new.rowid) from ${wordsOf('new')}; end;
  create trigger index_reused_rowids after delete on transactions when old.rowid > ${LAST_ROW}
    begin update search_progress set last_row = min(last_row, ${LAST_ROW}); end;`;

/** Indexes some of the rows that wait, and says whether it did. Call it inside a database transaction. */
export async function indexNextBatch(tx: Db): Promise<boolean> {
  const [done, last] = await tx.get<[number, number]>(sql.raw(`select ${INDEXED_TO}, ${LAST_ROW}`));
  if (last - done < FEWEST_IN_BATCH) return false;
  const end = Math.min(last, done + ROWS_PER_BATCH);
  await tx.run(sql`insert into search_rows
    select ledger_id, value, json_group_array(transactions.rowid) from transactions not indexed, ${sql.raw(wordsOf('transactions'))}
    where transactions.rowid > ${done} and transactions.rowid <= ${end} and value <> '' group by 1, 2`);
  await tx.run(sql`update search_progress set last_row = ${end}`);
  return true;
}

export const UNINDEXED_ROWS = sql.raw(`select rowid from transactions where rowid > ${INDEXED_TO}`);

/** Some rows among which are all the indexed ones that a search wants. */
export interface Candidates {
  rowids: SQL;
  /** About how many they are. It is quick to work out, and may stop at `MANY_ROWS`. */
  count: SQL;
}

/** Fetching a row costs about as much as walking past this many in an index. */
const ROWS_WALKED_PER_FETCH = 12;

/** From this many on, fetching rows takes longer than walking past all of them. */
export const MANY_ROWS = sql.raw(`(${LAST_ROW} / ${ROWS_WALKED_PER_FETCH} + 1)`);

function rowsUnder(ledgerId: string, words: SQL): Candidates {
  const under = sql`where ledger_id = ${ledgerId} and word in (${words})`;
  return {
    rowids: sql`select value from search_rows, json_each(rowids) ${under}`,
    count: sql`select total(octet_length(rowids)) / ${sql.raw(`(length(${LAST_ROW}) + 1)`)} from search_rows ${under}`,
  };
}

/** The indexed rows that may hold this text, which has no space in it. */
export function rowsWithText(ledgerId: string, text: string): Candidates {
  return rowsUnder(
    ledgerId,
    sql`select word from search_words where ledger_id = ${ledgerId} and instr(word, ${text.replace(/\d/g, '0')})`,
  );
}

/** The indexed rows whose amount may lie between these two. */
export function rowsWithAmount(ledgerId: string, [least, most]: readonly [number, number]): Candidates {
  const entryOf = (amountMinor: number): number => Math.floor(amountMinor / MINOR_UNITS_PER_ENTRY);
  const words = Array.from(
    { length: entryOf(most) - entryOf(least) + 1 },
    (_, n) => ` ${entryOf(least) + n}`,
  );
  return rowsUnder(ledgerId, sql`select value from json_each(${JSON.stringify(words)})`);
}
