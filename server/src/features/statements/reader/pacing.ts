import { setImmediate } from 'node:timers/promises';
import { MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import { tooLarge } from './types';

const ROWS_PER_TURN = 2_000;
const BYTES_PER_TURN = 64 * 1024;

/** Visits every item, letting the server answer other requests in between. */
export async function eachInTurns<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_TURN) {
    items.slice(start, start + ROWS_PER_TURN).forEach((item) => visit(item));
    await setImmediate();
  }
}

/** The start and end of each piece of a file, with the same pause in between. */
export async function* spansOf({ length }: { length: number }): AsyncGenerator<[number, number]> {
  for (let start = 0; start < length; start += BYTES_PER_TURN) {
    yield [start, start + BYTES_PER_TURN];
    await setImmediate();
  }
}

export function checkRowCount(count: number): void {
  if (count <= MAX_STATEMENT_ROWS) return;
  throw tooLarge(
    `A statement can have at most ${MAX_STATEMENT_ROWS.toLocaleString('en')} rows. Split it by year and import each part.`,
  );
}
