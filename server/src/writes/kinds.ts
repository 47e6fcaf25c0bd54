import { statusOf } from '@cashflow/core/transactions/status';
import type { RecordKind, Rows } from '@cashflow/core/model/rows';
import { writableSchemas, type WritableKind } from '@cashflow/core/model/writable';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { accounts, connections, netWorthSnapshots } from '../features/banks/tables';
import { budgetAlerts, budgetRevisions, budgets } from '../features/budgets/tables';
import { categories } from '../features/categories/tables';
import { isoText } from '../platform/db/sql';
import { IMPORT_COLUMNS } from '../features/imports/columns';
import { merchantChoices } from '../features/merchants/tables';
import { rules } from '../features/recurring/tables';
import { tags } from '../features/tags/tables';
import { blankedForLaterGuests } from '../features/transactions/blanking';
import { transactions } from '../features/transactions/tables';

/** The kinds of row that live in a ledger and sync to devices. */
export type LedgerKind = RecordKind | 'transaction';

export type SyncedTable = PgTable & Record<'id' | 'ledgerId' | 'seq' | 'deletedAt', PgColumn>;

export const tables = {
  category: categories,
  tag: tags,
  transaction: transactions,
  budget: budgets,
  budgetRevision: budgetRevisions,
  rule: rules,
  merchantChoice: merchantChoices,
  budgetAlert: budgetAlerts,
  connection: connections,
  account: accounts,
  netWorthSnapshot: netWorthSnapshots,
} satisfies { [K in LedgerKind]: SyncedTable & { $inferSelect: Rows[K] } };

/** A row with its server-only columns. */
export type Stored<K extends LedgerKind> = (typeof tables)[K]['$inferSelect'];

/** The columns that never reach a client. A column that core's row type lacks must be listed to compile. */
const serverOnly: { [K in LedgerKind]: Record<Exclude<keyof Stored<K>, keyof Rows[K] | 'seq'>, true> } = {
  category: {},
  tag: {},
  transaction: IMPORT_COLUMNS,
  budget: {},
  budgetRevision: {},
  rule: { createdBy: true, advancedAt: true },
  merchantChoice: {},
  budgetAlert: {},
  connection: {},
  account: { providerRef: true, fingerprint: true },
  netWorthSnapshot: {},
};

export const LEDGER_KINDS = Object.keys(tables) as LedgerKind[];

export function isWritable(kind: string): kind is WritableKind {
  return kind in writableSchemas;
}

export function columnsOf(kind: LedgerKind): Record<string, PgColumn> {
  return getTableColumns(tables[kind] as SyncedTable);
}

export function nounOf(kind: string): string {
  return kind.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

const { bankState, reviewState } = writableSchemas.transaction.shape;
const statusCases = bankState.options.flatMap((bankState) =>
  reviewState.options.map(
    (reviewState) =>
      `when "bankState" = '${bankState}' and "reviewState" = '${reviewState}' then '${statusOf({ bankState, reviewState })}'`,
  ),
);
const STATUS = `case ${statusCases.join(' ')} end`;

/** SQL for one row of the kind's table as JSON, which the database builds faster than the driver does. */
export function rowJson(kind: LedgerKind, audience: 'client' | 'server'): SQL {
  const fields = Object.entries(columnsOf(kind))
    .filter(([name]) => audience === 'server' || !(name === 'seq' || name in serverOnly[kind]))
    .map(([name, column]) =>
      column.getSQLType().startsWith('timestamp') ? `${isoText(name)} as "${name}"` : `"${name}"`,
    );
  let json = 'row_to_json(fields)';
  if (kind === 'transaction' && audience === 'client') {
    fields.push(`${STATUS} as status`);
    json = blankedForLaterGuests(json);
  }
  return sql.raw(`(select ${json} from (select ${fields.join(', ')}) fields)`);
}
