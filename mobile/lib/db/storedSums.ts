import { dayOfMonth, monthStart, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Direction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import type { Db } from './connection';
import { jsonListOf } from './jsonLists';

// Each row of the `sums` table holds one month of one ledger, packed as JSON, so a chart reads a row for each month.
// A write does not change these rows. It adds one with the difference that it makes, and readers add up all of a
// month's rows. While the device is idle, they are merged into one again.

/** A month is summed in three ways, each in a column of its own. */
const GRAINS = ['month', 'day', 'merchant'] as const;
export type Grain = (typeof GRAINS)[number];

/** Says what an entry sums: the day of the month, the merchant's key, or 0 for the whole month. */
type EntryKey = number | string;

/**
 * The money that went one way under one stored category. Reading applies the category's kind, which may reach the
 * device later. The entries follow one another, four values each: the key, the amount, the count, and the repeats.
 * A repeat is a split that another category counts first.
 */
export type SumLine = [categoryId: string, went: Direction, ...entries: EntryKey[]];

export function forEachEntry(
  line: SumLine,
  visit: (key: EntryKey, amountMinor: number, count: number, repeats: number) => void,
): void {
  for (let at = 2; at < line.length; at += 4)
    visit(line[at] as EntryKey, line[at + 1] as number, line[at + 2] as number, line[at + 3] as number);
}

/** `month` is its first day. */
export interface StoredMonth {
  grain: Grain;
  month: CalendarDate;
  lines: SumLine[];
}

type Span = [grain: Grain, from: CalendarDate, to: CalendarDate];

/** The same months with none of them named twice. */
function withoutOverlaps(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const grain of GRAINS) {
    let last: Span | undefined;
    for (const span of spans.filter((own) => own[0] === grain).sort((a, b) => (a[1] < b[1] ? -1 : 1))) {
      const from = monthStart(span[1]);
      if (!last || from > last[2]) joined.push((last = [grain, from, span[2]]));
      else if (span[2] > last[2]) last[2] = span[2];
    }
  }
  return joined;
}

const ASKED_MONTHS = jsonListOf(sql`concat(
  '{"grain":"', grain, '","month":"', month, '","lines":',
  case grain when 'month' then by_month when 'day' then by_day else by_merchant end, '}')`);

/** The stored rows of every month that the spans touch, in no order. */
export async function readSums(db: Db, ledgerId: string, spans: readonly Span[]): Promise<StoredMonth[]> {
  if (spans.length === 0) return [];
  const [text] = await db.get<[string]>(sql`
    with asked as materialized (select value ->> 0 grain, value ->> 1 first, value ->> 2 last
      from json_each(${JSON.stringify(withoutOverlaps(spans))}))
    select ${ASKED_MONTHS} from asked cross join sums on ledger_id = ${ledgerId} and month between first and last`);
  return JSON.parse(text) as StoredMonth[];
}

/** Each merchant's sums in the whole months that a range touches. */
export async function readMerchantSums(db: Db, ledgerId: string, range: DateRange): Promise<SumLine[]> {
  return (await readSums(db, ledgerId, [['merchant', range.start, range.end]])).flatMap(({ lines }) => lines);
}

interface Figures {
  amountMinor: number;
  count: number;
  repeats: number;
}

export type Entries = Map<EntryKey, Figures>;
type OpenLine = Record<Grain, Entries> & { categoryId: string; went: Direction };

export function addEntry(
  entries: Entries,
  key: EntryKey,
  amountMinor: number,
  count: number,
  repeats: number,
): void {
  const held = entries.get(key);
  if (!held) {
    entries.set(key, { amountMinor, count, repeats });
    return;
  }
  held.amountMinor += amountMinor;
  held.count += count;
  held.repeats += repeats;
}

/** What a transaction counts for, as it is stored. */
export interface Counted {
  ledgerId: string;
  date: CalendarDate;
  type: Direction;
  amountMinor: number;
  categoryId: string;
  merchantKey: string | null;
  /** For a split, `sharesOf` as a JSON object from category to amount. */
  shares: string | null;
}

function pack(lines: Iterable<OpenLine>, grain: Grain): SumLine[] {
  const packed: SumLine[] = [];
  for (const line of lines) {
    const values: SumLine = [line.categoryId, line.went];
    line[grain].forEach(({ amountMinor, count, repeats }, key) => {
      if (amountMinor || count || repeats) values.push(key, amountMinor, count, repeats);
    });
    if (values.length > 2) packed.push(values);
  }
  return packed;
}

/** Gathers the rows that one write adds to `sums`. */
export class NewSums {
  private readonly byLedger = new Map<string, Map<CalendarDate, Map<string, OpenLine>>>();

  /** A sign of -1 takes the transaction out of the sums. */
  count(transaction: Counted, sign: 1 | -1): void {
    const { categoryId, amountMinor, shares } = transaction;
    if (shares === null) return this.countShare(transaction, categoryId, sign * amountMinor, sign, 0);
    Object.entries(JSON.parse(shares) as Record<string, number>).forEach(([shareId, shareMinor], place) =>
      this.countShare(transaction, shareId, sign * shareMinor, sign, place > 0 ? sign : 0),
    );
  }

  include(ledgerId: string, { grain, month, lines }: StoredMonth): void {
    for (const stored of lines) {
      const entries = this.line(ledgerId, month, stored[0], stored[1])[grain];
      forEachEntry(stored, (key, amountMinor, count, repeats) =>
        addEntry(entries, key, amountMinor, count, repeats),
      );
    }
  }

  /** As the table's rows. Months that come to nothing are left out. */
  rows(): string[][] {
    return [...this.byLedger].flatMap(([ledgerId, months]) =>
      [...months].flatMap(([month, lines]) => {
        const columns = GRAINS.map((grain) => pack(lines.values(), grain));
        if (columns.every(({ length }) => length === 0)) return [];
        return [[ledgerId, month, ...columns.map((column) => JSON.stringify(column))]];
      }),
    );
  }

  private countShare(
    whole: Counted,
    categoryId: string,
    amountMinor: number,
    count: number,
    repeats: number,
  ): void {
    const line = this.line(whole.ledgerId, monthStart(whole.date), categoryId, whole.type);
    addEntry(line.month, 0, amountMinor, count, repeats);
    addEntry(line.day, dayOfMonth(whole.date), amountMinor, count, repeats);
    addEntry(line.merchant, whole.merchantKey ?? '', amountMinor, count, 0);
  }

  private line(ledgerId: string, month: CalendarDate, categoryId: string, went: Direction): OpenLine {
    let months = this.byLedger.get(ledgerId);
    if (!months) this.byLedger.set(ledgerId, (months = new Map()));
    let lines = months.get(month);
    if (!lines) months.set(month, (lines = new Map()));
    const key = went === 'expense' ? categoryId : `+${categoryId}`;
    let line = lines.get(key);
    if (!line)
      lines.set(key, (line = { categoryId, went, month: new Map(), day: new Map(), merchant: new Map() }));
    return line;
  }
}

/** Rows for one statement. Few lengths are in use, since each is prepared and kept. */
const INSERT_LENGTHS = [64, 8, 1];

export async function saveSums(tx: Db, rows: readonly string[][]): Promise<void> {
  let done = 0;
  for (const length of INSERT_LENGTHS) {
    for (; done + length <= rows.length; done += length) {
      const values = rows.slice(done, done + length).map((row) => sql`${row}`);
      await tx.run(sql`insert into sums values ${sql.join(values, sql`, `)}`);
    }
  }
}

const MONTHS_PER_MERGE = 8;

/** Merges some of the months that have several rows, and says whether it did. Call it inside a database transaction. */
export async function mergeNextMonths(tx: Db): Promise<boolean> {
  const scattered = sql`(ledger_id, month) in (
    select ledger_id, month from sums group by 1, 2 having count(*) > 1 limit ${sql.raw(`${MONTHS_PER_MERGE}`)})`;
  const rows = await tx.values<[string, CalendarDate, ...string[]]>(
    sql`select * from sums where ${scattered}`,
  );
  if (rows.length === 0) return false;
  const merged = new NewSums();
  for (const [ledgerId, month, ...columns] of rows) {
    GRAINS.forEach((grain, place) =>
      merged.include(ledgerId, { grain, month, lines: JSON.parse(columns[place] as string) as SumLine[] }),
    );
  }
  await tx.run(sql`delete from sums where ${scattered}`);
  await saveSums(tx, merged.rows());
  return true;
}
