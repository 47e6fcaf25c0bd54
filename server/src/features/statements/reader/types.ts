import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Account } from '@cashflow/core/model/rows';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { SkippedRow, StatementColumn, StatementQuestion } from '@cashflow/core/statements/replies';
import { ApiError } from '../../../platform/errors';
import type { IncomingRow } from '../../imports/types';

export interface FileAccount {
  key: string;
  name: string;
  kind: Account['kind'];
}

/** What only this app's own export says about a row. */
interface ExportedState {
  id: string;
  merchantName: string;
  setAside: IncomingRow['setAside'];
}

export interface StatementRow {
  row: number;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  /** The file gave more decimals than the currency has. */
  rounded: boolean;
  text: string;
  note: string;
  categoryName: string;
  tagNames: string[];
  account: FileAccount | null;
  externalId: string | null;
  transferHint: boolean;
  exported?: ExportedState;
}

export interface ReadOptions {
  currency: string;
  timeZone: string;
  choices?: StatementChoices;
  /** The choices made for the last file of a shape. */
  recall?: (shape: string) => Promise<StatementChoices | undefined>;
}

/** Has no rows until every question is answered. */
export interface Statement {
  /** What to recall for the next file with the same columns. Null for OFX. */
  memory: { shape: string; choices: StatementChoices } | null;
  columns: StatementColumn[];
  choices: StatementChoices;
  questions: StatementQuestion[];
  rows: StatementRow[];
  skipped: SkippedRow[];
  notices: string[];
}

/** A convention of the file, or the question to ask. Neither is set when the file does not need it. */
export interface Finding<T> {
  value?: T;
  question?: StatementQuestion;
}

/** Why one row cannot be imported. */
export interface Refusal {
  reason: string;
}

/** The whole file is refused; the message tells the user why. */
export const unreadable = (message: string): ApiError => new ApiError(400, 'unreadable_statement', message);
export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);
