import type { LedgerKind } from '../model/rows';

/** The times when the server's data was last replaced by a backup. */
export interface Restores {
  restoredAt: string | null;
  /** The last restore that was made in order to undo something. Devices do not send back what that one removed. */
  undoneAt: string | null;
}

export const NEVER_RESTORED: Restores = { restoredAt: null, undoneAt: null };

export const MAX_RECOVERY_ROWS = 1_000;

/** `POST /ledgers/:id/recovery` */
export interface RecoveryReply {
  /** How many rows of each kind the server lacked, or held an older version of. */
  putBack: Partial<Record<LedgerKind | 'ledger', number>>;
  refused: { kind: LedgerKind; id: string; status: number; message: string }[];
}

/** `GET /auth/session`. `unknown` is a token that this database never gave out, or lost in a restore. */
export interface SessionStateReply {
  state: 'live' | 'ended' | 'accountDeleted' | 'unknown';
}
