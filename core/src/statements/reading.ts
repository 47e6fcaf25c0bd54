import type { CalendarDate } from '../calendar/dates';
import type { CategoryMatch } from './categoryMatches';
import type { StatementChoices, TextEncoding } from './choices';

/** A row as one way of reading the file gives it. */
export interface SampleRow {
  row: number;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  text: string;
}

/** Something that the file does not settle. Answering it sets `choice` to an option's value. */
export interface StatementQuestion {
  choice: keyof StatementChoices;
  message: string;
  /** `rows` shows what the answer leads to, by a few rows on which the answers differ. */
  options: { value: string; label: string; rows?: SampleRow[] }[];
  /** Any rate for this currency is an answer too. `earlier` holds the rates given so far. */
  rate?: { currency: string; earlier?: string };
}

/** Whether the rows add up to the balances that the file states. */
export interface BalanceProof {
  /** A balance beside the rows, or an opening and a closing one. */
  kind: 'running' | 'ends';
  /** Null when they add up. `row` is null when only the closing balance shows the gap. */
  gap: { row: number | null; statedMinor: number; computedMinor: number } | null;
}

/** How a file was read. */
export interface Reading {
  /** "CSV", "Excel", "YNAB" and so on. */
  format: string;
  /** Null for a workbook, and for text with only English letters. */
  encoding: TextEncoding | null;
  /** Null when the file states no balances. */
  proof: BalanceProof | null;
  /** The answers that were taken from the account's last file. */
  reused: (keyof StatementChoices)[];
  /** Rows that are unlike the rest, but are imported. `message` is a notice too, and `leaveOut` a value for `oddRows`. */
  oddRows?: { message: string; leaveOut: string };
  /** Where each category that the file names goes. */
  categories?: CategoryMatch[];
  /** The categories that gain a budget from another app's monthly amounts, and how many more the plan has no room for. */
  budgets?: { added: string[]; overPlan: number };
}

/** Says where a file's rows stop adding up to its balances. */
export function gapMessage(
  { row, statedMinor, computedMinor }: NonNullable<BalanceProof['gap']>,
  money: (amountMinor: number) => string,
): string {
  const stated = row === null ? 'The closing balance is' : `At row ${row} the file’s balance is`;
  return `${stated} ${money(statedMinor)}, but its rows lead to ${money(computedMinor)}. A row may be missing, skipped or misread.`;
}
