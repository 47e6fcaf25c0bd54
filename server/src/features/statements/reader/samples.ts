import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { SampleRow, StatementQuestion } from '@cashflow/core/statements/reading';
import { clip } from './text';
import { emptyStatement, type Statement, type StatementRow } from './types';

const ROWS_SHOWN = 3;
/** Each costs a reading. */
const MOST_OPTIONS = 18;

export const sampleRow = ({ row, date, amountMinor, text, note }: StatementRow): SampleRow => ({
  row,
  date,
  amountMinor,
  text: clip(text || note, 60),
});

/** The first rows under some choices. Any further question gets its first answer. */
async function sampleOf(
  read: (choices: StatementChoices) => Promise<Statement>,
  given: StatementChoices,
  turns = 5,
): Promise<SampleRow[]> {
  const { rows, questions, choices } = await read(given).catch(() => emptyStatement(''));
  const [next] = questions;
  if (next && turns > 0)
    return sampleOf(read, { ...choices, [next.choice]: next.options[0]?.value }, turns - 1);
  return rows.map(sampleRow);
}

/** A few rows on which no two answers agree, where there are such. */
function tellingRows(samples: SampleRow[][]): number[] {
  const readings = samples.map(
    (rows) => new Map(rows.map((one) => [one.row, `${one.date} ${one.amountMinor}`])),
  );
  const numbers = [...new Set(samples.flat().map(({ row }) => row))];
  const kindsBy = (shown: number[]): number =>
    new Set(readings.map((reading) => shown.map((row) => reading.get(row)).join())).size;
  const isTelling = (row: number): number => Number(kindsBy([row]) > 1);
  const shown: number[] = [];
  while (numbers.length > 0) {
    numbers.sort((a, b) => kindsBy([...shown, b]) - kindsBy([...shown, a]) || isTelling(b) - isTelling(a));
    const [next = 0] = numbers.splice(0, 1);
    if (shown.length >= ROWS_SHOWN && kindsBy([...shown, next]) === kindsBy(shown)) break;
    shown.push(next);
  }
  return shown;
}

/** Gives each answer the rows that it leads to. */
export async function showRows(
  { choice, options }: StatementQuestion,
  given: StatementChoices,
  read: (choices: StatementChoices) => Promise<Statement>,
): Promise<void> {
  if (options.length > MOST_OPTIONS || options[0]?.rows) return;
  const samples = await Promise.all(
    options.map(({ value }) => sampleOf(read, { ...given, [choice]: value })),
  );
  const shown = tellingRows(samples);
  options.forEach((option, at) => (option.rows = samples[at]?.filter(({ row }) => shown.includes(row))));
}
