import { setImmediate } from 'node:timers/promises';
import { MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import { tooLarge } from './types';

const ROWS_PER_TURN = 2_000;
const BYTES_PER_TURN = 64 * 1024;
const MAX_LINES = 10 * MAX_STATEMENT_ROWS;
const MAX_CELLS = 50 * MAX_STATEMENT_ROWS;

/** Lets the server answer other requests. */
export const nextTurn = (): Promise<void> => setImmediate();

/** Visits every item, letting the server answer other requests in between. */
export async function eachInTurns<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_TURN) {
    items.slice(start, start + ROWS_PER_TURN).forEach((item) => visit(item));
    await setImmediate();
  }
}

/** The start and end of each piece of a file, with the same pause in between. */
export async function* spansOf(
  { length }: { length: number },
  size = BYTES_PER_TURN,
): AsyncGenerator<[number, number]> {
  for (let start = 0; start < length; start += size) {
    yield [start, start + size];
    await setImmediate();
  }
}

/** A text's lines, a piece at a time. */
export async function* linesOf(text: string): AsyncGenerator<string[]> {
  let rest = '';
  for await (const [start, end] of spansOf(text)) {
    const lines = (rest + text.slice(start, end)).split(/\r\n?|\n/);
    rest = lines.pop()?.slice(0, BYTES_PER_TURN) ?? '';
    yield lines;
  }
  yield [rest];
}

function limit(most: number, what: string): (count: number) => void {
  const message = `A statement can have at most ${most.toLocaleString('en')} ${what}. Split it by year and import each part.`;
  return (count) => {
    if (count > most) throw tooLarge(message);
  };
}

export const checkRowCount = limit(MAX_STATEMENT_ROWS, 'rows');
export const checkLineCount = limit(MAX_LINES, 'lines');
export const checkCellCount = limit(MAX_CELLS, 'cells');
