import { isBlank, readAmountCell, type AmountCell, type Direction } from './amountCells';
import type { Columns } from './columns';
import { currencySignsIn, isForeign, likelyCurrency } from './currencySigns';
import { dateColumnReadings, dateReadings, isDate, type DateReadings, type Period } from './dateCells';
import { eachInTurns } from './pacing';
import { isWording } from './profiles';
import { textOf, type TextColumns } from './rowText';
import { cellAt, OPENING_ROWS, type Table } from './table';
import { afterTitles, type Titles } from './titles';
import { directionOf, PENDING_SECTION } from './vocabulary';

/** A row's cells, read as far as they can be without knowing the file's conventions. */
export interface Evidence {
  row: number;
  cells: string[];
  titles: Titles;
  /** It has neither a date nor money, and does not go on with the row above it. */
  isTitle: boolean;
  /** The rows below that only go on with its text. */
  sequels: string[][];
  dateText: string;
  dates: DateReadings;
  isDated: boolean;
  /** The signed amount column. */
  amount: AmountCell | null;
  moneyOut: AmountCell | null;
  moneyIn: AmountCell | null;
  fee: AmountCell | null;
  balance: AmountCell | null;
  /** The currency that its own column, the amount's heading or a title gives it. */
  unit: string;
  /** Its cell in the column of debit and credit. */
  label: string;
  direction: Direction | undefined;
  text: string;
}

export const MONEY_ROLES = ['amount', 'moneyOut', 'moneyIn', 'fee'] as const;
const MAX_SEQUELS = 20;
/** Reading a title is slow, and a file of little else is no statement. */
const MAX_TITLES = 2_000;

/** Where a column marks only one side, as a card's "CR" does, its empty cells are the other side. */
function unmarkedSide({ rows }: Table, { direction, amount }: Columns): Direction | undefined {
  if (direction === undefined || rows.some(({ cells }) => /[-−(]/.test(cellAt(cells, amount))))
    return undefined;
  const marks = new Set(rows.map(({ cells }) => cellAt(cells, direction)).filter(Boolean));
  const [side, ...more] = new Set([...marks].map(directionOf));
  return side && more.length === 0 ? (side === 'in' ? 'out' : 'in') : undefined;
}

export async function readEvidence(
  table: Table,
  columns: Columns,
  texts: TextColumns,
  timeZone: string,
  period?: Period,
): Promise<Evidence[]> {
  // Ten years have only 3,653 days.
  const known = new Map<string, DateReadings>();
  const unmarked = unmarkedSide(table, columns);
  const figures = [columns.balance, ...MONEY_ROLES.map((role) => columns[role])];
  const [headed] = currencySignsIn(
    cellAt(table.headings ?? [], columns.amount ?? columns.moneyOut ?? columns.moneyIn),
  );
  const rows: Evidence[] = [];
  const hasWrittenDates = table.rows
    .slice(0, OPENING_ROWS)
    .some(({ cells }) => isDate(dateReadings(cellAt(cells, columns.date))));
  let titles = afterTitles(
    {},
    table.above.slice(-OPENING_ROWS).map(({ cells }) => cells),
  );
  let [lastNumber, titleCount] = [0, 0];
  await eachInTurns(table.rows, ({ number, cells }) => {
    const [dateText, above, isNext] = [cellAt(cells, columns.date), rows.at(-1), number === lastNumber + 1];
    lastNumber = number;
    if (!known.has(dateText)) known.set(dateText, dateColumnReadings(dateText, timeZone, period));
    const text = textOf(cells, texts);
    // Among written dates, a number in a row with no words is a summary's figure and not a spreadsheet's day.
    const isFigure = hasWrittenDates && /^\d{5,6}([.,]\d+)?$/.test(dateText) && !isWording(text);
    const dates = (!isFigure && known.get(dateText)) || {};
    const isDated = isDate(dates);

    const isTitle = !isDated && !figures.some((index) => /\d/.test(cellAt(cells, index)));
    const goesOn = isTitle && isBlank(dateText) && isNext && (!cells[0] || columns.description === 0);
    if (goesOn && above?.isDated && above.sequels.length < MAX_SEQUELS && !PENDING_SECTION.test(text))
      return void above.sequels.push(cells);
    const hasPrice = isTitle && /\d[.,]\d\d\b(?![.,]\d)/.test(cells.join(' '));
    if (isTitle && !hasPrice && titleCount++ < MAX_TITLES) titles = afterTitles(titles, [cells]);

    const amount = readAmountCell(cellAt(cells, columns.amount));
    const moneyOut = readAmountCell(cellAt(cells, columns.moneyOut));
    const moneyIn = readAmountCell(cellAt(cells, columns.moneyIn));
    const stated = columns.currency === undefined ? (headed ?? titles.currency ?? '') : '';
    const sign = (amount ?? moneyOut ?? moneyIn)?.currencySign;
    const label = cellAt(cells, columns.direction);
    rows.push({
      row: number,
      cells,
      titles,
      isTitle: isTitle && !hasPrice,
      sequels: [],
      dateText,
      dates,
      isDated,
      amount,
      moneyOut,
      moneyIn,
      fee: readAmountCell(cellAt(cells, columns.fee)),
      balance: readAmountCell(cellAt(cells, columns.balance)),
      unit:
        sign && stated && isForeign(sign, likelyCurrency(stated))
          ? sign
          : stated || cellAt(cells, columns.currency),
      label,
      direction: label ? directionOf(label) : (unmarked ?? titles.direction),
      text,
    });
  });
  return rows;
}
