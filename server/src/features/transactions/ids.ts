import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { transactions } from './tables';

/** Quick even for a whole ledger, so that the rows themselves can then be handled a batch at a time. */
export async function transactionIdsWhere(
  tx: Db,
  ledgerId: string,
  where: SQL | undefined,
  orderBy?: SQL,
): Promise<string[]> {
  const order = orderBy ? sql`order by ${orderBy}` : sql``;
  const [found] = await tx
    .select({ ids: sql<string | null>`string_agg(id::text, ' ' ${order})` })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledgerId), where));
  return found?.ids?.split(' ') ?? [];
}
