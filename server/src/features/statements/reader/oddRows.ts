import { plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { BalanceProof } from '@cashflow/core/statements/reading';
import { foldText } from '@cashflow/core/text/fold';
import { hasValue } from './amountCells';
import type { Columns } from './columns';
import type { Profile } from './profiles';
import { restatingRows } from './summaryRows';
import { cellAt } from './table';
import type { ReadRow, TableFormat } from './tableRows';
import { quoted } from './text';
import * as words from './vocabulary';

// No list of words for "pending" or "total" is ever whole. But in any language such rows differ from the rest,
// so every cell that the reading does not use is checked for a few rows that stand apart.

/** Rows that may not be transactions. */
export interface OddRows {
  /** The same for such rows in the account's next file. */
  key: string;
  /** Goes on from "Row 4 …", without a verb: "with no balance". */
  sign: string;
  rows: ReadRow[];
  /** Most rows with such a sign are ordinary ones, so they get a warning and not a question. */
  isSlight?: boolean;
}

/** More kinds than this, and a column holds free text. */
const MOST_LABELS = 8;
/** Over a long weekend, a bank dates a payment by its next working day. */
const BOOKED_AHEAD_DAYS = 4;
/** The largest share of the rows that stand apart by having no date in a column, or nothing at the newest end. */
const MOST_UNDATED = 1 / 4;
const MOST_HOLDS = 1 / 5;
/** In a shorter file, one empty cell is no exception. */
const FEWEST_ROWS = 5;
/** A label is the usual one when this share of the rows has it. An empty cell needs more. */
const USUAL_SHARE = 0.5;
const USUAL_EMPTY_SHARE = 0.7;
/** A flag that stands in place of a reference is outnumbered by this much. */
const REFERENCES_PER_FLAG = 3;
/** A word or two. */
const FLAG = /^\S{1,16}( \S{1,16})?$/;
/** An opening balance's row has little beside its dates, label and figures. */
const MOST_OPENING_CELLS = 5;
const ANY_TEXT = '#';
const NO_VALUE = /^([-–—/\\]*|null|none|n\/a|nonref|not ?provided)$/i;

type Group = [label: string, rows: ReadRow[]];

/** The rows by their label, the commonest first. All references, dates and figures are one kind, as is all free text. */
function byLabel(rows: readonly ReadRow[], cellOf: (row: ReadRow) => string): Group[] {
  const groups = new Map<string, ReadRow[]>();
  for (const row of rows) {
    const cell = cellOf(row);
    const label = NO_VALUE.test(cell) ? '' : cell.length > 1 && /\d/.test(cell) ? ANY_TEXT : cell;
    if (!groups.get(label)?.push(row)) groups.set(label, [row]);
    if (groups.size > MOST_LABELS)
      return byLabel(rows, (one) => (NO_VALUE.test(cellOf(one)) ? '' : ANY_TEXT));
  }
  return [...groups].sort(([, a], [, b]) => b.length - a.length);
}

const isBooked = (label: string): boolean => words.BOOKED_STATUS.test(foldText(label));
const isAgainst = (label: string): boolean =>
  words.UNBOOKED_WORD.test(foldText(label)) ||
  words.PENDING_STATUS.test(label) ||
  words.FAILED_STATUS.test(label);

/** Its heading shows it to be about something else: the payee, the card, the price abroad. */
const isExplained = ({ ranks, currencies }: Profile, columns: Columns): boolean =>
  (ranks.aside ?? ranks.type ?? ranks.description ?? ranks.payer ?? ranks.note) !== undefined ||
  (currencies > 0 && columns.currency !== undefined);

/** A bank lists what it has not booked after all that it has, and a balance that it starts from before. */
function endOf(odd: readonly ReadRow[], rows: readonly ReadRow[]): 'newest' | 'oldest' | undefined {
  const [first, last] = [rows[0], rows.at(-1)] as [ReadRow, ReadRow];
  const [isFirst, isLast] = [odd.at(-1) === rows[odd.length - 1], odd[0] === rows.at(-odd.length)];
  if (!isFirst && !isLast) return undefined;
  return (isFirst ? first.date >= last.date : last.date >= first.date) ? 'newest' : 'oldest';
}

/** Where some status is known to mean booked, any other is in doubt. Where none is, all but the usual one are. */
function byStatus(groups: Group[], rows: readonly ReadRow[]): Group[] {
  return groups
    .slice(groups.some(([label]) => isBooked(label)) ? 0 : 1)
    .filter(([label, odd]) =>
      label ? !isBooked(label) && !words.MOVED_WORD.test(foldText(label)) : endOf(odd, rows) === 'newest',
    );
}

/** The labels that speak against their rows, in words or by lacking what a row gains as it is booked. */
function unbookedLabels(
  groups: Group[],
  column: Profile,
  rows: readonly ReadRow[],
  { columns }: TableFormat,
): Group[] {
  const isFigure = column.dates > 0 || column.index === columns.balance;
  return groups.filter(([label, odd], rank) =>
    label
      ? (isAgainst(label) && !isExplained(column, columns)) || (rank > 0 && isAgainst(column.heading))
      : isFigure && groups.length > 1 && endOf(odd, rows) === 'newest',
  );
}

/** The labels that only a few rows have, in a column that is otherwise all alike. */
function rareLabels(
  groups: Group[],
  column: Profile,
  rows: readonly ReadRow[],
  { columns }: TableFormat,
): Group[] {
  const [[usual, usualRows] = ['', []], ...others] = groups;
  const sides = new Set(usualRows.map(({ amountMinor }) => amountMinor > 0));
  return others.filter(([label, odd]) => {
    if (!label && column.dates > 0) return odd.length <= rows.length * MOST_UNDATED;
    if (isExplained(column, columns)) return isAgainst(label) && !label.includes(' ');
    // A hold has no reference yet, and an opening balance never has one.
    const end = endOf(odd, rows);
    if (!label && end === 'newest') return odd.length / rows.length < MOST_HOLDS;
    if (!label) return end === 'oldest' && odd.length === 1 && rows.length >= FEWEST_ROWS;
    // A flag that only tells money in from money out says nothing more.
    const isFlag = label !== ANY_TEXT && FLAG.test(label);
    if (!isFlag || odd.every(({ amountMinor }) => !sides.has(amountMinor > 0))) return false;
    if (usual === ANY_TEXT)
      return others.length === 1 && usualRows.length >= REFERENCES_PER_FLAG * odd.length && !/\d/.test(label);
    const isUsual =
      usualRows.length > 1 && usualRows.length >= rows.length * (usual ? USUAL_SHARE : USUAL_EMPTY_SHARE);
    return isUsual && others.length <= (/\p{L}/u.test(usual) ? 2 : 1);
  });
}

function inColumn(column: Profile, rows: readonly ReadRow[], format: TableFormat): OddRows[] {
  const { index, heading } = column;
  const isStatus = index === format.columns.status;
  const groups = byLabel(rows, ({ source }) => {
    const cell = cellAt(source.cells, index);
    return isStatus ? cell.replace(/\d[\d.,]+/g, '') : cell;
  });
  const tellsStatus = isStatus || groups.some(([label]) => isBooked(label));
  const likely = tellsStatus ? byStatus(groups, rows) : unbookedLabels(groups, column, rows, format);
  const rare = tellsStatus ? [] : rareLabels(groups, column, rows, format);
  const name = heading ? quoted(heading) : `column ${index + 1}`;
  return [...new Set([...likely, ...rare])].map((group) => {
    const [label, odd] = group;
    const sign = `with ${label === ANY_TEXT ? 'something' : label ? quoted(label) : 'nothing'} under ${name}`;
    return { key: `${index + 1}=${label}`, sign, rows: odd, isSlight: !likely.includes(group) };
  });
}

/** A run of rows that the file has listed before, as where two downloads were pasted together. */
function repeated(rows: readonly ReadRow[]): ReadRow[] {
  const [rises, falls] = [1, -1].map((step) =>
    rows.some((row, at) => row.date > (rows[at - step]?.date ?? row.date)),
  );
  if (!rises || !falls) return [];
  const keys = rows.map(
    ({ date, amountMinor, text, source }) => `${date} ${amountMinor} ${text} ${source.titles.account?.key}`,
  );
  const firstAt = new Map(keys.map((key, at) => [key, at] as const).reverse());
  const distances = keys.map((key, at) => at - (firstAt.get(key) ?? at));
  const startsRun = (at: number): boolean =>
    (distances[at] ?? 0) >= 3 && distances[at + 1] === distances[at] && distances[at + 2] === distances[at];
  return rows.filter((_, at) => startsRun(at) || startsRun(at - 1) || startsRun(at - 2));
}

/** No balance can prove its own first figure, and a bare row whose amount equals it is often the opening balance. */
export function oddOpening(rows: readonly ReadRow[]): OddRows[] {
  const isOpening = ({ amountMinor, balanceMinor, source }: ReadRow): boolean =>
    amountMinor === balanceMinor &&
    source.cells.filter(Boolean).length <= MOST_OPENING_CELLS &&
    !words.saysMoneyIn(source.cells);
  const found = [...rows.slice(0, 1), ...rows.slice(-1)].find(
    (row) => isOpening(row) && endOf([row], rows) === 'oldest',
  );
  return found ? [{ key: 'opening', sign: 'with the whole balance as the amount', rows: [found] }] : [];
}

/** The rows that leave the balance as it was, such as failed debits, where all the others add up without them. */
export function unmoved(
  rows: readonly ReadRow[],
  prove: (rows: ReadRow[]) => BalanceProof | null,
): OddRows[] {
  for (const toEarlier of [-1, 1]) {
    const isStill = ({ balanceMinor }: ReadRow, at: number): boolean =>
      balanceMinor !== undefined && balanceMinor === rows[at + toEarlier]?.balanceMinor;
    if (rows.some(isStill) && prove(rows.filter((row, at) => !isStill(row, at)))?.gap === null)
      return [{ key: 'still', sign: 'with no change in the balance', rows: rows.filter(isStill) }];
  }
  return [];
}

export function byColumns(rows: readonly ReadRow[], format: TableFormat): OddRows[] {
  const { status, balance, ...used } = format.columns;
  const explained = [...Object.values(used), parseInt(format.choices.spending ?? '', 10) - 1];
  // The user can turn the status off.
  return format.profiles
    .filter(
      ({ index, ranks }) => !explained.includes(index) && (status !== undefined || !('status' in ranks)),
    )
    .flatMap((column) => inColumn(column, rows, format));
}

/** A title with a number in it names a month or a card, and a long one is a remark. */
const byTitles = (rows: readonly ReadRow[]): OddRows[] =>
  byLabel(rows, ({ source }) => source.titles.section ?? '')
    .slice(1)
    .filter(([title, [first]]) => /^[^#].{0,33}$/.test(title) && !first?.source.titles.direction)
    .map(([title, odd]) => ({ key: `title=${title}`, sign: `under the title ${quoted(title)}`, rows: odd }));

export function findOddRows(rows: readonly ReadRow[], format: TableFormat, today?: CalendarDate): OddRows[] {
  const totals = restatingRows(rows);
  const twoSided = rows.filter(({ source }) => hasValue(source.moneyOut) && hasValue(source.moneyIn));
  const twoSidedTexts = new Set(twoSided.map(({ text }) => text));
  const lastDay = today && plusDays(today, BOOKED_AHEAD_DAYS);
  const where = (key: string, sign: string, test: (row: ReadRow) => unknown): OddRows[] =>
    rows.every(test) ? [] : [{ key, sign, rows: rows.filter(test) }];
  return [
    ...byColumns(rows, format),
    ...byTitles(rows),
    { key: `sum=${totals[0]?.text}`, sign: 'with the sum of other rows as the amount', rows: totals },
    { key: 'twice', sign: 'listed a second time', rows: repeated(rows) },
    ...where(
      'sides',
      'with money both out and in',
      ({ text }) => twoSided.length > 0 && twoSidedTexts.has(text),
    ).map((group) => ({ ...group, isSlight: true })),
    ...where(
      'mark',
      'marked as not gone through',
      ({ text, details = '' }) => words.FAILED_MARK.test(text) || words.FAILED_MARK.test(details),
    ),
    ...where('future', 'dated in the future', ({ date }) => lastDay && date > lastDay),
  ].filter((group) => group.rows.length > 0);
}
