import type { CalendarDate, DateRange } from '../calendar/dates';
import type { Cashflow } from '../transactions/totals';
import type { StatementChoices } from './choices';

/** Something that the file does not settle. Answering it sets `choice` to an option's value. */
export interface StatementQuestion {
  choice: keyof StatementChoices;
  message: string;
  options: { value: string; label: string }[];
}

export interface SkippedRow {
  /** As a spreadsheet numbers it; in an OFX file, the transaction's place. */
  row: number;
  reason: string;
  text: string;
}

export interface StatementColumn {
  /** Counted from 1. */
  number: number;
  heading: string;
  example: string;
}

interface PreviewRow {
  row: number;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  text: string;
  categoryName: string;
}

/** `POST /ledgers/:id/statements/preview`. While there are questions, the figures are empty. */
export interface StatementPreview {
  /** Empty for OFX, which names its own fields. */
  columns: StatementColumn[];
  /** How the file was read: the choices given, remembered and worked out. */
  choices: StatementChoices;
  questions: StatementQuestion[];
  notices: string[];
  firstRows: PreviewRow[];
  rowCount: number;
  duplicates: number;
  range: DateRange | null;
  cashflow: Cashflow;
  /** The first of them. */
  skipped: SkippedRow[];
  skippedCount: number;
}

/** `POST /ledgers/:id/statements` */
export interface StatementResult {
  /** Names the import, for undoing it. Null when nothing was added. */
  id: string | null;
  added: number;
  duplicates: number;
  /** Of those added, the ones set aside as transfers. */
  transfers: number;
  skipped: SkippedRow[];
  notices: string[];
}

export interface StatementProgress {
  written: number;
  total: number;
}

/** An item of `GET /ledgers/:id/statements` */
export interface PastImport {
  id: string;
  fileName: string;
  added: number;
  createdAt: string;
}
