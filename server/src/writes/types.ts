import type { RowPatch } from '@cashflow/core/sync/operations';
import type { LedgerKind } from '@cashflow/core/model/rows';
import type { Db } from '../platform/db/database';
import type { Services } from '../platform/services';
import type { Stored } from './kinds';
import type { LedgerWrite } from './ledgerWrite';

/** The fields to set in one row. */
export type Patch<K extends LedgerKind> = { id: string } & Partial<Omit<Stored<K>, 'ledgerId' | 'seq'>>;

export interface Edit<K extends LedgerKind> {
  /** Null for a new row. */
  before: Stored<K> | null;
  after: Stored<K>;
}

type Hook<K extends LedgerKind> = (write: LedgerWrite, edits: Edit<K>[]) => void | Promise<void>;

/** Hooks run for users' writes and the server's alike, in the write's transaction, unrestricted. */
export type WriteHooks = {
  [K in LedgerKind]?: {
    /** May refuse the write by throwing, or amend each `after`. */
    before?: Hook<K>;
    after?: Hook<K>;
  };
} & {
  /** Once a ledger's write, when everything else is stored. See `write.kinds` and `write.countedTransactionsChanged`. */
  finish?: (write: LedgerWrite) => Promise<void>;
};

export interface Author {
  userId: string;
  /** When the changes were made, in epoch milliseconds. By default they outrank every earlier one. */
  at?: number;
}

/** Writes a row that lives outside every ledger's lock: a user, or a ledger itself. */
export type RowWriter<K extends 'user' | 'ledger'> = (
  services: Services,
  tx: Db,
  author: Required<Author>,
  patch: RowPatch<K>,
  /** The currency that its amounts were entered in, where that is known. */
  enteredIn?: string,
) => Promise<void>;

declare module '../platform/services' {
  interface Feature {
    hooks?: WriteHooks;
    rowWriters?: { user?: RowWriter<'user'>; ledger?: RowWriter<'ledger'> };
  }
}

export interface WriteOptions {
  /** When the change was made, in epoch milliseconds. By default it outranks every earlier one. */
  at?: number;
  /** False changes existing rows without stamping the fields, so that any user's edit still outranks it. */
  stamp?: boolean;
  /** False skips the kind's hooks, for rows that they have been through already. */
  hooks?: boolean;
}

type Deletable = { deletedAt: string | null };

export const becameDeleted = ({ before, after }: { before: Deletable | null; after: Deletable }): boolean =>
  after.deletedAt !== null && !before?.deletedAt;

/** Created or restored. */
export const becameLive = ({ before, after }: { before: Deletable | null; after: Deletable }): boolean =>
  after.deletedAt === null && before?.deletedAt !== null;
