import type { Field } from './description';
import { account } from './kinds/account';
import { budget } from './kinds/budget';
import { budgetAlert } from './kinds/budgetAlert';
import { budgetRevision } from './kinds/budgetRevision';
import { category } from './kinds/category';
import { connection } from './kinds/connection';
import { ledger } from './kinds/ledger';
import { merchantChoice } from './kinds/merchantChoice';
import { netWorthSnapshot } from './kinds/netWorthSnapshot';
import { rule } from './kinds/rule';
import { tag } from './kinds/tag';
import { transaction } from './kinds/transaction';
import { user } from './kinds/user';

/** The kinds of row that live in a ledger and sync to devices. A kind comes after those that it refers to. */
export const ledgerKinds = {
  category,
  tag,
  connection,
  account,
  rule,
  transaction,
  budget,
  budgetRevision,
  merchantChoice,
  budgetAlert,
  netWorthSnapshot,
};

export const kinds = { user, ledger, ...ledgerKinds };

export type Kinds = typeof kinds;
export type RowKind = keyof Kinds;
export type LedgerKind = keyof typeof ledgerKinds;
/** A ledger's small tables, which a device holds in memory. */
export type RecordKind = Exclude<LedgerKind, 'transaction'>;

export const ROW_KINDS = Object.keys(kinds) as RowKind[];
export const LEDGER_KINDS = Object.keys(ledgerKinds) as LedgerKind[];
export const RECORD_KINDS = LEDGER_KINDS.filter((kind): kind is RecordKind => kind !== 'transaction');

const FIELD_LISTS = new Map(
  ROW_KINDS.map((kind) => [kind, Object.entries(kinds[kind] as Record<string, Field>)]),
);

/** The kind's fields by name: all of them, or those that pass the test. */
export function fieldsOf(kind: RowKind, test: (field: Field) => unknown = () => true): [string, Field][] {
  return (FIELD_LISTS.get(kind) ?? []).filter((entry) => test(entry[1]));
}

export function fieldNames(kind: RowKind, test?: (field: Field) => unknown): string[] {
  return fieldsOf(kind, test).map(([name]) => name);
}

/** The kind's name in a sentence: "budget revision". */
export function nounOf(kind: string): string {
  return kind.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}
