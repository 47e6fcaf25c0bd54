import type { RowsByKind, Transaction } from '../model/rows';

/** Many rows, by field. It is a quarter of the size of a list of rows, and quicker to make and to parse. */
export interface Columns<Row> {
  count: number;
  /** The fields that have one value in all of the rows. */
  shared: Partial<Row>;
  /** For each other field, its value in each row. */
  lists: { [Field in keyof Row]?: Row[Field][] };
}

/** Rows share the lists and objects in `shared`, so those must not be changed in place. */
export function rowsOfColumns<Row>({ count, shared, lists }: Columns<Row>): Row[] {
  const varying = Object.entries(lists) as [string, unknown[]][];
  const template = Object.fromEntries([...Object.entries(shared), ...Object.entries(lists)]);
  return Array.from({ length: count }, (_, place) => {
    const row = { ...template };
    for (const [field, values] of varying) row[field] = values[place];
    return row as Row;
  });
}

/** Asks `/operations` or `/changes` for transactions as columns. A server may answer with rows all the same. */
export const IN_COLUMNS = 'layout=columns';

export type InColumns<Reply> = Reply & { transactionColumns?: Columns<Transaction> };

/** The reply as it would have been without `IN_COLUMNS`. */
export function withRows<Reply extends { rows: RowsByKind }>(reply: InColumns<Reply>): Reply {
  const { transactionColumns: columns, ...others } = reply;
  if (!columns) return reply;
  return { ...others, rows: { ...reply.rows, transaction: rowsOfColumns(columns) } } as unknown as Reply;
}
