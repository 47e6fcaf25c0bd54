import type { Kinds, LedgerKind, RecordKind, RowKind } from './allKinds';
import type { ValuesOf } from './description';
import type { WritableKind } from './writable';

export type { LedgerKind, RecordKind, RowKind };

/** When each field was last written, in epoch milliseconds. `*` covers fields untouched since creation. */
export type Stamps = { '*': number } & Record<string, number>;

/** A row that clients write. Times are ISO 8601 text in UTC. */
export interface Stamped {
  id: string;
  stamps: Stamps;
  createdAt: string;
  updatedAt: string;
}

export type Rows = {
  [K in RowKind]: ValuesOf<Kinds[K]> &
    (K extends WritableKind ? Stamped : { id: string }) &
    (K extends LedgerKind ? { ledgerId: string } : unknown);
};
export type RecordRows = Pick<Rows, RecordKind>;
export type RowsByKind = { [K in RowKind]?: Rows[K][] };

export type User = Rows['user'];
export type Ledger = Rows['ledger'];
export type Transaction = Rows['transaction'];
export type Category = Rows['category'];
export type Tag = Rows['tag'];
export type Budget = Rows['budget'];
export type BudgetRevision = Rows['budgetRevision'];
export type Rule = Rows['rule'];
export type MerchantChoice = Rows['merchantChoice'];
export type BudgetAlert = Rows['budgetAlert'];
export type BankConnection = Rows['connection'];
export type Account = Rows['account'];
export type NetWorthSnapshot = Rows['netWorthSnapshot'];

export type Role = Ledger['role'];
/** Money in or money out. */
export type Direction = Transaction['type'];
