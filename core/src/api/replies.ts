import type { CalendarDate } from '../calendar/dates';
import type { Ledger, RowsByKind, User } from '../model/rows';
import type { Restores } from './recovery';

export interface ErrorReply {
  error: { code: string; message: string };
}

/** `GET /config`: what this server offers. It needs no session. */
export interface ServerConfig {
  version: string;
  /** Sign-in codes are printed in the server's terminal instead of mailed. */
  mailInTerminal: boolean;
  localBilling: boolean;
  appleSignIn: boolean;
  bankProviders: string[];
}

export interface SessionReply {
  token: string;
  expiresAt: string;
  user: User;
}

/** `GET /ledgers`: every live ledger that the user can open. A device drops those that are not listed. */
export interface LedgersReply {
  user: User;
  /** A ledger has nothing new to pull while its `cursor` equals the one from the last pull. */
  ledgers: (Ledger & { cursor: string })[];
  /** Using a session extends it. */
  sessionExpiresAt: string;
  /** Cashflow 0.1.0 sends neither of these. */
  dataVersion?: number;
  restores?: Restores;
}

/** `POST /operations`: the present state of every row that the operation named, also on a replay. */
export interface OperationReply {
  rows: RowsByKind;
  /** By ledger, where `rows` has all that changed in it. A device whose cursor was `from` is now at `to`. */
  cursors?: Record<string, { from: string; to: string }>;
}

/** `GET /ledgers/:id/changes?since=` */
export interface ChangesReply {
  /** Always has the ledger itself. Deleted rows come too, with `deletedAt`. */
  rows: RowsByKind;
  cursor: string;
  hasMore: boolean;
  /** `since` was absent or is from another epoch: the device drops its copy and starts from this page. */
  reset: boolean;
  /** During a first sync, which runs from the newest date back: transactions before this date may be missing. */
  completeFrom: CalendarDate | null;
}
