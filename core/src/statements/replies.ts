import type { CalendarDate, DateRange } from '../calendar/dates';
import type { Account } from '../model/rows';
import type { Cashflow } from '../transactions/totals';
import type { StatementChoices } from './choices';
import type { Reading, StatementQuestion } from './reading';

export interface SkippedRow {
  /** As a spreadsheet numbers it; in an OFX file, the transaction's place. */
  row: number;
  reason: string;
  text: string;
  /** It moved no money, as a balance or a total does not, so nothing is missing without it. */
  isRoutine?: true;
  /** For a row that was left out for being in another currency: its code, or a sign such as "kr". */
  currency?: string;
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

export interface PreviewAccount extends Pick<Account, 'name' | 'kind'> {
  isNew: boolean;
  rowCount: number;
  /** The names of other accounts that already hold its rows. */
  overlaps: string[];
}

/** A row of the file, and the transaction that it is taken for. */
export interface PreviewMatch extends Omit<PreviewRow, 'categoryName'> {
  /** `text` is a typed transaction's note, or an imported one's account. */
  other: { date: CalendarDate; text: string };
}

export interface PreviewJoin extends PreviewMatch {
  /** The typed transaction's. */
  categoryId: string | null;
  /** Unless it is answered with `join` or `keep`, the review tray asks. */
  isUnsure: boolean;
}

export interface ImportCounts {
  added: number;
  /** Rows that the ledger has, or once had. */
  duplicates: number;
  /** Of the duplicates, those that join a typed or scheduled transaction. */
  joined: number;
  /** Of those added, the ones that wait in the review tray to be joined. */
  toJoin: number;
  /** Of those added, the ones set aside as transfers. */
  transfers: number;
}

/** `POST /ledgers/:id/statements/preview`. While there are questions, the figures are empty. */
export interface StatementPreview extends ImportCounts {
  /** Empty for OFX, which names its own fields. */
  columns: StatementColumn[];
  /** How the file was read: the choices given, remembered and worked out. */
  choices: StatementChoices;
  questions: StatementQuestion[];
  notices: string[];
  firstRows: PreviewRow[];
  rowCount: number;
  reading: Reading;
  accounts: PreviewAccount[];
  /** The first of the rows that seem to be imported already. Those named in `keep` stay listed. */
  leftOut: PreviewMatch[];
  /** The first of the rows that match a typed or scheduled one, the unsure ones first. */
  joins: PreviewJoin[];
  /** The import of this very file, if it has not been undone. */
  earlierImport: PastImport | null;
  range: DateRange | null;
  cashflow: Cashflow;
  /** The first of them. */
  skipped: SkippedRow[];
  skippedCount: number;
}

/** `POST /ledgers/:id/statements` */
export interface StatementResult extends ImportCounts {
  /** Names the import, for undoing it. Null when nothing was added or joined. */
  id: string | null;
  /** Of those added, the ones filed as money back under a purchase's category. */
  refunds: number;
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
  joined: number;
  createdAt: string;
}
