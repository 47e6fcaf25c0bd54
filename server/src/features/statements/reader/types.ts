import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Account } from '@cashflow/core/model/rows';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { Reading, StatementQuestion } from '@cashflow/core/statements/reading';
import type { SkippedRow, StatementColumn } from '@cashflow/core/statements/replies';
import { ApiError } from '../../../platform/errors';
import type { IncomingRow } from '../../imports/types';

export interface FileAccount {
  key: string;
  name: string;
  /** "depository" also stands for not known. */
  kind: Account['kind'];
  /** The file gives the account's number rather than a name. */
  numbered?: boolean;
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
  /** The bank's words for the other party. */
  text: string;
  /** All the row's other descriptive text. */
  details?: string;
  /** Another app's tidy name for the other party. */
  payee?: string;
  /** The bank's code or word for the kind of payment, such as DD or ATM. */
  typeCode?: string;
  /** The card networks' four-digit merchant category code. */
  mcc?: string;
  note: string;
  categoryName: string;
  /** Where the file says so. It differs from the row's direction for a refund. */
  categoryKind?: 'income' | 'expense';
  tagNames: string[];
  account: FileAccount | null;
  externalId: string | null;
  transferHint: boolean;
  /** Another app's export says so for certain. */
  isTransfer?: boolean;
  /** The shares of other categories. The rest stays in the row's own. */
  parts?: { categoryName: string; categoryKind?: 'income' | 'expense'; amountMinor: number }[];
  /** Rows that follow each other under one key are the parts of a split. */
  split?: { key: string; isFirst?: boolean };
  /** The running balance beside it. */
  balanceMinor?: number;
  foreign?: IncomingRow['foreign'];
  exported?: ExportedState;
}

/** A row of a format that has no notes, categories or tags. */
export const bankRow = (
  row: Pick<StatementRow, 'row' | 'date' | 'amountMinor' | 'rounded' | 'text' | 'account'> &
    Partial<StatementRow>,
): StatementRow => ({
  note: '',
  categoryName: '',
  tagNames: [],
  externalId: null,
  transferHint: false,
  ...row,
});

export interface ReadOptions {
  currency: string;
  timeZone: string;
  choices?: StatementChoices;
  /** Rows after it may only be scheduled. */
  today?: CalendarDate;
  /** The choices made for the account's last file of this shape. */
  recall?: (shape: string) => Promise<StatementChoices | undefined>;
}

/** What another app's budget gave a category in one month. */
export interface MonthlyAmount {
  categoryName: string;
  /** The month's first day. */
  month: CalendarDate;
  amountMinor: number;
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
  reading: Reading;
  /** The one account that the whole file is about, where it says so. */
  account: FileAccount | null;
  /** It is a money app's export, and not a bank's. */
  fromApp: boolean;
  budgets: MonthlyAmount[];
}

export const emptyStatement = (format: string, choices: StatementChoices = {}): Statement => ({
  memory: null,
  columns: [],
  choices,
  questions: [],
  rows: [],
  skipped: [],
  notices: [],
  reading: { format, encoding: null, proof: null, reused: [] },
  account: null,
  fromApp: false,
  budgets: [],
});

/** A convention of the file, or the question to ask. Neither is set when the file does not need it. */
export interface Finding<T> {
  value?: T;
  question?: StatementQuestion;
  /** The answers to the question that an earlier file can supply, where not all of them. */
  reusable?: string[];
}

/** Why one row cannot be imported. */
export type Refusal = Pick<SkippedRow, 'reason' | 'isRoutine'>;

export const PENDING_ROW: Refusal = { reason: 'It is pending; import it once it has posted' };

export const HOLD_ROW: Refusal = {
  reason: 'It is only a hold; the payment has its own row',
  isRoutine: true,
};

export const SUMMARY_ROW: Refusal = { reason: 'It is a total or a balance', isRoutine: true };

/** The whole file is refused; the message tells the user why. */
export const unreadable = (message: string): ApiError => new ApiError(400, 'unreadable_statement', message);
export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);
