import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { ImportCounts } from '@cashflow/core/statements/replies';

/** One line of a bank feed or a statement file, in the ledger's currency. */
export interface IncomingRow {
  /** One of the ledger's accounts. Null when a file does not say whose statement it is. */
  accountId: string | null;
  /** The bank's id, unique within the account. Null when a file has none. */
  externalId: string | null;
  date: CalendarDate;
  /** Positive is money in. Never 0. */
  amountMinor: number;
  /** What the line says, where it is in another currency and was converted at the user's rate. */
  foreign?: { foreignCurrency: string; foreignAmountMinor: number; exchangeRate: string };
  /** The bank's own text, untidied. */
  text: string;
  /** The row's further text, which is kept. Only an instalment's number in it tells two rows apart. */
  details?: string;
  /** The card network's code for the kind of shop, else the bank's for the kind of payment. */
  bankCode?: string;
  pending?: boolean;
  /** The id that this row had while it was pending, where the bank says so. */
  replacesExternalId?: string;
  /** The source calls it a transfer or a card repayment. */
  transferHint?: boolean;
  /** From another app's export. Categories and tags are found by name, or created. */
  categoryName?: string;
  /** Where the export says so. It differs from the row's direction for a refund. */
  categoryKind?: 'income' | 'expense';
  note?: string;
  tagNames?: string[];
  merchantName?: string;
  /** The shares of other categories. The rest stays in the row's own. */
  parts?: { categoryName: string; amountMinor: number }[];
  /** It is from another money app, whose dates and wording are not the bank's. */
  fromApp?: boolean;
  /** It is from this app's own export, which leaves nothing to be worked out. */
  isExported?: boolean;
  /** An export says that the row was kept out of the totals. */
  setAside?: 'dismissed' | 'transfer';
  /** Its number in the file. */
  row?: number;
  /** What the user chose in the preview: to keep it as a row of its own, or to join it to a typed one. */
  answer?: 'keep' | 'join';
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

export type ImportSource = Omit<ImportRequest, 'rows'>;

export interface ImportResult extends ImportCounts {
  /** Of the added rows, those filed as money back under a purchase's category. */
  refunds: number;
}
