import { rowsOfColumns, type Columns } from '@cashflow/core/api/columns';
import type { Transaction } from '@cashflow/core/model/rows';
import * as z from 'zod';
import { objectText } from '../../writes/readRows';

export const layoutField = z
  .enum(['rows', 'columns'])
  .default('rows')
  .describe('With columns, many transactions come as transactionColumns, which is smaller and quicker.');

export type Layout = z.infer<typeof layoutField>;

/** A few transactions are as quick to send as rows. */
export const suitsColumns = (layout: Layout, count: number): boolean => layout === 'columns' && count > 50;

export interface RowsReply {
  /** By kind, JSON text. */
  records: Record<string, string>;
  transactions?: Columns<Transaction>;
}

/** The JSON text of a reply that has `rows` and the `other` members. */
export function replyText({ records, transactions }: RowsReply, layout: Layout, other: object = {}): string {
  const members: Record<string, string> = {};
  const rows = { ...records };
  if (transactions && suitsColumns(layout, transactions.count))
    members.transactionColumns = JSON.stringify(transactions);
  else if (transactions?.count) rows.transaction = JSON.stringify(rowsOfColumns(transactions));
  for (const [name, value] of Object.entries(other)) members[name] = JSON.stringify(value);
  return objectText({ rows: objectText(rows), ...members });
}
