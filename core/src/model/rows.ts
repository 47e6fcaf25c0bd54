import type { CalendarDate } from '../calendar/dates';
import type { WritableFields } from './writable';

/** When each field was last written, in epoch milliseconds. `*` covers fields untouched since creation. */
export type Stamps = { '*': number } & Record<string, number>;

/** Times are ISO 8601 text in UTC. */
export interface Stamped {
  id: string;
  stamps: Stamps;
  createdAt: string;
  updatedAt: string;
}

interface InLedger {
  id: string;
  ledgerId: string;
}

/** A row that only the server writes. */
interface ServerOwned extends InLedger {
  deletedAt: string | null;
}

export type Role = 'owner' | 'editor' | 'viewer';
export type Direction = 'income' | 'expense';

export interface User extends Stamped, Fields<'user'> {
  email: string | null;
  isPro: boolean;
  proExpiresAt: string | null;
}

export interface Ledger extends Stamped, Fields<'ledger'> {
  ownerId: string;
  /** The role of the user who asked. */
  role: Role;
  ownerIsPro: boolean;
  /** The owner has no Pro and this is not their default ledger, so it is read-only. */
  locked: boolean;
}

export interface Transaction extends Stamped, InLedger, Fields<'transaction'> {
  externalId: string | null;
  recurringId: string | null;
  createdBy: string | null;
}

export interface Category extends Stamped, InLedger, Fields<'category'> {}
export interface Tag extends Stamped, InLedger, Fields<'tag'> {}
export interface Budget extends Stamped, InLedger, Fields<'budget'> {}
export interface BudgetRevision extends Stamped, InLedger, Fields<'budgetRevision'> {}
export interface Rule extends Stamped, InLedger, Fields<'rule'> {}
/** A ledger's own correction of a recognised merchant. */
export interface MerchantChoice extends Stamped, InLedger, Fields<'merchantChoice'> {}

export interface BudgetAlert extends ServerOwned {
  budgetId: string;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
  spentMinor: number;
  limitMinor: number;
  recipientIds: string[];
  sentAt: string;
}

export interface BankConnection extends ServerOwned {
  provider: string;
  institutionName: string;
  status: 'active' | 'needs_reauth' | 'error' | 'disconnected';
  statusMessage: string | null;
  lastSyncAt: string | null;
}

export interface Account extends ServerOwned {
  /** Null for an account known only from statement files. */
  connectionId: string | null;
  name: string;
  kind: 'depository' | 'credit' | 'loan' | 'investment';
  currency: string;
  /** Positive when owed, for credit and loan accounts. */
  balanceMinor: number | null;
  updatedAt: string;
}

export interface NetWorthSnapshot extends ServerOwned {
  date: CalendarDate;
  assetsMinor: number;
  liabilitiesMinor: number;
}

/** A ledger's small tables, which a device holds in memory. */
export interface RecordRows {
  category: Category;
  tag: Tag;
  budget: Budget;
  budgetRevision: BudgetRevision;
  rule: Rule;
  merchantChoice: MerchantChoice;
  budgetAlert: BudgetAlert;
  connection: BankConnection;
  account: Account;
  netWorthSnapshot: NetWorthSnapshot;
}

export interface Rows extends RecordRows {
  user: User;
  ledger: Ledger;
  transaction: Transaction;
}

export type RecordKind = keyof RecordRows;
export type RowKind = keyof Rows;
export type RowsByKind = { [K in RowKind]?: Rows[K][] };

type Fields<K extends keyof WritableFields> = WritableFields[K];
