import { stampOf } from '@cashflow/core/sync/merge';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';
import { transactions } from '../transactions/tables';

/**
 * A device that sets a usual category files the merchant's imports in the same action, so that it works offline.
 * Nobody chose for those one by one, so their categories lose their stamps and follow the merchant from then on.
 */
export async function releaseFollowers(write: LedgerWrite, edits: Edit<'merchantChoice'>[]): Promise<void> {
  const { stamps, seq, categoryId, bankText } = transactions;
  for (const { after: choice } of write.kinds.has('transaction') ? edits : []) {
    if (choice.categoryId === null) continue;
    await write.update(
      'transaction',
      { stamps: sql`(${stamps}::jsonb - 'categoryId')::json` },
      and(
        eq(seq, write.ledger.seq),
        eq(categoryId, choice.categoryId),
        isNotNull(bankText),
        sql`${stamps} ->> 'categoryId' = ${String(stampOf(choice.stamps, 'categoryId'))}`,
      ),
    );
  }
}
