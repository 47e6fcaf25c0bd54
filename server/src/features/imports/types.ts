import type { CalendarDate } from '@cashflow/core/calendar/dates';

/** One line of a bank feed or a statement file, in the ledger's currency. */
export interface IncomingRow {
  /** One of the ledger's accounts. Null when a file does not say whose statement it is. */
  accountId: string | null;
  /** The bank's id, unique within the account. Null when a file has none. */
  externalId: string | null;
  date: CalendarDate;
  /** Positive is money in. Never 0. */
  amountMinor: number;
  /** The bank's own text, untidied. */
  text: string;
  pending?: boolean;
  /** The id that this row had while it was pending, where the bank says so. */
  replacesExternalId?: string;
  /** The source calls it a transfer or a card repayment. */
  transferHint?: boolean;
  /** From another app's export. Categories and tags are found by name, or created. */
  categoryName?: string;
  note?: string;
  tagNames?: string[];
  merchantName?: string;
  /** An export says that the row was kept out of the totals. */
  setAside?: 'dismissed' | 'transfer';
}

export interface ExternalRef {
  accountId: string;
  externalId: string;
}

/** Says that the rows hold every open hold of an account, so those left out are withdrawn. */
export interface CompleteListing {
  accountId: string;
  /** They also hold every posted row from this date on. */
  postedFrom: CalendarDate | null;
}

export interface FeedOrigin {
  kind: 'feed';
  /** Changes with each fresh link, as the bank's ids may. */
  linkId: string;
  removed: ExternalRef[];
  listings: CompleteListing[];
}

interface FileOrigin {
  kind: 'file';
  /** Names this import, for `undoImport`. */
  batchId: string;
}

export interface ImportRequest {
  origin: FeedOrigin | FileOrigin;
  rows: readonly IncomingRow[];
  createdBy: string | null;
  /** Called after each batch of new rows is written. */
  onProgress?: (written: number, total: number) => void;
}

export interface ImportResult {
  added: number;
  /** Rows that the ledger has, or once had. */
  duplicates: number;
  /** Of the added rows, those set aside as transfers between the ledger's own accounts. */
  transfers: number;
}
