import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Account } from '@cashflow/core/model/rows';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { SkippedRow, StatementColumn, StatementQuestion } from '@cashflow/core/statements/replies';

export interface FileAccount {
  key: string;
  name: string;
  kind: Account['kind'];
}

/** What only this app's own export says about a row. */
export interface ExportedState {
  id: string;
  reviewState: 'accepted' | 'needs_review' | 'dismissed';
  isTransfer: boolean;
}

export interface StatementRow {
  row: number;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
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
  /** Equal for files with the same columns. Null for OFX. */
  shape: string | null;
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
export class StatementError extends Error {
  constructor(
    readonly code: 'unreadable_statement' | 'wrong_currency' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}

export const unreadable = (message: string): StatementError =>
  new StatementError('unreadable_statement', message);
